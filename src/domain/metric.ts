import Joi from 'joi';

import type { LocalDate, Timestamp } from './dates';
import {
  createRecordSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  timestampSchema,
} from './field-schemas';

export const UNIT_KINDS = ['mass', 'length', 'percent', 'none'] as const;
export type UnitKind = (typeof UNIT_KINDS)[number];

export interface MetricType {
  id: string;
  name: string;
  unitKind: UnitKind;
  builtIn: boolean;
}

export interface MetricEntry {
  id: string;
  typeId: string;
  date: LocalDate;
  /** Kilograms for a mass and metres for a length; any other value is stored as typed. */
  valueSI: number;
  createdAt: Timestamp;
}

export const WEIGHT_TYPE: MetricType = {
  id: 'weight',
  name: 'Weight',
  unitKind: 'mass',
  builtIn: true,
};

/** In display order. The ids are the same on every phone, so entries can move between phones. */
export const BUILT_IN_METRIC_TYPES: MetricType[] = [
  WEIGHT_TYPE,
  { id: 'waist', name: 'Waist', unitKind: 'length', builtIn: true },
  { id: 'body-fat', name: 'Body fat', unitKind: 'percent', builtIn: true },
  { id: 'hips', name: 'Hips', unitKind: 'length', builtIn: true },
  { id: 'chest', name: 'Chest', unitKind: 'length', builtIn: true },
  { id: 'arm', name: 'Arm', unitKind: 'length', builtIn: true },
  { id: 'thigh', name: 'Thigh', unitKind: 'length', builtIn: true },
];

export const metricTypeSchema = createRecordSchema<MetricType>({
  id: idSchema,
  name: nameSchema,
  unitKind: Joi.string().valid(...UNIT_KINDS),
  builtIn: Joi.boolean(),
});

/** The limits of `valueSI` depend on the entry's type; see `getMetricValueSchema`. */
export const metricEntrySchema = createRecordSchema<MetricEntry>({
  id: idSchema,
  typeId: idSchema,
  date: localDateSchema,
  valueSI: Joi.number(),
  createdAt: timestampSchema,
});

interface MetricLimits {
  minimumSI: number;
  maximumSI: number;
  excludesMinimum?: boolean;
}

const WEIGHT_LIMITS: MetricLimits = { minimumSI: 20, maximumSI: 400 };

const LIMITS_BY_UNIT_KIND: Record<UnitKind, MetricLimits> = {
  mass: { minimumSI: 0, maximumSI: 400, excludesMinimum: true },
  length: { minimumSI: 0.1, maximumSI: 3 },
  percent: { minimumSI: 0, maximumSI: 100 },
  none: { minimumSI: 0, maximumSI: 1_000_000 },
};

export function getMetricLimits(type: MetricType): MetricLimits {
  return type.id === WEIGHT_TYPE.id ? WEIGHT_LIMITS : LIMITS_BY_UNIT_KIND[type.unitKind];
}

export function getMetricValueSchema(type: MetricType): Joi.NumberSchema {
  const { minimumSI, maximumSI, excludesMinimum } = getMetricLimits(type);
  const schema = Joi.number().max(maximumSI);
  return excludesMinimum ? schema.greater(minimumSI) : schema.min(minimumSI);
}

/** Whether another of `types` has the name of `candidate`, ignoring case. */
export function isMetricNameTaken(
  types: MetricType[],
  candidate: Pick<MetricType, 'id' | 'name'>,
): boolean {
  const lowercaseName = candidate.name.toLowerCase();
  return types.some(({ id, name }) => id !== candidate.id && name.toLowerCase() === lowercaseName);
}
