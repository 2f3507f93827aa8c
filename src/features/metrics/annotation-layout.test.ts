import { addDays } from '@/domain/dates';

import { layOutCycleStrips, layOutDateLabels } from './annotation-layout';

/** Three points per day, from x = 8 to x = 308. */
const SCALE = { range: { startDate: '2027-01-01', endDate: '2027-04-11' }, width: 316 };

function buildCycle(name: string, startDay: number, endDay: number) {
  const { startDate } = SCALE.range;
  return {
    id: name,
    name,
    startDate: addDays(startDate, startDay),
    endDate: addDays(startDate, endDay),
  };
}

function listLabelledNames(cycles: ReturnType<typeof buildCycle>[]) {
  return layOutCycleStrips(cycles, SCALE).map((lane) =>
    lane.filter(({ label }) => label !== null).map(({ cycle }) => cycle.name),
  );
}

it('clips a strip to the range', () => {
  const [[{ strip }]] = layOutCycleStrips([buildCycle('Long', -20, 200)], SCALE);

  expect(strip).toEqual({ left: 8, width: 300 });
});

it('puts only overlapping cycles in separate lanes', () => {
  const cycles = [buildCycle('A', 0, 40), buildCycle('B', 30, 60), buildCycle('C', 50, 100)];

  expect(listLabelledNames(cycles)).toEqual([['A', 'C'], ['B']]);
});

it('keeps the name of a cycle that starts on the last day inside the chart', () => {
  const [[{ label }]] = layOutCycleStrips([buildCycle('Spring run', 100, 140)], SCALE);

  expect(label).toEqual({ left: 254, width: 62 });
});

it('names only the wide strips if all names would take more than three lanes', () => {
  const shortCycles = [0, 3, 6, 9].map((day) => buildCycle(`Short cycle ${day}`, day, day + 2));

  expect(listLabelledNames([...shortCycles, buildCycle('Wide', 50, 100)])).toEqual([['Wide']]);
});

it('keeps the later of two date labels that would overlap', () => {
  const labels = ['2027-01-10', '2027-03-01', '2027-03-03'].map((date) => ({
    date,
    lines: ['BPC-157', '500 mcg'],
  }));

  const dates = layOutDateLabels(labels, SCALE).map(({ date }) => date);

  expect(dates).toEqual(['2027-01-10', '2027-03-03']);
});
