import { buildVialInput } from '../../dev/sample-data/sample-vials';
import {
  AFTER_EXPORT,
  createPair,
  DATE,
  editFirstDose,
  FIRST_DOSE,
  SKIPPED,
  TAKEN,
} from '../../test/archives/first-dose-pair';
import { setDoseSite } from './dose-sites';
import { getVial } from './vial-queries';
import { saveVial } from './vial-writes';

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
  ])('with a correction from taken to skipped at %s', (editedAt, outcome) => {
    async function createConflictingPair() {
      const pair = await createPair();
      pair.local.clock.setDateTime(editedAt);
      pair.local.takeDose(FIRST_DOSE);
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
