import { useEffect } from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { yieldToEventLoop } from "../../services/tasks";
import { selectAllCaptures } from "../../store/capturesSlice";
import { selectCaptureSearch } from "../../store/searchSelectors";
import type { RootState } from "../../store/types";

const BATCH_SIZE = 500;

async function fillSearchCache(state: RootState, signal: AbortSignal): Promise<void> {
  const captures = selectAllCaptures(state);
  const searchCaptures = selectCaptureSearch(state);
  for (let index = 0; index < captures.length && !signal.aborted; index += BATCH_SIZE) {
    // Searching for any word caches the text of each record.
    searchCaptures(captures.slice(index, index + BATCH_SIZE), "a");
    await yieldToEventLoop();
  }
}

/** Normalizes the records in batches while the keyboard opens, so that the first keystroke does not have to. */
export function useSearchCachePreload(): void {
  const store = useAppStore();
  useEffect(() => {
    const controller = new AbortController();
    void fillSearchCache(store.getState(), controller.signal);
    return () => controller.abort();
  }, [store]);
}
