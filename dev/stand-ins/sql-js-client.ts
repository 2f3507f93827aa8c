import type { Database as SqlJsDatabase, Statement } from 'sql.js';

import type { SqliteClient, SqlResult, SqlValue } from '@/services/database-service';
import { createStatementCache } from '@/services/statement-cache';

import { ListenerSet } from './listener-set';

const PRAGMA_ASSIGNMENT_PATTERN = /^pragma \w+ ?=/i;
const SELECT_PATTERN = /^select/i;

/** Lets drizzle's Expo driver run on sql.js, so that rows are mapped as they are on a phone. */
export class SqlJsClient implements SqliteClient {
  private readonly database: SqlJsDatabase;
  private readonly pragmaAssignments: string[] = [];
  private readonly writeListeners = new ListenerSet();
  private readonly statementCache = createStatementCache(
    (query) => this.database.prepare(query),
    (statement) => statement.free(),
  );

  /** Called before each statement. An error that it throws fails the statement. */
  beforeExecute: ((query: string) => void) | null = null;

  constructor(database: SqlJsDatabase) {
    this.database = database;
  }

  prepareSync: SqliteClient['prepareSync'] = (query) => ({
    executeSync: (parameters) =>
      this.executeQuery(query, parameters, (statement) => statement.getAsObject()),
    executeForRawResultSync: (parameters) =>
      this.executeQuery(query, parameters, (statement) => statement.get()),
  });

  /** Calls the listener after each statement other than SELECT, inside its transaction. */
  addWriteListener = this.writeListeners.addListener;

  /** Returns the database file. It must not be called inside a transaction. */
  exportBytes(): Uint8Array {
    // `export` reopens the connection, which frees every statement and resets the pragmas.
    this.statementCache.finalizeAllStatements();
    const bytes = this.database.export();
    for (const assignment of this.pragmaAssignments) {
      this.database.run(assignment);
    }
    return bytes;
  }

  /** Releases the WebAssembly memory, which the garbage collector cannot. */
  close(): void {
    this.statementCache.finalizeAllStatements();
    this.database.close();
  }

  /** Every statement runs through this method, which the screen benchmark wraps to time it. */
  executeQuery(
    query: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => unknown,
  ): SqlResult {
    this.beforeExecute?.(query);

    const statement = this.statementCache.getStatement(query);
    const rows: unknown[] = [];
    statement.bind(parameters);
    while (statement.step()) {
      rows.push(readRow(statement));
    }

    if (PRAGMA_ASSIGNMENT_PATTERN.test(query)) {
      this.pragmaAssignments.push(query);
    }
    if (!SELECT_PATTERN.test(query)) {
      this.writeListeners.notifyListeners();
    }
    return {
      changes: this.database.getRowsModified(),
      getAllSync: () => rows,
      getFirstSync: () => rows[0],
    };
  }
}
