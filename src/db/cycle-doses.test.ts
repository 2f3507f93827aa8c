import { createTestCycle, WEEKLY, type TestCycle } from '../../test/create-test-cycle';
import {
  countCycleDoses,
  countRecordedDoses,
  countUpcomingDoses,
  findFirstDoseTime,
  findNextDoseTime,
  listBackdatedDoseIds,
  listDoseBuckets,
  listDoseTicks,
} from './cycle-doses';

describe('a cycle with a dose in every state, at 08:30 on its sixth day', () => {
  let cycle: TestCycle;

  beforeAll(async () => {
    cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-02T12:00');
    cycle.logExtraDose('2027-01-31T11:00');
    cycle.skipDose('2027-02-03T08:00');
    cycle.rescheduleDose('2027-02-04T08:00', '2027-02-11T00:00');
    cycle.clock.setDateTime('2027-02-06T08:30');
  });

  it('counts the doses by status, without the extra dose', () => {
    expect(countCycleDoses(cycle.database, cycle.cycleId, cycle.clock.getNow())).toEqual({
      taken: 2,
      skipped: 1,
      rescheduled: 1,
      missed: 1,
      planned: 6,
    });
  });

  it('counts the recorded doses that deleting it would delete', () => {
    expect(countRecordedDoses(cycle.database, cycle.cycleId)).toBe(5);
  });

  it('does not count the due dose as upcoming', () => {
    expect(countUpcomingDoses(cycle.database, cycle.cycleId, cycle.clock.getNow())).toBe(5);
  });

  it('has the due dose as its next', () => {
    const doseTime = findNextDoseTime(cycle.database, cycle.cycleId, cycle.clock.getNow());

    expect(doseTime).toBe('2027-02-06T08:00');
  });

  it('has the extra dose before its start date as its first', () => {
    expect(findFirstDoseTime(cycle.database, cycle.cycleId)).toBe('2027-01-31T11:00');
  });

  it('lists the ticks of a date range', () => {
    const range = { startDate: '2027-02-02', endDate: '2027-02-04' };

    const ticks = listDoseTicks(cycle.database, cycle.cycleId, range);

    expect(ticks.map(({ state }) => state)).toEqual(['taken', 'skipped', 'rescheduled']);
  });

  it('aggregates the doses into buckets that start at midnight', () => {
    const { database, cycleId, clock } = cycle;
    const query = { cycleId, startDate: '2027-02-01', daysPerBucket: 5, now: clock.getNow() };

    expect(listDoseBuckets(database, query)).toMatchObject([
      { centerDayIndex: 2, taken: 2, skipped: 1, rescheduled: 1, missed: 1, planned: 0 },
      { centerDayIndex: 7, planned: 5 },
      { centerDayIndex: 10, planned: 1 },
    ]);
  });

  it('contributes nothing to the counts of another cycle', () => {
    expect(countRecordedDoses(cycle.database, 'cycle-2')).toBe(0);
  });
});

it.each([
  ['2027-03-14T03:29', 0],
  ['2027-03-14T03:30', 1],
])('at %s, after a DST change, counts %i missed doses of 01:30', async (dateTime, expected) => {
  const cycle = await createTestCycle({ timesOfDay: ['01:30'] }, { startDate: '2027-03-14' });
  cycle.clock.setDateTime(dateTime);

  const counts = countCycleDoses(cycle.database, cycle.cycleId, cycle.clock.getNow());

  expect(counts.missed).toBe(expected);
});

it('centers the two-day buckets of a weekly plan on its dose days', async () => {
  const { database, cycleId, clock } = await createTestCycle(WEEKLY);
  const query = { cycleId, startDate: '2027-02-01', daysPerBucket: 2, now: clock.getNow() };

  const buckets = listDoseBuckets(database, query);

  expect(buckets.map((bucket) => bucket.centerDayIndex)).toEqual([0, 7, 14, 21]);
});

describe('listBackdatedDoseIds', () => {
  it('lists the 11 earlier doses on day 12', async () => {
    const cycle = await createTestCycle({ durationDays: 28 }, { startDate: '2027-01-20' });

    expect(listBackdatedDoseIds(cycle.database, cycle.cycleId, '2027-01-31')).toHaveLength(11);
  });

  it('omits the missed doses of a component that the user has been logging', async () => {
    const cycle = await createTestCycle({}, { components: [{}, { durationDays: 2 }] });
    cycle.takeDosesUntil('2027-02-01T12:00');

    expect(listBackdatedDoseIds(cycle.database, cycle.cycleId, '2027-02-08')).toHaveLength(2);
  });
});
