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
import {
  findLatestDoseDate,
  getDefaultAnchorDate,
  isRunning,
  isSamePattern,
} from './frequency-change';
import { generateDoses } from './schedule';
import type { Now } from './time';
import { UserFacingError } from './user-facing-error';

/** What saving a plan does to one component. The preview shows it, and Save applies it. */
export interface ComponentEdit extends ReconciledDoses {
  kind: 'add' | 'update' | 'stop' | 'delete';
  component: NamedComponent;
  previousComponent: NamedComponent | null;
  previousDoses: Dose[];
  /** Whether the start moves because of an edit to an earlier component of the same item. */
  isMovedSuccessor?: boolean;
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

/** Guards a change of the cycle's start date, or of the offset or item of `saved`. */
export function assertStartEditable(saved: SavedComponent): void {
  if (saved.doses.some(isRecorded)) {
    throw new UserFacingError(
      `Component ${saved.component.id} has recorded doses; its start date, offset and item are fixed.`,
      'The start is fixed once a dose is logged',
    );
  }
}

/**
 * An `anchorDate` that is null, or the saved one and past, was not chosen for this edit. A new
 * frequency then gets the default as of `now`, which counts doses that fell due during the edit.
 */
function resolveAnchorDate(
  saved: SavedComponent,
  edited: CycleComponent,
  now: Now,
): LocalDate | null {
  const { anchorDate, timesOfDay } = edited;
  const { component, doses } = saved;
  if (anchorDate !== null && (anchorDate !== component.anchorDate || anchorDate >= now.date)) {
    return anchorDate;
  }
  if (isSamePattern(component, edited) || !isRunning(doses, now)) {
    return component.anchorDate;
  }
  return getDefaultAnchorDate({ previous: saved, pattern: edited, timesOfDay, doses, now });
}

/** Returns the `anchorDate` that saving `edited` at `now` would store. */
export function getEditedAnchorDate(
  saved: SavedComponent,
  edited: DatedComponent,
  now: Now,
): LocalDate | null {
  return requiresRebuild(saved, edited) ? null : resolveAnchorDate(saved, edited.component, now);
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

/** An `edited` component that has gained a `stoppedAt` is stopped as of `now`. */
export function createUpdateEdit(
  saved: SavedComponent,
  edited: { startDate: LocalDate; component: NamedComponent },
  now: Now,
): ComponentEdit {
  const isRebuild = requiresRebuild(saved, edited);
  if (isRebuild) {
    assertStartEditable(saved);
  }
  if (isStopped(edited.component) && !isStopped(saved.component)) {
    return createStopEdit(saved, now);
  }
  const component: NamedComponent = {
    ...edited.component,
    anchorDate: getEditedAnchorDate(saved, edited, now),
    // A draft that was opened before a stop must not restart the component.
    stoppedAt: saved.component.stoppedAt,
  };
  delete component.shiftedDoseId;

  const previous = { previousComponent: saved.component, previousDoses: saved.doses };
  if (isRebuild) {
    return { ...createAddEdit(edited.startDate, component), ...previous, kind: 'update' };
  }

  const plan = { startDate: edited.startDate, component };
  const { keptDoses, addedDoses } = hasSameSchedule(saved.component, component)
    ? { keptDoses: saved.doses, addedDoses: [] }
    : reconcileSchedule(plan, saved.doses, now);
  return {
    ...previous,
    kind: 'update',
    component,
    keptDoses: applyPlannedAmounts(plan, keptDoses, now.date),
    addedDoses,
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

export function hasNewPattern({ previousComponent, component }: ComponentEdit): boolean {
  return previousComponent !== null && !isSamePattern(previousComponent, component);
}

/** The date of a component's last dose, before and after an edit. */
export interface LastDoseDates {
  previousLastDate: LocalDate;
  lastDate: LocalDate;
}

/** Returns undefined unless the component has doses both before and after `edit`. */
export function findLastDoseDates(edit: ComponentEdit): LastDoseDates | undefined {
  const previousLastDate = findLatestDoseDate(edit.previousDoses);
  const lastDate = [findLatestDoseDate(edit.keptDoses), ...edit.addedDoses.map(getDoseDate)]
    .filter((date) => date !== undefined)
    .sort()
    .at(-1);
  return previousLastDate && lastDate ? { previousLastDate, lastDate } : undefined;
}
