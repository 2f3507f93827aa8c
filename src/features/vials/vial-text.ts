import type { Quantity, Unit } from '@/domain/amount';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { sumQuantities } from '@/domain/dose-totals';
import type { Formatter } from '@/domain/formatter';
import { roundQuantity } from '@/domain/rounding';
import type { Mixture, NamedVial, SyringeCapacity } from '@/domain/vial';
import { convertToContent, sumContent, SYRINGE_UNITS_PER_ML } from '@/domain/vial-conversion';

/** A date this recent is clear without its year. */
const RECENT_DAY_COUNT = 180;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Writes a computed quantity: "10 units" or "about 16.7 units". `unitText` can be empty. */
export function formatResult(
  quantity: Quantity,
  formatter: Formatter,
  unitText: string = quantity.unit,
): string {
  const { value, isRounded } = roundQuantity(quantity);
  const text = formatter.formatAmount(value, unitText).trimEnd();
  return isRounded ? `about ${text}` : text;
}

/** Beside a dose in IU, "units" alone could be read as IU. */
export function getSyringeUnitText(syringeUnits: number, doseUnit: Unit): string {
  const noun = syringeUnits === 1 ? 'unit' : 'units';
  return doseUnit === 'IU' ? `syringe ${noun}` : noun;
}

/** Writes a quantity that the user typed, in full. */
export function formatQuantity({ amount, unit }: Quantity, formatter: Formatter): string {
  return formatter.formatAmount(amount, unit);
}

/** Returns "80 mg", or "5 mg + 10 IU" for ingredients that have no sum. */
export function formatContent(ingredients: Quantity[], formatter: Formatter): string {
  const content = sumContent(ingredients);
  const quantities = content ? [content] : sumQuantities(ingredients);
  return quantities.map((quantity) => formatQuantity(quantity, formatter)).join(' + ');
}

/** Returns "5 mg in 2 mL". */
export function formatMixture({ ingredients, volumeMl }: Mixture, formatter: Formatter): string {
  return `${formatContent(ingredients, formatter)} in ${formatter.formatAmount(volumeMl, 'mL')}`;
}

/** Returns 2 mg, or 0.8 mL for ingredients that have no sum. */
export function getRemainder(mixture: Mixture, remainingMl: number): Quantity {
  return convertToContent(mixture, remainingMl) ?? { amount: remainingMl, unit: 'mL' };
}

export function formatRemainder(
  mixture: Mixture,
  remainingMl: number,
  formatter: Formatter,
): string {
  return formatResult(getRemainder(mixture, remainingMl), formatter);
}

/** Returns "mixed Dec 28". */
export function formatMixedDate(vial: NamedVial, formatter: Formatter, today: LocalDate): string {
  const isRecent = countDaysBetween(vial.mixedDate, today) <= RECENT_DAY_COUNT;
  return `mixed ${formatter.formatDate(vial.mixedDate, isRecent ? 'monthDay' : 'monthDayYear')}`;
}

/** Returns "5 mg, mixed Dec 28". */
export function formatVialSummary(vial: NamedVial, formatter: Formatter, today: LocalDate): string {
  return `${formatContent(vial.ingredients, formatter)}, ${formatMixedDate(vial, formatter, today)}`;
}

/** Returns "mixed today" or "mixed Dec 28, 11 days ago". */
export function formatAge(vial: NamedVial, formatter: Formatter, today: LocalDate): string {
  const dayCount = countDaysBetween(vial.mixedDate, today);
  return dayCount > 1
    ? `${formatMixedDate(vial, formatter, today)}, ${dayCount} days ago`
    : `mixed ${formatter.formatInlineDate(vial.mixedDate, today)}`;
}

/** Returns "0.3 mL". */
export function formatSyringeSize(capacity: SyringeCapacity, formatter: Formatter): string {
  return formatter.formatAmount(capacity / SYRINGE_UNITS_PER_ML, 'mL');
}
