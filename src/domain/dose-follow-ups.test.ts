import { endCycle } from '@/db/cycle-writes';

import {
  createTestCycle,
  requireValue,
  WEEKLY,
  type TestCycle,
} from '../../test/create-test-cycle';
import { applyAmountToLaterDoses, shiftLaterDoses } from './dose-follow-ups';

describe('shiftLaterDoses', () => {
  function findShift(cycle: TestCycle, scheduledAt = '2027-02-08T08:00') {
    const dose = cycle.getDoseAt(scheduledAt);
    return shiftLaterDoses(cycle.getSavedComponent(), dose, cycle.clock.getNow());
  }

  /** Returns a weekly cycle whose dose of 02-08 08:00 was taken at `takenAt`. */
  async function createLateCycle(overrides = {}, takenAt = '2027-02-10T09:00') {
    const cycle = await createTestCycle({ ...WEEKLY, ...overrides });
    cycle.clock.setDateTime(takenAt);
    cycle.takeDose('2027-02-08T08:00');
    return cycle;
  }

  it('counts the later doses from the date taken', async () => {
    const cycle = await createLateCycle();

    cycle.editComponent(requireValue(findShift(cycle)));

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-08', '02-17', '02-24']);
  });

  it('lengthens the duration so that no dose is lost', async () => {
    const cycle = await createLateCycle({ durationDays: 22 });

    expect(findShift(cycle)).toMatchObject({ anchorDate: '2027-02-17', durationDays: 24 });
  });

  it('counts from a moved dose that was taken', async () => {
    const cycle = await createTestCycle(WEEKLY);
    cycle.rescheduleDose('2027-02-08T08:00', '2027-02-10T08:00');
    cycle.takeDosesUntil('2027-02-10T09:00');

    expect(findShift(cycle, '2027-02-10T08:00')?.anchorDate).toBe('2027-02-17');
  });

  it('keeps the amount of each dose when two steps precede the same dose', async () => {
    const amountSteps = [
      { startDayIndex: 15, amount: 2 },
      { startDayIndex: 20, amount: 3 },
    ];
    const cycle = await createLateCycle({ amount: 1, amountSteps });

    cycle.editComponent(requireValue(findShift(cycle)));

    expect(cycle.listAmounts()).toEqual([1, 1, 1, 3]);
  });

  it('adds no dose for a pattern date that passed before the component was extended', async () => {
    const cycle = await createLateCycle({ durationDays: 8 }, '2027-02-16T09:00');
    cycle.editComponent({ durationDays: 22 });

    cycle.editComponent(requireValue(findShift(cycle)));

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-08', '02-23']);
  });

  it('keeps the shifted dates through a later schedule edit', async () => {
    const cycle = await createLateCycle();
    cycle.editComponent(requireValue(findShift(cycle)));
    cycle.clock.setDateTime('2027-02-18T12:00');

    cycle.editComponent({ timesOfDay: ['20:00'], durationDays: 35 });

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-08', '02-17', '02-24', '03-03']);
  });

  it('is refused if the next dose falls due before the save', async () => {
    const cycle = await createLateCycle();
    const shiftedComponent = requireValue(findShift(cycle));
    cycle.clock.setDateTime('2027-02-15T08:00');

    expect(() => cycle.editComponent(shiftedComponent)).toThrow('blocks the shift');
  });

  it('is not offered twice', async () => {
    const cycle = await createLateCycle();
    cycle.editComponent(requireValue(findShift(cycle)));

    expect(findShift(cycle)).toBeNull();
  });

  it.each([
    ['for a dose taken on its own date', {}, '2027-02-08T23:00'],
    ['once a later dose is past', {}, '2027-02-15T09:00'],
    ['with two times a day', { timesOfDay: ['07:00', '08:00'] }, '2027-02-10T09:00'],
    ['for weekdays', { frequency: 'weekdays', weekdays: [1], everyN: null }, '2027-02-10T09:00'],
    ['if the duration would exceed 365 days', { durationDays: 365 }, '2027-02-10T09:00'],
  ])('is not offered %s', async (_description, overrides, takenAt) => {
    expect(findShift(await createLateCycle(overrides, takenAt))).toBeNull();
  });

  it('is not offered for a dose taken just past midnight', async () => {
    const cycle = await createTestCycle({ ...WEEKLY, timesOfDay: ['23:00'] });
    cycle.clock.setDateTime('2027-02-09T00:20');
    cycle.takeDose('2027-02-08T23:00');

    expect(findShift(cycle, '2027-02-08T23:00')).toBeNull();
  });

  it('is not offered once a later dose is recorded', async () => {
    const cycle = await createLateCycle();
    cycle.skipDose('2027-02-22T08:00');

    expect(findShift(cycle)).toBeNull();
  });

  it('is offered after an extra dose that precedes the date taken', async () => {
    const cycle = await createLateCycle();
    cycle.logExtraDose('2027-02-09T09:00');

    cycle.editComponent(requireValue(findShift(cycle)));

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-08', '02-09', '02-17', '02-24']);
  });

  it('is not offered once a later extra dose is recorded', async () => {
    const cycle = await createLateCycle();
    cycle.clock.setDateTime('2027-02-12T09:00');
    cycle.logExtraDose('2027-02-12T09:00');

    expect(findShift(cycle)).toBeNull();
  });

  it('is not offered for a stopped component', async () => {
    const cycle = await createLateCycle();
    cycle.commitWrite(endCycle, cycle.cycleId);

    expect(findShift(cycle)).toBeNull();
  });
});

