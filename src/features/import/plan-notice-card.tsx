import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { PlanNotice } from '@/domain/import-preview';
import { useFormatter } from '@/state/formatter-context';
import { useToday } from '@/state/use-now';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';

import { describePossibleDuplicates, describeShortInterval } from './import-text';
import { describePlanDifference } from './plan-difference';

const DESCRIPTIONS: Record<PlanNotice['kind'], string> = {
  conflict: 'The plan on this phone stays.',
  overlap:
    'A cycle in the file and another on this phone plan it on the same days. Both will show until you end one.',
};

export function PlanNoticeCard({ notice }: { notice: PlanNotice }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { itemName, kind, conflicts, possibleDuplicateDates, lastTakenAt, nextDose } = notice;
  const differences = conflicts.flatMap(
    (conflict) => describePlanDifference(conflict, formatter, today) ?? [],
  );
  const nextDoseText =
    nextDose &&
    [
      formatter.formatRelativeDateTime(nextDose.scheduledAt, today),
      formatter.formatAmount(nextDose.plannedAmount, nextDose.unit),
    ].join('\n');

  return (
    <RowGroup>
      <ListRow
        title={itemName}
        subtitle={DESCRIPTIONS[kind]}
        leading={<Icon source={TriangleAlert} color="warning" />}
      />
      {differences.map(({ localText, archiveText }, index) => (
        <ListRow
          key={index}
          title="What differs"
          subtitle={`This phone: ${localText}\nThe file: ${archiveText}`}
        />
      ))}
      {possibleDuplicateDates.length > 0 && (
        <ListRow
          title="May be logged twice"
          subtitle={describePossibleDuplicates(possibleDuplicateDates, formatter, today)}
        />
      )}
      <ListRow
        title="Last taken"
        value={lastTakenAt ? formatter.formatRelativeDateTime(lastTakenAt, today) : 'None yet'}
      />
      <ListRow title="Next dose" value={nextDoseText ?? 'None'} />
      {notice.shortInterval && (
        <ListRow
          title="Next dose comes early"
          subtitle={describeShortInterval(notice.shortInterval)}
          leading={<Icon source={TriangleAlert} color="warning" />}
        />
      )}
    </RowGroup>
  );
}
