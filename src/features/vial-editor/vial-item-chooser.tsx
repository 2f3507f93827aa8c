import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import { listUnfinishedComponents } from '@/db/components';
import { countDaysBetween } from '@/domain/dates';
import { groupByKey } from '@/domain/group-by';
import { getItemKey } from '@/domain/item';
import { ItemPicker } from '@/features/item-picker/item-picker';
import type { ItemSelection } from '@/features/item-picker/use-item-picker';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';

/** The first step of a new vial. It lists the planned items before the whole catalog. */
export function VialItemChooser({
  onSelect,
}: {
  onSelect: (selection: ItemSelection) => void;
}): ReactElement {
  const components = useDatabaseQuery(listUnfinishedComponents, useToday());
  const [showsCatalog, setShowsCatalog] = useState(components.length === 0);
  const earliestFirst = [...components].sort((first, second) =>
    countDaysBetween(second.startDate, first.startDate),
  );
  const componentsByItemKey = groupByKey(earliestFirst, ({ component }) => getItemKey(component));

  if (showsCatalog) {
    return <ItemPicker title="New vial" includesBlends leading="close" onSelect={onSelect} />;
  }
  return (
    <Screen header={<StackHeader leading="close" title="New vial" />}>
      <SectionHeader title="In your cycles" />
      <RowGroup>
        {[...componentsByItemKey].map(([itemKey, group]) => {
          const item = group[0]?.component;
          const cycleNames = new Set(group.map(({ cycleName }) => cycleName));
          return (
            item && (
              <ListRow
                key={itemKey}
                title={item.itemName}
                subtitle={[...cycleNames].join(', ')}
                onPress={() => onSelect({ item })}
              />
            )
          );
        })}
      </RowGroup>
      <RowGroup>
        <ListRow icon={Search} title="Something else" onPress={() => setShowsCatalog(true)} />
      </RowGroup>
    </Screen>
  );
}
