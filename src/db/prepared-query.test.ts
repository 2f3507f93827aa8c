import { eq, sql } from 'drizzle-orm';

import { MAX_STATEMENT_COUNT } from '@/services/statement-cache';

import { createTestApp } from '../../test/create-test-app';
import { createTestCycle } from '../../test/create-test-cycle';
import { insertTables, readTables, resetTables } from './all-tables';
import { compactDatabase, deleteAllRows } from './clear-writes';
import type { Database, WriteContext } from './database';
import { prepareOnce } from './prepared-query';
import { cycles } from './schema/cycles';

const getCycleQuery = prepareOnce((database) =>
  database
    .select()
    .from(cycles)
    .where(eq(cycles.id, sql.placeholder('cycleId'))),
);

const getRenameQuery = prepareOnce((database) => database.update(cycles).set({ name: 'Summer' }));

function findCycleName(database: Database, cycleId = 'cycle-1') {
  return getCycleQuery(database).get({ cycleId })?.name;
}

/** Returns an app with the cycle "Winter", in which `getCycleQuery` has already run. */
async function createPreparedApp() {
  const app = await createTestCycle({}, { name: 'Winter' });
  findCycleName(app.database);
  return app;
}

it('reuses the query inside a write', async () => {
  const { database, commitWrite } = await createPreparedApp();

  const query = commitWrite((context) => getCycleQuery(context.database), undefined);

  expect(query).toBe(getCycleQuery(database));
});

it('binds new values on each run', async () => {
  const { database } = await createPreparedApp();

  expect(findCycleName(database, 'cycle-2')).toBeUndefined();
});

it('prepares the query for each database', async () => {
  await createPreparedApp();

  const { database } = await createTestApp();

  expect(findCycleName(database)).toBeUndefined();
});

it('reads the uncommitted changes of a write', async () => {
  const { commitWrite } = await createPreparedApp();

  const name = commitWrite(({ database }) => {
    getRenameQuery(database).run();
    return findCycleName(database);
  }, undefined);

  expect(name).toBe('Summer');
});

it('rolls back a statement that was prepared before the failed write', async () => {
  const { database, commitWrite } = await createPreparedApp();
  getRenameQuery(database);

  function renameAndThrow(context: WriteContext) {
    getRenameQuery(context.database).run();
    throw new Error('Injected failure.');
  }

  expect(() => commitWrite(renameAndThrow, undefined)).toThrow('Injected failure.');
  expect(findCycleName(database)).toBe('Winter');
});

it('runs after the statement cache has evicted its statement', async () => {
  const { database } = await createPreparedApp();

  for (let index = 0; index < MAX_STATEMENT_COUNT; index += 1) {
    database.run(sql.raw(`select ${index}`));
  }

  expect(findCycleName(database)).toBe('Winter');
});

it('finds nothing after all data is cleared', async () => {
  const { database, services, commitWrite } = await createPreparedApp();

  commitWrite(deleteAllRows, services.locale.getLocale());
  compactDatabase(database);

  expect(findCycleName(database)).toBeUndefined();
});

it('reads the imported rows after the tables are replaced', async () => {
  const { database } = await createPreparedApp();
  const source = await createTestCycle({}, { name: 'Spring' });

  resetTables(database);
  insertTables(database, readTables(source.database));

  expect(findCycleName(database)).toBe('Spring');
});
