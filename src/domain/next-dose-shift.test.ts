import { createTestCycle, WEEKLY } from '../../test/create-test-cycle';
import { findShiftableDose } from './next-dose-shift';

/** Returns a weekly cycle whose doses of 02-01 and 02-08 are taken. */
async function createRunningCycle() {
  const cycle = await createTestCycle({
    ...WEEKLY,
    durationDays: 22,
    amountSteps: [{ startDayIndex: 21, amount: 500 }],
  });
  cycle.takeDosesUntil('2027-02-08T12:00');
  return cycle;
}

describe('shiftNextDose', () => {
  it.each([
    ['2027-02-17', ['02-01', '02-08', '02-17', '02-24']],
    ['2027-02-12', ['02-01', '02-08', '02-12', '02-19']],
  ])('continues weekly from %s', async (date, expectedDates) => {
    const cycle = await createRunningCycle();

    cycle.editComponent(cycle.draftShift(date));

    expect(cycle.listDoseDates()).toEqual(expectedDates);
  });

  it.each(['2027-02-12', '2027-02-23'])('keeps each step at its dose from %s', async (date) => {
    const cycle = await createRunningCycle();

    cycle.editComponent(cycle.draftShift(date));

    expect(cycle.listAmounts()).toEqual([250, 250, 250, 500]);
  });

  it('restores the steps of a draft that returns to the saved date', async () => {
    const cycle = await createRunningCycle();

    const draft = cycle.draftShift('2027-02-15', cycle.draftShift('2027-02-17'));

    expect(draft).toMatchObject({ anchorDate: null, amountSteps: [{ startDayIndex: 21 }] });
  });

  it('is refused on the day of the last dose', async () => {
    const cycle = await createRunningCycle();

    const draft = cycle.draftShift('2027-02-08');

    expect(() => cycle.editComponent(draft)).toThrow('expected 2027-02-09 or later');
  });

  it('is refused on a paused date', async () => {
    const cycle = await createRunningCycle();
    cycle.editComponent({
      pauses: [{ startDate: '2027-02-16', endDate: '2027-02-18', keepsDoseCount: true }],
    });

    const draft = cycle.draftShift('2027-02-17');

    expect(() => cycle.editComponent(draft)).toThrow('is within a pause');
  });

  it('is refused if the dose falls due before the save', async () => {
    const cycle = await createRunningCycle();
    const draft = cycle.draftShift('2027-02-17');

    cycle.clock.setDateTime('2027-02-15T08:00');

    expect(() => cycle.editComponent(draft)).toThrow('no longer the next dose');
  });
});

it('finds no shiftable dose while a moved dose is upcoming', async () => {
  const cycle = await createRunningCycle();

  cycle.rescheduleDose('2027-02-15T08:00', '2027-02-16T08:00');

  expect(findShiftableDose(cycle.listDoses(), cycle.clock.getNow())).toBeUndefined();
});
