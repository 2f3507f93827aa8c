import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { createPhonePair } from '../../test/archives/create-phone-pair';
import { saveCycle } from './cycle-writes';

const FIRST_DOSE = '2027-02-01T08:00';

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
