import { createVialCycle } from '../../test/vial-builders';
import { deleteExtraDose, editDose } from './dose-edits';
import { listComponentDoses } from './dose-rows';
import { markDosesTaken } from './dose-writes';
import { listPlannedDoses } from './vial-doses';
import { assignUncountedDoses, closeVials } from './vial-writes';

const FIRST_TIME = '2027-02-01T08:00';

function editTakenDose(cycle, scheduledAt: string, changes = {}) {
  const outcome = { state: 'taken', takenAt: scheduledAt, amount: 250, unit: 'mcg', ...changes };
  cycle.commitWrite(editDose, { doseId: cycle.getDoseAt(scheduledAt).id, outcome, note: null });
}

/** `vial-1` is open from 02-01 and `vial-2` from 02-03 at noon. No dose is taken. */
async function createCycleWithTwoVials() {
  const cycle = await createVialCycle();
  cycle.saveVial();
  cycle.clock.setDateTime('2027-02-03T12:00');
  cycle.saveVial({ id: 'vial-2' });
  return cycle;
}

describe('what is left', () => {
  async function takeFirstDose() {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.takeDosesUntil('2027-02-01T09:00');
    return cycle;
  }

  it('falls by a taken dose', async () => {
    const cycle = await takeFirstDose();

    expect(cycle.getRemainingMl()).toBe(1.9);
  });

  it('is restored by Undo', async () => {
    const cycle = await takeFirstDose();

    cycle.undoDose(FIRST_TIME);

    expect(cycle.getRemainingMl()).toBe(2);
  });

  it('is restored when the dose becomes skipped', async () => {
    const cycle = await takeFirstDose();

    editTakenDose(cycle, FIRST_TIME, { state: 'skipped' });

    expect(cycle.getRemainingMl()).toBe(2);
  });

  it('follows a corrected amount', async () => {
    const cycle = await takeFirstDose();

    cycle.recordAmount(FIRST_TIME, 500);

    expect(cycle.getRemainingMl()).toBe(1.8);
  });

  it('falls by an extra dose', async () => {
    const cycle = await takeFirstDose();

    cycle.logExtraDose('2027-02-01T08:30');

    expect(cycle.getRemainingMl()).toBeCloseTo(1.86, 12);
  });

  it('is restored when an extra dose is deleted', async () => {
    const cycle = await takeFirstDose();

    cycle.commitWrite(deleteExtraDose, cycle.logExtraDose('2027-02-01T08:30'));

    expect(cycle.getRemainingMl()).toBe(1.9);
  });

  it('falls by the doses of every component of the item, and of no other item', async () => {
    const components = [{}, { amount: 20, unit: 'units' }, { catalogId: 'kpv' }];
    const cycle = await createVialCycle({}, { components });
    cycle.saveVial();
    const doseIds = cycle
      .getPlan()
      .components.map(({ id }) => listComponentDoses(cycle.database, id)[0].id);

    cycle.commitWrite(markDosesTaken, { doseIds, takenAt: 'now' });

    expect(cycle.getRemainingMl()).toBeCloseTo(1.7, 12);
  });
});

