import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { expoGalleryPicker } from '../expo-gallery-picker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const uris = ['file:///cache/b.heic', 'file:///cache/a.png'];

beforeEach(() => {
  const assets = uris.map((uri) => ({ uri, width: 4, height: 3 }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
});

it('returns the URIs in selection order', async () => {
  expect(await expoGalleryPicker.pickImages({ allowsMultiple: true })).toEqual({ status: 'picked', uris });
});

it.each([true, false])('maps allowsMultiple %s to an ordered selection of images', async (allowsMultiple) => {
  await expoGalleryPicker.pickImages({ allowsMultiple });

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: allowsMultiple,
    orderedSelection: allowsMultiple,
    quality: 1,
  });
});

it('requests no permission', async () => {
  await expoGalleryPicker.pickImages({ allowsMultiple: true });

  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('reports cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoGalleryPicker.pickImages({ allowsMultiple: true })).toEqual({ status: 'cancelled' });
});
