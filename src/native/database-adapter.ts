import {
  defaultDatabaseDirectory,
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type {
  DatabaseService,
  SqliteClient,
  SqlResult,
  SqlValue,
} from '@/services/database-service';
import { createStatementCache } from '@/services/statement-cache';

import { createDirectoryWithoutBackup } from './directories';

const DATABASE_FILE_NAME = 'planner.db';

// iOS binds text as a C string, which would drop everything after a NUL.
function removeNulCharacters(parameters: SqlValue[]): SqlValue[] {
  return parameters.map((value) =>
    typeof value === 'string' ? value.replaceAll('\0', '') : value,
  );
}

function createClient(database: SQLiteDatabase): SqliteClient {
  const statementCache = createStatementCache(
    (query) => database.prepareSync(query),
    (statement) => statement.finalizeSync(),
  );

  function executeQuery(
    query: string,
    executeStatement: (statement: SQLiteStatement) => SqlResult,
  ): SqlResult {
    try {
      const result = executeStatement(statementCache.getStatement(query));
      // A statement with unread rows holds a read lock, which blocks VACUUM and checkpoints.
      const rows = result.getAllSync();
      return { changes: result.changes, getAllSync: () => rows, getFirstSync: () => rows[0] };
    } catch (error) {
      // Finalizing a failed statement throws its error again. If it stayed in the cache, that
      // would happen while preparing the ROLLBACK, and the transaction would stay open.
      statementCache.finalizeStatement(query);
      throw error;
    }
  }

  return {
    prepareSync: (query) => ({
      executeSync: (parameters) =>
        executeQuery(query, (statement) => statement.executeSync(removeNulCharacters(parameters))),
      executeForRawResultSync: (parameters) =>
        executeQuery(query, (statement) =>
          statement.executeForRawResultSync(removeNulCharacters(parameters)),
        ),
    }),
  };
}

export function createDatabaseAdapter(): DatabaseService {
  return {
    openClient: () => {
      createDirectoryWithoutBackup(defaultDatabaseDirectory as string);
      return createClient(openDatabaseSync(DATABASE_FILE_NAME));
    },
  };
}
