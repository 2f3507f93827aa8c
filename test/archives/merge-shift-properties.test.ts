import fc from 'fast-check';

import { addDays, combineDateAndTime } from '@/domain/dates';
import { getDoseDate, type Dose } from '@/domain/dose';

import { createPhonePair, takeDoseAndShift, takeDoseAt } from './create-phone-pair';

const RUN_PARAMETERS = { seed: 20270108, numRuns: 30 };
const DOSE_COUNT = 6;

/** The delays add up to less than `everyN`, so the two plans stay within one interval. */
const scenarioArbitrary = fc.record({
  everyN: fc.integer({ min: 7, max: 14 }),
  isLocalShifted: fc.boolean(),
  injections: fc.array(
    fc.record({ delayDays: fc.integer({ min: 1, max: 2 }), isLoggedOnBoth: fc.boolean() }),
    { minLength: 2, maxLength: 3 },
  ),
});
const scenarios = fc.sample(scenarioArbitrary, RUN_PARAMETERS);

/** One phone logs each injection late and shifts. The other logs some of them and never shifts. */
async function mergeShiftedPhones({
  everyN,
  isLocalShifted,
  injections,
}: (typeof scenarios)[number]) {
  const { local, other, mergeOther } = await createPhonePair({
    frequency: 'everyNDays',
    everyN,
    durationDays: DOSE_COUNT * everyN,
  });
  const [shifted, unshifted] = isLocalShifted ? [local, other] : [other, local];
  for (const [index, { delayDays, isLoggedOnBoth }] of injections.entries()) {
    const dose = shifted.listDoses()[index];
    const takenAt = combineDateAndTime(addDays(getDoseDate(dose), delayDays), '09:00');
    takeDoseAndShift(shifted, dose.scheduledAt, takenAt);
    if (isLoggedOnBoth) {
      takeDoseAt(unshifted, unshifted.listDoses()[index].scheduledAt, takenAt);
    }
  }
  // Only the unshifted phone logs the last injection, so that both directions gain a record.
  const lastIndex = injections.length;
  takeDoseAt(
    unshifted,
    unshifted.listDoses()[lastIndex].scheduledAt,
    shifted.listDoses()[lastIndex].scheduledAt,
  );

  const localDoses = local.listDoses();
  mergeOther();
  const mergedDoses = local.listDoses();
  mergeOther();
  return {
    localDoses,
    archiveDoses: other.listDoses(),
    mergedDoses,
    twiceMergedDoses: local.listDoses(),
  };
}

let merges: Awaited<ReturnType<typeof mergeShiftedPhones>>[];

beforeAll(async () => {
  merges = await Promise.all(scenarios.map(mergeShiftedPhones));
});

function listPlannedTimes(doses: Dose[]) {
  return doses.map(({ scheduledAt }) => scheduledAt);
}

function listTakenTimes(doses: Dose[]) {
  return doses.flatMap(({ actualAt }) => actualAt ?? []);
}

it('keeps the number and planned times of the local doses', () => {
  for (const { localDoses, mergedDoses } of merges) {
    expect(listPlannedTimes(mergedDoses)).toEqual(listPlannedTimes(localDoses));
  }
});

it('has each injection once, in order', () => {
  for (const { localDoses, archiveDoses, mergedDoses } of merges) {
    const expectedTimes = new Set(listTakenTimes([...localDoses, ...archiveDoses]));
    expect(listTakenTimes(mergedDoses)).toEqual([...expectedTimes].sort());
  }
});

it('changes nothing the second time', () => {
  for (const { mergedDoses, twiceMergedDoses } of merges) {
    expect(twiceMergedDoses).toEqual(mergedDoses);
  }
});
