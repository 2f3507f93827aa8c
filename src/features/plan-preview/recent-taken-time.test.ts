import { saveBlend } from '@/db/blends';
import type { CyclePlan } from '@/domain/cycle';

import { buildComponent, buildCyclePlan } from '../../../dev/sample-data/plan-builders';
import {
  createTestCycle,
  requireValue,
  WEEKLY,
  type TestCycle,
} from '../../../test/create-test-cycle';
import { parseIngredients } from '../../../test/vial-builders';
import { getPlanPreviewWithGaps } from './plan-preview-query';

/** Returns the result of `findRecentTakenTime` for the last component of `plan`. */
function findTimeForPlan({ database, clock }: TestCycle, plan: CyclePlan) {
  const preview = getPlanPreviewWithGaps(database, plan, clock.getNow());
  return preview.recentTakenTimesByComponentId.get(requireValue(plan.components.at(-1)).id);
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

it("returns the old recipe's dose for a component with the blend's new recipe", async () => {
  const cycle = await createTestCycle(WEEKLY);
  const blend = { id: 'blend-1', name: 'Night', ingredients: parseIngredients('5 mg') };
  const item = { catalogId: null, blendId: blend.id, itemName: blend.name };
  cycle.commitWrite(saveBlend, blend);
  cycle.editComponent(item);
  cycle.takeDosesUntil('2027-02-01T09:00');
  const blendId = cycle.commitWrite(saveBlend, { ...blend, ingredients: parseIngredients('8 mg') });
  const added = buildComponent({ ...WEEKLY, ...item, id: 'added', blendId, startOffsetDays: 1 });
  const plan = { ...cycle.getPlan(), components: [added] };

  expect(findTimeForPlan(cycle, plan)).toBe('2027-02-01T08:00');
});
