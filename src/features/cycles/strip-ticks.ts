import type { DoseBucket } from '@/db/cycle-doses';
import type { DoseStatus } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';

/** More ticks than this would merge into a solid line on a phone. */
const MAX_TICK_COUNT = 92;

export interface StripTick {
  /** The middle of its doses. The middle of its bucket would space regular doses unevenly. */
  centerDayIndex: number;
  status: DoseStatus;
}

export function getDaysPerBucket(dayCount: number): number {
  return Math.ceil(dayCount / MAX_TICK_COUNT);
}

/** A missed or planned dose always shows. Of taken and skipped, the more frequent one does. */
function getTickStatus(bucket: DoseBucket): DoseStatus {
  const recordedStatus = bucket.taken > bucket.skipped ? 'taken' : 'skipped';
  const statuses: DoseStatus[] = ['missed', 'planned', recordedStatus];
  return statuses.find((status) => bucket[status] > 0) ?? 'rescheduled';
}

export function listStripTicks(buckets: DoseBucket[], componentId: string): StripTick[] {
  return buckets
    .filter((bucket) => bucket.componentId === componentId)
    .map((bucket) => ({
      centerDayIndex: bucket.centerDayIndex,
      status: getTickStatus(bucket),
    }));
}

/** Returns the ticks of a draft, whose doses are not in the database. */
export function listPlannedTicks(dayIndexes: number[], daysPerBucket: number): StripTick[] {
  const buckets = groupByKey(dayIndexes, (dayIndex) => Math.floor(dayIndex / daysPerBucket));
  return [...buckets.values()].map((bucket) => ({
    centerDayIndex: (Math.min(...bucket) + Math.max(...bucket)) / 2,
    status: 'planned',
  }));
}