describe('applyAmountToLaterDoses', () => {
  const amountSteps = [{ startDayIndex: 4, amount: 500 }];

  function findAmountChange(cycle: TestCycle) {
    const dose = cycle.getDoseAt('2027-02-02T08:00');
    return applyAmountToLaterDoses(cycle.getSavedComponent(), dose, cycle.clock.getNow());
  }

  /** Returns a five-day cycle whose dose of 02-02 was taken as 300 mcg instead of 250 mcg. */
  async function createCorrectedCycle(overrides = {}) {
    const cycle = await createTestCycle({ durationDays: 5, ...overrides });
    cycle.takeDosesUntil('2027-02-02T09:00');
    cycle.recordAmount('2027-02-02T08:00', 300);
    return cycle;
  }

  it('plans the recorded amount for the later doses', async () => {
    const cycle = await createCorrectedCycle();

    cycle.editComponent(requireValue(findAmountChange(cycle)));

    expect(cycle.listAmounts()).toEqual([250, 250, 300, 300, 300]);
  });

  it('keeps a later step', async () => {
    const cycle = await createCorrectedCycle({ amountSteps });

    cycle.editComponent(requireValue(findAmountChange(cycle)));

    expect(cycle.listAmounts()).toEqual([250, 250, 300, 300, 500]);
  });

  it('includes a dose that is due now', async () => {
    const cycle = await createCorrectedCycle({ amountSteps });
    cycle.clock.setDateTime('2027-02-03T08:10');

    cycle.editComponent(requireValue(findAmountChange(cycle)));

    expect(cycle.getDoseAt('2027-02-03T08:00').plannedAmount).toBe(300);
  });

  it('includes the next dose if it was moved', async () => {
    const cycle = await createCorrectedCycle({ amountSteps });
    cycle.rescheduleDose('2027-02-03T08:00', '2027-02-03T20:00');

    cycle.editComponent(requireValue(findAmountChange(cycle)));

    expect(cycle.getDoseAt('2027-02-03T20:00').plannedAmount).toBe(300);
  });

  it('is not offered twice', async () => {
    const cycle = await createCorrectedCycle();
    cycle.editComponent(requireValue(findAmountChange(cycle)));

    expect(findAmountChange(cycle)).toBeNull();
  });

  it('is not offered for a dose taken as planned', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-02T09:00');

    expect(findAmountChange(cycle)).toBeNull();
  });

  it('is not offered once a later dose is taken', async () => {
    const cycle = await createCorrectedCycle();
    cycle.takeDosesUntil('2027-02-03T09:00');

    expect(findAmountChange(cycle)).toBeNull();
  });

  it('is not offered once a later dose is moved and taken', async () => {
    const cycle = await createCorrectedCycle();
    cycle.rescheduleDose('2027-02-03T08:00', '2027-02-03T20:00');
    cycle.takeDosesUntil('2027-02-03T21:00');

    expect(findAmountChange(cycle)).toBeNull();
  });

  it("is not offered after the plan's unit changed", async () => {
    const cycle = await createCorrectedCycle();
    cycle.editComponent({ amount: 0.25, unit: 'mg' });

    expect(findAmountChange(cycle)).toBeNull();
  });
});
