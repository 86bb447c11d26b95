import { resolveFileUri } from '@application/photos/photo-files';
import { listRowTexts } from '@domain/drafts/draft-content';
import { PLAN_DATES, type CollectionModel, type DraftContent } from './model';
import type { System } from './system';

/** Returns the label of the fake image at `uri`, or null if the file is missing. */
function readLabel({ device }: System, uri: string) {
  const bytes = device.files.get(uri);
  return bytes === undefined ? null : new TextDecoder().decode(bytes).split(' ').at(-1);
}

function readPhoto(system: System, fileUri: string) {
  return { fileUri, label: readLabel(system, resolveFileUri(system.context, fileUri)) };
}

/** Lists the ids from the tables, and reads their content as the screens do. */
export async function readCollection(system: System): Promise<CollectionModel> {
  const { recipes, cookbooks, mealPlan } = system.context.repositories;
  const selectRows = (tableName: string) =>
    system.device.selectRows(`SELECT * FROM ${tableName} ORDER BY rowid`);
  const collection: CollectionModel = { recipes: {}, tags: {}, cookbooks: {}, mealsByDate: {} };

  for (const recipe of await recipes.getRecipes(selectRows('recipes').map((row) => row.id))) {
    collection.recipes[recipe.id] = {
      title: recipe.title,
      ingredients: recipe.ingredients.map((line) => line.rawText),
      notes: recipe.notes,
      tagIds: recipe.tags.map((tag) => tag.id),
      photos: recipe.photos.map((photo) => readPhoto(system, photo.fileUri)),
    };
  }
  for (const { id, name } of selectRows('tags')) collection.tags[id] = { name };
  for (const { id } of selectRows('cookbooks')) {
    const { name, coverPhotoUri } = await cookbooks.getCookbook(id);
    const cover = coverPhotoUri === null ? null : readPhoto(system, coverPhotoUri);
    collection.cookbooks[id] = { name, cover, recipeIds: await cookbooks.listRecipeIds(id) };
  }
  for (const date of PLAN_DATES) {
    const meals = await mealPlan.listMeals(date, date);
    collection.mealsByDate[date] = meals.map((meal) => ({ id: meal.entryId, recipeId: meal.recipe.id }));
  }
  return collection;
}

/** An image that waits for free space counts as a photo, because Save must still store it. */
export function readDraftContent(system: System): DraftContent | null {
  const { draft, queuedImages } = system.context.stores.draft.getState();
  if (draft === null) return null;
  const { title, notes, tagNames } = draft;
  const photoLabels = [
    ...draft.photos.map((photo) => readPhoto(system, photo.fileUri).label),
    ...queuedImages.map((image) => readLabel(system, image.uri)),
  ];
  return { title, ingredients: listRowTexts(draft.ingredients), notes, tagNames, photoLabels };
}
