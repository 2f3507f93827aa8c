import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import type { Database } from '@/db/database';
import { updatePreferences } from '@/db/settings';

import { loadSampleData } from '../../dev/sample-data/load-sample-data';
import { createTestApp } from '../create-test-app';
import { planScenarioArbitrary } from '../plan-scenarios/plan-arbitraries';
import { runPlanScenario } from '../plan-scenarios/run-plan-scenario';
import { createFilledApp } from './fill-every-table';
import { listColumnsByTable, readSnapshot } from './read-snapshot';
import { preferencesArbitrary, rowsArbitrary } from './row-arbitraries';
import { createRestoredApp, exportArchive } from './transfer-actions';
import { readArchiveData } from './zip-files';

const RUN_PARAMETERS = { seed: 20270108, numRuns: 15 };

function encodeValue(value: unknown) {
  if (Array.isArray(value)) {
    return JSON.stringify(value);
  }
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Uses plain SQL, so that the test does not depend on the code that Import inserts with. */
function insertRawRows(database: Database, rowsByTable: Record<string, object[]>) {
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) {
      const target = sql.raw(`"${tableName}" ("${Object.keys(row).join('", "')}")`);
      database.run(sql`insert into ${target} values ${Object.values(row).map(encodeValue)}`);
    }
  }
}

/** Returns names such as `doses.note`. */
function collectColumnNames(rowsByTable: Record<string, object[]>) {
  return Object.entries(rowsByTable).flatMap(([tableName, rows]) =>
    rows.flatMap(Object.keys).map((columnName) => `${tableName}.${columnName}`),
  );
}

function collectSchemaColumnNames(database: Database) {
  return Object.entries(listColumnsByTable(database)).flatMap(([tableName, columnNames]) =>
    columnNames.map((columnName) => `${tableName}.${columnName}`),
  );
}

it('exports every column of every table', async () => {
  const app = await createFilledApp();

  const { tables, preferences } = await readArchiveData(await exportArchive(app));

  expect(new Set(collectColumnNames({ ...tables, settings: [preferences] }))).toEqual(
    new Set(collectSchemaColumnNames(app.database)),
  );
});

it('generates random values for every column of every table', async () => {
  const { database } = await createTestApp();

  const samples = fc.sample(fc.tuple(rowsArbitrary, preferencesArbitrary), RUN_PARAMETERS);

  const columnNames = samples.flatMap(([rows, preferences]) =>
    collectColumnNames({ ...rows, settings: [preferences] }),
  );
  expect(new Set(columnNames)).toEqual(new Set(collectSchemaColumnNames(database)));
});

it('restores random rows field for field, and photos byte for byte', async () => {
  const property = fc.asyncProperty(
    rowsArbitrary,
    preferencesArbitrary,
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
    async (rows, preferences, bytes) => {
      const app = await createTestApp();
      insertRawRows(app.database, rows);
      app.commitWrite(updatePreferences, { ...preferences });
      for (const [index, { fileName }] of rows.photos.entries()) {
        app.services.fileSystem.setBytes(`/documents/photos/${fileName}`, bytes.slice(index));
      }

      const restoredApp = await createRestoredApp(app);

      expect(readSnapshot(restoredApp)).toEqual(readSnapshot(app));
    },
  );

  await fc.assert(property, RUN_PARAMETERS);
});

it('restores the states that plan edits and dose actions reach', async () => {
  const property = fc.asyncProperty(planScenarioArbitrary, async (scenario) => {
    const app = await createTestApp();
    await runPlanScenario(app, scenario);

    const restoredApp = await createRestoredApp(app);

    expect(readSnapshot(restoredApp)).toEqual(readSnapshot(app));
  });

  // These are the scenarios of the plan property test.
  await fc.assert(property, { ...RUN_PARAMETERS, numRuns: 40 });
});

it('restores names, notes and amounts at their limits', async () => {
  const app = await createTestApp();
  await loadSampleData(app.services, 'long-names');

  const restoredApp = await createRestoredApp(app);

  expect(readSnapshot(restoredApp)).toEqual(readSnapshot(app));
});
