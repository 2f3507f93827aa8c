import { and, asc, eq, max } from 'drizzle-orm';

import type { DoseDetail } from '@/domain/dose';
import { getItemKey } from '@/domain/item';

import type { Database } from './database';
import { getSearchRange, isScheduledIn } from './dose-rows';
import { prepareOnce, RANGE_PLACEHOLDERS } from './prepared-query';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';

const getMostRecentDosesQuery = prepareOnce((database) => {
  const { catalogId, blendId, customName } = cycleComponents;

  // SQLite takes `scheduledAt` from the row that has the group's maximum.
  return database
    .select({
      item: { catalogId, blendId, customName },
      scheduledAt: doses.scheduledAt,
      actualAt: max(doses.actualAt),
    })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .where(and(isScheduledIn(RANGE_PLACEHOLDERS), eq(doses.state, 'taken')))
    .groupBy(doses.componentId)
    .orderBy(asc(max(doses.actualAt)));
});

function lacksMostRecentDose({ state, mostRecentDose }: DoseDetail): boolean {
  return state === 'pending' && mostRecentDose === null;
}

/**
 * Where a pending dose's own component has no recent dose, sets `mostRecentDose` from the item's
 * other components. The first dose of a plan can closely follow the last dose of the one before.
 */
export function fillMostRecentDoses(database: Database, details: DoseDetail[]): DoseDetail[] {
  const range = getSearchRange(details.filter(lacksMostRecentDose));
  if (!range) {
    return details;
  }
  const rows = getMostRecentDosesQuery(database).all({ ...range });
  const dosesByItemKey = new Map(rows.map(({ item, ...times }) => [getItemKey(item), times]));

  return details.map((dose) =>
    lacksMostRecentDose(dose)
      ? { ...dose, mostRecentDose: dosesByItemKey.get(dose.itemKey) ?? null }
      : dose,
  );
}
