import { and, eq, inArray, isNull, lt } from 'drizzle-orm';

import { assertValid } from '@/domain/field-schemas';
import { groupByKey } from '@/domain/group-by';
import { getItemKey } from '@/domain/item';
import { UserFacingError } from '@/domain/user-facing-error';
import { sortLatestFirst, vialSchema, type Vial } from '@/domain/vial';

import { belongsToCycle } from './cycle-doses';
import type { Database, WriteContext } from './database';
import { updateDoseRows } from './dose-rows';
import { isInJsonArray } from './prepared-query';
import { doses } from './schema/doses';
import { vials } from './schema/vials';
import { assignOpenVials, listUncountedDoses } from './vial-doses';
import { findCurrentVial, findVial, getVial, listOpenItemVials } from './vial-queries';

/** A vial that is already closed keeps its `closedAt`. */
export function closeVials({ database, now }: WriteContext, vialIds: string[]): void {
  database
    .update(vials)
    .set({ closedAt: now.timestamp })
    .where(and(inArray(vials.id, vialIds), isNull(vials.closedAt)))
    .run();
}

/** Closes all but the latest open vial of each item. Merge can leave an item with several. */
export function closeSupersededVials(context: WriteContext): void {
  const openVials = context.database.select().from(vials).where(isNull(vials.closedAt)).all();
  const vialGroups = [...groupByKey(sortLatestFirst(openVials), getItemKey).values()];
  const supersededIds = vialGroups.flatMap((group) => group.slice(1)).map(({ id }) => id);
  closeVials(context, supersededIds);
}

/** Gives each dose of `vial` that precedes its `mixedDate` the vial that was open then, if any. */
function reassignEarlierDoses(database: Database, vial: Vial): void {
  const earlierDoses = database
    .select()
    .from(doses)
    .where(and(eq(doses.vialId, vial.id), lt(doses.actualAt, vial.mixedDate)))
    .all();
  const unassignedDoses = earlierDoses.map((dose) => ({ ...dose, vialId: null }));
  updateDoseRows(database, assignOpenVials(database, unassignedDoses));
}

export type VialInput = Omit<Vial, 'createdAt' | 'closedAt'>;

/** Opens a vial, which closes the item's previous one, or corrects the vial with `input.id`. */
export function saveVial(context: WriteContext, input: VialInput): void {
  const { database, now } = context;
  const savedVial = findVial(database, input.id);
  const vial: Vial = {
    ...input,
    createdAt: savedVial?.createdAt ?? now.timestamp,
    closedAt: savedVial?.closedAt ?? null,
  };
  assertValid(vialSchema, vial);
  if (vial.mixedDate > now.date && vial.mixedDate !== savedVial?.mixedDate) {
    throw new UserFacingError(
      `mixedDate ${vial.mixedDate} is after ${now.date}.`,
      'The date mixed is still in the future',
    );
  }

  database.insert(vials).values(vial).onConflictDoUpdate({ target: vials.id, set: vial }).run();
  if (vial.closedAt === null) {
    const otherIds = listOpenItemVials(database, vial)
      .filter(({ id }) => id !== vial.id)
      .map(({ id }) => id);
    closeVials(context, otherIds);
  }
  if (savedVial) {
    reassignEarlierDoses(database, vial);
  }
}

/** Counts in the vial every dose that `listUncountedDoses` returns. */
export function assignUncountedDoses({ database }: WriteContext, vialId: string): void {
  const doseIds = listUncountedDoses(database, vialId).map(({ id }) => id);
  database
    .update(doses)
    .set({ vialId })
    .where(isInJsonArray(doses.id, JSON.stringify(doseIds)))
    .run();
}

/** Only the latest vial of an item that has no open one can be reopened. */
export function canReopenVial(database: Database, vial: Vial): boolean {
  return vial.closedAt !== null && findCurrentVial(database, vial)?.id === vial.id;
}

export function reopenVial({ database }: WriteContext, vialId: string): void {
  const vial = getVial(database, vialId);
  if (vial.closedAt !== null && !canReopenVial(database, vial)) {
    throw new UserFacingError(
      `Vial ${vialId} is not the latest vial of its item.`,
      'A newer vial has replaced this one',
    );
  }
  database.update(vials).set({ closedAt: null }).where(eq(vials.id, vialId)).run();
}

/** Its doses stay taken, without a vial. */
export function deleteVial({ database }: WriteContext, vialId: string): void {
  database.delete(vials).where(eq(vials.id, vialId)).run();
}

/** Returns the open vials that would read fuller than they are without the doses of the cycle. */
export function listOpenCycleVialIds(database: Database, cycleId: string): string[] {
  const rows = database
    .selectDistinct({ id: vials.id })
    .from(vials)
    .innerJoin(doses, eq(doses.vialId, vials.id))
    .where(and(isNull(vials.closedAt), belongsToCycle(database, cycleId)))
    .all();
  return rows.map(({ id }) => id);
}
