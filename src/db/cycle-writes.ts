import { eq } from 'drizzle-orm';

import { isStopped } from '@/domain/component';
import { createStopEdit, type ComponentEdit } from '@/domain/component-edit';
import {
  cycleSchema,
  listActiveComponents,
  MAX_COMPONENT_COUNT,
  type CyclePlan,
} from '@/domain/cycle';
import { correctPastUnits } from '@/domain/edit-preview';
import { assertValid } from '@/domain/field-schemas';
import { UserFacingError } from '@/domain/user-facing-error';

import { countUpcomingDoses } from './cycle-doses';
import { getCyclePlan } from './cycle-queries';
import type { WriteContext } from './database';
import { applyComponentEdit, listPlanEdits, loadSavedComponent } from './plan-edits';
import { cycles } from './schema/cycles';
import { applyRenamesToVials } from './vial-renames';
import { closeVials, listOpenCycleVialIds } from './vial-writes';

function assertPlanComplete(plan: CyclePlan, edits: ComponentEdit[]): void {
  const componentCount = plan.components.length;
  if (componentCount === 0 || listActiveComponents(plan).length > MAX_COMPONENT_COUNT) {
    throw new UserFacingError(
      `Cycle ${plan.id} has ${componentCount} components; expected 1 to ${MAX_COMPONENT_COUNT}.`,
      `A cycle holds 1 to ${MAX_COMPONENT_COUNT} items`,
    );
  }
  for (const { component, keptDoses, addedDoses } of edits) {
    if (!isStopped(component) && keptDoses.length + addedDoses.length === 0) {
      throw new UserFacingError(
        `Component ${component.id} has no doses; expected at least one.`,
        'Each item needs at least one dose',
      );
    }
  }
}

export interface SaveCycleInput {
  plan: CyclePlan;
  /** The components whose past doses also take the new unit. */
  unitCorrectionIds?: string[];
}

/** Creates the cycle with `plan.id`, or edits it. */
export function saveCycle(context: WriteContext, input: SaveCycleInput): void {
  const { database, now } = context;
  const { plan, unitCorrectionIds = [] } = input;
  const edits = listPlanEdits(database, plan, now);
  assertPlanComplete(plan, edits);

  const fields = { name: plan.name, startDate: plan.startDate, notes: plan.notes };
  const cycle = { ...fields, id: plan.id, createdAt: now.timestamp, archivedAt: null };
  assertValid(cycleSchema, cycle);
  database
    .insert(cycles)
    .values(cycle)
    .onConflictDoUpdate({ target: cycles.id, set: fields })
    .run();

  for (const edit of edits) {
    const correctsUnit = unitCorrectionIds.includes(edit.component.id);
    applyComponentEdit(context, correctsUnit ? correctPastUnits(edit) : edit);
  }
  applyRenamesToVials(context, edits);
  unarchiveIfUpcoming(context, plan.id);
}

/** Stops every component. */
export function endCycle(context: WriteContext, cycleId: string): void {
  const { database, now } = context;
  const plan = getCyclePlan(database, cycleId);
  for (const component of listActiveComponents(plan)) {
    applyComponentEdit(context, createStopEdit(loadSavedComponent(database, plan, component), now));
  }
}

/** Ends the cycle first if it has doses ahead. */
export function archiveCycle(context: WriteContext, cycleId: string): void {
  const { database, now } = context;
  if (countUpcomingDoses(database, cycleId, now) > 0) {
    endCycle(context, cycleId);
  }
  database.update(cycles).set({ archivedAt: now.timestamp }).where(eq(cycles.id, cycleId)).run();
}

export function unarchiveCycle({ database }: WriteContext, cycleId: string): void {
  database.update(cycles).set({ archivedAt: null }).where(eq(cycles.id, cycleId)).run();
}

/** Follows each write that can add an upcoming dose, because an archived cycle has none. */
export function unarchiveIfUpcoming(context: WriteContext, cycleId: string): void {
  if (countUpcomingDoses(context.database, cycleId, context.now) > 0) {
    unarchiveCycle(context, cycleId);
  }
}

/** Deletes the cycle with its components and doses, and closes the vials that it drew from. */
export function deleteCycle(context: WriteContext, cycleId: string): void {
  const { database } = context;
  closeVials(context, listOpenCycleVialIds(database, cycleId));
  database.delete(cycles).where(eq(cycles.id, cycleId)).run();
}
