import { formatFraction } from '@domain/ingredients/format-fraction';
import { SERVINGS_MAX, SERVINGS_MIN } from '@domain/recipes/recipe';
import { isScaled, type RecipeScale } from '@domain/recipes/recipe-scale';
import { formatCount, formatServings } from './common';

function formatMultiplier(factor: number): string {
  return `×${formatFraction(factor)}`;
}

export const scaleStrings = {
  formatMultiplier,
  formatTarget: ({ kind, target }: RecipeScale): string =>
    kind === 'servings' ? formatServings(target) : `Batch ${formatMultiplier(target)}`,
  formatBase(scale: RecipeScale): string {
    if (!isScaled(scale)) return 'As written';
    return `Saved as ${scale.kind === 'servings' ? formatFraction(scale.base) : formatMultiplier(scale.base)}`;
  },
  formatStepsCaption: ({ kind, base }: RecipeScale): string =>
    kind === 'servings'
      ? `Amounts in the steps are for ${formatServings(base)}.`
      : 'Amounts in the steps are not scaled.',
  decrease: { servings: 'Fewer servings', multiplier: 'Make less' },
  increase: { servings: 'More servings', multiplier: 'Make more' },
  fieldLabel: { servings: 'Servings', multiplier: 'Multiplier' },
  fieldPlaceholder: 'Any number',
  invalidTarget: `Enter a number from ${SERVINGS_MIN} to ${SERVINGS_MAX}`,
  sheetTitle: 'Scale the recipe',
  apply: 'Apply',
  reset: 'Reset',
  units: 'Units',
};

export const recipeDetailStrings = {
  edit: 'Edit',
  more: 'More',
  share: 'Share as text',
  deleteRecipe: 'Delete recipe',
  formatDeleteTitle: (title: string): string => `Delete “${title}”?`,
  formatDeleteMessage: (photoCount: number): string =>
    photoCount === 0
      ? 'This can’t be undone.'
      : `Its ${photoCount === 1 ? 'photo' : formatCount(photoCount, 'photo')} will be deleted too. This can’t be undone.`,
  deleted: 'Recipe deleted',

  tagCaption: 'your tag',
  tagHint: 'Shows your recipes with this tag',
  formatMoreTags: (count: number): string => `${count} more tags`,
  fewerTags: 'Fewer tags',

  ingredients: 'Ingredients',
  notUnderstood: 'not understood',
  flaggedCaption: 'Marked lines stay as written, so adjust them yourself.',
  steps: 'Steps',
  notes: 'Notes',
  source: 'Source',
  sourceFailed: 'That page couldn’t be opened',

  formatSourcePhotosLabel: (count: number): string => (count === 1 ? 'Source photo' : 'Source photos'),
  formatSourcePhotoLabel: (index: number, count: number): string => `Source photo ${index + 1} of ${count}`,
  formatMorePhotos: (count: number): string => `See ${formatCount(count, 'more photo')}`,

  transcribePrompt: {
    title: 'Kept just as it was written',
    message: 'Type it up whenever you like, to scale it and find it by ingredient.',
    action: 'Type it up',
  },
  completePrompt: {
    title: 'No ingredients or steps yet',
    message: 'The recipe is saved. Add the rest whenever you like.',
    action: 'Fill it in',
  },

  missingHeader: 'Recipe',
  missingTitle: 'This recipe is gone',
  missingMessage: 'It was deleted, or replaced when a backup was restored.',
};

export const photoViewerStrings = {
  formatPhotoLabel: (index: number, count: number): string => `Photo ${index + 1} of ${count}`,
  formatCounter: (index: number, count: number): string => `${index + 1} / ${count}`,
  openHint: 'Opens it full screen',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
