import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { listBlends } from '@/db/blends';
import { getCycleOverview, type CycleOverview } from '@/db/cycle-queries';
import { countOpenVials, listClosedVials } from '@/db/vial-queries';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow, useToday } from '@/state/use-now';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';

import { ActiveCycleCard } from './active-cycle-card';
import { CycleRow } from './cycle-row';
import { CyclesIllustration } from './cycles-illustration';
import { LibraryTiles } from './library-tiles';

function openNewCycle(): void {
  router.navigate('/editor/cycle');
}

function NoCycles(): ReactElement {
  const hasBlends = useDatabaseQuery(listBlends).length > 0;
  const hasOpenVials = useDatabaseQuery(countOpenVials) > 0;
  const hasClosedVials = useDatabaseQuery(listClosedVials, 1).length > 0;

  return (
    <>
      <EmptyState
        illustration={<CyclesIllustration />}
        title="No cycles yet"
        message="Add what you take, how often and for how long."
      >
        <Button title="Plan a cycle" onPress={openNewCycle} />
        <Button
          title="Create a blend"
          variant="plain"
          onPress={() => router.navigate('/editor/blend')}
        />
      </EmptyState>
      {(hasBlends || hasOpenVials || hasClosedVials) && <LibraryTiles />}
    </>
  );
}

function CycleSections({ overview }: { overview: CycleOverview }): ReactElement {
  const now = useNow();
  const { activeCycles, plannedCycles, recentCompletedCycles, completedCount, archivedCount } =
    overview;

  return (
    <>
      {activeCycles.map((cycle) => (
        <ActiveCycleCard key={cycle.id} cycle={cycle} now={now} />
      ))}
      <LibraryTiles />
      {plannedCycles.length > 0 && <SectionHeader title="Coming up" />}
      <RowGroup>
        {plannedCycles.map((cycle) => (
          <CycleRow key={cycle.id} cycle={cycle} today={now.date} />
        ))}
      </RowGroup>
      {completedCount + archivedCount > 0 && <SectionHeader title="Past" />}
      <RowGroup>
        {recentCompletedCycles.map((cycle) => (
          <CycleRow key={cycle.id} cycle={cycle} today={now.date} />
        ))}
        {completedCount > recentCompletedCycles.length && (
          <ListRow
            title="All completed"
            value={String(completedCount)}
            onPress={() => router.navigate('/cycle-list/completed')}
          />
        )}
        {archivedCount > 0 && (
          <ListRow
            title="Archived"
            value={String(archivedCount)}
            onPress={() => router.navigate('/cycle-list/archived')}
          />
        )}
      </RowGroup>
    </>
  );
}

export function CyclesScreen(): ReactElement {
  const overview = useDatabaseQuery(getCycleOverview, useToday());

  return (
    <Screen
      header={
        <TabHeader title="Cycles">
          <IconButton icon={Plus} label="New cycle" variant="primary" onPress={openNewCycle} />
        </TabHeader>
      }
    >
      {overview.cycleCount === 0 ? <NoCycles /> : <CycleSections overview={overview} />}
    </Screen>
  );
}
