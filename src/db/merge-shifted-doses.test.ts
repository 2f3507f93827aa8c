import { shiftLaterDoses } from '@/domain/dose-follow-ups';

import { buildComponent, type ComponentOverrides } from '../../dev/sample-data/plan-builders';
import {
  createPhonePair,
  takeDoseAndShift,
  takeDoseAt,
} from '../../test/archives/create-phone-pair';
import { WEEKLY, type TestCycle } from '../../test/create-test-cycle';
import { listComponentDoses } from './dose-rows';
import { markDosesTaken } from './dose-writes';

const FIRST_DOSE = '2027-02-01T08:00';
const MONDAY_DOSE = '2027-02-08T08:00';
const THURSDAY_DOSE = '2027-02-11T08:00';
const MONDAYS: ComponentOverrides = { frequency: 'weekdays', weekdays: [1], durationDays: 28 };

/** Returns each dose after the first: `02-08 taken`. */
function describeLaterDoses(phone: TestCycle) {
  const dates = phone.listDoseDates();
  return phone
    .listDoses()
    .map(({ state }, index) => `${dates[index]} ${state}`)
    .slice(1);
}

/** The weekly doses of `shiftedSide` move from Mondays to Thursdays after the first. */
async function createShiftedPair(shiftedSide: 'local' | 'other') {
  const pair = await createPhonePair(WEEKLY);
  takeDoseAndShift(pair[shiftedSide], FIRST_DOSE, '2027-02-04T09:00');
  pair.local.clock.setDateTime('2027-02-11T10:00');
  return pair;
}

describe('doses that only the archive has shifted', () => {
  it.each([
    ['takeDose', '02-08 taken'],
    ['skipDose', '02-08 skipped'],
  ] as const)('fill the local pending dose after %s', async (action, expectedDose) => {
    const { local, other, mergeOther } = await createShiftedPair('other');
    other.clock.setDateTime(THURSDAY_DOSE);
    other[action](THURSDAY_DOSE);

    mergeOther();

    expect(describeLaterDoses(local)).toEqual([expectedDose, '02-15 pending', '02-22 pending']);
  });

  it('let the later doses be moved from the filled one', async () => {
    const { local, other, mergeOther } = await createShiftedPair('other');
    takeDoseAt(other, THURSDAY_DOSE);
    mergeOther();

    const shifted = shiftLaterDoses(
      local.getSavedComponent(),
      local.getDoseAt(MONDAY_DOSE),
      local.clock.getNow(),
    );

    expect(shifted?.anchorDate).toBe('2027-02-18');
  });

  it('have the preview warn about the interval to the next dose', async () => {
    const { other, previewMerge } = await createShiftedPair('other');
    takeDoseAt(other, THURSDAY_DOSE);

    expect(previewMerge().planNotices).toMatchObject([
      { shortInterval: { dayCount: 4, plannedDayCount: 7 } },
    ]);
  });

  it('leave a dose missed that the archive missed too', async () => {
    const { local, other, mergeOther } = await createShiftedPair('other');
    takeDoseAt(other, '2027-02-18T08:00');

    mergeOther();

    expect(describeLaterDoses(local)).toEqual(['02-08 pending', '02-15 taken', '02-22 pending']);
  });

  it('replace a local skip', async () => {
    const { local, other, mergeOther } = await createShiftedPair('other');
    local.skipDose(MONDAY_DOSE);
    takeDoseAt(other, THURSDAY_DOSE);

    mergeOther();

    expect(describeLaterDoses(local)).toEqual(['02-08 taken', '02-15 pending', '02-22 pending']);
  });

  it('are one dose with a local skip if the archive skipped them too', async () => {
    const { local, other, mergeOther } = await createShiftedPair('other');
    local.skipDose(MONDAY_DOSE);
    other.skipDose(THURSDAY_DOSE);

    mergeOther();

    expect(describeLaterDoses(local)).toEqual(['02-08 skipped', '02-15 pending', '02-22 pending']);
  });

  it('are one dose with a local record of the same date taken', async () => {
    const { local, other, mergeOther } = await createShiftedPair('other');
    local.takeDose(MONDAY_DOSE);
    takeDoseAt(other, THURSDAY_DOSE);

    mergeOther();

    expect(describeLaterDoses(local)).toEqual(['02-08 taken', '02-15 pending', '02-22 pending']);
  });

  it('stay beside a local record of another date taken', async () => {
    const { local, other, mergeOther } = await createShiftedPair('other');
    takeDoseAt(local, MONDAY_DOSE);
    takeDoseAt(other, THURSDAY_DOSE);

    mergeOther();

    expect(describeLaterDoses(local)).toEqual([
      '02-08 taken',
      '02-11 taken',
      '02-15 pending',
      '02-22 pending',
    ]);
  });

  it.each([
    [MONDAY_DOSE, 250, ['2027-02-08', '2027-02-11']],
    [THURSDAY_DOSE, 500, ['2027-02-11']],
    [THURSDAY_DOSE, 250, []],
  ])(
    'taken here at %s and there with %d mcg, have the preview name %j',
    async (takenAt, amount, expectedDates) => {
      const { local, other, previewMerge } = await createShiftedPair('other');
      takeDoseAt(local, MONDAY_DOSE, takenAt);
      other.clock.setDateTime(THURSDAY_DOSE);
      other.recordAmount(THURSDAY_DOSE, amount);

      expect(previewMerge().planNotices).toMatchObject([{ possibleDuplicateDates: expectedDates }]);
    },
  );
});

