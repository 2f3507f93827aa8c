import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import type { Write } from '@/db/database';
import { addMinutes } from '@/domain/dates';
import { INITIAL_ENTITLEMENT } from '@/domain/entitlement';
import { convertToTimestamp } from '@/domain/time';
import { PurchaseRequiredError, runGuardedWrite } from '@/workflows/run-guarded-write';

import { createTestApp } from '../create-test-app';
import { planScenarioArbitrary } from './plan-arbitraries';
import type { PlanCommand, PlanScenario } from './plan-command';
import { runPlanScenario } from './run-plan-scenario';

const RUN_PARAMETERS = { seed: 20270108, numRuns: 20 };
const TRIAL_MS = 336 * 3_600_000;
/** The trial ends one day into each scenario. */
const ELAPSED_TRIAL_MINUTES = 13 * 1440;
const ALLOWED_TYPES: PlanCommand['type'][] = [
  'endCycle',
  'deleteExtraDose',
  'closeVial',
  'deleteVial',
];

/** Returns each command that ran after the trial, with whether it changed any row. */
async function runUntilAfterTrial(scenario: PlanScenario) {
  const { database, services } = await createTestApp();
  const trialStartTime = addMinutes(scenario.startTime, -ELAPSED_TRIAL_MINUTES);
  const trialStartedAt = convertToTimestamp(trialStartTime, 'America/New_York');
  const entitlement = { ...INITIAL_ENTITLEMENT, trialStartedAt };
  const countRowChanges = () => database.get(sql`select total_changes() as total`).total;

  function commitWrite(write: Write<unknown, unknown>, input: unknown) {
    const { clock, generateId } = services;
    try {
      runGuardedWrite({ database, now: clock.getNow(), generateId, entitlement }, write, input);
    } catch (error) {
      if (!(error instanceof PurchaseRequiredError)) {
        throw error;
      }
    }
  }

  const results: { type: PlanCommand['type']; hasChangedRows: boolean }[] = [];
  let previousChangeCount = 0;
  await runPlanScenario({ database, services, commitWrite }, scenario, ({ type }, outcome) => {
    const changeCount = countRowChanges();
    const isAfterTrial = services.clock.getNow().instant >= Date.parse(trialStartedAt) + TRIAL_MS;
    if (isAfterTrial && outcome !== 'unavailable') {
      results.push({ type, hasChangedRows: changeCount > previousChangeCount });
    }
    previousChangeCount = changeCount;
  });
  return results;
}

it('lets only ending a cycle and deleting change the database after the trial', async () => {
  const property = fc.asyncProperty(planScenarioArbitrary, async (scenario) => {
    const results = await runUntilAfterTrial(scenario);

    const blockedResults = results.filter(({ type }) => !ALLOWED_TYPES.includes(type));
    expect(blockedResults.filter(({ hasChangedRows }) => hasChangedRows)).toEqual([]);
  });

  await fc.assert(property, RUN_PARAMETERS);
});

it('generates scenarios that attempt dose actions and plan edits after the trial', async () => {
  const scenarios = fc.sample(planScenarioArbitrary, RUN_PARAMETERS);

  const results = (await Promise.all(scenarios.map(runUntilAfterTrial))).flat();

  expect(results.map(({ type }) => type)).toEqual(
    expect.arrayContaining([
      ...['takeDose', 'skipDose', 'rescheduleDose', 'undoDose', 'correctAmount', 'logExtraDose'],
      ...['editComponent', 'pauseComponent', 'removeComponent', 'moveStartDate'],
    ]),
  );
});
