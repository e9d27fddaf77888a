import { setImmediate } from "node:timers/promises";

/** Resolves after every pending microtask, and so after any chain of calls to the in-memory stores. */
export function flushPromises() {
  return setImmediate();
}
