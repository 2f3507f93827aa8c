import type { DoseWithVial } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import type { Now } from '@/domain/time';
import { describeConversion } from '@/features/vials/dose-vial-text';

import { describeStatus, formatDoseAmount, formatDoseLabel } from './dose-text';
import { listDoseWarnings } from './dose-warnings';

/** What a screen reader says for a dose's row: "TB-500, 10:00 AM, 2 mg, In 19 min, 40 units". */
export function formatSummaryLabel(dose: DoseWithVial, formatter: Formatter, now: Now): string {
  const parts = [
    formatDoseLabel(dose, formatter),
    formatDoseAmount(dose, formatter),
    describeStatus(dose, formatter, now).title,
    describeConversion(dose, formatter)?.text,
    ...listDoseWarnings(dose, formatter, now),
  ];
  return parts.filter(Boolean).join(', ');
}
