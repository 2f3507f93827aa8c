import { buildComponent, type ComponentOverrides } from '../../dev/sample-data/plan-builders';
import { createTestCycle, type TestCycle } from '../../test/create-test-cycle';
import { endCycle, saveCycle } from './cycle-writes';

const STACK = { components: [{}, { catalogId: 'kpv' }] };

describe('before a dose is recorded', () => {
  it('rebuilds the past doses when the start date changes', async () => {
    const cycle = await createTestCycle({ durationDays: 2 }, { startDate: '2027-01-01' });

    cycle.editPlan({ startDate: '2027-02-01' });

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-02']);
  });

  it('rebuilds the past doses when the offset changes', async () => {
    const cycle = await createTestCycle({ durationDays: 2 }, { startDate: '2027-01-01' });

    cycle.editComponent({ startOffsetDays: 4 });

    expect(cycle.listDoseDates()).toEqual(['01-05', '01-06']);
  });

  it("gives the past doses the new item's amount when the item changes", async () => {
    const cycle = await createTestCycle({ durationDays: 2 }, { startDate: '2027-01-01' });

    cycle.editComponent({ catalogId: 'tb-500', amount: 2, unit: 'mg' });

    expect(cycle.listAmounts()).toEqual([2, 2]);
  });

  it('clears anchorDate when the start date changes', async () => {
    const cycle = await createTestCycle({ anchorDate: '2027-02-05' });

    cycle.editPlan({ startDate: '2027-02-02' });

    expect(cycle.getComponent().anchorDate).toBeNull();
  });
});

describe('after a dose is recorded', () => {
  let cycle: TestCycle;

  beforeEach(async () => {
    cycle = await createTestCycle({}, { components: [{ customName: 'Vitamn' }, {}] });
    cycle.takeDosesUntil('2027-02-01T12:00');
  });

  it('refuses a new start date', () => {
    expect(() => cycle.editPlan({ startDate: '2027-02-02' })).toThrow('has recorded doses');
  });

  it('refuses a new start date in an edit that removes the recorded component', () => {
    const components = cycle.getPlan().components.slice(1);

    expect(() => cycle.editPlan({ startDate: '2027-02-02', components })).toThrow(
      'has recorded doses',
    );
  });

  it.each([{ startOffsetDays: 1 }, { customName: null, catalogId: 'kpv' }])(
    'refuses the change %j',
    (changes) => {
      expect(() => cycle.editComponent(changes)).toThrow('has recorded doses');
    },
  );

  it('accepts a corrected custom name', () => {
    cycle.editComponent({ customName: 'Vitamin' });

    expect(cycle.getDoseAt('2027-02-01T08:00')).toMatchObject({
      itemName: 'Vitamin',
      state: 'taken',
    });
  });

  it('accepts a new offset of another component', () => {
    const [first, second] = cycle.getPlan().components;

    cycle.editPlan({ components: [first, { ...second, startOffsetDays: 3 }] });

    expect(cycle.getCycle().lastDoseDate).toBe('2027-02-13');
  });

  it('changes no dose when the cycle is renamed', () => {
    const savedDoses = cycle.listDoses();

    cycle.editPlan({ name: 'Shoulder' });

    expect(cycle.listDoses()).toEqual(savedDoses);
  });
});

describe('the unit of a component with amount steps', () => {
  const overrides = { durationDays: 2, amountSteps: [{ startDayIndex: 1, amount: 500 }] };

  it('is fixed', async () => {
    const cycle = await createTestCycle(overrides);

    expect(() => cycle.editComponent({ amount: 0.25, unit: 'mg' })).toThrow('its unit is fixed');
  });

  it('can change in the edit that removes the steps', async () => {
    const cycle = await createTestCycle(overrides);

    cycle.editComponent({ amount: 0.25, unit: 'mg', amountSteps: [] });

    expect(cycle.listAmounts()).toEqual([0.25, 0.25]);
  });
});

