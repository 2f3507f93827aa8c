import { ArchiveRefusal, assertArchiveValue } from './archive';
import { ingredientListSchema } from './blend';
import { isStopped } from './component';
import { MAX_COMPONENT_COUNT } from './cycle';
import type { Dose } from './dose';
import { groupByKey } from './group-by';
import { BUILT_IN_METRIC_TYPES, getMetricValueSchema } from './metric';
import { indexById, TABLE_NAMES, type Row, type Tables } from './tables';

function assertRule(isSatisfied: boolean, message: string): void {
  if (!isSatisfied) {
    throw new ArchiveRefusal('damaged', message);
  }
}

function assertUniqueValues<Value extends Row>(rows: Value[], key: keyof Value & string): void {
  const values = rows.map((row) => row[key]).filter((value) => value !== null);
  assertRule(new Set(values).size === values.length, `Two rows have the same "${key}".`);
}

function assertReferences<Key extends string>(
  rows: Record<Key, string | null>[],
  key: Key,
  targetRows: Row[],
): void {
  const allowedIds = new Set([null, ...targetRows.map(({ id }) => id)]);
  const areResolved = rows.every((row) => allowedIds.has(row[key]));
  assertRule(areResolved, `A "${key}" refers to a row that does not exist.`);
}

/** Each moved dose belongs to exactly one `plan` dose of its component, so moves form no chain. */
function assertDoseLinks(doses: Dose[]): void {
  const movedDosesById = indexById(doses.filter(({ origin }) => origin === 'reschedule'));
  for (const { origin, state, componentId, rescheduledToDoseId } of doses) {
    assertRule(origin !== 'unplanned' || state === 'taken', 'An unplanned dose is not taken.');
    if (rescheduledToDoseId !== null) {
      assertRule(
        origin === 'plan' && movedDosesById.get(rescheduledToDoseId)?.componentId === componentId,
        'A "rescheduledToDoseId" does not link a plan dose to its own moved dose.',
      );
      movedDosesById.delete(rescheduledToDoseId);
    }
  }
  assertRule(movedDosesById.size === 0, 'A moved dose has no original.');
}

function assertChildCounts({ blends, blendIngredients, cycles, cycleComponents }: Tables): void {
  const ingredientsByBlendId = groupByKey(blendIngredients, ({ blendId }) => blendId);
  for (const { id } of blends) {
    assertArchiveValue(ingredientListSchema, ingredientsByBlendId.get(id) ?? [], 'ingredients');
  }

  const componentsByCycleId = groupByKey(cycleComponents, ({ cycleId }) => cycleId);
  for (const { id } of cycles) {
    const components = componentsByCycleId.get(id) ?? [];
    const activeCount = components.filter((component) => !isStopped(component)).length;
    assertRule(
      components.length > 0 && activeCount <= MAX_COMPONENT_COUNT,
      `Cycle ${id} has no component, or over ${MAX_COMPONENT_COUNT} that are not stopped.`,
    );
  }
}

function assertMetricRules({ metricTypes, metricEntries }: Tables): void {
  const builtInTypesById = indexById(BUILT_IN_METRIC_TYPES);
  const entriesByTypeId = groupByKey(metricEntries, ({ typeId }) => typeId);
  for (const type of metricTypes) {
    const builtInType = builtInTypesById.get(type.id);
    assertRule(
      type.builtIn ? builtInType?.unitKind === type.unitKind : builtInType === undefined,
      `Metric type ${type.id} contradicts the built-in types.`,
    );
    const valueSchema = getMetricValueSchema(type);
    for (const { valueSI } of entriesByTypeId.get(type.id) ?? []) {
      assertArchiveValue(valueSchema, valueSI, 'metricEntries.valueSI');
    }
  }
}

/** Checks the rules that span rows. Each row must already satisfy its record schema. */
export function assertTableIntegrity(tables: Tables): void {
  for (const tableName of TABLE_NAMES) {
    assertUniqueValues<Row>(tables[tableName], 'id');
  }
  assertUniqueValues(tables.checkIns, 'date');
  assertUniqueValues(tables.photos, 'fileName');

  assertReferences(tables.blendIngredients, 'blendId', tables.blends);
  assertReferences(tables.cycleComponents, 'cycleId', tables.cycles);
  assertReferences(tables.cycleComponents, 'blendId', tables.blends);
  assertReferences(tables.vials, 'blendId', tables.blends);
  assertReferences(tables.doses, 'componentId', tables.cycleComponents);
  assertReferences(tables.doses, 'vialId', tables.vials);
  assertReferences(tables.metricEntries, 'typeId', tables.metricTypes);

  assertDoseLinks(tables.doses);
  assertChildCounts(tables);
  assertMetricRules(tables);
}
