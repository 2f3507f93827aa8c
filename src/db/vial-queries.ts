import { count, desc, eq, gte, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { Ingredient } from '@/domain/blend';
import type { LocalDate } from '@/domain/dates';
import { groupByKey } from '@/domain/group-by';
import { getItemKey, getItemName, type Item } from '@/domain/item';
import {
  listVialIngredients,
  sortLatestFirst,
  type NamedVial,
  type SyringeCapacity,
  type Vial,
  type VialDetail,
} from '@/domain/vial';

import { listIngredientsByBlendId } from './blends';
import type { Database } from './database';
import { NO_LIMIT } from './paging';
import { rowId } from './row-id';
import { blends } from './schema/blends';
import type { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';
import { vials } from './schema/vials';

/**
 * Selects a superset of the rows of `item`, because SQL cannot normalize a custom name. Compare
 * `getItemKey` of the results.
 */
export function mayHaveItem(table: typeof vials | typeof cycleComponents, item: Item): SQL {
  if (item.catalogId !== null) {
    return eq(table.catalogId, item.catalogId);
  }
  return item.blendId === null ? isNotNull(table.customName) : eq(table.blendId, item.blendId);
}

/** Returns the latest `mixedDate` first. */
function selectVials(database: Database, condition?: SQL, limit = NO_LIMIT): NamedVial[] {
  const rows = database
    .select({ vial: vials, blendName: blends.name })
    .from(vials)
    .leftJoin(blends, eq(blends.id, vials.blendId))
    .where(condition)
    .orderBy(desc(vials.mixedDate), desc(sql`${vials}.${rowId}`))
    .limit(limit)
    .all();

  const blendIds = rows.flatMap(({ vial }) => vial.blendId ?? []);
  const recipes: ReadonlyMap<string | null, Ingredient[]> = listIngredientsByBlendId(
    database,
    blendIds,
  );
  return rows.map(({ vial, blendName }) => ({
    ...vial,
    itemName: getItemName(vial, blendName),
    ingredients: listVialIngredients(vial, recipes.get(vial.blendId)),
  }));
}

function attachUsage(database: Database, namedVials: NamedVial[]): VialDetail[] {
  if (namedVials.length === 0) {
    return [];
  }
  const vialIds = namedVials.map(({ id }) => id);
  const totals = database
    .select({
      vialId: doses.vialId,
      amount: sql<number>`sum(${doses.amountTaken})`,
      unit: doses.unit,
    })
    .from(doses)
    .where(inArray(doses.vialId, vialIds))
    .groupBy(doses.vialId, doses.unit)
    .all();

  const totalsByVialId = groupByKey(totals, ({ vialId }) => vialId);
  return namedVials.map((vial) => ({
    ...vial,
    takenQuantities: totalsByVialId.get(vial.id) ?? [],
  }));
}

export function findVial(database: Database, vialId: string): VialDetail | undefined {
  return attachUsage(database, selectVials(database, eq(vials.id, vialId)))[0];
}

export function getVial(database: Database, vialId: string): VialDetail {
  const vial = findVial(database, vialId);
  if (!vial) {
    throw new Error(`Vial ${vialId} does not exist.`);
  }
  return vial;
}

export function listOpenVials(database: Database): VialDetail[] {
  return attachUsage(database, selectVials(database, isNull(vials.closedAt)));
}

export function countOpenVials(database: Database): number {
  const row = database
    .select({ vialCount: count() })
    .from(vials)
    .where(isNull(vials.closedAt))
    .get();
  return row?.vialCount ?? 0;
}

export function listClosedVials(database: Database, limit: number): NamedVial[] {
  return selectVials(database, isNotNull(vials.closedAt), limit);
}

/** Returns the vials of `item`, the latest first. */
export function listItemVials(database: Database, item: Item): NamedVial[] {
  const itemKey = getItemKey(item);
  const candidates = selectVials(database, mayHaveItem(vials, item));
  return sortLatestFirst(candidates.filter((vial) => getItemKey(vial) === itemKey));
}

/** Returns the open vial of `item`, or else its latest one. */
export function findCurrentVial(database: Database, item: Item): VialDetail | undefined {
  const itemVials = listItemVials(database, item);
  const vial = itemVials.find(({ closedAt }) => closedAt === null) ?? itemVials[0];
  return vial && attachUsage(database, [vial])[0];
}

/**
 * Returns the vials that a dose of `item` can have. `assignedVialId` is among them even if a
 * corrected custom name has made it another item.
 */
export function listAssignableVials(
  database: Database,
  item: Item,
  assignedVialId: string | null,
): NamedVial[] {
  const itemVials = listItemVials(database, item);
  if (assignedVialId === null || itemVials.some(({ id }) => id === assignedVialId)) {
    return itemVials;
  }
  return [...itemVials, getVial(database, assignedVialId)];
}

/** Returns the vials that are open or were closed on `date` or later, the last inserted first. */
export function listVialsOpenSince(database: Database, date: LocalDate): Vial[] {
  const rows = database
    .select({ vial: vials, rowId })
    .from(vials)
    .where(or(isNull(vials.closedAt), gte(vials.closedAt, date)))
    .all();
  // `order by rowid` would make SQLite scan the table instead of using the index.
  return rows.sort((first, second) => second.rowId - first.rowId).map(({ vial }) => vial);
}

export function findLastSyringeCapacity(database: Database): SyringeCapacity | undefined {
  const row = database
    .select({ syringeCapacity: vials.syringeCapacity })
    .from(vials)
    .orderBy(desc(rowId))
    .limit(1)
    .get();
  return row?.syringeCapacity;
}
