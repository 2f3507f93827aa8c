import { listPlanEdits } from '@/db/plan-edits';
import type { CyclePlan } from '@/domain/cycle';

import { buildCyclePlan } from '../../../dev/sample-data/plan-builders';
import { createTestCycle, WEEKLY, type TestCycle } from '../../../test/create-test-cycle';
import { findRecentTakenTime } from './recent-taken-time';

function findTimeForPlan({ database, clock }: TestCycle, plan: CyclePlan) {
  const [edit] = listPlanEdits(database, plan, clock.getNow());
  return findRecentTakenTime(database, edit, clock.getNow());
}

it.each([
  [7, '2027-02-03T09:00', undefined],
  [7, '2027-02-06T09:00', '2027-02-06T09:00'],
  [60, '2027-03-30T09:00', '2027-03-30T09:00'],
])(
  'with everyN %i and the first dose taken at %s returns %s',
  async (everyN, takenAt, expectedTime) => {
    const cycle = await createTestCycle({ ...WEEKLY, everyN, durationDays: 90 });
    cycle.clock.setDateTime(takenAt);
    cycle.takeDose('2027-02-01T08:00');

    expect(findTimeForPlan(cycle, cycle.buildEditedPlan({ amount: 300 }))).toBe(expectedTime);
  },
);

it('returns nothing between two doses of a day that are taken as planned', async () => {
  const cycle = await createTestCycle({ timesOfDay: ['08:00', '12:00'] });
  cycle.takeDosesUntil('2027-02-01T09:00');

  expect(findTimeForPlan(cycle, cycle.buildEditedPlan({ amount: 300 }))).toBeUndefined();
});

it("compares a moved dose with its original's interval", async () => {
  const cycle = await createTestCycle(WEEKLY);
  cycle.takeDosesUntil('2027-02-01T09:00');
  cycle.rescheduleDose('2027-02-08T08:00', '2027-02-03T10:00');

  expect(findTimeForPlan(cycle, cycle.buildEditedPlan({ amount: 300 }))).toBe('2027-02-01T08:00');
});

it("returns another component's dose for an added component of the same item", async () => {
  const cycle = await createTestCycle({ ...WEEKLY, durationDays: 1 });
  cycle.takeDosesUntil('2027-02-01T09:00');
  const plan = buildCyclePlan({
    components: [
      { ...WEEKLY, durationDays: 1 },
      { ...WEEKLY, startOffsetDays: 2 },
    ],
  });

  expect(findTimeForPlan(cycle, plan)).toBe('2027-02-01T08:00');
});
