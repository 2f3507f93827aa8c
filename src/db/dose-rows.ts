import { asc, between, eq, sql, type SQL } from 'drizzle-orm';

import type { CycleComponent } from '@/domain/component';
import { combineDateAndTime, type DateRange } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import type { GeneratedDose } from '@/domain/schedule';

import type { Database, WriteContext } from './database';
import { doses } from './schema/doses';

/** `actualAt` has no index, so a search by it covers this many days of `scheduledAt` on each side. */
export const SEARCH_DAY_COUNT = 35;

export function isScheduledIn({ startDate, endDate }: DateRange): SQL {
  return between(
    doses.scheduledAt,
    combineDateAndTime(startDate, '00:00'),
    combineDateAndTime(endDate, '23:59'),
  );
}

/** Binds the list as one JSON parameter, because SQLite allows at most 32,766 parameters. */
export function hasDoseIdIn(doseIds: string[]): SQL {
  return sql`${doses.id} in (select value from json_each(${JSON.stringify(doseIds)}))`;
}

export function listDoseRows(database: Database, doseIds: string[]): Dose[] {
  return database.select().from(doses).where(hasDoseIdIn(doseIds)).all();
}

export function listComponentDoses(database: Database, componentId: string): Dose[] {
  return database
    .select()
    .from(doses)
    .where(eq(doses.componentId, componentId))
    .orderBy(asc(doses.scheduledAt))
    .all();
}

// Wrapping a placeholder in `sql` skips drizzle's per-value encoding, which these columns don't need.
function bindField(name: keyof Dose): SQL {
  return sql`${sql.placeholder(name)}`;
}

export function insertGeneratedDoses(
  { database, generateId }: WriteContext,
  component: CycleComponent,
  generatedDoses: GeneratedDose[],
): void {
  const statement = database
    .insert(doses)
    .values({
      id: bindField('id'),
      componentId: component.id,
      scheduledAt: bindField('scheduledAt'),
      plannedAmount: bindField('plannedAmount'),
      unit: component.unit,
      origin: 'plan',
      state: 'pending',
    })
    .prepare();

  for (const { scheduledAt, plannedAmount } of generatedDoses) {
    statement.run({ id: generateId(), scheduledAt, plannedAmount });
  }
}

/** Writes every field that can change after a dose is inserted. */
export function updateDoseRows(database: Database, changedDoses: Dose[]): void {
  const statement = database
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
    .where(eq(doses.id, bindField('id')))
    .prepare();

  for (const dose of changedDoses) {
    statement.run({ ...dose });
  }
}

export function deleteDoseRows(database: Database, doseIds: string[]): void {
  database.delete(doses).where(hasDoseIdIn(doseIds)).run();
}
