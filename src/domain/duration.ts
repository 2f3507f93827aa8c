import { MINUTES_PER_HOUR } from './dates';
import { formatCount } from './plural';

export const MINUTES_PER_DAY = 1440;

export interface DurationParts {
  days: number;
  hours: number;
  minutes: number;
}

export function splitDuration(minuteCount: number): DurationParts {
  return {
    days: Math.floor(minuteCount / MINUTES_PER_DAY),
    hours: Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
    minutes: minuteCount % MINUTES_PER_HOUR,
  };
}

export function countDurationMinutes({ days, hours, minutes }: DurationParts): number {
  return days * MINUTES_PER_DAY + hours * MINUTES_PER_HOUR + minutes;
}

/** Returns "45 min", "2 h 30 min" or "3 days 4 h". */
export function formatDuration(minuteCount: number): string {
  const { days, hours, minutes } = splitDuration(minuteCount);
  if (days > 0) {
    return hours > 0 ? `${formatCount(days, 'day')} ${hours} h` : formatCount(days, 'day');
  }
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return minutes > 0 ? `${minutes} min` : 'under a minute';
}
