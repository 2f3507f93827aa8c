import { buildSideEffect } from '../../test/build-log-entries';
import { getSideEffectRange } from './side-effect';

const BERLIN_DAY = { date: '2027-11-05', timeZone: 'Europe/Berlin' };
const STARTED_AT = '2027-10-30T22:00:00+02:00';

it('covers each day through today while ongoing', () => {
  const range = getSideEffectRange(buildSideEffect({ startedAt: STARTED_AT }), BERLIN_DAY);

  expect(range).toEqual({ startDate: '2027-10-30', endDate: '2027-11-05' });
});

it.each([
  ['without a duration', null, '2027-10-30'],
  ['at exactly midnight', 120, '2027-10-30'],
  ['a minute after midnight', 121, '2027-10-31'],
  ['at 23:30 on a day that DST lengthens', 1590, '2027-10-31'],
])('finds the last day of one that ends %s', (_description, durationMinutes, expectedDate) => {
  const sideEffect = buildSideEffect({ startedAt: STARTED_AT, durationMinutes });

  expect(getSideEffectRange(sideEffect, BERLIN_DAY).endDate).toBe(expectedDate);
});

it('keeps its days after travel to another zone', () => {
  const sideEffect = buildSideEffect({ startedAt: STARTED_AT, durationMinutes: 60 });

  const range = getSideEffectRange(sideEffect, { ...BERLIN_DAY, timeZone: 'Asia/Tokyo' });

  expect(range).toEqual({ startDate: '2027-10-30', endDate: '2027-10-30' });
});
