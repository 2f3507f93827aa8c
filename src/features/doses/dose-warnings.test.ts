import { buildDose } from '../../../test/build-dose';
import { TEST_FORMATTER } from '../../../test/vial-builders';
import { listDoseWarnings } from './dose-warnings';

it.each([
  [250, 'mcg', []],
  [0.25, 'mg', []],
  [250, 'mg', ['Different amount: last taken was 250 mg']],
  [250, 'IU', ['Different amount: last taken was 250 IU']],
])('for 250 mcg after a dose of %d %s, says %j', (amountTaken, unit, expectedWarnings) => {
  const lastTakenDose = { amountTaken, unit };
  const dose = { ...buildDose(), lastTakenDose, openVial: null, otherDateDose: null };

  expect(listDoseWarnings(dose, TEST_FORMATTER, '2027-02-08')).toEqual(expectedWarnings);
});
