import { buildComponent, buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { createPhonePair } from '../../test/archives/create-phone-pair';
import type { TestCycle } from '../../test/create-test-cycle';
import { readTables } from './all-tables';
import { endCycle, saveCycle } from './cycle-writes';
import { editDose } from './dose-edits';
import { listDosesOnDate } from './dose-queries';
import { markDosesTaken, rescheduleDose } from './dose-writes';

const FIRST_DOSE = '2027-02-01T08:00';

/** Returns the doses on `date` in every component: `08:00 taken`. */
function describeAllDoses({ database }: TestCycle, date: string) {
  return readTables(database)
    .doses.filter(({ scheduledAt }) => scheduledAt.startsWith(date))
    .map(({ scheduledAt, state }) => `${scheduledAt.slice(-5)} ${state}`);
}

describe('a component that both phones have', () => {
  it('still has five doses after their time was changed locally', async () => {
    const { local, mergeOther } = await createPhonePair({ durationDays: 5 });
    local.editComponent({ timesOfDay: ['20:00'] });

    mergeOther();

    const times = local.listDoses().map(({ scheduledAt }) => scheduledAt.slice(-5));
    expect(times).toEqual(['20:00', '20:00', '20:00', '20:00', '20:00']);
  });

  it('keeps the local steps and pauses', async () => {
    const { local, other, mergeOther } = await createPhonePair({ durationDays: 4 });
    local.editComponent({
      amountSteps: [{ startDayIndex: 3, amount: 300 }],
      pauses: [{ startDate: '2027-02-02', endDate: '2027-02-02' }],
    });
    other.editComponent({ amount: 500, durationDays: 20 });

    mergeOther();

    expect(local.listAmounts()).toEqual([250, 250, 300]);
  });

  it.each(['takeDose', 'skipDose'] as const)('replaces a pending dose after %s', async (action) => {
    const { local, other, mergeOther } = await createPhonePair();
    other[action](FIRST_DOSE);

    mergeOther();

    expect(local.listDoses()).toEqual(other.listDoses());
  });

  it('keeps a local skip of a dose that the archive has as taken', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.skipDose(FIRST_DOSE);
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(local.describeDay('2027-02-01')).toEqual(['08:00 skipped']);
  });

  it('pairs doses with different ids in time order, pending ones included', async () => {
    const { local, other, mergeOther } = await createPhonePair({ durationDays: 1 });
    local.editComponent({ durationDays: 2, timesOfDay: ['09:00', '21:00'] });
    other.editComponent({ durationDays: 2, timesOfDay: ['08:00', '20:00'] });
    other.takeDose('2027-02-02T20:00');

    mergeOther();

    expect(local.describeDay('2027-02-02')).toEqual(['09:00 pending', '20:00 taken']);
  });

  it('adds a taken dose on a date that the local plan lacks', async () => {
    const { local, other, mergeOther } = await createPhonePair({ durationDays: 1 });
    other.editComponent({ durationDays: 3 });
    other.takeDose('2027-02-02T08:00');

    mergeOther();

    expect(local.listDoseDates()).toEqual(['02-01', '02-02']);
  });

  it('removes a local move of a dose that the archive has as taken', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.rescheduleDose(FIRST_DOSE, '2027-02-02T20:00');
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(local.listDoses()).toEqual(other.listDoses());
  });

  it("replaces a local move with the archive's move that was taken", async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.rescheduleDose(FIRST_DOSE, '2027-02-02T20:00');
    other.rescheduleDose(FIRST_DOSE, '2027-02-03T12:00');
    other.takeDose('2027-02-03T12:00');

    mergeOther();

    expect(local.listDoses()).toEqual(other.listDoses());
  });

  it("ignores the archive's move that is still pending", async () => {
    const { local, other, mergeOther } = await createPhonePair();
    other.rescheduleDose(FIRST_DOSE, '2027-02-01T20:00');

    mergeOther();

    expect(local.describeDay('2027-02-01')).toEqual(['08:00 pending']);
  });

  it('adds an extra dose beside the planned one', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    other.clock.setDateTime('2027-02-01T12:00');
    other.logExtraDose('2027-02-01T11:00');

    mergeOther();

    expect(local.describeDay('2027-02-01')).toEqual(['08:00 pending', '11:00 taken']);
  });

  it('keeps the note of a replaced dose', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    const doseId = local.getDoseAt(FIRST_DOSE).id;
    local.commitWrite(editDose, { doseId, outcome: { state: 'pending' }, note: 'Travel day' });
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(local.getDoseAt(FIRST_DOSE)).toMatchObject({ state: 'taken', note: 'Travel day' });
  });

  it('keeps taken doses under their own item if the local item was changed', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.editComponent({ catalogId: null, customName: 'Other item' });
    other.takeDose(FIRST_DOSE);

    mergeOther();
    mergeOther();

    expect(local.describeDay('2027-02-01')).toEqual(['08:00 pending']);
    expect(local.getPlan().components).toMatchObject([
      { itemName: 'Other item', stoppedAt: null },
      { itemName: 'BPC-157', stoppedAt: '2027-01-31T12:00:00-05:00' },
    ]);
  });

  it("puts a taken dose in place of the pending one of a stopped component's replacement", async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.takeDose(FIRST_DOSE);
    const replacement = buildComponent({ id: 'added', startOffsetDays: 1, timesOfDay: ['20:00'] });
    local.editPlan({ components: [replacement] });
    other.takeDose('2027-02-02T08:00');

    mergeOther();

    expect(describeAllDoses(local, '2027-02-02')).toEqual(['08:00 taken']);
  });
});

