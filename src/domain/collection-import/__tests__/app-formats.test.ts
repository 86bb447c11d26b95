import { readItems } from './parse-test-file';

describe('Paprika', () => {
  const readRecipe = (fields: object) =>
    readItems('a.paprikarecipe', { uid: 'A1', name: 'Dal', ...fields })[0];

  it('maps every field except nutrition', () => {
    const recipe = readRecipe({
      servings: 'Serves 4',
      ingredients: '1 cup lentils\n\n**Tarka**\n- 2 tbsp ghee',
      directions: '1. Simmer the lentils.\n\n2. Fry the spices.',
      description: 'A weekday dal.',
      notes: 'Freezes well.',
      prep_time: '5 mins',
      cook_time: null,
      difficulty: 'Easy',
      rating: 4,
      nutritional_info: '300 calories',
      source: 'Example.com',
      source_url: 'https://www.example.com/dal',
      categories: ['Indian'],
      created: '2021-01-06 16:52:25',
    });

    expect(recipe).toMatchObject({
      title: 'Dal',
      servings: 4,
      ingredients: ['1 cup lentils', 'Tarka:', '2 tbsp ghee'],
      steps: ['Simmer the lentils.', 'Fry the spices.'],
      notes: 'A weekday dal.\n\nFreezes well.\n\nPrep time: 5 mins\nDifficulty: Easy\nRating: 4 of 5',
      sourceUrl: 'https://www.example.com/dal',
      tagNames: ['Indian'],
      createdAt: new Date(2021, 0, 6, 16, 52, 25).toISOString(),
    });
  });

  it.each([
    [
      [{ data: 'one' }, { data: 'two' }],
      ['one', 'two'],
    ],
    [[], ['thumbnail']],
  ])('given the photos %j, imports %j', (photos, expectedData) => {
    expect(readRecipe({ photos, photo_data: 'thumbnail' }).photoSources).toEqual(
      expectedData.map((data) => ({ kind: 'base64', data })),
    );
  });

  it.each([
    ['names an untitled recipe', { name: ' ' }, { title: 'Untitled recipe' }],
    [
      'keeps a long title whole in the notes',
      { name: 'a'.repeat(201) },
      { title: `${'a'.repeat(199)}…`, notes: 'a'.repeat(201) },
    ],
    ['shortens a long category', { categories: ['b'.repeat(41)] }, { tagNames: [`${'b'.repeat(39)}…`] }],
    [
      'splits a category at a comma',
      { categories: ['Soups, Stews', 'soups', ''] },
      { tagNames: ['Soups', 'Stews'] },
    ],
    [
      'notes a source that is not a URL',
      { source_url: 'Aunt May' },
      { sourceUrl: null, notes: 'Source: Aunt May' },
    ],
    ['notes a yield that is not a count', { servings: '500 g' }, { servings: null, notes: 'Yield: 500 g' }],
    ['ignores an invalid date', { created: '2021-13-45' }, { createdAt: undefined }],
    ['removes NUL characters', { name: '\0Dal', notes: 'a\0b' }, { title: 'Dal', notes: 'ab' }],
    [
      'fails a field of another type',
      { directions: ['Boil.'] },
      { title: 'Dal', failure: { kind: 'recipeCorrupt' } },
    ],
  ])('%s', (_title, fields, expected) => {
    expect(readRecipe(fields)).toMatchObject(expected);
  });
});

describe('Mela', () => {
  it('maps every field except nutrition', () => {
    const [recipe] = readItems('a.melarecipe', {
      id: 'tart',
      title: 'Plum Tart',
      yield: '8',
      ingredients: '# Shell\n200 g flour\n#Fruit\n6 plums',
      instructions: '# Day 1\nMake the [dough](https://example.com/dough)',
      text: 'For September.',
      notes: 'Serve warm.',
      cookTime: '40 min',
      nutrition: '400 calories',
      link: 'The Orchard Book',
      categories: ['Baking'],
      date: 86_400,
      images: ['one'],
    });

    expect(recipe).toMatchObject({
      title: 'Plum Tart',
      servings: 8,
      ingredients: ['Shell:', '200 g flour', 'Fruit:', '6 plums'],
      steps: ['Day 1:', 'Make the dough (https://example.com/dough)'],
      notes: 'For September.\n\nServe warm.\n\nCook time: 40 min\nSource: The Orchard Book',
      sourceUrl: null,
      tagNames: ['Baking'],
      createdAt: '2001-01-02T00:00:00.000Z',
      photoSources: [{ kind: 'base64', data: 'one' }],
    });
  });
});

