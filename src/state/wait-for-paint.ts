/** Resolves once pending state has been drawn, so that a long synchronous task can follow. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve, 0));
  });
}
