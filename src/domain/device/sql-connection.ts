export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app calls. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}
