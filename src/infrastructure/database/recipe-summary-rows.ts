import type { SqlConnection } from '@domain/device/sql-connection';
import type { RecipeSummary } from '@domain/recipes/recipe';

/** The result columns of a RecipeSummaryRow, for a statement that has `recipes` in its FROM clause. */
export const RECIPE_SUMMARY_COLUMNS = `
  recipes.id, recipes.title, recipes.servings,
  (SELECT file_uri FROM photos WHERE recipe_id = recipes.id ORDER BY position LIMIT 1) AS coverFileUri,
  (SELECT json_group_array(tags.name ORDER BY recipe_tags.rowid)
   FROM recipe_tags JOIN tags ON tags.id = recipe_tags.tag_id
   WHERE recipe_tags.recipe_id = recipes.id) AS tagNamesJson`;

export interface RecipeSummaryRow extends Omit<RecipeSummary, 'tagNames'> {
  tagNamesJson: string;
}

export function toRecipeSummary(row: RecipeSummaryRow): RecipeSummary {
  const { id, title, servings, coverFileUri } = row;
  return { id, title, servings, coverFileUri, tagNames: JSON.parse(row.tagNamesJson) as string[] };
}

/** Returns the summaries in the order of `recipeIds`. */
export async function readRecipeSummaries(
  connection: SqlConnection,
  recipeIds: readonly string[],
): Promise<RecipeSummary[]> {
  const rows = await connection.getAllAsync<RecipeSummaryRow>(
    `SELECT ${RECIPE_SUMMARY_COLUMNS}
     FROM json_each(?) AS requested JOIN recipes ON recipes.id = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(recipeIds)],
  );
  return rows.map(toRecipeSummary);
}
