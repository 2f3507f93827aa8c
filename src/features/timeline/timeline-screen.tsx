import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { listCycleComponents } from '@/db/components';
import { countCycleDoses } from '@/db/cycle-doses';
import { getCycleRange, getCycleStatus, type CycleWithDates } from '@/domain/cycle';
import type { LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import { formatCurrentProgress } from '@/features/cycles/cycle-text';
import { useRouteCycle } from '@/features/cycles/use-route-cycle';
import { AfterPaint } from '@/state/after-paint';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { MissingScreen } from '@/ui/missing-screen';
import { Screen } from '@/ui/screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';
import { StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';

import { BackdatedOffer } from './backdated-offer';
import { PlanActions } from './plan-actions';
import { TimelinePane } from './timeline-pane';

function formatCycleState(cycle: CycleWithDates, formatter: Formatter, today: LocalDate): string {
  const status = getCycleStatus(cycle, today);
  if (status === 'archived') {
    return status;
  }
  if (cycle.lastPlannedDate === null) {
    return 'ended';
  }
  return formatCurrentProgress(cycle, formatter, today) ?? status;
}

function CycleTimeline({ cycle }: { cycle: CycleWithDates }): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const rangeText = formatter.formatDateRange(getCycleRange(cycle), now.date);
  const components = useDatabaseQuery(listCycleComponents, cycle.id);
  const counts = useDatabaseQuery(countCycleDoses, cycle.id, now);
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label="More"
      onPress={() => router.navigate(`/cycle-menu/${cycle.id}`)}
    />
  );

  return (
    <Screen header={<StackHeader trailing={menuButton} />}>
      <PageTitle
        title={cycle.name}
        subtitle={`${rangeText} · ${formatCycleState(cycle, formatter, now.date)}`}
      />
      <BackdatedOffer cycleId={cycle.id} today={now.date} />
      <Card>
        <StatRow
          stats={[
            { value: counts.taken, caption: 'taken' },
            { value: counts.skipped, caption: 'skipped' },
            { value: counts.missed, caption: 'missed' },
            { value: counts.planned, caption: 'to go' },
          ]}
        />
      </Card>
      <TimelinePane cycle={cycle} components={components} now={now} />
      <AfterPaint>
        <PlanActions cycle={cycle} components={components} now={now} />
        {cycle.notes !== null && (
          <>
            <SectionHeader title="Notes" />
            <Card>
              <Text>{cycle.notes}</Text>
            </Card>
          </>
        )}
      </AfterPaint>
    </Screen>
  );
}

export function TimelineScreen(): ReactElement {
  const cycle = useRouteCycle();
  return cycle ? <CycleTimeline cycle={cycle} /> : <MissingScreen />;
}
