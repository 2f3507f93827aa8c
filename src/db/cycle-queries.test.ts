import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { createTestCycle, WEEKLY } from '../../test/create-test-cycle';
import {
  findCycle,
  findCyclePlan,
  findEndingCycle,
  hasCycles,
  listCycles,
  listCyclesWithDosesIn,
} from './cycle-queries';
import { endCycle, saveCycle } from './cycle-writes';

async function createTwoCycles() {
  const cycle = await createTestCycle();
  cycle.commitWrite(saveCycle, { plan: buildCyclePlan({ id: 'april', startDate: '2027-04-01' }) });
  return cycle;
}

it('lists the newest cycle first, each with its own last dose', async () => {
  const { database } = await createTwoCycles();

  expect(listCycles(database)).toMatchObject([
    { id: 'april', lastDoseDate: '2027-04-10' },
    { id: 'cycle-1', lastDoseDate: '2027-02-10' },
  ]);
});

it('lists only the cycles that have a dose in a range', async () => {
  const { database } = await createTwoCycles();
  const range = { startDate: '2027-02-10', endDate: '2027-03-31' };

  expect(listCyclesWithDosesIn(database, range)).toMatchObject([{ id: 'cycle-1' }]);
});

it('reports that a cycle exists', async () => {
  const { database } = await createTestCycle();

  expect(hasCycles(database)).toBe(true);
});

it.each([findCycle, findCyclePlan])('%p returns undefined for an unknown id', async (find) => {
  const { database } = await createTestCycle();

  expect(find(database, 'unknown')).toBeUndefined();
});

it('takes the last dates from the component that ends last', async () => {
  const cycle = await createTestCycle({}, { components: [{}, { ...WEEKLY, startOffsetDays: 2 }] });

  expect(cycle.getCycle()).toMatchObject({
    lastDoseDate: '2027-02-24',
    lastPlannedDate: '2027-03-02',
  });
});

it("keeps a cycle active until a dose that was moved past the plan's end", async () => {
  const cycle = await createTestCycle();
  cycle.rescheduleDose('2027-02-10T08:00', '2027-02-14T08:00');
  cycle.clock.setDateTime('2027-02-14T12:00');

  expect(cycle.getStatus()).toBe('active');
});

describe('findEndingCycle', () => {
  it.each([
    ['2027-02-06', undefined],
    ['2027-02-07', 'cycle-1'],
    ['2027-02-10', 'cycle-1'],
    ['2027-02-11', undefined],
  ])('on %s, with the last dose on 02-10, finds %s', async (today, expectedId) => {
    const { database } = await createTestCycle();

    expect(findEndingCycle(database, today)?.id).toBe(expectedId);
  });

  it('does not find a cycle that the user ended', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-03T12:00');
    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(findEndingCycle(cycle.database, '2027-02-03')).toBeUndefined();
  });
});
