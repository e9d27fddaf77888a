/** Whether `error` is a native module's rejection with one of `codes`. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  if (typeof error !== "object" || error === null || !("code" in error)) return false;
  return typeof error.code === "string" && codes.includes(error.code);
}

/** Logs the rejection of a call that has no caller waiting for it. */
export function logRejection(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}
