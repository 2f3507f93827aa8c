import { formatDuration } from './duration';

it.each([
  [0, 'under a minute'],
  [45, '45 min'],
  [150, '2 h 30 min'],
  [180, '3 h'],
  [1440, '1 day'],
  [4565, '3 days 4 h'],
])('formats %d minutes as "%s"', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount)).toBe(expectedText);
});
