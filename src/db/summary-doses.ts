import { and, eq, ne, not, sql } from 'drizzle-orm';

import type { Quantity } from '@/domain/amount';
import type { NamedComponent } from '@/domain/component';
import { getCycleRange, type CycleWithDates } from '@/domain/cycle';
import { countDaysInRange, getDatePart, type DateRange } from '@/domain/dates';
import { getDoseQuantity, type Dose } from '@/domain/dose';
import { sumQuantities, type DueCounts } from '@/domain/dose-totals';
import type { Now } from '@/domain/time';

import { listCycleComponents } from './components';
import { belongsToCycle, findFirstDoseTime, listDoseBuckets, type DoseBucket } from './cycle-doses';
import type { Database } from './database';
import { isScheduledIn } from './dose-rows';
import { doses } from './schema/doses';

export interface ComponentSummary {
  component: NamedComponent;
  counts: DueCounts;
  /** The total amount of the doses that `counts.taken` counts. */
  takenTotals: Quantity[];
  /** In time order. */
  extraDoses: Dose[];
  extraTotals: Quantity[];
}

/** Returns one bucket per component, which spans all of its doses, extra ones included. */
function listWholeCycleBuckets(database: Database, cycle: CycleWithDates, now: Now): DoseBucket[] {
  const firstDoseTime = findFirstDoseTime(database, cycle.id);
  if (firstDoseTime === null) {
    return [];
  }
  const startDate = getDatePart(firstDoseTime);
  const daysPerBucket = countDaysInRange({ ...getCycleRange(cycle), startDate });
  return listDoseBuckets(database, { cycleId: cycle.id, startDate, daysPerBucket, now });
}

function sumTakenAmounts(
  database: Database,
  cycleId: string,
): (Quantity & { componentId: string })[] {
  const { componentId, unit, state, origin, amountTaken } = doses;
  return database
    .select({ componentId, unit, amount: sql<number>`sum(${amountTaken})` })
    .from(doses)
    .where(and(belongsToCycle(database, cycleId), eq(state, 'taken'), ne(origin, 'unplanned')))
    .groupBy(componentId, unit)
    .all();
}

function listExtraDoses(database: Database, cycleId: string): Dose[] {
  const { state, origin, scheduledAt } = doses;
  return database
    .select()
    .from(doses)
    .where(and(belongsToCycle(database, cycleId), eq(state, 'taken'), eq(origin, 'unplanned')))
    .orderBy(scheduledAt)
    .all();
}

export function listComponentSummaries(
  database: Database,
  cycle: CycleWithDates,
  now: Now,
): ComponentSummary[] {
  const buckets = listWholeCycleBuckets(database, cycle, now);
  const takenAmounts = sumTakenAmounts(database, cycle.id);
  const cycleExtraDoses = listExtraDoses(database, cycle.id);

  return listCycleComponents(database, cycle.id).map((component) => {
    const isOfComponent = (row: { componentId: string }): boolean =>
      row.componentId === component.id;
    const { taken = 0, skipped = 0, missed = 0 } = buckets.find(isOfComponent) ?? {};
    const extraDoses = cycleExtraDoses.filter(isOfComponent);
    return {
      component,
      counts: { taken: taken - extraDoses.length, skipped, missed },
      takenTotals: sumQuantities(takenAmounts.filter(isOfComponent)),
      extraDoses,
      extraTotals: sumQuantities(extraDoses.map(getDoseQuantity)),
    };
  });
}

/** Whether a cycle other than `cycleId` has a taken dose in `range`. */
export function hasOtherTakenDoses(database: Database, cycleId: string, range: DateRange): boolean {
  const dose = database
    .select({ id: doses.id })
    .from(doses)
    .where(
      and(isScheduledIn(range), eq(doses.state, 'taken'), not(belongsToCycle(database, cycleId))),
    )
    .limit(1)
    .get();
  return dose !== undefined;
}
