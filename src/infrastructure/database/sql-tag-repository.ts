import type { RandomSource } from '@domain/device/random-source';
import type { SqlConnection, SqlValue } from '@domain/device/sql-connection';
import { isFilterActive } from '@domain/recipes/recipe-query';
import type { CountedTag } from '@domain/tags/tag';
import type { TagRepository } from '@domain/tags/tag-repository';
import { createNameKey } from '@domain/text/normalize-text';
import type { Database } from './database';
import { refreshTagText, selectMatchingIds } from './recipe-search';
import { IN_JSON_ARRAY, selectValues, upsertRows } from './sql';
import { deleteUnusedTags, insertMissingTags, linkTagsByName, toTagRow } from './write-tags';

function listTaggedRecipeIds(connection: SqlConnection, tagId: string): Promise<string[]> {
  return selectValues(connection, 'SELECT recipe_id AS value FROM recipe_tags WHERE tag_id = ?', [tagId]);
}

export function createSqlTagRepository(database: Database, random: RandomSource): TagRepository {
  /** `whereClause` selects the recipe_tags rows to count. */
  function countTags(whereClause: string, parameters: SqlValue[]): Promise<CountedTag[]> {
    return database.runTask((connection) =>
      connection.getAllAsync<CountedTag>(
        `SELECT id, name, recipeCount FROM tags
         JOIN (SELECT tag_id, count(*) AS recipeCount FROM recipe_tags ${whereClause} GROUP BY tag_id)
           ON tag_id = tags.id
         ORDER BY recipeCount DESC, search_text`,
        parameters,
      ),
    );
  }

  return {
    listTags(filter) {
      if (!isFilterActive(filter)) return countTags('', []);
      const { source, parameters } = selectMatchingIds(filter);
      return countTags(`WHERE recipe_id IN (${source})`, parameters);
    },

    listTagsOfRecipes(recipeIds) {
      return countTags(`WHERE recipe_id ${IN_JSON_ARRAY}`, [JSON.stringify(recipeIds)]);
    },

    addTags(recipeIds, tagNames) {
      const recipes = recipeIds.map((id) => ({ id, tagNames }));
      return database.runTransaction(async (connection) => {
        await insertMissingTags(connection, random, tagNames);
        await linkTagsByName(connection, recipes);
        await deleteUnusedTags(connection);
        await refreshTagText(connection, recipeIds);
      });
    },

    removeTags(recipeIds, tagIds) {
      return database.runTransaction(async (connection) => {
        await connection.runAsync(
          `DELETE FROM recipe_tags WHERE recipe_id ${IN_JSON_ARRAY} AND tag_id ${IN_JSON_ARRAY}`,
          [JSON.stringify(recipeIds), JSON.stringify(tagIds)],
        );
        await deleteUnusedTags(connection);
        await refreshTagText(connection, recipeIds);
      });
    },

    renameTag(tagId, name) {
      return database.runTransaction(async (connection) => {
        const [targetTagId = tagId] = await selectValues<string>(
          connection,
          'SELECT id AS value FROM tags WHERE name_key = ?',
          [createNameKey(name)],
        );
        if (targetTagId !== tagId) {
          await connection.runAsync('UPDATE OR REPLACE recipe_tags SET tag_id = ? WHERE tag_id = ?', [
            targetTagId,
            tagId,
          ]);
        } else {
          await upsertRows(connection, 'tags', 'id', [toTagRow({ id: tagId, name })]);
        }
        await deleteUnusedTags(connection);
        await refreshTagText(connection, await listTaggedRecipeIds(connection, targetTagId));
      });
    },

    deleteTag(tagId) {
      return database.runTransaction(async (connection) => {
        const recipeIds = await listTaggedRecipeIds(connection, tagId);
        await connection.runAsync('DELETE FROM tags WHERE id = ?', [tagId]);
        await refreshTagText(connection, recipeIds);
      });
    },
  };
}
