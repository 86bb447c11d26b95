import fc from 'fast-check';

import { extractWebRecipe } from '../extract-web-recipe';

const PAGE_URL = 'https://example.com/recipes/rice';
const RECIPE = {
  '@type': 'Recipe',
  name: 'Lemon Rice',
  recipeYield: '4',
  recipeIngredient: ['2 cups rice'],
  recipeInstructions: [{ '@type': 'HowToStep', text: 'Boil.' }],
};
const RECIPE_JSON = JSON.stringify(RECIPE);
const EXPECTED_RECIPE = {
  title: 'Lemon Rice',
  servings: 4,
  ingredients: ['2 cups rice'],
  steps: ['Boil.'],
  notes: '',
  sourceUrl: PAGE_URL,
  imageUrl: null,
};
const ITEM_START = '<div itemscope itemtype="https://schema.org/Recipe">';
const ITEM_SUMMARY = '<h1 itemprop="name">Lemon Rice</h1><meta itemprop="recipeYield" content="4">';
const ITEM_INGREDIENTS = '<p itemprop="recipeIngredient"><b>2</b>\n cups rice</p>';
const ITEM_STEPS = '<p itemprop="recipeInstructions">Boil.</p>';
const ITEM_CONTENT = ITEM_SUMMARY + ITEM_INGREDIENTS + ITEM_STEPS;

const wrapScript = (json: string) => `<script type="application/ld+json">${json}</script>`;
const createScript = (value: unknown) => wrapScript(JSON.stringify(value));
const wrapItem = (content: string) => `${ITEM_START}${content}</div>`;
const extractRecipe = (html: string) => extractWebRecipe(html, PAGE_URL);

