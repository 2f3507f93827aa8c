import type { CycleSideEffects } from '@/db/cycle-summary';
import { formatDuration } from '@/domain/duration';
import { groupByKey } from '@/domain/group-by';
import type { SideEffect } from '@/domain/side-effect';
import { COMPARISON_DAY_COUNT } from '@/domain/summary-periods';

export type SideEffectPeriod = keyof CycleSideEffects;

export const SIDE_EFFECT_TITLES: Record<SideEffectPeriod, string> = {
  during: 'Side effects',
  after: `Side effects in the ${COMPARISON_DAY_COUNT} days after`,
};

export interface SideEffectGroup {
  /** The earliest of the entries with the highest severity. */
  strongestEntry: SideEffect;
  entries: SideEffect[];
}

function getStrongerEntry(first: SideEffect, second: SideEffect): SideEffect {
  return second.severity > first.severity ? second : first;
}

/** Groups by name, ignoring case. The most severe group comes first, then the most frequent. */
export function groupSideEffects(sideEffects: SideEffect[]): SideEffectGroup[] {
  const entriesByName = groupByKey(sideEffects, ({ name }) => name.toLowerCase());
  return [...entriesByName.values()]
    .map((entries) => ({ strongestEntry: entries.reduce(getStrongerEntry), entries }))
    .sort(
      (first, second) =>
        second.strongestEntry.severity - first.strongestEntry.severity ||
        second.entries.length - first.entries.length,
    );
}

/** Returns "14 days", "3 h in total" or "ongoing", and null if no entry has a duration. */
export function formatGroupDuration(entries: SideEffect[]): string | null {
  if (entries.some(({ ongoing }) => ongoing)) {
    return 'ongoing';
  }
  const minuteCount = entries.reduce((sum, entry) => sum + (entry.durationMinutes ?? 0), 0);
  if (minuteCount === 0) {
    return null;
  }
  const durationText = formatDuration(minuteCount);
  if (entries.some(({ durationMinutes }) => durationMinutes === null)) {
    return `at least ${durationText}`;
  }
  return entries.length === 1 ? durationText : `${durationText} in total`;
}
