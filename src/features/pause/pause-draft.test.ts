import { Formatter } from '@/domain/formatter';

import { createTestCycle, type TestCycle } from '../../../test/create-test-cycle';
import { PAUSE, savePause, saveResume } from '../../../test/pause-actions';
import { createPausedPlan } from './pause-draft';

/** At 09:00 on February 5, a plan with a step is within a pause that drops its doses. */
async function createPausedCycle() {
  const cycle = await createTestCycle({ amountSteps: [{ startDayIndex: 8, amount: 500 }] });
  savePause(cycle, PAUSE, { keepsDoseCount: false });
  cycle.takeDosesUntil('2027-02-05T09:00');
  return cycle;
}

function pauseFromToday(cycle: TestCycle) {
  return createPausedPlan({
    plan: cycle.getPlan(),
    savedComponents: [cycle.getSavedComponent()],
    range: { startDate: '2027-02-05', endDate: '2027-02-07' },
    keepsDoseCount: true,
    formatter: new Formatter(cycle.services.locale.getLocale()),
    now: cycle.clock.getNow(),
  });
}

describe('a pause that keeps the number of doses of a plan with steps', () => {
  it('is refused before the end of a pause that drops its doses', async () => {
    const cycle = await createPausedCycle();

    expect(pauseFromToday(cycle)).toEqual({ error: expect.stringContaining('Cancel it first') });
  });

  it('is allowed once that pause is resumed, although today stays paused', async () => {
    const cycle = await createPausedCycle();

    saveResume(cycle);

    expect(pauseFromToday(cycle)).toMatchObject({ plan: { components: [{ durationDays: 12 }] } });
  });
});
