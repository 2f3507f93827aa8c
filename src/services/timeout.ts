/** Settles like `promise`, or rejects after `timeoutMs`. The work behind `promise` continues. */
export function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Operation timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
