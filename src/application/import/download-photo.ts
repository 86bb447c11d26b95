import type { Photo } from '@domain/photos/photo';
import { CANCELLED, type CancellableResult, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { deletePhotoFiles } from '../photos/photo-files';
import { storePhoto } from '../photos/store-photo';
import { attemptWrite } from '../storage/attempt-write';
import { withTemporaryDirectory } from '../storage/temporary-files';

function storeImageBytes(context: AppContext, bytes: Uint8Array): Promise<Result<Photo>> {
  return withTemporaryDirectory(context, async (directoryUri) => {
    // The decoders of both systems detect the format from the content, not from an extension.
    const uri = `${directoryUri}image`;
    const write = await attemptWrite(context, () => context.fileSystem.writeBytes(uri, bytes));
    return write.status === 'failed' ? write : storePhoto(context, uri, { isSource: false });
  });
}

/** Downloads the image at `imageUrl` and stores it. After a failure or a cancellation no file remains. */
export async function downloadPhoto(
  context: AppContext,
  imageUrl: string,
  signal: AbortSignal,
): Promise<CancellableResult<Photo>> {
  const download = await context.httpClient.download(imageUrl, signal);
  if (download.status !== 'ok') return download;

  const result = await storeImageBytes(context, download.value.body);
  if (!signal.aborted) return result;
  if (result.status === 'ok') await deletePhotoFiles(context, result.value.fileUri);
  return CANCELLED;
}
