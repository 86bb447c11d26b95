import type { AppContext } from '@application/app-context';
import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import type { StorageOperation } from '@dev/fakes/storage-faults';
import { getThumbnailFileUri, type Photo } from '@domain/photos/photo';
import type { TestDevice } from './test-device';

export function getDraft(context: AppContext) {
  return context.stores.draft.getState().draft;
}

/** Writes an image where the camera leaves its pictures, and returns its URI. */
export async function writeCameraImage({ fileSystem }: Pick<AppContext, 'fileSystem'>, label: string) {
  const uri = `${fileSystem.cacheDirectoryUri}Camera/${label}.jpg`;
  await fileSystem.writeBytes(uri, createFakeImage(label));
  return uri;
}

/** Returns the files that `photos` own, in the order of TestDevice.listDocumentFiles. */
export function listPhotoFiles(photos: readonly Photo[]) {
  return photos.flatMap(({ fileUri }) => [fileUri, getThumbnailFileUri(fileUri)]).sort();
}

/** Holds each `pausedOperation` until `resume` is called. `reached` resolves when the first one is held. */
export function pauseStorage({ faults }: TestDevice, pausedOperation: StorageOperation) {
  let resume;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const reached = new Promise<void>((resolve) => {
    faults.beforeOperation = async (operation) => {
      if (operation !== pausedOperation) return;
      resolve();
      await resumed;
    };
  });
  return { reached, resume };
}
