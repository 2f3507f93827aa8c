/** Ignores links from other apps, which could otherwise open any screen behind the app lock. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
