import { stepSleepHours } from './check-in';

it.each([
  [null, 1, 7],
  [7, 1, 7.5],
  [7.2, 1, 7.5],
  [7.2, -1, 7],
  [0, -1, 0],
  [24, 1, 24],
] as const)('steps %s hours in direction %d to %d', (hours, direction, expectedHours) => {
  expect(stepSleepHours(hours, direction)).toBe(expectedHours);
});
