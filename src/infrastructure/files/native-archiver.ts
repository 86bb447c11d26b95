import { cancel, listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { ArchiveEntry, ArchiveOptions, Archiver } from '@domain/device/archiver';

import { expoFileSystem, prepareTargetFile } from './expo-file-system';

/** react-native-zip-archive does not percent-decode a file URI. */
function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

async function runWithProgress(
  onProgress: ArchiveOptions['onProgress'],
  runOperation: () => Promise<unknown>,
): Promise<void> {
  let reportedPercent = 0;
  // The library emits an event per entry, and resets the progress to 0 when it fails.
  const subscription = subscribe(({ progress }) => {
    const percent = Math.floor(progress * 100);
    if (percent > 0 && percent !== reportedPercent) {
      reportedPercent = percent;
      onProgress?.(progress);
    }
  });
  try {
    await runOperation();
  } finally {
    subscription.remove();
  }
}

async function createZip(
  directoryUri: string,
  zipUri: string,
  { signal, onProgress }: ArchiveOptions,
): Promise<void> {
  prepareTargetFile(zipUri);
  // Android appends to an existing archive.
  await expoFileSystem.deleteFile(zipUri);
  // An array yields the same entries as a single path, but only with an array does iOS stop on abort.
  const sourcePaths = [convertUriToPath(directoryUri)];
  await runWithProgress(onProgress, () =>
    zip(sourcePaths, convertUriToPath(zipUri), { compressionLevel: NO_COMPRESSION, signal }),
  );
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('extractZip was aborted by its signal.');
}

async function extractZip(
  zipUri: string,
  directoryUri: string,
  { signal, onProgress }: ArchiveOptions,
): Promise<void> {
  assertNotAborted(signal);
  // The library's `signal` option rejects while native code still writes, so that an entry could
  // appear after the caller has deleted `directoryUri`. With cancel(), unzip settles once it has stopped.
  const cancelExtraction = (): void => void cancel();
  signal.addEventListener('abort', cancelExtraction);
  try {
    await runWithProgress(onProgress, () => unzip(convertUriToPath(zipUri), convertUriToPath(directoryUri)));
  } finally {
    signal.removeEventListener('abort', cancelExtraction);
  }
  assertNotAborted(signal);
}

async function listEntries(zipUri: string): Promise<ArchiveEntry[]> {
  const entries = await listContents(convertUriToPath(zipUri));
  return entries.map(({ path, size }) => ({ path, byteCount: size }));
}

export const nativeArchiver: Archiver = {
  createZip,
  extractZip,
  listEntries,
};
