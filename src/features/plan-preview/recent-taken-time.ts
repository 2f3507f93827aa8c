import type { Database } from '@/db/database';
import { listMostRecentDoses } from '@/db/recent-item-doses';
import type { ComponentEdit } from '@/domain/component-edit';
import { getWallClockTime, type LocalDateTime } from '@/domain/dates';
import { isIntervalShort } from '@/domain/dose-interval';
import { findLastTakenTime, findNextDose, findOriginalDose } from '@/domain/edit-preview';
import { getItemKey, isSameItemIgnoringRecipe, type NamedItem } from '@/domain/item';
import { findLastTakenAt } from '@/domain/item-doses';
import type { Now } from '@/domain/time';

/**
 * Returns when the item of `edit` was last taken, if the interval to its next dose is short. For a
 * blend, each of its recipes in `cycleItems` counts.
 */
export function findRecentTakenTime(
  database: Database,
  edit: ComponentEdit,
  { cycleItems, now }: { cycleItems: NamedItem[]; now: Now },
): LocalDateTime | undefined {
  const { component, keptDoses } = edit;
  const nextDose = findNextDose(edit, now);
  if (!nextDose) {
    return undefined;
  }
  const dose = {
    componentId: component.id,
    scheduledAt: nextDose.scheduledAt,
    originalDose: findOriginalDose(keptDoses, nextDose) ?? null,
    schedule: component,
  };

  const itemKeys = cycleItems
    .filter((item) => isSameItemIgnoringRecipe(item, component))
    .map(getItemKey);
  const takenDoses = listMostRecentDoses(database, [dose]).filter(({ itemKey }) =>
    itemKeys.includes(itemKey),
  );
  const lastTakenAt = findLastTakenAt(dose, takenDoses);
  // With a long interval, the component's previous dose precedes the range of `takenDoses`.
  const takenTime = lastTakenAt === null ? findLastTakenTime(edit) : getWallClockTime(lastTakenAt);
  return takenTime !== undefined && isIntervalShort(takenTime, dose) ? takenTime : undefined;
}
