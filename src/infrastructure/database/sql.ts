import type { SqlConnection, SqlValue } from '@domain/device/sql-connection';

const MAX_VARIABLE_COUNT = 32_766;

/** Follows a column name and takes one parameter, a JSON array, so the list can have any length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Returns the row of a statement that always gives exactly one. */
export async function selectOnlyRow<Row>(
  connection: SqlConnection,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await connection.getAllAsync<Row>(source, parameters);
  if (row === undefined) throw new Error(`Expected one row, received none from: ${source}`);
  return row;
}

/** Returns the column named `value` of each row. */
export async function selectValues<Value extends SqlValue>(
  connection: SqlConnection,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await connection.getAllAsync<{ value: Value }>(source, parameters);
  return rows.map((row) => row.value);
}

/**
 * Inserts `rows` with as few statements as SQLite's variable limit allows.
 * The keys of the first row name the columns. `conflictClause` is an optional ON CONFLICT clause.
 */
export async function insertRows(
  connection: SqlConnection,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
  conflictClause = '',
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) return;
  const columnNames = Object.keys(firstRow);
  const rowPlaceholder = `(${columnNames.map(() => '?').join(',')})`;
  const batchSize = Math.floor(MAX_VARIABLE_COUNT / columnNames.length);

  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    await connection.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => rowPlaceholder).join(',')} ${conflictClause}`,
      batch.flatMap((row) => columnNames.map((columnName) => row[columnName] ?? null)),
    );
  }
}

/** Inserts `rows`, or updates in place the row with the same `keyColumn`, which cascades nothing. */
export function upsertRows(
  connection: SqlConnection,
  tableName: string,
  keyColumn: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {})
    .filter((columnName) => columnName !== keyColumn)
    .map((columnName) => `${columnName} = excluded.${columnName}`);
  const conflictClause = `ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`;
  return insertRows(connection, tableName, rows, conflictClause);
}
