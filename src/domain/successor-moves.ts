import { isSuccessor, MAX_DURATION_DAYS, type NamedComponent } from './component';
import {
  createUpdateEdit,
  findLastDoseDates,
  hasNewPattern,
  type ComponentEdit,
  type LastDoseDates,
  type SavedComponent,
} from './component-edit';
import { listActiveComponents, upsertComponent, type CyclePlan } from './cycle';
import { addDays, countDaysBetween, getLaterDate, type LocalDate } from './dates';
import { getDoseDate, isUpcoming } from './dose';
import { fitDoseDayAmounts, listDoseDayAmounts } from './dose-count';
import { findDoseShift } from './dose-changes';
import { getMinIntervalDays } from './dose-interval';
import { isJsonEqual } from './equality';
import { getFirstWholeDate } from './frequency-change';
import { groupByKey } from './group-by';
import { getItemKey } from './item';
import { getPlanRange } from './schedule';
import type { Now } from './time';

interface MoveContext {
  savedPlan: CyclePlan;
  loadComponent: (component: NamedComponent) => SavedComponent;
  now: Now;
}

/** An active component as it is saved, and as the draft has it. */
interface ComponentVersions {
  previous: NamedComponent;
  draft: NamedComponent;
}

interface Predecessor extends LastDoseDates {
  saved: SavedComponent;
  edit: ComponentEdit;
}

function getLatestDate(dates: LocalDate[]): LocalDate {
  return dates.reduce((latestDate, date) => getLaterDate(latestDate, date));
}

/** Returns by how many days a shift or a pause moves the last dose of `predecessors`. */
function countShiftDays(predecessors: Predecessor[]): number {
  const previousDates = predecessors.map(({ previousLastDate }) => previousLastDate);
  const shiftedDates = predecessors.map(({ edit, previousLastDate, lastDate }) =>
    findDoseShift(edit) ? lastDate : previousLastDate,
  );
  return countDaysBetween(getLatestDate(previousDates), getLatestDate(shiftedDates));
}

/**
 * Returns the first date that follows the end of `predecessor` and is one interval after its last
 * dose. A shorter gap that the user planned stays, unless the pattern changes.
 */
function getEarliestFirstDate(predecessor: Predecessor, previousFirstDate: LocalDate): LocalDate {
  const { saved, edit, previousLastDate, lastDate } = predecessor;
  const intervalDays = getMinIntervalDays(edit.component);
  const gapDays = hasNewPattern(edit)
    ? intervalDays
    : Math.min(intervalDays, countDaysBetween(previousLastDate, previousFirstDate));
  const { endDate } = getPlanRange(saved.startDate, edit.component);
  return getLaterDate(addDays(lastDate, gapDays), addDays(endDate, 1));
}

function getMovedFirstDate(predecessors: Predecessor[], previousFirstDate: LocalDate): LocalDate {
  return getLatestDate([
    addDays(previousFirstDate, countShiftDays(predecessors)),
    ...predecessors.map((predecessor) => getEarliestFirstDate(predecessor, previousFirstDate)),
  ]);
}

/** Returns `component` with the same doses from `firstDate`, or null if they exceed a limit. */
function moveStart(
  component: NamedComponent,
  startDate: LocalDate,
  firstDate: LocalDate,
): NamedComponent | null {
  const startOffsetDays = countDaysBetween(startDate, firstDate);
  if (startOffsetDays > MAX_DURATION_DAYS) {
    return null;
  }
  const amounts = listDoseDayAmounts(startDate, component);
  const moved = { ...component, startOffsetDays, anchorDate: null };
  // Weekdays and pauses do not move with the start.
  const fitted = fitDoseDayAmounts(moved, startDate, amounts);
  return isJsonEqual(listDoseDayAmounts(startDate, fitted), amounts) ? fitted : null;
}

/** Returns `draft` at its distance from `predecessors`, or null if it has to move and cannot. */
function followPredecessors(input: {
  saved: SavedComponent;
  draft: NamedComponent;
  predecessors: Predecessor[];
  now: Now;
}): NamedComponent | null {
  const { saved, draft, predecessors, now } = input;
  const [firstDose] = saved.doses;
  const hasChosenStart = draft.startOffsetDays !== saved.component.startOffsetDays;
  if (!firstDose || hasChosenStart || predecessors.length === 0) {
    return draft;
  }
  const firstDate = getMovedFirstDate(predecessors, getDoseDate(firstDose));
  // With set weekdays, the days before the first dose can overlap although no dose does.
  const startsAfterEnds = predecessors.every(({ edit }) => isSuccessor(draft, edit.component));
  if (firstDate === getDoseDate(firstDose) && startsAfterEnds) {
    return draft;
  }
  // A new start replaces every dose row.
  const isUnused = saved.doses.every((dose) => isUpcoming(dose, now) && dose.note === null);
  const canMove = isUnused && firstDate >= getFirstWholeDate(draft.timesOfDay, now);
  return canMove ? moveStart(draft, saved.startDate, firstDate) : null;
}

/** If one component of an item cannot move, none does, because it could run into that one. */
function listMovedComponents(
  itemVersions: ComponentVersions[],
  { loadComponent, now }: MoveContext,
): NamedComponent[] {
  const earlierComponents: Predecessor[] = [];
  const movedComponents: NamedComponent[] = [];
  for (const { previous, draft } of itemVersions) {
    const saved = loadComponent(previous);
    const predecessors = earlierComponents.filter((earlier) =>
      isSuccessor(previous, earlier.saved.component),
    );
    const component = followPredecessors({ saved, draft, predecessors, now });
    if (component === null) {
      return [];
    }
    if (component !== draft) {
      movedComponents.push(component);
    }
    const edit = createUpdateEdit(saved, { startDate: saved.startDate, component }, now);
    const lastDoseDates = findLastDoseDates(edit);
    if (lastDoseDates) {
      earlierComponents.push({ ...lastDoseDates, saved, edit });
    }
  }
  return movedComponents;
}

/** Returns the components that are active in both plans, in the order of their saved starts. */
function listComponentVersions(plan: CyclePlan, savedPlan: CyclePlan): ComponentVersions[] {
  const drafts = listActiveComponents(plan);
  return listActiveComponents(savedPlan)
    .sort((first, second) => first.startOffsetDays - second.startOffsetDays)
    .flatMap((previous) => {
      const draft = drafts.find(({ id }) => id === previous.id);
      return draft ? { previous, draft } : [];
    });
}

function hasSuccessor(itemVersions: ComponentVersions[]): boolean {
  const components = itemVersions.map(({ previous }) => previous);
  return components.some((later) => components.some((earlier) => isSuccessor(later, earlier)));
}

/**
 * Returns `plan` with each later component of an item moved as far as the doses before it shift,
 * and far enough that another edit of those doses does not shorten the interval between the two.
 */
export function moveSuccessors(plan: CyclePlan, context: MoveContext): CyclePlan {
  if (plan.startDate !== context.savedPlan.startDate) {
    return plan;
  }
  const versions = listComponentVersions(plan, context.savedPlan);
  const movedComponents = [...groupByKey(versions, ({ draft }) => getItemKey(draft)).values()]
    .filter(hasSuccessor)
    .flatMap((itemVersions) => listMovedComponents(itemVersions, context));
  return movedComponents.reduce(upsertComponent, plan);
}
