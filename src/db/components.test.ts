import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { createTestCycle } from '../../test/create-test-cycle';
import { listRecentComponents, listUnfinishedComponents } from './components';
import { endCycle, saveCycle } from './cycle-writes';

describe('listUnfinishedComponents', () => {
  it.each([
    ['2027-01-01', 1],
    ['2029-01-30', 1],
    ['2029-01-31', 0],
  ])('on %s, lists %i with the largest offset and duration', async (date, expectedCount) => {
    const { database } = await createTestCycle({ startOffsetDays: 365, durationDays: 365 });

    expect(listUnfinishedComponents(database, date)).toHaveLength(expectedCount);
  });

  it('omits a stopped component', async () => {
    const cycle = await createTestCycle();
    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(listUnfinishedComponents(cycle.database, '2027-02-01')).toEqual([]);
  });
});

describe('listRecentComponents', () => {
  it('lists each item once, from its newest cycle', async () => {
    const cycle = await createTestCycle({}, { components: [{}, { catalogId: 'kpv' }] });
    const plan = buildCyclePlan({ id: 'april', startDate: '2027-04-01' });
    cycle.commitWrite(saveCycle, { plan });

    expect(listRecentComponents(cycle.database)).toMatchObject([
      { itemName: 'BPC-157', cycleId: 'april' },
      { itemName: 'KPV', cycleId: 'cycle-1' },
    ]);
  });
});
