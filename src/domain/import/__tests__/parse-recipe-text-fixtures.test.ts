import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseRecipeText } from '../parse-recipe-text';

const FIXTURES = [
  {
    name: 'note',
    expected: {
      title: 'Weeknight chilli 🌶️',
      servings: 4,
      ingredients: ['500 g beef mince', '1 onion', 'kidney beans', 'Toppings:', 'sour cream'],
      steps: ['Brown the mince', 'Add everything else', 'Simmer 40 min'],
      notes: 'Serves 4-6\n\nFreezes well\nDad likes extra cumin',
      sourceUrl: null,
    },
  },
  {
    name: 'chat',
    expected: {
      title: 'Tarka dal',
      servings: null,
      ingredients: ['1 cup red lentils', '3 cups water', 'half tsp turmeric', 'salt'],
      steps: ['boil lentils with turmeric til soft', 'fry cumin and garlic in ghee and pour over'],
      notes: 'can you send me the dal recipe?\n\nSure!\n\nthanks!! ❤️',
      sourceUrl: null,
    },
  },
  {
    name: 'email',
    expected: {
      title: "Gran's flapjacks",
      servings: null,
      ingredients: ['250g oats', '125g butter', '125g brown sugar', '3 tbsp golden syrup'],
      steps: [
        'Heat the oven to 180C. Melt the butter, sugar and syrup in a large pan over a low heat, then stir in the oats until every flake is coated and shiny.',
        'Press into a lined tin and bake until golden at the edges, for roughly 20 minutes. Cut while warm.',
      ],
      notes: expect.stringContaining('They keep for a week in a tin. See you soon!\n\nLove,\nAnn'),
      sourceUrl: null,
    },
  },
  {
    name: 'markdown',
    expected: {
      title: 'Miso soup',
      servings: 2,
      ingredients: ['2 cups dashi', '2 tbsp miso'],
      steps: ['Warm the dashi.', 'Whisk in miso.'],
      notes: expect.stringMatching(/Note: never boil it\.[^]*https:\/\/example\.com\/miso/),
      sourceUrl: 'https://example.com/soup',
    },
  },
  {
    name: 'blog-page',
    expected: {
      title: 'Chewy Oat Cookies',
      servings: 24,
      ingredients: [
        '1 cup butter softened',
        '2 cups rolled oats',
        'For the glaze:',
        '1/2 cup icing sugar',
        'milk',
      ],
      steps: ['Preheat oven to 350°F.', 'Cream the butter and stir in oats.', 'Bake 12 minutes.'],
      notes: expect.stringContaining('Calories: 120kcal | Carbohydrates: 14g | Protein: 2g'),
      sourceUrl: null,
    },
  },
  {
    name: 'social-post',
    expected: {
      title: 'CREAMY GARLIC PASTA 🍝🔥',
      servings: null,
      ingredients: ['4 cloves garlic', '200g spaghetti', '🧀 parmesan'],
      steps: ['Boil the pasta', 'Fry the garlic', 'Toss together'],
      notes: expect.stringContaining('Follow @someone for more!\n#pasta #easyrecipes #dinner'),
      sourceUrl: null,
    },
  },
];

const SPACING_VARIANTS: [string, (text: string) => string][] = [
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ['Unicode line separators', (text) => text.replaceAll('\n', '\u2028')],
  ['tabs', (text) => text.replaceAll(' ', '\t')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
  ['zero-width spaces', (text) => text.replace(/[ \ne]/g, '$&\u200B')],
  ['padded lines', (text) => text.replaceAll('\n', '  \n  ')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['doubled blank lines', (text) => text.replaceAll('\n\n', '\n\n\n')],
  ['double line spacing', (text) => text.replaceAll('\n', '\n\n')],
];

describe.each(FIXTURES)('parseRecipeText with the $name fixture', ({ name, expected }) => {
  const text = readFileSync(join(__dirname, 'fixtures/pasted-text', `${name}.txt`), 'utf8');

  it('reads every field', () => {
    expect(parseRecipeText(text)).toEqual(expected);
  });

  it.each(SPACING_VARIANTS)('reads the same with %s', (_variant, transformText) => {
    expect(parseRecipeText(transformText(text))).toEqual(parseRecipeText(text));
  });

  it.each(['toUpperCase', 'toLowerCase'] as const)('reads the same after %s', (method) => {
    const serializeResult = (input: string) => JSON.stringify(parseRecipeText(input)).toLowerCase();
    expect(serializeResult(text[method]())).toBe(serializeResult(text));
  });
});
