import { sql } from 'drizzle-orm';

import type { TestApp } from './create-test-app';

/** Returns SQLite's plan for every statement that `runQueries` executes, prepared earlier or not. */
export function listQueryPlanSteps({ database, services }: TestApp, runQueries: () => void) {
  const { client } = services.database;
  const { beforeExecute } = client;
  const queries: string[] = [];
  client.beforeExecute = (query) => queries.push(query);
  runQueries();
  client.beforeExecute = beforeExecute;

  if (queries.length === 0) {
    throw new Error('runQueries executed no statement; expected at least one.');
  }
  return queries
    .flatMap((query) => database.all<{ detail: string }>(sql.raw(`EXPLAIN QUERY PLAN ${query}`)))
    .map(({ detail }) => detail);
}
