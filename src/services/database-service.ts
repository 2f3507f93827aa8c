export type SqlValue = string | number | Uint8Array | null;

export interface SqlResult {
  changes: number;
  getAllSync: () => unknown[];
  getFirstSync: () => unknown;
}

/** The part of expo-sqlite's database that drizzle's Expo driver calls. */
export interface SqliteClient {
  prepareSync: (query: string) => {
    /** Rows are objects keyed by column name. */
    executeSync: (parameters: SqlValue[]) => SqlResult;
    /** Rows are arrays in column order. */
    executeForRawResultSync: (parameters: SqlValue[]) => SqlResult;
  };
}

export interface DatabaseService {
  /** Opens the database file, creating it only if none exists. Throws if it cannot be opened. */
  openClient: () => SqliteClient;
}
