import type { BackupFailure } from '@domain/backup/backup-failure';
import { PASSPHRASE_MIN_LENGTH } from '@domain/backup/passphrase';
import type { FailureMessages } from './failure-messages';

const CONFIRMATION_WORD = 'DELETE';

export const deleteAllDataStrings = {
  title: 'Delete all data?',
  message:
    'Every recipe, photo, tag, cookbook, planned meal and draft on this phone is deleted. This can’t be undone. A purchase and the backups you saved are kept.',
  confirmationWord: CONFIRMATION_WORD,
  fieldLabel: `Type ${CONFIRMATION_WORD} to confirm`,
  notConfirmed: `Type the word ${CONFIRMATION_WORD} first`,
  submit: 'Delete everything',
  deleted: 'All data deleted',
};

export const backupFailureMessages: FailureMessages<BackupFailure> = {
  decryptionFailed: "Couldn't decrypt — check the passphrase",
  passphraseTooShort: `Use at least ${PASSPHRASE_MIN_LENGTH} characters`,
  notABackup: 'That file isn’t a Keepspoon backup. Look for a name that ends in .keepspoon.',
  backupTooNew: 'That backup was made by a newer version of Keepspoon. Update the app to restore it.',
  backupIncomplete: 'Part of that backup is missing, so nothing was changed. Try another copy.',
  collectionTooNew: 'That file was made by a newer version of Keepspoon. Update the app to open it.',
  collectionInvalid:
    'That Keepspoon file has missing, repeated or altered entries, so nothing was changed. Try a fresh copy.',
  deletionIncomplete: 'Your recipes are deleted, but some files are left. Please try again.',
};
