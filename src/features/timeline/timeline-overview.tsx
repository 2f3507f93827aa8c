import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { listDoseBuckets } from '@/db/cycle-doses';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/dates';
import type { Now } from '@/domain/time';
import { getDaysPerBucket, listStripTicks } from '@/features/cycles/strip-ticks';
import { TickStrip } from '@/features/cycles/tick-strip';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { getDateAt, PANE_PADDING, type TimelineLayout } from './timeline-layout';

const MIN_LABEL_SPACING = 54;

/** Returns the weeks, counted from 0, that have room for a label. */
function listLabelledWeeks({ dayCount, dayWidth }: TimelineLayout): number[] {
  const weekWidth = DAYS_PER_WEEK * dayWidth;
  const weeksPerLabel = Math.ceil(MIN_LABEL_SPACING / weekWidth);
  const lastLabelLeft = dayCount * dayWidth + PANE_PADDING - MIN_LABEL_SPACING;
  const labelCount = Math.floor(lastLabelLeft / (weeksPerLabel * weekWidth)) + 1;
  return Array.from({ length: labelCount }, (_, index) => index * weeksPerLabel);
}

interface TimelineOverviewProps {
  cycleId: string;
  layout: TimelineLayout;
  now: Now;
  onZoomIn: (date: LocalDate) => void;
}

/** The dates and ticks of a cycle whose days are too narrow to tap. */
export function TimelineOverview({
  cycleId,
  layout,
  now,
  onZoomIn,
}: TimelineOverviewProps): ReactElement {
  const { firstDate, dayCount, dayWidth } = layout;
  const styles = useStyles();
  const formatter = useFormatter();
  const daysPerBucket = getDaysPerBucket(dayCount);
  const buckets = useDatabaseQuery(listDoseBuckets, {
    cycleId,
    startDate: firstDate,
    daysPerBucket,
    now,
  });

  function zoomToTouch({ nativeEvent }: GestureResponderEvent): void {
    // A screen reader or keyboard activates the control without a location.
    const hasLocation = Number.isFinite(nativeEvent.locationX);
    onZoomIn(hasLocation ? getDateAt(layout, nativeEvent.locationX) : now.date);
  }

  return (
    <>
      {layout.axisTops.flatMap((top) =>
        listLabelledWeeks(layout).map((weekIndex) => {
          const dayIndex = weekIndex * DAYS_PER_WEEK;
          return (
            <View
              key={`${top} ${weekIndex}`}
              style={[styles.label, { top, left: PANE_PADDING + dayIndex * dayWidth }]}
            >
              <Text variant="captionStrong" allowFontScaling={false}>
                {formatter.formatDate(addDays(firstDate, dayIndex), 'monthDay')}
              </Text>
              <Text variant="tiny" color="textSecondary" allowFontScaling={false}>
                Week {weekIndex + 1}
              </Text>
            </View>
          );
        }),
      )}
      {layout.bars.map(({ component, top, height }) => (
        <View key={component.id} style={[styles.strip, { top }]}>
          <TickStrip
            ticks={listStripTicks(buckets, component.id)}
            dayCount={dayCount}
            width={dayCount * dayWidth}
            height={height}
          />
        </View>
      ))}
      <Touchable label="Zoom in" style={StyleSheet.absoluteFill} onPress={zoomToTouch} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    gap: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.xxs,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  strip: { position: 'absolute', left: PANE_PADDING },
}));
