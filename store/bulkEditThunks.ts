import { yieldToEventLoop } from "../services/tasks";
import type { TaskOptions } from "../types/tasks";
import { editCaptures, type CaptureEdit } from "./editThunks";
import type { AppThunk } from "./types";

export const EDIT_BATCH_SIZE = 250;

/**
 * Applies `edit` to `ids`, which are newest first, and resolves with how many were processed before any
 * cancel. It starts with the oldest, so that moved captures are numbered in the order in which they were taken.
 */
export function editCapturesInBatches(
  ids: readonly string[],
  edit: CaptureEdit,
  { signal, onProgress }: TaskOptions = {},
): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const oldestFirstIds = [...ids].reverse();
    let completedCount = 0;
    while (completedCount < ids.length && !signal?.aborted) {
      const batchIds = oldestFirstIds.slice(completedCount, completedCount + EDIT_BATCH_SIZE);
      dispatch(editCaptures(batchIds, edit));
      completedCount += batchIds.length;
      onProgress?.({ completedCount, totalCount: ids.length });
      if (completedCount < ids.length) await yieldToEventLoop();
    }
    return completedCount;
  };
}
