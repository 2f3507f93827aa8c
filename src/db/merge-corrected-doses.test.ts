import { readData } from '../../test/archives/create-phone-pair';
import {
  AFTER_EXPORT,
  createPair,
  DATE,
  editFirstDose,
  FIRST_DOSE,
  SKIPPED,
  TAKEN,
} from '../../test/archives/first-dose-pair';
import { mergeArchive } from './import-writes';

const MOVED_DOSE = '2027-02-01T20:00';
const PENDING = { state: 'pending' } as const;

describe('a dose that is taken in a backup', () => {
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
    local.rescheduleDose(FIRST_DOSE, MOVED_DOSE);

    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 rescheduled', '20:00 pending']);
  });

  it('keeps a later skip of its moved dose', async () => {
    const { local, mergeOther } = await createUndonePair();
    local.rescheduleDose(FIRST_DOSE, MOVED_DOSE);
    local.skipDose(MOVED_DOSE);

    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 rescheduled', '20:00 skipped']);
  });

  it('stays pending after a change of its note', async () => {
    const { local, mergeOther } = await createUndonePair();
    editFirstDose(local, PENDING, 'Tapped by mistake');

    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 pending']);
  });

  it('is in the preview', async () => {
    const { previewMerge } = await createUndonePair();

    expect(previewMerge().doseNotices).toEqual([
      { itemName: 'BPC-157', dates: [DATE], outcome: 'staysPending' },
    ]);
  });
});

describe('a dose that only the archive took', () => {
  it.each([
    [SKIPPED, null],
    [PENDING, null],
    [PENDING, 'Travel day'],
  ])('becomes taken despite a later edit to %j with the note %j', async (outcome, note) => {
    const { local, other, mergeOther } = await createPair();
    other.takeDose(FIRST_DOSE);
    local.clock.setDateTime(AFTER_EXPORT);
    editFirstDose(local, outcome, note);

    mergeOther();

    expect(local.getDoseAt(FIRST_DOSE)).toMatchObject({ state: 'taken', note });
  });
});

describe('a taken moved dose that Undo deleted after the export', () => {
  async function createDeletedMovePair() {
    const pair = await createPair();
    pair.other.rescheduleDose(FIRST_DOSE, MOVED_DOSE);
    pair.other.takeDose(MOVED_DOSE);
    pair.mergeOther();
    pair.local.clock.setDateTime(AFTER_EXPORT);
    pair.local.undoDose(MOVED_DOSE);
    pair.local.undoDose(FIRST_DOSE);
    return pair;
  }

  it('becomes taken', async () => {
    const { local, mergeOther } = await createDeletedMovePair();

    mergeOther();

    expect(local.describeDay(DATE)).toEqual(['08:00 rescheduled', '20:00 taken']);
  });

  it('is in the preview', async () => {
    const { previewMerge } = await createDeletedMovePair();

    expect(previewMerge().doseNotices).toEqual([
      { itemName: 'BPC-157', dates: [DATE], outcome: 'pendingBecomesTaken' },
    ]);
  });
});
