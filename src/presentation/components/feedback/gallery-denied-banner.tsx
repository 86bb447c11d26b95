import { photoStrings } from '@presentation/strings/photos';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Banner } from './banner';

export function GalleryDeniedBanner(): ReactNode {
  return (
    <Banner
      icon="images-outline"
      message={photoStrings.galleryDenied}
      action={{ label: photoStrings.openSettings, onPress: () => void Linking.openSettings() }}
    />
  );
}
