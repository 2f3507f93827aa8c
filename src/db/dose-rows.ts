import { asc, between, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { CycleComponent } from '@/domain/component';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates';
import { getDoseDate, type Dose } from '@/domain/dose';
import type { GeneratedDose } from '@/domain/schedule';

import type { Database, WriteContext } from './database';
import { isInJsonArray, prepareOnce } from './prepared-query';
import { bindField } from './row-placeholders';
import { doses } from './schema/doses';

/** `actualAt` has no index, so a search by it covers this many days of `scheduledAt` on each side. */
const SEARCH_DAY_COUNT = 35;

export function addSearchMargin({ startDate, endDate }: DateRange): DateRange {
  return {
    startDate: addDays(startDate, -SEARCH_DAY_COUNT),
    endDate: addDays(endDate, SEARCH_DAY_COUNT),
  };
}

/** Returns the dates to search around `sortedDoses`, which are in time order. */
export function getSearchRange(sortedDoses: Pick<Dose, 'scheduledAt'>[]): DateRange | undefined {
  const [firstDose] = sortedDoses;
  const lastDose = sortedDoses.at(-1);
  if (!firstDose || !lastDose) {
    return undefined;
  }
  return addSearchMargin({ startDate: getDoseDate(firstDose), endDate: getDoseDate(lastDose) });
}

export function isScheduledIn(range: Record<keyof DateRange, LocalDate | Placeholder>): SQL {
  const { startDate, endDate } = range;
  return between(doses.scheduledAt, sql`${startDate} || 'T00:00'`, sql`${endDate} || 'T23:59'`);
}

const getDoseRowsQuery = prepareOnce((database) =>
  database
    .select()
    .from(doses)
    .where(isInJsonArray(doses.id, sql.placeholder('doseIds'))),
);

export function listDoseRows(database: Database, doseIds: string[]): Dose[] {
  return getDoseRowsQuery(database).all({ doseIds: JSON.stringify(doseIds) });
}

export function listComponentDoses(database: Database, componentId: string): Dose[] {
  return database
    .select()
    .from(doses)
    .where(eq(doses.componentId, componentId))
    .orderBy(asc(doses.scheduledAt))
    .all();
}

const getDoseInsertQuery = prepareOnce((database) =>
  database.insert(doses).values({
    id: bindField('id'),
    componentId: bindField('componentId'),
    scheduledAt: bindField('scheduledAt'),
    plannedAmount: bindField('plannedAmount'),
    unit: bindField('unit'),
    origin: 'plan',
    state: 'pending',
  }),
);

export function insertGeneratedDoses(
  { database, generateId }: WriteContext,
  component: CycleComponent,
  generatedDoses: GeneratedDose[],
): void {
  const query = getDoseInsertQuery(database);
  const { id: componentId, unit } = component;
  for (const { scheduledAt, plannedAmount } of generatedDoses) {
    query.run({ id: generateId(), componentId, scheduledAt, plannedAmount, unit });
  }
}

const getDoseUpdateQuery = prepareOnce((database) =>
  database
    .update(doses)
    .set({
      scheduledAt: bindField('scheduledAt'),
      plannedAmount: bindField('plannedAmount'),
      unit: bindField('unit'),
      state: bindField('state'),
      actualAt: bindField('actualAt'),
      amountTaken: bindField('amountTaken'),
      site: bindField('site'),
      vialId: bindField('vialId'),
      rescheduledToDoseId: bindField('rescheduledToDoseId'),
      note: bindField('note'),
      editedAt: bindField('editedAt'),
    } satisfies Record<Exclude<keyof Dose, 'id' | 'componentId' | 'origin'>, SQL>)
    .where(eq(doses.id, bindField('id'))),
);

/** Writes every field that can change after a dose is inserted. */
export function updateDoseRows(database: Database, changedDoses: Dose[]): void {
  for (const dose of changedDoses) {
    getDoseUpdateQuery(database).run({ ...dose });
  }
}

const getDoseDeleteQuery = prepareOnce((database) =>
  database.delete(doses).where(isInJsonArray(doses.id, sql.placeholder('doseIds'))),
);

export function deleteDoseRows(database: Database, doseIds: string[]): void {
  getDoseDeleteQuery(database).run({ doseIds: JSON.stringify(doseIds) });
}
