import { buildSideEffect } from '../../../test/build-log-entries';
import { formatGroupDuration } from './side-effect-groups';

it.each([
  [[{ durationMinutes: 20_160 }], '14 days'],
  [[{ durationMinutes: 60 }, { durationMinutes: 30 }], '1 h 30 min in total'],
  [[{ durationMinutes: 60 }, { durationMinutes: null, ongoing: true }], 'ongoing'],
  [[{ durationMinutes: 60 }, { durationMinutes: null }], 'at least 1 h'],
  [[{ durationMinutes: null }], null],
])('formats the duration of the entries %j as %j', (entries, expectedText) => {
  const sideEffects = entries.map((entry) => buildSideEffect({ ongoing: false, ...entry }));

  expect(formatGroupDuration(sideEffects)).toBe(expectedText);
});
