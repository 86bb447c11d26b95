import { parseRecipeText } from '../parse-recipe-text';

const BODY = '2 eggs\nsalt\nWhisk the eggs.\nFry them.';
const BODY_FIELDS = { ingredients: ['2 eggs', 'salt'], steps: ['Whisk the eggs.', 'Fry them.'] };

describe('sections', () => {
  it.each([
    ["What you'll need:", 'Directions', 'Notes'],
    ['Zutaten', 'So geht’s', 'Notizen'],
    ['Ingrédients :', 'Préparation :', 'Remarques'],
    ['INGREDIENTES', 'ELABORACIÓN', 'Notas'],
    ['Ingredienti', 'Procedimento', 'Note'],
    ['## Ingredientes', '## Modo de preparo', '## Notas'],
    ['**Ingrediënten**', '**Bereidingswijze**', '**Notities**'],
  ])('follows the headings %s, %s and %s', (ingredientsHeading, stepsHeading, notesHeading) => {
    const text = ['Dish', ingredientsHeading, 'aa', stepsHeading, 'bb', notesHeading, 'cc'].join('\n');
    expect(parseRecipeText(text)).toMatchObject({
      title: 'Dish',
      ingredients: ['aa'],
      steps: ['bb'],
      notes: 'cc',
    });
  });

  it.each([
    ['no heading', BODY],
    ['only an ingredients heading', `Ingredients\n${BODY}`],
    ['only a steps heading', BODY.replace('Whisk', 'Method\nWhisk')],
    ['headings within one line', 'Ingredients: 2 eggs, salt. Method: 1. Whisk the eggs. 2. Fry them.'],
    ['numbered ingredients', 'Ingredients\n1. 2 eggs\n2. salt\nSteps\n1. Whisk the eggs.\n2. Fry them.'],
    ['markers on their own lines', '▢\n2 eggs\n▢\nsalt\nStep 1\nWhisk the eggs.\nStep 2\nFry them.'],
    ['numbers on their own lines', '2\neggs\nsalt\nMethod\n1\nWhisk the eggs.\n2\nFry them.'],
  ])('separates the ingredients from the steps with %s', (_layout, body) => {
    expect(parseRecipeText(`Omelette\n${body}`)).toMatchObject({
      title: 'Omelette',
      ...BODY_FIELDS,
      notes: '',
    });
  });

  it('reads a recipe that is written part by part', () => {
    const text =
      'Tart\n\nFor the pastry\n200g flour\n100g butter\n\nRub together.\nChill.\n\nFilling\n3 lemons\n4 eggs\n\nWhisk and bake.';
    expect(parseRecipeText(text)).toMatchObject({
      ingredients: ['For the pastry:', '200g flour', '100g butter', 'Filling:', '3 lemons', '4 eggs'],
      steps: ['Rub together.', 'Chill.', 'Whisk and bake.'],
    });
  });

  it.each(['Lemon curd:', '### Lemon curd', '**Lemon curd**', 'Lemon curd'])(
    'keeps the subheading %s',
    (line) => {
      const { ingredients } = parseRecipeText(`Tart\nIngredients\n- 1 crust\n${line}\n- 3 lemons`);
      expect(ingredients).toEqual(['1 crust', 'Lemon curd:', '3 lemons']);
    },
  );

  it('splits an inline ingredient list only between items', () => {
    const { ingredients } = parseRecipeText(
      'Ingredients: 1,5 dl milk, 1 onion, finely chopped, flour (plain, fine)',
    );
    expect(ingredients).toEqual(['1,5 dl milk', '1 onion, finely chopped', 'flour (plain, fine)']);
  });

  it('splits an ingredient list that is one line without a heading', () => {
    const { ingredients } = parseRecipeText('Fried rice\nrice, 2 eggs, peas, soy sauce\nFry it all.');
    expect(ingredients).toEqual(['rice', '2 eggs', 'peas', 'soy sauce']);
  });

  it.each(['nutritional yeast', 'Total 2% yogurt', '200 g chocolate*'])(
    'keeps %s as an ingredient',
    (line) => {
      expect(parseRecipeText(`Dish\nIngredients\n1 egg\n${line}`).ingredients).toEqual(['1 egg', line]);
    },
  );
});

