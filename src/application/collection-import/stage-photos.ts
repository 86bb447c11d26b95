import type { PhotoSource } from '@domain/collection-import/collection-item';
import type { AppContext } from '../app-context';
import { toStorageFailure } from '../storage/attempt-write';
import type { StagedRecipe } from './import-job';

interface StagingArea {
  directoryUri: string;
  /** Looks up an extracted file, so that no path in a recipe can reach outside the archive. */
  findFileUri: (relativePath: string) => string | undefined;
}

/** Returns undefined when `base64` is invalid. Rejects when the storage is full. */
async function writePhoto(
  context: AppContext,
  directoryUri: string,
  base64: string,
): Promise<string | undefined> {
  const uri = `${directoryUri}photos/${context.random.createUuid()}.jpg`;
  try {
    await context.fileSystem.writeBase64(uri, base64);
    return uri;
  } catch (error) {
    if (toStorageFailure(context, error).kind === 'storageFull') throw error;
    return undefined;
  }
}

/** Gives each photo a file, so that the entry is decompressed only once and can leave memory. */
export async function stagePhotos(
  context: AppContext,
  { directoryUri, findFileUri }: StagingArea,
  sources: PhotoSource[],
): Promise<Pick<StagedRecipe, 'photoUris' | 'missingPhotoCount'>> {
  const photoUris: string[] = [];
  let missingPhotoCount = 0;
  for (const source of sources) {
    const uri =
      source.kind === 'file'
        ? findFileUri(source.path)
        : await writePhoto(context, directoryUri, source.data);
    if (uri !== undefined) photoUris.push(uri);
    else if (source.kind === 'base64' || !source.isOptional) missingPhotoCount += 1;
  }
  return { photoUris, missingPhotoCount };
}
