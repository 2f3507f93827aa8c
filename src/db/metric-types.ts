import { and, count, eq, sql } from 'drizzle-orm';

import { assertValid } from '@/domain/field-schemas';
import { BUILT_IN_METRIC_TYPES, metricTypeSchema, type MetricType } from '@/domain/metric';

import type { Database, WriteContext } from './database';
import { prepareOnce } from './prepared-query';
import { metricEntries, metricTypes } from './schema/metrics';

/** Does nothing if the rows exist. */
export function insertBuiltInMetricTypes(database: Database): void {
  database.insert(metricTypes).values(BUILT_IN_METRIC_TYPES).onConflictDoNothing().run();
}

const getCustomTypesQuery = prepareOnce((database) =>
  database
    .select()
    .from(metricTypes)
    .where(eq(metricTypes.builtIn, false))
    .orderBy(sql`${metricTypes.name} collate nocase`),
);

export function listCustomMetricTypes(database: Database): MetricType[] {
  return getCustomTypesQuery(database).all();
}

/** Returns the built-in types, then the custom ones by name. */
export function listMetricTypes(database: Database): MetricType[] {
  return [...BUILT_IN_METRIC_TYPES, ...listCustomMetricTypes(database)];
}

export function findCustomMetricType(database: Database, typeId: string): MetricType | undefined {
  return listCustomMetricTypes(database).find(({ id }) => id === typeId);
}

export function getMetricType(database: Database, typeId: string): MetricType {
  const type =
    BUILT_IN_METRIC_TYPES.find(({ id }) => id === typeId) ?? findCustomMetricType(database, typeId);
  if (!type) {
    throw new Error(`Metric type ${typeId} does not exist.`);
  }
  return type;
}

export function countMetricEntries(database: Database, typeId: string): number {
  const row = database
    .select({ entryCount: count() })
    .from(metricEntries)
    .where(eq(metricEntries.typeId, typeId))
    .get();
  return row?.entryCount ?? 0;
}

/** Creates or updates a custom type. Its `unitKind` is fixed once it has entries. */
export function saveMetricType(
  { database }: WriteContext,
  input: Omit<MetricType, 'builtIn'>,
): void {
  const savedType = listMetricTypes(database).find(({ id }) => id === input.id);
  if (savedType?.builtIn) {
    throw new Error(`Metric type ${input.id} is built in; expected a custom type.`);
  }
  if (savedType?.unitKind !== input.unitKind && countMetricEntries(database, input.id) > 0) {
    throw new Error(`Metric type ${input.id} has entries, so its unitKind cannot change.`);
  }

  const type = { ...input, builtIn: false };
  assertValid(metricTypeSchema, type);
  database
    .insert(metricTypes)
    .values(type)
    .onConflictDoUpdate({ target: metricTypes.id, set: type })
    .run();
}

/** Deletes a custom type with its entries. */
export function deleteMetricType({ database }: WriteContext, typeId: string): void {
  database
    .delete(metricTypes)
    .where(and(eq(metricTypes.id, typeId), eq(metricTypes.builtIn, false)))
    .run();
}
