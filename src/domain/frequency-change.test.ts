import { saveCycle } from '@/db/cycle-writes';

import { createTestCycle, type TestCycle } from '../../test/create-test-cycle';
import {
  findFrequencyChangeBlocker,
  getDefaultAnchorDate,
  isSamePattern,
} from './frequency-change';
import type { FrequencyPattern } from './schedule';

const EVERY_THIRD_DAY = { frequency: 'everyNDays' as const, everyN: 3, durationDays: 15 };
const EVERY_SECOND_DAY = { frequency: 'everyNDays' as const, everyN: 2 };
const MONDAYS = { frequency: 'weekdays' as const, weekdays: [1], durationDays: 23 };
const TUESDAYS = { frequency: 'weekdays' as const, weekdays: [2] };

function getDefaultDate(cycle: TestCycle, pattern: FrequencyPattern) {
  const previous = cycle.getSavedComponent();
  const { doses, component } = previous;
  const now = cycle.clock.getNow();
  return getDefaultAnchorDate({ previous, pattern, timesOfDay: component.timesOfDay, doses, now });
}

describe('getDefaultAnchorDate', () => {
  it('is N days after the latest taken dose', async () => {
    const cycle = await createTestCycle(EVERY_THIRD_DAY);
    cycle.takeDosesUntil('2027-02-10T12:00');

    expect(getDefaultDate(cycle, EVERY_SECOND_DAY)).toBe('2027-02-12');
  });

  it('counts from a past dose that is not logged', async () => {
    const cycle = await createTestCycle(EVERY_THIRD_DAY);
    cycle.clock.setDateTime('2027-02-10T12:00');

    expect(getDefaultDate(cycle, EVERY_SECOND_DAY)).toBe('2027-02-12');
  });

  it('counts from the date on which a late dose was taken', async () => {
    const cycle = await createTestCycle(EVERY_THIRD_DAY);
    cycle.clock.setDateTime('2027-02-11T12:00');
    cycle.takeDose('2027-02-10T08:00');

    expect(getDefaultDate(cycle, EVERY_SECOND_DAY)).toBe('2027-02-13');
  });

  it('counts from a moved dose', async () => {
    const cycle = await createTestCycle(EVERY_THIRD_DAY);
    cycle.rescheduleDose('2027-02-10T08:00', '2027-02-11T08:00');
    cycle.clock.setDateTime('2027-02-11T12:00');

    expect(getDefaultDate(cycle, EVERY_SECOND_DAY)).toBe('2027-02-13');
  });

  it.each([
    ['2027-02-12T07:00', '2027-02-12'],
    ['2027-02-12T09:00', '2027-02-13'],
  ])('at %s, is no earlier than %s', async (dateTime, expectedDate) => {
    const cycle = await createTestCycle(EVERY_THIRD_DAY);
    cycle.takeDosesUntil(dateTime);

    expect(getDefaultDate(cycle, { frequency: 'daily' })).toBe(expectedDate);
  });

  it('ignores everyN in a daily pattern', async () => {
    const cycle = await createTestCycle(EVERY_THIRD_DAY);
    cycle.takeDosesUntil('2027-02-10T12:00');

    expect(getDefaultDate(cycle, { frequency: 'daily', everyN: 3 })).toBe('2027-02-11');
  });

  it.each<FrequencyPattern>([
    TUESDAYS,
    { frequency: 'timesPerWeek', timesPerWeek: 2 },
    { frequency: 'intermittent', activeDayCount: 5, inactiveDayCount: 2 },
  ])("is the old plan's next dose date for the frequency $frequency", async (pattern) => {
    const cycle = await createTestCycle(MONDAYS);
    cycle.takeDosesUntil('2027-02-08T12:00');

    expect(getDefaultDate(cycle, pattern)).toBe('2027-02-15');
  });

  it("keeps the interval after the old plan's last dose", async () => {
    const cycle = await createTestCycle({ ...MONDAYS, durationDays: 8 });
    cycle.takeDosesUntil('2027-02-08T12:00');

    expect(getDefaultDate(cycle, TUESDAYS)).toBe('2027-02-15');
  });

  it('is the saved anchorDate while the schedule that starts there has had no dose', async () => {
    const cycle = await createTestCycle(MONDAYS);
    cycle.takeDosesUntil('2027-02-08T12:00');
    cycle.editComponent({ ...TUESDAYS, anchorDate: '2027-02-15' });

    expect(getDefaultDate(cycle, MONDAYS)).toBe('2027-02-15');
  });
});

