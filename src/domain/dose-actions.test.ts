import { buildDose } from '../../test/build-dose';
import { buildNow } from '../../test/build-now';
import { getPlannedTimestamp, getTakePrompt } from './dose-actions';

describe('getTakePrompt', () => {
  it.each([
    ['2027-02-08T00:00', '2027-02-08T23:59', 'none'],
    ['2027-02-08T23:00', '2027-02-08T00:00', 'none'],
    ['2027-02-08T23:00', '2027-02-09T00:20', 'none'],
    ['2027-02-08T23:00', '2027-02-09T10:59', 'none'],
    ['2027-02-08T23:00', '2027-02-09T11:00', 'chooseTime'],
    ['2027-02-09T00:00', '2027-02-08T23:59', 'confirmEarly'],
  ])('for a dose of %s taken at %s, is %s', (scheduledAt, dateTime, expected) => {
    expect(getTakePrompt(buildDose({ scheduledAt }), buildNow(dateTime))).toBe(expected);
  });

  it('counts 12 elapsed hours across a DST change', () => {
    const dose = buildDose({ scheduledAt: '2027-03-13T23:00' });

    expect(getTakePrompt(dose, buildNow('2027-03-14T11:30'))).toBe('none');
  });
});

describe('getPlannedTimestamp', () => {
  const now = buildNow('2027-03-20T12:00');

  it('uses the offset of the planned date', () => {
    expect(getPlannedTimestamp('2027-03-13T08:00', now)).toBe('2027-03-13T08:00:00-05:00');
  });

  it('returns now for a planned time in the future', () => {
    expect(getPlannedTimestamp('2027-03-20T20:00', now)).toBe('2027-03-20T12:00:00-04:00');
  });
});
