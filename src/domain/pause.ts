import { isStopped, type CycleComponent, type NamedComponent } from './component';
import { addDays, getLaterDate, isDateInRange, type DateRange, type LocalDate } from './dates';
import { getDoseDate, type Dose } from './dose';
import { preserveDoseCount } from './dose-count';
import { isRetained } from './dose-reconciliation';
import { getFirstWholeDate } from './frequency-change';
import { getPlanRange } from './schedule';
import type { Now } from './time';

export function isDatePaused(pauses: DateRange[], date: LocalDate): boolean {
  return pauses.some((pause) => isDateInRange(date, pause));
}

/** Whether every component that runs on `date` is paused then, in a cycle from `startDate`. */
export function isCyclePaused(
  startDate: LocalDate,
  components: CycleComponent[],
  date: LocalDate,
): boolean {
  const runningComponents = components.filter(
    (component) => !isStopped(component) && isDateInRange(date, getPlanRange(startDate, component)),
  );
  return (
    runningComponents.length > 0 &&
    runningComponents.every(({ pauses }) => isDatePaused(pauses, date))
  );
}

/** Returns a retained dose on a date that `pauses` covers and the saved pauses do not. */
export function findPauseBlocker(
  saved: { component: CycleComponent; doses: Dose[] },
  pauses: DateRange[],
  now: Now,
): Dose | undefined {
  return saved.doses.find((dose) => {
    const date = getDoseDate(dose);
    const isNewlyPaused = isDatePaused(pauses, date) && !isDatePaused(saved.component.pauses, date);
    return isNewlyPaused && isRetained(dose, now);
  });
}

/** Returns the first pause that Resume can still shorten. */
export function findResumablePause(component: CycleComponent, now: Now): DateRange | undefined {
  if (component.pauses.length === 0) {
    return undefined;
  }
  const restartDate = getFirstWholeDate(component.timesOfDay, now);
  return component.pauses.find((pause) => pause.endDate >= restartDate);
}

/** Sorts the ranges, and joins those that overlap or touch. */
export function mergeRanges(ranges: DateRange[]): DateRange[] {
  const sortedRanges = [...ranges].sort((first, second) =>
    first.startDate < second.startDate ? -1 : 1,
  );
  const mergedRanges: DateRange[] = [];
  for (const range of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.startDate <= addDays(lastRange.endDate, 1)) {
      lastRange.endDate = getLaterDate(lastRange.endDate, range.endDate);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

export interface PauseOptions {
  /** The cycle's start date. */
  startDate: LocalDate;
  keepsDoseCount: boolean;
  now: Now;
}

function setPauses(
  component: NamedComponent,
  pauses: DateRange[],
  { startDate, keepsDoseCount, now }: PauseOptions,
): NamedComponent {
  const edited = { ...component, pauses };
  if (!keepsDoseCount) {
    return edited;
  }
  return preserveDoseCount({ startDate, previous: component, edited, fromDate: now.date });
}

export function pauseComponent(
  component: NamedComponent,
  range: DateRange,
  options: PauseOptions,
): NamedComponent {
  return setPauses(component, mergeRanges([...component.pauses, range]), options);
}

/** Ends the current pause before the next whole day, or cancels the next pause. */
export function resumeComponent(component: NamedComponent, options: PauseOptions): NamedComponent {
  const resumedPause = findResumablePause(component, options.now);
  const lastPausedDate = addDays(getFirstWholeDate(component.timesOfDay, options.now), -1);
  const pauses = component.pauses
    .map((pause) => (pause === resumedPause ? { ...pause, endDate: lastPausedDate } : pause))
    .filter((pause) => pause.startDate <= pause.endDate);
  return setPauses(component, pauses, options);
}
