import type { DoseBucket } from '@/db/cycle-doses';
import type { DoseStatus } from '@/domain/dose';

/** More ticks than this would merge into a solid line on a phone. */
const MAX_TICK_COUNT = 92;
/** A tick that stands for several doses shows the first of these that any of them has. */
const STATUS_PRIORITY: DoseStatus[] = ['missed', 'planned', 'taken', 'skipped', 'rescheduled'];

export interface StripTick {
  bucketIndex: number;
  status: DoseStatus;
}

export function getDaysPerBucket(dayCount: number): number {
  return Math.ceil(dayCount / MAX_TICK_COUNT);
}

export function listStripTicks(buckets: DoseBucket[], componentId: string): StripTick[] {
  return buckets
    .filter((bucket) => bucket.componentId === componentId)
    .map((bucket) => ({
      bucketIndex: bucket.bucketIndex,
      status: STATUS_PRIORITY.find((status) => bucket[status] > 0) ?? 'planned',
    }));
}
