import { COLLECTION_ENTRY_PATH, findMissingPath } from '@domain/backup/archive-layout';
import type { Collection } from '@domain/backup/collection';
import { deriveKey } from '@domain/backup/passphrase';
import { parseCollectionJson } from '@domain/export/collection-json';
import { CANCELLED, failWith, succeedWith, type CancellableResult, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { hasFreeSpace } from '../storage/attempt-write';
import { createArchiveOptions, createPhaseOptions, type BackupOptions } from './backup-progress';
import {
  attemptInTemporaryDirectory,
  createBatchListener,
  reportProgress,
} from '../storage/cancellable-write';
import { decryptFile, waitForKey } from './file-cipher';
import type { PickedBackup } from './pick-backup';

/** A decrypted and validated backup. The caller deletes `directoryUri`, which holds plaintext. */
export interface StagedBackup {
  directoryUri: string;
  /** Each fileUri of `collection`, and its thumbnail, exists under this directory. */
  contentUri: string;
  collection: Collection;
}

async function decryptBackup(
  context: AppContext,
  { uri, byteCount, header, document }: PickedBackup,
  passphrase: string,
  zipUri: string,
  options: BackupOptions,
): Promise<Result> {
  const { fileSystem } = context;
  // An earlier attempt that ended after the decryption has deleted the copy.
  if (!fileSystem.hasFile(uri) || fileSystem.getFileSize(uri) !== byteCount) {
    await fileSystem.copyFile(document.uri, uri);
  }
  if (!hasFreeSpace(context, byteCount)) return failWith({ kind: 'storageFull' });

  const keyOptions = createPhaseOptions(options, 'derivingDecryptionKey');
  const key = await waitForKey(deriveKey(passphrase, header.salt), keyOptions);
  const request = { sourceUri: uri, targetUri: zipUri, key, header };
  const result = await decryptFile(fileSystem, request, createPhaseOptions(options, 'decrypting'));
  if (result.status === 'ok') await fileSystem.deleteFile(uri);
  return result;
}

async function parseCollectionText(text: string, options: BackupOptions): Promise<Result<Collection>> {
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch {
    return failWith({ kind: 'backupIncomplete' });
  }
  return parseCollectionJson(root, createBatchListener(createPhaseOptions(options, 'validating')));
}

async function extractCollection(
  context: AppContext,
  zipUri: string,
  contentUri: string,
  options: BackupOptions,
): Promise<Result<Collection>> {
  const { fileSystem, archiver } = context;
  const entries = await archiver.listEntries(zipUri);
  if (!entries.some((entry) => entry.path === COLLECTION_ENTRY_PATH))
    return failWith({ kind: 'backupIncomplete' });
  const contentByteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  if (!hasFreeSpace(context, contentByteCount)) return failWith({ kind: 'storageFull' });

  await archiver.extractZip(zipUri, contentUri, createArchiveOptions(options, 'extracting'));
  await fileSystem.deleteFile(zipUri);

  await reportProgress(createPhaseOptions(options, 'validating'), { completedCount: 0, totalCount: 1 });
  const parsed = await parseCollectionText(
    await fileSystem.readText(contentUri + COLLECTION_ENTRY_PATH),
    options,
  );
  if (parsed.status === 'failed') return parsed;
  const isComplete = findMissingPath(parsed.value, entries) === undefined;
  return isComplete ? parsed : failWith({ kind: 'backupIncomplete' });
}

/** Changes nothing outside the cache directory. After a failure, `backup` can be staged again. */
export function stageBackup(
  context: AppContext,
  backup: PickedBackup,
  passphrase: string,
  options: BackupOptions,
): Promise<CancellableResult<StagedBackup>> {
  return attemptInTemporaryDirectory(context, options.signal, async (directoryUri) => {
    const zipUri = `${directoryUri}content.zip`;
    const contentUri = `${directoryUri}content/`;
    const decrypted = await decryptBackup(context, backup, passphrase, zipUri, options);
    if (decrypted.status === 'failed') return decrypted;
    const extracted = await extractCollection(context, zipUri, contentUri, options);
    if (extracted.status === 'failed') return extracted;
    // A caller that has aborted would never delete the plaintext.
    if (options.signal.aborted) return CANCELLED;
    return succeedWith({ directoryUri, contentUri, collection: extracted.value });
  });
}
