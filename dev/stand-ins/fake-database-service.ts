import type { Database as SqlJsDatabase } from 'sql.js';

import type { DatabaseService, SqliteClient } from '@/services/database-service';

import type { FailureInjector } from './failure-injector';
import { SqlJsClient } from './sql-js-client';

export class FakeDatabaseService implements DatabaseService {
  readonly client: SqlJsClient;
  /** While false, `openClient` throws. */
  isAvailable = true;

  constructor(database: SqlJsDatabase, failures: FailureInjector) {
    this.client = new SqlJsClient(database);
    this.client.beforeExecute = (query) => {
      // SQLite discards an open transaction even when the process is killed.
      if (!query.startsWith('rollback')) {
        failures.recordOperation(query);
      }
    };
  }

  openClient = (): SqliteClient => {
    if (!this.isAvailable) {
      throw new Error('Cannot open the database: isAvailable is false.');
    }
    return this.client;
  };
}
