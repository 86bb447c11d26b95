import { parseServings } from '@domain/import/parse-servings';
import { removeListMarker } from '@domain/import/text/list-marker';
import { formatFraction } from '@domain/ingredients/format-fraction';
import { collapseWhitespace } from '@domain/text/normalize-text';
import { z } from 'zod';
import { createCollectionItem } from '../create-collection-item';
import { formatMinutes, formatRating } from '../field-text';
import { createBase64Sources, createJsonMapper, createListField, textField } from './json-fields';

/** Any other quantityType is written in lower case. */
const UNIT_NAMES = new Map<string, [singular: string, plural?: string]>([
  ['ITEM', ['']],
  ['TEASPOON', ['tsp']],
  ['TABLESPOON', ['tbsp']],
  ['CUP', ['cup', 'cups']],
  ['FLUID_OUNCE', ['fl oz']],
  ['MILLS', ['ml']],
  ['CENTILITER', ['cl']],
  ['DECILITER', ['dl']],
  ['LITRES', ['l']],
  ['GRAMS', ['g']],
  ['KGS', ['kg']],
  ['OUNCE', ['oz']],
  ['POUND', ['lb']],
  ['BOTTLE', ['bottle', 'bottles']],
  ['BUNCH', ['bunch', 'bunches']],
  ['CAN', ['can', 'cans']],
  ['PACKET', ['packet', 'packets']],
  ['PINCH', ['pinch', 'pinches']],
]);

const quantitySchema = z.object({
  amount: z.number().nullish(),
  secondaryAmount: z.number().nullish(),
  quantityType: textField,
});

const ingredientSchema = z.object({
  order: z.number().default(0),
  ingredient: z.object({ name: textField }),
  quantity: quantitySchema.nullish(),
});

const croutonSchema = z.object({
  uuid: textField,
  name: textField,
  serves: textField,
  ingredients: createListField(ingredientSchema),
  steps: createListField(
    z.object({ order: z.number().default(0), step: textField, isSection: z.boolean().nullish() }),
  ),
  notes: textField,
  duration: textField,
  cookingDuration: textField,
  rating: textField,
  webLink: textField,
  sourceName: textField,
  tags: createListField(z.object({ name: textField })),
  images: createListField(textField),
});

function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.order - second.order);
}

function formatHeading(name: string): string {
  return collapseWhitespace(name).replace(/[^:]$/, '$&:');
}

function formatQuantity({ amount, secondaryAmount, quantityType }: z.infer<typeof quantitySchema>): string {
  const [singular, plural = singular] = UNIT_NAMES.get(quantityType) ?? [
    quantityType.toLowerCase().replaceAll('_', ' '),
  ];
  if (!amount) return singular;
  const maxAmount = Math.max(amount, secondaryAmount ?? 0);
  const range = [...new Set([amount, maxAmount])].map(formatFraction).join('-');
  return `${range} ${maxAmount > 1 ? plural : singular}`;
}

/** Crouton stores no raw line, so one is built from the parts. */
function formatIngredient({ ingredient, quantity }: z.infer<typeof ingredientSchema>): string {
  if (quantity?.quantityType === 'SECTION') return formatHeading(ingredient.name);
  return collapseWhitespace(`${quantity ? formatQuantity(quantity) : ''} ${ingredient.name}`);
}

export const mapCroutonRecipe = createJsonMapper(croutonSchema, (recipe) =>
  createCollectionItem('crouton', {
    sourceId: recipe.uuid,
    title: recipe.name,
    yield: parseServings(recipe.serves),
    ingredients: sortByOrder(recipe.ingredients).map(formatIngredient).filter(Boolean),
    steps: sortByOrder(recipe.steps)
      .map(({ step, isSection }) =>
        isSection ? formatHeading(step) : removeListMarker(collapseWhitespace(step)),
      )
      .filter(Boolean),
    paragraphs: [recipe.notes],
    details: [
      ['Prep time', formatMinutes(Number(recipe.duration))],
      ['Cook time', formatMinutes(Number(recipe.cookingDuration))],
      ['Rating', formatRating(recipe.rating)],
    ],
    sources: [recipe.webLink, recipe.sourceName],
    categories: recipe.tags.map((tag) => tag.name),
    photoSources: createBase64Sources(recipe.images),
  }),
);
