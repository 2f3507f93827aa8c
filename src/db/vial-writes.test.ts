import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { buildVialInput } from '../../dev/sample-data/sample-vials';
import { createVialCycle, parseIngredients } from '../../test/vial-builders';
import { deleteBlend, saveBlend } from './blends';
import { deleteCycle, saveCycle } from './cycle-writes';
import { listComponentDoses } from './dose-rows';
import { markDosesTaken } from './dose-writes';
import { vials } from './schema/vials';
import { listOpenVials } from './vial-queries';
import { closeSupersededVials, closeVials, deleteVial, reopenVial } from './vial-writes';

function listOpenIds({ database }) {
  return listOpenVials(database)
    .map(({ id }) => id)
    .sort();
}

describe('saveVial', () => {
  it('closes the previous vial of the same item only', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.saveVial({ id: 'other-item', catalogId: 'kpv' });

    cycle.saveVial({ id: 'vial-2', mixedDate: '2027-01-20' });

    expect(listOpenIds(cycle)).toEqual(['other-item', 'vial-2']);
  });

  it('leaves a corrected closed vial closed', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.saveVial({ id: 'vial-2' });

    cycle.saveVial({ amount: 10 });

    expect(listOpenIds(cycle)).toEqual(['vial-2']);
  });

  it('keeps one vial open when a corrected name joins two items', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial({ customName: 'Mxi' });
    cycle.saveVial({ id: 'vial-2', customName: 'Mix' });

    cycle.saveVial({ customName: 'Mix' });

    expect(listOpenIds(cycle)).toEqual(['vial-1']);
  });

  it('recounts the taken doses with a corrected amount', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.takeDosesUntil('2027-02-01T09:00');

    cycle.saveVial({ amount: 10 });

    expect(cycle.getRemainingMl()).toBe(1.95);
  });

  it('releases the doses before a corrected mixedDate', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.takeDosesUntil('2027-02-03T09:00');

    cycle.saveVial({ mixedDate: '2027-02-02' });

    expect(cycle.listVialIds()).toEqual([null, 'vial-1', 'vial-1']);
  });

  it.each([
    [{ mixedDate: '2027-02-02' }, 'mixedDate 2027-02-02 is after 2027-02-01'],
    [{ volumeMl: 0 }, '"volumeMl"'],
    [{ amount: null }, '"amount"'],
    [{ unit: 'units' }, '"unit"'],
    [{ syringeCapacity: 40 }, '"syringeCapacity"'],
  ])('refuses %j', async (overrides, expectedMessage) => {
    const cycle = await createVialCycle();

    expect(() => cycle.saveVial(overrides)).toThrow(expectedMessage);
  });
});

describe('closeSupersededVials', () => {
  it('keeps the vial of each item that was opened last, across time zones', async () => {
    const cycle = await createVialCycle();
    const rows = [
      { id: 'earlier', customName: 'My mix', createdAt: '2027-02-01T12:00:00+01:00' },
      { id: 'later', customName: 'my-mix', createdAt: '2027-02-01T06:30:00-05:00' },
      { id: 'other-item', createdAt: '2027-01-01T08:00:00-05:00' },
    ].map((overrides) => buildVialInput(overrides));
    cycle.database.insert(vials).values(rows).run();

    cycle.commitWrite(closeSupersededVials, undefined);

    expect(listOpenIds(cycle)).toEqual(['later', 'other-item']);
  });
});

describe('reopenVial', () => {
  it('reopens the previous vial once its replacement is deleted', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.saveVial({ id: 'vial-2' });
    cycle.commitWrite(deleteVial, 'vial-2');

    cycle.commitWrite(reopenVial, 'vial-1');

    expect(listOpenIds(cycle)).toEqual(['vial-1']);
  });

  it('refuses a vial that was replaced', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.saveVial({ id: 'vial-2' });
    cycle.commitWrite(closeVials, ['vial-2']);

    expect(() => cycle.commitWrite(reopenVial, 'vial-1')).toThrow('not the latest vial');
  });
});

describe('deleteVial', () => {
  it('leaves its doses taken, without a vial', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.takeDosesUntil('2027-02-02T09:00');

    cycle.commitWrite(deleteVial, 'vial-1');

    expect(cycle.listVialIds()).toEqual([null, null]);
  });
});

describe('deleteCycle', () => {
  it('closes only the vials that the cycle drew from', async () => {
    const cycle = await createVialCycle();
    cycle.saveVial();
    cycle.saveVial({ id: 'unused', catalogId: 'kpv' });
    cycle.takeDosesUntil('2027-02-02T09:00');

    cycle.commitWrite(deleteCycle, cycle.cycleId);

    expect(listOpenIds(cycle)).toEqual(['unused']);
  });
});

describe('the vial of a blend', () => {
  const BLEND = { id: 'blend-1', name: 'Night', ingredients: parseIngredients('5 mg + 5 mg') };
  const CHANGED_BLEND = { ...BLEND, ingredients: parseIngredients('10 mg + 5 mg') };

  async function createBlendVial() {
    const cycle = await createVialCycle();
    cycle.commitWrite(saveBlend, BLEND);
    cycle.saveVial({ blendId: BLEND.id });
    return cycle;
  }

  it('stays open when the blend is renamed', async () => {
    const cycle = await createBlendVial();

    cycle.commitWrite(saveBlend, { ...BLEND, name: 'Evening' });

    expect(cycle.getVial()).toMatchObject({ itemName: 'Evening', closedAt: null });
  });

  it('is closed by a new recipe', async () => {
    const cycle = await createBlendVial();

    cycle.commitWrite(saveBlend, CHANGED_BLEND);

    expect(listOpenIds(cycle)).toEqual([]);
  });

  it('is closed with its old recipe once a dose is recorded', async () => {
    const cycle = await createBlendVial();
    const plan = buildCyclePlan({ id: 'cycle-2', components: [{ blendId: BLEND.id }] });
    cycle.commitWrite(saveCycle, { plan });
    const [dose] = listComponentDoses(cycle.database, 'cycle-2-0');
    cycle.commitWrite(markDosesTaken, { doseIds: [dose.id], takenAt: 'now' });

    cycle.commitWrite(saveBlend, CHANGED_BLEND);

    expect(cycle.getVial()).toMatchObject({
      closedAt: '2027-02-01T07:00:00-05:00',
      ingredients: [{ amount: 5 }, { amount: 5 }],
    });
  });

  it('stays open with its recipe when the blend is deleted', async () => {
    const cycle = await createBlendVial();

    cycle.commitWrite(deleteBlend, BLEND.id);

    expect(cycle.getVial()).toMatchObject({
      closedAt: null,
      ingredients: [{ amount: 5 }, { amount: 5 }],
    });
  });
});
