import { expoFileSystem } from '../expo-file-system';
import { deleteModuleCaches } from '../module-caches';

describe('deleteModuleCaches', () => {
  it.each([
    ['ImagePicker/original.jpg', false],
    ['Camera/shot.jpg', false],
    ['http-cache/page.1', false],
    ['Print/book.pdf', false],
    ['ExponentAsset-font.ttf', true],
  ])('leaves %s in the cache: %s', async (path, isKept) => {
    const uri = expoFileSystem.cacheDirectoryUri + path;
    await expoFileSystem.writeText(uri, 'content');

    await deleteModuleCaches();

    expect(expoFileSystem.hasFile(uri)).toBe(isKept);
  });
});
