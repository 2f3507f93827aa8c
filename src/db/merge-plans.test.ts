import { buildComponent } from '../../dev/sample-data/plan-builders';
import { createPhonePair, describeAllDoses } from '../../test/archives/create-phone-pair';
import { editDose } from './dose-edits';

const FIRST_DOSE = '2027-02-01T08:00';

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
      pauses: [{ startDate: '2027-02-02', endDate: '2027-02-02', keepsDoseCount: true }],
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
