import { memo, type ReactElement } from 'react';

import { getTimePart, type LocalDate } from '@/domain/dates';
import { getDoseDate, type DoseDetail } from '@/domain/dose';
import { useFormatter } from '@/state/formatter-context';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';

/** The plan of a dose that has no actual values. */
export const PlannedRows = memo(function PlannedRows({
  dose,
  today,
}: {
  dose: DoseDetail;
  today: LocalDate;
}): ReactElement {
  const formatter = useFormatter();
  const { originalDose, movedDose } = dose;

  return (
    <RowGroup>
      <ListRow
        title="Planned amount"
        value={formatter.formatAmount(dose.plannedAmount, dose.unit)}
      />
      <ListRow title="Date" value={formatter.formatUnambiguousDate(getDoseDate(dose), today)} />
      <ListRow title="Time" value={formatter.formatTime(getTimePart(dose.scheduledAt))} />
      {originalDose && (
        <ListRow
          title="Moved from"
          value={formatter.formatRelativeDateTime(originalDose.scheduledAt, today)}
        />
      )}
      {movedDose && (
        <ListRow
          title="Rescheduled to"
          value={formatter.formatRelativeDateTime(movedDose.scheduledAt, today)}
        />
      )}
    </RowGroup>
  );
});
