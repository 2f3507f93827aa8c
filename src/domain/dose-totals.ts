import { UNITS, type Quantity, type Unit } from './amount';
import { removeFloatingPointError } from './decimal';
import { matchMassUnit, sumContent } from './vial-conversion';

/** A rescheduled dose counts once, under the status of its moved dose. Extra doses do not count. */
export interface DueCounts {
  taken: number;
  skipped: number;
  missed: number;
}

const MASS_UNITS: Unit[] = ['mcg', 'mg'];

export function countDueDoses({ taken, skipped, missed }: DueCounts): number {
  return taken + skipped + missed;
}

/** Rounds down, so that 100 means every dose. Returns null if no dose has been due. */
export function getTakenPercentage(counts: DueCounts): number | null {
  const dueCount = countDueDoses(counts);
  return dueCount === 0 ? null : Math.floor((100 * counts.taken) / dueCount);
}

function sumByUnit(quantities: Quantity[]): Quantity[] {
  const amountsByUnit = new Map<Unit, number>();
  for (const { amount, unit } of quantities) {
    amountsByUnit.set(unit, (amountsByUnit.get(unit) ?? 0) + amount);
  }
  return UNITS.flatMap((unit) => {
    const amount = amountsByUnit.get(unit);
    return amount === undefined ? [] : [{ amount: removeFloatingPointError(amount), unit }];
  });
}

/** Returns one total per unit. Only mcg and mg are added to each other, and give a total in mg. */
export function sumQuantities(quantities: Quantity[]): Quantity[] {
  const totals = sumByUnit(quantities);
  const massTotal = sumContent(totals.filter(({ unit }) => MASS_UNITS.includes(unit)));
  const otherTotals = totals.filter(({ unit }) => !MASS_UNITS.includes(unit));
  return massTotal ? [massTotal, ...otherTotals] : otherTotals;
}

/** Returns a `total` of 1000 mcg or more in mg, and any other unchanged. */
export function scaleTotal(total: Quantity): Quantity {
  const { amount, unit } = matchMassUnit(total, 'mg');
  return amount >= 1 ? { amount: removeFloatingPointError(amount), unit } : total;
}
