import { readTables } from '@/db/all-tables';
import { endCycle } from '@/db/cycle-writes';

import {
  createTestCycle,
  requireValue,
  WEEKLY,
  type TestCycle,
} from '../../test/create-test-cycle';
import { copyCyclePlan } from './cycle';
import { shiftLaterDoses } from './dose-follow-ups';
import { pauseComponent, resumeComponent } from './pause';
import { generateDoses } from './schedule';

const REPEAT_START_DATE = '2027-06-02';

function repeatCycle(cycle: TestCycle) {
  return copyCyclePlan({
    plan: cycle.getPlan(),
    doses: readTables(cycle.database).doses,
    startDate: REPEAT_START_DATE,
    generateId: cycle.services.generateId,
  });
}

function repeatComponent(cycle: TestCycle) {
  return requireValue(repeatCycle(cycle).components[0]);
}

function listRepeatedAmounts(cycle: TestCycle) {
  return generateDoses(REPEAT_START_DATE, repeatComponent(cycle)).map((dose) => dose.plannedAmount);
}

function pauseTenDays(cycle: TestCycle) {
  const range = { startDate: '2027-02-04', endDate: '2027-02-13' };
  const context = { startDate: '2027-02-01', now: cycle.clock.getNow() };
  cycle.editComponent(
    pauseComponent(cycle.getComponent(), { ...range, keepsDoseCount: true }, context),
  );
}

function takeLateAndShift(cycle: TestCycle, scheduledAt: string, takenAt: string) {
  cycle.clock.setDateTime(takenAt);
  cycle.takeDose(scheduledAt);
  const lateDose = cycle.getDoseAt(scheduledAt);
  cycle.editComponent(
    requireValue(shiftLaterDoses(cycle.getSavedComponent(), lateDose, cycle.clock.getNow())),
  );
}

describe('the copy of a component', () => {
  it('has the dose count of a paused source', async () => {
    const cycle = await createTestCycle({ durationDays: 56, timesOfDay: ['08:00', '20:00'] });

    pauseTenDays(cycle);

    expect(listRepeatedAmounts(cycle)).toHaveLength(112);
  });

  it.each(['2027-02-01', '2027-02-03'])(
    'has the 56 days of a weekday source from %s that was paused and resumed',
    async (startDate) => {
      const cycle = await createTestCycle(
        { frequency: 'weekdays', weekdays: [1, 4], durationDays: 56 },
        { startDate },
      );
      const getContext = () => ({ startDate, now: cycle.clock.getNow() });
      const pause = { startDate: '2027-02-25', endDate: '2027-03-06', keepsDoseCount: true };
      cycle.editComponent(pauseComponent(cycle.getComponent(), pause, getContext()));
      cycle.takeDosesUntil('2027-03-02T14:00');

      cycle.editComponent(resumeComponent(cycle.getComponent(), getContext()));

      expect(repeatComponent(cycle).durationDays).toBe(56);
    },
  );

  it('has the dose count of a source that starts on another weekday', async () => {
    const cycle = await createTestCycle({ frequency: 'weekdays', weekdays: [4], durationDays: 10 });

    expect(listRepeatedAmounts(cycle)).toHaveLength(1);
  });

  it('starts a step at the same dose when the copy starts on another weekday', async () => {
    const cycle = await createTestCycle({
      frequency: 'weekdays',
      weekdays: [1, 5],
      durationDays: 14,
      amountSteps: [{ startDayIndex: 7, amount: 500 }],
    });

    pauseTenDays(cycle);

    expect(listRepeatedAmounts(cycle)).toEqual([250, 250, 500, 500]);
  });

  it('starts a step at the same dose as a shifted source', async () => {
    const cycle = await createTestCycle({
      ...WEEKLY,
      amountSteps: [{ startDayIndex: 14, amount: 500 }],
    });

    takeLateAndShift(cycle, '2027-02-08T08:00', '2027-02-10T09:00');

    expect(listRepeatedAmounts(cycle)).toEqual([250, 250, 500, 500]);
  });

  it('starts no step early after a change to a shorter interval', async () => {
    const cycle = await createTestCycle({
      ...WEEKLY,
      durationDays: 56,
      amountSteps: [{ startDayIndex: 28, amount: 500 }],
    });
    cycle.takeDosesUntil('2027-03-08T12:00');

    cycle.editComponent({ everyN: 3 });

    expect(repeatComponent(cycle).amountSteps).toEqual([{ startDayIndex: 28, amount: 500 }]);
  });

  it('omits the gap of a source that was extended after its end', async () => {
    const cycle = await createTestCycle({ durationDays: 10 });
    cycle.takeDosesUntil('2027-02-20T12:00');

    cycle.editComponent({ durationDays: 27 });

    expect(repeatComponent(cycle).durationDays).toBe(17);
  });

  it('keeps the duration of a source that was never paused or shifted', async () => {
    const cycle = await createTestCycle({ ...WEEKLY, durationDays: 25 });

    expect(repeatComponent(cycle).durationDays).toBe(25);
  });

  it('has the planned duration of a paused source that was ended early', async () => {
    const cycle = await createTestCycle({ durationDays: 56 });
    pauseTenDays(cycle);
    cycle.takeDosesUntil('2027-02-20T12:00');

    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(repeatComponent(cycle).durationDays).toBe(56);
  });

  it.each([
    [{ durationDays: 28 }, WEEKLY],
    [WEEKLY, { frequency: 'daily', everyN: null } as const],
  ])('keeps the duration after %j changes to %j', async (overrides, changes) => {
    const cycle = await createTestCycle(overrides);
    cycle.takeDosesUntil('2027-02-10T12:00');

    cycle.editComponent(changes);

    expect(repeatComponent(cycle).durationDays).toBe(28);
  });
});

