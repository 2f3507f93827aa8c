import { createTestCycle, WEEKLY, type TestCycle } from '../../test/create-test-cycle';
import { findResumablePause, pauseComponent, resumeComponent } from './pause';
import { UserFacingError } from './user-facing-error';

const PAUSE = { startDate: '2027-02-04', endDate: '2027-02-06' };

function buildContext(cycle: TestCycle) {
  return { startDate: '2027-02-01', now: cycle.clock.getNow() };
}

function savePause(cycle: TestCycle, range = PAUSE, { keepsDoseCount = true } = {}) {
  const pause = { ...range, keepsDoseCount };
  cycle.editComponent(pauseComponent(cycle.getComponent(), pause, buildContext(cycle)));
}

function saveResume(cycle: TestCycle) {
  cycle.editComponent(resumeComponent(cycle.getComponent(), buildContext(cycle)));
}

function listDaysOfMonth(cycle: TestCycle) {
  return cycle.listDoseDates().map((date) => Number(date.slice(-2)));
}

describe('pauseComponent', () => {
  it('removes the doses in the range', async () => {
    const cycle = await createTestCycle();

    savePause(cycle, PAUSE, { keepsDoseCount: false });

    expect(listDaysOfMonth(cycle)).toEqual([1, 2, 3, 7, 8, 9, 10]);
  });

  it('moves the end to keep the number of doses', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-04T07:00');

    savePause(cycle);

    expect(listDaysOfMonth(cycle)).toEqual([1, 2, 3, 7, 8, 9, 10, 11, 12, 13]);
  });

  it('keeps the weekday of a weekly plan', async () => {
    const cycle = await createTestCycle(WEEKLY);

    savePause(cycle, { startDate: '2027-02-07', endDate: '2027-02-09' });

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-15', '02-22', '03-01']);
  });

  it('keeps the end if the range has no dose', async () => {
    const cycle = await createTestCycle(WEEKLY);

    savePause(cycle);

    expect(cycle.getComponent().durationDays).toBe(28);
  });

  it('keeps the number of doses at each amount', async () => {
    const amountSteps = [{ startDayIndex: 5, amount: 2 }];
    const cycle = await createTestCycle({ amount: 1, amountSteps });

    savePause(cycle);

    expect(cycle.listAmounts()).toEqual([1, 1, 1, 1, 1, 2, 2, 2, 2, 2]);
  });

  it('keeps the end of a completed component', async () => {
    const cycle = await createTestCycle({ durationDays: 2 });
    cycle.takeDosesUntil('2027-02-04T07:00');

    savePause(cycle);

    expect(cycle.getComponent().durationDays).toBe(2);
  });

  it('moves a step dated today, and not an earlier one', async () => {
    const amountSteps = [
      { startDayIndex: 2, amount: 300 },
      { startDayIndex: 3, amount: 350 },
    ];
    const cycle = await createTestCycle({ amountSteps });
    cycle.takeDosesUntil('2027-02-04T07:00');

    savePause(cycle);

    expect(cycle.getComponent().amountSteps.map((step) => step.startDayIndex)).toEqual([2, 6]);
  });

  it('treats adjacent ranges as one pause', async () => {
    const cycle = await createTestCycle();
    savePause(cycle);
    cycle.takeDosesUntil('2027-02-06T12:00');

    savePause(cycle, { startDate: '2027-02-07', endDate: '2027-02-08' });

    expect(findResumablePause(cycle.getComponent(), cycle.clock.getNow())).toEqual({
      ...PAUSE,
      endDate: '2027-02-08',
    });
  });

  it('changes nothing when the same range is paused again', async () => {
    const cycle = await createTestCycle();
    savePause(cycle);
    const pausedComponent = cycle.getSavedComponent();

    savePause(cycle);

    expect(cycle.getSavedComponent()).toEqual(pausedComponent);
  });

  it('keeps the range empty through a later schedule edit', async () => {
    const cycle = await createTestCycle();
    savePause(cycle);
    cycle.takeDosesUntil('2027-02-05T07:00');

    cycle.editComponent({ timesOfDay: ['20:00'] });

    expect(listDaysOfMonth(cycle)).toEqual([1, 2, 3, 7, 8, 9, 10, 11, 12, 13]);
  });
});

describe('saving a pause', () => {
  it.each<[string, (cycle: TestCycle) => void]>([
    ['past', (cycle) => cycle.clock.setDateTime('2027-02-04T08:00')],
    ['skipped', (cycle) => cycle.skipDose('2027-02-05T08:00')],
    ['moved', (cycle) => cycle.rescheduleDose('2027-02-02T08:00', '2027-02-05T20:00')],
  ])('is refused if it covers a %s dose', async (_description, arrangeDose) => {
    const cycle = await createTestCycle();
    arrangeDose(cycle);

    expect(() => savePause(cycle)).toThrow('covers retained dose');
  });

  it('is refused if it starts before today', async () => {
    const cycle = await createTestCycle(WEEKLY);
    cycle.takeDosesUntil('2027-02-05T07:00');

    expect(() => savePause(cycle)).toThrow('change a date that has passed');
  });

  it('can move the end into a later component of another item', async () => {
    const components = [{}, { catalogId: 'kpv', startOffsetDays: 10 }];
    const cycle = await createTestCycle({}, { components });

    savePause(cycle);

    expect(cycle.getComponent().durationDays).toBe(13);
  });

  it('is refused with a message if the duration would exceed 365 days', async () => {
    const cycle = await createTestCycle({ durationDays: 365 });

    expect(() => savePause(cycle)).toThrow(UserFacingError);
  });
});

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
    const resumedComponent = resumeComponent(cycle.getComponent(), buildContext(cycle));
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
