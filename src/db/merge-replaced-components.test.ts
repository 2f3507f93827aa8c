import { buildComponent } from '../../dev/sample-data/plan-builders';
import { createPhonePair, describeAllDoses, readData } from '../../test/archives/create-phone-pair';
import type { TestCycle } from '../../test/create-test-cycle';
import { readTables } from './all-tables';
import { endCycle } from './cycle-writes';
import { markDosesSkipped, markDosesTaken } from './dose-writes';
import { mergeArchive } from './import-writes';

const DATE = '2027-02-02';
const TWICE_DAILY = ['08:00', '20:00'];

function listDoseIds({ database }: TestCycle, times: string[]) {
  return readTables(database)
    .doses.filter(({ scheduledAt }) => times.some((time) => scheduledAt === `${DATE}T${time}`))
    .map(({ id }) => id);
}

function takeDoses(phone: TestCycle, times: string[], takenAt = `${DATE}T21:00`) {
  phone.clock.setDateTime(takenAt);
  phone.commitWrite(markDosesTaken, { doseIds: listDoseIds(phone, times), takenAt: 'now' });
}

function describeDay(phone: TestCycle) {
  return describeAllDoses(phone, DATE).sort();
}

// Replacing a component stops it if it has a recorded dose, and otherwise deletes it.
describe.each([
  ['stopped', '2027-02-01T21:00'],
  ['deleted', '2027-01-31T12:00'],
])('a component that was %s and replaced locally', (_, replacedAt) => {
  async function createReplacedPair(timesOfDay = TWICE_DAILY) {
    const pair = await createPhonePair({ durationDays: 2, timesOfDay: TWICE_DAILY });
    const replacement = buildComponent({ startOffsetDays: 1, durationDays: 1, timesOfDay });
    pair.local.takeDosesUntil(replacedAt);
    pair.local.editPlan({ components: [replacement] });
    return pair;
  }

  it('has one record of a dose that both phones took', async () => {
    const { local, other, mergeOther } = await createReplacedPair();
    takeDoses(local, ['08:00']);
    takeDoses(other, ['08:00']);

    mergeOther();

    expect(describeDay(local)).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('has one record of that dose on the other phone too', async () => {
    const { local, other } = await createReplacedPair();
    takeDoses(local, ['08:00']);
    takeDoses(other, ['08:00']);

    other.commitWrite(mergeArchive, readData(local));

    expect(describeDay(other)).toEqual(['08:00 taken', '20:00 pending']);
  });

  it("has one record after a second Merge, although the first added the day's other dose", async () => {
    const { local, other, mergeOther } = await createReplacedPair();
    takeDoses(local, ['08:00']);
    takeDoses(other, TWICE_DAILY);

    mergeOther();
    mergeOther();

    expect(describeDay(local)).toEqual(['08:00 taken', '20:00 taken']);
  });

  it('leaves no dose pending at the time of one that the archive has as taken', async () => {
    const { local, other, mergeOther } = await createReplacedPair(['06:00', '08:00']);
    takeDoses(local, ['06:00']);
    takeDoses(other, ['08:00']);

    mergeOther();

    expect(describeDay(local)).toEqual(['06:00 taken', '08:00 taken']);
  });

  it("replaces the day's second pending dose in a later Merge", async () => {
    const { local, other, mergeOther } = await createReplacedPair(['09:00', '21:00']);
    takeDoses(other, ['08:00']);
    mergeOther();
    takeDoses(other, ['20:00']);

    mergeOther();

    expect(describeDay(local)).toEqual(['08:00 taken', '20:00 taken']);
  });

  it('keeps both records if their planned times differ', async () => {
    const { local, other, mergeOther } = await createReplacedPair(['09:00']);
    takeDoses(local, ['09:00']);
    takeDoses(other, ['08:00']);

    mergeOther();

    expect(describeDay(local)).toEqual(['08:00 taken', '09:00 taken']);
  });

  it('keeps both records if they were taken on different dates', async () => {
    const { local, other, mergeOther } = await createReplacedPair(['08:00']);
    takeDoses(local, ['08:00']);
    takeDoses(other, ['08:00'], '2027-02-04T09:00');

    mergeOther();

    expect(describeDay(local)).toEqual(['08:00 taken', '08:00 taken']);
  });

  it("replaces a local skip with the archive's taken dose", async () => {
    const { local, other, mergeOther } = await createReplacedPair(['08:00']);
    local.commitWrite(markDosesSkipped, listDoseIds(local, ['08:00']));
    takeDoses(other, ['08:00']);

    mergeOther();

    expect(describeDay(local)).toEqual(['08:00 taken']);
  });

  it('has the preview name no day on which only one record is taken', async () => {
    const { local, other, previewMerge } = await createReplacedPair(['09:00']);
    takeDoses(local, ['09:00']);
    other.skipDose(`${DATE}T08:00`);

    expect(previewMerge().planNotices).toMatchObject([{ possibleDuplicateDates: [] }]);
  });

  it.each([
    ['09:00', ['08:00'], [DATE]],
    ['09:00', ['20:00'], [DATE]],
    ['08:00', ['08:00'], []],
    ['08:00', TWICE_DAILY, []],
  ])(
    'taken at %s here and %j there, has the preview name %j',
    async (time, otherTimes, expectedDates) => {
      const { local, other, previewMerge } = await createReplacedPair([time]);
      takeDoses(local, [time]);
      takeDoses(other, otherTimes);

      expect(previewMerge().planNotices).toMatchObject([{ possibleDuplicateDates: expectedDates }]);
    },
  );

  it('has the preview name the day although the archive has ended the cycle', async () => {
    const { local, other, previewMerge } = await createReplacedPair(['09:00']);
    takeDoses(local, ['09:00']);
    takeDoses(other, ['08:00']);
    other.commitWrite(endCycle, other.cycleId);

    expect(previewMerge().planNotices).toMatchObject([{ possibleDuplicateDates: [DATE] }]);
  });
});

it('leaves no dose pending if one local component replaced two that are taken', async () => {
  const { local, other, mergeOther } = await createPhonePair();
  const evening = buildComponent({ id: 'evening', timesOfDay: ['20:00'] });
  other.editPlan({ components: [other.getComponent(), evening] });
  takeDoses(other, TWICE_DAILY);
  local.editPlan({ components: [buildComponent({ timesOfDay: ['09:00', '21:00'] })] });

  mergeOther();

  expect(describeDay(local)).toEqual(['08:00 taken', '20:00 taken']);
});

describe('two components of one item and time that were replaced locally', () => {
  async function createReplacedPair(replacementIds: string[]) {
    const pair = await createPhonePair();
    const { local, other } = pair;
    other.editPlan({ components: [other.getComponent(), buildComponent({ id: 'second' })] });
    local.editPlan({ components: replacementIds.map((id) => buildComponent({ id })) });
    return pair;
  }

  it('leave no dose pending if the archive has both as taken', async () => {
    const { local, other, mergeOther } = await createReplacedPair(['third', 'fourth']);
    takeDoses(other, ['08:00']);
    local.clock.setDateTime(`${DATE}T21:00`);
    const doseIds = listDoseIds(local, ['08:00']).sort().slice(0, 1);
    local.commitWrite(markDosesTaken, { doseIds, takenAt: 'now' });

    mergeOther();

    expect(describeDay(local)).toEqual(['08:00 taken', '08:00 taken']);
  });

  it('gain no record in a second Merge', async () => {
    const { local, other, mergeOther } = await createReplacedPair(['third']);
    takeDoses(other, ['08:00']);
    // Only the first component's dose becomes skipped.
    other.undoDose(`${DATE}T08:00`);
    other.skipDose(`${DATE}T08:00`);
    local.commitWrite(markDosesSkipped, listDoseIds(local, ['08:00']));
    mergeOther();

    const summary = mergeOther();

    expect(summary.addedCounts.doseCount).toBe(0);
  });
});
