import type { BatchListener } from '@domain/backup/collection-repository';
import type { MergePlan, OrganizationRecords, PhotoRecord } from '@domain/backup/plan-merge';
import type { SqlConnection } from '@domain/device/sql-connection';
import type { Recipe } from '@domain/recipes/recipe';
import { createNameKey } from '@domain/text/normalize-text';
import { refreshTagText } from './recipe-search';
import { runInBatches } from '@domain/backup/run-in-batches';
import { insertRows } from './sql';
import { toPhotoRow, writeRecipes } from './write-recipes';
import { linkTagsByName, toTagRow } from './write-tags';

async function insertRecipes(connection: SqlConnection, recipes: readonly Recipe[]): Promise<void> {
  const tagLinks = recipes.map(({ id, tags }) => ({ id, tagNames: tags.map((tag) => tag.name) }));
  const recipeIds = recipes.map((recipe) => recipe.id);
  await writeRecipes(connection, recipes);
  await linkTagsByName(connection, tagLinks);
  await refreshTagText(connection, recipeIds);
}

function insertPhotos(connection: SqlConnection, photos: readonly PhotoRecord[]): Promise<void> {
  const rows = photos.map((photo) => toPhotoRow(photo, photo.recipeId, photo.position));
  return insertRows(connection, 'photos', rows);
}

async function insertOrganizationRecords(
  connection: SqlConnection,
  records: OrganizationRecords,
): Promise<void> {
  const cookbookRows = records.cookbooks.map((cookbook) => ({
    id: cookbook.id,
    name: cookbook.name,
    name_key: createNameKey(cookbook.name),
    cover_photo_uri: cookbook.coverPhotoUri,
    created_at: cookbook.createdAt,
  }));
  const cookbookEntryRows = records.cookbookEntries.map((entry) => ({
    cookbook_id: entry.cookbookId,
    recipe_id: entry.recipeId,
    position: entry.position,
  }));
  const mealPlanEntryRows = records.mealPlanEntries.map((entry) => ({
    id: entry.id,
    date: entry.date,
    recipe_id: entry.recipeId,
    position: entry.position,
  }));
  await insertRows(connection, 'cookbooks', cookbookRows);
  await insertRows(connection, 'cookbook_entries', cookbookEntryRows);
  await insertRows(connection, 'meal_plan_entries', mealPlanEntryRows);
}

export async function writeMergePlan(
  connection: SqlConnection,
  plan: MergePlan,
  onBatch?: BatchListener,
): Promise<void> {
  await insertRows(connection, 'tags', plan.tags.map(toTagRow));
  await runInBatches(plan.recipes, onBatch, (recipes) => insertRecipes(connection, recipes));
  await insertPhotos(connection, plan.appendedPhotos);
  await insertOrganizationRecords(connection, plan);
}
