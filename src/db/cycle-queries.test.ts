import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { createTestCycle, WEEKLY } from '../../test/create-test-cycle';
import {
  findCycle,
  findCyclePlan,
  findEndingCycle,
  getCycleOverview,
  hasCycles,
  listArchivedCycles,
  listCycles,
  listCyclesWithDosesIn,
} from './cycle-queries';
import { archiveCycle, endCycle, saveCycle } from './cycle-writes';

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

it('lists only the archived cycles', async () => {
  const { database, commitWrite } = await createTwoCycles();

  commitWrite(archiveCycle, 'april');

  expect(listArchivedCycles(database)).toMatchObject([{ id: 'april' }]);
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

describe('getCycleOverview', () => {
  /** Each cycle has doses on the first ten days of its month, from February to July. */
  async function createMonthlyCycles() {
    const app = await createTestCycle();
    for (const month of ['03', '04', '05', '06', '07']) {
      const plan = buildCyclePlan({ id: `month-${month}`, startDate: `2027-${month}-01` });
      app.commitWrite(saveCycle, { plan });
    }
    return app;
  }

  it.each([
    ['2027-02-10', { activeCycles: [{ id: 'cycle-1' }], recentCompletedCycles: [] }],
    ['2027-02-11', { activeCycles: [], recentCompletedCycles: [{ id: 'cycle-1' }] }],
  ])('on %s, with the last dose on 02-10, returns %j', async (today, expectedOverview) => {
    const { database } = await createTestCycle();

    expect(getCycleOverview(database, today)).toMatchObject(expectedOverview);
  });

  it('lists the planned cycle that starts next first', async () => {
    const { database } = await createMonthlyCycles();

    const { plannedCycles } = getCycleOverview(database, '2027-05-05');

    expect(plannedCycles).toMatchObject([{ id: 'month-06' }, { id: 'month-07' }]);
  });

  it('lists the three newest completed cycles that are not archived', async () => {
    const { database, commitWrite } = await createMonthlyCycles();
    commitWrite(archiveCycle, 'month-05');

    const { recentCompletedCycles } = getCycleOverview(database, '2027-07-05');

    expect(recentCompletedCycles.map(({ id }) => id)).toEqual(['month-06', 'month-04', 'month-03']);
  });

  it('counts the cycles that it does not list', async () => {
    const { database, commitWrite } = await createMonthlyCycles();
    commitWrite(archiveCycle, 'month-05');

    const overview = getCycleOverview(database, '2027-07-05');

    expect(overview).toMatchObject({ cycleCount: 6, completedCount: 4, archivedCount: 1 });
  });

  it('lists a cycle that was ended before its first dose as completed', async () => {
    const { database, commitWrite, cycleId } = await createTestCycle();
    commitWrite(endCycle, cycleId);

    const { recentCompletedCycles } = getCycleOverview(database, '2027-01-31');

    expect(recentCompletedCycles).toMatchObject([{ id: 'cycle-1' }]);
  });
});
