import type { DoseLogEntry } from '@/db/dose-log';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from '@/domain/dates';
import { getDoseDate, getDoseQuantity } from '@/domain/dose';
import { sumQuantities } from '@/domain/dose-totals';
import type { Formatter } from '@/domain/formatter';
import { groupByKey } from '@/domain/group-by';

import { renderTable, type Column } from './elements';
import type { Content, Markup } from './markup';
import type { Report } from './report';
import { listTotalCells, TOTAL_COLUMNS } from './totals-section';

const COLUMNS: Column[] = [
  { title: 'Week of', layout: 'compact' },
  { title: 'Item' },
  ...TOTAL_COLUMNS,
];

function listWeekCells(entries: DoseLogEntry[], formatter: Formatter): Content[] {
  const entriesByStatus = groupByKey(entries, ({ status }) => status);
  const takenEntries = entriesByStatus.get('taken') ?? [];
  const counts = {
    taken: takenEntries.length,
    skipped: entriesByStatus.get('skipped')?.length ?? 0,
    missed: entriesByStatus.get('missed')?.length ?? 0,
  };
  const takenTotals = sumQuantities(takenEntries.map(({ dose }) => getDoseQuantity(dose)));
  return listTotalCells({ counts, takenTotals }, formatter);
}

/** Has one row per component and week. Weeks count from the cycle's start date. */
export function renderWeeklyDoseTable(report: Report, formatter: Formatter): Markup {
  const { startDate } = report.cycle;
  const entriesByWeekIndex = groupByKey(report.dueEntries, ({ dose }) =>
    Math.floor(countDaysBetween(startDate, getDoseDate(dose)) / DAYS_PER_WEEK),
  );

  const rows: Content[][] = [];
  for (const [weekIndex, weekEntries] of entriesByWeekIndex) {
    const weekStartDate = addDays(startDate, weekIndex * DAYS_PER_WEEK);
    const dateText = formatter.formatDate(weekStartDate, 'monthDayYear');
    const entriesByComponentId = groupByKey(weekEntries, ({ component }) => component.id);
    for (const { component } of report.components) {
      const entries = entriesByComponentId.get(component.id);
      if (entries) {
        rows.push([dateText, component.itemName, ...listWeekCells(entries, formatter)]);
      }
    }
  }
  return renderTable(COLUMNS, rows);
}
