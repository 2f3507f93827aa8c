import Joi from 'joi';
import type { Control } from 'react-hook-form';

import {
  combineDateAndTime,
  getTimePart,
  getWallClockTime,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import { countDurationMinutes, splitDuration, type DurationParts } from '@/domain/duration';
import {
  createIntegerSchema,
  createNumberTextSchema,
  localDateTimeSchema,
  nameSchema,
  noteTextSchema,
} from '@/domain/field-schemas';
import type { Rating } from '@/domain/rating';
import { countElapsedMinutes, type SideEffect } from '@/domain/side-effect';
import { isInFuture, resolveEditedTimestamp, type Now } from '@/domain/time';

const MAX_DURATION_PART = 9999;

export interface SideEffectFormValues extends Record<keyof DurationParts, string> {
  name: string;
  severity: Rating | null;
  startedAt: LocalDateTime;
  ongoing: boolean;
  notes: string;
}

/** A part of the duration is absent if it was left blank, or if `ongoing` is true. */
export interface SideEffectFormOutput
  extends Pick<SideEffect, 'name' | 'severity' | 'ongoing' | 'notes'>, Partial<DurationParts> {
  startedAt: LocalDateTime;
}

export type SideEffectFormControl = Control<SideEffectFormValues, unknown, SideEffectFormOutput>;

const durationPartSchema = Joi.when('ongoing', {
  is: true,
  then: Joi.any().strip(),
  otherwise: createNumberTextSchema(createIntegerSchema(0, MAX_DURATION_PART)).empty(''),
});

export const sideEffectFormSchema = Joi.object({
  name: nameSchema,
  severity: Joi.number().messages({ 'number.base': 'Choose how strong it is' }),
  startedAt: localDateTimeSchema,
  ongoing: Joi.boolean(),
  days: durationPartSchema,
  hours: durationPartSchema,
  minutes: durationPartSchema,
  notes: noteTextSchema,
});

const BLANK_DURATION = { days: '', hours: '', minutes: '' };

/** One that is added to an earlier day is not ongoing, or it would cover every day since. */
export function getNewFormValues(date: LocalDate, now: Now): SideEffectFormValues {
  return {
    name: '',
    severity: null,
    startedAt: combineDateAndTime(date, getTimePart(now.dateTime)),
    ongoing: date === now.date,
    ...BLANK_DURATION,
    notes: '',
  };
}

/** An ongoing one gets its duration until `now`, which applies once `ongoing` is switched off. */
export function getSavedFormValues(sideEffect: SideEffect, now: Now): SideEffectFormValues {
  const { name, severity, startedAt, ongoing, notes } = sideEffect;
  const durationMinutes = ongoing
    ? countElapsedMinutes(startedAt, now)
    : sideEffect.durationMinutes;
  const { days, hours, minutes } = splitDuration(durationMinutes ?? 0);
  const durationTexts = { days: String(days), hours: String(hours), minutes: String(minutes) };
  return {
    name,
    severity,
    startedAt: getWallClockTime(startedAt),
    ongoing,
    ...(durationMinutes === null ? BLANK_DURATION : durationTexts),
    notes: notes ?? '',
  };
}

export function buildSideEffect(
  { days, hours, minutes, startedAt, ...fields }: SideEffectFormOutput,
  savedSideEffect: SideEffect | undefined,
  now: Now,
): Omit<SideEffect, 'id'> {
  const hasDuration = [days, hours, minutes].some((part) => part !== undefined);
  return {
    ...fields,
    startedAt: resolveEditedTimestamp(savedSideEffect?.startedAt ?? null, startedAt, now),
    durationMinutes: hasDuration
      ? countDurationMinutes({ days: days ?? 0, hours: hours ?? 0, minutes: minutes ?? 0 })
      : null,
  };
}

export function getTimingError(
  { startedAt, durationMinutes }: Omit<SideEffect, 'id'>,
  now: Now,
): string | undefined {
  if (isInFuture(startedAt, now)) {
    return 'That time is still in the future';
  }
  return (durationMinutes ?? 0) > countElapsedMinutes(startedAt, now)
    ? 'It would end in the future. Choose an earlier start.'
    : undefined;
}
