import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { listCyclesWithDosesIn } from '@/db/cycle-queries';
import { isSameYear } from '@/domain/formatter';
import { isDatePaused } from '@/domain/pause';
import { formatCycleProgress } from '@/features/cycles/cycle-text';
import { listExtraDoseTargets } from '@/features/dose-edit/extra-dose-targets';
import { DoseCard } from '@/features/doses/dose-card';
import { DoseRow } from '@/features/doses/dose-row';
import { QuickAddTiles } from '@/features/log-entries/quick-add-tiles';
import { AfterPaint } from '@/state/after-paint';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { useRouteDate } from '@/state/use-route-date';
import { AddRow } from '@/ui/add-row';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';

import { listDayDoses } from './day-doses';
import { DayEntries } from './day-entries';

export function DayScreen(): ReactElement {
  const date = useRouteDate();
  const now = useNow();
  const formatter = useFormatter();
  const { plannedDoses, otherDateDoses } = useDatabaseQuery(listDayDoses, date);
  const hasDoses = plannedDoses.length + otherDateDoses.length > 0;
  const cycles = useDatabaseQuery(listCyclesWithDosesIn, { startDate: date, endDate: date });
  const components = useDatabaseQuery(listExtraDoseTargets, date).map(({ component }) => component);
  const pausedComponents = components.filter(({ pauses }) => isDatePaused(pauses, date));
  const cycleLines = cycles.map((cycle) =>
    [cycle.name, formatCycleProgress(cycle, date)].filter(Boolean).join(' · '),
  );

  return (
    <Screen
      header={<StackHeader title={isSameYear(date, now.date) ? undefined : date.slice(0, 4)} />}
    >
      <PageTitle
        title={formatter.formatDate(date, 'medium')}
        subtitle={cycleLines.length > 0 ? cycleLines.join('\n') : undefined}
      />
      {plannedDoses.map((dose) => (
        <DoseCard key={dose.id} dose={dose} now={now} />
      ))}
      <RowGroup>
        {otherDateDoses.map((dose) => (
          <DoseRow key={dose.id} dose={dose} listDate={date} now={now} />
        ))}
      </RowGroup>
      <RowGroup>
        {!hasDoses && <ListRow title="No doses on this day" />}
        {pausedComponents.map(({ id, itemName }) => (
          <ListRow key={id} title={itemName} value="Paused" />
        ))}
        {date <= now.date && components.length > 0 && (
          <AddRow
            title="Log an extra dose"
            onPress={() => router.navigate(`/extra-dose?date=${date}`)}
          />
        )}
      </RowGroup>
      <DayEntries date={date} now={now} />
      {date <= now.date && (
        <>
          <SectionHeader title="Add to this day" />
          <AfterPaint>
            <QuickAddTiles date={date} onSelect={(href) => router.navigate(href)} />
          </AfterPaint>
        </>
      )}
    </Screen>
  );
}
