import fc from 'fast-check';
import Papa from 'papaparse';
import { dateTexts, nameTexts, numberTexts, recipeTexts, urlTexts } from './text-arbitraries';

type Fields = Record<string, fc.Arbitrary<unknown>>;

const numbers = fc.oneof(fc.nat(12), fc.double({ noNaN: true, noDefaultInfinity: true }));

function createListArbitrary<Item>(items: fc.Arbitrary<Item>) {
  return fc.array(items, { maxLength: 3 });
}

/** Any field can be absent. */
function createRecordArbitrary(fields: Fields) {
  return fc.record(fields, { requiredKeys: [], noNullPrototype: true });
}

export const paprikaRecords = createRecordArbitrary({
  uid: nameTexts,
  name: nameTexts,
  servings: numberTexts,
  ingredients: recipeTexts,
  directions: recipeTexts,
  notes: recipeTexts,
  rating: numbers,
  source_url: urlTexts,
  categories: createListArbitrary(nameTexts),
  created: dateTexts,
  photos: createListArbitrary(createRecordArbitrary({ data: nameTexts })),
});

export const melaRecords = createRecordArbitrary({
  id: nameTexts,
  title: nameTexts,
  yield: numberTexts,
  ingredients: recipeTexts,
  instructions: recipeTexts,
  text: recipeTexts,
  link: urlTexts,
  categories: createListArbitrary(nameTexts),
  date: numbers,
});

const croutonQuantities = createRecordArbitrary({
  amount: numbers,
  secondaryAmount: numbers,
  quantityType: fc.constantFrom('ITEM', 'CUP', 'GRAMS', 'SECTION', 'NEW_UNIT'),
});

export const croutonRecords = createRecordArbitrary({
  name: nameTexts,
  serves: numbers,
  ingredients: createListArbitrary(
    fc.record({
      order: numbers,
      ingredient: fc.record({ name: recipeTexts }),
      quantity: fc.option(croutonQuantities),
    }),
  ),
  steps: createListArbitrary(createRecordArbitrary({ step: recipeTexts, isSection: fc.boolean() })),
  duration: numbers,
  webLink: urlTexts,
  tags: createListArbitrary(fc.record({ name: nameTexts })),
});

const howToSteps = fc.oneof(recipeTexts, createRecordArbitrary({ name: recipeTexts, text: recipeTexts }));
const howToSections = fc.record({ name: recipeTexts, itemListElement: createListArbitrary(howToSteps) });

export const schemaOrgRecords = createRecordArbitrary({
  '@id': urlTexts,
  name: nameTexts,
  recipeYield: fc.oneof(numbers, createListArbitrary(numberTexts)),
  recipeIngredient: fc.oneof(recipeTexts, createListArbitrary(recipeTexts)),
  recipeInstructions: fc.oneof(recipeTexts, createListArbitrary(fc.oneof(howToSteps, howToSections))),
  description: recipeTexts,
  prepTime: numberTexts.map((text) => `PT${text}M`),
  author: fc.record({ name: nameTexts }),
  url: urlTexts,
  recipeCategory: createListArbitrary(nameTexts),
  dateCreated: dateTexts,
  image: fc.oneof(urlTexts, fc.record({ url: urlTexts })),
}).map((fields) => ({ '@type': 'Recipe', ...fields }));

const RECIPE_KEEPER_PROPERTIES = {
  name: nameTexts,
  recipeYield: numberTexts,
  recipeIngredients: recipeTexts,
  recipeDirections: recipeTexts,
  recipeCategory: nameTexts,
  cookTime: numberTexts,
  recipeSource: urlTexts.map((url) => `<a href="${url}"><img src="${url}">`),
};

export const recipeKeeperPages = fc
  .tuple(createRecordArbitrary(RECIPE_KEEPER_PROPERTIES), fc.boolean())
  .map(([properties, usesAttributes]) => {
    const elements = Object.entries(properties).map(([name, text]) =>
      usesAttributes
        ? `<meta itemprop="${name}" content="${text}">`
        : `<div itemprop="${name}">${text}</div>`,
    );
    return `<div class="recipe-details">${elements.join('')}`;
  });

const CSV_COLUMNS = {
  Title: nameTexts,
  ID: fc.oneof(fc.uuid(), numberTexts),
  Serves: numberTexts,
  Tags: nameTexts,
  Ingredients: recipeTexts,
  Method: recipeTexts,
  Source: urlTexts,
  Created: dateTexts,
  Protein: numberTexts,
  Oven: recipeTexts,
};

export const csvTexts = fc
  .tuple(fc.array(fc.record(CSV_COLUMNS), { minLength: 1, maxLength: 3 }), fc.constantFrom(',', ';', '\t'))
  .map(([rows, delimiter]) => Papa.unparse(rows, { delimiter }));
