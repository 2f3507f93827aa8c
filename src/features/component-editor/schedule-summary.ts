import type { Unit } from '@/domain/amount';
import type { LocalDate } from '@/domain/dates';
import { removeFloatingPointError } from '@/domain/decimal';
import { getDoseDate } from '@/domain/dose';
import { scaleTotal } from '@/domain/dose-totals';
import type { Formatter } from '@/domain/formatter';
import { formatCount } from '@/domain/plural';
import type { GeneratedDose } from '@/domain/schedule';

interface SummaryInput {
  doses: GeneratedDose[];
  /** The unit of every dose; null leaves the total out. */
  totalUnit: Unit | null;
  formatter: Formatter;
  today: LocalDate;
}

/** Returns "12 doses · Dec 21 – Jan 29 · 24 mg in total". */
export function formatScheduleSummary({
  doses,
  totalUnit,
  formatter,
  today,
}: SummaryInput): string {
  const dates = doses.map(getDoseDate).sort();
  const [startDate] = dates;
  const endDate = dates.at(-1);
  if (startDate === undefined || endDate === undefined) {
    return 'No doses yet';
  }

  const parts = [
    formatCount(doses.length, 'dose'),
    formatter.formatDateRange({ startDate, endDate }, today),
  ];
  if (totalUnit !== null) {
    const total = doses.reduce((sum, dose) => sum + dose.plannedAmount, 0);
    const { amount, unit } = scaleTotal({
      amount: removeFloatingPointError(total),
      unit: totalUnit,
    });
    parts.push(`${formatter.formatAmount(amount, unit)} in total`);
  }
  return parts.join(' · ');
}
