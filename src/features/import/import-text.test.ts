import { endCycle } from '@/db/cycle-writes';
import { Formatter } from '@/domain/formatter';

import { buildComponent, type ComponentOverrides } from '../../../dev/sample-data/plan-builders';
import { createPhonePair, takeDoseAndShift } from '../../../test/archives/create-phone-pair';
import { WEEKLY } from '../../../test/create-test-cycle';
import { describeReplaceLoss } from './import-text';
import { describePlanDifference } from './plan-difference';

const TODAY = '2027-02-01';

async function createPair(componentOverrides?: ComponentOverrides) {
  const pair = await createPhonePair(componentOverrides);
  const formatter = new Formatter(pair.local.services.locale.getLocale());
  return {
    ...pair,
    describeLoss: () => describeReplaceLoss(pair.previewMerge().replaceLoss, formatter, TODAY),
    describeDifference: () =>
      describePlanDifference(pair.previewMerge().planNotices[0].conflicts[0], formatter, TODAY),
  };
}

describe('the loss from Replace', () => {
  it('is none if the file has every record', async () => {
    const { describeLoss } = await createPair();

    expect(describeLoss()).toEqual(['Every record on this phone is also in the file.']);
  });

  it('leads with the one logged dose', async () => {
    const { local, describeLoss } = await createPair();
    local.takeDosesUntil('2027-02-01T09:00');
    local.editComponent({ amount: 300 });

    expect(describeLoss()).toEqual([
      'You lose 1\u00a0logged dose: BPC-157 on Feb 1.',
      'Replace also removes or changes 9\u00a0planned doses.',
    ]);
  });

  it('names the latest of several logged doses', async () => {
    const { local, describeLoss } = await createPair();
    local.takeDosesUntil('2027-02-03T09:00');

    expect(describeLoss()).toEqual([
      'You lose 3\u00a0logged doses, most recently BPC-157 on Feb 3.',
    ]);
  });

  it('excludes a dose that the file logs with other details', async () => {
    const { local, other, describeLoss } = await createPair();
    local.takeDosesUntil('2027-02-01T09:00');
    other.takeDose('2027-02-01T08:00');

    expect(describeLoss()).toEqual([
      'You lose no logged doses.',
      'Replace removes or changes details of 1\u00a0logged dose.',
    ]);
  });
});

describe('the difference between two plans', () => {
  it.each([
    [{ amount: 300 }, /^300\smcg$/, /^250\smcg$/],
    [{ timesOfDay: ['20:00'] }, /^8:00\sPM$/, /^8:00\sAM$/],
    [{ durationDays: 5 }, /^Feb 1 – Feb 5$/, /^Feb 1 – Feb 10$/],
  ])('names only the local change %j', async (changes, localPattern, archivePattern) => {
    const { local, describeDifference } = await createPair();
    local.editComponent(changes);

    expect(describeDifference()).toEqual({
      localText: expect.stringMatching(localPattern),
      archiveText: expect.stringMatching(archivePattern),
    });
  });

  it('says that the file has stopped the item', async () => {
    const { other, describeDifference } = await createPair();
    other.takeDosesUntil('2027-02-01T09:00');
    other.commitWrite(endCycle, other.cycleId);

    expect(describeDifference()).toEqual({ localText: 'not stopped', archiveText: 'stopped' });
  });

  it('describes the replacement of a stopped component', async () => {
    const { local, describeDifference } = await createPair();
    local.takeDosesUntil('2027-02-01T09:00');
    local.editPlan({ components: [buildComponent({ id: 'added', startOffsetDays: 1 })] });

    expect(describeDifference()?.localText).toBe('Feb 2 – Feb 11');
  });

  it('gives the first dose that differs if a step starts on another day', async () => {
    const { local, other, describeDifference } = await createPair();
    local.editComponent({ amountSteps: [{ startDayIndex: 3, amount: 300 }] });
    other.editComponent({ amountSteps: [{ startDayIndex: 5, amount: 300 }] });

    expect(describeDifference()?.localText).toMatch(/^300\smcg on Thu, Feb 4$/);
  });

  it('gives the first shifted dose if both plans have an anchor', async () => {
    const { local, other, describeDifference } = await createPair(WEEKLY);
    takeDoseAndShift(local, '2027-02-01T08:00', '2027-02-02T09:00');
    takeDoseAndShift(other, '2027-02-01T08:00', '2027-02-02T09:00');
    takeDoseAndShift(other, '2027-02-09T08:00', '2027-02-12T09:00');

    expect(describeDifference()).toEqual({
      localText: expect.stringMatching(/^250\smcg on Tue, Feb 16$/),
      archiveText: expect.stringMatching(/^250\smcg on Fri, Feb 19$/),
    });
  });
});
