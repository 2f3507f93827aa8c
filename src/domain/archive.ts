import Joi from 'joi';

import type { Timestamp } from './dates';
import { createRecordSchema, timestampSchema } from './field-schemas';
import { preferencesSchema, type Preferences } from './settings';
import { TABLE_NAMES, type Tables } from './tables';

const FORMAT_NAME = 'planner-export';
const SCHEMA_VERSION = 1;

/** The contents of `data.json`. */
export interface ArchiveData {
  format: typeof FORMAT_NAME;
  schemaVersion: typeof SCHEMA_VERSION;
  exportedAt: Timestamp;
  preferences: Preferences;
  tables: Tables;
}

/** The contents of `checksums.json`: the SHA-256 of every other file, by its path. */
export type Checksums = Record<string, string>;

export type RefusalReason =
  'notAnExport' | 'damaged' | 'newerVersion' | 'passwordRequired' | 'tooLarge';

export class ArchiveRefusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.name = 'ArchiveRefusal';
    this.reason = reason;
  }
}

const exportSchema = Joi.object({ format: Joi.valid(FORMAT_NAME).required() })
  .unknown()
  .required();

const newerExportSchema = exportSchema.keys({
  schemaVersion: Joi.number().strict().integer().greater(SCHEMA_VERSION).required(),
});

const archiveDataSchema = createRecordSchema<ArchiveData>({
  format: Joi.valid(FORMAT_NAME),
  schemaVersion: Joi.valid(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  preferences: preferencesSchema,
  tables: Joi.object(Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, Joi.array()]))),
});

/** Copies the preferences by name, because `preferences` can be the whole settings row. */
export function createArchiveData(
  tables: Tables,
  { massUnit, lengthUnit, weekStart, reminderLeadMin }: Preferences,
  exportedAt: Timestamp,
): ArchiveData {
  const preferences = { massUnit, lengthUnit, weekStart, reminderLeadMin };
  return { format: FORMAT_NAME, schemaVersion: SCHEMA_VERSION, exportedAt, preferences, tables };
}

/** Refuses the archive as damaged unless `value` satisfies `schema`. */
export function assertArchiveValue(schema: Joi.Schema, value: unknown, location: string): void {
  const detail = schema.validate(value).error?.details[0];
  if (detail) {
    const path = [location, ...detail.path].join('.');
    throw new ArchiveRefusal('damaged', `Value at "${path}" violates rule "${detail.type}".`);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message can quote the text.
    throw new ArchiveRefusal('damaged', 'A JSON file of the archive has invalid syntax.');
  }
}

/** Checks everything but the rows, which the caller validates in batches before it uses them. */
export function parseArchiveData(text: string): ArchiveData {
  const data = parseJson(text);
  if (exportSchema.validate(data).error) {
    throw new ArchiveRefusal('notAnExport', `"format" is not "${FORMAT_NAME}".`);
  }
  if (!newerExportSchema.validate(data).error) {
    throw new ArchiveRefusal('newerVersion', `"schemaVersion" is above ${SCHEMA_VERSION}.`);
  }
  assertArchiveValue(archiveDataSchema, data, 'data');
  return data as ArchiveData;
}

/** The values need no check, because each is only compared with a computed hash. */
export function parseChecksums(text: string): Checksums {
  const checksums = parseJson(text);
  assertArchiveValue(Joi.object().strict().required(), checksums, 'checksums');
  return checksums as Checksums;
}
