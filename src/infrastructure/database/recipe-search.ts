import type { SqlConnection, SqlValue } from '@domain/device/sql-connection';
import type { RecipeFilter, RecipeQuery, RecipeSortOrder } from '@domain/recipes/recipe-query';
import { createSearchText } from '@domain/text/normalize-text';
import { IN_JSON_ARRAY } from './sql';

/** A piece of a statement over the recipe_search table, with the values of its placeholders. */
interface SqlFragment {
  source: string;
  parameters: SqlValue[];
}

// The rowid makes the order total, so that pages neither overlap nor skip a recipe.
const SORT_TERMS: Record<RecipeSortOrder, string> = {
  createdAt: 'created_at DESC, rowid DESC',
  updatedAt: 'updated_at DESC, rowid DESC',
  title: 'title_text, rowid',
};

const LIKE_PATTERN = "LIKE ? ESCAPE '\\'";
const WORD_CONDITION = `(title_text ${LIKE_PATTERN} OR tag_text ${LIKE_PATTERN} OR ingredient_text ${LIKE_PATTERN})`;
const TAG_CONDITION = 'recipe_id IN (SELECT recipe_id FROM recipe_tags WHERE tag_id = ?)';

function createLikePatterns(searchText: string): string[] {
  const words = new Set(createSearchText(searchText).match(/\S+/g));
  return [...words].map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** Returns a SELECT of the recipe_id, as `value`, of each recipe that matches `filter`. */
export function selectMatchingIds(filter: RecipeFilter): SqlFragment {
  const patterns = createLikePatterns(filter.searchText);
  const conditions = [...filter.tagIds.map(() => TAG_CONDITION), ...patterns.map(() => WORD_CONDITION)];
  const whereClause = conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';
  return {
    source: `SELECT recipe_id AS value FROM recipe_search ${whereClause}`,
    parameters: [...filter.tagIds, ...patterns.flatMap((pattern) => [pattern, pattern, pattern])],
  };
}

/** Returns selectMatchingIds, ordered by the number of words in the title and then by the sort order. */
export function selectOrderedIds(query: RecipeQuery): SqlFragment {
  const matchingIds = selectMatchingIds(query);
  const patterns = createLikePatterns(query.searchText);
  const titleMatchCount = patterns.map(() => `(title_text ${LIKE_PATTERN})`).join(' + ');
  const rankTerm = patterns.length > 0 ? `${titleMatchCount} DESC,` : '';
  return {
    source: `${matchingIds.source} ORDER BY ${rankTerm} ${SORT_TERMS[query.sortOrder]}`,
    parameters: [...matchingIds.parameters, ...patterns],
  };
}

/** Rebuilds tag_text for `recipeIds`. Every change to their tags must end with this call. */
export async function refreshTagText(connection: SqlConnection, recipeIds: readonly string[]): Promise<void> {
  await connection.runAsync(
    `UPDATE recipe_search SET tag_text = (
       SELECT coalesce(group_concat(tags.search_text, ' '), '')
       FROM recipe_tags JOIN tags ON tags.id = recipe_tags.tag_id
       WHERE recipe_tags.recipe_id = recipe_search.recipe_id
     ) WHERE recipe_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(recipeIds)],
  );
}
