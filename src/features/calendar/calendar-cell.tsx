import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { LogMark } from '@/db/log-marks';
import type { LocalDate } from '@/domain/dates';
import { isJsonEqual } from '@/domain/equality';
import { ENTRY_KINDS } from '@/features/log-entries/entry-kinds';
import { useFormatter } from '@/state/formatter-context';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_COMPACT_FONT_SCALE, radius, spacing, type ColorName } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { formatCalendarDoses, type CalendarDose } from './calendar-doses';
import { CalendarMarks, MARK_SIZE } from './calendar-marks';

const CELL_HEIGHT = 55;
/** Three fit in a cell on a phone 320 points wide. */
const LOG_ICON_SIZE = 10;

function getDateColor(date: LocalDate, today: LocalDate): ColorName {
  if (date === today) {
    return 'accent';
  }
  return date < today ? 'textSecondary' : 'text';
}

export interface CalendarDay {
  date: LocalDate;
  doses: CalendarDose[];
  isPaused: boolean;
  logMarks: LogMark[];
}

function CalendarCellContent({ day, today }: { day: CalendarDay; today: LocalDate }): ReactElement {
  const { date, doses, isPaused, logMarks } = day;
  const styles = useStyles();
  const formatter = useFormatter();
  const isToday = date === today;
  const dayOfMonth = Number(date.slice(-2));
  const doseSummary = formatCalendarDoses(doses, formatter) + (isPaused ? ', paused' : '');
  const entryKinds = logMarks.map((mark) => ENTRY_KINDS[mark]);
  const summary = [doseSummary, ...entryKinds.map(({ title }) => title.toLowerCase())].join(', ');

  return (
    <Touchable
      label={`${formatter.formatDate(date, 'long')}: ${summary}`}
      accessibilityHint={isToday ? 'Today' : undefined}
      style={[styles.cell, isToday && styles.today]}
      onPress={() => router.navigate(`/day/${date}`)}
    >
      <Text
        variant={isToday || dayOfMonth === 1 ? 'bodyStrong' : 'body'}
        color={getDateColor(date, today)}
        numberOfLines={1}
        adjustsFontSizeToFit={dayOfMonth === 1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={dayOfMonth === 1 && styles.monthStart}
      >
        {dayOfMonth === 1 ? formatter.formatDate(date, 'monthDay') : dayOfMonth}
      </Text>
      {(doses.length > 0 || isPaused) && (
        <View style={styles.symbols}>
          <CalendarMarks doses={doses} />
          {isPaused && <View style={styles.pauseMark} />}
        </View>
      )}
      {entryKinds.length > 0 && (
        <View style={styles.symbols}>
          {entryKinds.map(({ title, icon }) => (
            <Icon key={title} source={icon} color="textSecondary" size={LOG_ICON_SIZE} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

/** Every query returns new objects, so a cell compares by value and renders only if its day changed. */
export const CalendarCell = memo(CalendarCellContent, isJsonEqual);

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    paddingTop: spacing.xxs,
    borderRadius: radius.control + spacing.xxs,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  pauseMark: {
    width: MARK_SIZE - 1,
    height: MARK_SIZE + 1,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.neutral,
  },
  monthStart: { fontSize: 13, letterSpacing: -0.4 },
  symbols: { height: 13, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));
