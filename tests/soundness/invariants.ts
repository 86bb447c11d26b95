import { getThumbnailFileUri } from '@domain/photos/photo';
import { EMPTY_FILTER, type RecipeFilter } from '@domain/recipes/recipe-query';
import { SEARCH_TEXTS } from './arbitraries';
import { getRecipeContent, type CollectionModel } from './model';
import type { System } from './system';

/** Each statement selects the rows that violate a rule. */
const VIOLATION_QUERIES = [
  'PRAGMA foreign_key_check',
  'SELECT name AS unusedTag FROM tags WHERE id NOT IN (SELECT tag_id FROM recipe_tags)',
  'SELECT id AS unindexedRecipe FROM recipes WHERE id NOT IN (SELECT recipe_id FROM recipe_search)',
  'SELECT * FROM photos GROUP BY recipe_id, position HAVING count(*) > 1',
  'SELECT * FROM cookbook_entries GROUP BY cookbook_id, position HAVING count(*) > 1',
  'SELECT * FROM meal_plan_entries GROUP BY date, position HAVING count(*) > 1',
];

export function assertRowsConsistent({ device }: System) {
  expect(VIOLATION_QUERIES.flatMap((source) => device.selectRows(source))).toEqual([]);
}

/** The files are exactly those that the collection and the draft reference: none is missing or stray. */
export function assertFilesMatchReferences({ device, context }: System, collection: CollectionModel) {
  const { draft, queuedImages } = context.stores.draft.getState();
  const photos = [
    ...Object.values(collection.recipes).flatMap((recipe) => recipe.photos),
    ...Object.values(collection.cookbooks).flatMap((cookbook) => cookbook.cover ?? []),
    ...(draft?.photos ?? []),
  ];
  const fileUris = new Set(photos.flatMap(({ fileUri }) => [fileUri, getThumbnailFileUri(fileUri)]));
  const cacheUris = device.listCacheFiles().map((path) => context.fileSystem.cacheDirectoryUri + path);

  expect(device.listDocumentFiles()).toEqual([...fileUris].sort());
  expect(cacheUris).toEqual(queuedImages.map((image) => image.uri).sort());
}

function foldText(text: string) {
  return text.toUpperCase().normalize('NFD').replace(/\p{M}/gu, '');
}

function searchModel(collection: CollectionModel, { searchText, tagIds }: RecipeFilter) {
  const words = foldText(searchText).split(' ');
  return Object.keys(collection.recipes).filter((recipeId) => {
    const { title, tagNames, ingredients } = getRecipeContent(collection, recipeId);
    const text = foldText([title, ...tagNames, ...ingredients].join(' '));
    const hasTags = tagIds.every((tagId) => collection.recipes[recipeId].tagIds.includes(tagId));
    return hasTags && words.every((word) => text.includes(word));
  });
}

export async function assertSearchMatchesModel({ context }: System, collection: CollectionModel) {
  const filters = [
    ...SEARCH_TEXTS.map((searchText) => ({ ...EMPTY_FILTER, searchText })),
    ...Object.keys(collection.tags).map((tagId) => ({ ...EMPTY_FILTER, tagIds: [tagId] })),
  ];
  const results = await Promise.all(
    filters.map(async (filter) => {
      const recipeIds = await context.repositories.recipes.listRecipeIds({ ...filter, sortOrder: 'title' });
      return { filter, recipeIds: recipeIds.sort() };
    }),
  );
  expect(results).toEqual(
    filters.map((filter) => ({ filter, recipeIds: searchModel(collection, filter).sort() })),
  );
}