describe('extractWebRecipe with JSON-LD', () => {
  it.each<[string, unknown]>([
    ['at the top level', RECIPE],
    ['in an array', [{ '@type': 'WebSite' }, null, RECIPE]],
    ['in @graph', { '@graph': [RECIPE] }],
    ['in mainEntity', { '@graph': [{ mainEntity: RECIPE }] }],
    ['in itemReviewed', { '@type': 'Review', itemReviewed: RECIPE }],
    ['with several types', { ...RECIPE, '@type': ['NewsArticle', 'Recipe'] }],
    ['with a URL as its type', { ...RECIPE, '@type': 'http://schema.org/recipe' }],
  ])('finds a recipe %s', (_position, value) => {
    expect(extractRecipe(createScript(value))).toEqual(EXPECTED_RECIPE);
  });

  it.each([
    '<SCRIPT TYPE="APPLICATION/LD+JSON">',
    "<script\r\n  id='data'\r\n  type = 'application/ld+json'>",
    '<script type=application/ld+json>',
    '<script type="application/ld&#x2B;json">',
    '<!--><script>const open = "<!--";</script><script type="application/ld+json">',
  ])('finds a script after %j', (startTag) => {
    expect(extractRecipe(`${startTag}${RECIPE_JSON}</SCRIPT>`)).toEqual(EXPECTED_RECIPE);
  });

  it.each([
    ['trailing commas', RECIPE_JSON.replaceAll(']', ',]')],
    ['a raw line break and tab', RECIPE_JSON.replace('Lemon Rice', 'Lemon\r\n\tRice')],
    ['a missing comma', RECIPE_JSON.replace(',', ' ')],
    ['single quotes', RECIPE_JSON.replaceAll('"', "'")],
    ['a missing brace', RECIPE_JSON.slice(0, -1)],
    ['a surplus brace', `${RECIPE_JSON}}`],
    ['a final semicolon', `${RECIPE_JSON};`],
    ['CDATA markers', `//<![CDATA[\n${RECIPE_JSON}\n//]]>`],
    ['HTML escaping', RECIPE_JSON.replaceAll('"', '&quot;')],
    ['two top-level objects', `{"@type":"WebSite"}\n${RECIPE_JSON}`],
    [
      'raw line breaks in 200 KB of reviews',
      RECIPE_JSON.replace('{', `{"review":"${'Good\n'.repeat(40_000)}",`),
    ],
  ])('repairs JSON with %s', (_fault, json) => {
    expect(extractRecipe(wrapScript(json))).toEqual(EXPECTED_RECIPE);
  });

  it('skips a script that is beyond repair', () => {
    expect(extractRecipe(wrapScript('{"recipe"::}{]') + createScript(RECIPE))).toEqual(EXPECTED_RECIPE);
  });

  it('chooses the fullest of several recipes', () => {
    const withoutSteps = { '@type': 'Recipe', name: 'Teaser', recipeIngredient: ['a', 'b', 'c', 'd'] };
    const fullest = { ...RECIPE, name: 'Fullest', recipeIngredient: ['2 cups rice', '1 lemon'] };
    expect(extractRecipe([withoutSteps, RECIPE, fullest, RECIPE].map(createScript).join(''))?.title).toBe(
      'Fullest',
    );
  });

  it.each([
    ['no structured data', '<h1>Lemon Rice</h1><li>2 cups rice</li>'],
    ['another type', createScript({ ...RECIPE, '@type': 'RecipeCollection' })],
    ['a recipe with only a name', createScript({ '@type': 'Recipe', name: 'Lemon Rice' })],
    ['a script inside a comment', `<!-- ${createScript(RECIPE)} -->`],
  ])('returns null for a page with %s', (_content, html) => {
    expect(extractRecipe(html)).toBeNull();
  });

  it.each<[unknown, string | null]>([
    ['https://cdn.example.com/a.jpg?w=1&amp;h=2', 'https://cdn.example.com/a.jpg?w=1&h=2'],
    ['//cdn.example.com/a.jpg', 'https://cdn.example.com/a.jpg'],
    ['a b.jpg', 'https://example.com/recipes/a%20b.jpg'],
    [['', '/a.jpg', '/b.jpg'], 'https://example.com/a.jpg'],
    [{ '@type': 'ImageObject', url: ['/a.jpg'] }, 'https://example.com/a.jpg'],
    [[{ contentUrl: '/a.jpg' }], 'https://example.com/a.jpg'],
    [{ '@id': '#cover' }, 'https://example.com/cover.jpg'],
    ['#cover', 'https://example.com/cover.jpg'],
    [{ '@id': 'https://example.com/a.jpg' }, 'https://example.com/a.jpg'],
    [{ '@id': `${PAGE_URL}#missing` }, null],
    ['file:///a.jpg', null],
    ['data:image/gif;base64,AAAA', null],
  ])('resolves the image %j to %p', (image, expected) => {
    const html = createScript({ ...RECIPE, image }) + createScript({ '@id': '#cover', url: '/cover.jpg' });
    expect(extractRecipe(html)?.imageUrl).toBe(expected);
  });
});

