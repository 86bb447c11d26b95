import { COLLECTION_ENTRY_PATH, findMissingPath } from '@domain/backup/archive-layout';
import { createHeader } from '@domain/backup/backup-header';
import {
  countCollection,
  listFileUris,
  mapFileUris,
  type Collection,
  type CollectionCounts,
} from '@domain/backup/collection';
import { deriveKey, isPassphraseLongEnough } from '@domain/backup/passphrase';
import { serializeCollectionJson } from '@domain/export/collection-json';
import { toLocalDate } from '@domain/meal-plan/local-date';
import { getThumbnailFileUri } from '@domain/photos/photo';
import { failWith, succeedWith, type CancellableResult, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { yieldToEventLoop, type LongOperationOptions } from '../long-operation';
import { resolveFileUri } from '../photos/photo-files';
import { hasFreeSpace } from '../storage/attempt-write';
import { createArchiveOptions, createPhaseOptions, type BackupOptions } from './backup-progress';
import {
  attemptInTemporaryDirectory,
  createBatchListener,
  reportProgress,
} from '../storage/cancellable-write';
import { encryptFile, waitForKey } from './file-cipher';

// Reading a file's size is a synchronous native call.
const MEASUREMENTS_PER_YIELD = 50;

/** An encrypted file in a temporary directory, which the user has yet to save or share. */
export interface CreatedBackup {
  directoryUri: string;
  uri: string;
  name: string;
  byteCount: number;
  createdAt: string;
  counts: CollectionCounts;
  /** The photos and covers that the backup omits because the device no longer has their files. */
  missingPhotoCount: number;
}

/** The photo itself replaces a lost thumbnail, so that a restore never has to decode an image. */
function resolveThumbnailUri(context: AppContext, fileUri: string): string {
  const thumbnailUri = resolveFileUri(context, getThumbnailFileUri(fileUri));
  return context.fileSystem.hasFile(thumbnailUri) ? thumbnailUri : resolveFileUri(context, fileUri);
}

/** Returns the size, thumbnail included, of each of `fileUris` whose file exists. */
async function measurePhotos(context: AppContext, fileUris: readonly string[]): Promise<Map<string, number>> {
  const { fileSystem } = context;
  const byteCounts = new Map<string, number>();
  for (const [index, fileUri] of fileUris.entries()) {
    if (index % MEASUREMENTS_PER_YIELD === 0) await yieldToEventLoop();
    const uri = resolveFileUri(context, fileUri);
    if (!fileSystem.hasFile(uri)) continue;
    const thumbnailUri = resolveThumbnailUri(context, fileUri);
    byteCounts.set(fileUri, fileSystem.getFileSize(uri) + fileSystem.getFileSize(thumbnailUri));
  }
  return byteCounts;
}

async function copyPhotos(
  context: AppContext,
  fileUris: readonly string[],
  directoryUri: string,
  options: LongOperationOptions,
): Promise<void> {
  const { fileSystem } = context;
  for (const [index, fileUri] of fileUris.entries()) {
    await reportProgress(options, { completedCount: index + 1, totalCount: fileUris.length });
    await fileSystem.copyFile(resolveFileUri(context, fileUri), directoryUri + fileUri);
    await fileSystem.copyFile(
      resolveThumbnailUri(context, fileUri),
      directoryUri + getThumbnailFileUri(fileUri),
    );
  }
}

/** The system can purge the cache directory at any time, and the archiver would not notice. */
async function assertZipComplete(context: AppContext, zipUri: string, collection: Collection): Promise<void> {
  const missingPath = findMissingPath(collection, await context.archiver.listEntries(zipUri));
  if (missingPath !== undefined) throw new Error(`The zip ${zipUri} lacks the entry ${missingPath}`);
}

async function writeBackup(
  context: AppContext,
  passphrase: string,
  directoryUri: string,
  options: BackupOptions,
): Promise<Result<CreatedBackup>> {
  const { fileSystem, archiver, repositories } = context;
  const storedCollection = await repositories.collection.readCollection(
    createBatchListener(createPhaseOptions(options, 'readingRecipes')),
  );
  const referencedUris = listFileUris(storedCollection);
  const photoByteCounts = await measurePhotos(context, referencedUris);
  const collection = mapFileUris(storedCollection, (fileUri) =>
    photoByteCounts.has(fileUri) ? fileUri : null,
  );
  const jsonBytes = new TextEncoder().encode(serializeCollectionJson(collection, 0));

  // Each step deletes its input, so at most two copies of the content exist at a time.
  const contentByteCount = [...photoByteCounts.values()].reduce(
    (sum, count) => sum + count,
    jsonBytes.length,
  );
  if (!hasFreeSpace(context, 2 * contentByteCount)) return failWith({ kind: 'storageFull' });

  // Copying and zipping run in native code, so the key is derived meanwhile.
  const header = createHeader(context.random);
  const keyDerivation = deriveKey(passphrase, header.salt);

  const contentUri = `${directoryUri}content/`;
  const zipUri = `${directoryUri}content.zip`;
  await fileSystem.writeBytes(contentUri + COLLECTION_ENTRY_PATH, jsonBytes);
  await copyPhotos(
    context,
    listFileUris(collection),
    contentUri,
    createPhaseOptions(options, 'copyingPhotos'),
  );
  await archiver.createZip(contentUri, zipUri, createArchiveOptions(options, 'zipping'));
  await assertZipComplete(context, zipUri, collection);
  await fileSystem.deleteDirectory(contentUri);

  const name = `Backup-${toLocalDate(new Date(collection.exportedAt))}.keepspoon`;
  const uri = directoryUri + name;
  const key = await waitForKey(keyDerivation, createPhaseOptions(options, 'derivingEncryptionKey'));
  const request = { sourceUri: zipUri, targetUri: uri, key, header };
  await encryptFile(fileSystem, request, createPhaseOptions(options, 'encrypting'));
  await fileSystem.deleteFile(zipUri);

  return succeedWith({
    directoryUri,
    uri,
    name,
    byteCount: fileSystem.getFileSize(uri),
    createdAt: collection.exportedAt,
    counts: countCollection(collection),
    missingPhotoCount: referencedUris.length - photoByteCounts.size,
  });
}

/** Leaves the encrypted file after a success, and no file otherwise. */
export async function createBackup(
  context: AppContext,
  passphrase: string,
  options: BackupOptions,
): Promise<CancellableResult<CreatedBackup>> {
  if (!isPassphraseLongEnough(passphrase)) return failWith({ kind: 'passphraseTooShort' });
  return attemptInTemporaryDirectory(context, options.signal, (directoryUri) =>
    writeBackup(context, passphrase, directoryUri, options),
  );
}
