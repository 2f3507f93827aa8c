import { and, desc, eq, lt, ne, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { inlineConstants } from './prepared-query';
import { doses } from './schema/doses';

const earlierDoses = alias(doses, 'earlierDoses');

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
