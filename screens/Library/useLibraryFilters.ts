import { useDeferredValue, useMemo, useState } from "react";

import { filterCaptures, hasCriteria, type CaptureFilter } from "../../domain/captureFilter";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import { useProblemFilter } from "../../hooks/useProblemFilter";
import { listCaptures, selectCaptureEntities } from "../../store/capturesSlice";
import { selectCaptureSearch } from "../../store/searchSelectors";

export interface LibraryFilters {
  filter: CaptureFilter;
  /** Merges `changes` into the filter; an undefined value removes that criterion. */
  changeFilter: (changes: CaptureFilter) => void;
  /** Null while the search field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
  isShowingProblems: boolean;
  /** Replaces every other criterion, so that none of `captureIds` is hidden. */
  showProblems: (captureIds: readonly string[]) => void;
  clearProblems: () => void;
  clearAll: () => void;
  /** Newest first. It is `captureIds` itself while nothing narrows the list. */
  visibleIds: string[];
  /** Changes with the criteria that `visibleIds` reflects. */
  criteriaKey: string;
}

export function useLibraryFilters(captureIds: string[]): LibraryFilters {
  const [filter, setFilter] = useState<CaptureFilter>({});
  const [query, setQuery] = useState<string | null>(null);
  const problemFilter = useProblemFilter(captureIds);
  // Deferred, so that typing does not wait for the list.
  const searchText = useDeferredValue(query?.trim() ?? "");
  useBackHandler(query !== null, () => setQuery(null));

  // An unfiltered list does not depend on the records, so edits and verifications leave it alone.
  const isFiltered = hasCriteria(filter) || searchText !== "";
  const entities = useFocusedSelector((state) => (isFiltered ? selectCaptureEntities(state) : null));
  const searchCaptures = useFocusedSelector(selectCaptureSearch);

  const visibleIds = useMemo(() => {
    if (entities === null) return problemFilter.visibleIds;
    const captures = listCaptures(problemFilter.visibleIds, entities);
    return searchCaptures(filterCaptures(captures, filter), searchText).map(({ id }) => id);
  }, [entities, filter, problemFilter.visibleIds, searchCaptures, searchText]);

  function clearAll(): void {
    setFilter({});
    setQuery(null);
    problemFilter.clear();
  }

  return {
    filter,
    changeFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    query,
    setQuery,
    isShowingProblems: problemFilter.isActive,
    showProblems(problemIds) {
      clearAll();
      problemFilter.showProblems(problemIds);
    },
    clearProblems: problemFilter.clear,
    clearAll,
    visibleIds,
    criteriaKey: JSON.stringify([filter, searchText, problemFilter.isActive]),
  };
}
