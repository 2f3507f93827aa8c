import { memo, type ReactElement } from 'react';

import { listComponentDoses } from '@/db/dose-rows';
import type { NamedComponent } from '@/domain/component';
import { getDoseDate } from '@/domain/dose';
import { formatCount } from '@/domain/plural';
import type { GeneratedDose } from '@/domain/schedule';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';

interface ExtensionRowProps {
  component: NamedComponent;
  /** Absent if `component` is not extended. */
  addedDoses?: GeneratedDose[];
}

/** Shows the last dose that `component` has once `addedDoses` are saved. */
export const ExtensionRow = memo(function ExtensionRow({
  component,
  addedDoses = [],
}: ExtensionRowProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const savedDoses = useDatabaseQuery(listComponentDoses, component.id);
  const lastDose = addedDoses.at(-1) ?? savedDoses.at(-1);
  const isExtended = addedDoses.length > 0;
  const caption = isExtended ? 'New last dose' : 'Last dose';

  return (
    <ListRow
      title={component.itemName}
      subtitle={
        lastDose && `${caption} ${formatter.formatInlineDate(getDoseDate(lastDose), today)}`
      }
      trailing={
        isExtended && <Badge title={`+${formatCount(addedDoses.length, 'dose')}`} tone="accent" />
      }
    />
  );
});
