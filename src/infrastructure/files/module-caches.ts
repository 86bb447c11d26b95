import { expoFileSystem } from './expo-file-system';

// The rest of the cache directory is in use: it holds the loaded fonts, for example.
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'http-cache',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'shared-images',
];

/** Deletes the downloads, PDFs and original images, location tags included, that native modules cache. */
export async function deleteModuleCaches(): Promise<void> {
  const directoryUris = CACHE_DIRECTORY_NAMES.map((name) => `${expoFileSystem.cacheDirectoryUri}${name}/`);
  await Promise.all(directoryUris.map((uri) => expoFileSystem.deleteDirectory(uri)));
}
