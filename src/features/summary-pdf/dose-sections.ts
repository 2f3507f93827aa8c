import type { DoseLogEntry } from '@/db/dose-log';
import { getDatePart, getTimePart, getWallClockTime } from '@/domain/dates';
import { getDoseDate, getDoseQuantity, type Dose } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import { SITE_NAMES } from '@/domain/site';
import { isVolumeUnit } from '@/domain/vial-conversion';
import { STATUS_TITLES } from '@/features/doses/dose-status-style';
import { formatMixture, formatQuantity } from '@/features/vials/vial-text';

import { renderDetail, renderSection, renderTable, type Column } from './elements';
import { buildMarkup, type Content, type Markup } from './markup';
import type { Report } from './report';
import { formatShortDateTime, NO_VALUE } from './report-text';
import { renderWeeklyDoseTable } from './weekly-dose-table';

/** About 50 pages. The largest cycle would need over 900, so a longer list is grouped by week. */
const MAX_LISTED_DOSE_COUNT = 1500;

const COLUMNS: Column[] = [
  { title: 'Date', layout: 'compact' },
  { title: 'Time', layout: 'number' },
  { title: 'Item' },
  { title: 'Amount', layout: 'number' },
  { title: 'Status', layout: 'compact' },
  { title: 'Site', layout: 'compact' },
];

function renderAmount({ dose, status, vial }: DoseLogEntry, formatter: Formatter): Content {
  if (status !== 'taken') {
    return NO_VALUE;
  }
  const plannedText = formatter.formatAmount(dose.plannedAmount, dose.unit);
  return [
    formatQuantity(getDoseQuantity(dose), formatter),
    // A volume says nothing about the amount of a substance without its concentration.
    renderDetail(vial && isVolumeUnit(dose.unit) ? `of ${formatMixture(vial, formatter)}` : null),
    renderDetail(dose.amountTaken === dose.plannedAmount ? null : `planned ${plannedText}`),
  ];
}

/** Returns " at 8:04 AM" or " Feb 2, 1:10 AM". Returns null if the dose was taken as planned. */
function formatTakenTime(dose: Dose, formatter: Formatter): string | null {
  const takenAt = dose.actualAt === null ? null : getWallClockTime(dose.actualAt);
  if (takenAt === null || takenAt === dose.scheduledAt) {
    return null;
  }
  return getDatePart(takenAt) === getDoseDate(dose)
    ? ` at ${formatter.formatTime(getTimePart(takenAt))}`
    : ` ${formatShortDateTime(takenAt, formatter)}`;
}

function renderStatus(entry: DoseLogEntry, formatter: Formatter): Content {
  const { dose, status, rescheduledFrom } = entry;
  return [
    buildMarkup`<span class="${status}">${STATUS_TITLES[status]}${formatTakenTime(dose, formatter)}</span>`,
    renderDetail(
      rescheduledFrom && `moved from ${formatShortDateTime(rescheduledFrom, formatter)}`,
    ),
  ];
}

function renderDoseTable(entries: DoseLogEntry[], formatter: Formatter): Markup {
  const rows = entries.map((entry) => [
    formatter.formatDate(getDoseDate(entry.dose), 'monthDayYear'),
    formatter.formatTime(getTimePart(entry.dose.scheduledAt)),
    entry.component.itemName,
    renderAmount(entry, formatter),
    renderStatus(entry, formatter),
    entry.dose.site && SITE_NAMES[entry.dose.site],
  ]);
  return renderTable(COLUMNS, rows);
}

export function renderExtraDoseSection(report: Report, formatter: Formatter): Markup | null {
  if (report.extraEntries.length === 0) {
    return null;
  }
  return renderSection({
    title: 'Extra doses',
    description: 'Taken in addition to the plan.',
    content: renderDoseTable(report.extraEntries, formatter),
  });
}

export function renderDoseListSection(report: Report, formatter: Formatter): Markup | null {
  const { dueEntries, counts } = report;
  if (dueEntries.length === 0) {
    return null;
  }
  if (dueEntries.length > MAX_LISTED_DOSE_COUNT) {
    return renderSection({
      title: 'Doses by week',
      description: `The ${dueEntries.length} doses are grouped by week. “Export as spreadsheet” in Planner’s settings lists each one.`,
      content: renderWeeklyDoseTable(report, formatter),
    });
  }
  return renderSection({
    title: 'Dose list',
    description: counts.planned > 0 ? 'Doses still to come are not listed.' : undefined,
    content: renderDoseTable(dueEntries, formatter),
  });
}
