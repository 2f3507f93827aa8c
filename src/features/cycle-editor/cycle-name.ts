import type { CyclePlan } from '@/domain/cycle';
import type { LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';

export function getDefaultCycleName(startDate: LocalDate, formatter: Formatter): string {
  return `${formatter.formatDate(startDate, 'month')} cycle`;
}

/** A default name follows the start date; a name that the user typed stays. */
export function getNameForStartDate(
  { name, startDate }: Pick<CyclePlan, 'name' | 'startDate'>,
  newStartDate: LocalDate,
  formatter: Formatter,
): string {
  const isDefault = name === getDefaultCycleName(startDate, formatter);
  return isDefault ? getDefaultCycleName(newStartDate, formatter) : name;
}
