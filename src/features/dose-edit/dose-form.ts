import Joi from 'joi';

import { amountSchema } from '@/domain/amount';
import { getWallClockTime, type LocalDateTime, type Timestamp } from '@/domain/dates';
import type { Dose, DoseState } from '@/domain/dose';
import { getTakePrompt } from '@/domain/dose-actions';
import {
  createNumberTextSchema,
  idSchema,
  localDateTimeSchema,
  noteTextSchema,
} from '@/domain/field-schemas';
import { siteSchema, type Site } from '@/domain/site';
import { isInFuture, resolveEditedTimestamp, type Now } from '@/domain/time';

export interface DoseFormValues {
  state: DoseState;
  amount: string;
  takenAt: LocalDateTime;
  site: Site | null;
  /** Absent until the user chooses, so that the vial follows `takenAt`. */
  selectedVialId?: string | null;
  note: string;
}

export interface DoseFormOutput extends Omit<DoseFormValues, 'amount' | 'note'> {
  /** Parsed only when `state` is `taken`. */
  amount: number;
  note: string | null;
}

export const doseFormSchema = Joi.object({
  state: Joi.string(),
  amount: Joi.when('state', { is: 'taken', then: createNumberTextSchema(amountSchema) }),
  takenAt: localDateTimeSchema,
  site: siteSchema,
  selectedVialId: idSchema.allow(null),
  note: noteTextSchema,
});

/** Returns the recorded time, or else the time that marking the dose taken would record. */
export function getInitialTakenAt(dose: Dose, now: Now): LocalDateTime {
  if (dose.actualAt !== null) {
    return getWallClockTime(dose.actualAt);
  }
  return getTakePrompt(dose, now) === 'chooseTime' ? dose.scheduledAt : now.dateTime;
}

export function getTakenAtError(
  recordedAt: Timestamp | null,
  takenAt: LocalDateTime,
  now: Now,
): string | undefined {
  const actualAt = resolveEditedTimestamp(recordedAt, takenAt, now);
  return isInFuture(actualAt, now) ? 'That time is still in the future' : undefined;
}
