import fc from 'fast-check';

import { RECIPE_TITLE_MAX_LENGTH } from '@domain/recipes/recipe';
import { countCharacters } from '@domain/text/character-count';

import { parseRecipeText } from '../parse-recipe-text';

const PARAMETERS = { seed: 20_260, numRuns: 1000 };

// Each "@" is replaced with a word that is unique to its line.
const CONTENT_LINES = [
  '@',
  '@:',
  '# @',
  '**@**',
  'Title: @',
  'Subject: @',
  '2 cups @',
  '- 1 @',
  '☐ @,',
  '3. Stir the @.',
  'Step 2 @',
  'Bake the @ in the middle of a hot oven until it is golden and',
  'This @ is what we had on the last day of the trip.',
  'For the @',
  'Ingredients for the @',
  'Ingredients: @, 2 eggs',
  'Method: Stir the @.',
  'How to make @',
  'Tip: @',
  'Makes 4 @',
  'Calories: 200 @',
  'Hi @,',
  'Love, @',
  'https://example.com/@',
  'Source: https://example.com/@',
  '- [salt](https://example.com/@)',
  '# [Dish](https://example.com/@)',
  '![@](photo.jpg)',
  '[08/01/2026, 18:42] Ann: @',
  '> @',
  '| 2 | @ |',
];
const LAYOUT_LINES = [
  '',
  '',
  'Ingredients',
  'Method',
  'Notes',
  '---',
  'Step 1',
  '•',
  '2',
  'Servings',
  'Jump to Recipe',
];
const SYNTAX_FRAGMENTS = [
  ...'\n\n *_[]()#:.,-|>1½',
  '\uD83C',
  'http://',
  'Serves ',
  'Ingredients',
  'Method',
  'Step ',
];

describe('parseRecipeText', () => {
  it('drops no content line', () => {
    const templateLists = fc.array(fc.constantFrom(...CONTENT_LINES, ...LAYOUT_LINES), {
      maxLength: 25,
      size: 'max',
    });
    fc.assert(
      fc.property(templateLists, (templates) => {
        const text = templates
          .map((template, index) => template.replace('@', `zq${String.fromCharCode(97 + index)}`))
          .join('\n');
        const serializedRecipe = JSON.stringify(parseRecipeText(text));
        const missingWords = (text.match(/zq[a-z]/g) ?? []).filter(
          (word) => !serializedRecipe.includes(word),
        );
        expect(missingWords).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('returns a well-formed recipe for arbitrary text', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary', size: 'medium' }),
      fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), size: 'medium' }),
    );
    fc.assert(
      fc.property(texts, (text) => {
        const { title, ingredients, steps } = parseRecipeText(text);
        expect(countCharacters(title)).toBeLessThanOrEqual(RECIPE_TITLE_MAX_LENGTH);
        expect([...ingredients, ...steps]).not.toContain('');
      }),
      PARAMETERS,
    );
  });
});
