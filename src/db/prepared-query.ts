import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database } from './database';

/** A select that can either run at once or be prepared. */
export interface SelectBuilder<Row> {
  all: () => Row[];
  prepare: () => { all: (placeholderValues?: Record<string, unknown>) => Row[] };
}

/**
 * Returns a function that prepares the query on its first call with a database, and then reuses
 * it. Drizzle takes several times longer to build a query's SQL than SQLite takes to run it.
 */
export function prepareOnce<Query>(
  buildQuery: (database: Database) => { prepare: () => Query },
): (database: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();

  return (database) => {
    let query = queriesByDatabase.get(database);
    if (query === undefined) {
      query = buildQuery(database).prepare();
      queriesByDatabase.set(database, query);
    }
    return query;
  };
}

/** Stands for a `DateRange`. */
export const RANGE_PLACEHOLDERS = {
  startDate: sql.placeholder('startDate'),
  endDate: sql.placeholder('endDate'),
};

/**
 * Writes the values in `expression`, which must not be user input, into the SQL. Its placeholders
 * stay bound. SQLite compiles a statement again on every run if its planner reads a bound value,
 * such as that of a `limit`.
 */
export function inlineConstants(expression: SQLWrapper | undefined): SQL {
  return sql`${expression}`.inlineParams();
}

/**
 * Like `inArray`, with the list as one JSON parameter. The SQL is then the same for every length,
 * and SQLite's limit of 32,766 parameters does not apply.
 */
export function isInJsonArray(column: SQLWrapper, jsonArray: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${jsonArray}))`;
}
