import type { Ingredient } from '@/domain/blend';

import { buildComponent, type ComponentOverrides } from '../../dev/sample-data/plan-builders';
import { createPhonePair, describeAllDoses, readData } from '../../test/archives/create-phone-pair';
import { WEEKLY, type TestCycle } from '../../test/create-test-cycle';
import { readTables } from './all-tables';
import { saveBlend } from './blends';
import { listComponentDoses } from './dose-rows';
import { markDosesTaken } from './dose-writes';
import { replaceWithArchive } from './import-writes';

function replaceComponent(phone: TestCycle, overrides: ComponentOverrides) {
  phone.editPlan({ components: [buildComponent({ ...WEEKLY, id: 'added', ...overrides })] });
}

it('adds no upcoming dose of a replacement that has other weekdays', async () => {
  const { local, other, mergeOther } = await createPhonePair(WEEKLY);
  other.takeDosesUntil('2027-02-01T09:00');
  replaceComponent(other, { startOffsetDays: 10 });

  mergeOther();

  expect(describeAllDoses(local, '2027-02-11')).toEqual([]);
});

describe.each([
  ['other', 'added'],
  ['local', 'cycle-1-0'],
] as const)('a blend that %s switched to a new recipe', (side, archiveComponentId) => {
  const KPV: Ingredient = { catalogId: 'kpv', customName: null, amount: 10, unit: 'mg' };
  const BLEND = { id: 'blend-1', name: 'Night blend', ingredients: [KPV] };
  const ITEM = { catalogId: null, blendId: BLEND.id, itemName: BLEND.name };

  /** The new recipe starts on 02-08, and the archive takes that date's dose. */
  async function createSwitchedPair() {
    const pair = await createPhonePair(WEEKLY);
    const { local, other } = pair;
    local.commitWrite(saveBlend, BLEND);
    local.editComponent(ITEM);
    local.takeDosesUntil('2027-02-01T09:00');
    other.commitWrite(replaceWithArchive, readData(local));

    const ingredients = [{ ...KPV, amount: 20 }];
    const blendId = pair[side].commitWrite(saveBlend, { ...BLEND, ingredients });
    replaceComponent(pair[side], { ...ITEM, blendId, startOffsetDays: 7 });

    other.clock.setDateTime('2027-02-08T08:00');
    const doseIds = listComponentDoses(other.database, archiveComponentId)
      .filter(({ scheduledAt }) => scheduledAt === '2027-02-08T08:00')
      .map(({ id }) => id);
    other.commitWrite(markDosesTaken, { doseIds, takenAt: 'now' });
    return pair;
  }

  it.each([
    ['2027-02-08', '08:00 taken'],
    ['2027-02-15', '08:00 pending'],
  ])('has one dose on %s', async (date, expectedDose) => {
    const { local, mergeOther } = await createSwitchedPair();

    mergeOther();

    expect(describeAllDoses(local, date)).toEqual([expectedDose]);
  });

  it('has one notice with the doses of both recipes', async () => {
    const { previewMerge } = await createSwitchedPair();

    expect(previewMerge().planNotices).toMatchObject([
      { lastTakenAt: '2027-02-08T08:00', nextDose: { scheduledAt: '2027-02-15T08:00' } },
    ]);
  });

  it('does not change in a second Merge', async () => {
    const { local, mergeOther } = await createSwitchedPair();
    mergeOther();
    const expectedTables = readTables(local.database);

    mergeOther();

    expect(readTables(local.database)).toEqual(expectedTables);
  });
});
