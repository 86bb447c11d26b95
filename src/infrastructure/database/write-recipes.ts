import type { SqlConnection, SqlValue } from '@domain/device/sql-connection';
import { createUrlKey } from '@domain/import/web-url';
import type { Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';
import { createSearchText } from '@domain/text/normalize-text';
import { IN_JSON_ARRAY, insertRows, upsertRows } from './sql';

type UntaggedRecipe = Omit<Recipe, 'tags'>;

function serializeIds(items: readonly { id: string }[]): string {
  return JSON.stringify(items.map((item) => item.id));
}

function writeRecipeRows(connection: SqlConnection, recipes: readonly UntaggedRecipe[]): Promise<void> {
  const rows = recipes.map((recipe) => ({
    id: recipe.id,
    title: recipe.title,
    servings: recipe.servings,
    steps: JSON.stringify(recipe.steps),
    notes: recipe.notes,
    source_url: recipe.sourceUrl,
    source_url_key: recipe.sourceUrl === null ? null : createUrlKey(recipe.sourceUrl),
    source_kind: recipe.sourceKind,
    created_at: recipe.createdAt,
    updated_at: recipe.updatedAt,
  }));
  return upsertRows(connection, 'recipes', 'id', rows);
}

function writeSearchRows(connection: SqlConnection, recipes: readonly UntaggedRecipe[]): Promise<void> {
  const rows = recipes.map((recipe) => ({
    recipe_id: recipe.id,
    created_at: recipe.createdAt,
    updated_at: recipe.updatedAt,
    title_text: createSearchText(recipe.title),
    ingredient_text: createSearchText(recipe.ingredients.map((line) => line.rawText).join('\n')),
  }));
  return upsertRows(connection, 'recipe_search', 'recipe_id', rows);
}

async function writeIngredientRows(
  connection: SqlConnection,
  recipes: readonly UntaggedRecipe[],
): Promise<void> {
  const rows = recipes.flatMap((recipe) =>
    recipe.ingredients.map((line, position) => ({
      id: line.id,
      recipe_id: recipe.id,
      position,
      raw_text: line.rawText,
      quantity: line.quantity,
      quantity_max: line.quantityMax,
      unit: line.unit,
      item: line.item,
      parsed: Number(line.parsed),
    })),
  );
  await connection.runAsync(`DELETE FROM ingredient_lines WHERE recipe_id ${IN_JSON_ARRAY}`, [
    serializeIds(recipes),
  ]);
  await insertRows(connection, 'ingredient_lines', rows);
}

export function toPhotoRow(photo: Photo, recipeId: string, position: number): Record<string, SqlValue> {
  return {
    id: photo.id,
    recipe_id: recipeId,
    file_uri: photo.fileUri,
    position,
    is_source: Number(photo.isSource),
    width: photo.width,
    height: photo.height,
  };
}

/** Deleting a photo row clears the cookbook covers that use it, so retained photos update in place. */
async function writePhotoRows(connection: SqlConnection, recipes: readonly UntaggedRecipe[]): Promise<void> {
  const rows = recipes.flatMap((recipe) =>
    recipe.photos.map((photo, position) => toPhotoRow(photo, recipe.id, position)),
  );
  await connection.runAsync(
    `DELETE FROM photos WHERE recipe_id ${IN_JSON_ARRAY} AND id NOT ${IN_JSON_ARRAY}`,
    [serializeIds(recipes), serializeIds(recipes.flatMap((recipe) => recipe.photos))],
  );
  await upsertRows(connection, 'photos', 'id', rows);
}

/** Inserts or replaces everything of `recipes` except their tag links. */
export async function writeRecipes(
  connection: SqlConnection,
  recipes: readonly UntaggedRecipe[],
): Promise<void> {
  await writeRecipeRows(connection, recipes);
  await writeSearchRows(connection, recipes);
  await writeIngredientRows(connection, recipes);
  await writePhotoRows(connection, recipes);
}
