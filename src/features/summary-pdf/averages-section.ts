import type { Formatter } from '@/domain/formatter';
import { PERIODS } from '@/domain/summary-periods';
import {
  AVERAGES_EXPLANATION,
  formatSeriesTitle,
  listAverageCells,
  PERIOD_TITLES,
  type AverageCell,
} from '@/features/summary/average-text';

import { renderDetail, renderSection, renderTable, type Column } from './elements';
import { buildMarkup, type Markup } from './markup';
import type { Report } from './report';
import { formatFullRange, NO_VALUE } from './report-text';

const TITLE = 'Averages';

function renderCell({ valueText, caption }: AverageCell): Markup {
  return buildMarkup`<strong>${valueText ?? NO_VALUE}</strong> <span class="detail">${caption}</span>`;
}

export function renderAveragesSection(report: Report, formatter: Formatter): Markup {
  const { periodRanges, seriesAverages } = report;
  if (seriesAverages.length === 0) {
    return renderSection({ title: TITLE, description: 'No metrics or check-ins logged.' });
  }

  const periodColumns = PERIODS.map((period): Column => {
    const range = periodRanges[period];
    const rangeText = range && formatFullRange(range, formatter);
    return { title: [PERIOD_TITLES[period], renderDetail(rangeText)], layout: 'period' };
  });
  const rows = seriesAverages.map((series) => [
    formatSeriesTitle(series),
    ...listAverageCells(series, periodRanges, formatter).map(renderCell),
  ]);
  return renderSection({
    title: TITLE,
    description: AVERAGES_EXPLANATION,
    avoidsPageBreak: true,
    content: renderTable([{ title: 'Measure' }, ...periodColumns], rows),
  });
}
