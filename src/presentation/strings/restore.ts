import type { CollectionCounts } from '@domain/backup/collection';
import dayjs from 'dayjs';
import { formatCount, formatInteger } from './common';

const STOP_STRINGS = {
  stopTitle: 'Stop restoring?',
  stopMessage: 'If you leave now, your library stays as it was.',
};

export const restoreStrings = {
  title: 'Restore backup',
  rowDetail: 'Merge with or replace your recipes',
  pickTitle: 'Bring your recipes back',
  pickMessage:
    'Choose a .keepspoon file and enter its passphrase. You’ll see what it holds before anything changes.',
  pickFile: 'Choose backup file',
  fileSection: 'Backup file',
  changeFile: 'Choose another file',
  passphraseHint: 'The one you chose when you made this backup.',
  damagedHint:
    'The passphrase opens the start of this file, so the rest is damaged or cut off. Try another copy.',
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
  formatReplaceTitle: (local: CollectionCounts): string =>
    `Replace ${formatCount(local.recipeCount, 'recipe')}?`,
  formatReplaceMessage: (local: CollectionCounts, backup: CollectionCounts): string =>
    `This removes the ${formatCount(local.recipeCount, 'recipe')} on this phone, with all photos, cookbooks and planned meals, and restores the backup’s ${formatCount(backup.recipeCount, 'recipe')}. It can’t be undone.`,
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
  openLibrary: 'Go to library',
};
