import { MINUTES_PER_HOUR } from '@/domain/dates';
import { formatCount } from '@/domain/plural';

export function formatLeadTime(leadMinutes: number): string {
  if (leadMinutes === 0) {
    return 'At dose time';
  }
  return leadMinutes % MINUTES_PER_HOUR === 0
    ? `${formatCount(leadMinutes / MINUTES_PER_HOUR, 'hour')} before`
    : `${leadMinutes} min before`;
}
