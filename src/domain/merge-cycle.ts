import { isStopped, type NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import { MAX_COMPONENT_COUNT } from './cycle';
import { isDateInRange } from './dates';
import { getDoseDate, type Dose } from './dose';
import { isJsonEqual } from './equality';
import { isSameItemIgnoringRecipe, type NamedItem } from './item';
import { createDoseChanges, mergeDoses, type DoseChanges } from './merge-doses';
import {
  findCounterpart,
  listLocalOnlyDoses,
  listPlanDoses,
  type MergeContext,
  type SavedCycle,
} from './merge-sources';
import { getDoseSpacing, type DoseSpacing } from './merge-spacing';
import { generateDoses } from './schedule';
import { listNewRows } from './tables';

/** A component that the archive plans differently. The local plan stays. */
export interface PlanConflict {
  archived: SavedComponent;
  /** The same component or its replacement. Absent if the local cycle has neither. */
  local?: SavedComponent;
}

/** What Merge does with one component of the archive. */
export interface ComponentChanges extends DoseChanges {
  item: NamedItem;
  addedComponent?: NamedComponent;
  planConflict?: PlanConflict;
}

interface CycleContext extends Pick<MergeContext, 'exportedAt' | 'now' | 'generateId'> {
  localCycle: SavedCycle;
  archiveCycle: SavedCycle;
  /** The local components, followed by those that Merge has added so far. */
  mergedComponents: NamedComponent[];
  /** The local doses that a record of the archive has paired with so far. Each pairs only once. */
  pairedDoseIds: Set<string>;
}

/** A corrected custom name is still the same item. */
function isSameItem({ component }: SavedComponent, { component: other }: SavedComponent): boolean {
  return component.catalogId === other.catalogId && component.blendId === other.blendId;
}

export function isSamePlan(first: SavedComponent, second: SavedComponent): boolean {
  const firstDoses = generateDoses(first.startDate, first.component);
  const secondDoses = generateDoses(second.startDate, second.component);
  return (
    first.component.unit === second.component.unit &&
    isStopped(first.component) === isStopped(second.component) &&
    isJsonEqual(firstDoses, secondDoses)
  );
}

/** Whether the plan of `archived` can run in the local cycle with its dates unchanged. */
function fitsLocalCycle(archived: SavedComponent, context: CycleContext): boolean {
  const { localCycle, mergedComponents } = context;
  const activeCount = mergedComponents.filter((component) => !isStopped(component)).length;
  const hasEnded = activeCount === 0 || localCycle.archivedAt !== null;
  return (
    archived.startDate === localCycle.startDate && !hasEnded && activeCount < MAX_COMPONENT_COUNT
  );
}

/**
 * Returns the local `plan` doses that `archived` would repeat, as when one replaced the other. It
 * compares with the whole date range of `archived`, since a replacement can have other weekdays.
 */
function listRepeatedDoses(archived: SavedComponent, context: CycleContext): Dose[] {
  const dates = listPlanDoses(archived).map(getDoseDate).sort();
  const [startDate] = dates;
  const endDate = dates.at(-1);
  if (startDate === undefined || endDate === undefined) {
    return [];
  }
  return context.localCycle.components
    .filter(({ component }) => isSameItemIgnoringRecipe(component, archived.component))
    .flatMap((local) => listLocalOnlyDoses(local, context.archiveCycle))
    .filter((dose) => isDateInRange(getDoseDate(dose), { startDate, endDate }));
}

function findReplacement(
  archived: SavedComponent,
  context: CycleContext,
): SavedComponent | undefined {
  const componentIds = new Set(
    listRepeatedDoses(archived, context).map((dose) => dose.componentId),
  );
  return context.localCycle.components.find(
    ({ component }) => componentIds.has(component.id) && !isStopped(component),
  );
}

function includeMovedDoses(planDoses: Dose[], cycle: SavedCycle): Dose[] {
  const movedIds = new Set(planDoses.map(({ rescheduledToDoseId }) => rescheduledToDoseId));
  const cycleDoses = cycle.components.flatMap(({ doses }) => doses);
  return [...planDoses, ...cycleDoses.filter(({ id }) => movedIds.has(id))];
}

/**
 * Returns the doses that another component plans instead of `stopped`. On a date where `stopped` has
 * a dose that pairs in time order, they are only those at the time of an archive dose that it lacks.
 */
function listReplacementDoses(
  stopped: SavedComponent,
  archived: SavedComponent,
  context: CycleContext,
): Dose[] {
  const divergedDates = new Set(
    listNewRows(listPlanDoses(stopped), archived.doses).map(getDoseDate),
  );
  const missingTimes = new Set(
    listNewRows(archived.doses, stopped.doses).map(({ scheduledAt }) => scheduledAt),
  );
  const planDoses = listRepeatedDoses(archived, context).filter(
    (dose) => !divergedDates.has(getDoseDate(dose)) || missingTimes.has(dose.scheduledAt),
  );
  return includeMovedDoses(planDoses, context.localCycle);
}

function mergeRemainingDoses(
  { localDoses, archiveDoses }: { localDoses: Dose[]; archiveDoses: Dose[] },
  spacing: DoseSpacing,
  { pairedDoseIds, exportedAt, now }: CycleContext,
): DoseChanges {
  const unpairedDoses = localDoses.filter(({ id }) => !pairedDoseIds.has(id));
  return mergeDoses(unpairedDoses, archiveDoses, { ...spacing, exportedAt, now });
}

/**
 * Adds a component that the local cycle lacks. One that conflicts with the local plan is added as
 * stopped, with only its taken and skipped doses.
 */
function addComponent(archived: SavedComponent, context: CycleContext): ComponentChanges {
  const { localCycle, mergedComponents, now, generateId } = context;
  const sortIndex = Math.max(...mergedComponents.map((merged) => merged.sortIndex)) + 1;
  const component = { ...archived.component, sortIndex };
  const localDoses = localCycle.components.flatMap(({ doses }) => doses);
  const newDoses = listNewRows(archived.doses, localDoses);
  const repeatedDoses = listRepeatedDoses(archived, context);
  const counterpart = findCounterpart(archived, localCycle);
  // The id is in use if one phone changed the component's item.
  const isIdInUse = counterpart !== undefined;

  if (!isIdInUse && repeatedDoses.length === 0 && fitsLocalCycle(archived, context)) {
    const addedComponent = newDoses.length > 0 ? component : undefined;
    return { ...createDoseChanges(newDoses), item: component, addedComponent };
  }

  const id = isIdInUse ? generateId() : component.id;
  const stoppedComponent = { ...component, id, stoppedAt: component.stoppedAt ?? now.timestamp };
  const changes = mergeRemainingDoses(
    { localDoses: includeMovedDoses(repeatedDoses, localCycle), archiveDoses: newDoses },
    getDoseSpacing([component]),
    context,
  );
  return {
    ...changes,
    addedComponent: changes.addedDoses.length > 0 ? stoppedComponent : undefined,
    item: component,
    planConflict: { archived, local: findReplacement(archived, context) ?? counterpart },
    addedDoses: changes.addedDoses.map((dose) => ({ ...dose, componentId: id })),
  };
}

function mergeComponent(archived: SavedComponent, context: CycleContext): ComponentChanges {
  const local = findCounterpart(archived, context.localCycle);
  if (local === undefined || !isSameItem(local, archived)) {
    return addComponent(archived, context);
  }
  const localDoses = isStopped(local.component)
    ? [...local.doses, ...listReplacementDoses(local, archived, context)]
    : local.doses;
  const spacing = getDoseSpacing([local.component, archived.component]);
  const changes = mergeRemainingDoses(
    { localDoses, archiveDoses: archived.doses },
    spacing,
    context,
  );
  if (isSamePlan(local, archived)) {
    return { ...changes, item: local.component };
  }
  const replacement = isStopped(local.component) ? findReplacement(archived, context) : undefined;
  return {
    ...changes,
    item: local.component,
    planConflict: { archived, local: replacement ?? local },
  };
}

/** Returns the changes for each component of `archiveCycle`. */
export function mergeCycle(
  archiveCycle: SavedCycle,
  localCycle: SavedCycle | undefined,
  { exportedAt, now, generateId }: MergeContext,
): ComponentChanges[] {
  if (localCycle === undefined) {
    return archiveCycle.components.map(({ component, doses }) => ({
      ...createDoseChanges(doses),
      item: component,
      addedComponent: component,
    }));
  }

  const mergedComponents = localCycle.components.map(({ component }) => component);
  const pairedDoseIds = new Set<string>();
  const context = {
    localCycle,
    archiveCycle,
    mergedComponents,
    pairedDoseIds,
    exportedAt,
    now,
    generateId,
  };
  const allChanges: ComponentChanges[] = [];
  for (const archived of archiveCycle.components) {
    const changes = mergeComponent(archived, context);
    allChanges.push(changes);
    for (const { id } of [...changes.removedDoses, ...changes.keptDoses]) {
      pairedDoseIds.add(id);
    }
    if (changes.addedComponent) {
      mergedComponents.push(changes.addedComponent);
    }
  }
  return allChanges;
}
