import { and, between, desc, eq, lt, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { SEARCH_DAY_COUNT } from './dose-rows';
import { inlineConstants } from './prepared-query';
import { doses } from './schema/doses';

const earlierDoses = alias(doses, 'earlierDoses');
const nearbyDoses = alias(doses, 'nearbyDoses');

/**
 * A subquery for a query over `doses`. For each dose that meets `condition`, it selects the id of
 * the component's last taken dose before it. Extra doses are ignored.
 */
export function selectLastTakenDoseId(database: Database, condition?: SQL): SQLWrapper {
  const subquery = database
    .select({ id: earlierDoses.id })
    .from(earlierDoses)
    .where(
      and(
        condition,
        eq(earlierDoses.componentId, doses.componentId),
        lt(earlierDoses.scheduledAt, doses.scheduledAt),
        eq(earlierDoses.state, 'taken'),
        ne(earlierDoses.origin, 'unplanned'),
      ),
    )
    .orderBy(desc(earlierDoses.scheduledAt))
    .limit(1);
  return inlineConstants(subquery);
}

/**
 * A subquery for a query over `doses`. For each dose that meets `condition`, it selects the id of
 * the component's dose with the latest `actualAt`, among those within `SEARCH_DAY_COUNT` days.
 */
export function selectMostRecentDoseId(database: Database, condition: SQL): SQLWrapper {
  const startDate = sql`date(${doses.scheduledAt}, ${`-${SEARCH_DAY_COUNT} days`})`;
  const endDate = sql`date(${doses.scheduledAt}, ${`+${SEARCH_DAY_COUNT} days`})`;
  const subquery = database
    .select({ id: nearbyDoses.id })
    .from(nearbyDoses)
    .where(
      and(
        condition,
        eq(nearbyDoses.componentId, doses.componentId),
        between(nearbyDoses.scheduledAt, startDate, endDate),
        eq(nearbyDoses.state, 'taken'),
      ),
    )
    .orderBy(desc(nearbyDoses.actualAt))
    .limit(1);
  return inlineConstants(subquery);
}