describe('saving a new frequency without an anchorDate', () => {
  it('continues every 2 days from the last dose', async () => {
    const cycle = await createTestCycle(EVERY_THIRD_DAY);
    cycle.takeDosesUntil('2027-02-10T12:00');

    cycle.editComponent(EVERY_SECOND_DAY);

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-04', '02-07', '02-10', '02-12', '02-14']);
  });

  it("does not follow Monday's dose with one on Tuesday", async () => {
    const cycle = await createTestCycle(MONDAYS);
    cycle.takeDosesUntil('2027-02-08T12:00');

    cycle.editComponent(TUESDAYS);

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-08', '02-16', '02-23']);
  });

  it('adds no missed dose when Monday and Thursday become daily', async () => {
    const cycle = await createTestCycle({ frequency: 'weekdays', weekdays: [1, 4] });
    cycle.takeDosesUntil('2027-02-08T07:00');

    cycle.editComponent({ frequency: 'daily', weekdays: null });

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-04', '02-08', '02-09', '02-10']);
  });

  it('counts from a dose that became due while the editor was open', async () => {
    const cycle = await createTestCycle(MONDAYS);
    cycle.clock.setDateTime('2027-02-01T07:55');
    const plan = cycle.buildEditedPlan(TUESDAYS);
    cycle.clock.advanceMinutes(10);

    cycle.commitWrite(saveCycle, { plan });

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-09', '02-16', '02-23']);
  });

  it('does not count from the anchorDate of an earlier change', async () => {
    const cycle = await createTestCycle({ durationDays: 13 });
    cycle.takeDosesUntil('2027-02-01T12:00');
    cycle.editComponent({ frequency: 'everyNDays', everyN: 3, anchorDate: '2027-02-04' });
    cycle.takeDosesUntil('2027-02-07T12:00');

    cycle.editComponent({ everyN: 4 });

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-04', '02-07', '02-11']);
  });

  it('changes nothing when the same draft is saved again', async () => {
    const cycle = await createTestCycle(MONDAYS);
    cycle.takeDosesUntil('2027-02-08T12:00');
    const plan = cycle.buildEditedPlan(TUESDAYS);
    cycle.commitWrite(saveCycle, { plan });
    const savedDoses = cycle.listDoses();

    cycle.commitWrite(saveCycle, { plan });

    expect(cycle.listDoses()).toEqual(savedDoses);
  });

  it('counts from the first day of a component that has not started', async () => {
    const cycle = await createTestCycle();

    cycle.editComponent(EVERY_SECOND_DAY);

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-03', '02-05', '02-07', '02-09']);
  });
});

describe('saving a new frequency with an anchorDate', () => {
  it('starts on that date', async () => {
    const cycle = await createTestCycle(EVERY_THIRD_DAY);
    cycle.takeDosesUntil('2027-02-10T12:00');

    cycle.editComponent({ ...EVERY_SECOND_DAY, anchorDate: '2027-02-13' });

    expect(cycle.listDoseDates().slice(3)).toEqual(['02-10', '02-13', '02-15']);
  });

  it("can count today's taken dose as the first", async () => {
    const cycle = await createTestCycle(EVERY_THIRD_DAY);
    cycle.takeDosesUntil('2027-02-10T12:00');

    cycle.editComponent({ ...EVERY_SECOND_DAY, anchorDate: '2027-02-10' });

    expect(cycle.listDoseDates().slice(3)).toEqual(['02-10', '02-12', '02-14']);
  });

  it.each(['2027-02-12T08:05', '2027-02-13T00:05'])(
    'is refused at %s, when the first dose of 02-12 can no longer be generated',
    async (dateTime) => {
      const cycle = await createTestCycle(EVERY_THIRD_DAY);
      cycle.takeDosesUntil(dateTime);

      expect(() => cycle.editComponent({ ...EVERY_SECOND_DAY, anchorDate: '2027-02-12' })).toThrow(
        'anchorDate 2027-02-12 has passed',
      );
    },
  );
});

describe('a dose that blocks a frequency change', () => {
  it.each(['takeDose', 'skipDose'] as const)('is a later one after %s', async (action) => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-05T12:00');
    cycle[action]('2027-02-06T08:00');

    const blocker = findFrequencyChangeBlocker(cycle.listDoses(), cycle.clock.getNow());

    expect(blocker?.scheduledAt).toBe('2027-02-06T08:00');
  });

  it('is a moved dose that is still ahead', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-05T12:00');
    cycle.rescheduleDose('2027-02-05T08:00', '2027-02-05T20:00');

    const blocker = findFrequencyChangeBlocker(cycle.listDoses(), cycle.clock.getNow());

    expect(blocker?.scheduledAt).toBe('2027-02-05T20:00');
  });

  it('makes the save fail', async () => {
    const cycle = await createTestCycle();
    cycle.skipDose('2027-02-06T08:00');

    expect(() => cycle.editComponent(EVERY_SECOND_DAY)).toThrow('blocks a frequency change');
  });
});

describe('isSamePattern', () => {
  it('ignores the order of the weekdays', () => {
    const pattern: FrequencyPattern = { frequency: 'weekdays', weekdays: [1, 4] };

    expect(isSamePattern(pattern, { ...pattern, weekdays: [4, 1] })).toBe(true);
  });

  it('ignores the fields of other frequencies', () => {
    expect(isSamePattern({ frequency: 'daily' }, { frequency: 'daily', everyN: 3 })).toBe(true);
  });

  it.each<[FrequencyPattern, object]>([
    [EVERY_SECOND_DAY, { everyN: 3 }],
    [TUESDAYS, { weekdays: [2, 4] }],
    [{ frequency: 'timesPerWeek', timesPerWeek: 2 }, { timesPerWeek: 3 }],
    [{ frequency: 'timesPerWeek', timesPerWeek: 2 }, EVERY_SECOND_DAY],
    [{ frequency: 'intermittent', activeDayCount: 5, inactiveDayCount: 2 }, { activeDayCount: 4 }],
  ])('distinguishes %j from its change to %j', (pattern, changes) => {
    expect(isSamePattern(pattern, { ...pattern, ...changes })).toBe(false);
  });
});
