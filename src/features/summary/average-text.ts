import type { SeriesAverages } from '@/db/summary-averages';
import type { Formatter } from '@/domain/formatter';
import { formatCount } from '@/domain/plural';
import { roundToDecimals } from '@/domain/round-to-decimals';
import {
  COMPARISON_DAY_COUNT,
  PERIODS,
  type Period,
  type PeriodRanges,
} from '@/domain/summary-periods';

export const PERIOD_TITLES: Record<Period, string> = {
  before: 'Before',
  during: 'During',
  after: 'After',
};

export const AVERAGES_EXPLANATION = `“Before” and “After” each cover ${COMPARISON_DAY_COUNT} days. Days without an entry are left out. These figures don’t show what caused a change.`;

export interface AverageCell {
  period: Period;
  /** Null if the period has no entry. */
  valueText: string | null;
  /** "6 days", or the reason that there is no value. */
  caption: string;
}

/** A metric can have any magnitude, so its decimals depend on its largest average. */
function getDecimalCount({ source, averages }: SeriesAverages): number {
  const largestValue = Math.max(...PERIODS.map((period) => averages[period]?.value ?? 0));
  if (largestValue >= 1000) {
    return 0;
  }
  if (largestValue >= 10 || source === 'checkIn') {
    return 1;
  }
  return largestValue >= 1 ? 2 : 3;
}

function formatFixed(value: number, decimalCount: number, formatter: Formatter): string {
  const roundedValue = roundToDecimals(value, decimalCount);
  return roundedValue.toFixed(decimalCount).replace('.', formatter.locale.decimalSeparator);
}

/** Returns "Weight, lb". */
export function formatSeriesTitle({ name, unitSymbol }: SeriesAverages): string {
  return unitSymbol === '' ? name : `${name}, ${unitSymbol}`;
}

export function listAverageCells(
  series: SeriesAverages,
  periodRanges: PeriodRanges,
  formatter: Formatter,
): AverageCell[] {
  const decimalCount = getDecimalCount(series);
  return PERIODS.map((period) => {
    const average = series.averages[period];
    if (average === null) {
      return { period, valueText: null, caption: periodRanges[period] ? '0 days' : 'not yet' };
    }
    const valueText = formatFixed(average.value, decimalCount, formatter);
    return { period, valueText, caption: formatCount(average.dayCount, 'day') };
  });
}
