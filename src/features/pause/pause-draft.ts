import { MAX_DURATION_DAYS } from '@/domain/component';
import type { SavedComponent } from '@/domain/component-edit';
import { upsertComponent, type CyclePlan } from '@/domain/cycle';
import { addDays, DAYS_PER_WEEK, type DateRange } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import { canMoveStepPastPause, findPauseBlocker, pauseComponent } from '@/domain/pause';
import { getPlanRange } from '@/domain/schedule';
import type { Now } from '@/domain/time';

/** Returns a week that starts today, or tomorrow if one of today's doses is past or logged. */
export function getInitialPauseRange(savedComponents: SavedComponent[], now: Now): DateRange {
  const todayOnly = [{ startDate: now.date, endDate: now.date }];
  const isTodayBlocked = savedComponents.some((saved) => findPauseBlocker(saved, todayOnly, now));
  const startDate = isTodayBlocked ? addDays(now.date, 1) : now.date;
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

interface PauseInput {
  plan: CyclePlan;
  savedComponents: SavedComponent[];
  range: DateRange;
  keepsDoseCount: boolean;
  formatter: Formatter;
  now: Now;
}

/** Returns `plan` with `savedComponents` paused, or the reason why they cannot be. */
export function createPausedPlan(input: PauseInput): { plan: CyclePlan } | { error: string } {
  const { savedComponents, range, keepsDoseCount, formatter, now } = input;
  const affectedComponents = savedComponents.filter(({ startDate, component }) => {
    const planRange = getPlanRange(startDate, component);
    return planRange.startDate <= range.endDate && planRange.endDate >= range.startDate;
  });
  if (affectedComponents.length === 0) {
    return { error: 'Nothing is planned on these days.' };
  }

  let plan = input.plan;
  for (const saved of affectedComponents) {
    const { startDate, component } = saved;
    const blocker = findPauseBlocker(saved, [range], now);
    if (blocker) {
      const dateText = formatter.formatDate(getDoseDate(blocker), 'short');
      return {
        error: `${component.itemName} has a past, logged or moved dose on ${dateText}. Leave that day out.`,
      };
    }
    const pause = { ...range, keepsDoseCount };
    if (canMoveStepPastPause(component, pause, now)) {
      return {
        error: `${component.itemName} has a pause that keeps the end date. Cancel it first, or don’t keep the number of doses.`,
      };
    }
    const pausedComponent = pauseComponent(component, pause, { startDate, now });
    if (pausedComponent.durationDays > MAX_DURATION_DAYS) {
      return {
        error: `${component.itemName} would last over ${MAX_DURATION_DAYS} days. Shorten the pause, or don’t keep the number of doses.`,
      };
    }
    plan = upsertComponent(plan, pausedComponent);
  }
  return { plan };
}
