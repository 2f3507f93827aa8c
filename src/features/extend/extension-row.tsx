import { memo, type ReactElement } from 'react';

import type { SavedComponent } from '@/domain/component-edit';
import { getDatePart } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import { formatCount } from '@/domain/plural';
import type { GeneratedDose } from '@/domain/schedule';
import { useFormatter } from '@/state/formatter-context';
import { useToday } from '@/state/use-now';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';

interface ExtensionRowProps {
  saved: SavedComponent;
  /** Absent if the component is not extended. */
  addedDoses?: GeneratedDose[];
}

/** Shows the last dose once `addedDoses` are saved. A taken dose counts on the date taken. */
export const ExtensionRow = memo(function ExtensionRow({
  saved: { component, doses },
  addedDoses = [],
}: ExtensionRowProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const savedDates = doses
    .filter(({ state }) => state !== 'rescheduled')
    .map(({ actualAt, scheduledAt }) => getDatePart(actualAt ?? scheduledAt));
  const lastDoseDate = [...savedDates, ...addedDoses.map(getDoseDate)].sort().at(-1);
  const isExtended = addedDoses.length > 0;
  const caption = isExtended ? 'New last dose' : 'Last dose';

  return (
    <ListRow
      title={component.itemName}
      subtitle={lastDoseDate && `${caption} ${formatter.formatInlineDate(lastDoseDate, today)}`}
      trailing={
        isExtended && <Badge title={`+${formatCount(addedDoses.length, 'dose')}`} tone="accent" />
      }
    />
  );
});
