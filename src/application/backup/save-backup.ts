import type { StorageFailure } from '@domain/failure';
import { CANCELLED, failWith, SUCCEEDED, type CancellableResult, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { updateSettings } from '../settings/update-settings';
import { attemptWrite } from '../storage/attempt-write';
import type { CreatedBackup } from './create-backup';

/** Copies `backup` to a directory that the user picks, and records it as the last backup. */
export async function saveBackup(context: AppContext, backup: CreatedBackup): Promise<CancellableResult> {
  const saved = await attemptWrite(context, () => context.documentPicker.saveToPickedDirectory(backup.uri));
  // The directory can be on another volume, whose free space is unknown.
  if (saved.status === 'failed') return failWith({ kind: 'backupNotSaved' });
  if (saved.value === 'cancelled') return CANCELLED;
  // The backup is saved even if its date cannot be stored.
  await updateSettings(context, { lastBackupAt: backup.createdAt });
  return SUCCEEDED;
}

/** Does not set lastBackupAt, because the share sheet does not report a cancellation. */
export function shareBackup(
  context: AppContext,
  backup: CreatedBackup,
): Promise<Result<void, StorageFailure>> {
  return attemptWrite(context, () => context.shareSheet.shareFile(backup.uri, 'backup'));
}
