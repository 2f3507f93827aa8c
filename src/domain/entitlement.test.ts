import { buildNow } from '../../test/build-now';
import { getAccess, INITIAL_ENTITLEMENT, isPurchaseRequired } from './entitlement';

const TRIAL = { ...INITIAL_ENTITLEMENT, trialStartedAt: '2027-01-08T09:41:00-05:00' };

it.each([
  ['2027-01-08T09:41', 14],
  ['2027-01-09T09:40', 14],
  ['2027-01-09T09:41', 13],
  ['2027-01-22T09:40', 1],
])('at %s has %i trial days left', (now, remainingDayCount) => {
  expect(getAccess(TRIAL, buildNow(now))).toMatchObject({ status: 'trial', remainingDayCount });
});

it('counts at most 14 days when the clock is set back', () => {
  expect(getAccess(TRIAL, buildNow('2026-12-01T00:00'))).toMatchObject({ remainingDayCount: 14 });
});

it.each([
  { now: '2027-03-15T10:59', timeZone: 'America/New_York', expected: false },
  { now: '2027-03-15T11:00', timeZone: 'America/New_York', expected: true },
  { now: '2027-03-15T15:59', timeZone: 'Europe/Berlin', expected: false },
  { now: '2027-03-15T16:00', timeZone: 'Europe/Berlin', expected: true },
])('ends after 336 hours: $expected at $now in $timeZone', ({ now, timeZone, expected }) => {
  const entitlement = { ...TRIAL, trialStartedAt: '2027-03-01T10:00:00-05:00' };

  expect(isPurchaseRequired(entitlement, buildNow(now, timeZone))).toBe(expected);
});

it.each([
  [{ isPurchased: true }, 'purchased'],
  [{ isPurchasePending: true }, 'expired'],
  [{ isKeychainReadable: false }, 'unknown'],
  [{ trialStartedAt: null }, 'notStarted'],
])('with %j has status %s after 14 days', (changes, status) => {
  expect(getAccess({ ...TRIAL, ...changes }, buildNow('2027-01-23T09:41'))).toEqual({ status });
});
