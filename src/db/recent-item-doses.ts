import { and, asc, eq, sql } from 'drizzle-orm';

import { getWallClockTime, type DateRange, type Timestamp } from '@/domain/dates';
import type { DoseDetail } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { getItemKey } from '@/domain/item';
import type { ItemDose } from '@/domain/item-doses';

import type { Database } from './database';
import { getSearchRange, isScheduledIn } from './dose-rows';
import { prepareOnce, RANGE_PLACEHOLDERS } from './prepared-query';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';

const { catalogId, blendId, customName } = cycleComponents;
const ITEM_COLUMNS = { catalogId, blendId, customName };

const getItemDosesQuery = prepareOnce((database) => {
  const { id, scheduledAt, origin, state, actualAt } = doses;
  return database
    .select({ item: ITEM_COLUMNS, id, scheduledAt, origin, state, actualAt })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .where(isScheduledIn(RANGE_PLACEHOLDERS))
    .orderBy(asc(scheduledAt));
});

/** Returns each item's doses in `range`, from all of its components, in time order. */
export function getDosesByItemKey(database: Database, range: DateRange): Map<string, ItemDose[]> {
  const rows = getItemDosesQuery(database).all({ ...range });
  return groupByKey(rows, ({ item }) => getItemKey(item));
}

interface MostRecentDose extends Pick<DoseDetail, 'itemKey' | 'componentId' | 'origin'> {
  actualAt: Timestamp;
}

const getMostRecentDosesQuery = prepareOnce((database) => {
  const { componentId, origin } = doses;
  // Timestamps with different UTC offsets do not sort as strings.
  const latestInstant = sql`max(julianday(${doses.actualAt}))`;

  // SQLite takes the selected columns from the row that has the group's maximum.
  return database
    .select({
      item: ITEM_COLUMNS,
      componentId,
      origin,
      actualAt: sql<Timestamp>`${doses.actualAt}`,
      latestInstant,
    })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, componentId))
    .where(and(isScheduledIn(RANGE_PLACEHOLDERS), eq(doses.state, 'taken')))
    .groupBy(componentId)
    .orderBy(asc(latestInstant));
});

/**
 * Returns each component's last taken dose near `pendingDoses`, which are in time order. The one
 * taken last comes last.
 */
export function listMostRecentDoses(
  database: Database,
  pendingDoses: DoseDetail[],
): MostRecentDose[] {
  const range = getSearchRange(pendingDoses);
  const rows = range ? getMostRecentDosesQuery(database).all({ ...range }) : [];
  return rows.map(({ item, ...dose }) => ({ ...dose, itemKey: getItemKey(item) }));
}

/**
 * Returns when the item of `dose` was last taken. Two components of one item can alternate by
 * design, so once its own has a taken dose, another's planned dose before `dose` is ignored.
 */
export function findLastTakenAt(
  dose: DoseDetail,
  mostRecentDoses: MostRecentDose[],
): Timestamp | null {
  const itemDoses = mostRecentDoses.filter(({ itemKey }) => itemKey === dose.itemKey);
  const hasOwnDose = itemDoses.some(({ componentId }) => componentId === dose.componentId);

  function isAlternatingDose({ componentId, origin, actualAt }: MostRecentDose): boolean {
    const isOtherPlan = hasOwnDose && componentId !== dose.componentId && origin !== 'unplanned';
    return isOtherPlan && getWallClockTime(actualAt) < dose.scheduledAt;
  }
  return itemDoses.findLast((other) => !isAlternatingDose(other))?.actualAt ?? null;
}
