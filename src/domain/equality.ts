/** Compares plain data whose keys are in the same order. Functions are ignored. */
export function isJsonEqual<Value>(first: Value, second: Value): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
