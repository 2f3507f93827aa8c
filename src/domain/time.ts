import { DateTime, IANAZone, SystemZone, type Zone } from 'luxon';

import {
  countWallClockMinutes,
  getDatePart,
  getWallClockTime,
  MINUTE_MS,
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
const UTC_OFFSET_LENGTH = '+00:00'.length;
const MAX_DST_SHIFT_MINUTES = 120;

// The check in `resolveZone` costs as much as the conversion that follows it.
const zonesByName = new Map<string, Zone>();

// Luxon derives offsets from `formatToParts`, whose parts Hermes on iOS can mislabel.
function resolveZone(timeZone: string): Zone {
  let zone = zonesByName.get(timeZone);
  if (zone === undefined) {
    const namedZone = IANAZone.create(timeZone);
    zone = Number.isNaN(namedZone.offset(0)) ? SystemZone.instance : namedZone;
    zonesByName.set(timeZone, zone);
  }
  return zone;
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

/** Returns the minutes that will elapse until `dateTime`; negative if it is in the past. */
export function countMinutesUntil(dateTime: LocalDateTime, now: Now): number {
  return Math.ceil((convertToInstant(dateTime, now.timeZone) - now.instant) / MINUTE_MS);
}

/** Whether `dateTime` is at least `graceMinutes` ago. The current minute counts as passed. */
export function hasPassed(dateTime: LocalDateTime, now: Now, graceMinutes = 0): boolean {
  const wallClockMinutes = countWallClockMinutes(now.dateTime, dateTime) + graceMinutes;
  // Zone conversion is slow on Hermes, and can change the answer only near the limit.
  if (Math.abs(wallClockMinutes) > MAX_DST_SHIFT_MINUTES) {
    return wallClockMinutes < 0;
  }
  return countMinutesUntil(dateTime, now) + graceMinutes <= 0;
}

export function isInFuture(timestamp: Timestamp, now: Now): boolean {
  return Date.parse(timestamp) > now.instant;
}

/**
 * Turns the wall-clock time from a form into a timestamp. A correction of `recordedAt` from another
 * zone keeps that zone's offset.
 */
export function resolveEditedTimestamp(
  recordedAt: Timestamp | null,
  dateTime: LocalDateTime,
  now: Now,
): Timestamp {
  if (recordedAt === null) {
    return dateTime === now.dateTime ? now.timestamp : convertToTimestamp(dateTime, now.timeZone);
  }
  const recordedDateTime = getWallClockTime(recordedAt);
  if (dateTime === recordedDateTime) {
    return recordedAt;
  }
  const offset = recordedAt.slice(-UTC_OFFSET_LENGTH);
  const isSameZone = convertToTimestamp(recordedDateTime, now.timeZone).endsWith(offset);
  return isSameZone ? convertToTimestamp(dateTime, now.timeZone) : `${dateTime}:00${offset}`;
}
