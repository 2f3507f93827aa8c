import { and, asc, eq, gte, sql, type SQL } from 'drizzle-orm';

import { addDays, getDatePart, type LocalDate } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { getItemKey, type Item } from '@/domain/item';
import type { Vial } from '@/domain/vial';
import { findVialIdAt, listOverdrawnDoses, type TakenDose } from '@/domain/vial-assignment';
import type { PlannedDose } from '@/domain/vial-supply';

import type { Database } from './database';
import { isInJsonArray, prepareOnce } from './prepared-query';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';
import { getVial, listVialsOpenSince, mayHaveItem } from './vial-queries';

const ITEM_COLUMNS = {
  catalogId: cycleComponents.catalogId,
  blendId: cycleComponents.blendId,
  customName: cycleComponents.customName,
};

const getItemComponentsQuery = prepareOnce((database) =>
  database
    .select({ id: cycleComponents.id, ...ITEM_COLUMNS })
    .from(cycleComponents)
    .where(mayHaveItem(cycleComponents)),
);

/** Returns the id of every component of `item`, in any cycle. */
function listItemComponentIds(database: Database, item: Item): string[] {
  const itemKey = getItemKey(item);
  const candidates = getItemComponentsQuery(database).all({ ...item });
  return candidates.filter((component) => getItemKey(component) === itemKey).map(({ id }) => id);
}

const getPlannedDosesQuery = prepareOnce((database) => {
  const { componentId, scheduledAt, plannedAmount, unit, state } = doses;
  return database
    .select({ componentId, scheduledAt, amount: plannedAmount, unit })
    .from(doses)
    .where(
      and(
        isInJsonArray(componentId, sql.placeholder('componentIds')),
        gte(scheduledAt, sql.placeholder('today')),
        eq(state, 'pending'),
      ),
    )
    .orderBy(asc(scheduledAt));
});

/** Returns the pending doses of `item` that are dated `today` or later, in time order. */
export function listPlannedDoses(database: Database, item: Item, today: LocalDate): PlannedDose[] {
  const componentIds = JSON.stringify(listItemComponentIds(database, item));
  return getPlannedDosesQuery(database).all({ componentIds, today });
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
  const componentIds = JSON.stringify(listItemComponentIds(database, vial));
  const isSinceMixing = and(
    isInJsonArray(doses.componentId, componentIds),
    gte(doses.actualAt, vial.mixedDate),
  );
  return selectTakenDoses(database, isSinceMixing)
    .filter((dose) => dose.vialId !== vialId)
    .filter(
      (dose) =>
        dose.vialId === null ||
        getDatePart(dose.actualAt) > vial.mixedDate ||
        isOverdrawnDose(database, dose.id, dose.vialId),
    );
}

const getComponentItemQuery = prepareOnce((database) =>
  database
    .select(ITEM_COLUMNS)
    .from(cycleComponents)
    .where(eq(cycleComponents.id, sql.placeholder('componentId'))),
);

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
  const vialsByComponentId = new Map<string, Vial[] | undefined>();
  for (const componentId of new Set(takenDoses.map((dose) => dose.componentId))) {
    const item = getComponentItemQuery(database).get({ componentId });
    vialsByComponentId.set(componentId, item && vialsByItemKey.get(getItemKey(item)));
  }
  return takenDoses.map((dose) => {
    const itemVials = vialsByComponentId.get(dose.componentId);
    return itemVials && dose.actualAt !== null
      ? { ...dose, vialId: findVialIdAt(itemVials, dose.actualAt) }
      : dose;
  });
}
