import { parseServings } from '@domain/import/parse-servings';
import { z } from 'zod';
import { createCollectionItem } from '../create-collection-item';
import { formatRating, parseIsoDate, splitIngredientText, splitStepText } from '../field-text';
import { createBase64Sources, createJsonMapper, createListField, textField } from './json-fields';

const paprikaSchema = z.object({
  uid: textField,
  name: textField,
  servings: textField,
  ingredients: textField,
  directions: textField,
  description: textField,
  notes: textField,
  prep_time: textField,
  cook_time: textField,
  total_time: textField,
  difficulty: textField,
  rating: textField,
  source: textField,
  source_url: textField,
  categories: createListField(textField),
  created: textField,
  photos: createListField(z.object({ data: textField })),
  photo_data: textField,
});

export const mapPaprikaRecipe = createJsonMapper(paprikaSchema, (recipe) => {
  const photos = recipe.photos.map((photo) => photo.data).filter(Boolean);
  return createCollectionItem('paprika', {
    sourceId: recipe.uid,
    title: recipe.name,
    yield: parseServings(recipe.servings),
    ingredients: splitIngredientText(recipe.ingredients),
    steps: splitStepText(recipe.directions),
    paragraphs: [recipe.description, recipe.notes],
    details: [
      ['Prep time', recipe.prep_time],
      ['Cook time', recipe.cook_time],
      ['Total time', recipe.total_time],
      ['Difficulty', recipe.difficulty],
      ['Rating', formatRating(recipe.rating)],
    ],
    sources: [recipe.source_url, recipe.source],
    categories: recipe.categories,
    createdAt: parseIsoDate(recipe.created),
    // photo_data is a thumbnail of the first photo.
    photoSources: createBase64Sources(photos.length > 0 ? photos : [recipe.photo_data]),
  });
});
