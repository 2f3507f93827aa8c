import { and, asc, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';

import { addDays, getDatePart, type LocalDate } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { getItemKey, type Item } from '@/domain/item';
import { findVialIdAt, listOverdrawnDoses, type TakenDose } from '@/domain/vial-assignment';
import type { PlannedDose } from '@/domain/vial-supply';

import type { Database } from './database';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';
import { getVial, listVialsOpenSince, mayHaveItem } from './vial-queries';

function selectItemKeys(database: Database, condition: SQL): { id: string; itemKey: string }[] {
  const { id, catalogId, blendId, customName } = cycleComponents;
  const components = database
    .select({ id, catalogId, blendId, customName })
    .from(cycleComponents)
    .where(condition)
    .all();
  return components.map((component) => ({ id: component.id, itemKey: getItemKey(component) }));
}

/** Selects the doses of every component of `item`, in any cycle. */
function belongsToItem(database: Database, item: Item): SQL {
  const itemKey = getItemKey(item);
  const componentIds = selectItemKeys(database, mayHaveItem(cycleComponents, item))
    .filter((component) => component.itemKey === itemKey)
    .map(({ id }) => id);
  return inArray(doses.componentId, componentIds);
}

/** Returns the pending doses of `item` that are dated `today` or later, in time order. */
export function listPlannedDoses(database: Database, item: Item, today: LocalDate): PlannedDose[] {
  const { componentId, scheduledAt, plannedAmount, unit, state } = doses;
  return database
    .select({ componentId, scheduledAt, amount: plannedAmount, unit })
    .from(doses)
    .where(and(belongsToItem(database, item), gte(scheduledAt, today), eq(state, 'pending')))
    .orderBy(asc(scheduledAt))
    .all();
}

function selectTakenDoses(database: Database, condition?: SQL): TakenDose[] {
  // `actualAt` and `amountTaken` are never null on a taken dose.
  return database
    .select({
      id: doses.id,
      actualAt: sql<string>`${doses.actualAt}`,
      amount: sql<number>`${doses.amountTaken}`,
      unit: doses.unit,
      vialId: doses.vialId,
    })
    .from(doses)
    .where(and(condition, eq(doses.state, 'taken')))
    .orderBy(asc(doses.actualAt))
    .all();
}

/** Returns the doses that were drawn from the vial, in time order. */
export function listVialDoses(database: Database, vialId: string): TakenDose[] {
  return selectTakenDoses(database, eq(doses.vialId, vialId));
}

function isOverdrawnDose(database: Database, doseId: string, vialId: string): boolean {
  const overdrawnDoses = listOverdrawnDoses(
    getVial(database, vialId),
    listVialDoses(database, vialId),
  );
  return overdrawnDoses.some(({ id }) => id === doseId);
}

/**
 * Returns the doses of an open vial's item that were taken since it was mixed and are not counted
 * in it. A dose on `mixedDate` itself stays with another vial that still held it.
 */
export function listUncountedDoses(database: Database, vialId: string): TakenDose[] {
  const vial = getVial(database, vialId);
  if (vial.closedAt !== null) {
    return [];
  }
  const isSinceMixing = and(belongsToItem(database, vial), gte(doses.actualAt, vial.mixedDate));
  return selectTakenDoses(database, isSinceMixing)
    .filter((dose) => dose.vialId !== vialId)
    .filter(
      (dose) =>
        dose.vialId === null ||
        getDatePart(dose.actualAt) > vial.mixedDate ||
        isOverdrawnDose(database, dose.id, dose.vialId),
    );
}

/** Returns `takenDoses`, each with the vial of its item that was open at its `actualAt`. */
export function assignOpenVials(database: Database, takenDoses: Dose[]): Dose[] {
  const [earliestTime] = [...new Set(takenDoses.flatMap(({ actualAt }) => actualAt ?? []))].sort();
  if (earliestTime === undefined) {
    return takenDoses;
  }
  // Two timestamps of one instant can have dates that are two days apart.
  const vials = listVialsOpenSince(database, addDays(getDatePart(earliestTime), -2));
  if (vials.length === 0) {
    return takenDoses;
  }

  const vialsByItemKey = groupByKey(vials, getItemKey);
  const componentIds = [...new Set(takenDoses.map(({ componentId }) => componentId))];
  const components = selectItemKeys(database, inArray(cycleComponents.id, componentIds));
  const vialsByComponentId = new Map(
    components.map(({ id, itemKey }) => [id, vialsByItemKey.get(itemKey)]),
  );
  return takenDoses.map((dose) => {
    const itemVials = vialsByComponentId.get(dose.componentId);
    return itemVials && dose.actualAt !== null
      ? { ...dose, vialId: findVialIdAt(itemVials, dose.actualAt) }
      : dose;
  });
}
