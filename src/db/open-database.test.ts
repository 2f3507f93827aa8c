import { sql } from 'drizzle-orm';

import { buildDose } from '../../test/build-dose';
import { createTestCycle } from '../../test/create-test-cycle';
import { insertDose } from './dose-writes';
import migrations from './migrations/migrations';
import { openDatabase } from './open-database';

/** Appends a migration to the bundled ones until the end of the test. */
function appendMigration(statements: string[]) {
  const { entries } = migrations.journal;
  const lastEntry = entries[entries.length - 1];
  const entry = { ...lastEntry, idx: entries.length, when: lastEntry.when + 1 };
  jest.replaceProperty(migrations.journal, 'entries', [...entries, entry]);
  jest.replaceProperty(migrations, 'migrations', {
    ...migrations.migrations,
    [`m${String(entry.idx).padStart(4, '0')}`]: statements.join('--> statement-breakpoint'),
  });
}

afterEach(() => jest.restoreAllMocks());

it('has increasing migration timestamps, because drizzle skips an older one', () => {
  const timestamps = migrations.journal.entries.map(({ when }) => when);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
});

it('enforces foreign keys', async () => {
  const { commitWrite } = await createTestCycle();

  expect(() => commitWrite(insertDose, buildDose({ componentId: 'unknown' }))).toThrow(
    'FOREIGN KEY constraint failed',
  );
});

it('overwrites deleted content', async () => {
  const { database } = await createTestCycle();

  expect(database.get(sql`PRAGMA secure_delete`)).toEqual({ secure_delete: 1 });
});

it('keeps the data when it opens a migrated database', async () => {
  const cycle = await createTestCycle();

  await openDatabase(cycle.services.database.client);

  expect(cycle.listDoses()).toHaveLength(10);
});

it('keeps the data when a migration fails', async () => {
  const cycle = await createTestCycle();
  appendMigration(['DELETE FROM doses', 'DROP TABLE missingTable']);

  await expect(openDatabase(cycle.services.database.client)).rejects.toThrow('missingTable');
  expect(cycle.listDoses()).toHaveLength(10);
});

it('keeps the child rows when a migration rebuilds their parent table', async () => {
  const cycle = await createTestCycle();
  appendMigration([
    'CREATE TABLE newCycles AS SELECT *, 1 AS newColumn FROM cycles',
    'DROP TABLE cycles',
    'ALTER TABLE newCycles RENAME TO cycles',
  ]);

  await openDatabase(cycle.services.database.client);

  expect(cycle.database.get(sql`SELECT newColumn FROM cycles`)).toEqual({ newColumn: 1 });
  expect(cycle.listDoses()).toHaveLength(10);
});
