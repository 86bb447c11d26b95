import {
  MOSAIC_MAX_PHOTO_COUNT,
  type CookbookMembership,
  type CookbookSummary,
  type CoverCandidate,
} from '@domain/cookbooks/cookbook';
import type { CookbookRepository } from '@domain/cookbooks/cookbook-repository';
import type { SqlConnection } from '@domain/device/sql-connection';
import { createNameKey } from '@domain/text/normalize-text';
import { appendEntries, reorderEntry, selectEntryRecipeIds } from './cookbook-entries';
import type { Database } from './database';
import { RECIPE_SUMMARY_COLUMNS, toRecipeSummary, type RecipeSummaryRow } from './recipe-summary-rows';
import { IN_JSON_ARRAY, insertRows, selectValues } from './sql';

const SELECT_SUMMARIES = `
  SELECT id, name, cover_photo_uri AS coverPhotoUri,
    (SELECT count(*) FROM cookbook_entries WHERE cookbook_id = cookbooks.id) AS recipeCount,
    (SELECT json_group_array(first_file_uri ORDER BY position) FROM (
       SELECT entries.position,
         (SELECT file_uri FROM photos WHERE recipe_id = entries.recipe_id ORDER BY position LIMIT 1)
           AS first_file_uri
       FROM cookbook_entries AS entries
       WHERE cookbook_id = cookbooks.id AND first_file_uri IS NOT NULL
       ORDER BY entries.position LIMIT ${MOSAIC_MAX_PHOTO_COUNT}
    )) AS mosaicJson
  FROM cookbooks`;

const OLDEST_FIRST = 'ORDER BY cookbooks.created_at, cookbooks.rowid';

interface CookbookSummaryRow extends Omit<CookbookSummary, 'mosaicFileUris'> {
  mosaicJson: string;
}

function toCookbookSummary({ mosaicJson, ...fields }: CookbookSummaryRow): CookbookSummary {
  return { ...fields, mosaicFileUris: JSON.parse(mosaicJson) as string[] };
}

async function isNameTaken(connection: SqlConnection, name: string, cookbookId: string): Promise<boolean> {
  const otherIds = await selectValues<string>(
    connection,
    'SELECT id AS value FROM cookbooks WHERE name_key = ? AND id <> ?',
    [createNameKey(name), cookbookId],
  );
  return otherIds.length > 0;
}

function selectCoverUris(connection: SqlConnection, cookbookId: string): Promise<string[]> {
  return selectValues<string>(
    connection,
    'SELECT cover_photo_uri AS value FROM cookbooks WHERE id = ? AND cover_photo_uri IS NOT NULL',
    [cookbookId],
  );
}

export function createSqlCookbookRepository(database: Database): CookbookRepository {
  return {
    async listCookbooks() {
      const rows = await database.runTask((connection) =>
        connection.getAllAsync<CookbookSummaryRow>(`${SELECT_SUMMARIES} ${OLDEST_FIRST}`, []),
      );
      return rows.map(toCookbookSummary);
    },

    async getCookbook(cookbookId) {
      const [row] = await database.runTask((connection) =>
        connection.getAllAsync<CookbookSummaryRow>(`${SELECT_SUMMARIES} WHERE id = ?`, [cookbookId]),
      );
      return row === undefined ? null : toCookbookSummary(row);
    },

    listMemberships(recipeIds) {
      return database.runTask((connection) =>
        connection.getAllAsync<CookbookMembership>(
          `SELECT cookbooks.id AS cookbookId, name AS cookbookName, count(*) AS memberCount
           FROM cookbook_entries CROSS JOIN cookbooks ON cookbooks.id = cookbook_id
           WHERE recipe_id ${IN_JSON_ARRAY} GROUP BY cookbooks.id ${OLDEST_FIRST}`,
          [JSON.stringify(recipeIds)],
        ),
      );
    },

    listRecipeIds(cookbookId) {
      return database.runTask((connection) => selectEntryRecipeIds(connection, cookbookId));
    },

    async listRecipes(cookbookId) {
      const rows = await database.runTask((connection) =>
        connection.getAllAsync<RecipeSummaryRow>(
          `SELECT ${RECIPE_SUMMARY_COLUMNS}
           FROM cookbook_entries AS entries JOIN recipes ON recipes.id = entries.recipe_id
           WHERE cookbook_id = ? ORDER BY entries.position`,
          [cookbookId],
        ),
      );
      return rows.map(toRecipeSummary);
    },

    listCoverCandidates(cookbookId) {
      return database.runTask((connection) =>
        connection.getAllAsync<CoverCandidate>(
          `SELECT file_uri AS fileUri, title AS recipeTitle
           FROM cookbook_entries AS entries
           JOIN recipes ON recipes.id = entries.recipe_id
           JOIN photos ON photos.recipe_id = entries.recipe_id
           WHERE cookbook_id = ? ORDER BY entries.position, photos.position`,
          [cookbookId],
        ),
      );
    },

    insertCookbook({ id, name, createdAt }, recipeIds) {
      return database.runTransaction(async (connection) => {
        if (await isNameTaken(connection, name, id)) return 'nameTaken';
        const row = { id, name, name_key: createNameKey(name), created_at: createdAt };
        await insertRows(connection, 'cookbooks', [row]);
        await appendEntries(connection, id, recipeIds);
        return 'saved';
      });
    },

    renameCookbook(cookbookId, name) {
      return database.runTransaction(async (connection) => {
        if (await isNameTaken(connection, name, cookbookId)) return 'nameTaken';
        const parameters = [name, createNameKey(name), cookbookId];
        await connection.runAsync('UPDATE cookbooks SET name = ?, name_key = ? WHERE id = ?', parameters);
        return 'saved';
      });
    },

    setCover(cookbookId, fileUri) {
      return database.runTransaction(async (connection) => {
        const previousUris = await selectCoverUris(connection, cookbookId);
        const parameters = [fileUri, cookbookId];
        await connection.runAsync('UPDATE cookbooks SET cover_photo_uri = ? WHERE id = ?', parameters);
        return previousUris;
      });
    },

    deleteCookbook(cookbookId) {
      return database.runTransaction(async (connection) => {
        const coverUris = await selectCoverUris(connection, cookbookId);
        await connection.runAsync('DELETE FROM cookbooks WHERE id = ?', [cookbookId]);
        return coverUris;
      });
    },

    addRecipes(cookbookId, recipeIds) {
      return database.runTransaction((connection) => appendEntries(connection, cookbookId, recipeIds));
    },

    moveRecipes(cookbookId, recipeIds) {
      return database.runTransaction(async (connection) => {
        await connection.runAsync(
          `DELETE FROM cookbook_entries WHERE cookbook_id <> ? AND recipe_id ${IN_JSON_ARRAY}`,
          [cookbookId, JSON.stringify(recipeIds)],
        );
        await appendEntries(connection, cookbookId, recipeIds);
      });
    },

    async removeRecipe(cookbookId, recipeId) {
      const parameters = [cookbookId, recipeId];
      await database.runTransaction((connection) =>
        connection.runAsync(
          'DELETE FROM cookbook_entries WHERE cookbook_id = ? AND recipe_id = ?',
          parameters,
        ),
      );
    },

    reorderRecipe(cookbookId, recipeId, targetIndex) {
      return database.runTransaction((connection) =>
        reorderEntry(connection, cookbookId, recipeId, targetIndex),
      );
    },
  };
}
