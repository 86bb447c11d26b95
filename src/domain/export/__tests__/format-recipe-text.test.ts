import type { ImportedRecipe } from '@domain/import/imported-recipe';
import { parseRecipeText } from '@domain/import/parse-recipe-text';

import { formatRecipeText } from '../format-recipe-text';

const RECIPE: ImportedRecipe = {
  title: 'Lemon Rice',
  servings: 4,
  ingredients: ['2 cups rice', 'To serve:', 'a pinch salt'],
  steps: ['Boil the rice.', 'Finish:', 'Season it.'],
  notes: 'Good cold.',
  sourceUrl: 'https://example.com/rice',
};
const EMPTY_FIELDS = { servings: null, ingredients: [], steps: [], notes: '', sourceUrl: null };

describe('formatRecipeText', () => {
  it('lays out every field for a message', () => {
    expect(formatRecipeText(RECIPE).split('\n\n')).toEqual([
      'Lemon Rice\nServes 4',
      'Ingredients\n• 2 cups rice',
      'To serve:\n• a pinch salt',
      'Steps\n1. Boil the rice.',
      'Finish:\n2. Season it.',
      'Notes\nGood cold.',
      'Source: https://example.com/rice',
    ]);
  });

  it('omits empty fields', () => {
    expect(formatRecipeText({ ...RECIPE, ...EMPTY_FIELDS })).toBe('Lemon Rice');
  });

  it.each<[string, Partial<ImportedRecipe>]>([
    ['every field', {}],
    ['only a title', EMPTY_FIELDS],
    ['only notes', { ...EMPTY_FIELDS, notes: '2 lemons are enough.\nServe warm.' }],
    ['fractional servings', { servings: 1.5 }],
    ['a title that starts with a number', { title: '2 Lemon Rice' }],
    ['one step of several sentences', { steps: ['Boil. Drain. Season.'] }],
    ['steps that resemble other fields', { steps: ['Process', '2 minutes more', 'Serves 4'] }],
    ['subheadings that name a section', { steps: ['Preparation:', 'Boil.', 'Storage:', 'Chill.'] }],
    ['paragraphs and lists in the notes', { notes: 'Makes 8 bowls\n\nTips\n- rinse first\n1. or soak' }],
    ['a URL in the notes', { notes: 'https://example.com/video' }],
  ])('is read back by parseRecipeText with %s', (_description, fields) => {
    const recipe = { ...RECIPE, ...fields };
    expect(parseRecipeText(formatRecipeText(recipe))).toEqual(recipe);
  });
});
