import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { countDaysBetween, getDatePart, type LocalDate } from '@/domain/dates';
import { assertValid } from '@/domain/field-schemas';
import { SITES, siteSchema, type Site } from '@/domain/site';

import type { Database, WriteContext } from './database';
import { getDose } from './dose-queries';
import { updateDoseRows } from './dose-rows';
import { doses } from './schema/doses';

/** Returns the days since each site was last used by a dose other than `excludedDoseId`. */
export function countDaysSinceSiteUse(
  database: Database,
  today: LocalDate,
  excludedDoseId?: string,
): Map<Site, number> {
  const statement = database
    .select({ actualAt: doses.actualAt })
    .from(doses)
    .where(
      and(
        eq(doses.site, sql.placeholder('site')),
        excludedDoseId === undefined ? undefined : ne(doses.id, excludedDoseId),
      ),
    )
    .orderBy(desc(doses.actualAt))
    .limit(1)
    .prepare();

  const dayCounts = new Map<Site, number>();
  for (const site of SITES) {
    const actualAt = statement.get({ site })?.actualAt;
    if (actualAt) {
      // After westward travel a dose can be dated after `today`.
      dayCounts.set(site, Math.max(0, countDaysBetween(getDatePart(actualAt), today)));
    }
  }
  return dayCounts;
}

interface DoseSiteInput {
  doseId: string;
  site: Site | null;
}

export function setDoseSite({ database }: WriteContext, { doseId, site }: DoseSiteInput): void {
  assertValid(siteSchema, site);
  const dose = getDose(database, doseId);
  if (dose.state !== 'taken') {
    throw new Error(`Dose ${doseId} has state "${dose.state}"; expected "taken".`);
  }
  updateDoseRows(database, [{ ...dose, site }]);
}
