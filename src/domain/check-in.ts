import Joi from 'joi';

import type { LocalDate } from './dates';
import {
  createRecordSchema,
  idSchema,
  localDateSchema,
  noteSchema,
  NULL_IS_ABSENT,
} from './field-schemas';
import { ratingSchema, type Rating } from './rating';

const MAX_SLEEP_HOURS = 24;
const SLEEP_STEP_HOURS = 0.5;
const INITIAL_SLEEP_HOURS = 7;

/** At most one exists per date. A value that was not entered is null, never 0. */
export interface CheckIn {
  id: string;
  date: LocalDate;
  mood: Rating | null;
  sleepHours: number | null;
  sleepQuality: Rating | null;
  note: string | null;
}

export const sleepHoursSchema = Joi.number()
  .min(0)
  .max(MAX_SLEEP_HOURS)
  .messages({ '*': `Enter 0 to ${MAX_SLEEP_HOURS} hours` });

export const checkInSchema = createRecordSchema<CheckIn>({
  id: idSchema,
  date: localDateSchema,
  mood: ratingSchema.allow(null),
  sleepHours: sleepHoursSchema.allow(null),
  sleepQuality: ratingSchema.allow(null),
  note: noteSchema,
}).or('mood', 'sleepHours', 'sleepQuality', 'note', NULL_IS_ABSENT);

/** Returns the next half hour in `direction`, or a starting value if `hours` is null. */
export function stepSleepHours(hours: number | null, direction: 1 | -1): number {
  if (hours === null) {
    return INITIAL_SLEEP_HOURS;
  }
  const stepCount = hours / SLEEP_STEP_HOURS;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return Math.min(MAX_SLEEP_HOURS, Math.max(0, nextStepCount * SLEEP_STEP_HOURS));
}
