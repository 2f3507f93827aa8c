import { buildDose } from '../../../test/build-dose';
import { buildNow } from '../../../test/build-now';
import { TEST_FORMATTER } from '../../../test/vial-builders';
import { listDoseWarnings } from './dose-warnings';

const DOSE = {
  ...buildDose(),
  schedule: { frequency: 'daily', timesOfDay: ['08:00'] },
  lastTakenDose: null,
  lastTakenAt: null,
  openVial: null,
  otherDateDose: null,
};
const NOW = buildNow('2027-02-08T08:00');

it.each([
  [250, 'mcg', []],
  [0.25, 'mg', []],
  [250, 'mg', ['Different amount: last taken was 250 mg']],
  [250, 'IU', ['Different amount: last taken was 250 IU']],
])('for 250 mcg after a dose of %d %s, says %j', (amountTaken, unit, expectedWarnings) => {
  const dose = { ...DOSE, lastTakenDose: { amountTaken, unit } };

  expect(listDoseWarnings(dose, TEST_FORMATTER, NOW)).toEqual(expectedWarnings);
});

it.each([
  ['America/New_York', 'Last taken yesterday, 8:05 PM'],
  ['Europe/Berlin', 'Last taken 5 h 55 min ago'],
])('at 08:00 in %s, after a dose at 20:05 in New York, says "%s"', (zone, expectedWarning) => {
  const dose = { ...DOSE, lastTakenAt: '2027-02-07T20:05:00-05:00' };
  const now = buildNow('2027-02-08T08:00', zone);

  expect(listDoseWarnings(dose, TEST_FORMATTER, now)).toEqual([expectedWarning]);
});

it("names a later dose as well as another date's dose", () => {
  const otherDateDose = { scheduledAt: '2027-02-07T08:00', actualAt: '2027-02-08T01:00:00-05:00' };
  const dose = { ...DOSE, otherDateDose, lastTakenAt: '2027-02-08T07:30:00-05:00' };

  expect(listDoseWarnings(dose, TEST_FORMATTER, NOW)).toEqual([
    'The dose for yesterday was taken today, 1:00 AM',
    'Last taken today, 7:30 AM',
  ]);
});
