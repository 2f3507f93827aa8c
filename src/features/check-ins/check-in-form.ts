import Joi from 'joi';
import type { Control } from 'react-hook-form';

import { sleepHoursSchema, type CheckIn } from '@/domain/check-in';
import { createNumberTextSchema, noteTextSchema } from '@/domain/field-schemas';
import { ratingSchema } from '@/domain/rating';

export interface CheckInFormValues extends Pick<CheckIn, 'mood' | 'sleepQuality'> {
  sleepHours: string;
  note: string;
}

export type CheckInFormOutput = Omit<CheckIn, 'id' | 'date'>;
export type CheckInFormControl = Control<CheckInFormValues, unknown, CheckInFormOutput>;

export const checkInFormSchema = Joi.object({
  mood: ratingSchema.allow(null),
  sleepHours: createNumberTextSchema(sleepHoursSchema).empty('').default(null),
  sleepQuality: ratingSchema.allow(null),
  note: noteTextSchema,
});

export function isFormEmpty({ mood, sleepHours, sleepQuality, note }: CheckInFormValues): boolean {
  return mood === null && sleepQuality === null && sleepHours === '' && note.trim() === '';
}
