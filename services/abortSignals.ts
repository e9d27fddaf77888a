/** React Native's AbortSignal has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error("signal was aborted");
}

/** Settles as `operation` does, or rejects as soon as `signal` is aborted. The operation itself continues. */
export async function rejectOnAbort<Value>(
  operation: Promise<Value>,
  signal: AbortSignal | undefined,
): Promise<Value> {
  const abortion = new Promise<void>((resolve) => {
    if (signal?.aborted) resolve();
    signal?.addEventListener("abort", () => resolve());
  });
  await Promise.race([operation, abortion]);
  assertNotAborted(signal);
  return operation;
}
