import { buildVialInput } from '../../dev/sample-data/sample-vials';
import { createPhonePair, readData } from '../../test/archives/create-phone-pair';
import type { TestCycle } from '../../test/create-test-cycle';
import { editDose, type DoseOutcome } from './dose-edits';
import { setDoseSite } from './dose-sites';
import { mergeArchive } from './import-writes';
import { getVial } from './vial-queries';
import { saveVial } from './vial-writes';

const DATE = '2027-02-01';
const FIRST_DOSE = '2027-02-01T08:00';
const EXPORTED_AT = '2027-02-01T12:00';
const AFTER_EXPORT = '2027-02-01T13:00';
const SKIPPED = { state: 'skipped' } as const;
const TAKEN = { state: 'taken', takenAt: FIRST_DOSE, amount: 250, unit: 'mcg' } as const;

/** The local clock reads a time between the first dose and the export. */
async function createPair() {
  const pair = await createPhonePair();
  pair.local.clock.setDateTime('2027-02-01T09:00');
  pair.other.clock.setDateTime(EXPORTED_AT);
  return pair;
}

function editFirstDose(phone: TestCycle, outcome: DoseOutcome, note: string | null = null) {
  phone.commitWrite(editDose, { doseId: phone.getDoseAt(FIRST_DOSE).id, outcome, note });
}

describe('a dose that is skipped locally and taken in the archive', () => {
  it('becomes taken', async () => {
    const { local, other, mergeOther } = await createPair();
    local.skipDose(FIRST_DOSE);
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 taken']);
  });

  it('counts in its vial', async () => {
    const { local, other, mergeOther } = await createPair();
    local.skipDose(FIRST_DOSE);
    other.commitWrite(saveVial, buildVialInput());
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(getVial(local.database, 'vial-1').takenQuantities).toMatchObject([{ amount: 250 }]);
  });

  it('stays skipped if it was corrected after the backup', async () => {
    const { local } = await createPair();
    local.takeDose(FIRST_DOSE);
    const backup = readData(local);
    local.clock.setDateTime(AFTER_EXPORT);
    editFirstDose(local, SKIPPED);

    local.commitWrite(mergeArchive, backup);

    expect(local.describeDay(DATE)).toEqual(['08:00 skipped']);
  });

  it('stays skipped if it was undone and skipped after the backup', async () => {
    const { local } = await createPair();
    local.takeDose(FIRST_DOSE);
    const backup = readData(local);
    local.clock.setDateTime(AFTER_EXPORT);
    local.undoDose(FIRST_DOSE);
    local.skipDose(FIRST_DOSE);

    local.commitWrite(mergeArchive, backup);

    expect(local.describeDay(DATE)).toEqual(['08:00 skipped']);
  });

  it('becomes taken despite a later edit if the archive took a moved dose', async () => {
    const { local, other, mergeOther } = await createPair();
    other.rescheduleDose(FIRST_DOSE, '2027-02-01T20:00');
    other.takeDose('2027-02-01T20:00');
    local.clock.setDateTime(AFTER_EXPORT);
    editFirstDose(local, SKIPPED);

    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 rescheduled', '20:00 taken']);
  });

  it('keeps the local note alone if both exceed the length limit', async () => {
    const { local, other, mergeOther } = await createPair();
    editFirstDose(local, SKIPPED, 'a'.repeat(1000));
    editFirstDose(other, TAKEN, 'b'.repeat(1000));

    mergeOther();

    expect(local.getDoseAt(FIRST_DOSE)).toMatchObject({ state: 'taken', note: 'a'.repeat(1000) });
  });

  describe.each([
    ['2027-02-01T09:00', 'becomesTaken'],
    [AFTER_EXPORT, 'staysSkipped'],
  ])('with the skip saved at %s', (editedAt, outcome) => {
    async function createConflictingPair() {
      const pair = await createPair();
      pair.local.clock.setDateTime(editedAt);
      editFirstDose(pair.local, SKIPPED, 'Felt ill');
      editFirstDose(pair.other, TAKEN, 'Stung');
      return pair;
    }

    it(`is in the preview as ${outcome}`, async () => {
      const { previewMerge } = await createConflictingPair();

      expect(previewMerge().doseNotices).toEqual([{ itemName: 'BPC-157', dates: [DATE], outcome }]);
    });

    it('has both notes', async () => {
      const { local, mergeOther } = await createConflictingPair();

      mergeOther();

      expect(local.getDoseAt(FIRST_DOSE).note).toBe('Felt ill\nStung');
    });

    it('does not change in a second Merge', async () => {
      const { local, mergeOther } = await createConflictingPair();
      mergeOther();
      const expectedDoses = local.listDoses();

      mergeOther();

      expect(local.listDoses()).toEqual(expectedDoses);
    });
  });
});

