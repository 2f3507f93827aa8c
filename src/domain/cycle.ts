import { isStopped, isSuccessor, type CycleComponent, type NamedComponent } from './component';
import {
  countDaysBetween,
  getLaterDate,
  type DateRange,
  type LocalDate,
  type Timestamp,
} from './dates';
import type { Dose } from './dose';
import {
  createRecordSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
} from './field-schemas';
import { getItemKey } from './item';
import { createRepeatedComponents } from './repeat-schedule';
import { fitComponentsToStartDate } from './start-date-change';

export const MAX_COMPONENT_COUNT = 20;
export const ENDING_NOTICE_DAYS = 3;

export interface Cycle {
  id: string;
  name: string;
  startDate: LocalDate;
  notes: string | null;
  createdAt: Timestamp;
  archivedAt: Timestamp | null;
}

/** A cycle with its components, as it is saved or as an editor proposes it. */
export interface CyclePlan extends Pick<Cycle, 'id' | 'name' | 'startDate' | 'notes'> {
  components: NamedComponent[];
}

export interface CycleWithDates extends Cycle {
  lastDoseDate: LocalDate | null;
  /** The last day of any component that is not stopped; null once the cycle has been ended. */
  lastPlannedDate: LocalDate | null;
}

export type CycleStatus = 'planned' | 'active' | 'completed' | 'archived';

export const cycleSchema = createRecordSchema<Cycle>({
  id: idSchema,
  name: nameSchema,
  startDate: localDateSchema,
  notes: noteSchema,
  createdAt: timestampSchema,
  archivedAt: timestampSchema.allow(null),
});

export function getCycleStatus(cycle: CycleWithDates, today: LocalDate): CycleStatus {
  if (cycle.archivedAt !== null) {
    return 'archived';
  }
  if (cycle.lastDoseDate === null || today > cycle.lastDoseDate) {
    return 'completed';
  }
  return cycle.startDate <= today ? 'active' : 'planned';
}

export function getCycleRange(cycle: CycleWithDates): DateRange {
  const { startDate, lastDoseDate, lastPlannedDate } = cycle;
  const endDate = getLaterDate(lastPlannedDate ?? startDate, lastDoseDate ?? startDate);
  return { startDate, endDate };
}

/** The cycle's first day is day 1. */
export function getDayNumber(startDate: LocalDate, date: LocalDate): number {
  return countDaysBetween(startDate, date) + 1;
}

/** Whether the last dose is near, in a cycle that the user has not ended. */
export function isEndingSoon(cycle: CycleWithDates, today: LocalDate): boolean {
  return (
    getCycleStatus(cycle, today) === 'active' &&
    cycle.lastPlannedDate !== null &&
    cycle.lastDoseDate !== null &&
    countDaysBetween(today, cycle.lastDoseDate) <= ENDING_NOTICE_DAYS
  );
}

export function listActiveComponents(plan: CyclePlan): NamedComponent[] {
  return plan.components.filter((component) => !isStopped(component));
}

/** Returns the active components that have the item of `component` and start after its end. */
export function listSuccessors(plan: CyclePlan, component: CycleComponent): NamedComponent[] {
  return listActiveComponents(plan).filter((other) => isSuccessor(other, component));
}

/** Replaces the component that has the same id, or appends a new one. */
export function upsertComponent(plan: CyclePlan, component: NamedComponent): CyclePlan {
  const isNew = plan.components.every(({ id }) => id !== component.id);
  const components = isNew
    ? [...plan.components, component]
    : plan.components.map((current) => (current.id === component.id ? component : current));
  return { ...plan, components };
}

/** Whether `other` plans the same item and continued after `component` was stopped. */
function isReplacedBy(component: NamedComponent, other: NamedComponent): boolean {
  if (component.stoppedAt === null || getItemKey(component) !== getItemKey(other)) {
    return false;
  }
  const endsAfterStart = other.startOffsetDays + other.durationDays > component.startOffsetDays;
  const hasContinued =
    other.stoppedAt === null || Date.parse(other.stoppedAt) > Date.parse(component.stoppedAt);
  return endsAfterStart && hasContinued;
}

/** Ends each stopped component where its replacement starts; running both would double the item. */
function truncateReplacedComponents(components: NamedComponent[]): NamedComponent[] {
  return components
    .map((component) => {
      const daysUntilReplacements = components
        .filter((other) => isReplacedBy(component, other))
        .map((other) => other.startOffsetDays - component.startOffsetDays);
      const durationDays = Math.min(component.durationDays, ...daysUntilReplacements);
      return { ...component, durationDays };
    })
    .filter(({ durationDays }) => durationDays > 0);
}

interface CycleCopyInput {
  plan: CyclePlan;
  /** The saved doses of `plan`. */
  doses: Dose[];
  startDate: LocalDate;
  generateId: () => string;
}

/** Copies a plan under new ids, without its pauses, anchors or stops. */
export function copyCyclePlan({ plan, doses, startDate, generateId }: CycleCopyInput): CyclePlan {
  const cycleId = generateId();
  const sources = truncateReplacedComponents(plan.components).map((component) => ({
    startDate: plan.startDate,
    component,
    doses: doses.filter(({ componentId }) => componentId === component.id),
  }));
  const change = { previousStartDate: plan.startDate, startDate };
  const copies = fitComponentsToStartDate(createRepeatedComponents(sources), change);
  const components = copies.map((component) => ({ ...component, id: generateId(), cycleId }));
  return { id: cycleId, name: plan.name, notes: plan.notes, startDate, components };
}
