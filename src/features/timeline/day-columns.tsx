import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listDoseTicks } from '@/db/cycle-doses';
import { listDates } from '@/domain/calendar';
import {
  addDays,
  countDaysInRange,
  getWeekday,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '@/domain/dates';
import { getDoseDate, getDoseStatus, type DoseStatus } from '@/domain/dose';
import { isJsonEqual } from '@/domain/equality';
import { groupByKey } from '@/domain/group-by';
import type { Now } from '@/domain/time';
import { DoseMark } from '@/features/doses/dose-mark';
import { formatStatusCounts } from '@/features/doses/dose-text';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useSettings } from '@/state/use-settings';
import { sizes } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DayAxisLabel } from './day-axis-label';
import {
  BAR_MARGIN,
  getDateLeft,
  MARK_GAP,
  STACKED_MARK_SIZE,
  type TimelineLayout,
} from './timeline-layout';

const SINGLE_MARK_SIZE = 12;

/** The doses of one component on one day. */
interface DayCell {
  itemName: string;
  top: number;
  height: number;
  doseIds: string[];
  statuses: DoseStatus[];
}

interface DayColumnProps {
  date: LocalDate;
  left: number;
  width: number;
  isToday: boolean;
  isDated: boolean;
  axisTops: number[];
  cells: DayCell[];
}

function DayColumnContent({
  date,
  left,
  width,
  axisTops,
  cells,
  ...axisProps
}: DayColumnProps): ReactElement {
  const dateText = useFormatter().formatDate(date, 'long');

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
      {cells.map(({ itemName, top, height, doseIds, statuses }) => {
        const isSingle = doseIds.length === 1;
        return (
          <Touchable
            key={top}
            label={`${itemName}, ${dateText}: ${formatStatusCounts(statuses)}`}
            style={[styles.cell, { top: top - BAR_MARGIN, height: height + 2 * BAR_MARGIN }]}
            onPress={() => router.navigate(isSingle ? `/dose/${doseIds[0]}` : `/day/${date}`)}
          >
            {statuses.map((status, index) => (
              <DoseMark
                key={index}
                status={status}
                size={isSingle ? SINGLE_MARK_SIZE : STACKED_MARK_SIZE}
              />
            ))}
          </Touchable>
        );
      })}
    </View>
  );
}

/** Compares by value, so that scrolling renders only the days that come into range. */
const DayColumn = memo(DayColumnContent, isJsonEqual);

/** The first day is dated too, unless its label would run into the first week's. */
function isDatedDay(date: LocalDate, firstDate: LocalDate, weekStart: Weekday): boolean {
  if (date !== firstDate) {
    return getWeekday(date) === weekStart;
  }
  return [1, 2].every((dayCount) => getWeekday(addDays(date, dayCount)) !== weekStart);
}

interface DayColumnsProps {
  cycleId: string;
  layout: TimelineLayout;
  /** The days to draw. */
  range: DateRange;
  now: Now;
}

/** The dates and the tappable ticks of the days in view. */
export function DayColumns({ cycleId, layout, range, now }: DayColumnsProps): ReactElement[] {
  const { weekStart } = useSettings();
  const ticksByDate = groupByKey(useDatabaseQuery(listDoseTicks, cycleId, range), getDoseDate);

  function listCells(date: LocalDate): DayCell[] {
    const ticksByComponentId = groupByKey(ticksByDate.get(date) ?? [], (tick) => tick.componentId);
    return layout.bars.flatMap(({ component, top, height }) => {
      const ticks = ticksByComponentId.get(component.id) ?? [];
      const doseIds = ticks.map(({ id }) => id);
      const statuses = ticks.map((tick) => getDoseStatus(tick, now));
      return ticks.length === 0
        ? []
        : { itemName: component.itemName, top, height, doseIds, statuses };
    });
  }

  return listDates(range.startDate, countDaysInRange(range)).map((date) => (
    <DayColumn
      key={date}
      date={date}
      left={getDateLeft(layout, date)}
      width={layout.dayWidth}
      isToday={date === now.date}
      isDated={isDatedDay(date, layout.firstDate, weekStart)}
      axisTops={layout.axisTops}
      cells={listCells(date)}
    />
  ));
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
  cell: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: MARK_GAP,
  },
});
