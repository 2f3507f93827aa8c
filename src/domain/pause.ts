import { isStopped, type CycleComponent, type NamedComponent, type Pause } from './component';
import { mergeRanges } from './date-ranges';
import { addDays, getLaterDate, isDateInRange, type DateRange, type LocalDate } from './dates';
import { getDoseDate, type Dose } from './dose';
import { preserveDoseCount } from './dose-count';
import { isRetained } from './dose-reconciliation';
import { isJsonEqual } from './equality';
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

/** Returns the pauses that Resume can still shorten, in the order in which they were added. */
function listUnfinishedPauses({ pauses, timesOfDay }: CycleComponent, now: Now): Pause[] {
  const restartDate = getFirstWholeDate(timesOfDay, now);
  return pauses.filter(({ endDate }) => endDate >= restartDate);
}

/**
 * Whether `pause` could move an amount step past a pause that drops its doses. Resuming would then
 * restore those doses at the amount before the step.
 */
export function canMoveStepPastPause(component: CycleComponent, pause: Pause, now: Now): boolean {
  return (
    pause.keepsDoseCount &&
    component.amountSteps.length > 0 &&
    listUnfinishedPauses(component, now).some(
      (other) => !other.keepsDoseCount && other.endDate >= pause.startDate,
    )
  );
}

/** Returns the first range of consecutive paused days that Resume can still shorten. */
export function findResumablePause(component: CycleComponent, now: Now): DateRange | undefined {
  if (component.pauses.length === 0) {
    return undefined;
  }
  const restartDate = getFirstWholeDate(component.timesOfDay, now);
  return mergeRanges(component.pauses).find(({ endDate }) => endDate >= restartDate);
}

function hasDays({ startDate, endDate }: DateRange): boolean {
  return startDate <= endDate;
}

interface PauseContext {
  /** The cycle's start date. */
  startDate: LocalDate;
  now: Now;
}

/** Stores `pauses`, in which `changedPause` was added, shortened or removed. */
function setPauses(
  component: NamedComponent,
  { pauses, changedPause }: { pauses: Pause[]; changedPause: Pause },
  { startDate, now }: PauseContext,
): NamedComponent {
  const edited = { ...component, pauses };
  if (!changedPause.keepsDoseCount) {
    return edited;
  }
  // An earlier step can lie within another pause, whose doses need it once they are resumed.
  const fromDate = getLaterDate(now.date, changedPause.startDate);
  return preserveDoseCount({ startDate, previous: component, edited, fromDate });
}

/**
 * The days after the component's `lastDate` lose no dose. They are stored with `keepsDoseCount`, so
 * that resuming them adds none if another edit has since moved the end.
 */
function splitPause(pause: Pause, lastDate: LocalDate): Pause[] {
  if (pause.keepsDoseCount || pause.endDate <= lastDate) {
    return [pause];
  }
  const tailStartDate = getLaterDate(pause.startDate, addDays(lastDate, 1));
  return [
    { ...pause, endDate: lastDate },
    { ...pause, startDate: tailStartDate, keepsDoseCount: true },
  ].filter(hasDays);
}

export function pauseComponent(
  component: NamedComponent,
  pause: Pause,
  context: PauseContext,
): NamedComponent {
  const { endDate } = getPlanRange(context.startDate, component);
  const pauses = [...component.pauses, ...splitPause(pause, endDate)];
  if (isJsonEqual(mergeRanges(pauses), mergeRanges(component.pauses))) {
    return component;
  }
  return setPauses(component, { pauses, changedPause: pause }, context);
}

/** Ends the current pause before the next whole day, or cancels the next pause. */
export function resumeComponent(component: NamedComponent, context: PauseContext): NamedComponent {
  const range = findResumablePause(component, context.now);
  if (!range) {
    return component;
  }
  const lastPausedDate = addDays(getFirstWholeDate(component.timesOfDay, context.now), -1);
  const unfinishedPauses = listUnfinishedPauses(component, context.now);
  const laterPauses = unfinishedPauses.filter(({ startDate }) => startDate > range.endDate);

  // Each pause was applied to the result of the ones before it. All are therefore reversed, the
  // newest first, and those after `range` are applied again.
  let resumed = component;
  for (const changedPause of unfinishedPauses.reverse()) {
    const pauses = resumed.pauses
      .map((pause) => (pause === changedPause ? { ...pause, endDate: lastPausedDate } : pause))
      .filter(hasDays);
    resumed = setPauses(resumed, { pauses, changedPause }, context);
  }
  for (const pause of laterPauses) {
    resumed = pauseComponent(resumed, pause, context);
  }
  return resumed;
}
