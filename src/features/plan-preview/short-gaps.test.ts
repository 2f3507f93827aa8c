import { saveCycle } from '@/db/cycle-writes';
import { listComponentDoses } from '@/db/dose-rows';
import { markDosesSkipped } from '@/db/dose-writes';
import { NO_BREAK_SPACE } from '@/ui/no-break-space';

import { buildCyclePlan, type ComponentOverrides } from '../../../dev/sample-data/plan-builders';
import { createTestCycle, WEEKLY, type TestCycle } from '../../../test/create-test-cycle';
import { TEST_FORMATTER } from '../../../test/vial-builders';
import { getPlanPreviewWithGaps } from './plan-preview-query';
import { describeShortGap } from './short-gaps';

/** The first component is weekly until 02-22, and its doses of 02-01 and 02-08 are taken. */
async function createRunningCycle(...laterComponents: ComponentOverrides[]) {
  const cycle = await createTestCycle({}, { components: [WEEKLY, ...laterComponents] });
  cycle.takeDosesUntil('2027-02-08T12:00');
  return cycle;
}

async function createCycleBeforeSpring(springComponent: ComponentOverrides = WEEKLY) {
  const cycle = await createRunningCycle();
  const spring = { id: 'spring', name: 'Spring', startDate: '2027-03-01' };
  cycle.commitWrite(saveCycle, {
    plan: buildCyclePlan({ ...spring, components: [springComponent] }),
  });
  return cycle;
}

function describeGaps(cycle: TestCycle, changes: ComponentOverrides) {
  const now = cycle.clock.getNow();
  const { shortGaps } = getPlanPreviewWithGaps(cycle.database, cycle.buildEditedPlan(changes), now);
  return shortGaps.map((gap) =>
    describeShortGap(gap, TEST_FORMATTER, now.date).replaceAll(NO_BREAK_SPACE, ' '),
  );
}

describe('before a later component of the same cycle', () => {
  it('names no gap if that component moves too', async () => {
    const cycle = await createRunningCycle({ ...WEEKLY, startOffsetDays: 28 });

    expect(describeGaps(cycle, cycle.draftShift('2027-02-21'))).toEqual([]);
  });

  it('names both dates if that component cannot move', async () => {
    const cycle = await createRunningCycle({ ...WEEKLY, startOffsetDays: 28 });
    const [, secondDose] = listComponentDoses(cycle.database, 'cycle-1-1');
    cycle.commitWrite(markDosesSkipped, [secondDose.id]);

    expect(describeGaps(cycle, cycle.draftShift('2027-02-21'))).toEqual([
      'The last dose is on Sun, Feb 28. This item starts again on Mon, Mar 1, only 1 day later.',
    ]);
  });
});

describe('before a later cycle', () => {
  it('names both dates after a frequency change', async () => {
    const cycle = await createCycleBeforeSpring();

    expect(describeGaps(cycle, { everyN: 6 })).toEqual([
      'The last dose is on Fri, Feb 26. This item starts again in Spring on Mon, Mar 1, only 3 days later.',
    ]);
  });

  it('names both dates after an extension into it', async () => {
    const cycle = await createCycleBeforeSpring();

    expect(describeGaps(cycle, { durationDays: 42 })).toEqual([
      'The last dose is on Mon, Mar 8. This item starts again in Spring on Mon, Mar 1, so the two overlap.',
    ]);
  });

  it('names no gap that the edit leaves as it was', async () => {
    const cycle = await createCycleBeforeSpring();
    cycle.editComponent(cycle.draftShift('2027-02-21'));

    expect(describeGaps(cycle, { amount: 300 })).toEqual([]);
  });

  it('names no gap before another item', async () => {
    const cycle = await createCycleBeforeSpring({ catalogId: 'kpv' });

    expect(describeGaps(cycle, cycle.draftShift('2027-02-21'))).toEqual([]);
  });
});
