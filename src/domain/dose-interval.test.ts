import { findDose } from '@/db/dose-queries';

import { createTestCycle, WEEKLY, type TestCycle } from '../../test/create-test-cycle';
import { findRecentTakenAt, isIntervalShort } from './dose-interval';

describe.each([
  [{ frequency: 'daily' }, '02-02T08:00', '02-01T20:00', '02-01T19:59'],
  [{ timesOfDay: ['08:00', '12:00'] }, '02-02T12:00', '02-02T10:00', '02-02T09:59'],
  [{ timesOfDay: ['08:00', '12:00'] }, '02-02T08:00', '02-01T22:00', '02-01T21:59'],
  [WEEKLY, '02-08T08:00', '02-04T20:00', '02-04T19:59'],
  [{ frequency: 'weekdays', weekdays: [1] }, '02-08T08:00', '02-04T20:00', '02-04T19:59'],
  [{ frequency: 'weekdays', weekdays: [1, 6] }, '02-08T08:00', '02-07T08:00', '02-07T07:59'],
  [{ frequency: 'timesPerWeek', timesPerWeek: 3 }, '02-03T08:00', '02-02T08:00', '02-02T07:59'],
  [
    { frequency: 'intermittent', activeDayCount: 1, inactiveDayCount: 3 },
    '02-05T08:00',
    '02-03T08:00',
    '02-03T07:59',
  ],
  [
    { frequency: 'intermittent', activeDayCount: 5, inactiveDayCount: 2 },
    '02-02T08:00',
    '02-01T20:00',
    '02-01T19:59',
  ],
])('isIntervalShort for %j and the dose of %s', (plan, doseTime, shortStart, longStart) => {
  it.each([
    [shortStart, true],
    [longStart, false],
  ])('from %s is %s', async (previousTime, expected) => {
    const cycle = await createTestCycle(plan);

    expect(isIntervalShort(`2027-${previousTime}`, cycle.getDoseAt(`2027-${doseTime}`))).toBe(
      expected,
    );
  });
});

describe('findRecentTakenAt', () => {
  function findTakenAtBefore(cycle: TestCycle, scheduledAt: string) {
    const dose = findDose(cycle.database, cycle.getDoseAt(scheduledAt).id);
    return findRecentTakenAt(dose, cycle.clock.getNow());
  }

  it.each([
    ['2027-02-01T08:00', '2027-02-07T08:05', '2027-02-07T08:05:00-05:00'],
    ['2027-02-15T08:00', '2027-02-07T08:05', '2027-02-07T08:05:00-05:00'],
    ['2027-02-01T08:00', '2027-02-08T08:30', '2027-02-08T08:30:00-05:00'],
    ['2027-02-01T08:00', '2027-02-02T08:05', null],
    ['2027-02-15T08:00', '2027-02-15T08:05', '2027-02-15T08:05:00-05:00'],
  ])(
    'for the weekly dose of 02-08, after that of %s is taken at %s, is %s',
    async (scheduledAt, takenAt, expected) => {
      const cycle = await createTestCycle(WEEKLY);
      cycle.clock.setDateTime(takenAt);

      cycle.takeDose(scheduledAt);

      expect(findTakenAtBefore(cycle, '2027-02-08T08:00')).toBe(expected);
    },
  );

  it.each([
    ['2027-02-07T11:00', '2027-02-07T12:00', '2027-02-07T11:00:00-05:00'],
    ['2027-02-09T09:00', '2027-02-09T09:00', '2027-02-09T09:00:00-05:00'],
    ['2027-02-09T09:00', '2027-02-12T21:00', '2027-02-09T09:00:00-05:00'],
    ['2027-02-09T09:00', '2027-02-12T21:01', null],
  ])(
    'for the weekly dose of 02-08, after an extra dose at %s, is at %s %s',
    async (takenAt, dateTime, expected) => {
      const cycle = await createTestCycle(WEEKLY);
      cycle.clock.setDateTime(dateTime);

      cycle.logExtraDose(takenAt);

      expect(findTakenAtBefore(cycle, '2027-02-08T08:00')).toBe(expected);
    },
  );

  it.each([
    ['2027-02-01T20:05', 'Europe/Berlin', '2027-02-01T20:05:00-05:00'],
    ['2027-02-02T03:00', 'America/Los_Angeles', null],
  ])('counts elapsed time from %s in New York to 08:00 in %s', async (takenAt, zone, expected) => {
    const cycle = await createTestCycle({ timesOfDay: ['08:00', '20:00'] });
    cycle.clock.setDateTime(takenAt);
    cycle.takeDose('2027-02-01T20:00');

    cycle.clock.setTimeZone(zone);

    expect(findTakenAtBefore(cycle, '2027-02-02T08:00')).toBe(expected);
  });

  it('selects the latest dose by instant, not by wall-clock time', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-02T08:00', 'Asia/Tokyo');
    cycle.takeDose('2027-02-01T08:00');
    cycle.clock.setDateTime('2027-02-02T07:00', 'America/New_York');

    cycle.logExtraDose('2027-02-02T07:00');

    expect(findTakenAtBefore(cycle, '2027-02-02T08:00')).toBe('2027-02-02T07:00:00-05:00');
  });
});
