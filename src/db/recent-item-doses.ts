import { and, asc, eq, sql } from 'drizzle-orm';

import type { DateRange, Timestamp } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { getItemKey } from '@/domain/item';
import type { ItemDose, TakenItemDose } from '@/domain/item-doses';

import type { Database } from './database';
import { getSearchRange, isScheduledIn } from './dose-rows';
import { prepareOnce, RANGE_PLACEHOLDERS } from './prepared-query';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';

const { catalogId, blendId, customName } = cycleComponents;
const ITEM_COLUMNS = { catalogId, blendId, customName };

const getItemDosesQuery = prepareOnce((database) => {
  const { id, componentId, scheduledAt, origin, state, actualAt } = doses;
  return database
    .select({ item: ITEM_COLUMNS, id, componentId, scheduledAt, origin, state, actualAt })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, componentId))
    .where(isScheduledIn(RANGE_PLACEHOLDERS))
    .orderBy(asc(scheduledAt));
});

/** Returns each item's doses in `range`, from all of its components, in time order. */
export function getDosesByItemKey(database: Database, range: DateRange): Map<string, ItemDose[]> {
  const rows = getItemDosesQuery(database).all({ ...range });
  return groupByKey(rows, ({ item }) => getItemKey(item));
}

interface MostRecentDose extends TakenItemDose {
  itemKey: string;
}

const getMostRecentDosesQuery = prepareOnce((database) => {
  const { componentId, scheduledAt, origin } = doses;
  // Timestamps with different UTC offsets do not sort as strings.
  const latestInstant = sql`max(julianday(${doses.actualAt}))`;

  // SQLite takes the selected columns from the row that has the group's maximum.
  return database
    .select({
      item: ITEM_COLUMNS,
      componentId,
      scheduledAt,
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
  pendingDoses: Pick<Dose, 'scheduledAt'>[],
): MostRecentDose[] {
  const range = getSearchRange(pendingDoses);
  const rows = range ? getMostRecentDosesQuery(database).all({ ...range }) : [];
  return rows.map(({ item, ...dose }) => ({ ...dose, itemKey: getItemKey(item) }));
}
