import { addMinutes, MINUTE_MS, type LocalDateTime } from './dates';
import { convertToInstant, hasPassed, type Now } from './time';

/** iOS discards pending notifications beyond 64. The rest is left for the notice and a test. */
const MAX_REMINDER_COUNT = 60;
/** A time that DST skips moves forward, so it can be ahead while the wall clock is past it. */
const LOOKBACK_MINUTES = 120;

export interface Reminder {
  /** The `notice` replaces the reminder of the first dose time beyond the limit. */
  kind: 'dose' | 'notice';
  doseTime: LocalDateTime;
  /** When it fires, in epoch milliseconds. */
  instant: number;
}

export interface DoseTimePage {
  after: LocalDateTime;
  limit: number;
}

/** Returns the page of distinct dose times that `planReminders` needs. */
export function getDoseTimePage(now: Now): DoseTimePage {
  return {
    after: addMinutes(now.dateTime, -LOOKBACK_MINUTES),
    // The lookback holds at most one distinct time per minute.
    limit: LOOKBACK_MINUTES + MAX_REMINDER_COUNT + 1,
  };
}

// Zone conversion is slow on Hermes, and each write plans nearly the same times again.
const instantCache = new Map<string, number>();

function getDoseInstant(doseTime: LocalDateTime, timeZone: string): number {
  const cacheKey = `${doseTime} ${timeZone}`;
  const instant = instantCache.get(cacheKey) ?? convertToInstant(doseTime, timeZone);
  instantCache.set(cacheKey, instant);
  return instant;
}

/**
 * `doseTimes` must be distinct and ascending. Returns the reminders in firing order. A dose less
 * than `leadMinutes` ahead fires at its own time, whether or not its early reminder has fired.
 */
export function planReminders(
  doseTimes: LocalDateTime[],
  leadMinutes: number,
  now: Now,
): Reminder[] {
  return doseTimes
    .filter((doseTime) => !hasPassed(doseTime, now))
    .slice(0, MAX_REMINDER_COUNT + 1)
    .map((doseTime, index): Reminder => {
      const doseInstant = getDoseInstant(doseTime, now.timeZone);
      const leadInstant = doseInstant - leadMinutes * MINUTE_MS;
      return {
        kind: index < MAX_REMINDER_COUNT ? 'dose' : 'notice',
        doseTime,
        instant: leadInstant > now.instant ? leadInstant : doseInstant,
      };
    })
    .sort((first, second) => first.instant - second.instant);
}
