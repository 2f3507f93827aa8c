import { createTestCycle, type TestCycle } from '../../test/create-test-cycle';
import { listAmountChanges } from './amount-changes';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };
const STEPPED = { amountSteps: [{ startDayIndex: 4, amount: 500 }] };

function listChangeDates({ database }: TestCycle, range = FEBRUARY) {
  return listAmountChanges(database, range).map(({ date }) => date);
}

it('reports a step on the day of its first taken dose', async () => {
  const cycle = await createTestCycle(STEPPED);

  cycle.takeDosesUntil('2027-02-08T12:00');

  expect(listAmountChanges(cycle.database, FEBRUARY)).toEqual([
    {
      date: '2027-02-05',
      itemName: 'BPC-157',
      previous: { amount: 250, unit: 'mcg' },
      current: { amount: 500, unit: 'mcg' },
    },
  ]);
});

it('ignores a step that has no taken dose yet', async () => {
  const cycle = await createTestCycle(STEPPED);

  cycle.takeDosesUntil('2027-02-04T12:00');

  expect(listChangeDates(cycle)).toEqual([]);
});

it('compares the first day of the range with the dose before the range', async () => {
  const cycle = await createTestCycle(STEPPED);

  cycle.takeDosesUntil('2027-02-08T12:00');

  expect(listChangeDates(cycle, { ...FEBRUARY, startDate: '2027-02-05' })).toEqual(['2027-02-05']);
});

it.each([
  [0.5, ['2027-02-04']],
  [0.25, []],
])('after a plan edit from 250 mcg to %d mg reports %j', async (amount, expectedDates) => {
  const cycle = await createTestCycle();
  cycle.takeDosesUntil('2027-02-03T12:00');

  cycle.editComponent({ amount, unit: 'mg' });
  cycle.takeDosesUntil('2027-02-08T12:00');

  expect(listChangeDates(cycle)).toEqual(expectedDates);
});

it('ignores an extra dose', async () => {
  const cycle = await createTestCycle();
  cycle.takeDosesUntil('2027-02-08T12:00');

  cycle.logExtraDose('2027-02-03T15:00');

  expect(listChangeDates(cycle)).toEqual([]);
});
