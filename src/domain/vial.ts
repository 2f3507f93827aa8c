import Joi from 'joi';

import { amountSchema } from './amount';
import type { LocalDate, Timestamp } from './dates';
import {
  createRecordSchema,
  idSchema,
  localDateSchema,
  NULL_IS_ABSENT,
  timestampSchema,
} from './field-schemas';
import { itemFieldSchemas, type Item } from './item';

export const CONTENT_UNITS = ['mg', 'mcg', 'IU'] as const;
export type ContentUnit = (typeof CONTENT_UNITS)[number];

/** The capacities of U-100 syringes, in syringe units. */
export const SYRINGE_CAPACITIES = [30, 50, 100] as const;
export type SyringeCapacity = (typeof SYRINGE_CAPACITIES)[number];

const MAX_VOLUME_ML = 100;

export interface Vial extends Item {
  id: string;
  /** What the full vial holds. Null for a blend, whose ingredients are its content. */
  amount: number | null;
  unit: ContentUnit | null;
  volumeMl: number;
  syringeCapacity: SyringeCapacity;
  mixedDate: LocalDate;
  /** The last day on which the vial is not past its date. */
  discardDate: LocalDate | null;
  createdAt: Timestamp;
  /** Null while the vial is open. An item has at most one open vial. */
  closedAt: Timestamp | null;
}

export const volumeSchema = Joi.number()
  .greater(0)
  .max(MAX_VOLUME_ML)
  .messages({
    'number.greater': 'Enter a volume above 0',
    'number.max': `Enter a volume up to ${MAX_VOLUME_ML} mL`,
  });

function createContentSchema(schema: Joi.Schema): Joi.Schema {
  return Joi.when('blendId', { is: null, then: schema, otherwise: Joi.valid(null) });
}

export const vialSchema = createRecordSchema<Vial>({
  id: idSchema,
  ...itemFieldSchemas,
  amount: createContentSchema(amountSchema),
  unit: createContentSchema(Joi.string().valid(...CONTENT_UNITS)),
  volumeMl: volumeSchema,
  syringeCapacity: Joi.number().valid(...SYRINGE_CAPACITIES),
  mixedDate: localDateSchema,
  discardDate: localDateSchema.allow(null),
  createdAt: timestampSchema,
  closedAt: timestampSchema.allow(null),
}).xor('catalogId', 'blendId', 'customName', NULL_IS_ABSENT);

/** Returns a copy of `vials` that starts with the one opened last. Ties keep their order. */
export function sortLatestFirst<Row extends Vial>(vials: Row[]): Row[] {
  return [...vials].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
      Date.parse(second.mixedDate) - Date.parse(first.mixedDate),
  );
}
