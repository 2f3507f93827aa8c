import { createNow } from '@/domain/time';

import { createTestCycle, type TestCycle } from '../../test/create-test-cycle';
import { listDosesOnDate } from './dose-queries';
import { markDosesSkipped } from './dose-writes';
import { listPlannedReminders } from './reminders';
import { updatePreferences } from './settings';

/** Returns the wall-clock times at which the reminders fire. */
function listFiringTimes({ database, clock }: TestCycle) {
  const now = clock.getNow();
  const reminders = listPlannedReminders(database, now);
  return reminders.map(({ instant }) => createNow(instant, now.timeZone).dateTime);
}

it('plans beyond 14 days while there is room', async () => {
  const app = await createTestCycle({ frequency: 'everyNDays', everyN: 21, durationDays: 43 });

  expect(listFiringTimes(app)).toEqual([
    '2027-02-01T08:00',
    '2027-02-22T08:00',
    '2027-03-15T08:00',
  ]);
});

it('plans no notice for exactly 60 dose times', async () => {
  const { database, clock } = await createTestCycle({ durationDays: 60 });

  const reminders = listPlannedReminders(database, clock.getNow());

  expect(reminders.map(({ kind }) => kind)).toEqual(Array(60).fill('dose'));
});

it('plans the notice at the first dose time without a reminder', async () => {
  const { database, clock } = await createTestCycle({ durationDays: 365 });

  const reminders = listPlannedReminders(database, clock.getNow());

  expect(reminders.slice(60)).toEqual([
    { kind: 'notice', doseTime: '2027-04-02T08:00', instant: Date.parse('2027-04-02T12:00Z') },
  ]);
});

it('plans nothing for a component whose reminders are off', async () => {
  const app = await createTestCycle({ reminderOn: false });

  expect(listFiringTimes(app)).toEqual([]);
});

it('plans nothing in the repeated hour for a dose whose first occurrence has passed', async () => {
  const app = await createTestCycle(
    { timesOfDay: ['01:30'], durationDays: 1 },
    { startDate: '2027-11-07' },
  );

  app.clock.setInstant(Date.parse('2027-11-07T01:10-05:00'));

  expect(listFiringTimes(app)).toEqual([]);
});

it.each([
  { recordedCount: 0, expectedTimes: ['2027-02-01T08:00'] },
  { recordedCount: 1, expectedTimes: ['2027-02-01T08:00'] },
  { recordedCount: 2, expectedTimes: [] },
])(
  'plans $expectedTimes when $recordedCount of two doses at 08:00 are recorded',
  async ({ recordedCount, expectedTimes }) => {
    const components = [{ durationDays: 1 }, { durationDays: 1, catalogId: 'kpv' }];
    const app = await createTestCycle({}, { components });
    const doseIds = listDosesOnDate(app.database, '2027-02-01').map(({ id }) => id);

    app.commitWrite(markDosesSkipped, doseIds.slice(0, recordedCount));

    expect(listFiringTimes(app)).toEqual(expectedTimes);
  },
);

describe('with a lead time of 30 minutes', () => {
  it.each([
    { now: '2027-02-09T23:39', expectedTimes: ['2027-02-09T23:40'] },
    { now: '2027-02-09T23:40', expectedTimes: ['2027-02-10T00:10'] },
    { now: '2027-02-10T00:10', expectedTimes: [] },
  ])('plans $expectedTimes at $now for a dose at 00:10', async ({ now, expectedTimes }) => {
    const app = await createTestCycle(
      { timesOfDay: ['00:10'], durationDays: 1 },
      { startDate: '2027-02-10' },
    );
    app.commitWrite(updatePreferences, { reminderLeadMin: 30 });

    app.clock.setDateTime(now);

    expect(listFiringTimes(app)).toEqual(expectedTimes);
  });

  it('orders reminders by when they fire, not by dose time', async () => {
    const app = await createTestCycle({ timesOfDay: ['08:10', '08:35'], durationDays: 1 });
    app.commitWrite(updatePreferences, { reminderLeadMin: 30 });

    app.clock.setDateTime('2027-02-01T08:00');

    expect(listFiringTimes(app)).toEqual(['2027-02-01T08:05', '2027-02-01T08:10']);
  });
});
