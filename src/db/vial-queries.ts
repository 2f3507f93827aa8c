import { count, desc, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { Quantity } from '@/domain/amount';
import type { Ingredient } from '@/domain/blend';
import { addDays, getDatePart, getEarlierDate, type LocalDate } from '@/domain/dates';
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
import type { VialAssignment } from '@/domain/vial-assignment';

import { listIngredientsByBlendId } from './blends';
import type { Database } from './database';
import { NO_LIMIT } from './paging';
import { prepareOnce, type SelectBuilder } from './prepared-query';
import { rowId } from './row-id';
import { blends } from './schema/blends';
import type { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';
import { vials } from './schema/vials';

/**
 * Selects a superset of the rows of the item with the placeholders `catalogId` and `blendId`. Both
 * are null for every custom name, which SQL cannot normalize, so compare `getItemKey` of the results.
 */
export function mayHaveItem(table: typeof vials | typeof cycleComponents): SQL {
  return sql`${table.catalogId} is ${sql.placeholder('catalogId')}
    and ${table.blendId} is ${sql.placeholder('blendId')}`;
}

interface VialRow {
  vial: Vial;
  blendName: string | null;
}

/** Selects the latest `mixedDate` first. */
function selectVials(database: Database, condition: SQL, limit = NO_LIMIT): SelectBuilder<VialRow> {
  return database
    .select({ vial: vials, blendName: blends.name })
    .from(vials)
    .leftJoin(blends, eq(blends.id, vials.blendId))
    .where(condition)
    .orderBy(desc(vials.mixedDate), desc(sql`${vials}.${rowId}`))
    .limit(limit);
}

function buildNamedVials(database: Database, rows: VialRow[]): NamedVial[] {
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

interface VialTotal extends Quantity {
  vialId: string | null;
}

function selectVialTotals(database: Database, condition: SQL): SelectBuilder<VialTotal> {
  return database
    .select({
      vialId: doses.vialId,
      amount: sql<number>`sum(${doses.amountTaken})`,
      unit: doses.unit,
    })
    .from(doses)
    .where(condition)
    .groupBy(doses.vialId, doses.unit);
}

const getVialTotalsQuery = prepareOnce((database) =>
  selectVialTotals(database, eq(doses.vialId, sql.placeholder('vialId'))),
);

function attachUsage(database: Database, vial: NamedVial): VialDetail {
  return { ...vial, takenQuantities: getVialTotalsQuery(database).all({ vialId: vial.id }) };
}

const getVialQuery = prepareOnce((database) =>
  selectVials(database, eq(vials.id, sql.placeholder('vialId'))),
);

export function findVial(database: Database, vialId: string): VialDetail | undefined {
  const [vial] = buildNamedVials(database, getVialQuery(database).all({ vialId }));
  return vial && attachUsage(database, vial);
}

export function getVial(database: Database, vialId: string): VialDetail {
  const vial = findVial(database, vialId);
  if (!vial) {
    throw new Error(`Vial ${vialId} does not exist.`);
  }
  return vial;
}

const getOpenVialsQuery = prepareOnce((database) => selectVials(database, isNull(vials.closedAt)));

const getOpenVialTotalsQuery = prepareOnce((database) => {
  const openVialIds = database.select({ id: vials.id }).from(vials).where(isNull(vials.closedAt));
  return selectVialTotals(database, inArray(doses.vialId, openVialIds));
});

export function listOpenVials(database: Database): VialDetail[] {
  const openVials = buildNamedVials(database, getOpenVialsQuery(database).all());
  if (openVials.length === 0) {
    return [];
  }
  const totalsByVialId = groupByKey(getOpenVialTotalsQuery(database).all(), ({ vialId }) => vialId);
  return openVials.map((vial) => ({ ...vial, takenQuantities: totalsByVialId.get(vial.id) ?? [] }));
}

const getOpenVialCountQuery = prepareOnce((database) =>
  database.select({ vialCount: count() }).from(vials).where(isNull(vials.closedAt)),
);

export function countOpenVials(database: Database): number {
  return getOpenVialCountQuery(database).get()?.vialCount ?? 0;
}

export function listClosedVials(database: Database, limit: number): NamedVial[] {
  return buildNamedVials(database, selectVials(database, isNotNull(vials.closedAt), limit).all());
}

const getItemVialsQuery = prepareOnce((database) => selectVials(database, mayHaveItem(vials)));

function buildItemVials(database: Database, rows: VialRow[], item: Item): NamedVial[] {
  const itemKey = getItemKey(item);
  const candidates = buildNamedVials(database, rows);
  return sortLatestFirst(candidates.filter((vial) => getItemKey(vial) === itemKey));
}

/** Returns the vials of `item`, the latest first. */
export function listItemVials(database: Database, item: Item): NamedVial[] {
  return buildItemVials(database, getItemVialsQuery(database).all({ ...item }), item);
}

/** Returns the latest first. An item has more than one only in the middle of a write. */
export function listOpenItemVials(database: Database, item: Item): VialDetail[] {
  const itemKey = getItemKey(item);
  return sortLatestFirst(listOpenVials(database).filter((vial) => getItemKey(vial) === itemKey));
}

/** Returns the open vial of `item`, or else its latest one. */
export function findCurrentVial(database: Database, item: Item): VialDetail | undefined {
  const [openVial] = listOpenItemVials(database, item);
  if (openVial) {
    return openVial;
  }
  const [latestVial] = listItemVials(database, item);
  return latestVial && attachUsage(database, latestVial);
}

const WAS_OPEN_SINCE_DATE = sql`(${vials.closedAt} is null
  or ${vials.closedAt} >= ${sql.placeholder('date')})`;

const getRecentItemVialsQuery = prepareOnce((database) =>
  selectVials(database, sql`${mayHaveItem(vials)} and ${WAS_OPEN_SINCE_DATE}`),
);

/** A vial that was closed more days than this before a dose is not offered for it. */
const MAX_CLOSED_DAY_COUNT = 60;

/**
 * Returns the vials that a dose of `item` can have, before and after an edit sets its `actualAt`.
 * Its own vial is among them even if a corrected custom name has made that another item.
 */
export function listAssignableVials(
  database: Database,
  item: Item,
  { savedDose, actualAt }: Pick<VialAssignment, 'savedDose' | 'actualAt'>,
): NamedVial[] {
  const takenDate = getEarlierDate(
    getDatePart(actualAt),
    getDatePart(savedDose?.actualAt ?? actualAt),
  );
  const date = addDays(takenDate, -MAX_CLOSED_DAY_COUNT);
  const rows = getRecentItemVialsQuery(database).all({ ...item, date });
  const itemVials = buildItemVials(database, rows, item);

  const assignedVialId = savedDose?.vialId ?? null;
  if (assignedVialId === null || itemVials.some(({ id }) => id === assignedVialId)) {
    return itemVials;
  }
  return [...itemVials, getVial(database, assignedVialId)];
}

const getVialsOpenSinceQuery = prepareOnce((database) =>
  database.select({ vial: vials, rowId }).from(vials).where(WAS_OPEN_SINCE_DATE),
);

/** Returns the vials that are open or were closed on `date` or later, the last inserted first. */
export function listVialsOpenSince(database: Database, date: LocalDate): Vial[] {
  const rows = getVialsOpenSinceQuery(database).all({ date });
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
