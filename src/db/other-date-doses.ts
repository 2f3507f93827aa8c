import { and, asc, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { LocalDateTime, Timestamp } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import { getItemKey } from '@/domain/item';

import type { Database } from './database';
import { getSearchRange, isScheduledIn } from './dose-rows';
import { prepareOnce, RANGE_PLACEHOLDERS } from './prepared-query';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';

interface OtherDateDose {
  itemKey: string;
  scheduledAt: LocalDateTime;
  actualAt: Timestamp;
}

// SQLite's `date` would convert a timestamp to UTC first.
function selectDatePart(column: SQLWrapper): SQL {
  return sql`substr(${column}, 1, 10)`;
}

const getOtherDateDosesQuery = prepareOnce((database) => {
  const { catalogId, blendId, customName } = cycleComponents;

  // `actualAt` is never null on a taken dose.
  return database
    .select({
      item: { catalogId, blendId, customName },
      scheduledAt: doses.scheduledAt,
      actualAt: sql<Timestamp>`${doses.actualAt}`,
    })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .where(
      and(
        isScheduledIn(RANGE_PLACEHOLDERS),
        eq(doses.state, 'taken'),
        ne(selectDatePart(doses.actualAt), selectDatePart(doses.scheduledAt)),
      ),
    )
    .orderBy(asc(doses.actualAt));
});

/**
 * Returns the doses near `pendingDoses`, which are in time order, that were taken on another date
 * than planned. The one taken last comes last.
 */
export function listOtherDateDoses(database: Database, pendingDoses: Dose[]): OtherDateDose[] {
  const range = getSearchRange(pendingDoses);
  const rows = range ? getOtherDateDosesQuery(database).all({ ...range }) : [];
  return rows.map(({ item, ...times }) => ({ ...times, itemKey: getItemKey(item) }));
}
