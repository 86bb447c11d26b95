import { parseServings } from '@domain/import/parse-servings';
import { z } from 'zod';
import { createCollectionItem } from '../create-collection-item';
import { splitIngredientText, splitStepText } from '../field-text';
import { createBase64Sources, createJsonMapper, createListField, textField } from './json-fields';

/** Mela counts seconds from Apple's reference date. */
const REFERENCE_DATE_MS = Date.UTC(2001, 0, 1);
const MAX_DATE_SECONDS = 100 * 365 * 24 * 60 * 60;

// Unlike Markdown, Mela needs no space after the "#" of a heading.
const listTextField = textField.transform((text) => text.replace(/^#(?=\p{L})/gmu, '# '));

const melaSchema = z.object({
  id: textField,
  title: textField,
  yield: textField,
  ingredients: listTextField,
  instructions: listTextField,
  text: textField,
  notes: textField,
  prepTime: textField,
  cookTime: textField,
  totalTime: textField,
  link: textField,
  categories: createListField(textField),
  date: z.number().positive().max(MAX_DATE_SECONDS).nullish().catch(null),
  images: createListField(textField),
});

export const mapMelaRecipe = createJsonMapper(melaSchema, (recipe) =>
  createCollectionItem('mela', {
    sourceId: recipe.id,
    title: recipe.title,
    yield: parseServings(recipe.yield),
    ingredients: splitIngredientText(recipe.ingredients),
    steps: splitStepText(recipe.instructions),
    paragraphs: [recipe.text, recipe.notes],
    details: [
      ['Prep time', recipe.prepTime],
      ['Cook time', recipe.cookTime],
      ['Total time', recipe.totalTime],
    ],
    sources: [recipe.link],
    categories: recipe.categories,
    createdAt: recipe.date ? new Date(REFERENCE_DATE_MS + recipe.date * 1000).toISOString() : undefined,
    photoSources: createBase64Sources(recipe.images),
  }),
);
