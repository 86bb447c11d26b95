import { listPhotoPaths } from '@domain/backup/archive-layout';
import { countCollection, listFileUris, mapFileUris, type Collection } from '@domain/backup/collection';
import type { MergeReport } from '@domain/backup/plan-merge';
import type { StorageFailure } from '@domain/failure';
import { createPhotoFileUri, getThumbnailFileUri } from '@domain/photos/photo';
import { succeedWith, type CancellableResult } from '@domain/result';
import type { AppContext } from '../app-context';
import type { LongOperationOptions } from '../long-operation';
import { deleteUnreferencedPhotos, resolveFileUri } from '../photos/photo-files';
import { createPhaseOptions, type BackupOptions } from './backup-progress';
import { attemptCancellableWrite, createBatchListener, reportProgress } from '../storage/cancellable-write';
import type { StagedBackup } from './stage-backup';

export type RestoreMode = 'merge' | 'replace';

const ZERO_COUNTS = { recipeCount: 0, photoCount: 0, cookbookCount: 0, mealPlanEntryCount: 0 };

/**
 * A stored file never changes, so a local file with the same name and size is the same photo.
 * One with another size is damaged or unrelated, and the staged photo then gets a new name.
 */
function chooseTargetFileUri(context: AppContext, { contentUri }: StagedBackup, fileUri: string): string {
  const { fileSystem, random } = context;
  const hasConflict = listPhotoPaths(fileUri).some((path) => {
    const localUri = resolveFileUri(context, path);
    return (
      fileSystem.hasFile(localUri) &&
      fileSystem.getFileSize(localUri) !== fileSystem.getFileSize(contentUri + path)
    );
  });
  return hasConflict ? createPhotoFileUri(random.createUuid()) : fileUri;
}

async function copyIfAbsent(context: AppContext, sourceUri: string, targetFileUri: string): Promise<void> {
  const targetUri = resolveFileUri(context, targetFileUri);
  if (!context.fileSystem.hasFile(targetUri)) await context.fileSystem.copyFile(sourceUri, targetUri);
}

/** Overwrites no file. Calls `onTarget` before each copy, and returns the collection with the stored fileUris. */
async function installPhotos(
  context: AppContext,
  backup: StagedBackup,
  onTarget: (fileUri: string) => void,
  options: LongOperationOptions,
): Promise<Collection> {
  const fileUris = listFileUris(backup.collection);
  const targetFileUris = new Map<string, string>();
  for (const [index, fileUri] of fileUris.entries()) {
    await reportProgress(options, { completedCount: index + 1, totalCount: fileUris.length });
    const targetFileUri = chooseTargetFileUri(context, backup, fileUri);
    targetFileUris.set(fileUri, targetFileUri);
    onTarget(targetFileUri);
    const sourceUri = backup.contentUri + fileUri;
    await copyIfAbsent(context, sourceUri, targetFileUri);
    await copyIfAbsent(context, getThumbnailFileUri(sourceUri), getThumbnailFileUri(targetFileUri));
  }
  return mapFileUris(backup.collection, (fileUri) => targetFileUris.get(fileUri) ?? fileUri);
}

/**
 * Adds the files, commits the rows in one transaction, and only then deletes unreferenced files. If the
 * app is killed at any point, the old or the new collection is whole, and the next start deletes the rest.
 * After a failure or a cancellation, `backup` can be restored again.
 */
export async function restoreBackup(
  context: AppContext,
  backup: StagedBackup,
  mode: RestoreMode,
  options: BackupOptions,
): Promise<CancellableResult<MergeReport, StorageFailure>> {
  const repository = context.repositories.collection;
  const installedFileUris: string[] = [];
  let replacedFileUris: string[] = [];

  const result = await attemptCancellableWrite(context, options.signal, async () => {
    const collection = await installPhotos(
      context,
      backup,
      (fileUri) => installedFileUris.push(fileUri),
      createPhaseOptions(options, 'installingPhotos'),
    );
    const onBatch = createBatchListener(createPhaseOptions(options, 'writingRecipes'));
    if (mode === 'merge') return succeedWith(await repository.mergeCollection(collection, onBatch));

    replacedFileUris = await repository.replaceCollection(collection, onBatch);
    context.stores.settings.setState(collection.settings);
    return succeedWith({ added: countCollection(collection), skipped: ZERO_COUNTS });
  });
  await deleteUnreferencedPhotos(context, [...installedFileUris, ...replacedFileUris]);
  return result;
}
