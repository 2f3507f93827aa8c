import { createTestCycle, WEEKLY } from '../../test/create-test-cycle';
import {
  buildPauseContext,
  listDaysOfMonth,
  PAUSE,
  savePause,
  saveResume,
} from '../../test/pause-actions';
import { findResumablePause, resumeComponent } from './pause';

describe('resumeComponent', () => {
  it.each([
    ['2027-02-02T12:00', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
    ['2027-02-05T07:00', [1, 2, 3, 5, 6, 7, 8, 9, 10, 11]],
    ['2027-02-05T09:00', [1, 2, 3, 6, 7, 8, 9, 10, 11, 12]],
  ])('at %s, restarts on the next day whose first time is ahead', async (dateTime, expected) => {
    const cycle = await createTestCycle();
    savePause(cycle);
    cycle.takeDosesUntil(dateTime);

    saveResume(cycle);

    expect(listDaysOfMonth(cycle)).toEqual(expected);
  });

  it('restores the doses that a pause without keepsDoseCount removed', async () => {
    const cycle = await createTestCycle();
    savePause(cycle, PAUSE, { keepsDoseCount: false });
    cycle.takeDosesUntil('2027-02-05T07:00');

    saveResume(cycle);

    expect(listDaysOfMonth(cycle)).toEqual([1, 2, 3, 5, 6, 7, 8, 9, 10]);
  });

  it('keeps the number of doses at each amount', async () => {
    const amountSteps = [{ startDayIndex: 5, amount: 2 }];
    const cycle = await createTestCycle({ amount: 1, amountSteps });
    savePause(cycle);
    cycle.takeDosesUntil('2027-02-05T07:00');

    saveResume(cycle);

    expect(cycle.listAmounts()).toEqual([1, 1, 1, 1, 1, 2, 2, 2, 2, 2]);
  });

  it.each([
    [true, true],
    [true, false],
    [false, true],
    [false, false],
  ])(
    'restores the plan after overlapping pauses with keepsDoseCount %s and %s',
    async (first, second) => {
      const cycle = await createTestCycle({
        amount: 1,
        amountSteps: [{ startDayIndex: 4, amount: 2 }],
      });
      const originalComponent = cycle.getComponent();
      savePause(
        cycle,
        { startDate: '2027-02-06', endDate: '2027-02-14' },
        { keepsDoseCount: first },
      );
      savePause(cycle, PAUSE, { keepsDoseCount: second });

      saveResume(cycle);

      expect(cycle.getComponent()).toEqual(originalComponent);
    },
  );

  it('restores the steps within a pause without keepsDoseCount that outlasts the end', async () => {
    const amountSteps = [
      { startDayIndex: 14, amount: 2 },
      { startDayIndex: 21, amount: 3 },
    ];
    const cycle = await createTestCycle({ ...WEEKLY, amount: 1, amountSteps });
    savePause(cycle, { startDate: '2027-02-05', endDate: '2027-03-10' }, { keepsDoseCount: false });

    saveResume(cycle);

    expect(cycle.listAmounts()).toEqual([1, 1, 2, 3]);
  });

  it('restores the plan when a pause is cancelled before a newer one without keepsDoseCount', async () => {
    const cycle = await createTestCycle({
      amount: 1,
      amountSteps: [{ startDayIndex: 6, amount: 2 }],
    });
    savePause(cycle);
    savePause(cycle, { startDate: '2027-02-08', endDate: '2027-02-11' }, { keepsDoseCount: false });

    saveResume(cycle);
    saveResume(cycle);

    expect(cycle.listAmounts()).toEqual([1, 1, 1, 1, 1, 1, 2, 2, 2, 2]);
  });

  it('keeps a later, separate pause', async () => {
    const cycle = await createTestCycle();
    savePause(cycle, { startDate: '2027-02-09', endDate: '2027-02-09' });
    savePause(cycle);

    saveResume(cycle);

    expect(listDaysOfMonth(cycle)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 10, 11]);
  });

  it("is refused if today's first time passes before the save", async () => {
    const cycle = await createTestCycle();
    savePause(cycle);
    cycle.takeDosesUntil('2027-02-05T07:55');
    const resumedComponent = resumeComponent(cycle.getComponent(), buildPauseContext(cycle));
    cycle.clock.advanceMinutes(10);

    expect(() => cycle.editComponent(resumedComponent)).toThrow('change a date that has passed');
  });

  it('has no pause to shorten after the first time of its last day', async () => {
    const cycle = await createTestCycle();
    savePause(cycle);
    cycle.takeDosesUntil('2027-02-06T09:00');

    expect(findResumablePause(cycle.getComponent(), cycle.clock.getNow())).toBeUndefined();
  });
});
