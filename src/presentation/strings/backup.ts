import type { BackupPhase, BackupProgress } from '@application/backup/backup-progress';
import type { CountProgress } from '@application/long-operation';
import type { BackupFailure } from '@domain/backup/backup-failure';
import type { CollectionCounts } from '@domain/backup/collection';
import { PASSPHRASE_MIN_LENGTH } from '@domain/backup/passphrase';
import { formatCount, formatInteger } from './common';
import type { FailureMessages } from './failure-messages';

const CONFIRMATION_WORD = 'DELETE';

/** Uses decimal units, as the file managers of iOS and Android do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} KB`;
  return byteCount < 1e9 ? `${(byteCount / 1e6).toFixed(1)} MB` : `${(byteCount / 1e9).toFixed(2)} GB`;
}

export function formatRecipeProgress({ completedCount, totalCount }: CountProgress): string {
  return `Recipe ${formatInteger(completedCount)} of ${formatInteger(totalCount)}`;
}

function formatPhotoProgress({ completedCount, totalCount }: CountProgress): string {
  return `Photo ${formatInteger(completedCount)} of ${formatInteger(totalCount)}`;
}

function formatByteProgress({ completedCount, totalCount }: CountProgress): string {
  return `${formatByteCount(completedCount)} of ${formatByteCount(totalCount)}`;
}

const PROGRESS_FORMATTERS: Record<BackupPhase, (progress: CountProgress) => string> = {
  readingRecipes: formatRecipeProgress,
  copyingPhotos: formatPhotoProgress,
  zipping: () => 'Packing it into one file',
  derivingEncryptionKey: () => 'Making the encryption key',
  encrypting: (progress) => `Encrypting ${formatByteProgress(progress)}`,
  derivingDecryptionKey: () => 'Checking the passphrase',
  decrypting: (progress) => `Decrypting ${formatByteProgress(progress)}`,
  extracting: () => 'Unpacking',
  validating: () => 'Checking that it’s all there',
  installingPhotos: formatPhotoProgress,
  writingRecipes: formatRecipeProgress,
};

export const backupStrings = {
  create: 'Create encrypted backup',
  nothingToBackUp: 'Nothing to back up yet',
  passphraseTitle: 'Choose a passphrase',
  passphraseWarning: 'Keepspoon doesn’t store it. If you lose the passphrase, the backup can’t be recovered.',
  passphrase: 'Passphrase',
  passphrasePlaceholder: `${PASSPHRASE_MIN_LENGTH}+ characters`,
  repeatPassphrase: 'Repeat passphrase',
  passphrasesDiffer: 'The two passphrases don’t match',
  showPassphrase: 'Show passphrase',
  hidePassphrase: 'Hide passphrase',
  submit: 'Create backup',
  creating: {
    title: 'Creating your backup',
    stopTitle: 'Stop the backup?',
    stopMessage: 'It isn’t finished. If you leave now, no backup is made.',
  },
  formatProgress: (progress: BackupProgress | null): string =>
    progress === null ? 'Getting ready' : PROGRESS_FORMATTERS[progress.phase](progress),
  stopAndLeave: 'Stop and leave',
  ready: 'Your backup is ready to save',
  formatEncryptedSize: (byteCount: number): string => `Encrypted · ${formatByteCount(byteCount)}`,
  readyHint: 'Keep it somewhere other than this phone, such as a computer or a drive.',
  sharedHint: 'Check that it arrived. Only a saved backup counts as your last backup.',
  formatMissingPhotos: (count: number): string =>
    `The backup leaves out ${formatCount(count, 'photo')} that this phone no longer has.`,
  saveTo: 'Save to…',
  share: 'Share',
  saved: 'Backup saved',
  discardTitle: 'Discard this backup?',
  discardMessage:
    'You haven’t saved or shared it yet, so it’s gone if you leave. Your recipes stay as they are.',
  discard: 'Discard backup',
};

/** The singular name of each count, in display order. */
export const COUNT_NAMES: readonly (readonly [keyof CollectionCounts, string])[] = [
  ['recipeCount', 'recipe'],
  ['photoCount', 'photo'],
  ['cookbookCount', 'cookbook'],
  ['mealPlanEntryCount', 'planned meal'],
];

export const deleteAllDataStrings = {
  title: 'Delete all data?',
  message:
    'Every recipe, photo, tag, cookbook, planned meal and draft on this phone is deleted. This can’t be undone. Saved backups and any purchase stay.',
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
  backupNotSaved: 'The backup couldn’t be saved there. Check the free space, or choose another folder.',
  backupIncomplete: 'Part of that backup is missing, so nothing was changed. Try another copy.',
  collectionTooNew: 'That file was made by a newer version of Keepspoon. Update the app to open it.',
  collectionInvalid:
    'That Keepspoon file has missing, repeated or altered entries, so nothing was changed. Try a fresh copy.',
  deletionIncomplete: 'Your recipes are deleted, but some files are left. Please try again.',
};
