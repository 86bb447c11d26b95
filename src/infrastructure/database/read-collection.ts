import type { Collection } from '@domain/backup/collection';
import type { BatchListener } from '@domain/backup/collection-repository';
import type { LocalIndex, OrganizationRecords } from '@domain/backup/plan-merge';
import type { SqlConnection } from '@domain/device/sql-connection';
import type { Recipe } from '@domain/recipes/recipe';
import { readRecipes } from './read-recipes';
import { runInBatches } from '@domain/backup/run-in-batches';
import { selectOnlyRow, selectValues } from './sql';

// The rowid breaks ties in the app's lists, so rows are read, and later restored, in its order.

function readRecipeIds(connection: SqlConnection): Promise<string[]> {
  return selectValues<string>(connection, 'SELECT id AS value FROM recipes ORDER BY rowid');
}

async function readOrganizationRecords(connection: SqlConnection): Promise<OrganizationRecords> {
  return {
    cookbooks: await connection.getAllAsync(
      'SELECT id, name, cover_photo_uri AS coverPhotoUri, created_at AS createdAt FROM cookbooks ORDER BY rowid',
      [],
    ),
    cookbookEntries: await connection.getAllAsync(
      'SELECT cookbook_id AS cookbookId, recipe_id AS recipeId, position FROM cookbook_entries ORDER BY rowid',
      [],
    ),
    mealPlanEntries: await connection.getAllAsync(
      'SELECT id, date, recipe_id AS recipeId, position FROM meal_plan_entries ORDER BY rowid',
      [],
    ),
  };
}

export async function readCollection(
  connection: SqlConnection,
  onBatch?: BatchListener,
): Promise<Collection> {
  const recipes: Recipe[] = [];
  await runInBatches(await readRecipeIds(connection), onBatch, async (recipeIds) => {
    recipes.push(...(await readRecipes(connection, recipeIds)));
  });
  return {
    exportedAt: new Date().toISOString(),
    recipes,
    ...(await readOrganizationRecords(connection)),
    settings: await selectOnlyRow(
      connection,
      'SELECT unit_system AS unitSystem, week_starts_on AS weekStartsOn FROM settings',
    ),
  };
}

export async function readLocalIndex(connection: SqlConnection): Promise<LocalIndex> {
  return {
    recipeIds: new Set(await readRecipeIds(connection)),
    photos: await connection.getAllAsync(
      'SELECT id, file_uri AS fileUri, recipe_id AS recipeId, position FROM photos',
      [],
    ),
    tags: await connection.getAllAsync('SELECT id, name FROM tags', []),
    ...(await readOrganizationRecords(connection)),
  };
}
