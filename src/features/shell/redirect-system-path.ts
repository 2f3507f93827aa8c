/**
 * Ignores links from other apps. Planner publishes none, and iOS would present a linked modal above
 * the lock screen.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
