import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { spacing, typography } from '@/ui/tokens';

import { AXIS_HEIGHT } from './timeline-layout';

const DATE_LABEL_WIDTH = 72;
const WEEKDAY_SIZE = 22;
const WIDE_WEEKDAY_WIDTH = 40;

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
    <>
      {isDated && (
        <Text
          aria-hidden
          variant="captionStrong"
          allowFontScaling={false}
          style={[styles.date, { top }]}
        >
          {formatter.formatDate(date, 'monthDay')}
        </Text>
      )}
      {isDated && <View style={[styles.rule, { top }]} />}
      <Text
        aria-hidden
        variant="caption"
        color={isToday ? 'onAccent' : 'textSecondary'}
        align="center"
        allowFontScaling={false}
        style={[
          styles.weekday,
          isWide && styles.wideWeekday,
          isToday && styles.today,
          { top: top + AXIS_HEIGHT - WEEKDAY_SIZE },
        ]}
      >
        {isWide ? `${weekdayText} ${Number(date.slice(-2))}` : weekdayText}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  date: {
    position: 'absolute',
    left: spacing.xs + 1,
    width: DATE_LABEL_WIDTH,
    paddingTop: spacing.xxs,
  },
  rule: {
    position: 'absolute',
    left: 0,
    width: 1,
    height: AXIS_HEIGHT,
    backgroundColor: colors.border,
  },
  weekday: {
    position: 'absolute',
    minWidth: WEEKDAY_SIZE,
    paddingVertical: (WEEKDAY_SIZE - typography.caption.lineHeight) / 2,
  },
  wideWeekday: { minWidth: WIDE_WEEKDAY_WIDTH },
  today: { borderRadius: WEEKDAY_SIZE / 2, backgroundColor: colors.accent, overflow: 'hidden' },
}));
