import { listPlannedTicks } from './strip-ticks';

it.each([
  ['weekly', [0, 7, 14, 21], [0, 7, 14, 21]],
  ['daily', [0, 1, 2, 3, 4, 5], [0.5, 2.5, 4.5]],
])('spaces the ticks of %s doses evenly in two-day buckets', (_name, dayIndexes, expected) => {
  const ticks = listPlannedTicks(dayIndexes, 2);

  expect(ticks.map((tick) => tick.centerDayIndex)).toEqual(expected);
});
