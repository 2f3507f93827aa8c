import Joi from 'joi';

import { amountSchema, type Quantity, type Unit } from './amount';
import type { Ingredient } from './blend';
import type { LocalDate, Timestamp } from './dates';
import {
  createRecordSchema,
  idSchema,
  localDateSchema,
  NULL_IS_ABSENT,
  timestampSchema,
} from './field-schemas';
import { itemFieldSchemas, type Item, type NamedItem } from './item';

export const CONTENT_UNITS = ['mcg', 'mg', 'IU'] as const;
type ContentUnit = (typeof CONTENT_UNITS)[number];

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

/** What a conversion needs to know about a vial. */
export interface Mixture {
  ingredients: Ingredient[];
  volumeMl: number;
}

export interface NamedVial extends Vial, NamedItem, Mixture {}

export interface VialDetail extends NamedVial {
  /** The sum of the vial's doses in each of their units. */
  takenQuantities: Quantity[];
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

/** Returns the `recipe` of a blend's vial, or the single substance of any other. */
export function listVialIngredients(
  { catalogId, customName, amount, unit }: Pick<Vial, keyof Ingredient>,
  recipe: Ingredient[] = [],
): Ingredient[] {
  return amount === null || unit === null ? recipe : [{ catalogId, customName, amount, unit }];
}

/** Vials are labelled in mg or IU, even where a dose is measured in mcg. */
export function getLabelUnit(doseUnit: Unit | undefined): ContentUnit {
  return doseUnit === 'IU' ? 'IU' : 'mg';
}

export function isPastDiscardDate(vial: Vial, date: LocalDate): boolean {
  return vial.discardDate !== null && date > vial.discardDate;
}

/** Returns a copy of `vials` that starts with the one opened last. Ties keep their order. */
export function sortLatestFirst<Row extends Vial>(vials: Row[]): Row[] {
  return [...vials].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
      Date.parse(second.mixedDate) - Date.parse(first.mixedDate),
  );
}
