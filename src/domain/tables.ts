import type Joi from 'joi';

import { blendIngredientSchema, blendSchema, type Blend, type BlendIngredient } from './blend';
import { checkInSchema, type CheckIn } from './check-in';
import { componentSchema, type CycleComponent } from './component';
import { cycleSchema, type Cycle } from './cycle';
import { doseSchema, type Dose } from './dose';
import { journalEntrySchema, type JournalEntry } from './journal';
import { metricEntrySchema, metricTypeSchema, type MetricEntry, type MetricType } from './metric';
import { photoSchema, type Photo } from './photo';
import { sideEffectSchema, type SideEffect } from './side-effect';
import { vialSchema, type Vial } from './vial';

/** The rows of every table except `settings`. */
export interface Tables {
  blends: Blend[];
  blendIngredients: BlendIngredient[];
  cycles: Cycle[];
  cycleComponents: CycleComponent[];
  vials: Vial[];
  doses: Dose[];
  metricTypes: MetricType[];
  metricEntries: MetricEntry[];
  checkIns: CheckIn[];
  sideEffects: SideEffect[];
  journalEntries: JournalEntry[];
  photos: Photo[];
}

export type TableName = keyof Tables;

export interface Row {
  id: string;
}

export const ROW_SCHEMAS: Record<TableName, Joi.ObjectSchema> = {
  blends: blendSchema,
  blendIngredients: blendIngredientSchema,
  cycles: cycleSchema,
  cycleComponents: componentSchema,
  vials: vialSchema,
  doses: doseSchema,
  metricTypes: metricTypeSchema,
  metricEntries: metricEntrySchema,
  checkIns: checkInSchema,
  sideEffects: sideEffectSchema,
  journalEntries: journalEntrySchema,
  photos: photoSchema,
};

/** Each table follows the tables that it refers to. */
export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/** `listRows` must return rows of the table that it is given. */
export function createTables(listRows: (tableName: TableName) => unknown[]): Tables {
  const entries = TABLE_NAMES.map((tableName) => [tableName, listRows(tableName)]);
  return Object.fromEntries(entries) as Tables;
}

export function indexById<Value extends Row>(rows: readonly Value[]): Map<string, Value> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns those of `rows` whose id is not in `existingRows`. */
export function listNewRows<Value extends Row>(rows: Value[], existingRows: Row[]): Value[] {
  const existingIds = new Set(existingRows.map(({ id }) => id));
  return rows.filter(({ id }) => !existingIds.has(id));
}
