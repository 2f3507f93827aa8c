import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { createAppLifecycleAdapter } from './app-lifecycle-adapter';
import { createClockAdapter } from './clock-adapter';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const clock = createClockAdapter(createAppLifecycleAdapter());

function emitAppState(status) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(status);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T14:41:45Z') });
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'America/New_York' }]);
});

afterEach(() => {
  jest.useRealTimers();
});

it('follows the system zone after travel', () => {
  const beforeTravel = clock.getNow();

  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/Berlin' }]);

  expect(beforeTravel.dateTime).toBe('2027-01-08T09:41');
  expect(clock.getNow().dateTime).toBe('2027-01-08T15:41');
});

it('notifies at the start of each minute', () => {
  const timestamps = [];
  clock.addListener(() => timestamps.push(clock.getNow().timestamp));

  jest.advanceTimersByTime(90_000);

  expect(timestamps).toEqual(['2027-01-08T09:42:00-05:00', '2027-01-08T09:43:00-05:00']);
});

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('on app state "%s" notifies %i times', (status, expectedCount) => {
  const listener = jest.fn();
  clock.addListener(listener);

  emitAppState(status);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('leaves no timer running after a resume and an unsubscribe', () => {
  const unsubscribe = clock.addListener(jest.fn());
  emitAppState('active');

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
