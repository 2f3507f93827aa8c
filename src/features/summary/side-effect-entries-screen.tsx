import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { listCycleSideEffects } from '@/db/cycle-summary';
import { findSideEffect } from '@/db/side-effects';
import type { CycleWithDates } from '@/domain/cycle';
import { getDatePart } from '@/domain/dates';
import { useRouteCycle } from '@/features/cycles/use-route-cycle';
import { SideEffectRow } from '@/features/side-effects/side-effect-row';
import { useDatabase } from '@/state/database-context';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroupItem } from '@/ui/row-group';
import { ScreenFrame, useListContentStyle } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';
import { ListSectionHeader } from '@/ui/section-header';

import { EmptyCard } from './empty-card';
import { SIDE_EFFECT_TITLES, type SideEffectPeriod } from './side-effect-groups';

interface EntryListProps {
  cycle: CycleWithDates;
  period: SideEffectPeriod;
  name: string;
}

function EntryList({ cycle, period, name }: EntryListProps): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const contentStyle = useListContentStyle();
  const entries = useDatabaseQuery(listCycleSideEffects, cycle, now)[period].filter(
    (entry) => entry.name.toLowerCase() === name.toLowerCase(),
  );

  return (
    <ScreenFrame>
      <StackHeader title={cycle.name} />
      <FlatList
        data={entries}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<ListSectionHeader title={SIDE_EFFECT_TITLES[period]} />}
        ListEmptyComponent={<EmptyCard message={`No entries for ${name}`} />}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={entries.length}>
            <SideEffectRow
              sideEffect={item}
              today={now.date}
              value={formatter.formatDate(getDatePart(item.startedAt), 'monthDay')}
            />
          </RowGroupItem>
        )}
      />
    </ScreenFrame>
  );
}

/** Lists the side effects in `period` that have the name of `entryId`. */
export function SideEffectEntriesScreen(): ReactElement {
  const { period, entryId } = useLocalSearchParams<{ period: SideEffectPeriod; entryId: string }>();
  const database = useDatabase();
  const cycle = useRouteCycle();
  // The name is read once, because the user can rename or delete that entry from this screen.
  const [name] = useState(() => findSideEffect(database, entryId)?.name);

  if (!cycle || name === undefined) {
    return <MissingScreen />;
  }
  return <EntryList cycle={cycle} period={period} name={name} />;
}
