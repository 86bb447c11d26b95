import { launchImageLibraryAsync } from 'expo-image-picker';

import type { GalleryPicker } from '@domain/photos/gallery-picker';

/** The system picker runs outside the app and needs no permission, so none is requested. */
export const expoGalleryPicker: GalleryPicker = {
  async pickImages({ allowsMultiple }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: allowsMultiple,
      orderedSelection: allowsMultiple,
      // At quality 1 the picker copies each file without decoding it.
      quality: 1,
    });
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
  },
};
