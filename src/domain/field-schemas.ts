import Joi from 'joi';

import { convertFromEpochDay, convertToEpochDay, getDatePart } from './dates';
import { parseDecimal } from './decimal';

const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 2000;

const DATE_SOURCE = String.raw`\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;
const TIME_SOURCE = String.raw`([01]\d|2[0-3]):[0-5]\d`;

// `Date` and joi's `isoDate` both turn February 30 into a day in March.
function requireExistingDate(value: string, helpers: Joi.CustomHelpers): string | Joi.ErrorReport {
  const date = getDatePart(value);
  const epochDay = convertToEpochDay(date);
  const exists = !Number.isNaN(epochDay) && convertFromEpochDay(epochDay) === date;
  return exists ? value : helpers.message({ custom: 'Choose a date that exists' });
}

function createPatternSchema(source: string): Joi.StringSchema {
  return Joi.string().pattern(new RegExp(`^${source}$`));
}

export const idSchema = createPatternSchema('[A-Za-z0-9-]{1,64}');
export const localTimeSchema = createPatternSchema(TIME_SOURCE);
export const localDateSchema = createPatternSchema(DATE_SOURCE).custom(requireExistingDate);
export const localDateTimeSchema = createPatternSchema(`${DATE_SOURCE}T${TIME_SOURCE}`).custom(
  requireExistingDate,
);
export const timestampSchema = createPatternSchema(
  String.raw`${DATE_SOURCE}T${TIME_SOURCE}:[0-5]\d[+-]${TIME_SOURCE}`,
).custom(requireExistingDate);
export const weekdaySchema = Joi.number().integer().min(0).max(6);

export const nameSchema = Joi.string()
  .trim()
  .max(MAX_NAME_LENGTH)
  .messages({
    'string.empty': 'Enter a name',
    'string.max': `Use at most ${MAX_NAME_LENGTH} characters`,
  });

export const noteSchema = Joi.string()
  .max(MAX_NOTE_LENGTH)
  .message(`Use at most ${MAX_NOTE_LENGTH} characters`)
  .allow(null);

/** Parses a form's note text: blank text becomes null. */
export const noteTextSchema = noteSchema.trim().empty('').default(null);

export function createIntegerSchema(minimum: number, maximum: number): Joi.NumberSchema {
  return Joi.number()
    .integer()
    .min(minimum)
    .max(maximum)
    .messages({ '*': `Enter a whole number from ${minimum} to ${maximum}` });
}

/**
 * Parses a form's number text and checks the result with the record's own `valueSchema`. It reads
 * `decimalSeparator` from the validation context.
 */
export function createNumberTextSchema(valueSchema: Joi.Schema): Joi.AnySchema {
  return Joi.any().custom((text: string, helpers) => {
    const parsed = parseDecimal(text, String(helpers.prefs.context?.decimalSeparator));
    if ('error' in parsed) {
      return helpers.message({ custom: parsed.error });
    }
    const { error } = valueSchema.validate(parsed.value);
    return error ? helpers.message({ custom: error.message }) : parsed.value;
  });
}

/** Options for joi's `xor` and `with` on a stored row, which holds null for a missing value. */
export const NULL_IS_ABSENT: Joi.DependencyOptions = { isPresent: (value) => value !== null };

/** Applies `schema` when the sibling `key` equals `value`, and requires null otherwise. */
export function createConditionalSchema(
  key: string,
  value: string,
  schema: Joi.Schema,
): Joi.Schema {
  return Joi.when(key, { is: value, then: schema, otherwise: Joi.valid(null) });
}

/** Describes a stored row: every key is required, and no value is converted. */
export function createRecordSchema<Row>(
  fieldSchemas: Record<keyof Row, Joi.Schema>,
): Joi.ObjectSchema<Row> {
  return Joi.object<Row>(fieldSchemas).prefs({ presence: 'required', convert: false });
}

/** Guards a write, so that the database holds no value that its schema would refuse. */
export function assertValid(schema: Joi.Schema, value: unknown): void {
  const detail = schema.validate(value, { convert: false }).error?.details[0];
  if (detail) {
    // Joi's own message can quote the value, and errors are logged.
    throw new Error(`Value at path "${detail.path.join('.')}" violates rule "${detail.type}".`);
  }
}
