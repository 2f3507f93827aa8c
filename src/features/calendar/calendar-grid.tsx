import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { CALENDAR_WEEK_COUNT } from '@/domain/calendar';
import { DAYS_PER_WEEK, type LocalDate, type Weekday } from '@/domain/dates';
import type { Now } from '@/domain/time';
import { useSettings } from '@/state/use-settings';
import { Card } from '@/ui/card';
import { spacing } from '@/ui/tokens';

import { CalendarCell } from './calendar-cell';
import { useCalendarDays } from './use-calendar-days';
import { useWeekSwipe } from './use-week-swipe';
import { WeekdayHeader } from './weekday-header';

interface CalendarWeeksProps {
  centerDate: LocalDate;
  weekStart: Weekday;
  now: Now;
}

function CalendarWeeks({ centerDate, weekStart, now }: CalendarWeeksProps): ReactElement[] {
  const days = useCalendarDays(centerDate, weekStart, now);
  const weeks = Array.from({ length: CALENDAR_WEEK_COUNT }, (_, weekIndex) =>
    days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );

  return weeks.map((week) => (
    <View key={week[0]?.date} style={styles.week}>
      {week.map((day) => (
        <CalendarCell key={day.date} day={day} today={now.date} />
      ))}
    </View>
  ));
}

interface CalendarCardProps extends CalendarWeeksProps {
  onMoveWeeks: (weekCount: number) => void;
}

/** Memoized, so that a write renders the weeks but does not attach the gesture again. */
const CalendarCard = memo(function CalendarCard({
  centerDate,
  weekStart,
  now,
  onMoveWeeks,
}: CalendarCardProps): ReactElement {
  const { swipeGesture, slideStyle } = useWeekSwipe(onMoveWeeks);

  return (
    <Card style={styles.card}>
      <WeekdayHeader
        centerDate={centerDate}
        weekStart={weekStart}
        today={now.date}
        onMoveWeeks={onMoveWeeks}
      />
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={slideStyle}>
          <CalendarWeeks centerDate={centerDate} weekStart={weekStart} now={now} />
        </Animated.View>
      </GestureDetector>
    </Card>
  );
});

export function CalendarGrid(props: Omit<CalendarCardProps, 'weekStart'>): ReactElement {
  const { weekStart } = useSettings();
  return <CalendarCard {...props} weekStart={weekStart} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.md, overflow: 'hidden' },
  week: { flexDirection: 'row' },
});