describe('doses that only this phone has shifted', () => {
  it("are filled by the archive's taken dose", async () => {
    const { local, other, mergeOther } = await createShiftedPair('local');
    takeDoseAt(other, MONDAY_DOSE, THURSDAY_DOSE);

    mergeOther();

    expect(describeLaterDoses(local)).toEqual(['02-11 taken', '02-18 pending', '02-25 pending']);
  });

  it('cause no warning if a whole interval remains', async () => {
    const { other, previewMerge } = await createShiftedPair('local');
    takeDoseAt(other, MONDAY_DOSE, THURSDAY_DOSE);

    expect(previewMerge().planNotices).toMatchObject([{ shortInterval: undefined }]);
  });

  it('stay upcoming if the archive skipped the old date', async () => {
    const { local, other, mergeOther } = await createShiftedPair('local');
    local.clock.setDateTime('2027-02-09T10:00');
    other.skipDose(MONDAY_DOSE);

    mergeOther();

    expect(local.describeDay('2027-02-11')).toEqual(['08:00 pending']);
  });
});

describe('a plan that one phone edited after the first dose', () => {
  const THURSDAYS = { weekdays: [4] };
  const EVERY_FIVE_DAYS = { everyN: 5 };
  const PAUSED = {
    pauses: [{ startDate: '2027-02-07', endDate: '2027-02-09', keepsDoseCount: false }],
  };

  async function createStartedPair(plan: ComponentOverrides) {
    const pair = await createPhonePair({ ...plan, durationDays: 20 });
    pair.local.takeDosesUntil('2027-02-01T21:00');
    pair.other.takeDosesUntil('2027-02-01T21:00');
    return pair;
  }

  it.each([
    ['other', THURSDAYS, MONDAYS, ['02-08 taken', '02-15 pending']],
    ['local', THURSDAYS, MONDAYS, ['02-11 taken', '02-18 pending']],
    ['other', EVERY_FIVE_DAYS, WEEKLY, ['02-08 taken', '02-11 taken', '02-15 pending']],
    ['local', EVERY_FIVE_DAYS, WEEKLY, ['02-06 taken', '02-11 pending', '02-16 pending']],
    ['other', PAUSED, WEEKLY, ['02-08 pending', '02-15 pending']],
    ['local', PAUSED, WEEKLY, ['02-08 taken', '02-15 pending']],
  ] as const)(
    'has each injection once if %s saved %j',
    async (side, changes, plan, expectedDoses) => {
      const pair = await createStartedPair(plan);
      pair[side].editComponent(changes);
      pair.other.takeDosesUntil('2027-02-11T10:00');

      pair.mergeOther();

      expect(describeLaterDoses(pair.local)).toEqual(expectedDoses);
    },
  );

  it('keeps a morning and an evening injection of one date', async () => {
    const { local, other, mergeOther } = await createStartedPair({
      ...MONDAYS,
      timesOfDay: ['08:00', '20:00'],
    });
    other.editComponent(THURSDAYS);
    takeDoseAt(local, MONDAY_DOSE, THURSDAY_DOSE);
    takeDoseAt(other, '2027-02-11T20:00');

    mergeOther();

    expect(local.describeDay('2027-02-08')).toEqual(['08:00 taken', '20:00 taken']);
  });

  it('has the preview name a date taken under both a component and its replacement', async () => {
    const { local, other, previewMerge } = await createStartedPair(WEEKLY);
    other.editPlan({
      components: [buildComponent({ ...WEEKLY, id: 'added', startOffsetDays: 10 })],
    });
    other.clock.setDateTime(THURSDAY_DOSE);
    const [{ id }] = listComponentDoses(other.database, 'added');
    other.commitWrite(markDosesTaken, { doseIds: [id], takenAt: 'now' });
    takeDoseAt(local, MONDAY_DOSE, THURSDAY_DOSE);

    expect(previewMerge().planNotices).toMatchObject([{ possibleDuplicateDates: ['2027-02-11'] }]);
  });
});
