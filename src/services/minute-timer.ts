import { MINUTE_MS } from '@/domain/dates';

/** Calls `listener` at the start of each minute of `getInstant`. Returns the stop function. */
export function startMinuteTimer(getInstant: () => number, listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = MINUTE_MS - (getInstant() % MINUTE_MS);
    timeoutId = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}
