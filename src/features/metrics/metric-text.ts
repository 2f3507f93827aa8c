import type { AmountChange } from '@/db/amount-changes';
import { formatDecimal } from '@/domain/decimal';
import type { Formatter } from '@/domain/formatter';
import { appendUnitSymbol, convertFromSI, type MetricUnit } from '@/domain/metric-units';

/** Returns "182.4 lb". */
export function formatMetricValue(valueSI: number, unit: MetricUnit, formatter: Formatter): string {
  return appendUnitSymbol(formatter.formatNumber(convertFromSI(valueSI, unit)), unit);
}

/** Returns the number of decimals of the most precise of `values`. */
export function getMaxDecimalCount(values: number[]): number {
  const decimalCounts = values.map((value) => formatDecimal(value, '.').split('.')[1]?.length ?? 0);
  return Math.max(0, ...decimalCounts);
}

/** Returns "183.0". The trailing zeros align the numbers of a column. */
export function formatFixedNumber(
  value: number,
  decimalCount: number,
  formatter: Formatter,
): string {
  return value.toFixed(decimalCount).replace('.', formatter.locale.decimalSeparator);
}

/** Returns "−0.6", "+0.4" or "0.0". */
export function formatSignedChange(
  change: number,
  decimalCount: number,
  formatter: Formatter,
): string {
  const sign = change < 0 ? '−' : '+';
  const sizeText = formatFixedNumber(Math.abs(change), decimalCount, formatter);
  return change === 0 ? sizeText : sign + sizeText;
}

/** Returns "Down 4.6 lb", "Up 1 lb" or "No change". */
export function describeChange(change: number, unit: MetricUnit, formatter: Formatter): string {
  if (change === 0) {
    return 'No change';
  }
  const sizeText = appendUnitSymbol(formatter.formatNumber(Math.abs(change)), unit);
  return `${change < 0 ? 'Down' : 'Up'} ${sizeText}`;
}

/** Returns "250 mcg → 500 mcg · BPC-157". The name is last, where a long one is cut. */
export function describeAmountChange(change: AmountChange, formatter: Formatter): string {
  const { previous, current, itemName } = change;
  const previousText = formatter.formatAmount(previous.amount, previous.unit);
  return `${previousText} → ${formatter.formatAmount(current.amount, current.unit)} · ${itemName}`;
}

/** Returns the two lines that label the amount changes of one day. */
export function formatAmountChangeLabel(changes: AmountChange[], formatter: Formatter): string[] {
  const [change] = changes;
  return change && changes.length === 1
    ? [change.itemName, formatter.formatAmount(change.current.amount, change.current.unit)]
    : [`${changes.length} amounts`, 'changed'];
}
