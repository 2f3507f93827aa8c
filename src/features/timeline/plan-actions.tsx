import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { countUpcomingDoses } from '@/db/cycle-doses';
import { isStopped, type NamedComponent } from '@/domain/component';
import type { Cycle } from '@/domain/cycle';
import { findResumablePause, isDatePaused } from '@/domain/pause';
import type { Now } from '@/domain/time';
import { listExtraDoseTargets } from '@/features/dose-edit/extra-dose-targets';
import { useDatabaseQuery } from '@/state/use-database-query';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';

interface PlanActionsProps {
  cycle: Cycle;
  components: NamedComponent[];
  now: Now;
}

export function PlanActions({ cycle, components, now }: PlanActionsProps): ReactElement {
  const cycleId = cycle.id;
  const canPause = useDatabaseQuery(countUpcomingDoses, cycleId, now) > 0;
  const pauses = components
    .filter((component) => !isStopped(component))
    .flatMap((component) => findResumablePause(component, now) ?? []);
  const canExtend = cycle.archivedAt === null && !components.every(isStopped);
  const canLogExtraDose = useDatabaseQuery(listExtraDoseTargets, now.date).some(
    ({ component }) => component.cycleId === cycleId,
  );

  return (
    <RowGroup>
      {cycle.archivedAt === null && (
        <ListRow
          icon={Pencil}
          title="Edit plan"
          onPress={() => router.navigate(`/editor/cycle?cycleId=${cycleId}`)}
        />
      )}
      {canExtend && (
        <ListRow
          icon={CalendarPlus}
          title="Extend"
          onPress={() => router.navigate(`/extend/${cycleId}`)}
        />
      )}
      {pauses.length > 0 && (
        <ListRow
          icon={Play}
          title={isDatePaused(pauses, now.date) ? 'Resume' : 'Cancel pause'}
          onPress={() => router.navigate(`/resume/${cycleId}`)}
        />
      )}
      {canPause && (
        <ListRow icon={Pause} title="Pause" onPress={() => router.navigate(`/pause/${cycleId}`)} />
      )}
      {canLogExtraDose && (
        <ListRow
          icon={CirclePlus}
          title="Log an extra dose"
          onPress={() => router.navigate(`/extra-dose?cycleId=${cycleId}`)}
        />
      )}
      <ListRow
        icon={FileChartLine}
        title="Summary"
        onPress={() => router.navigate(`/summary/${cycleId}`)}
      />
      <ListRow
        icon={Repeat}
        title="Repeat cycle"
        onPress={() => router.navigate(`/editor/cycle?sourceCycleId=${cycleId}`)}
      />
    </RowGroup>
  );
}
