import { isStopped, type CycleComponent, type NamedComponent } from './component';
import type { LocalDate } from './dates';
import { getDoseDate, isRecorded, type Dose } from './dose';
import type { DatedComponent } from './dose-actions';
import {
  applyPlannedAmounts,
  cancelUpcomingDoses,
  reconcileSchedule,
  type ReconciledDoses,
} from './dose-reconciliation';
import { findFrequencyChangeBlocker, isSamePattern } from './frequency-change';
import { findPauseBlocker } from './pause';
import { generateDoses } from './schedule';
import type { Now } from './time';
import { UserFacingError } from './user-facing-error';

/** What saving a plan does to one component. The preview shows it, and Save applies it. */
export interface ComponentEdit extends ReconciledDoses {
  kind: 'add' | 'update' | 'stop' | 'delete';
  component: NamedComponent;
  previousComponent: NamedComponent | null;
  previousDoses: Dose[];
}

/** A component as it is saved, with its doses in time order. */
export interface SavedComponent {
  startDate: LocalDate;
  component: NamedComponent;
  doses: Dose[];
}

/** A corrected custom name is still the same item. */
function hasSameItem(first: CycleComponent, second: CycleComponent): boolean {
  return first.catalogId === second.catalogId && first.blendId === second.blendId;
}

/** A new start or item replaces all doses, so a mistyped date leaves no false misses. */
export function requiresRebuild(saved: DatedComponent, edited: DatedComponent): boolean {
  return (
    saved.startDate !== edited.startDate ||
    saved.component.startOffsetDays !== edited.component.startOffsetDays ||
    !hasSameItem(saved.component, edited.component)
  );
}

function getTimingKey({ timesOfDay, durationDays, anchorDate, pauses }: CycleComponent): string {
  return JSON.stringify([[...timesOfDay].sort(), durationDays, anchorDate, pauses]);
}

function hasSameSchedule(first: CycleComponent, second: CycleComponent): boolean {
  return isSamePattern(first, second) && getTimingKey(first) === getTimingKey(second);
}

function assertEditAllowed(saved: SavedComponent, edited: DatedComponent, now: Now): void {
  const componentId = saved.component.id;
  if (requiresRebuild(saved, edited) && saved.doses.some(isRecorded)) {
    throw new UserFacingError(
      `Component ${componentId} has recorded doses; its start date, offset and item are fixed.`,
      'The start is fixed once a dose is logged',
    );
  }

  const frequencyBlocker = findFrequencyChangeBlocker(saved.doses, now);
  if (frequencyBlocker && !isSamePattern(saved.component, edited.component)) {
    throw new UserFacingError(
      `Dose ${frequencyBlocker.id} blocks a frequency change of component ${componentId}.`,
      'A later dose is already logged or moved',
    );
  }

  const pauseBlocker = findPauseBlocker(saved, edited.component.pauses, now);
  if (pauseBlocker) {
    throw new UserFacingError(
      `A new pause covers retained dose ${pauseBlocker.id} on ${getDoseDate(pauseBlocker)}.`,
      'That pause covers a past or logged dose',
    );
  }
}

export function createAddEdit(startDate: LocalDate, component: NamedComponent): ComponentEdit {
  return {
    kind: 'add',
    component,
    previousComponent: null,
    previousDoses: [],
    keptDoses: [],
    addedDoses: generateDoses(startDate, component),
  };
}

export function createUpdateEdit(
  saved: SavedComponent,
  edited: { startDate: LocalDate; component: NamedComponent },
  now: Now,
): ComponentEdit {
  assertEditAllowed(saved, edited, now);
  const previous = { previousComponent: saved.component, previousDoses: saved.doses };

  if (requiresRebuild(saved, edited)) {
    const component = { ...edited.component, anchorDate: null };
    return { ...createAddEdit(edited.startDate, component), ...previous, kind: 'update' };
  }

  const { keptDoses, addedDoses } = hasSameSchedule(saved.component, edited.component)
    ? { keptDoses: saved.doses, addedDoses: [] }
    : reconcileSchedule(edited, saved.doses, now);
  return {
    ...previous,
    kind: 'update',
    component: edited.component,
    keptDoses: applyPlannedAmounts(edited, keptDoses, now.date),
    addedDoses,
  };
}

export function createStopEdit({ component, doses }: SavedComponent, now: Now): ComponentEdit {
  return {
    kind: 'stop',
    component: isStopped(component) ? component : { ...component, stoppedAt: now.timestamp },
    previousComponent: component,
    previousDoses: doses,
    keptDoses: cancelUpcomingDoses(doses, now),
    addedDoses: [],
  };
}

/** A component that has recorded doses is stopped, so that its history stays. */
export function createRemoveEdit(saved: SavedComponent, now: Now): ComponentEdit {
  const stopEdit = createStopEdit(saved, now);
  return saved.doses.some(isRecorded) ? stopEdit : { ...stopEdit, kind: 'delete', keptDoses: [] };
}

export function listRemovedDoses({ previousDoses, keptDoses }: ComponentEdit): Dose[] {
  const keptIds = new Set(keptDoses.map(({ id }) => id));
  return previousDoses.filter(({ id }) => !keptIds.has(id));
}

export function listChangedDoses({ previousDoses, keptDoses }: ComponentEdit): Dose[] {
  const previousDosesById = new Map(previousDoses.map((dose) => [dose.id, dose]));

  return keptDoses.filter((dose) => {
    const previousDose = previousDosesById.get(dose.id);
    return (
      dose.scheduledAt !== previousDose?.scheduledAt ||
      dose.plannedAmount !== previousDose.plannedAmount ||
      dose.unit !== previousDose.unit ||
      dose.state !== previousDose.state
    );
  });
}