describe('Crouton', () => {
  it('maps every field, with the steps in their stated order', () => {
    const [recipe] = readItems('a.crumb', {
      uuid: 'C1',
      name: 'Waffles',
      serves: 2,
      steps: [
        { order: 1, step: 'Whisk.', isSection: false },
        { order: 0, step: 'Batter', isSection: true },
      ],
      notes: 'Rest it.',
      duration: 10,
      cookingDuration: 65,
      webLink: 'https://example.com/waffles',
      tags: [{ name: 'Brunch' }],
      images: ['one'],
    });

    expect(recipe).toMatchObject({
      title: 'Waffles',
      servings: 2,
      steps: ['Batter:', 'Whisk.'],
      notes: 'Rest it.\n\nPrep time: 10 min\nCook time: 1 hr 5 min',
      sourceUrl: 'https://example.com/waffles',
      tagNames: ['Brunch'],
      photoSources: [{ kind: 'base64', data: 'one' }],
    });
  });

  it.each([
    [{ amount: 2, quantityType: 'ITEM' }, 'eggs', '2 eggs'],
    [{ amount: 1.5, quantityType: 'CUP' }, 'milk', '1½ cups milk'],
    [{ amount: 1 / 3, quantityType: 'CUP' }, 'oil', '⅓ cup oil'],
    [{ amount: 250, quantityType: 'MILLS' }, 'water', '250 ml water'],
    [{ amount: 1, secondaryAmount: 2, quantityType: 'TEASPOON' }, 'salt', '1-2 tsp salt'],
    [{ amount: 1, quantityType: 'SPRIG' }, 'thyme', '1 sprig thyme'],
    [{ quantityType: 'SECTION' }, 'Batter', 'Batter:'],
    [undefined, 'pepper', 'pepper'],
  ])('writes %j of %s as "%s"', (quantity, name, expectedLine) => {
    const [recipe] = readItems('a.crumb', { ingredients: [{ order: 0, ingredient: { name }, quantity }] });

    expect(recipe.ingredients).toEqual([expectedLine]);
  });
});

describe('Recipe Keeper', () => {
  const RECIPE_HTML = `<div class="recipe-details">
    <meta content="R1" itemprop="recipeId"><img src="images/R1_0.jpg">
    <h2 itemprop="name">Nan&#39;s Scones</h2>
    <span itemprop="recipeCourse">Snack</span>
    <meta content="Baking" itemprop="recipeCategory"><meta content="Family" itemprop="recipeCollection">
    <span itemprop="recipeSource"><a href="https://example.com/scones">Nan</a></span>
    <span itemprop="recipeYield">6 servings</span>
    <meta content="PT10M" itemprop="prepTime"><meta content="PT0S" itemprop="cookTime">
    <div itemprop="recipeIngredients"><p>&#188; cup milk</p><p></p><p>Glaze</p><p>1 egg</p></div>
    <div itemprop="recipeDirections"><p>1. Mix.</p><p></p><p>2. Bake for &lt;15 minutes.</p></div>
    <div itemprop="recipeNotes"><p>Eat warm.</p><p>With jam.</p></div>
    <meta content="330" itemprop="recipeNutCalories">
    <img src="images/R1_0.jpg" itemprop=photo0 /></div>`;

  it('maps every field except nutrition, and each photo once', () => {
    expect(readItems('recipes.html', `<html><body>${RECIPE_HTML}</body></html>`)).toMatchObject([
      {
        title: "Nan's Scones",
        servings: 6,
        ingredients: ['¼ cup milk', 'Glaze:', '1 egg'],
        steps: ['Mix.', 'Bake for <15 minutes.'],
        notes: 'Eat warm.\nWith jam.\n\nPrep time: 10 min\nSource: Nan',
        sourceUrl: 'https://example.com/scones',
        tagNames: ['Snack', 'Baking', 'Family'],
        photoSources: [{ kind: 'file', path: 'images/R1_0.jpg' }],
      },
    ]);
  });
});

describe('schema.org', () => {
  const SOUP = { '@type': 'Recipe', name: 'Soup' };

  it('maps every field except nutrition and diet labels', () => {
    const [recipe] = readItems('recipe.json', {
      ...SOUP,
      recipeYield: 4,
      recipeIngredient: ['2 leeks'],
      recipeInstructions: [{ '@type': 'HowToSection', name: 'Base', itemListElement: ['Sweat the leeks.'] }],
      description: 'Smooth.',
      totalTime: 'PT1H30M',
      author: { name: 'Ada' },
      keywords: 'winter,vegan',
      recipeCategory: 'Starter',
      nutrition: { calories: '90 kcal' },
      suitableForDiet: 'VeganDiet',
      url: 'https://example.com/soup',
      dateCreated: '2020-07-13T16:48:25+0100',
    });

    expect(recipe).toMatchObject({
      servings: 4,
      ingredients: ['2 leeks'],
      steps: ['Base:', 'Sweat the leeks.'],
      notes: 'Smooth.\n\nTotal time: 1 hr 30 min\nKeywords: winter, vegan\nAuthor: Ada',
      sourceUrl: 'https://example.com/soup',
      tagNames: ['Starter'],
      createdAt: '2020-07-13T15:48:25.000Z',
    });
  });

  it.each([
    ['an array', [SOUP, { '@type': 'WebSite' }]],
    ['a graph', { '@graph': [{ '@type': 'WebSite' }, SOUP] }],
    ['a wrapper, where a review repeats it', { recipes: [{ ...SOUP, review: { itemReviewed: SOUP } }] }],
  ])('finds the one recipe in %s', (_title, root) => {
    expect(readItems('a.json', root)).toMatchObject([{ title: 'Soup' }]);
  });

  it('reports an array element that is not a recipe', () => {
    expect(readItems('a.json', [{ name: 'Stew' }, SOUP])).toMatchObject([
      { title: 'Stew', failure: { kind: 'recipeCorrupt' } },
      { title: 'Soup' },
    ]);
  });

  it('takes embedded and local images, but none from the web', () => {
    const image = ['data:image/png;base64,AAAA', { url: 'soup.jpg' }, 'https://example.com/soup.jpg'];

    expect(readItems('a.json', { ...SOUP, image })[0].photoSources).toMatchObject([
      { data: 'AAAA' },
      { path: 'soup.jpg' },
    ]);
  });
});
