import { COOKBOOK_NAME_MAX_LENGTH, type CookbookMembership } from '@domain/cookbooks/cookbook';
import type { CookbookFailure } from '@domain/cookbooks/cookbook-failure';
import { formatCount, formatInteger } from './common';
import type { FailureMessages } from './failure-messages';

export const cookbookFailureMessages: FailureMessages<CookbookFailure> = {
  cookbookNameEmpty: 'Give the cookbook a name',
  cookbookNameTooLong: `A name can have up to ${COOKBOOK_NAME_MAX_LENGTH} characters`,
  cookbookNameTaken: 'You already have a cookbook with this name',
};

/** Returns the name of a single cookbook, the count of several, or undefined for none. */
function formatMemberships(memberships: readonly CookbookMembership[]): string | undefined {
  return memberships.length > 1 ? formatCount(memberships.length, 'cookbook') : memberships[0]?.cookbookName;
}

function formatOtherCookbooks(names: readonly string[]): string {
  return names.length > 2
    ? formatCount(names.length, 'other cookbook')
    : names.map((name) => `“${name}”`).join(' and ');
}

export const cookbookStrings = {
  formatCookbookCount: (count: number): string => (count === 0 ? 'None yet' : formatCount(count, 'cookbook')),
  formatRecipeCount: (count: number): string =>
    count === 0 ? 'No recipes yet' : formatCount(count, 'recipe'),
  emptyTitle: 'Start your first cookbook',
  emptyMessage: 'Gather recipes for weeknights, holidays or someone you love, in the order you like.',
  noCookbooks: 'You have no cookbooks yet. Start one here.',
  newCookbook: 'New cookbook',
  nameLabel: 'Name',
  namePlaceholder: 'Weeknights, Baking, Grandma’s…',
  create: 'Create',
  addToCookbook: 'Add to cookbook',
  formatMemberships,
};

export const moveToCookbookStrings = {
  formatTitle: (count: number): string => `Move ${formatCount(count, 'recipe')} to a cookbook`,
  formatMemberCount: (count: number): string => `${formatInteger(count)} already here`,
  move: 'Move',
  formatChoiceTitle: (otherNames: readonly string[]): string =>
    `Keep in ${formatOtherCookbooks(otherNames)} too?`,
  formatChoiceMessage: (count: number): string =>
    count === 1
      ? 'This recipe is already there. A recipe can be in as many cookbooks as you like.'
      : 'Some of these recipes are already there. A recipe can be in as many cookbooks as you like.',
  keepInOthers: 'Keep there too',
  removeFromOthers: 'Remove from there',
  formatMoved: (count: number, name: string): string => `Moved ${formatCount(count, 'recipe')} to “${name}”`,
  formatAdded: (count: number, name: string): string =>
    `${formatCount(count, 'recipe is', 'recipes are')} now in “${name}”`,
};

export const cookbookDetailStrings = {
  title: 'Cookbook',
  options: 'Cookbook options',
  addRecipes: 'Add recipes',
  exportPdf: 'Export PDF',
  emptyTitle: 'No recipes here yet',
  emptyMessage: 'Choose some from your library, then drag them into the order you like.',
  formatPickerTitle: (name: string): string => `Add to “${name}”`,
  formatAdded: (count: number): string => `Added ${formatCount(count, 'recipe')}`,
  rename: 'Rename',
  renameTitle: 'Rename cookbook',
  deleteCookbook: 'Delete cookbook',
  formatDeleteTitle: (name: string): string => `Delete “${name}”?`,
  deleteMessage: 'Only the cookbook is deleted. Its recipes stay in your library.',
  deleted: 'Cookbook deleted',
  formatRecipeOptions: (title: string): string => `Options for ${title}`,
  formatMoved: (title: string, index: number, count: number): string =>
    `${title} is now ${formatInteger(index + 1)} of ${formatInteger(count)}`,
  removeRecipe: 'Remove from cookbook',
  recipeRemoved: 'Removed. It’s still in your library.',
};

export const coverStrings = {
  changeCover: 'Change cover',
  title: 'Choose a cover',
  current: 'Current cover',
  currentDescription: 'The photo you chose',
  mosaic: 'Automatic',
  mosaicDescription: 'A mosaic of its recipes’ photos',
  recipePhotos: 'Recipe photos',
  noRecipePhotos: 'Once its recipes have photos, you can choose one of those too.',
  formatPhotoLabel: (recipeTitle: string, index: number): string =>
    `${recipeTitle}, photo ${formatInteger(index + 1)}`,
  changed: 'Cover changed',
};
