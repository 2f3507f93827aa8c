import Joi from 'joi';

import {
  addMinutes,
  getDatePart,
  getLaterDate,
  getWallClockTime,
  MINUTE_MS,
  type DateRange,
  type Timestamp,
} from './dates';
import { MINUTES_PER_DAY } from './duration';
import {
  createIntegerSchema,
  createRecordSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
} from './field-schemas';
import { ratingSchema, type Rating } from './rating';
import { createNow, type Now } from './time';

const MAX_DURATION_MINUTES = 36_500 * MINUTES_PER_DAY;

export interface SideEffect {
  id: string;
  startedAt: Timestamp;
  name: string;
  severity: Rating;
  /** Null while `ongoing`, and when the user did not say how long it lasted. */
  durationMinutes: number | null;
  ongoing: boolean;
  notes: string | null;
}

/** The part of `Now` that changes at most once a day. */
export type CurrentDay = Pick<Now, 'date' | 'timeZone'>;

export const sideEffectSchema = createRecordSchema<SideEffect>({
  id: idSchema,
  startedAt: timestampSchema,
  name: nameSchema,
  severity: ratingSchema,
  durationMinutes: Joi.when('ongoing', {
    is: true,
    then: Joi.valid(null),
    otherwise: createIntegerSchema(0, MAX_DURATION_MINUTES).allow(null),
  }),
  ongoing: Joi.boolean(),
  notes: noteSchema,
});

/** Returns the real minutes since `startedAt`, across DST and travel. */
export function countElapsedMinutes(startedAt: Timestamp, now: Now): number {
  const startMinute = Math.floor(Date.parse(startedAt) / MINUTE_MS);
  return Math.max(0, Math.floor(now.instant / MINUTE_MS) - startMinute);
}

/** Returns the days that a side effect covers. An ongoing one covers each day through today. */
export function getSideEffectRange(sideEffect: SideEffect, currentDay: CurrentDay): DateRange {
  const { startedAt, durationMinutes, ongoing } = sideEffect;
  const startDate = getDatePart(startedAt);
  if (ongoing) {
    return { startDate, endDate: getLaterDate(startDate, currentDay.date) };
  }

  // One that ends at exactly midnight does not cover the next day.
  const lastMinuteOffset = Math.max(0, (durationMinutes ?? 0) - 1);
  const startInstant = Date.parse(startedAt);
  // The current zone's DST rules apply only to a side effect that was recorded in that zone.
  const isSameZone = createNow(startInstant, currentDay.timeZone).timestamp === startedAt;
  const endDate = isSameZone
    ? createNow(startInstant + lastMinuteOffset * MINUTE_MS, currentDay.timeZone).date
    : getDatePart(addMinutes(getWallClockTime(startedAt), lastMinuteOffset));
  return { startDate, endDate };
}
