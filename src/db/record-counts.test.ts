import { createTestCycle } from '../../test/create-test-cycle';
import { countRecords } from './record-counts';

it('counts only the doses that are taken', async () => {
  const cycle = await createTestCycle();
  cycle.skipDose('2027-02-02T08:00');
  cycle.takeDose('2027-02-01T08:00');

  expect(countRecords(cycle.database).takenDoseCount).toBe(1);
});

it('stops counting taken doses at 1,000', async () => {
  const cycle = await createTestCycle({
    durationDays: 365,
    timesOfDay: ['08:00', '14:00', '20:00'],
  });
  cycle.takeDosesUntil('2028-02-01T12:00');

  expect(countRecords(cycle.database).takenDoseCount).toBe(1000);
});