describe('a component that only the archive has', () => {
  const added = buildComponent({ id: 'added', sortIndex: 1, timesOfDay: ['20:00'] });

  it('joins the local cycle with its plan', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    other.editPlan({ components: [other.getComponent(), added] });

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual(['08:00 pending', '20:00 pending']);
  });

  it('adds no planned dose if a local component of the same item has replaced it', async () => {
    const { local, mergeOther } = await createPhonePair();
    local.editPlan({ components: [added] });

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual(['20:00 pending']);
  });

  it("puts its taken dose in place of the replacement's pending one", async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.editPlan({ components: [added] });
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual(['08:00 taken']);
  });

  it("removes the replacement's moved dose if it has that dose as taken", async () => {
    const { local, other, mergeOther } = await createPhonePair({ durationDays: 1 });
    local.editPlan({ components: [{ ...added, durationDays: 1 }] });
    const [{ id: doseId }] = readTables(local.database).doses;
    local.commitWrite(rescheduleDose, { doseId, scheduledAt: '2027-02-01T22:00' });
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual(['08:00 taken']);
  });

  it("keeps the replacement's evening dose if both phones took the morning one", async () => {
    const timesOfDay = ['08:00', '20:00'];
    const { local, other, mergeOther } = await createPhonePair({ durationDays: 1, timesOfDay });
    local.editPlan({ components: [{ ...added, durationDays: 1, timesOfDay }] });
    const [{ id: doseId }] = listDosesOnDate(local.database, '2027-02-01');
    local.commitWrite(markDosesTaken, { doseIds: [doseId], takenAt: 'now' });
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toContain('20:00 pending');
  });

  it('adds no planned dose to a cycle that was ended locally', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.commitWrite(endCycle, local.cycleId);
    other.editPlan({ components: [other.getComponent(), added] });

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual([]);
  });

  it('does not become the 21st component', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    const localComponents = Array.from({ length: 19 }, (_, index) =>
      buildComponent({ id: `local-${index}`, customName: `Item ${index}`, durationDays: 1 }),
    );
    local.editPlan({ components: [local.getComponent(), ...localComponents] });
    other.editPlan({ components: [other.getComponent(), added] });

    mergeOther();

    expect(local.getPlan().components).toHaveLength(20);
  });
});

describe('the preview', () => {
  it('has no notice if the plans are equal', async () => {
    const { other, previewMerge } = await createPhonePair();
    other.takeDose(FIRST_DOSE);

    expect(previewMerge().planNotices).toEqual([]);
  });

  it('counts a replaced dose as updated, not as added', async () => {
    const { other, previewMerge } = await createPhonePair();
    other.takeDose(FIRST_DOSE);

    expect(previewMerge().mergeSummary).toMatchObject({
      addedCounts: { doseCount: 0 },
      updatedDoseCount: 1,
      keptCount: 10,
    });
  });

  it('gives the last and next dose that result from a different plan', async () => {
    const { local, other, previewMerge } = await createPhonePair();
    local.editComponent({ timesOfDay: ['20:00'] });
    other.takeDosesUntil('2027-02-02T09:00');
    local.clock.setDateTime('2027-02-02T09:00');

    expect(previewMerge().planNotices).toMatchObject([
      {
        kind: 'conflict',
        itemName: 'BPC-157',
        lastTakenAt: '2027-02-02T08:00',
        nextDose: { scheduledAt: '2027-02-03T20:00' },
      },
    ]);
  });

  it('gives a dose that is due now as the next dose', async () => {
    const { local, previewMerge } = await createPhonePair();
    local.editComponent({ timesOfDay: ['20:00'] });
    local.clock.setDateTime('2027-02-02T20:20');

    expect(previewMerge().planNotices).toMatchObject([
      { nextDose: { scheduledAt: '2027-02-02T20:00' } },
    ]);
  });

  it('says when separate cycles plan one item on the same days', async () => {
    const { local, other, previewMerge } = await createPhonePair();
    local.commitWrite(saveCycle, {
      plan: buildCyclePlan({ id: 'local', startDate: '2027-03-01' }),
    });
    other.commitWrite(saveCycle, {
      plan: buildCyclePlan({ id: 'other', startDate: '2027-03-10' }),
    });

    expect(previewMerge().planNotices).toMatchObject([{ kind: 'overlap', itemName: 'BPC-157' }]);
  });
});