describe('the vial of a taken dose', () => {
  it('is the one that was open at its time, when marked in bulk', async () => {
    const cycle = await createCycleWithTwoVials();

    cycle.takeDosesUntil('2027-02-04T09:00');

    expect(cycle.listVialIds()).toEqual(['vial-1', 'vial-1', 'vial-1', 'vial-2']);
  });

  it('is the open one for an old dose that is taken now', async () => {
    const cycle = await createCycleWithTwoVials();

    cycle.takeDose(FIRST_TIME);

    expect(cycle.listVialIds()).toEqual(['vial-2']);
  });

  it('is none before the vial was mixed', async () => {
    const cycle = await createVialCycle();
    cycle.clock.setDateTime('2027-02-03T12:00');
    cycle.saveVial({ mixedDate: '2027-02-02' });

    cycle.takeDosesUntil('2027-02-03T12:00');

    expect(cycle.listVialIds()).toEqual([null, 'vial-1', 'vial-1']);
  });

  it('is none after the vial was closed', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.commitWrite(closeVials, ['vial-1']);

    cycle.takeDose(FIRST_TIME);

    expect(cycle.listVialIds()).toEqual([null]);
  });

  it('matches a custom name in another spelling', async () => {
    const cycle = await createVialCycle({ customName: 'My Mix' });
    cycle.saveVial({ customName: 'my-mix' });

    cycle.takeDose(FIRST_TIME);

    expect(cycle.listVialIds()).toEqual(['vial-1']);
  });

  it.each([
    ['stays when only the time changes', { takenAt: '2027-02-03T13:00' }, 'vial-1'],
    ['follows the date into a later vial', { takenAt: '2027-02-04T07:00' }, 'vial-2'],
    ['is none for a date before every vial', { takenAt: '2027-01-31T08:00' }, null],
    ['is the one that the user selects', { selectedVialId: 'vial-2' }, 'vial-2'],
    ['is none if the user selects none', { selectedVialId: null }, null],
    [
      'is never one that was mixed later',
      { takenAt: '2027-02-02T09:00', selectedVialId: 'vial-2' },
      'vial-1',
    ],
  ])('%s', async (_, changes, expectedVialId) => {
    const cycle = await createCycleWithTwoVials();
    cycle.takeDosesUntil('2027-02-04T09:00');

    editTakenDose(cycle, '2027-02-03T08:00', changes);

    expect(cycle.getDoseAt('2027-02-03T08:00').vialId).toBe(expectedVialId);
  });

  it("keeps the user's choice when the date changes within one vial's period", async () => {
    const cycle = await createCycleWithTwoVials();
    editTakenDose(cycle, FIRST_TIME, { selectedVialId: null });

    editTakenDose(cycle, FIRST_TIME, { takenAt: '2027-02-02T07:00' });

    expect(cycle.listVialIds()).toEqual([null]);
  });
});

describe('a vial that is added late', () => {
  it('counts no earlier dose by itself', async () => {
    const cycle = await createVialCycle();
    cycle.takeDosesUntil('2027-02-03T12:00');

    cycle.saveVial({ mixedDate: '2027-02-02' });

    expect(cycle.getRemainingMl()).toBe(2);
  });

  it('counts the doses since it was mixed when asked to', async () => {
    const cycle = await createVialCycle();
    cycle.takeDosesUntil('2027-02-03T12:00');
    cycle.saveVial({ mixedDate: '2027-02-02' });

    cycle.commitWrite(assignUncountedDoses, 'vial-1');

    expect(cycle.listVialIds()).toEqual([null, 'vial-1', 'vial-1']);
  });

  it.each([
    ['leaves a dose of that day with a previous vial that held it', 5, 'vial-1'],
    ['takes a dose of that day from a previous vial that was empty', 0.25, 'vial-2'],
  ])('%s', async (_, previousAmount, expectedVialId) => {
    const cycle = await createVialCycle();
    cycle.saveVial({ amount: previousAmount });
    cycle.takeDosesUntil('2027-02-03T12:00');
    cycle.saveVial({ id: 'vial-2', mixedDate: '2027-02-02' });

    cycle.commitWrite(assignUncountedDoses, 'vial-2');

    expect(cycle.listVialIds()).toEqual(['vial-1', expectedVialId, 'vial-2']);
  });
});

describe('listPlannedDoses', () => {
  it("includes today's missed dose, and no earlier or recorded one", async () => {
    const cycle = await createVialCycle();
    cycle.skipDose('2027-02-09T08:00');

    const doses = listPlannedDoses(cycle.database, cycle.getComponent(), '2027-02-08');

    expect(doses.map(({ scheduledAt }) => scheduledAt)).toEqual([
      '2027-02-08T08:00',
      '2027-02-10T08:00',
    ]);
  });
});
