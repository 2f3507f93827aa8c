import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCycle, hasCycles } from '@/db/cycle-queries';
import type { Database } from '@/db/database';
import { findLastDoseCycleId, listNextPendingDoses } from '@/db/dose-queries';
import { getCycleStatus, type CycleWithDates } from '@/domain/cycle';
import type { LocalDate } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import type { Now } from '@/domain/time';
import { formatItemAndAmount, preventTimeBreak } from '@/features/doses/dose-text';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';
import { RowGroup } from '@/ui/row-group';
import { spacing } from '@/ui/tokens';

/** Returns the cycle of the last dose if it is completed, which an archived one is not. */
function findCompletedCycle(database: Database, today: LocalDate): CycleWithDates | undefined {
  const cycleId = findLastDoseCycleId(database);
  const cycle = cycleId === undefined ? undefined : findCycle(database, cycleId);
  return cycle && getCycleStatus(cycle, today) === 'completed' ? cycle : undefined;
}

function describeLastDose(cycle: CycleWithDates, formatter: Formatter, today: LocalDate): string {
  if (cycle.lastDoseDate === null) {
    return `${cycle.name} has no planned doses.`;
  }
  const dateText = formatter.formatUnambiguousDate(cycle.lastDoseDate, today, 'monthDay');
  return `The last dose of ${cycle.name} was planned for ${preventLineBreaks(dateText)}.`;
}

function CompletedCycle({
  cycle,
  today,
}: {
  cycle: CycleWithDates;
  today: LocalDate;
}): ReactElement {
  const formatter = useFormatter();

  return (
    <Card>
      <EmptyState title="No doses ahead" message={describeLastDose(cycle, formatter, today)}>
        <View style={styles.cycleActions}>
          <Button
            title="Summary"
            variant="tonal"
            size="medium"
            onPress={() => router.navigate(`/summary/${cycle.id}`)}
          />
          <Button
            title="Repeat cycle"
            variant="tonal"
            size="medium"
            onPress={() => router.navigate(`/editor/cycle?sourceCycleId=${cycle.id}`)}
          />
        </View>
        <Button
          title="Plan a cycle"
          variant="plain"
          size="medium"
          onPress={() => router.navigate('/editor/cycle')}
        />
      </EmptyState>
    </Card>
  );
}

function NothingPlanned({ today }: { today: LocalDate }): ReactElement {
  const hasHistory = useDatabaseQuery(hasCycles);
  const completedCycle = useDatabaseQuery(findCompletedCycle, today);

  if (completedCycle) {
    return <CompletedCycle cycle={completedCycle} today={today} />;
  }
  return (
    <Card>
      <EmptyState
        title={hasHistory ? 'No doses ahead' : 'Nothing planned yet'}
        message="Plan a cycle and each dose shows up here on its day."
      >
        <Button title="Plan a cycle" onPress={() => router.navigate('/editor/cycle')} />
        {!hasHistory && (
          <Button
            title="Import from another phone"
            variant="plain"
            size="medium"
            onPress={() => router.navigate('/import')}
          />
        )}
      </EmptyState>
    </Card>
  );
}

/** Replaces today's doses on a day that has none. */
export function NextDose({ now }: { now: Now }): ReactElement {
  const formatter = useFormatter();
  const doses = useDatabaseQuery(listNextPendingDoses, now.dateTime);
  const [firstDose] = doses;

  if (!firstDose) {
    return <NothingPlanned today={now.date} />;
  }
  const title = `Next: ${formatter.formatInlineDateTime(firstDose.scheduledAt, now.date)}`;
  const doseLines = doses.map((dose) => formatItemAndAmount(dose, formatter));
  return (
    <RowGroup>
      <ListRow
        icon={CalendarClock}
        title={preventTimeBreak(title)}
        subtitle={doseLines.join('\n')}
        label={[title, ...doseLines].join(', ')}
        onPress={() => router.navigate(`/day/${getDoseDate(firstDose)}`)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  cycleActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