describe('a dose that was undone after the export', () => {
  async function createUndonePair(note: string | null = null) {
    const pair = await createPair();
    editFirstDose(pair.other, TAKEN, note);
    pair.mergeOther();
    pair.local.clock.setDateTime(AFTER_EXPORT);
    pair.local.undoDose(FIRST_DOSE);
    return pair;
  }

  it.each([null, 'Stung'])('stays pending with the note %j', async (note) => {
    const { local, mergeOther } = await createUndonePair(note);

    mergeOther();

    expect(local.getDoseAt(FIRST_DOSE)).toMatchObject({ state: 'pending', note });
  });

  it('keeps a later reschedule', async () => {
    const { local, mergeOther } = await createUndonePair();
    local.rescheduleDose(FIRST_DOSE, '2027-02-01T20:00');

    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 rescheduled', '20:00 pending']);
  });

  it('is in the preview', async () => {
    const { previewMerge } = await createUndonePair();

    expect(previewMerge().doseNotices).toEqual([
      { itemName: 'BPC-157', dates: [DATE], outcome: 'staysPending' },
    ]);
  });
});

describe('a pending dose that got a note after the export', () => {
  async function createNotedPair() {
    const pair = await createPair();
    pair.other.takeDose(FIRST_DOSE);
    pair.local.clock.setDateTime(AFTER_EXPORT);
    editFirstDose(pair.local, { state: 'pending' }, 'Travel day');
    return pair;
  }

  it('becomes taken', async () => {
    const { local, mergeOther } = await createNotedPair();

    mergeOther();

    expect(local.getDoseAt(FIRST_DOSE)).toMatchObject({ state: 'taken', note: 'Travel day' });
  });

  it('is in the preview', async () => {
    const { previewMerge } = await createNotedPair();

    expect(previewMerge().doseNotices).toEqual([
      { itemName: 'BPC-157', dates: [DATE], outcome: 'pendingBecomesTaken' },
    ]);
  });
});

it('says that a dose stays taken if the archive has it as skipped', async () => {
  const { local, other, previewMerge } = await createPair();
  local.takeDose(FIRST_DOSE);
  other.skipDose(FIRST_DOSE);

  expect(previewMerge().doseNotices).toMatchObject([{ outcome: 'staysTaken' }]);
});

describe('a dose that both phones took', () => {
  it('gets a blank site, vial and note from the archive', async () => {
    const { local, other, mergeOther } = await createPair();
    local.takeDose(FIRST_DOSE);
    other.commitWrite(saveVial, buildVialInput());
    editFirstDose(other, { ...TAKEN, site: 'leftArm' }, 'Stung');

    mergeOther();

    expect(local.getDoseAt(FIRST_DOSE)).toMatchObject({
      actualAt: '2027-02-01T09:00:00-05:00',
      site: 'leftArm',
      vialId: 'vial-1',
      note: 'Stung',
    });
  });

  it('keeps its own site and note', async () => {
    const { local, other, mergeOther } = await createPair();
    editFirstDose(local, { ...TAKEN, site: 'rightArm' }, 'Fine');
    editFirstDose(other, { ...TAKEN, site: 'leftArm' }, 'Stung');

    mergeOther();

    expect(local.getDoseAt(FIRST_DOSE)).toMatchObject({ site: 'rightArm', note: 'Fine' });
  });

  it('gets no vial from a record with another date taken', async () => {
    const { local, other, mergeOther } = await createPair();
    local.takeDose(FIRST_DOSE);
    other.clock.setDateTime('2027-02-02T07:00');
    other.commitWrite(saveVial, buildVialInput({ mixedDate: '2027-02-02' }));
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(local.getDoseAt(FIRST_DOSE).vialId).toBeNull();
  });

  it('does not regain a note that was deleted after the export', async () => {
    const { local, other, mergeOther } = await createPair();
    editFirstDose(other, TAKEN, 'Stung');
    mergeOther();
    local.clock.setDateTime(AFTER_EXPORT);
    editFirstDose(local, TAKEN, null);

    mergeOther();

    expect(local.getDoseAt(FIRST_DOSE).note).toBeNull();
  });

  it('counts as filled in the first Merge only', async () => {
    const { local, other, mergeOther } = await createPair();
    local.takeDose(FIRST_DOSE);
    editFirstDose(other, TAKEN, 'Stung');

    const summaries = [mergeOther(), mergeOther()];

    expect(summaries).toMatchObject([{ filledDoseCount: 1 }, { filledDoseCount: 0 }]);
  });

  it('gets a blank site if it is an extra dose', async () => {
    const { local, other, mergeOther } = await createPair();
    const doseId = other.logExtraDose('2027-02-01T08:30');
    mergeOther();
    other.commitWrite(setDoseSite, { doseId, site: 'leftArm' });

    mergeOther();

    expect(local.getDoseAt('2027-02-01T08:30').site).toBe('leftArm');
  });
});
