import fc from 'fast-check';

import { readTables } from '@/db/all-tables';
import { mergeArchive, replaceWithArchive } from '@/db/import-writes';
import { getDoseDate, type Dose } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { getItemKey } from '@/domain/item';
import { assertTableIntegrity } from '@/domain/table-integrity';
import type { Tables } from '@/domain/tables';

import { createTestApp } from '../create-test-app';
import { planScenarioArbitrary } from '../plan-scenarios/plan-arbitraries';
import type { PlanScenario } from '../plan-scenarios/plan-command';
import { runPlanScenario } from '../plan-scenarios/run-plan-scenario';
import { readData } from './create-phone-pair';

const RUN_PARAMETERS = { seed: 20270108, numRuns: 15 };
const SHARED_COMMAND_COUNT = 4;

/** Two phones share the start of `first`, diverge, and then one merges the data of the other. */
async function mergeDivergedApps([first, second]: [PlanScenario, PlanScenario]) {
  const [app, otherApp] = await Promise.all([createTestApp(), createTestApp()]);
  await runPlanScenario(app, { ...first, commands: first.commands.slice(0, SHARED_COMMAND_COUNT) });
  otherApp.commitWrite(replaceWithArchive, readData(app));
  const startTime = app.services.clock.getNow().dateTime;
  await runPlanScenario(app, { startTime, commands: first.commands.slice(SHARED_COMMAND_COUNT) });
  await runPlanScenario(otherApp, { startTime, commands: second.commands.slice(1) });

  const local = readTables(app.database);
  const data = readData(otherApp);
  app.commitWrite(mergeArchive, data);
  const merged = readTables(app.database);
  app.commitWrite(mergeArchive, data);
  return { local, archive: data.tables, merged, mergedTwice: readTables(app.database) };
}

let merges: Awaited<ReturnType<typeof mergeDivergedApps>>[];

beforeAll(async () => {
  const scenarioPairs = fc.sample(
    fc.tuple(planScenarioArbitrary, planScenarioArbitrary),
    RUN_PARAMETERS,
  );
  merges = await Promise.all(scenarioPairs.map(mergeDivergedApps));
});

function isTakenOrSkipped({ state }: Dose) {
  return state === 'taken' || state === 'skipped';
}

/** Returns the `plan` doses on the day of `dose`, with each moved dose in place of its original. */
function listDayDoses({ doses }: Tables, dose: Dose) {
  return doses
    .filter(({ origin, componentId }) => origin === 'plan' && componentId === dose.componentId)
    .filter((other) => getDoseDate(other) === getDoseDate(dose))
    .map((original) => doses.find(({ id }) => id === original.rescheduledToDoseId) ?? original);
}

/** Returns, for the day of each dose, how many of its doses satisfy `isCounted` on each side. */
function listDayCounts(isCounted: (dose: Dose) => boolean) {
  return merges.flatMap(({ local, archive, merged }) =>
    [...local.doses, ...archive.doses].map((dose) => ({
      localCount: listDayDoses(local, dose).filter(isCounted).length,
      archiveCount: listDayDoses(archive, dose).filter(isCounted).length,
      mergedCount: listDayDoses(merged, dose).filter(isCounted).length,
    })),
  );
}

it('gives no day more doses than either phone had', () => {
  const doubledDays = listDayCounts(() => true).filter(
    (day) => day.mergedCount > Math.max(day.localCount, day.archiveCount),
  );

  expect(doubledDays).toEqual([]);
});

/** Groups by item, because the record that replaces a dose can belong to another component. */
function groupByItemAndDate({ cycleComponents, doses }: Tables) {
  const itemKeys = new Map(cycleComponents.map((row) => [row.id, getItemKey(row)]));
  const planDoses = doses.filter(({ origin }) => origin === 'plan');
  return groupByKey(planDoses, (dose) => `${itemKeys.get(dose.componentId)} ${getDoseDate(dose)}`);
}

it('gives no day fewer doses of an item than the local plan had', () => {
  const reducedDays = merges.flatMap(({ local, merged }) => {
    const mergedGroups = groupByItemAndDate(merged);
    return [...groupByItemAndDate(local)].filter(
      ([key, doses]) => (mergedGroups.get(key) ?? []).length < doses.length,
    );
  });

  expect(reducedDays).toEqual([]);
});

it('gives no day fewer taken or skipped doses than either phone had', () => {
  const reducedDays = listDayCounts(isTakenOrSkipped).filter(
    (day) => day.mergedCount < Math.max(day.localCount, day.archiveCount),
  );

  expect(reducedDays).toEqual([]);
});

function listTakenValues({ doses }: Tables) {
  return doses
    .filter(({ state }) => state === 'taken')
    .map(({ id, actualAt, amountTaken, unit }) => ({ id, actualAt, amountTaken, unit }));
}

it('keeps the time and amount of every local dose that is taken', () => {
  for (const { local, merged } of merges) {
    expect(listTakenValues(merged)).toEqual(expect.arrayContaining(listTakenValues(local)));
  }
});

it('changes no local plan', () => {
  for (const { local, merged } of merges) {
    expect(merged.cycleComponents).toEqual(expect.arrayContaining(local.cycleComponents));
  }
});

it('leaves no dangling or chained reference', () => {
  for (const { merged } of merges) {
    expect(() => assertTableIntegrity(merged)).not.toThrow();
  }
});

it('changes nothing the second time', () => {
  for (const { merged, mergedTwice } of merges) {
    expect(mergedTwice).toEqual(merged);
  }
});
