import { getDatePart, getTimePart, getWallClockTime } from '@/domain/dates';
import {
  DOSE_STATUSES,
  getDoseDate,
  getDoseQuantity,
  getDoseStatus,
  isDueSoon,
  type DoseDetail,
  type DoseStatus,
} from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import { countMinutesUntil, type Now } from '@/domain/time';
import { NO_BREAK_SPACE } from '@/ui/no-break-space';
import type { Tone } from '@/ui/tone';

import { STATUS_TITLES, STATUS_TONES } from './dose-status-style';

function formatStatus(dose: DoseDetail, formatter: Formatter, now: Now): string {
  const status = getDoseStatus(dose, now);
  if (dose.actualAt !== null) {
    const isSameDay = getDatePart(dose.actualAt) === getDoseDate(dose);
    return isSameDay
      ? `Taken ${formatter.formatTime(getTimePart(dose.actualAt))}`
      : `Taken ${formatter.formatInlineDateTime(getWallClockTime(dose.actualAt), now.date)}`;
  }
  if (dose.movedDose !== null) {
    return `Rescheduled to ${formatter.formatInlineDateTime(dose.movedDose.scheduledAt, now.date)}`;
  }
  if (status === 'planned' && isDueSoon(dose, now)) {
    const minuteCount = countMinutesUntil(dose.scheduledAt, now);
    return minuteCount > 0 ? `In ${minuteCount} min` : 'Due now';
  }
  return STATUS_TITLES[status];
}

export function describeStatus(
  dose: DoseDetail,
  formatter: Formatter,
  now: Now,
): { title: string; tone: Tone } {
  const isLater = dose.state === 'pending' && !isDueSoon(dose, now);
  return {
    title: formatStatus(dose, formatter, now),
    tone: isLater ? 'neutral' : STATUS_TONES[getDoseStatus(dose, now)],
  };
}

/** Keeps "8:04" and "AM" on one line. */
export function preventTimeBreak(text: string): string {
  return text.replace(/ (?=[AP]M$)/, NO_BREAK_SPACE);
}

export function formatDoseAmount(dose: DoseDetail, formatter: Formatter): string {
  const { amount, unit } = getDoseQuantity(dose);
  return formatter.formatAmount(amount, unit);
}

/** Returns "BPC-157 · 250 mcg". */
export function formatItemAndAmount(dose: DoseDetail, formatter: Formatter): string {
  return `${dose.itemName} · ${formatDoseAmount(dose, formatter)}`;
}

/** Identifies a dose within its day for a screen reader: "BPC-157, 8:00 AM". */
export function formatDoseLabel(dose: DoseDetail, formatter: Formatter): string {
  return `${dose.itemName}, ${formatter.formatTime(getTimePart(dose.scheduledAt))}`;
}

/** Returns "TB-500 · planned today, 10:00 AM". */
export function formatDosePlan(dose: DoseDetail, formatter: Formatter, now: Now): string {
  return `${dose.itemName} · planned ${formatter.formatInlineDateTime(dose.scheduledAt, now.date)}`;
}

export function countByStatus(statuses: DoseStatus[]): { status: DoseStatus; count: number }[] {
  return DOSE_STATUSES.map((status) => ({
    status,
    count: statuses.filter((other) => other === status).length,
  })).filter(({ count }) => count > 0);
}

/** Returns "1 taken, 2 planned". */
export function formatStatusCounts(statuses: DoseStatus[]): string {
  const parts = countByStatus(statuses).map(({ status, count }) => `${count} ${status}`);
  return parts.length === 0 ? 'no doses' : parts.join(', ');
}