describe('extractWebRecipe with microdata', () => {
  it.each([
    ['plain properties', wrapItem(ITEM_CONTENT)],
    ['upper-case markup', wrapItem(ITEM_CONTENT).replace(/<[^>]+>/g, (tag) => tag.toUpperCase())],
    ['unclosed tags', ITEM_START + ITEM_CONTENT.replaceAll('</p>', '')],
    ['a surplus end tag', wrapItem(`${ITEM_SUMMARY}</div>${ITEM_INGREDIENTS}${ITEM_STEPS}`)],
    [
      'a named author',
      wrapItem(`<p itemprop="author" itemscope><b itemprop="name">Ada</b></p>${ITEM_CONTENT}`),
    ],
    ['a teaser before it', wrapItem('<b itemprop="name">Soup</b>') + wrapItem(ITEM_CONTENT)],
    ['properties after its end', wrapItem(ITEM_CONTENT) + ITEM_INGREDIENTS],
    ['a long story inside it', wrapItem('<p>Story.</p>'.repeat(1000) + ITEM_CONTENT)],
    ['comments after its last property', wrapItem(ITEM_CONTENT + '<p>Comment.</p>'.repeat(1000))],
    [
      'JSON-LD that lacks the steps',
      createScript({ ...RECIPE, recipeInstructions: [] }) + wrapItem(ITEM_CONTENT),
    ],
  ])('reads an item with %s', (_shape, html) => {
    expect(extractRecipe(html)).toEqual(EXPECTED_RECIPE);
  });

  it.each([
    '<ol itemprop="recipeInstructions"><li>Boil &amp;\n drain.<li>Serve.<button>Print</button></ol>',
    '<div itemprop="recipeInstructions"><p itemprop="recipeInstructions">Boil &amp; drain.</p>Serve.</div>',
    '<p itemprop="step" itemscope>1 <i itemprop="text">Boil & drain.</i><p itemprop="step" itemscope>Serve.</p>',
  ])('reads the steps of %j', (content) => {
    expect(extractRecipe(wrapItem(content))?.steps).toEqual(['Boil & drain.', 'Serve.']);
  });

  it.each([
    '<img itemprop="image" src="/a.jpg">',
    '<img itemprop="image" src="/blank.gif" data-src="/a.jpg">',
    '<link itemprop="image" href="/a.jpg">',
    '<p itemprop="image" itemscope><meta itemprop="url" content="/a.jpg"></p>',
  ])('reads the image of %j', (content) => {
    expect(extractRecipe(wrapItem(content + ITEM_CONTENT))?.imageUrl).toBe('https://example.com/a.jpg');
  });
});

describe('extractWebRecipe with malformed input', () => {
  const DEPTH = 20_000;
  const deepSections = `${'{"itemListElement":'.repeat(DEPTH)}[]${'}'.repeat(DEPTH)}`;

  it.each([
    ['arrays', wrapScript('['.repeat(DEPTH) + RECIPE_JSON + ']'.repeat(DEPTH))],
    ['sections', wrapScript(RECIPE_JSON.replace('[{', `[${deepSections},{`))],
    ['elements', ITEM_START + '<div>'.repeat(DEPTH) + ITEM_CONTENT],
    ['items', ITEM_START + ITEM_CONTENT + '<div itemprop="itemListElement" itemscope>'.repeat(DEPTH)],
  ])('reads a recipe beside or inside deeply nested %s', (_kind, html) => {
    expect(extractRecipe(html)).toEqual(EXPECTED_RECIPE);
  });

  it('never throws and never returns an empty line', () => {
    const fragments = [
      ITEM_START,
      ITEM_CONTENT,
      ITEM_STEPS,
      RECIPE_JSON,
      '<script type="application/ld+json">',
    ];
    const symbols = [
      '</script>',
      '</div>',
      '<br>',
      '<svg>',
      '<!--',
      '<',
      '"',
      '{',
      ']',
      '&#0;',
      '\n',
      '1. ',
      '• ',
    ];
    const markup = fc
      .array(
        fc.oneof(fc.constantFrom(...fragments), fc.constantFrom(...symbols), fc.string({ unit: 'binary' })),
      )
      .map((parts) => parts.join(''));
    const key = fc.constantFrom('@type', '@id', '@value', 'name', 'text', 'url', 'value', 'itemListElement');
    const { value } = fc.letrec((tie) => ({
      value: fc.oneof(
        { maxDepth: 2 },
        markup,
        fc.jsonValue({ maxDepth: 1 }),
        fc.array(tie('value'), { maxLength: 3 }),
        fc.dictionary(key, tie('value'), { maxKeys: 3 }),
      ),
    }));
    const script = fc
      .record({
        name: value,
        image: value,
        recipeYield: value,
        recipeIngredient: value,
        recipeInstructions: value,
      })
      .map((properties) => createScript({ '@type': 'Recipe', ...properties }));

    const property = fc.property(
      fc.oneof(markup, script),
      fc.oneof(fc.constant(PAGE_URL), fc.string()),
      (html, pageUrl) => {
        const recipe = extractWebRecipe(html, pageUrl);
        expect([recipe?.ingredients, recipe?.steps].flat()).not.toContain('');
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
