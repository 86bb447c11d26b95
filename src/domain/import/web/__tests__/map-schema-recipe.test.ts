import { mapSchemaRecipe } from '../map-schema-recipe';

const createStep = (text: string, name?: string) => ({ '@type': 'HowToStep', name, text });
const createSection = (name: string, itemListElement?: unknown) => ({
  '@type': 'HowToSection',
  name,
  itemListElement,
});

describe('mapSchemaRecipe', () => {
  it('reads the recipe and leaves out nutrition, keywords and diet labels', () => {
    const recipe = mapSchemaRecipe({
      name: 'Buns',
      url: 'https://example.com/buns',
      recipeYield: ['8', '8 buns'],
      recipeIngredient: ['500 g flour'],
      recipeInstructions: [createStep('Bake.')],
      nutrition: { calories: '200 calories' },
      keywords: 'easy',
      suitableForDiet: 'https://schema.org/VeganDiet',
    });
    expect(recipe).toEqual({
      title: 'Buns',
      servings: 8,
      ingredients: ['500 g flour'],
      steps: ['Bake.'],
      notes: 'Yield: 8 buns',
      sourceUrl: 'https://example.com/buns',
    });
  });

  it('reads older, prefixed and differently cased property names', () => {
    const recipe = mapSchemaRecipe({
      'schema:name': 'Buns',
      ingredients: ['1 egg'],
      RecipeInstructions: 'Bake.',
    });
    expect(recipe).toMatchObject({ title: 'Buns', ingredients: ['1 egg'], steps: ['Bake.'] });
  });

  it.each([
    ['1 chili ((optional))', '1 chili (optional)'],
    ['4 oz chocolate ((⅔ cup), chopped)', '4 oz chocolate ((⅔ cup), chopped)'],
    ['1 lb beef (cubed (any cut))', '1 lb beef (cubed (any cut))'],
  ])('reads the parentheses of %j as %j', (line, expected) => {
    expect(mapSchemaRecipe({ recipeIngredient: [line] }).ingredients).toEqual([expected]);
  });

  it('keeps one copy of a recipe whose lines are all marked up twice', () => {
    const recipe = mapSchemaRecipe({
      recipeIngredient: ['1 egg', '50 g flour', '1 egg', '50 g flour'],
      recipeInstructions: ['Mix.', 'Bake.', 'Mix.', 'Bake.'],
    });
    expect(recipe).toMatchObject({ ingredients: ['1 egg', '50 g flour'], steps: ['Mix.', 'Bake.'] });
  });

  it('keeps ingredients that repeat when the steps do not', () => {
    const recipeIngredient = ['1 egg', '50 g flour', '1 egg', '50 g flour'];
    const recipe = mapSchemaRecipe({ recipeIngredient, recipeInstructions: ['Mix.', 'Bake.'] });
    expect(recipe.ingredients).toEqual(recipeIngredient);
  });

  it('reads a yield that is a QuantitativeValue', () => {
    expect(mapSchemaRecipe({ recipeYield: { value: 6, unitText: 'servings' } }).servings).toBe(6);
  });

  it('drops a source that is not an http or https URL', () => {
    expect(mapSchemaRecipe({ url: 'javascript:void(0)' }).sourceUrl).toBeNull();
  });

  it('shortens an over-long title and keeps it in the notes', () => {
    const name = 'a'.repeat(250);
    expect(mapSchemaRecipe({ name })).toMatchObject({ title: `${'a'.repeat(199)}…`, notes: name });
  });

  it.each<[unknown, string]>([
    ['Mac &amp;amp; Cheese, Mom&amp;#39;s', "Mac & Cheese, Mom's"],
    ['<b>Lemon</b>&nbsp; Rice', 'Lemon Rice'],
    ['&lt;em&gt;Lemon&lt;/em&gt; Rice', 'Lemon Rice'],
    ['Rice<script>track()</script>', 'Rice'],
    ['Rice in <10 minutes <really>', 'Rice in <10 minutes <really>'],
    ['Salt&notes', 'Salt&notes'],
    [[{ '@value': 'Riz', '@language': 'fr' }], 'Riz'],
  ])('reads the text %j as %j', (name, expected) => {
    expect(mapSchemaRecipe({ name }).title).toBe(expected);
  });

  it.each<[string, unknown, string[]]>([
    ['one string of lines', '1 egg\r\n\r\nsalt', ['1 egg', 'salt']],
    ['one HTML list', '<ul><li>1 egg<li>salt</ul>', ['1 egg', 'salt']],
    [
      'one line',
      '1 egg, beaten, 1 can (400 g, 14 oz) beans',
      ['1 egg, beaten', '1 can (400 g, 14 oz) beans'],
    ],
    ['entries with bullets and gaps', ['▢ 1 egg', null, ' ', '- salt'], ['1 egg', 'salt']],
    ['an entry with layout line breaks', ['2\n cups\n rice', 'salt'], ['2 cups rice', 'salt']],
    ['an entry with several ingredients', ['1 egg\n2 cups rice', 'salt'], ['1 egg', '2 cups rice', 'salt']],
    ['repeated entries', ['1 egg', '1 egg'], ['1 egg', '1 egg']],
    ['a PropertyValue', [{ value: 2, unitText: 'cups', name: 'rice' }], ['2 cups rice']],
    ['an ItemList', { name: 'Dough', itemListElement: ['1 egg'] }, ['Dough:', '1 egg']],
  ])('reads ingredients given as %s', (_shape, recipeIngredient, expected) => {
    expect(mapSchemaRecipe({ recipeIngredient }).ingredients).toEqual(expected);
  });

  it.each([
    ['FOR THE SAUCE', 'FOR THE SAUCE:'],
    ['Other ingredients', 'Other ingredients:'],
    ['Herb butter', 'Herb butter:'],
    ['Salt', 'Salt'],
  ])('reads the ingredient entry %j as %j', (entry, expected) => {
    const recipe = mapSchemaRecipe({
      recipeIngredient: ['1 steak', entry, '50 g butter'],
      recipeInstructions: ['Make the herb butter. Chill it.', 'Taste for salt.'],
    });
    expect(recipe.ingredients[1]).toBe(expected);
  });

  it.each<[string, unknown]>([
    ['an array of strings', ['Mix well.', '', 'Bake it.']],
    ['nested arrays', [[createStep('Mix well.')], [createStep('Bake it.')]]],
    ['one string of lines', 'Mix well.\r\nBake it.'],
    ['hard-wrapped lines', 'Mix\nwell.\nBake it.'],
    ['HTML paragraphs', '<p>Mix well.</p><p>Bake <a href="/oven">it</a>.</p>'],
    ['one numbered line', '1. Mix well.2. Bake it.'],
    ['paragraphs joined without a space', 'Mix well.Bake it.'],
    ['numbered entries', ['Step 1: Mix well.', '2', 'Bake it.']],
    ['lines after the title', 'Buns\nMix well.\nBake it.'],
    [
      'steps named by number or excerpt',
      [createStep('Mix well.', 'Step 1'), createStep('Bake it.', 'Bake…')],
    ],
    ['steps with only a name or description', [{ name: 'Mix well.' }, { description: 'Bake it.' }]],
    [
      'an ItemList of ListItems',
      { itemListElement: [{ item: createStep('Mix well.') }, { item: 'Bake it.' }] },
    ],
  ])('reads steps given as %s', (_shape, recipeInstructions) => {
    expect(mapSchemaRecipe({ name: 'Buns', recipeInstructions }).steps).toEqual(['Mix well.', 'Bake it.']);
  });

  it.each([
    '1.5 cups of the stock go in first.',
    'Bake at gas mark 1. Turn it up to 2. Serve.',
    'Repeat step 1 and step 2 with the rest.',
  ])('keeps the numbers in the step %j', (step) => {
    expect(mapSchemaRecipe({ recipeInstructions: step }).steps).toEqual([step]);
  });

  it('turns section names into headings and skips empty sections', () => {
    const recipeInstructions = [
      createSection('Dough:', [createStep('Knead.')]),
      createSection('Filling', []),
      createSection('Video'),
      createSection('Glaze', createStep('Whisk.')),
    ];
    expect(mapSchemaRecipe({ recipeInstructions }).steps).toEqual(['Dough:', 'Knead.', 'Glaze:', 'Whisk.']);
  });

  it.each<[unknown, string]>([
    ['<h3>Plum jam</h3><p>Simmer.</p>', 'Plum jam:'],
    [[createStep('For the jam'), createStep('Simmer.')], 'For the jam:'],
  ])('finds the heading in the steps %j', (recipeInstructions, heading) => {
    expect(mapSchemaRecipe({ recipeInstructions }).steps).toEqual([heading, 'Simmer.']);
  });

  it('turns the title of a step into a heading', () => {
    const recipeInstructions = [createStep('Soak the beans.', 'The day before')];
    expect(mapSchemaRecipe({ recipeInstructions }).steps).toEqual(['The day before:', 'Soak the beans.']);
  });

  it('ignores a name that the steps share', () => {
    const recipeInstructions = [createStep('Knead.', 'Method'), createStep('Bake.', 'Method')];
    expect(mapSchemaRecipe({ recipeInstructions }).steps).toEqual(['Knead.', 'Bake.']);
  });
});
