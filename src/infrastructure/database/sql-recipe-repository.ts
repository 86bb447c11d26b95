import type { RandomSource } from '@domain/device/random-source';
import type { SqlValue } from '@domain/device/sql-connection';
import { createUrlKey } from '@domain/import/web-url';
import type { RecipeSummary } from '@domain/recipes/recipe';
import type { RecipeRepository } from '@domain/recipes/recipe-repository';
import { collapseWhitespace, createSearchText } from '@domain/text/normalize-text';
import type { Database } from './database';
import { readRecipes } from './read-recipes';
import { refreshTagText, selectMatchingIds, selectOrderedIds } from './recipe-search';
import { readRecipeSummaries } from './recipe-summary-rows';
import { IN_JSON_ARRAY, selectOnlyRow, selectValues } from './sql';
import { writeRecipes } from './write-recipes';
import { deleteUnusedTags, insertMissingTags, linkTagsByName } from './write-tags';

export function createSqlRecipeRepository(database: Database, random: RandomSource): RecipeRepository {
  /** `idSource` is a SELECT that gives recipe ids in a column named `value`. */
  function selectSummaries(idSource: string, parameters: SqlValue[]): Promise<RecipeSummary[]> {
    return database.runTask(async (connection) =>
      readRecipeSummaries(connection, await selectValues<string>(connection, idSource, parameters)),
    );
  }

  return {
    async getRecipe(recipeId) {
      const [recipe] = await database.runTask((connection) => readRecipes(connection, [recipeId]));
      return recipe ?? null;
    },

    getRecipes(recipeIds) {
      return database.runTask((connection) => readRecipes(connection, recipeIds));
    },

    listSummaries(query, { offset, limit }) {
      const { source, parameters } = selectOrderedIds(query);
      return selectSummaries(`${source} LIMIT ? OFFSET ?`, [...parameters, limit, offset]);
    },

    listRecipeIds(query) {
      const { source, parameters } = selectOrderedIds(query);
      return database.runTask((connection) => selectValues<string>(connection, source, parameters));
    },

    async countRecipes(filter) {
      const { source, parameters } = selectMatchingIds(filter);
      const { recipeCount } = await database.runTask((connection) =>
        selectOnlyRow<{ recipeCount: number }>(
          connection,
          `SELECT count(*) AS recipeCount FROM (${source})`,
          parameters,
        ),
      );
      return recipeCount;
    },

    async findByTitle(title, excludedRecipeId) {
      const [summary] = await selectSummaries(
        'SELECT recipe_id AS value FROM recipe_search WHERE title_text = ? AND recipe_id <> ? LIMIT 1',
        [createSearchText(collapseWhitespace(title)), excludedRecipeId],
      );
      return summary ?? null;
    },

    async findBySourceUrl(sourceUrl) {
      const [summary] = await selectSummaries(
        'SELECT id AS value FROM recipes WHERE source_url_key = ? LIMIT 1',
        [createUrlKey(sourceUrl)],
      );
      return summary ?? null;
    },

    saveRecipes(records, options) {
      const recipeIds = records.map((record) => record.id);
      const tagNames = records.flatMap((record) => record.tagNames);
      return database.runTransaction(async (connection) => {
        await writeRecipes(connection, records);
        await connection.runAsync(`DELETE FROM recipe_tags WHERE recipe_id ${IN_JSON_ARRAY}`, [
          JSON.stringify(recipeIds),
        ]);
        await insertMissingTags(connection, random, tagNames);
        await linkTagsByName(connection, records);
        await deleteUnusedTags(connection);
        await refreshTagText(connection, recipeIds);
        if (options?.deletesDraft) await connection.execAsync('DELETE FROM draft');
      });
    },

    deleteRecipes(recipeIds) {
      const parameters = [JSON.stringify(recipeIds)];
      return database.runTransaction(async (connection) => {
        const fileUris = await selectValues<string>(
          connection,
          `SELECT file_uri AS value FROM photos WHERE recipe_id ${IN_JSON_ARRAY}`,
          parameters,
        );
        await connection.runAsync(`DELETE FROM recipes WHERE id ${IN_JSON_ARRAY}`, parameters);
        await deleteUnusedTags(connection);
        return fileUris;
      });
    },
  };
}
