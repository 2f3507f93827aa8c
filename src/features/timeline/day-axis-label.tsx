import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { AXIS_HEIGHT } from './timeline-layout';

const DATE_LABEL_WIDTH = 72;
const WEEKDAY_SIZE = 22;

interface DayAxisLabelProps {
  date: LocalDate;
  top: number;
  isToday: boolean;
  /** Whether the day carries its month and day, which takes about three days' width. */
  isDated: boolean;
  isWide: boolean;
}

export function DayAxisLabel({
  date,
  top,
  isToday,
  isDated,
  isWide,
}: DayAxisLabelProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const weekdayText = formatter.formatDate(date, 'narrowWeekday');

  return (
    <View aria-hidden style={[styles.label, { top }]}>
      {isDated && (
        <View style={styles.date}>
          <Text variant="captionStrong" allowFontScaling={false}>
            {formatter.formatDate(date, 'monthDay')}
          </Text>
        </View>
      )}
      <View style={[styles.weekday, isToday && styles.today]}>
        <Text
          variant="caption"
          color={isToday ? 'onAccent' : 'textSecondary'}
          allowFontScaling={false}
        >
          {isWide ? `${weekdayText} ${Number(date.slice(-2))}` : weekdayText}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    width: '100%',
    height: AXIS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  date: {
    position: 'absolute',
    left: 0,
    width: DATE_LABEL_WIDTH,
    height: AXIS_HEIGHT,
    paddingLeft: spacing.xs,
    paddingTop: spacing.xxs,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  weekday: {
    minWidth: WEEKDAY_SIZE,
    height: WEEKDAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 1,
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.accent },
}));
