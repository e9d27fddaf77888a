import type { Clock } from "../types/device";
import type { TaskOptions } from "../types/tasks";

/** How long a task may run before it lets the app render and handle touches. */
const TIME_SLICE_MS = 50;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Processes `items` in order, reports progress, and returns early once `signal` is aborted. */
export async function runForEach<Item>(
  clock: Clock,
  items: readonly Item[],
  { signal, onProgress }: TaskOptions,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  let sliceStartMs = clock.getNowMs();
  onProgress?.({ completedCount: 0, totalCount: items.length });
  for (const [index, item] of items.entries()) {
    if (signal?.aborted) return;
    await processItem(item);
    onProgress?.({ completedCount: index + 1, totalCount: items.length });
    if (clock.getNowMs() - sliceStartMs > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = clock.getNowMs();
    }
  }
}

/** Resolves with whether `operation` succeeded. Never rejects. */
export function tryOperation(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}
