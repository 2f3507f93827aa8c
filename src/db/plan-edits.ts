import { isStopped, type NamedComponent } from '@/domain/component';
import {
  createAddEdit,
  createRemoveEdit,
  createUpdateEdit,
  listChangedDoses,
  listRemovedDoses,
  type ComponentEdit,
  type SavedComponent,
} from '@/domain/component-edit';
import type { CyclePlan } from '@/domain/cycle';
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
  return keys.every((key) => JSON.stringify(first[key]) === JSON.stringify(second[key]));
}

/** Returns what saving `plan` would do to each component that it adds, changes or removes. */
export function listPlanEdits(database: Database, plan: CyclePlan, now: Now): ComponentEdit[] {
  const { startDate } = plan;
  const savedPlan = findCyclePlan(database, plan.id) ?? { ...plan, components: [] };
  const edits: ComponentEdit[] = [];

  for (const component of plan.components) {
    const savedComponent = savedPlan.components.find(({ id }) => id === component.id);
    if (!savedComponent) {
      edits.push(createAddEdit(startDate, component));
    } else if (startDate !== savedPlan.startDate || !isSameComponent(savedComponent, component)) {
      const saved = loadSavedComponent(database, savedPlan, savedComponent);
      edits.push(createUpdateEdit(saved, { startDate, component }, now));
    }
  }

  for (const savedComponent of savedPlan.components) {
    const isRemoved = plan.components.every(({ id }) => id !== savedComponent.id);
    if (isRemoved && !isStopped(savedComponent)) {
      edits.push(createRemoveEdit(loadSavedComponent(database, savedPlan, savedComponent), now));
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
