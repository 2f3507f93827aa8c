import { saveCycle } from '@/db/cycle-writes';

import { createTestCycle } from '../../test/create-test-cycle';
import { listChangedDoses, listRemovedDoses } from './component-edit';
import {
  findLastTakenTime,
  findNextAmountDate,
  findNextDose,
  getUnitScaleChange,
} from './edit-preview';

/** Returns a four-day cycle whose first two doses are taken. */
async function createRunningCycle(overrides = {}) {
  const cycle = await createTestCycle({ durationDays: 4, ...overrides });
  cycle.takeDosesUntil('2027-02-02T12:00');
  return cycle;
}

describe('the preview of an edit', () => {
  it.each([
    [{ durationDays: 7 }, { added: 3, removed: 0, changed: 0 }],
    [{ durationDays: 3 }, { added: 0, removed: 1, changed: 0 }],
    [{ amount: 300 }, { added: 0, removed: 0, changed: 2 }],
    [{ timesOfDay: ['20:00'] }, { added: 0, removed: 0, changed: 2 }],
    [{ reminderOn: false }, { added: 0, removed: 0, changed: 0 }],
  ])('of %j counts %j', async (changes, expectedCounts) => {
    const cycle = await createRunningCycle();

    const edit = cycle.previewEdit(changes);

    expect({
      added: edit.addedDoses.length,
      removed: listRemovedDoses(edit).length,
      changed: listChangedDoses(edit).length,
    }).toEqual(expectedCounts);
  });

  it('has the time at which the last dose was taken', async () => {
    const cycle = await createRunningCycle();
    cycle.clock.setDateTime('2027-02-03T08:04');
    cycle.takeDose('2027-02-03T08:00');

    expect(findLastTakenTime(cycle.previewEdit({ amount: 300 }))).toBe('2027-02-03T08:04');
  });

  it('has the next dose of the edited plan', async () => {
    const cycle = await createRunningCycle();

    const edit = cycle.previewEdit({ amount: 300, timesOfDay: ['08:00', '20:00'] });

    expect(findNextDose(edit, cycle.clock.getNow())).toEqual({
      scheduledAt: '2027-02-02T20:00',
      plannedAmount: 300,
    });
  });

  it('has a dose that is due now as the next dose', async () => {
    const cycle = await createRunningCycle();
    cycle.clock.setDateTime('2027-02-03T08:20');

    const edit = cycle.previewEdit({ amount: 300 });

    expect(findNextDose(edit, cycle.clock.getNow())?.scheduledAt).toBe('2027-02-03T08:00');
  });

  it('writes nothing', async () => {
    const cycle = await createRunningCycle();
    const savedComponent = cycle.getSavedComponent();

    cycle.previewEdit({ amount: 300, durationDays: 7 });

    expect(cycle.getSavedComponent()).toEqual(savedComponent);
  });
});

describe('a change of unit', () => {
  it.each([
    ['mg', { unit: 'mcg' }, 'smaller'],
    ['mcg', { unit: 'mg' }, 'larger'],
    ['mcg', { unit: 'mg', amount: 0.25 }, null],
    ['mcg', { unit: 'IU' }, null],
  ] as const)('from 250 %s by %j has the scale change %s', async (unit, changes, expected) => {
    const cycle = await createRunningCycle({ unit });

    expect(getUnitScaleChange(cycle.previewEdit(changes))).toBe(expected);
  });

  it('leaves the past doses by default', async () => {
    const cycle = await createRunningCycle({ unit: 'mg' });

    cycle.editComponent({ unit: 'mcg' });

    expect(cycle.listDoses().map(({ unit }) => unit)).toEqual(['mg', 'mg', 'mcg', 'mcg']);
  });

  it('corrects the past doses on request', async () => {
    const cycle = await createRunningCycle({ unit: 'mg' });
    const plan = cycle.buildEditedPlan({ unit: 'mcg' });

    cycle.commitWrite(saveCycle, { plan, unitCorrectionIds: [cycle.componentId] });

    expect(cycle.listDoses().map(({ unit }) => unit)).toEqual(['mcg', 'mcg', 'mcg', 'mcg']);
  });

  it('does not correct doses that were planned with another number', async () => {
    const cycle = await createRunningCycle({ amount: 0.25, unit: 'mg' });
    cycle.editComponent({ amount: 300 });
    cycle.takeDosesUntil('2027-02-03T12:00');
    const plan = cycle.buildEditedPlan({ unit: 'mcg' });

    cycle.commitWrite(saveCycle, { plan, unitCorrectionIds: [cycle.componentId] });

    expect(cycle.listDoses().map(({ unit }) => unit)).toEqual(['mg', 'mg', 'mcg', 'mcg']);
  });
});

describe('findNextAmountDate', () => {
  it("is the date of a moved dose's original", async () => {
    const cycle = await createRunningCycle();
    cycle.rescheduleDose('2027-02-03T08:00', '2027-02-04T06:00');

    const doses = { keptDoses: cycle.listDoses(), addedDoses: [] };

    expect(findNextAmountDate(doses, '2027-02-02')).toBe('2027-02-03');
  });

  it('ignores a dose that was missed on an earlier day', async () => {
    const cycle = await createRunningCycle();

    const doses = { keptDoses: cycle.listDoses(), addedDoses: [] };

    expect(findNextAmountDate(doses, '2027-02-04')).toBe('2027-02-04');
  });
});
