import type { PhotoFailure, StorageFailure } from '@domain/failure';
import type { ImageSize, JpegOptions } from '@domain/photos/image-encoder';
import { createPhotoFileUri, getThumbnailFileUri, type Photo } from '@domain/photos/photo';
import { getStoredPhotoSize, getThumbnailSize } from '@domain/photos/photo-size';
import { failWith, succeedWith, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { toStorageFailure } from '../storage/attempt-write';
import { deletePhotoFiles, resolveFileUri } from './photo-files';

const PHOTO_QUALITY = 0.85;
const THUMBNAIL_QUALITY = 0.7;

async function writeJpeg(
  context: AppContext,
  sourceUri: string,
  fileUri: string,
  options: JpegOptions,
): Promise<ImageSize> {
  const { uri, width, height } = await context.imageEncoder.encodeJpeg(sourceUri, options);
  try {
    await context.fileSystem.moveFile(uri, resolveFileUri(context, fileUri));
  } catch (error) {
    await context.fileSystem.deleteFile(uri);
    throw error;
  }
  return { width, height };
}

/** Writes the thumbnail of the stored photo `fileUri`. */
async function writeThumbnail(context: AppContext, fileUri: string): Promise<void> {
  await writeJpeg(context, resolveFileUri(context, fileUri), getThumbnailFileUri(fileUri), {
    getTargetSize: getThumbnailSize,
    quality: THUMBNAIL_QUALITY,
  });
}

/**
 * Stores the image at `sourceUri` as a JPEG without metadata, with a thumbnail. The caller puts the
 * result into the draft or a row, or deletes its files. After a failure no file remains.
 */
export async function storePhoto(
  context: AppContext,
  sourceUri: string,
  { isSource }: Pick<Photo, 'isSource'>,
): Promise<Result<Photo, PhotoFailure | StorageFailure>> {
  const id = context.random.createUuid();
  const fileUri = createPhotoFileUri(id);
  try {
    const size = await writeJpeg(context, sourceUri, fileUri, {
      getTargetSize: (sourceSize) => getStoredPhotoSize(sourceSize, isSource),
      quality: PHOTO_QUALITY,
    });
    await writeThumbnail(context, fileUri);
    return succeedWith({ id, fileUri, isSource, ...size });
  } catch (error) {
    const failure = toStorageFailure(context, error);
    await deletePhotoFiles(context, fileUri);
    return failWith(failure.kind === 'storageFull' ? failure : { kind: 'imageUnreadable' });
  }
}
