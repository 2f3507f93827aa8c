import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { DoseDetail } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import { useFormatter } from '@/state/formatter-context';
import { Text } from '@/ui/text';

function formatAmountChange(dose: DoseDetail, formatter: Formatter): string | null {
  const { amountTaken = null, unit = dose.unit } = dose.lastTakenDose ?? {};
  if (amountTaken === null || (amountTaken === dose.plannedAmount && unit === dose.unit)) {
    return null;
  }
  return `Different amount: last taken was ${formatter.formatAmount(amountTaken, unit)}`;
}

/** The lines under a dose that say what is unusual about it. */
export function DoseNotes({ dose, today }: { dose: DoseDetail; today: LocalDate }): ReactElement {
  const formatter = useFormatter();
  const amountChange = formatAmountChange(dose, formatter);

  return (
    <>
      {amountChange !== null && (
        <Text variant="secondary" color="warning">
          {amountChange}
        </Text>
      )}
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
      {dose.note !== null && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {dose.note}
        </Text>
      )}
    </>
  );
}
