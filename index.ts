import { App } from '@bootstrap/app';
import { createPhoneServices } from '@bootstrap/create-phone-services';
import { nativePurchaseService } from '@infrastructure/purchases/native-purchase-service';
import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';

const services = createPhoneServices(nativePurchaseService);

function ReleaseApp(): ReactNode {
  return createElement(App, { services });
}

registerRootComponent(ReleaseApp);
