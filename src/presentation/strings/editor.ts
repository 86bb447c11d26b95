import { formatFraction } from '@domain/ingredients/format-fraction';
import { RECIPE_TITLE_MAX_LENGTH, SERVINGS_MAX, SERVINGS_MIN } from '@domain/recipes/recipe';

export const editorStrings = {
  newRecipe: 'New recipe',
  editRecipe: 'Edit recipe',
  saved: 'Recipe saved',

  title: 'Title',
  titlePlaceholder: 'Recipe title',
  titleMissing: 'Give your recipe a title',
  titleTooLong: `A title can have up to ${RECIPE_TITLE_MAX_LENGTH} characters`,
  duplicateTitle: 'You already have a recipe with this title',

  servings: 'Servings',
  servingsPlaceholder: '–',
  servingsInvalid: `Enter a number from ${formatFraction(SERVINGS_MIN)} to ${SERVINGS_MAX}, or leave it empty`,
  decreaseServings: 'Fewer servings',
  increaseServings: 'More servings',

  ingredients: {
    label: 'Ingredients',
    add: 'Add ingredient',
    firstPlaceholder: 'Type one, or paste a list',
    placeholder: 'Next ingredient',
    formatRowLabel: (rowNumber: number | null): string => `Ingredient ${rowNumber ?? 'heading'}`,
  },
  steps: {
    label: 'Steps',
    add: 'Add step',
    firstPlaceholder: 'What comes first?',
    placeholder: 'What comes next?',
    formatRowLabel: (rowNumber: number | null): string => `Step ${rowNumber ?? 'heading'}`,
  },
  formatPlainTextLabel: (listLabel: string): string => `${listLabel}, one per line`,
  formatRemoveLabel: (itemLabel: string): string => `Remove ${itemLabel.toLowerCase()}`,

  notes: 'Notes',
  notesPlaceholder: 'Anything worth remembering',
  sourceUrl: 'Source address',
  sourceUrlPlaceholder: 'https://',

  discardNewTitle: 'Discard this recipe?',
  discardNewMessage: 'What you’ve added won’t be kept.',
  discardChangesTitle: 'Discard your changes?',
  discardChangesMessage: 'The recipe will stay as it was last saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};
