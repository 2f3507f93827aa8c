import Joi from 'joi';

import type { LocalDate, Timestamp, Weekday } from './dates';
import { createIntegerSchema, createRecordSchema, weekdaySchema } from './field-schemas';
import type { Locale } from './locale';

export const MASS_UNITS = ['kg', 'lb'] as const;
export const LENGTH_UNITS = ['cm', 'in'] as const;

const MAX_REMINDER_LEAD_MINUTES = 120;

export interface Preferences {
  massUnit: (typeof MASS_UNITS)[number];
  lengthUnit: (typeof LENGTH_UNITS)[number];
  weekStart: Weekday;
  reminderLeadMin: number;
}

/** The preferences, and the state that belongs to this phone only. */
export interface Settings extends Preferences {
  disclaimerAcceptedAt: Timestamp | null;
  appLockOn: boolean;
  lastExportedAt: Timestamp | null;
  /** The day from which the Calendar asks for an export. Null until data changes after one. */
  exportDueDate: LocalDate | null;
  /** Clear has deleted the rows, but not yet every file and notification. */
  isClearPending: boolean;
}

export const preferencesSchema = createRecordSchema<Preferences>({
  massUnit: Joi.string().valid(...MASS_UNITS),
  lengthUnit: Joi.string().valid(...LENGTH_UNITS),
  weekStart: weekdaySchema,
  reminderLeadMin: createIntegerSchema(0, MAX_REMINDER_LEAD_MINUTES),
});

export function getDefaultSettings(locale: Locale): Settings {
  return {
    massUnit: locale.usesMetricSystem ? 'kg' : 'lb',
    lengthUnit: locale.usesMetricSystem ? 'cm' : 'in',
    weekStart: locale.firstWeekday,
    reminderLeadMin: 0,
    disclaimerAcceptedAt: null,
    appLockOn: false,
    lastExportedAt: null,
    exportDueDate: null,
    isClearPending: false,
  };
}
