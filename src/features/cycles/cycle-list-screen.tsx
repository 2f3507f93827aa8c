import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { listArchivedCycles, listCycles } from '@/db/cycle-queries';
import { getCycleStatus } from '@/domain/cycle';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { EmptyState } from '@/ui/empty-state';
import { RowGroupItem } from '@/ui/row-group';
import { ScreenFrame, useListContentStyle } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';

import { CycleRow } from './cycle-row';
import { STATUS_BADGES } from './cycle-text';

/** Lists the completed cycles, or the archived ones. */
export function CycleListScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ status: string }>();
  const status = parameters.status === 'archived' ? 'archived' : 'completed';
  const today = useToday();
  const contentStyle = useListContentStyle();
  const cycles = useDatabaseQuery(status === 'archived' ? listArchivedCycles : listCycles).filter(
    (cycle) => getCycleStatus(cycle, today) === status,
  );

  return (
    <ScreenFrame>
      <StackHeader title={`${STATUS_BADGES[status].title} cycles`} />
      <FlatList
        data={cycles}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <EmptyState
            icon={Archive}
            title={`No ${status} cycles`}
            message="Your other cycles are on the Cycles tab."
          />
        }
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={cycles.length}>
            <CycleRow cycle={item} today={today} />
          </RowGroupItem>
        )}
      />
    </ScreenFrame>
  );
}
