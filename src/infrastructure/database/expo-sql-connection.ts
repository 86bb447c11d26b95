import type { SqlConnection } from '@domain/device/sql-connection';
import { openDatabaseAsync } from 'expo-sqlite';

export const DATABASE_NAME = 'keepspoon.db';

export function openExpoSqlConnection(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}
