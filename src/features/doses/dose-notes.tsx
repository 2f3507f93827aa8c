import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { DoseDetail, DoseWithVial } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import { SITE_NAMES } from '@/domain/site';
import { listVialNotes } from '@/features/vials/dose-vial-text';
import { useFormatter } from '@/state/formatter-context';
import { Text } from '@/ui/text';

function formatAmountChange(dose: DoseDetail, formatter: Formatter): string | null {
  const { amountTaken = null, unit = dose.unit } = dose.lastTakenDose ?? {};
  if (amountTaken === null || (amountTaken === dose.plannedAmount && unit === dose.unit)) {
    return null;
  }
  return `Different amount: last taken was ${formatter.formatAmount(amountTaken, unit)}`;
}

export function listDoseWarnings(
  dose: DoseWithVial,
  formatter: Formatter,
  today: LocalDate,
): string[] {
  const warnings = [formatAmountChange(dose, formatter), ...listVialNotes(dose, today)];
  return warnings.filter((warning) => warning !== null);
}

/** The lines under a dose that say what is unusual about it, and its site. */
export function DoseNotes({ dose, today }: { dose: DoseWithVial; today: LocalDate }): ReactElement {
  const formatter = useFormatter();

  return (
    <>
      {listDoseWarnings(dose, formatter, today).map((warning) => (
        <Text key={warning} variant="secondary" color="warning">
          {warning}
        </Text>
      ))}
      {dose.originalDose && (
        <Text variant="secondary" color="textSecondary">
          Moved from {formatter.formatInlineDateTime(dose.originalDose.scheduledAt, today)}
        </Text>
      )}
      {dose.origin === 'unplanned' && (
        <Text variant="secondary" color="textSecondary">
          Extra dose
        </Text>
      )}
      {dose.site !== null && (
        <Text variant="secondary" color="textSecondary">
          {SITE_NAMES[dose.site]}
        </Text>
      )}
      {dose.note !== null && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {dose.note}
        </Text>
      )}
    </>
  );
}
