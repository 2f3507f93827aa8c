import { createPhonePair } from '../../test/archives/create-phone-pair';
import { setDoseSite } from './dose-sites';

const DATE = '2027-02-01';
const TAKEN_AT = '2027-02-01T11:00';

/** The local phone has an extra dose at `TAKEN_AT`. */
async function createPair() {
  const pair = await createPhonePair();
  pair.local.clock.setDateTime('2027-02-01T12:00');
  pair.other.clock.setDateTime('2027-02-01T12:00');
  pair.local.logExtraDose(TAKEN_AT);
  return pair;
}

describe('an extra dose with the same time and amount on both phones', () => {
  it('is one dose', async () => {
    const { local, other, mergeOther } = await createPair();
    other.logExtraDose(TAKEN_AT);

    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 pending', '11:00 taken']);
  });

  it('gets a blank site from the archive', async () => {
    const { local, other, mergeOther } = await createPair();
    other.commitWrite(setDoseSite, { doseId: other.logExtraDose(TAKEN_AT), site: 'leftArm' });

    mergeOther();

    expect(local.getDoseAt(TAKEN_AT).site).toBe('leftArm');
  });

  it('pairs with only one of two in the archive, in a second Merge too', async () => {
    const { local, other, mergeOther } = await createPair();
    other.logExtraDose(TAKEN_AT);
    other.logExtraDose(TAKEN_AT);

    mergeOther();
    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 pending', '11:00 taken', '11:00 taken']);
  });

  it("is no possible duplicate of the archive's other extra dose", async () => {
    const { other, previewMerge } = await createPair();
    other.logExtraDose(TAKEN_AT);
    other.logExtraDose('2027-02-01T11:30');

    expect(previewMerge().planNotices).toEqual([]);
  });
});

describe('an extra dose that the archive has at another time of its date', () => {
  it('stays beside that one', async () => {
    const { local, other, mergeOther } = await createPair();
    other.logExtraDose('2027-02-01T11:05');

    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 pending', '11:00 taken', '11:05 taken']);
  });

  it('is in the preview', async () => {
    const { other, previewMerge } = await createPair();
    other.logExtraDose('2027-02-01T11:05');

    expect(previewMerge().planNotices).toMatchObject([{ possibleDuplicateDates: [DATE] }]);
  });

  it('is in the preview if the archive logged it as the planned dose', async () => {
    const { other, previewMerge } = await createPair();
    other.takeDose('2027-02-01T08:00');

    expect(previewMerge().planNotices).toMatchObject([{ possibleDuplicateDates: [DATE] }]);
  });
});
