import { DateTime, IANAZone, SystemZone, type Zone } from 'luxon';

import {
  getDatePart,
  getWallClockTime,
  type LocalDate,
  type LocalDateTime,
  type Timestamp,
} from './dates';

/** One reading of the clock, in every form that the rules compare against. */
export interface Now {
  /** Epoch milliseconds. */
  instant: number;
  timeZone: string;
  date: LocalDate;
  dateTime: LocalDateTime;
  timestamp: Timestamp;
}

const TIMESTAMP_FORMAT = "yyyy-MM-dd'T'HH:mm:ssZZ";

// Luxon derives offsets from `formatToParts`, whose parts Hermes on iOS can mislabel.
function resolveZone(timeZone: string): Zone {
  const zone = IANAZone.create(timeZone);
  return Number.isNaN(zone.offset(0)) ? SystemZone.instance : zone;
}

/**
 * Returns epoch milliseconds. A time that DST skips moves forward by the gap, and a repeated time
 * resolves to its first occurrence.
 */
export function convertToInstant(localDateTime: LocalDateTime, timeZone: string): number {
  const dateTime = DateTime.fromISO(localDateTime, { zone: resolveZone(timeZone) });
  const instants = dateTime.getPossibleOffsets().map((candidate) => candidate.toMillis());
  return Math.min(...instants);
}

function formatTimestamp(instant: number, timeZone: string): Timestamp {
  // The fixed locale keeps the digits ASCII and the calendar Gregorian.
  const dateTime = DateTime.fromMillis(instant, { zone: resolveZone(timeZone), locale: 'en-US' });
  return dateTime.toFormat(TIMESTAMP_FORMAT);
}

export function convertToTimestamp(localDateTime: LocalDateTime, timeZone: string): Timestamp {
  return formatTimestamp(convertToInstant(localDateTime, timeZone), timeZone);
}

export function createNow(instant: number, timeZone: string): Now {
  const timestamp = formatTimestamp(instant, timeZone);
  const dateTime = getWallClockTime(timestamp);
  return { instant, timeZone, date: getDatePart(dateTime), dateTime, timestamp };
}
