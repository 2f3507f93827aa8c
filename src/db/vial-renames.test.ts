import { createVialCycle } from '../../test/vial-builders';
import { listComponentDoses } from './dose-rows';
import { markDosesTaken } from './dose-writes';
import { listClosingVialNames } from './vial-renames';

const RENAME_TIME = '2027-02-01T09:00';
const CLOSED_AT = '2027-02-01T09:00:00-05:00';
const MISTYPED = { customName: 'Mxi' };
const CORRECTED = { customName: 'Mix' };

async function createMistypedCycle(components = [MISTYPED]) {
  const cycle = await createVialCycle({}, { components });
  cycle.saveVial(MISTYPED);
  cycle.clock.setDateTime(RENAME_TIME);
  return cycle;
}

describe('renaming a component that has a taken dose', () => {
  it('keeps counting its doses in its vial', async () => {
    const cycle = await createMistypedCycle();
    cycle.takeDosesUntil(RENAME_TIME);

    cycle.editComponent(CORRECTED);
    cycle.takeDosesUntil('2027-02-02T09:00');

    expect(cycle.getRemainingMl()).toBe(1.8);
  });

  it('renames its closed vials too', async () => {
    const cycle = await createMistypedCycle();
    cycle.takeDosesUntil(RENAME_TIME);
    cycle.saveVial({ ...MISTYPED, id: 'vial-2' });

    cycle.editComponent(CORRECTED);

    expect(cycle.getVial('vial-1').customName).toBe('Mix');
  });

  it('renames the vial when all components of the item are corrected together', async () => {
    const cycle = await createMistypedCycle([MISTYPED, MISTYPED]);
    const [dose] = listComponentDoses(cycle.database, 'cycle-1-1');
    cycle.commitWrite(markDosesTaken, { doseIds: [dose.id], takenAt: 'now' });
    const components = cycle.getPlan().components.map((saved) => ({ ...saved, ...CORRECTED }));

    cycle.editPlan({ components });

    expect(cycle.getVial()).toMatchObject({ customName: 'Mix', closedAt: null });
  });

  it.each([
    ['keeps the old name', 'Mxi'],
    ['gets a third name', 'Other'],
  ])('closes the vial when a second component %s', async (_, customName) => {
    const cycle = await createMistypedCycle([MISTYPED, MISTYPED]);
    cycle.takeDosesUntil(RENAME_TIME);
    const [first, second] = cycle.getPlan().components;

    cycle.editPlan({
      components: [
        { ...first, ...CORRECTED },
        { ...second, customName },
      ],
    });

    expect(cycle.getVial()).toMatchObject({ customName: 'Mxi', closedAt: CLOSED_AT });
  });

  it('closes the vial when the new name has an open vial', async () => {
    const cycle = await createMistypedCycle();
    cycle.takeDosesUntil(RENAME_TIME);
    cycle.saveVial({ ...CORRECTED, id: 'vial-2' });

    cycle.editComponent(CORRECTED);

    expect(cycle.getVial()).toMatchObject({ customName: 'Mxi', closedAt: CLOSED_AT });
  });
});

describe('renaming a component that has no taken dose', () => {
  it('closes the vial, which could hold another substance', async () => {
    const cycle = await createMistypedCycle();

    cycle.editComponent(CORRECTED);

    expect(cycle.getVial()).toMatchObject({ customName: 'Mxi', closedAt: CLOSED_AT });
  });

  it('leaves the vial to a component that keeps the old name', async () => {
    const cycle = await createMistypedCycle([MISTYPED, MISTYPED]);

    cycle.editComponent(CORRECTED);

    expect(cycle.getVial()).toMatchObject({ customName: 'Mxi', closedAt: null });
  });

  it('leaves the vial open when only the case changes', async () => {
    const cycle = await createMistypedCycle();

    cycle.editComponent({ customName: 'MXI' });

    expect(cycle.getVial().closedAt).toBeNull();
  });
});

it('leaves one vial open when two names are corrected to the same one', async () => {
  const cycle = await createMistypedCycle([MISTYPED, { customName: 'Imx' }]);
  cycle.saveVial({ customName: 'Imx', id: 'vial-2' });
  cycle.takeDosesUntil(RENAME_TIME);
  const [dose] = listComponentDoses(cycle.database, 'cycle-1-1');
  cycle.commitWrite(markDosesTaken, { doseIds: [dose.id], takenAt: 'now' });
  const components = cycle.getPlan().components.map((saved) => ({ ...saved, ...CORRECTED }));

  cycle.editPlan({ components });

  expect([cycle.getVial().closedAt, cycle.getVial('vial-2').closedAt]).toEqual([null, CLOSED_AT]);
});

it.each([
  [[MISTYPED], []],
  [[MISTYPED, MISTYPED], ['Mxi']],
])(
  'predicts that correcting the first of %j closes the vials %j',
  async (components, expectedNames) => {
    const cycle = await createMistypedCycle(components);
    cycle.takeDosesUntil(RENAME_TIME);

    const edit = cycle.previewEdit(CORRECTED);

    expect(listClosingVialNames(cycle.database, [edit], '2027-02-01')).toEqual(expectedNames);
  },
);
