import { getDatePart, getTimePart, getWallClockTime } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import type { Formatter } from '@/domain/formatter';
import { RATINGS } from '@/domain/rating';
import type { SideEffect } from '@/domain/side-effect';
import { SEVERITY_TITLES } from '@/features/side-effects/side-effect-text';
import { SIDE_EFFECT_TITLES, type SideEffectPeriod } from '@/features/summary/side-effect-groups';

import { renderDetail, renderSection, renderTable, type Column } from './elements';
import type { Markup } from './markup';
import type { Report } from './report';
import { NO_VALUE } from './report-text';

const COLUMNS: Column[] = [
  { title: 'Date', layout: 'compact' },
  { title: 'Time', layout: 'number' },
  { title: 'Side effect' },
  { title: 'Severity', layout: 'compact' },
  { title: 'Lasted', layout: 'number' },
];

function formatSideEffectDuration({ ongoing, durationMinutes }: SideEffect): string {
  if (ongoing) {
    return 'Ongoing';
  }
  return durationMinutes === null ? NO_VALUE : formatDuration(durationMinutes);
}

export function renderSideEffectsSection(
  report: Report,
  period: SideEffectPeriod,
  formatter: Formatter,
): Markup | null {
  if (report.periodRanges[period] === null) {
    return null;
  }
  const title = SIDE_EFFECT_TITLES[period];
  const sideEffects = report.sideEffects[period];
  if (sideEffects.length === 0) {
    return renderSection({ title, description: 'None logged.' });
  }

  const rows = sideEffects.map((sideEffect) => {
    const { name, severity } = sideEffect;
    const startTime = getWallClockTime(sideEffect.startedAt);
    const precedesCycle = getDatePart(startTime) < report.cycle.startDate;
    return [
      formatter.formatDate(getDatePart(startTime), 'monthDayYear'),
      formatter.formatTime(getTimePart(startTime)),
      [name, renderDetail(precedesCycle ? 'began before the cycle' : null)],
      `${SEVERITY_TITLES[severity]} (${severity} of ${RATINGS.length})`,
      formatSideEffectDuration(sideEffect),
    ];
  });
  return renderSection({ title, content: renderTable(COLUMNS, rows) });
}
