import type { LocalDateTime } from '@/domain/dates';
import { convertToInstant, createNow, type Now } from '@/domain/time';

export function buildNow(dateTime: LocalDateTime, timeZone = 'America/New_York'): Now {
  return createNow(convertToInstant(dateTime, timeZone), timeZone);
}
