/**
 * Writes a handled failure to the system log. It logs the innermost cause, because drizzle's
 * wrapper quotes the query's parameters, which are the user's data.
 */
export function logError(description: string, error: unknown): void {
  let cause = error;
  while (cause instanceof Error && cause.cause !== undefined) {
    cause = cause.cause;
  }
  console.error(description, cause);
}
