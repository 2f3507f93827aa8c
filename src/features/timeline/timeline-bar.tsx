import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CycleComponent } from '@/domain/component';
import {
  addDays,
  getDatePart,
  getEarlierDate,
  getLaterDate,
  type DateRange,
  type LocalDate,
} from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import { mergeRanges } from '@/domain/date-ranges';
import { getPlanRange } from '@/domain/schedule';
import { useFormatter } from '@/state/formatter-context';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import {
  ANNOTATION_HEIGHT,
  getDateLeft,
  type BarLayout,
  type TimelineLayout,
} from './timeline-layout';

const CHARACTER_WIDTH = 6.5;

/** A stopped component's bar ends on the day that it was stopped. */
function getBarRange(
  startDate: LocalDate,
  component: CycleComponent,
  layout: TimelineLayout,
): DateRange {
  const range = getPlanRange(startDate, component);
  const lastDate = addDays(layout.firstDate, layout.dayCount - 1);
  const stopDate = component.stoppedAt === null ? lastDate : getDatePart(component.stoppedAt);
  const endDate = getEarlierDate(range.endDate, getEarlierDate(lastDate, stopDate));
  return { ...range, endDate };
}

interface Annotation {
  date: LocalDate;
  text: string;
}

function listAnnotations(
  component: CycleComponent,
  range: DateRange,
  formatter: Formatter,
): Annotation[] {
  const { amount, amountSteps, unit, pauses } = component;
  const steps = amountSteps.length === 0 ? [] : [{ startDayIndex: 0, amount }, ...amountSteps];
  const annotations = [
    ...steps.map((step) => ({
      date: addDays(range.startDate, step.startDayIndex),
      text: formatter.formatAmount(step.amount, unit),
    })),
    ...mergeRanges(pauses).map((pause) => ({
      date: getLaterDate(pause.startDate, range.startDate),
      text: 'Paused',
    })),
  ];
  return annotations
    .filter(({ date }) => date <= range.endDate)
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

interface TimelineBarProps {
  bar: BarLayout;
  layout: TimelineLayout;
  startDate: LocalDate;
}

/** A component's bar with its pauses and amount changes, without its ticks. */
export function TimelineBar({ bar, layout, startDate }: TimelineBarProps): ReactElement {
  const { component, top, height } = bar;
  const styles = useStyles();
  const formatter = useFormatter();
  const range = getBarRange(startDate, component, layout);
  const annotations = listAnnotations(component, range, formatter);
  const barLeft = getDateLeft(layout, range.startDate);

  function getWidth({ startDate: firstDate, endDate }: DateRange): number {
    return Math.max(0, getDateLeft(layout, addDays(endDate, 1)) - getDateLeft(layout, firstDate));
  }

  return (
    <>
      <View style={[styles.bar, { top, height, left: barLeft, width: getWidth(range) }]}>
        {mergeRanges(component.pauses).map((pause) => {
          const left = getDateLeft(layout, pause.startDate) - barLeft;
          return (
            <View key={pause.startDate} style={[styles.pause, { left, width: getWidth(pause) }]} />
          );
        })}
      </View>
      {annotations.map(({ date, text }, index) => {
        const left = getDateLeft(layout, date);
        const nextDate = annotations[index + 1]?.date;
        const availableWidth = (nextDate ? getDateLeft(layout, nextDate) : layout.width) - left;
        // A clipped amount would read as another amount, so it shows whole or not at all.
        const fitsWhole = availableWidth >= text.length * CHARACTER_WIDTH;
        return (
          <View key={`${date} ${text}`} style={[styles.annotation, { left, top: top + height }]}>
            {fitsWhole && (
              <Text variant="tiny" color="textSecondary" allowFontScaling={false}>
                {text}
              </Text>
            )}
          </View>
        );
      })}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    borderRadius: spacing.md,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  pause: { position: 'absolute', top: 1, bottom: 1, backgroundColor: colors.surface },
  annotation: {
    position: 'absolute',
    height: ANNOTATION_HEIGHT,
    justifyContent: 'flex-end',
    paddingLeft: spacing.xxs + 1,
    borderLeftWidth: 1,
    borderColor: colors.neutral,
  },
}));
