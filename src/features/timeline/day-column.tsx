import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import type { DoseStatus } from '@/domain/dose';
import { isJsonEqual } from '@/domain/equality';
import { DoseMark } from '@/features/doses/dose-mark';
import { formatStatusCounts } from '@/features/doses/dose-text';
import { useFormatter } from '@/state/formatter-context';
import { createThemedStyles } from '@/ui/theme';
import { radius, sizes } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DayAxisLabel } from './day-axis-label';
import { BAR_MARGIN, MARK_GAP, STACKED_MARK_SIZE } from './timeline-layout';

const SINGLE_MARK_SIZE = 12;

/** The doses of one component on one day. */
export interface DayCell {
  itemName: string;
  top: number;
  height: number;
  doseIds: string[];
  statuses: DoseStatus[];
}

interface DayColumn {
  date: LocalDate;
  left: number;
  width: number;
  cells: DayCell[];
}

interface DayMarksProps extends DayColumn {
  isToday: boolean;
  isDated: boolean;
  axisTops: number[];
}

// Both components compare by value, so that scrolling renders only the days that come into range.

/** The date labels and ticks of one day. */
export const DayMarks = memo(function DayMarks({
  date,
  left,
  width,
  cells,
  axisTops,
  ...axisProps
}: DayMarksProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.column, { left, width }]}>
      {axisTops.map((top) => (
        <DayAxisLabel
          key={top}
          date={date}
          top={top}
          isWide={width >= sizes.touchTarget}
          {...axisProps}
        />
      ))}
      {cells.map(({ top, height, statuses }) => {
        const size = statuses.length === 1 ? SINGLE_MARK_SIZE : STACKED_MARK_SIZE;
        return (
          <View key={top} style={[styles.marks, { top, height }]}>
            {statuses.map((status, index) => (
              <DoseMark key={index} status={status} size={size} />
            ))}
          </View>
        );
      })}
    </View>
  );
}, isJsonEqual);

/** The touch targets over the ticks of one day. */
export const DayButtons = memo(function DayButtons({
  date,
  left,
  width,
  cells,
}: DayColumn): ReactElement[] {
  const styles = useStyles();
  const dateText = useFormatter().formatDate(date, 'long');

  return cells.map(({ itemName, top, height, doseIds, statuses }) => (
    <Touchable
      key={top}
      label={`${itemName}, ${dateText}: ${formatStatusCounts(statuses)}`}
      style={[
        styles.button,
        { left, width, top: top - BAR_MARGIN, height: height + 2 * BAR_MARGIN },
      ]}
      pressedStyle={styles.pressedButton}
      onPress={() => router.navigate(doseIds.length === 1 ? `/dose/${doseIds[0]}` : `/day/${date}`)}
    />
  ));
}, isJsonEqual);

const useStyles = createThemedStyles((colors) => ({
  column: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
  marks: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: MARK_GAP,
  },
  button: { position: 'absolute' },
  pressedButton: { borderRadius: radius.control, backgroundColor: colors.accent, opacity: 0.25 },
}));
