/** Resolves after every pending promise callback has run. It needs real timers. */
export function waitUntilIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}
