import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { buildPhoto, buildSideEffect } from '../../test/build-log-entries';
import { createTestCycle, WEEKLY, type TestCycle } from '../../test/create-test-cycle';
import { findCycle } from './cycle-queries';
import { getCycleSummary } from './cycle-summary';
import { endCycle, saveCycle } from './cycle-writes';
import { savePhoto } from './photos';
import { saveSideEffect } from './side-effects';

function getSummaryInJune({ database, getCycle, clock }: TestCycle) {
  clock.setDateTime('2027-06-01T12:00');
  return getCycleSummary(database, getCycle(), clock.getNow());
}

describe('side effects', () => {
  it('lists one that spans every period only under the cycle itself', async () => {
    const cycle = await createTestCycle();
    cycle.commitWrite(saveSideEffect, buildSideEffect({ ongoing: true }));

    expect(getSummaryInJune(cycle).sideEffects).toMatchObject({
      during: [{ name: 'Headache' }],
      after: [],
    });
  });

  it('omits one that ended before the cycle', async () => {
    const cycle = await createTestCycle();
    cycle.commitWrite(saveSideEffect, buildSideEffect({ durationMinutes: 60 }));

    expect(getSummaryInJune(cycle).sideEffects).toEqual({ during: [], after: [] });
  });

  it('includes one that followed the last dose of an ended cycle', async () => {
    const cycle = await createTestCycle(WEEKLY);
    cycle.takeDosesUntil('2027-02-10T12:00');
    cycle.commitWrite(saveSideEffect, buildSideEffect({ startedAt: '2027-02-09T09:00:00-05:00' }));
    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(getSummaryInJune(cycle).sideEffects.after).toMatchObject([{ name: 'Headache' }]);
  });
});

describe('photos', () => {
  it.each([
    [
      ['2027-01-31', '2027-02-02', '2027-02-05', '2027-02-10', '2027-02-11'],
      ['1', '3'],
    ],
    [
      ['2027-02-05', '2027-02-05', '2027-02-05'],
      ['0', '2'],
    ],
    [['2027-02-05'], ['0']],
  ])('selects the first and last within the cycle from %j', async (dates, expectedIds) => {
    const cycle = await createTestCycle();
    for (const [index, date] of dates.entries()) {
      cycle.commitWrite(savePhoto, buildPhoto({ id: String(index), date }));
    }

    expect(getSummaryInJune(cycle).photos.map(({ id }) => id)).toEqual(expectedIds);
  });
});

it.each([
  ['cycle-2', ['before', 'during']],
  ['cycle-1', []],
])(
  'lists the periods of %s in which another cycle has taken doses',
  async (cycleId, expectedPeriods) => {
    const { database, clock, commitWrite, takeDosesUntil } = await createTestCycle();
    commitWrite(saveCycle, { plan: buildCyclePlan({ id: 'cycle-2', startDate: '2027-02-08' }) });
    takeDosesUntil('2027-06-01T12:00');

    const summary = getCycleSummary(database, findCycle(database, cycleId), clock.getNow());

    expect(summary.overlappingPeriods).toEqual(expectedPeriods);
  },
);
