import { useDeferredValue, useMemo, useState } from "react";

import { filterCaptures, hasCriteria, type CaptureFilter } from "../../domain/captureFilter";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import { useProblemFilter } from "../../hooks/useProblemFilter";
import { selectAllCaptures } from "../../store/capturesSlice";
import { selectCaptureSearch } from "../../store/searchSelectors";
import type { Capture } from "../../types/records";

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
  /** The records of `visibleIds`, if a filter or a search had to read them. */
  visibleCaptures: readonly Capture[] | undefined;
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
  const state = useFocusedSelector((currentState) => (isFiltered ? currentState : null));
  const allCaptures = state && selectAllCaptures(state);
  const searchCaptures = useFocusedSelector(selectCaptureSearch);
  const problemIds = problemFilter.isActive ? problemFilter.visibleIds : null;

  const matches = useMemo(() => {
    if (allCaptures === null) return undefined;
    const problemIdSet = problemIds && new Set(problemIds);
    const captures = problemIdSet ? allCaptures.filter(({ id }) => problemIdSet.has(id)) : allCaptures;
    return searchCaptures(filterCaptures(captures, filter), searchText);
  }, [allCaptures, filter, problemIds, searchCaptures, searchText]);
  const matchingIds = useMemo(() => matches?.map(({ id }) => id), [matches]);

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
    visibleIds: matchingIds ?? problemFilter.visibleIds,
    visibleCaptures: matches,
    criteriaKey: JSON.stringify([filter, searchText, problemFilter.isActive]),
  };
}
