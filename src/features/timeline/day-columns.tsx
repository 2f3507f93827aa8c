import { Fragment, type ReactElement } from 'react';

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
import { getDoseDate, getDoseStatus } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import type { Now } from '@/domain/time';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useSettings } from '@/state/use-settings';

import { DayButtons, DayMarks, type DayCell } from './day-column';
import { getDateLeft, type TimelineLayout } from './timeline-layout';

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
  hasButtons: boolean;
}

/** The dates and the tappable ticks of the days in view. */
export function DayColumns({
  cycleId,
  layout,
  range,
  now,
  hasButtons,
}: DayColumnsProps): ReactElement[] {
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

  return listDates(range.startDate, countDaysInRange(range)).map((date) => {
    const left = getDateLeft(layout, date);
    const column = { date, left, width: layout.dayWidth, cells: listCells(date) };
    return (
      <Fragment key={date}>
        <DayMarks
          {...column}
          isToday={date === now.date}
          isDated={isDatedDay(date, layout.firstDate, weekStart)}
          axisTops={layout.axisTops}
        />
        {hasButtons && <DayButtons {...column} />}
      </Fragment>
    );
  });
}
