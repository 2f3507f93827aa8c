import type { Now } from '@/domain/time';

export interface ClockService {
  getNow: () => Now;
  /** Calls `listener` at the start of each minute and on resume. Returns the unsubscribe function. */
  addListener: (listener: () => void) => () => void;
}
