import type { SeriesAverages } from '@/db/summary-averages';
import { Formatter } from '@/domain/formatter';
import { getPeriodRanges } from '@/domain/summary-periods';

import { FakeLocaleService } from '../../../dev/stand-ins/fake-locale-service';
import { listAverageCells } from './average-text';

/** Returns the cells of a running cycle whose only average is `value`, during the cycle. */
function listCells(source: SeriesAverages['source'], value: number, decimalSeparator = '.') {
  const averages = { before: null, during: { value, dayCount: 2 }, after: null };
  return listAverageCells(
    { id: 'series-1', name: 'Series', unitSymbol: '', source, averages },
    getPeriodRanges({ startDate: '2027-02-01', endDate: '2027-02-10' }, '2027-02-05'),
    new Formatter({ ...new FakeLocaleService().getLocale(), decimalSeparator }),
  );
}

it.each([
  ['metric', 189, '189.0'],
  ['metric', 10432.6, '10433'],
  ['metric', 1.04, '1.04'],
  ['metric', 0.0425, '0.043'],
  ['checkIn', 7.35, '7.4'],
] as const)('writes the %s average %d as %s', (source, value, expectedText) => {
  expect(listCells(source, value)[1].valueText).toBe(expectedText);
});

it('uses the decimal separator of the locale', () => {
  expect(listCells('metric', 82.5, ',')[1].valueText).toBe('82,5');
});

it('distinguishes a period without entries from one that has not begun', () => {
  const captions = listCells('metric', 80).map(({ caption }) => caption);

  expect(captions).toEqual(['0 days', '2 days', 'not yet']);
});
