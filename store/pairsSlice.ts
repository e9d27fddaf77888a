import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ComparePair } from "../types/records";
import { capturesRemoved, selectCaptureEntities } from "./capturesSlice";
import { smallCollectionsLoaded } from "./loadActions";
import type { RootState } from "./types";
import { upsertRecord } from "./upsertRecord";

export const pairsSlice = createSlice({
  name: "pairs",
  initialState: [] as ComparePair[],
  reducers: {
    pairSaved: (pairs, action: PayloadAction<ComparePair>) => upsertRecord(pairs, action.payload),
    pairRemoved: (pairs, action: PayloadAction<string>) => pairs.filter(({ id }) => id !== action.payload),
  },
  extraReducers: (builder) => {
    builder.addCase(smallCollectionsLoaded, (_pairs, action) => action.payload.pairs);
    builder.addCase(capturesRemoved, (pairs, action) => {
      const removedIds = new Set(action.payload);
      return pairs.filter(({ beforeId, afterId }) => !removedIds.has(beforeId) && !removedIds.has(afterId));
    });
  },
});

export const { pairSaved, pairRemoved } = pairsSlice.actions;

/** Omits a pair while one of its captures is still loading or being recovered. */
export const selectPairs = createSelector(
  [(state: RootState) => state.pairs, selectCaptureEntities],
  (pairs, captures): ComparePair[] =>
    pairs.filter(({ beforeId, afterId }) => beforeId in captures && afterId in captures),
);

/** Newest first. Returns a new array on every call; use it with `shallowEqual`. */
export function selectProjectPairs(state: RootState, projectId: string | null): ComparePair[] {
  return selectPairs(state)
    .filter((pair) => pair.projectId === projectId)
    .reverse();
}
