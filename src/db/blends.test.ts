import { listIngredientNames, type Ingredient } from '@/domain/blend';

import { buildComponent, buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { createTestApp, type TestApp } from '../../test/create-test-app';
import { deleteBlend, findBlend, listBlends, saveBlend } from './blends';
import { getComponent } from './components';
import { saveCycle } from './cycle-writes';
import { listDosesOnDate } from './dose-queries';
import { markDosesTaken } from './dose-writes';

const KPV: Ingredient = { catalogId: 'kpv', customName: null, amount: 10, unit: 'mg' };
const VITAMIN: Ingredient = { catalogId: null, customName: 'B12', amount: 500, unit: 'mcg' };
const BLEND = { id: 'blend-1', name: 'Night blend', ingredients: [KPV, VITAMIN] };
const NEW_RECIPE = { ...BLEND, ingredients: [{ ...KPV, amount: 20 }, VITAMIN] };

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  app.commitWrite(saveBlend, BLEND);
});

it('stores the ingredients in order', () => {
  expect(listBlends(app.database).map(listIngredientNames)).toEqual([['KPV', 'B12']]);
});

it('sorts blends by name, ignoring case', () => {
  app.commitWrite(saveBlend, { ...BLEND, id: 'blend-2', name: 'morning blend' });

  const names = listBlends(app.database).map(({ name }) => name);

  expect(names).toEqual(['morning blend', 'Night blend']);
});

it.each([
  ['no ingredient', { ingredients: [] }],
  ['21 ingredients', { ingredients: Array(21).fill(KPV) }],
  ['an amount of 0', { ingredients: [{ ...KPV, amount: 0 }] }],
  ['an ingredient with two items', { ingredients: [{ ...KPV, customName: 'B12' }] }],
  ['a name of 61 characters', { name: 'x'.repeat(61) }],
])('keeps the saved blend when an edit has %s', (_description, overrides) => {
  expect(() => app.commitWrite(saveBlend, { ...BLEND, ...overrides })).toThrow('violates rule');
  expect(listBlends(app.database)).toMatchObject([BLEND]);
});

it('deletes a blend that no cycle uses', () => {
  app.commitWrite(deleteBlend, 'blend-1');

  expect(findBlend(app.database, 'blend-1')).toBeUndefined();
});

describe('a blend that a cycle uses', () => {
  beforeEach(() => {
    app.commitWrite(saveCycle, { plan: buildCyclePlan({ components: [{ blendId: 'blend-1' }] }) });
  });

  it("has the component's amount as its dose", () => {
    expect(listDosesOnDate(app.database, '2027-02-01')).toMatchObject([
      { plannedAmount: 250, unit: 'mcg' },
    ]);
  });

  it('is only hidden by deleteBlend', () => {
    app.commitWrite(deleteBlend, 'blend-1');

    expect(listBlends(app.database)).toEqual([]);
    expect(listDosesOnDate(app.database, '2027-02-01')[0]?.itemName).toBe('Night blend');
  });

  it('takes a new recipe in place while no dose is recorded', () => {
    app.commitWrite(saveBlend, NEW_RECIPE);

    expect(listBlends(app.database)).toMatchObject([NEW_RECIPE]);
  });

  describe('with a recorded dose', () => {
    beforeEach(() => {
      const doseIds = listDosesOnDate(app.database, '2027-02-01').map(({ id }) => id);
      app.commitWrite(markDosesTaken, { doseIds, takenAt: 'now' });
    });

    it('is replaced in the list by a new blend when its recipe changes', () => {
      const id = app.commitWrite(saveBlend, NEW_RECIPE);

      expect(listBlends(app.database)).toMatchObject([{ ...NEW_RECIPE, id }]);
    });

    it('keeps the old recipe for the cycle', () => {
      app.commitWrite(saveBlend, NEW_RECIPE);

      expect(getComponent(app.database, 'cycle-1-0').component.blendId).toBe('blend-1');
      expect(findBlend(app.database, 'blend-1')).toMatchObject(BLEND);
    });

    it.each([{ name: 'Evening blend' }, { ingredients: [VITAMIN, KPV] }])(
      'keeps its id after the edit %j',
      (overrides) => {
        expect(app.commitWrite(saveBlend, { ...BLEND, ...overrides })).toBe('blend-1');
      },
    );
  });
});

it('refuses a switch to the new recipe that repeats a taken dose', () => {
  const item = { catalogId: null, blendId: 'blend-1', itemName: 'Night blend' };
  const plan = buildCyclePlan({ startDate: '2027-01-08', components: [item] });
  app.commitWrite(saveCycle, { plan });
  const doseIds = listDosesOnDate(app.database, '2027-01-08').map(({ id }) => id);
  app.commitWrite(markDosesTaken, { doseIds, takenAt: 'now' });
  const blendId = app.commitWrite(saveBlend, NEW_RECIPE);

  const components = [buildComponent({ ...item, id: 'replacement', blendId })];

  expect(() => app.commitWrite(saveCycle, { plan: { ...plan, components } })).toThrow(
    'has a dose on 2027-01-08',
  );
});
