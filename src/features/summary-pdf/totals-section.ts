import type { ComponentSummary } from '@/db/summary-doses';
import type { Formatter } from '@/domain/formatter';
import { formatCount } from '@/domain/plural';
import { formatTakenCount, formatTotals } from '@/features/summary/summary-text';

import { renderSection, renderTable, type Column } from './elements';
import { buildMarkup, type Content, type Markup } from './markup';
import type { Report } from './report';
import { NO_VALUE } from './report-text';

export const TOTAL_COLUMNS: Column[] = [
  { title: 'Taken', layout: 'number' },
  { title: 'Skipped', layout: 'number' },
  { title: 'Missed', layout: 'number' },
  { title: 'Amount taken', layout: 'number' },
];

const COLUMNS: Column[] = [
  { title: 'Item' },
  ...TOTAL_COLUMNS,
  { title: 'Plus extra', layout: 'number' },
];

/** Returns the cells of `TOTAL_COLUMNS`. */
export function listTotalCells(
  { counts, takenTotals }: Pick<ComponentSummary, 'counts' | 'takenTotals'>,
  formatter: Formatter,
): Content[] {
  const amountText = counts.taken > 0 ? formatTotals(takenTotals, formatter) : NO_VALUE;
  return [formatTakenCount(counts), counts.skipped, counts.missed, amountText];
}

function formatExtraTotal(summary: ComponentSummary, formatter: Formatter): string | null {
  const { extraDoses, extraTotals } = summary;
  return extraDoses.length === 0
    ? null
    : `${formatTotals(extraTotals, formatter)} in ${formatCount(extraDoses.length, 'dose')}`;
}

export function renderTotalsSection(report: Report, formatter: Formatter): Markup | null {
  if (report.dueEntries.length === 0 && report.extraEntries.length === 0) {
    return null;
  }
  const rows = report.components.map((summary) => [
    buildMarkup`<strong>${summary.component.itemName}</strong>`,
    ...listTotalCells(summary, formatter),
    formatExtraTotal(summary, formatter),
  ]);
  return renderSection({
    title: 'Totals',
    description:
      'Doses taken out of those due. A rescheduled dose counts once. “Missed” means that nothing was logged.',
    content: renderTable(COLUMNS, rows),
  });
}
