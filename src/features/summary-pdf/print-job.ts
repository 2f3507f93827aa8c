import type { Database } from '@/db/database';
import { getCycleRange, type CycleWithDates } from '@/domain/cycle';
import { getTakenPercentage } from '@/domain/dose-totals';
import type { Formatter } from '@/domain/formatter';
import type { Now } from '@/domain/time';
import {
  formatCycleLength,
  formatDoseHeadline,
  formatOtherCounts,
  formatOverlapNotice,
} from '@/features/summary/summary-text';
import type { FileSystemService } from '@/services/file-system-service';
import type { PrintJob } from '@/services/printer-service';

import { renderAveragesSection } from './averages-section';
import { renderDoseListSection, renderExtraDoseSection } from './dose-sections';
import { buildMarkup, type Markup } from './markup';
import { renderNotesSection } from './notes-section';
import { renderPhotosSection } from './photos-section';
import { renderPlanSection } from './plan-section';
import { getReport, type Report } from './report';
import { formatFullRange } from './report-text';
import { renderSideEffectsSection } from './side-effects-section';
import { STYLESHEET } from './stylesheet';
import { renderTotalsSection } from './totals-section';

const LETTER_SIZE = { pageWidth: 612, pageHeight: 792 };
const A4_SIZE = { pageWidth: 595, pageHeight: 842 };
const PAGE_MARGIN = 44;
const LETTER_REGION_PATTERN = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

interface PdfOptions {
  includesPhotos: boolean;
  includesNotes: boolean;
}

interface PrintContext {
  database: Database;
  fileSystem: FileSystemService;
  formatter: Formatter;
  now: Now;
}

function renderHeader(report: Report, formatter: Formatter): Markup {
  const { cycle, counts, today, overlappingPeriods } = report;
  const percentage = getTakenPercentage(counts);
  return buildMarkup`<header>
    <div class="overline">Cycle summary</div>
    <h1>${cycle.name}</h1>
    <p>${formatFullRange(getCycleRange(cycle), formatter)} · ${formatCycleLength(cycle, formatter, today)}</p>
    <div class="overview">
      <strong>${formatDoseHeadline(counts)}${percentage === null ? null : ` (${percentage}%)`}</strong>
      <p>${formatOtherCounts(counts)}</p>
    </div>
    <div>${formatOverlapNotice(overlappingPeriods)}</div>
    <p class="detail">Self-reported in Planner, as of ${formatter.formatDate(today, 'monthDayYear')}.
      Planner only records what its user enters and gives no medical advice.</p>
  </header>`;
}

export async function buildPrintJob(
  { database, fileSystem, formatter, now }: PrintContext,
  cycle: CycleWithDates,
  { includesPhotos, includesNotes }: PdfOptions,
): Promise<PrintJob> {
  const report = getReport(database, cycle, now);
  const sections = [
    renderHeader(report, formatter),
    renderPlanSection(report, formatter),
    renderTotalsSection(report, formatter),
    renderExtraDoseSection(report, formatter),
    renderAveragesSection(report, formatter),
    renderSideEffectsSection(report, 'during', formatter),
    renderSideEffectsSection(report, 'after', formatter),
    includesPhotos ? await renderPhotosSection(report, fileSystem, formatter) : null,
    includesNotes ? renderNotesSection(report, formatter) : null,
    renderDoseListSection(report, formatter),
  ];
  // The title becomes the PDF's metadata, which file previews show, so it omits the cycle's name.
  const { html } = buildMarkup`<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>Summary</title><style>${STYLESHEET}</style></head>
<body>${sections}</body>
</html>`;

  const usesLetterSize = LETTER_REGION_PATTERN.test(formatter.locale.languageTag);
  return { html, ...(usesLetterSize ? LETTER_SIZE : A4_SIZE), pageMargin: PAGE_MARGIN };
}
