export type SqlValue = string | number | null | Uint8Array;

/**
 * The subset of expo-sqlite's asynchronous API that the app uses.
 * iOS binds every number as REAL: write `CAST(? AS INTEGER)` where the storage class matters.
 */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(
    source: string,
    parameters: SqlValue[],
  ): Promise<{ changes: number; lastInsertRowId: number }>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}
