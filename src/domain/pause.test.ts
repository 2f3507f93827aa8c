import { createTestCycle, WEEKLY, type TestCycle } from '../../test/create-test-cycle';
import { listDaysOfMonth, PAUSE, savePause } from '../../test/pause-actions';
import { findResumablePause } from './pause';
import { UserFacingError } from './user-facing-error';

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
