import { createTestCycle, type TestCycle } from '../../test/create-test-cycle';
import { endCycle } from './cycle-writes';
import { listComponentSummaries } from './summary-doses';

function listSummaries({ database, getCycle, clock }: TestCycle) {
  return listComponentSummaries(database, getCycle(), clock.getNow());
}

it('counts the taken, skipped and missed doses of each component', async () => {
  const cycle = await createTestCycle({}, { components: [{}, { catalogId: 'kpv' }] });
  cycle.takeDosesUntil('2027-02-08T12:00');
  cycle.clock.setDateTime('2027-02-20T12:00');
  cycle.skipDose('2027-02-09T08:00');

  expect(listSummaries(cycle).map(({ counts }) => counts)).toEqual([
    { taken: 8, skipped: 1, missed: 1 },
    { taken: 0, skipped: 0, missed: 10 },
  ]);
});

it('counts the doses at the first and last minute of the cycle', async () => {
  const cycle = await createTestCycle({ timesOfDay: ['00:00', '23:59'] });
  cycle.takeDosesUntil('2027-02-11T12:00');

  expect(listSummaries(cycle)[0].counts.taken).toBe(20);
});

it('does not count a dose as missed within its due period', async () => {
  const cycle = await createTestCycle();
  cycle.clock.setDateTime('2027-02-01T08:30');

  expect(listSummaries(cycle)[0].counts).toEqual({ taken: 0, skipped: 0, missed: 0 });
});

it.each([
  ['within the cycle', '2027-02-01T20:00'],
  ['before the start date', '2027-01-31T20:00'],
])('counts a dose that was moved to a time %s once', async (_description, movedTime) => {
  const cycle = await createTestCycle();
  cycle.rescheduleDose('2027-02-01T08:00', movedTime);
  cycle.takeDosesUntil('2027-02-01T22:00');

  expect(listSummaries(cycle)[0]).toMatchObject({
    counts: { taken: 1, skipped: 0, missed: 0 },
    takenTotals: [{ amount: 250, unit: 'mcg' }],
  });
});

it('keeps an extra dose out of the count and total of the plan', async () => {
  const cycle = await createTestCycle();
  cycle.takeDosesUntil('2027-02-02T12:00');
  cycle.logExtraDose('2027-02-02T11:00');

  expect(listSummaries(cycle)[0]).toMatchObject({
    counts: { taken: 2 },
    takenTotals: [{ amount: 500, unit: 'mcg' }],
    extraTotals: [{ amount: 100, unit: 'mcg' }],
  });
});

it('adds the amounts taken, not the amounts planned', async () => {
  const cycle = await createTestCycle();
  cycle.takeDosesUntil('2027-02-02T12:00');
  cycle.recordAmount('2027-02-02T08:00', 100);

  expect(listSummaries(cycle)[0].takenTotals).toEqual([{ amount: 350, unit: 'mcg' }]);
});

it('has two totals after the unit changed from mcg to IU', async () => {
  const cycle = await createTestCycle();
  cycle.takeDosesUntil('2027-02-02T12:00');
  cycle.editComponent({ amount: 2, unit: 'IU' });
  cycle.takeDosesUntil('2027-02-05T12:00');

  expect(listSummaries(cycle)[0].takenTotals).toEqual([
    { amount: 500, unit: 'mcg' },
    { amount: 6, unit: 'IU' },
  ]);
});

it('counts no missed dose after the cycle was ended', async () => {
  const cycle = await createTestCycle();
  cycle.takeDosesUntil('2027-02-03T12:00');
  cycle.commitWrite(endCycle, cycle.cycleId);
  cycle.clock.setDateTime('2027-03-01T12:00');

  expect(listSummaries(cycle)[0].counts).toEqual({ taken: 3, skipped: 0, missed: 0 });
});

it('lists a component that was stopped before its first dose', async () => {
  const cycle = await createTestCycle();
  cycle.commitWrite(endCycle, cycle.cycleId);

  expect(listSummaries(cycle)).toMatchObject([{ counts: { taken: 0 }, takenTotals: [] }]);
});
