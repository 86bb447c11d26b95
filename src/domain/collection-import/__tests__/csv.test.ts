import { parseTestFile, readItems } from './parse-test-file';

const PLAIN_CSV = 'title,servings,ingredients,steps\nRösti,2.5,"4 potatoes\n1 tsp salt",Fry.\n';

const readRows = (text: string) => readItems('recipes.csv', text);

describe('CSV', () => {
  it('reads one recipe per row', () => {
    expect(readRows(PLAIN_CSV)).toMatchObject([
      {
        title: 'Rösti',
        servings: 2.5,
        ingredients: ['4 potatoes', '1 tsp salt'],
        steps: ['Fry.'],
        notes: '',
      },
    ]);
  });

  it.each([
    ['semicolons and decimal commas', PLAIN_CSV.replaceAll(',', ';').replace('2.5', '2,5')],
    ['tabs', PLAIN_CSV.replaceAll(',', '\t')],
    ['a separator hint', `sep=;\n${PLAIN_CSV.replaceAll(',', ';')}`],
    ['CRLF', PLAIN_CSV.replaceAll('\n', '\r\n')],
    ['CR', PLAIN_CSV.replaceAll('\n', '\r')],
    ['a title above the header', `Recipes; notes\n\n${PLAIN_CSV}`],
    ['empty rows', `\n${PLAIN_CSV},,,\n\n , ,,\n`],
    ['a repeated header', `${PLAIN_CSV}title,servings,ingredients,steps`],
    ['a row of units', PLAIN_CSV.replace('\n', '\n,(people),,\n')],
    ['a row of totals', `${PLAIN_CSV}Total,2.5,,`],
    ['a code fence', `\`\`\`csv\n${PLAIN_CSV}\`\`\`\n`],
    [
      'synonyms in another case and order',
      'DIRECTIONS, Recipe Name ,Serves,Ingredients\nFry.,Rösti,2.5,4 potatoes; 1 tsp salt',
    ],
    [
      'numbered columns',
      'Dish,Yield,Ingredient 1,Ingredient 2,Step 1\nRösti,2.5,4 potatoes,1 tsp salt,1. Fry.',
    ],
    ['a comma-separated list', PLAIN_CSV.replace('potatoes\n', 'potatoes, ')],
    [
      'row ids and nutrition',
      'ID,Name,Portions,Ingredients,Method,Calories,Fat (g)\n1,Rösti,2.5,4 potatoes | 1 tsp salt,Fry.,300,12',
    ],
  ])('reads the same with %s', (_title, text) => {
    expect(readRows(text)).toEqual(readRows(PLAIN_CSV));
  });

  it('derives the same id from decomposed accents', () => {
    expect(readRows(PLAIN_CSV.normalize('NFD'))[0].id).toBe(readRows(PLAIN_CSV)[0].id);
  });

  it('puts other columns into the notes under their headers', () => {
    expect(readRows('Name,Notes,Oven,Source\nPie,Good cold.,180 °C,Dad')).toMatchObject([
      { notes: 'Good cold.\n\nOven: 180 °C\nSource: Dad' },
    ]);
  });

  it.each([
    ['Chicken', 'Protein: Chicken'],
    ['32 grams', ''],
    ['n/a', ''],
  ])('reads %j under "Protein" as the notes %j', (cell, notes) => {
    expect(readRows(`Name,Protein,Steps\nTacos,${cell},Fry.`)).toMatchObject([{ notes }]);
  });

  it('reads "Recipe" as the steps when another column is the title', () => {
    expect(readRows('Recipe,Title\n1. Mix. 2. Bake.,Pie')).toMatchObject([
      { title: 'Pie', steps: ['Mix.', 'Bake.'] },
    ]);
  });

  it.each([
    ['2024-02-01', '2024-03-15'],
    ['01/02/2024', '15/03/2024'],
    ['2/1/2024', '3/15/2024'],
    ['01.02.2024', '03.04.2024'],
    ['45323', '45366'],
    ['1 Feb 2024', 'March 15, 2024'],
  ])('reads %s as February 1 in a column that also has %s', (firstDate, secondDate) => {
    const [recipe] = readRows(`Name;Steps;Created\nPie;Bake.;${firstDate}\nTea;Brew.;${secondDate}`);

    expect(recipe.createdAt).toBe(new Date(2024, 1, 1).toISOString());
  });

  it('keeps an ambiguous date as text', () => {
    expect(readRows('Name,Steps,Created\nPie,Bake.,01/02/2024')).toMatchObject([
      { createdAt: undefined, notes: 'Created: 01/02/2024' },
    ]);
  });

  it('fails only the row that has more cells than headers', () => {
    expect(readRows('Name,Steps\nPie,Mix, then bake.\nTea,Brew.')).toMatchObject([
      { title: 'Pie', failure: { kind: 'csvRowTooWide', rowNumber: 2 } },
      { title: 'Tea', steps: ['Brew.'] },
    ]);
  });

  it.each([
    ['Name,Steps\nTea,Brew.\nPie,"Bake.\nJam,Boil.', { kind: 'csvQuoteInvalid', rowNumber: 3 }],
    ['Pie,Bake.\nTea,Brew.', { kind: 'csvHeaderMissing' }],
  ])('refuses %j with %j', (text, failure) => {
    expect(parseTestFile('recipes.csv', text)).toEqual({ status: 'failed', failure });
  });
});
