import fc from 'fast-check';

import { readTables } from '@/db/all-tables';
import { mergeArchive, replaceWithArchive } from '@/db/import-writes';
import { getDoseDate, type Dose } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { getItemKey } from '@/domain/item';
import { getInjectionKey } from '@/domain/merge-dose-pairs';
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

it('gives no day fewer taken or skipped doses than this phone had', () => {
  const reducedDays = listDayCounts(isTakenOrSkipped).filter(
    (day) => day.mergedCount < day.localCount,
  );

  expect(reducedDays).toEqual([]);
});

/** Whether `merged` has the archive's `record` under another day, or as a dose that was undone. */
function isShiftedOrUndone(record: Dose, dayDoses: Dose[], merged: Tables) {
  return merged.doses.some((dose) => {
    const isSameRow = dose.id === record.id;
    const isSameInjection =
      dose.state === 'taken' && getInjectionKey(dose, 'date') === getInjectionKey(record, 'date');
    const isUndone = isSameRow && dose.editedAt !== null && !isTakenOrSkipped(dose);
    const isShifted =
      (isSameRow || isSameInjection) && isTakenOrSkipped(dose) && !dayDoses.includes(dose);
    return dose.componentId === record.componentId && (isUndone || isShifted);
  });
}

it('gives no day fewer records than the archive had taken doses, unless shifted or undone', () => {
  const reducedDays = merges.flatMap(({ archive, merged }) =>
    archive.doses.filter((dose) => {
      const mergedRecords = listDayDoses(merged, dose).filter(isTakenOrSkipped);
      const expectedRecords = listDayDoses(archive, dose)
        .filter(({ state }) => state === 'taken')
        .filter((record) => !isShiftedOrUndone(record, mergedRecords, merged));
      return mergedRecords.length < expectedRecords.length;
    }),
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
