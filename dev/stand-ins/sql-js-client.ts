import type { Database as SqlJsDatabase, Statement } from 'sql.js';

import type { SqliteClient, SqlResult, SqlValue } from '@/services/database-service';

/** Lets drizzle's Expo driver run on sql.js, so that rows are mapped as they are on a phone. */
export function createSqlJsClient(database: SqlJsDatabase): SqliteClient {
  function executeQuery(
    query: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => unknown,
  ): SqlResult {
    const statement = database.prepare(query, parameters);
    const rows: unknown[] = [];
    try {
      while (statement.step()) {
        rows.push(readRow(statement));
      }
    } finally {
      statement.free();
    }
    return {
      changes: database.getRowsModified(),
      getAllSync: () => rows,
      getFirstSync: () => rows[0],
    };
  }

  return {
    prepareSync: (query) => ({
      executeSync: (parameters) =>
        executeQuery(query, parameters, (statement) => statement.getAsObject()),
      executeForRawResultSync: (parameters) =>
        executeQuery(query, parameters, (statement) => statement.get()),
    }),
  };
}
