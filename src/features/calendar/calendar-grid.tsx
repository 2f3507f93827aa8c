import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { CALENDAR_WEEK_COUNT } from '@/domain/calendar';
import { countDaysBetween, DAYS_PER_WEEK, listWeekdays, type LocalDate } from '@/domain/dates';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { useSettings } from '@/state/use-settings';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/tokens';

import { CalendarCell } from './calendar-cell';
import { useCalendarDays } from './use-calendar-days';
import { useWeekSwipe } from './use-week-swipe';

interface CalendarGridProps {
  centerDate: LocalDate;
  now: Now;
  onMoveWeeks: (weekCount: number) => void;
}

export function CalendarGrid({ centerDate, now, onMoveWeeks }: CalendarGridProps): ReactElement {
  const formatter = useFormatter();
  const { weekStart } = useSettings();
  const { swipeGesture, slideStyle } = useWeekSwipe(onMoveWeeks);
  const days = useCalendarDays(centerDate, weekStart, now);
  const weeks = Array.from({ length: CALENDAR_WEEK_COUNT }, (_, weekIndex) =>
    days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );

  return (
    <Card style={styles.card}>
      {/* A screen reader cannot swipe the grid, so it adjusts the week on this row. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Week"
        aria-valuenow={Math.round(countDaysBetween(now.date, centerDate) / DAYS_PER_WEEK)}
        aria-valuetext={formatter.formatDate(centerDate, 'monthDay')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        style={styles.week}
        onAccessibilityAction={({ nativeEvent }) =>
          onMoveWeeks(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        {listWeekdays(weekStart).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {formatter.formatWeekday(weekday, 'shortWeekday')}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={slideStyle}>
          {weeks.map((week) => (
            <View key={week[0]?.date} style={styles.week}>
              {week.map((day) => (
                <CalendarCell key={day.date} day={day} today={now.date} />
              ))}
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.md, overflow: 'hidden' },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
