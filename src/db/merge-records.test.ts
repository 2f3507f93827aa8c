import { buildVialInput } from '../../dev/sample-data/sample-vials';
import { createPhonePair } from '../../test/archives/create-phone-pair';
import { buildJournalEntry, buildMetricEntry } from '../../test/build-log-entries';
import { readTables } from './all-tables';
import { findBlend, saveBlend } from './blends';
import { saveCheckIn } from './check-ins';
import { editDose } from './dose-edits';
import { saveJournalEntry } from './journal-entries';
import { saveMetricEntry } from './metric-entries';
import { listCustomMetricTypes, saveMetricType } from './metric-types';
import { saveVial } from './vial-writes';

const MERGED_AT = '2027-01-31T12:00:00-05:00';

function buildBlend(amount: number) {
  const ingredient = { catalogId: 'bpc-157', customName: null, amount, unit: 'mg' } as const;
  return { id: 'blend-1', name: 'Blend', ingredients: [ingredient] };
}

it('skips a row whose id exists', async () => {
  const { local, other, mergeOther } = await createPhonePair();
  local.commitWrite(saveJournalEntry, buildJournalEntry({ text: 'Local' }));
  other.commitWrite(saveJournalEntry, buildJournalEntry({ text: 'Other' }));

  mergeOther();

  expect(readTables(local.database).journalEntries).toMatchObject([{ text: 'Local' }]);
});

it('only fills the blanks of a check-in with the same date', async () => {
  const { local, other, mergeOther } = await createPhonePair();
  local.commitWrite(saveCheckIn, { date: '2027-01-30', mood: 2, sleepHours: 0 });
  other.commitWrite(saveCheckIn, { date: '2027-01-30', mood: 5, sleepHours: 8, sleepQuality: 4 });

  mergeOther();

  expect(readTables(local.database).checkIns).toMatchObject([
    { mood: 2, sleepHours: 0, sleepQuality: 4, note: null },
  ]);
});

describe('a custom metric', () => {
  it('matches by name and kind', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.commitWrite(saveMetricType, { id: 'local', name: 'Steps', unitKind: 'none' });
    other.commitWrite(saveMetricType, { id: 'other', name: 'steps', unitKind: 'none' });
    other.commitWrite(saveMetricEntry, buildMetricEntry({ typeId: 'other' }));

    mergeOther();

    expect(listCustomMetricTypes(local.database)).toHaveLength(1);
    expect(readTables(local.database).metricEntries).toMatchObject([{ typeId: 'local' }]);
  });

  it.each(['local', 'other'])('of another kind with id "%s" is added once', async (id) => {
    const { local, other, mergeOther } = await createPhonePair();
    local.commitWrite(saveMetricType, { id: 'local', name: 'Muscle', unitKind: 'percent' });
    other.commitWrite(saveMetricType, { id, name: 'Muscle', unitKind: 'mass' });

    mergeOther();
    mergeOther();

    const unitKinds = listCustomMetricTypes(local.database).map(({ unitKind }) => unitKind);
    expect(unitKinds).toEqual(['percent', 'mass']);
  });
});

it('does not add ingredients to a blend that exists', async () => {
  const { local, other, mergeOther } = await createPhonePair();
  local.commitWrite(saveBlend, buildBlend(5));
  other.commitWrite(saveBlend, buildBlend(10));

  mergeOther();

  expect(findBlend(local.database, 'blend-1')?.ingredients).toMatchObject([{ amount: 5 }]);
});

describe('vials', () => {
  it.each([
    { otherMixedDate: '2027-01-25', expected: [MERGED_AT, null] },
    { otherMixedDate: '2027-01-15', expected: [null, MERGED_AT] },
  ])('of one item leave only the latest open', async ({ otherMixedDate, expected }) => {
    const { local, other, mergeOther } = await createPhonePair();
    local.commitWrite(saveVial, buildVialInput({ id: 'local', mixedDate: '2027-01-20' }));
    other.commitWrite(saveVial, buildVialInput({ id: 'other', mixedDate: otherMixedDate }));

    mergeOther();

    expect(readTables(local.database).vials.map(({ closedAt }) => closedAt)).toEqual(expected);
  });

  it.each([
    { otherAmount: 5, closedAt: null },
    { otherAmount: 10, closedAt: MERGED_AT },
  ])('of a blend stay open only if the recipes are equal', async ({ otherAmount, closedAt }) => {
    const { local, other, mergeOther } = await createPhonePair();
    local.commitWrite(saveBlend, buildBlend(5));
    other.commitWrite(saveBlend, buildBlend(otherAmount));
    other.commitWrite(saveVial, buildVialInput({ blendId: 'blend-1', mixedDate: '2027-01-20' }));

    mergeOther();

    expect(readTables(local.database).vials).toMatchObject([{ closedAt }]);
  });

  it('arrive with the doses and sites that refer to them', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    const takenAt = '2027-02-01T08:00';
    other.clock.setDateTime(takenAt);
    other.commitWrite(saveVial, buildVialInput({ mixedDate: '2027-01-20' }));
    other.commitWrite(editDose, {
      doseId: other.getDoseAt(takenAt).id,
      outcome: { state: 'taken', takenAt, amount: 250, unit: 'mcg', site: 'leftArm' },
      note: null,
    });

    mergeOther();

    expect(local.getDoseAt(takenAt)).toMatchObject({ vialId: 'vial-1', site: 'leftArm' });
  });
});
