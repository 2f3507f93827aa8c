import Joi from 'joi';

import { convertFromUtcDate, convertToUtcDate } from '@/domain/dates';

/** The first choice of each option is its default. */
export const OPTION_CHOICES = {
  notifications: ['granted', 'denied', 'undetermined'],
  alarms: ['exact', 'inexact'],
  camera: ['granted', 'denied'],
  library: ['granted', 'denied'],
  store: ['purchased', 'pending', 'cancelled', 'unavailable', 'unresponsive'],
  account: ['empty', 'purchased', 'revoked'],
  passcode: ['accepted', 'rejected', 'none'],
  keychain: ['readable', 'unreadable'],
  disk: ['free', 'full'],
  database: ['available', 'unavailable'],
  persist: ['on', 'off'],
} as const;

export type ChoiceName = keyof typeof OPTION_CHOICES;

type ChoiceOptions = { [Name in ChoiceName]: (typeof OPTION_CHOICES)[Name][number] };

export interface PreviewOptions extends ChoiceOptions {
  /** The `LocalDateTime` at which the clock is stopped, or empty for the real time. */
  now: string;
  /** An IANA zone, or empty for the browser's. */
  zone: string;
  /** A BCP 47 tag, or empty for the stand-in's default. */
  locale: string;
}

const STORAGE_KEY = 'preview-options';

const optionSchemas: Record<string, Joi.Schema> = {
  now: Joi.string().custom(validateDateTime).allow('').default(''),
  zone: Joi.string().custom(normalizeTimeZone).allow('').default(''),
  locale: Joi.string().custom(normalizeLanguageTag).allow('').default(''),
};
for (const [name, choices] of Object.entries(OPTION_CHOICES)) {
  optionSchemas[name] = Joi.valid(...choices).default(choices[0]);
}

export const OPTION_NAMES = Object.keys(optionSchemas);

function validateDateTime(dateTime: string): string {
  if (convertFromUtcDate(convertToUtcDate(dateTime)) !== dateTime) {
    throw new Error(`it is "${dateTime}"; expected YYYY-MM-DDTHH:mm.`);
  }
  return dateTime;
}

function normalizeTimeZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

function normalizeLanguageTag(languageTag: string): string {
  return new Intl.Locale(languageTag).toString();
}

/** Fills in the defaults and stores the result. Throws, and stores nothing, if a value is invalid. */
export function saveOptions(values: object): PreviewOptions {
  const result = Joi.object<PreviewOptions>(optionSchemas).validate(values);
  if (result.error !== undefined) {
    throw result.error;
  }
  localStorage.setItem(STORAGE_KEY, JSON.stringify(result.value));
  return result.value;
}

export function readSavedOptions(): object {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as object;
}
