import { endCycle } from '@/db/cycle-writes';
import { loadSavedComponent } from '@/db/plan-edits';

import type { ComponentOverrides } from '../../dev/sample-data/plan-builders';
import { createTestCycle, WEEKLY, type TestCycle } from '../../test/create-test-cycle';
import { getRepeatStartDate } from './repeat-start';

const FIVE_ON_TWO_OFF: ComponentOverrides = {
  frequency: 'intermittent',
  activeDayCount: 5,
  inactiveDayCount: 2,
};

function getStartDate(cycle: TestCycle) {
  const plan = cycle.getPlan();
  const savedComponents = plan.components.map((component) =>
    loadSavedComponent(cycle.database, plan, component),
  );
  return getRepeatStartDate(cycle.getCycle(), savedComponents, cycle.clock.getNow());
}

describe('getRepeatStartDate', () => {
  it.each([
    [WEEKLY, '2027-03-01'],
    [{ frequency: 'weekdays', weekdays: [5], durationDays: 28 }, '2027-03-01'],
    [{ ...WEEKLY, startOffsetDays: 7, durationDays: 22 }, '2027-03-02'],
  ])('is the day after the end of %j', async (overrides, expectedDate) => {
    const cycle = await createTestCycle(overrides);

    expect(getStartDate(cycle)).toBe(expectedDate);
  });

  it('is a week after a weekly dose on the last day', async () => {
    const cycle = await createTestCycle({ ...WEEKLY, durationDays: 22 });

    expect(getStartDate(cycle)).toBe('2027-03-01');
  });

  it("is a week after the last dose of the item's later component", async () => {
    const components = [WEEKLY, { ...WEEKLY, startOffsetDays: 28, durationDays: 8 }];
    const cycle = await createTestCycle({}, { components });

    expect(getStartDate(cycle)).toBe('2027-03-15');
  });

  it('is a week after the last dose of a later component that has one set weekday', async () => {
    const mondays: ComponentOverrides = { frequency: 'weekdays', weekdays: [1] };
    const components = [WEEKLY, { ...mondays, startOffsetDays: 28, durationDays: 8 }];
    const cycle = await createTestCycle({}, { components });

    expect(getStartDate(cycle)).toBe('2027-03-15');
  });

  it.each([WEEKLY, FIVE_ON_TWO_OFF])(
    'keeps the interval of %j after the cycle is ended',
    async (overrides) => {
      const cycle = await createTestCycle(overrides);
      cycle.takeDosesUntil('2027-02-05T12:00');

      cycle.commitWrite(endCycle, cycle.cycleId);

      expect(getStartDate(cycle)).toBe('2027-02-08');
    },
  );

  it('counts from the date on which a late last dose was taken', async () => {
    const cycle = await createTestCycle(WEEKLY);
    cycle.clock.setDateTime('2027-02-27T12:00');

    cycle.takeDose('2027-02-22T08:00');

    expect(getStartDate(cycle)).toBe('2027-03-06');
  });

  it('is today once the interval has elapsed', async () => {
    const cycle = await createTestCycle(WEEKLY);

    cycle.clock.setDateTime('2027-04-01T07:00');

    expect(getStartDate(cycle)).toBe('2027-04-01');
  });

  it('is tomorrow once the first time of today has passed', async () => {
    const cycle = await createTestCycle(WEEKLY);

    cycle.clock.setDateTime('2027-04-01T10:00');

    expect(getStartDate(cycle)).toBe('2027-04-02');
  });
});
