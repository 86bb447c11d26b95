import { formatCount, formatInteger } from './common';

function formatDeleteMessage(selectedCount: number, hiddenCount: number): string {
  const consequence =
    selectedCount === 1
      ? 'Its photos are deleted too, and it leaves your cookbooks and meal plan. This can’t be undone.'
      : 'Their photos are deleted too, and they leave your cookbooks and meal plan. This can’t be undone.';
  if (hiddenCount === 0) return consequence;
  return `This includes ${formatCount(hiddenCount, 'recipe')} that the current filter hides. ${consequence}`;
}

export const selectionStrings = {
  startSelection: 'Select',
  endSelection: 'End selection',
  selectAll: 'Select all',
  deselectAll: 'Deselect all',
  formatSelectedCount: (count: number): string => `${formatInteger(count)} selected`,
  actions: { addTags: 'Add tags', removeTags: 'Remove tags', moveToCookbook: 'Cookbook', delete: 'Delete' },
  formatAddTagsTitle: (count: number): string => `Add tags to ${formatCount(count, 'recipe')}`,
  formatTagsAdded: (count: number): string => `Tagged ${formatCount(count, 'recipe')}`,
  formatRemoveTagsTitle: (count: number): string => `Remove tags from ${formatCount(count, 'recipe')}`,
  formatTagUsage: (count: number): string => `on ${formatInteger(count)}`,
  noTagsTitle: 'No tags to remove',
  noTagsMessage: 'None of the selected recipes has a tag.',
  formatTagsRemoved: (count: number): string => `Removed ${formatCount(count, 'tag')}`,
  formatDeleteTitle: (count: number): string => `Delete ${formatCount(count, 'recipe')}?`,
  formatDeleteMessage,
  formatDeleted: (count: number): string => `Deleted ${formatCount(count, 'recipe')}`,
};
