import { formatCount } from './common';

export const manageTagsStrings = {
  title: 'Manage tags',
  search: 'Search tags',
  listLabel: 'Your tags',
  mergeHint: 'Use another tag’s name to merge the two.',
  emptyTitle: 'No tags yet',
  emptyMessage: 'Add your own words, like “quick” or “grandma’s”, when you edit a recipe. They show up here.',
  noResultsTitle: 'No tags match',
  noResultsMessage: 'Try fewer letters or another word.',
  showAll: 'Show all tags',

  rename: 'Rename',
  nameLabel: 'Tag name',
  renamed: 'Tag renamed',
  formatRenameLabel: (name: string): string => `Rename “${name}”`,

  merge: 'Merge',
  merged: 'Tags merged',
  formatMergeTitle: (targetName: string): string => `Merge into “${targetName}”?`,
  formatMergeMessage: (sourceName: string, targetName: string, recipeCount: number): string =>
    `You already have that tag. “${targetName}” will replace “${sourceName}” on ${formatCount(recipeCount, 'recipe')}. This can’t be undone.`,

  deleted: 'Tag deleted',
  formatDeleteLabel: (name: string): string => `Delete “${name}”`,
  formatDeleteTitle: (name: string): string => `Delete “${name}”?`,
  formatDeleteMessage: (recipeCount: number): string =>
    `The tag comes off ${formatCount(recipeCount, 'recipe')}. No recipe is deleted.`,
};
