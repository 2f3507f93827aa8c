import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { Now } from '@/domain/time';

export type Database = BaseSQLiteDatabase<'sync', { changes: number }>;

/** The first parameter of every write function. */
export interface WriteContext {
  database: Database;
  now: Now;
  generateId: () => string;
}

export type Write<Input, Output> = (context: WriteContext, input: Input) => Output;

/** Runs `write` in one synchronous transaction, which rolls back if `write` throws. */
export function runWrite<Input, Output>(
  context: WriteContext,
  write: Write<Input, Output>,
  input: Input,
): Output {
  // There is one connection, so every statement of `context.database` is inside the transaction.
  // Drizzle's transaction object is new each time, and would have no prepared queries.
  return context.database.transaction(() => write(context, input));
}
