import { listPlannedTicks, listStripTicks } from './strip-ticks';

it.each([
  ['weekly', [0, 7, 14, 21], [0, 7, 14, 21]],
  ['daily', [0, 1, 2, 3, 4, 5], [0.5, 2.5, 4.5]],
])('spaces the ticks of %s doses evenly in two-day buckets', (_name, dayIndexes, expected) => {
  const ticks = listPlannedTicks(dayIndexes, 2);

  expect(ticks.map((tick) => tick.centerDayIndex)).toEqual(expected);
});

it.each([
  [1, 'skipped'],
  [2, 'taken'],
])('shows one skipped and %i taken doses as %s', (taken, status) => {
  const counts = { taken, skipped: 1, planned: 0, missed: 0, rescheduled: 0 };

  const ticks = listStripTicks(
    [{ componentId: 'cycle-1-0', centerDayIndex: 0.5, ...counts }],
    'cycle-1-0',
  );

  expect(ticks).toEqual([{ centerDayIndex: 0.5, status }]);
});
