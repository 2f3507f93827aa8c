import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findFirstDoseTime } from '@/db/cycle-doses';
import type { NamedComponent } from '@/domain/component';
import { getCycleRange, getCycleStatus, type CycleWithDates } from '@/domain/cycle';
import { countDaysInRange, getDatePart, getEarlierDate, type LocalDate } from '@/domain/dates';
import { DOSE_STATUSES } from '@/domain/dose';
import type { Now } from '@/domain/time';
import { DoseMark } from '@/features/doses/dose-mark';
import { STATUS_TITLES } from '@/features/doses/dose-status-style';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Card } from '@/ui/card';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useLayoutWidth } from '@/ui/use-layout-width';

import { BarLabel } from './bar-label';
import { createTimelineLayout, type Zoom } from './timeline-layout';
import { TimelineScroller } from './timeline-scroller';

const LEGEND_MARK_SIZE = 8;
/** A running cycle that is longer than this opens on the weeks around today. */
const MAX_FITTED_DAY_COUNT = 13;

const ZOOM_OPTIONS: SegmentOption<Zoom>[] = [
  { value: 'cycle', title: 'Whole cycle' },
  { value: 'weeks', title: 'Weeks' },
  { value: 'days', title: 'Days' },
];

function StatusLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {DOSE_STATUSES.map((status) => (
        <View key={status} style={styles.legendEntry}>
          <DoseMark status={status} size={LEGEND_MARK_SIZE} />
          <Text variant="caption" color="textSecondary" style={styles.legendText}>
            {STATUS_TITLES[status]}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TimelinePaneProps {
  cycle: CycleWithDates;
  components: NamedComponent[];
  now: Now;
}

export function TimelinePane({ cycle, components, now }: TimelinePaneProps): ReactElement {
  const { width: viewportWidth, onLayout } = useLayoutWidth(spacing.lg);
  const firstDoseDate = getDatePart(
    useDatabaseQuery(findFirstDoseTime, cycle.id) ?? cycle.startDate,
  );
  const firstDate = getEarlierDate(firstDoseDate, cycle.startDate);
  const dayCount = countDaysInRange({
    startDate: firstDate,
    endDate: getCycleRange(cycle).endDate,
  });
  const opensOnWeeks =
    getCycleStatus(cycle, now.date) === 'active' && dayCount > MAX_FITTED_DAY_COUNT;
  const [zoom, setZoom] = useState<Zoom>(opensOnWeeks ? 'weeks' : 'cycle');
  const [focusDate, setFocusDate] = useState(now.date);
  const layout = createTimelineLayout({ components, firstDate, dayCount, zoom, viewportWidth });

  function zoomIn(date: LocalDate): void {
    setFocusDate(date);
    setZoom('weeks');
  }

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <View style={styles.zoomControl}>
        <SegmentedControl label="Zoom" options={ZOOM_OPTIONS} value={zoom} onChange={setZoom} />
      </View>
      <View>
        <TimelineScroller
          key={`${zoom} ${viewportWidth}`}
          cycle={cycle}
          layout={layout}
          viewportWidth={viewportWidth}
          initialDate={focusDate}
          now={now}
          onZoomIn={zoomIn}
        />
        {layout.bars.map((bar) => (
          <BarLabel key={bar.component.id} bar={bar} startDate={cycle.startDate} today={now.date} />
        ))}
      </View>
      <StatusLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: spacing.md },
  zoomControl: { paddingHorizontal: spacing.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm + spacing.xxs,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendText: { fontSize: 11 },
});
