import type { SqlConnection } from '@domain/device/sql-connection';
import { selectOnlyRow, selectValues } from './sql';

export function selectEntryRecipeIds(connection: SqlConnection, cookbookId: string): Promise<string[]> {
  return selectValues<string>(
    connection,
    'SELECT recipe_id AS value FROM cookbook_entries WHERE cookbook_id = ? ORDER BY position',
    [cookbookId],
  );
}

/** Skips an id that is already in the cookbook or whose recipe no longer exists. */
export async function appendEntries(
  connection: SqlConnection,
  cookbookId: string,
  recipeIds: readonly string[],
): Promise<void> {
  const { nextPosition } = await selectOnlyRow<{ nextPosition: number }>(
    connection,
    'SELECT coalesce(max(position) + 1, 0) AS nextPosition FROM cookbook_entries WHERE cookbook_id = ?',
    [cookbookId],
  );
  await connection.runAsync(
    `INSERT OR IGNORE INTO cookbook_entries (cookbook_id, recipe_id, position)
     SELECT ?, recipes.id, ? + requested.key
     FROM json_each(?) AS requested CROSS JOIN recipes ON recipes.id = requested.value`,
    [cookbookId, nextPosition, JSON.stringify(recipeIds)],
  );
}

/** Renumbers the entries, because removals leave gaps, so a position is not an index. */
export async function reorderEntry(
  connection: SqlConnection,
  cookbookId: string,
  recipeId: string,
  targetIndex: number,
): Promise<void> {
  const recipeIds = (await selectEntryRecipeIds(connection, cookbookId)).filter((id) => id !== recipeId);
  recipeIds.splice(targetIndex, 0, recipeId);
  await connection.runAsync(
    `WITH ordered AS MATERIALIZED (
       SELECT entries.rowid AS entry_rowid, requested.key AS new_position
       FROM json_each(?) AS requested
       CROSS JOIN cookbook_entries AS entries ON cookbook_id = ? AND recipe_id = requested.value
       WHERE position <> requested.key
     )
     UPDATE cookbook_entries SET position = new_position
     FROM ordered WHERE cookbook_entries.rowid = entry_rowid`,
    [JSON.stringify(recipeIds), cookbookId],
  );
}
