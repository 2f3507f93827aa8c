import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  countDaysBetween,
  DAYS_PER_WEEK,
  listWeekdays,
  type LocalDate,
  type Weekday,
} from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '@/ui/tokens';

interface WeekdayHeaderProps {
  centerDate: LocalDate;
  weekStart: Weekday;
  today: LocalDate;
  onMoveWeeks: (weekCount: number) => void;
}

/** A screen reader cannot swipe the grid, so it adjusts the week on this row. */
export function WeekdayHeader({
  centerDate,
  weekStart,
  today,
  onMoveWeeks,
}: WeekdayHeaderProps): ReactElement {
  const formatter = useFormatter();

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Week"
      aria-valuenow={Math.round(countDaysBetween(today, centerDate) / DAYS_PER_WEEK)}
      aria-valuetext={formatter.formatDate(centerDate, 'monthDay')}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      style={styles.row}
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