describe('a source that was either shifted or changed to every N days', () => {
  it('gains no dose from two daily doses before a weekly plan', async () => {
    const cycle = await createTestCycle({ durationDays: 28 });
    cycle.takeDosesUntil('2027-02-02T12:00');

    cycle.editComponent(WEEKLY);

    expect(listRepeatedAmounts(cycle)).toHaveLength(4);
  });

  it.each([
    [500, 30],
    [100, 24],
  ])(
    'starts a step from 250 to %i, planned for day 28, on day %i',
    async (amount, expectedIndex) => {
      const amountSteps = [{ startDayIndex: 28, amount }];
      const cycle = await createTestCycle({ ...WEEKLY, durationDays: 56, amountSteps });
      cycle.takeDosesUntil('2027-02-08T12:00');

      cycle.editComponent({ everyN: 3 });

      expect(repeatComponent(cycle).amountSteps).toEqual([
        { startDayIndex: expectedIndex, amount },
      ]);
    },
  );

  it('raises no amount early after a change that follows the first dose', async () => {
    const amountSteps = [{ startDayIndex: 14, amount: 500 }];
    const cycle = await createTestCycle({ ...WEEKLY, amountSteps });
    cycle.takeDosesUntil('2027-02-06T12:00');

    cycle.editComponent({ everyN: 2 });

    expect(repeatComponent(cycle).amountSteps).toEqual(amountSteps);
  });

  it('gains no dose from shifts after each of its first three doses', async () => {
    const cycle = await createTestCycle(WEEKLY);

    takeLateAndShift(cycle, '2027-02-01T08:00', '2027-02-04T09:00');
    takeLateAndShift(cycle, '2027-02-11T08:00', '2027-02-14T09:00');
    takeLateAndShift(cycle, '2027-02-21T08:00', '2027-02-24T09:00');

    expect(listRepeatedAmounts(cycle)).toHaveLength(4);
  });
});

describe('the copy of two consecutive components of one item', () => {
  it.each(['2027-02-09', '2027-02-21'])('is weekly again after a shift to %s', async (date) => {
    const components = [WEEKLY, { ...WEEKLY, startOffsetDays: 28, durationDays: 7 }];
    const cycle = await createTestCycle({}, { components });
    cycle.takeDosesUntil('2027-02-08T12:00');
    cycle.editComponent(cycle.draftShift(date));

    const copy = repeatCycle(cycle);

    const dates = copy.components
      .flatMap((component) => generateDoses(REPEAT_START_DATE, component))
      .map(({ scheduledAt }) => scheduledAt.slice(5, 10));
    expect(dates).toEqual(['06-02', '06-09', '06-16', '06-23', '06-30']);
  });
});
