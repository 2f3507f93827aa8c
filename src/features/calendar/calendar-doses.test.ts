import { buildNow } from '../../../test/build-now';
import { getCalendarDosesByDate } from './calendar-doses';

it.each([
  ['03-02T08:00', '03-02T23:59', ['2027-03-02']],
  ['03-02T08:00', '03-03T03:59', ['2027-03-02']],
  ['03-02T08:00', '03-03T04:00', ['2027-03-02', '2027-03-03']],
  ['03-02T22:00', '03-03T09:59', ['2027-03-02']],
  ['03-02T22:00', '03-03T10:00', ['2027-03-02', '2027-03-03']],
  ['03-02T00:10', '03-01T23:50', ['2027-03-02']],
  ['03-02T08:00', '02-28T08:00', ['2027-03-02', '2027-02-28']],
])('marks the dose of %s, taken at %s, on %j', (plannedTime, takenTime, expectedDates) => {
  const dose = {
    state: 'taken',
    scheduledAt: `2027-${plannedTime}`,
    actualAt: `2027-${takenTime}:00-05:00`,
  };

  const dosesByDate = getCalendarDosesByDate([dose], buildNow('2027-03-09T08:00'));

  expect([...dosesByDate.keys()]).toEqual(expectedDates);
});
