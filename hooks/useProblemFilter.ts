import { useMemo, useState } from "react";

import { useBackHandler } from "./useBackHandler";

interface ProblemFilter {
  /** `captureIds` itself while the filter is inactive. */
  visibleIds: string[];
  isActive: boolean;
  showProblems: (problemIds: readonly string[]) => void;
  clear: () => void;
}

/** Narrows a list to the captures that a verification flagged, until it is cleared or none of them is left. */
export function useProblemFilter(captureIds: string[]): ProblemFilter {
  const [problemIds, setProblemIds] = useState<ReadonlySet<string> | null>(null);
  const filteredIds = useMemo(
    () => (problemIds === null ? [] : captureIds.filter((id) => problemIds.has(id))),
    [captureIds, problemIds],
  );
  const isActive = filteredIds.length > 0;
  const clear = (): void => setProblemIds(null);
  useBackHandler(isActive, clear);

  return {
    visibleIds: isActive ? filteredIds : captureIds,
    isActive,
    showProblems: (ids) => setProblemIds(new Set(ids)),
    clear,
  };
}
