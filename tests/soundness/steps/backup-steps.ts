import { createBackup } from '@application/backup/create-backup';
import type { RestoreMode } from '@application/backup/restore-backup';
import { deleteTemporaryDirectory } from '@application/storage/temporary-files';
import { createOptions, PASSPHRASE, restoreBackupBytes } from '@tests/support/backup-helpers';
import { indexes, selectItem } from '../arbitraries';
import { mergeBackup } from '../merge-model';
import { cloneValue, type CollectionModel } from '../model';
import { defineStep } from '../step';

export const createBackupStep = defineStep({
  name: 'createBackup',
  parameters: {},
  maxCallCount: 20,
  createOperation: ({ collection, backups }) => ({
    async run(context) {
      const result = await createBackup(context, PASSPHRASE, createOptions());
      if (result.status === 'ok') {
        backups.push({ bytes: await context.fileSystem.readBytes(result.value.uri), collection });
        await deleteTemporaryDirectory(context, result.value.directoryUri);
      }
      return result;
    },
  }),
});

function defineRestoreStep(
  mode: RestoreMode,
  applyBackup: (local: CollectionModel, backup: CollectionModel) => void,
) {
  return defineStep({
    name: `${mode}FromBackup`,
    parameters: { backupIndex: indexes },
    maxCallCount: 50,
    createOperation({ backups }, { backupIndex }) {
      const backup = selectItem(backups, backupIndex);
      if (backup === undefined) return null;
      return {
        run: (context, device) => restoreBackupBytes({ context, device }, backup.bytes, mode),
        updateCollection: (expected) => applyBackup(expected, cloneValue(backup.collection)),
      };
    },
  });
}

export const RESTORE_STEPS = [
  defineRestoreStep('merge', mergeBackup),
  defineRestoreStep('replace', Object.assign),
];
