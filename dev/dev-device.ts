import { createPhoneServices } from '@bootstrap/create-phone-services';
import type { DeviceServices } from '@domain/device/device-services';
import type { SqlConnection } from '@domain/device/sql-connection';
import { expoFileSystem } from '@infrastructure/files/expo-file-system';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { createBrowserDialogs } from './browser/browser-dialogs';
import { openBrowserFileSystem } from './browser/browser-file-system';
import { installPolyfills } from './browser/install-polyfills';
import { openDevStore } from './dev-store';
import { createFakeShareReceiver, type FakeShareReceiver } from './fakes/fake-share-receiver';
import type { FakeStore } from './fakes/fake-store';
import { createJavaScriptArchiver } from './fakes/javascript-archiver';
import {
  createStorageFaults,
  injectFileFaults,
  injectSqlFaults,
  type StorageFaults,
} from './fakes/storage-faults';

const IS_BROWSER = Platform.OS === 'web';

/** The services that the dev entry point passes to App, and the controls that the dev menu has over them. */
export interface DevDevice {
  services: DeviceServices;
  store: FakeStore;
  shareReceiver: FakeShareReceiver;
  faults: StorageFaults & { isGalleryDenied: boolean };
  closeSqlConnection: () => Promise<void>;
}

export async function openDevDevice(): Promise<DevDevice> {
  if (IS_BROWSER) installPolyfills();
  const faults = { ...createStorageFaults(), isGalleryDenied: false };
  const fileSystem = injectFileFaults(IS_BROWSER ? await openBrowserFileSystem() : expoFileSystem, faults);
  const store = await openDevStore();
  const phoneServices = createPhoneServices(store);
  const shareReceiver = createFakeShareReceiver(IS_BROWSER ? undefined : phoneServices.shareReceiver);
  let connection: Promise<SqlConnection> | null = null;

  const services: DeviceServices = {
    ...phoneServices,
    ...(IS_BROWSER ? createBrowserDialogs(fileSystem) : {}),
    archiver:
      IS_BROWSER || isRunningInExpoGo() ? createJavaScriptArchiver(fileSystem) : phoneServices.archiver,
    fileSystem,
    shareReceiver,
    galleryPicker: {
      pickImages: async (options) =>
        faults.isGalleryDenied ? { status: 'denied' } : phoneServices.galleryPicker.pickImages(options),
    },
    // The app and the dev menu share one connection, which stays open across simulated restarts.
    async openSqlConnection() {
      connection ??= phoneServices.openSqlConnection();
      return { ...injectSqlFaults(await connection, faults), closeAsync: closeSqlConnection };
    },
  };

  async function closeSqlConnection(): Promise<void> {
    const closingConnection = await connection;
    connection = null;
    await closingConnection?.closeAsync();
  }

  return { services, store, shareReceiver, faults, closeSqlConnection };
}
