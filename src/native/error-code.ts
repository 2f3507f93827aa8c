/** Returns the `code` that a native module attached to `error`, if any. */
export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}
