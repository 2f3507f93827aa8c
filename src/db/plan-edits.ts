import { isStopped, type NamedComponent } from '@/domain/component';
import {
  assertStartEditable,
  createAddEdit,
  createRemoveEdit,
  createUpdateEdit,
  listChangedDoses,
  listRemovedDoses,
  requiresRebuild,
  type ComponentEdit,
  type SavedComponent,
} from '@/domain/component-edit';
import { listActiveComponents, type CyclePlan } from '@/domain/cycle';
import { assertChangeAllowed, assertNoRepeatedDay } from '@/domain/edit-guards';
import { isJsonEqual } from '@/domain/equality';
import { isSameItemIgnoringRecipe } from '@/domain/item';
import { moveSuccessors } from '@/domain/successor-moves';
import type { Now } from '@/domain/time';

import { deleteComponentRow, upsertComponentRow } from './components';
import { findCyclePlan } from './cycle-queries';
import type { Database, WriteContext } from './database';
import {
  deleteDoseRows,
  insertGeneratedDoses,
  listComponentDoses,
  updateDoseRows,
} from './dose-rows';

export function loadSavedComponent(
  database: Database,
  { startDate }: CyclePlan,
  component: NamedComponent,
): SavedComponent {
  return { startDate, component, doses: listComponentDoses(database, component.id) };
}

function isSameComponent(first: NamedComponent, second: NamedComponent): boolean {
  const keys = Object.keys(first) as (keyof NamedComponent)[];
  return keys.every((key) => isJsonEqual(first[key], second[key]));
}

/** Returns the saved components that have the item of `component` and are not active in `plan`. */
function listReplacedComponents(
  component: NamedComponent,
  savedPlan: CyclePlan,
  plan: CyclePlan,
): NamedComponent[] {
  const activeIds = listActiveComponents(plan).map(({ id }) => id);
  return savedPlan.components.filter(
    (other) => !activeIds.includes(other.id) && isSameItemIgnoringRecipe(other, component),
  );
}

/**
 * Returns what saving `draft` would do to each component that it adds, changes, moves or removes.
 * Throws a `UserFacingError` if a rule refuses the edit, which can start to apply as `now` advances.
 */
export function listPlanEdits(database: Database, draft: CyclePlan, now: Now): ComponentEdit[] {
  const { startDate } = draft;
  const savedPlan = findCyclePlan(database, draft.id) ?? { ...draft, components: [] };
  const plan = moveSuccessors(draft, {
    savedPlan,
    loadComponent: (component) => loadSavedComponent(database, savedPlan, component),
    now,
  });
  const edits: ComponentEdit[] = [];

  function assertNoReplacedDayRepeated({ component, addedDoses }: ComponentEdit): void {
    for (const replaced of listReplacedComponents(component, savedPlan, plan)) {
      const saved = loadSavedComponent(database, savedPlan, replaced);
      assertNoRepeatedDay(addedDoses, createRemoveEdit(saved, now).keptDoses);
    }
  }

  for (const component of plan.components) {
    const previous = savedPlan.components.find(({ id }) => id === component.id);
    if (!previous) {
      const edit = createAddEdit(startDate, component);
      assertNoReplacedDayRepeated(edit);
      edits.push(edit);
    } else if (startDate !== savedPlan.startDate || !isSameComponent(previous, component)) {
      const saved = loadSavedComponent(database, savedPlan, previous);
      const edit = createUpdateEdit(saved, { startDate, component }, now);
      assertChangeAllowed({
        previous,
        edited: edit.component,
        doses: saved.doses,
        plan,
        shiftedDoseId: component.shiftedDoseId,
        now,
      });
      if (requiresRebuild(saved, { startDate, component })) {
        assertNoReplacedDayRepeated(edit);
      }
      edits.push({ ...edit, isMovedSuccessor: !draft.components.includes(component) });
    }
  }

  const componentIds = plan.components.map(({ id }) => id);
  const removedComponents = savedPlan.components.filter(({ id }) => !componentIds.includes(id));
  for (const component of removedComponents) {
    const saved = loadSavedComponent(database, savedPlan, component);
    if (startDate !== savedPlan.startDate) {
      assertStartEditable(saved);
    }
    if (!isStopped(component)) {
      edits.push(createRemoveEdit(saved, now));
    }
  }
  return edits;
}

export function applyComponentEdit(context: WriteContext, edit: ComponentEdit): void {
  const { database } = context;
  if (edit.kind === 'delete') {
    deleteComponentRow(database, edit.component.id);
    return;
  }

  const removedDoseIds = listRemovedDoses(edit).map(({ id }) => id);
  upsertComponentRow(database, edit.component);
  deleteDoseRows(database, removedDoseIds);
  updateDoseRows(database, listChangedDoses(edit));
  insertGeneratedDoses(context, edit.component, edit.addedDoses);
}
