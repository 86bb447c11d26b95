import type { CollectionCounts } from '@domain/backup/collection';
import dayjs from 'dayjs';
import { formatCount, formatInteger } from './common';

const STOP_STRINGS = {
  stopTitle: 'Stop restoring?',
  stopMessage: 'If you leave now, your library stays as it was.',
};

/** A collection without recipes can still have empty cookbooks. */
function formatLocalContent({ recipeCount, cookbookCount }: CollectionCounts): string {
  return recipeCount > 0 ? formatCount(recipeCount, 'recipe') : formatCount(cookbookCount, 'empty cookbook');
}

function formatReplaceMessage(local: CollectionCounts, backup: CollectionCounts): string {
  const relatedContent = local.recipeCount > 0 ? ', with all photos, cookbooks and planned meals,' : '';
  return `This removes the ${formatLocalContent(local)} on this phone${relatedContent} and restores the backup’s ${formatCount(backup.recipeCount, 'recipe')}. It can’t be undone.`;
}

export const restoreStrings = {
  title: 'Restore backup',
  rowDetail: 'Merge with or replace your recipes',
  pickTitle: 'Bring your recipes back',
  pickMessage: 'Nothing changes until you confirm.',
  steps: ['Choose your .keepspoon file.', 'Enter its passphrase.', 'Review it, then restore.'],
  pickFile: 'Choose backup file',
  importInstead: 'Import a collection instead',
  fileSection: 'Backup file',
  changeFile: 'Choose another file',
  passphraseHint: 'The one you chose when you made this backup.',
  damagedHint: 'Your passphrase is right, but the file is damaged or cut off. Try another copy.',
  open: 'Open backup',
  opening: { title: 'Opening the backup', ...STOP_STRINGS },
  contentsSection: 'In this backup',
  formatCreatedAt: (timestamp: string): string => `Made on ${dayjs(timestamp).format('MMMM D, YYYY')}`,
  modeSection: 'How to restore',
  modes: {
    merge: {
      title: 'Merge',
      detail: 'Adds only what’s missing',
      submit: 'Merge into my library',
    },
    replace: {
      title: 'Replace',
      detail: 'Removes what’s on this phone first',
      submit: 'Replace my library…',
    },
  },
  submitToEmptyLibrary: 'Restore everything',
  formatReplaceTitle: (local: CollectionCounts): string => `Replace ${formatLocalContent(local)}?`,
  formatReplaceMessage,
  confirmReplace: 'Remove and replace',
  restoring: { title: 'Restoring your recipes', ...STOP_STRINGS },
  allAdded: { title: 'Backup restored', message: 'Your recipes are back in your library.' },
  someAdded: {
    title: 'Backup merged',
    message: 'Anything that was already on this phone was skipped, so your edits are kept.',
  },
  noneAdded: { title: 'Nothing to add', message: 'Everything in this backup is already in your library.' },
  formatAdded: (count: number, name: string): string => `${formatCount(count, name)} added`,
  formatSkipped: (count: number): string => `${formatInteger(count)} skipped`,
  keptForLater:
    'Your cookbooks and meal plan are kept, and appear once you unlock the Cookbook Pack or restore your purchase.',
};
