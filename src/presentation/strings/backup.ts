import type { BackupFailure } from '@domain/backup/backup-failure';
import type { FailureMessages } from './failure-messages';

export const backupFailureMessages: FailureMessages<BackupFailure> = {
  decryptionFailed: "Couldn't decrypt — check the passphrase",
};