describe('steps', () => {
  it('joins hard-wrapped steps although one line is not wrapped', () => {
    const steps = [
      'Put the potatoes into cold water and boil about\n8 minutes.',
      'Drain them and shake the pan until they turn\nfluffy.',
      'Roast them in very hot fat, turning once, until they are crisp and golden.',
    ];
    expect(parseRecipeText(`Method\n${steps.join('\n\n')}`).steps).toEqual(
      steps.map((step) => step.replace('\n', ' ')),
    );
  });

  it.each([
    [
      'joins a hard-wrapped numbered step',
      '1) Mix the flour and the milk in a big bowl, then\nshape\n2) Bake',
      ['Mix the flour and the milk in a big bowl, then shape', 'Bake'],
    ],
    [
      'joins hard-wrapped steps that have no markers or blank lines',
      'Put the potatoes into cold water and boil about\n8 minutes.\nDrain them and shake the pan until they turn\nfluffy.',
      [
        'Put the potatoes into cold water and boil about 8 minutes.',
        'Drain them and shake the pan until they turn fluffy.',
      ],
    ],
    [
      'splits a one-paragraph method at sentence ends, not at abbreviations',
      'Fry in 1 tbsp. oil for 5 min. Simmer at 90 C. Blend.',
      ['Fry in 1 tbsp. oil for 5 min.', 'Simmer at 90 C.', 'Blend.'],
    ],
    [
      'turns step titles into subheadings',
      'Step 1: Melt\nMelt the butter.\nStep 2: Bake\nBake until set.',
      ['Melt:', 'Melt the butter.', 'Bake:', 'Bake until set.'],
    ],
    [
      'keeps steps that resemble ingredients',
      'Oven 200C\n40 mins, turn once',
      ['Oven 200C', '40 mins, turn once'],
    ],
  ])('%s', (_title, method, expectedSteps) => {
    expect(parseRecipeText(`Dish\nIngredients\n1 egg\nMethod\n${method}`).steps).toEqual(expectedSteps);
  });
});

describe('title', () => {
  it.each([
    ['3 Bean Chili', '3 Bean Chili'],
    ['Hello Dolly Bars', 'Hello Dolly Bars'],
    ['Stir fry', 'Stir fry'],
    ['Omelette\n========', 'Omelette'],
    ['Recipe: Omelette', 'Omelette'],
    ['Hi Sam,\n\nThis is what we had when you came over.\n\nOmelette', 'Omelette'],
    ["Hey! Here's my cheese omelette recipe:", 'cheese omelette'],
    ['Subject: Re: Sunday\n\nOmelette\n', 'Omelette'],
    ['', ''],
  ])('reads %j as %j', (header, expectedTitle) => {
    expect(parseRecipeText(`${header}\n${BODY}`)).toMatchObject({ title: expectedTitle, ...BODY_FIELDS });
  });

  it('shortens an over-long title and keeps the full text in the notes', () => {
    const fullTitle = `${'Extraordinarily '.repeat(20)}good omelette`;
    expect(parseRecipeText(`${fullTitle}\n${BODY}`)).toMatchObject({
      title: `${fullTitle.slice(0, 199)}…`,
      notes: fullTitle,
    });
  });
});

describe('servings, source and notes', () => {
  it.each([
    ['Serves 4', 4, ''],
    ['Servings:\n4', 4, ''],
    ['Für 4 Personen', 4, ''],
    ['Makes 2 dozen', 24, 'Makes 2 dozen'],
    ['Yield: 500 g', null, 'Yield: 500 g'],
    ['Prep: 10 min | Serves 6', 6, 'Prep: 10 min | Serves 6'],
    ['Ingredients for 3', 3, 'Ingredients for 3'],
  ])('reads %j as %s servings', (line, servings, notes) => {
    expect(parseRecipeText(`Omelette\n${line}\n${BODY}`)).toMatchObject({ ...BODY_FIELDS, servings, notes });
  });

  it.each([
    ['https://example.com/a', 'https://example.com/a', ''],
    ['Source: www.example.com/a', 'https://www.example.com/a', ''],
    [
      'Adapted from Jo (https://example.com/a).',
      'https://example.com/a',
      'Adapted from Jo (https://example.com/a).',
    ],
    ['Source: the blue notebook', null, 'Source: the blue notebook'],
  ])('reads the source of %j', (line, sourceUrl, notes) => {
    expect(parseRecipeText(`Omelette\n${BODY}\n${line}`)).toMatchObject({ ...BODY_FIELDS, sourceUrl, notes });
  });

  it.each([
    'Per serving: 150 kcal, 12 g protein',
    'Calories: 150',
    'Tip: use a hot pan.',
    'Cook time: 5 min',
  ])('keeps %j in the notes', (line) => {
    expect(parseRecipeText(`Omelette\n${BODY}\n${line}`)).toMatchObject({ ...BODY_FIELDS, notes: line });
  });

  it('returns empty fields for blank text', () => {
    expect(parseRecipeText(' \n\t\n')).toEqual({
      title: '',
      servings: null,
      ingredients: [],
      steps: [],
      notes: '',
      sourceUrl: null,
    });
  });
});