describe('removing a component', () => {
  function removeFirstComponent(cycle: TestCycle) {
    cycle.editPlan({ components: cycle.getPlan().components.slice(1) });
  }

  it('deletes one that has no recorded dose', async () => {
    const cycle = await createTestCycle({}, STACK);
    cycle.clock.setDateTime('2027-02-03T12:00');

    removeFirstComponent(cycle);

    expect(cycle.getPlan().components.map(({ itemName }) => itemName)).toEqual(['KPV']);
    expect(cycle.listDoses()).toEqual([]);
  });

  it('stops one that has recorded doses, and keeps its history', async () => {
    const cycle = await createTestCycle({}, STACK);
    cycle.takeDosesUntil('2027-02-03T12:00');

    removeFirstComponent(cycle);

    expect(cycle.getComponent().stoppedAt).toBe('2027-02-03T12:00:00-05:00');
    expect(cycle.listDoseDates()).toEqual(['02-01', '02-02', '02-03']);
  });

  it('skips a future moved dose', async () => {
    const cycle = await createTestCycle({}, STACK);
    cycle.rescheduleDose('2027-02-01T08:00', '2027-02-05T20:00');

    removeFirstComponent(cycle);

    expect(cycle.describeDay('2027-02-05')).toEqual(['20:00 skipped']);
  });

  it('is refused for the only component', async () => {
    const cycle = await createTestCycle();

    expect(() => removeFirstComponent(cycle)).toThrow('has 0 components');
  });

  it('stops the only component if the plan marks it as stopped', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-03T12:00');

    cycle.editComponent({ stoppedAt: '2027-02-03T11:59:00-05:00' });

    expect(cycle.getComponent().stoppedAt).toBe('2027-02-03T12:00:00-05:00');
    expect(cycle.listDoseDates()).toEqual(['02-01', '02-02', '02-03']);
  });

  it('leaves a completed cycle if only a stopped component remains', async () => {
    const cycle = await createTestCycle({}, STACK);
    cycle.takeDosesUntil('2027-02-03T07:00');
    removeFirstComponent(cycle);

    cycle.editPlan({ components: [cycle.getComponent()] });

    expect(cycle.getStatus()).toBe('completed');
  });
});

describe('replacing a component on its third day', () => {
  async function createReplacement(overrides: ComponentOverrides) {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-03T08:10');
    return { cycle, components: [buildComponent({ id: 'replacement', ...overrides })] };
  }

  it("is refused if the new component repeats today's taken dose", async () => {
    const { cycle, components } = await createReplacement({ startOffsetDays: 2 });

    expect(() => cycle.editPlan({ components })).toThrow('has a dose on 2027-02-03');
  });

  describe.each([{ startOffsetDays: 3 }, { startOffsetDays: 2, catalogId: 'kpv' }])(
    'with %j',
    (overrides) => {
      it('is allowed', async () => {
        const { cycle, components } = await createReplacement(overrides);

        cycle.editPlan({ components });

        expect(cycle.getPlan().components).toHaveLength(2);
      });

      it("cannot be edited afterwards to repeat today's taken dose", async () => {
        const { cycle, components } = await createReplacement(overrides);
        cycle.editPlan({ components });
        const editedComponent = buildComponent({ id: 'replacement', startOffsetDays: 2 });

        expect(() =>
          cycle.editPlan({ components: [cycle.getComponent(), editedComponent] }),
        ).toThrow('has a dose on 2027-02-03');
      });
    },
  );
});

describe('a stopped component', () => {
  it('generates nothing when it is extended', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-01T12:00');
    cycle.commitWrite(endCycle, cycle.cycleId);

    cycle.editComponent({ durationDays: 20 });

    expect(cycle.listDoseDates()).toEqual(['02-01']);
  });

  it('is not restarted by a draft that was opened before the stop', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-01T12:00');
    const plan = cycle.buildEditedPlan({ durationDays: 20 });
    cycle.commitWrite(endCycle, cycle.cycleId);

    cycle.commitWrite(saveCycle, { plan });

    expect(cycle.listDoseDates()).toEqual(['02-01']);
  });
});
