import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCycleComponents } from '@/db/components';
import {
  countCycleDoses,
  findNextDoseTime,
  listDoseBuckets,
  type DoseCounts,
} from '@/db/cycle-doses';
import { getCycleRange, getDayNumber, type CycleWithDates } from '@/domain/cycle';
import { countDaysInRange, getDatePart, getTimePart, type LocalDateTime } from '@/domain/dates';
import { getTakenPercentage } from '@/domain/dose-totals';
import type { Formatter } from '@/domain/formatter';
import { isCyclePaused } from '@/domain/pause';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { STATUS_BADGES } from './cycle-text';
import { MiniTimeline } from './mini-timeline';
import { getDaysPerBucket, listStripTicks } from './strip-ticks';

const NO_VALUE = '–';

function formatTakenShare(counts: DoseCounts): string {
  const percentage = getTakenPercentage(counts);
  return percentage === null ? NO_VALUE : `${percentage}%`;
}

function formatNextDose(scheduledAt: LocalDateTime | null, formatter: Formatter, now: Now): string {
  if (scheduledAt === null) {
    return NO_VALUE;
  }
  return getDatePart(scheduledAt) === now.date
    ? formatter.formatTime(getTimePart(scheduledAt))
    : formatter.formatDate(getDatePart(scheduledAt), 'monthDay');
}

export function ActiveCycleCard({ cycle, now }: { cycle: CycleWithDates; now: Now }): ReactElement {
  const { id: cycleId, startDate } = cycle;
  const formatter = useFormatter();
  const range = getCycleRange(cycle);
  const rangeText = formatter.formatDateRange(range, now.date);
  const dayCount = countDaysInRange(range);
  const dayNumber = getDayNumber(startDate, now.date);
  const daysPerBucket = getDaysPerBucket(dayCount);
  const components = useDatabaseQuery(listCycleComponents, cycleId);
  const buckets = useDatabaseQuery(listDoseBuckets, { cycleId, startDate, daysPerBucket, now });
  const counts = useDatabaseQuery(countCycleDoses, cycleId, now);
  const nextDoseTime = useDatabaseQuery(findNextDoseTime, cycleId, now);
  const badge = STATUS_BADGES[isCyclePaused(startDate, components, now.date) ? 'paused' : 'active'];

  return (
    <Touchable
      label={`${cycle.name}, ${rangeText}, ${badge.title}`}
      onPress={() => router.navigate(`/cycle/${cycleId}`)}
    >
      <Card>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="title">{cycle.name}</Text>
            <Text variant="secondary" color="textSecondary">
              {rangeText}
            </Text>
          </View>
          <Badge {...badge} />
        </View>
        <MiniTimeline
          dayCount={dayCount}
          elapsedDayCount={dayNumber}
          bars={components.map((component) => ({
            component,
            ticks: listStripTicks(buckets, component.id),
          }))}
        />
        <StatRow
          stats={[
            { value: `Day ${dayNumber}`, caption: `of ${dayCount}` },
            { value: formatTakenShare(counts), caption: 'taken so far' },
            { value: formatNextDose(nextDoseTime, formatter, now), caption: 'next dose' },
          ]}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
