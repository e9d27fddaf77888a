/** Runs `operation` now and reports its result or error as a native module does: through a promise. */
export function toPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
