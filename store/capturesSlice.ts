import { createAction, createSelector, type UnknownAction } from "@reduxjs/toolkit";

import { isNewer, sortNewestFirst } from "../domain/captureOrder";
import type { Capture } from "../types/records";
import { capturesLoaded } from "./loadActions";
import type { CapturesState, RootState } from "./types";

export const capturesAdded = createAction<Capture[]>("captures/added");
/** The payload holds new versions of existing records, with unchanged `takenAt`. */
export const capturesUpdated = createAction<Capture[]>("captures/updated");
export const capturesRemoved = createAction<string[]>("captures/removed");

const INITIAL_STATE: CapturesState = { ids: [], entities: {} };

function listCaptures(ids: readonly string[], entities: CapturesState["entities"]): Capture[] {
  return ids.map((id) => entities[id]).filter((capture) => capture !== undefined);
}

function putEntities(
  entities: CapturesState["entities"],
  captures: readonly Capture[],
): CapturesState["entities"] {
  const nextEntities = { ...entities };
  for (const capture of captures) nextEntities[capture.id] = capture;
  return nextEntities;
}

function insertIds({ ids, entities }: CapturesState, captures: readonly Capture[]): string[] {
  const [capture] = captures;
  const [latestCapture] = listCaptures(ids.slice(0, 1), entities);
  // A shutter press adds the newest capture, which needs no sort.
  if (captures.length === 1 && capture && latestCapture && isNewer(capture, latestCapture)) {
    return [capture.id].concat(ids);
  }
  return sortNewestFirst(listCaptures(ids, entities).concat(captures)).map(({ id }) => id);
}

function removeCaptures({ ids, entities }: CapturesState, removedIds: readonly string[]): CapturesState {
  const nextEntities = { ...entities };
  for (const id of removedIds) delete nextEntities[id];
  return { ids: ids.filter((id) => id in nextEntities), entities: nextEntities };
}

/** Not a `createSlice` reducer, because Immer would traverse and freeze the whole library. */
export function capturesReducer(state: CapturesState = INITIAL_STATE, action: UnknownAction): CapturesState {
  if (capturesLoaded.match(action) || capturesAdded.match(action)) {
    return { ids: insertIds(state, action.payload), entities: putEntities(state.entities, action.payload) };
  }
  if (capturesUpdated.match(action))
    return { ids: state.ids, entities: putEntities(state.entities, action.payload) };
  if (capturesRemoved.match(action)) return removeCaptures(state, action.payload);
  return state;
}

/** Newest first. */
export const selectCaptureIds = (state: RootState): string[] => state.captures.ids;

export const selectCaptureEntities = (state: RootState): Record<string, Capture> => state.captures.entities;

/** Newest first. */
export const selectAllCaptures = createSelector([selectCaptureIds, selectCaptureEntities], listCaptures);

export function selectCaptureById(state: RootState, id: string): Capture | undefined {
  return state.captures.entities[id];
}

/** Omits IDs that have no record. Not memoized. */
export function selectCapturesByIds(state: RootState, ids: readonly string[]): Capture[] {
  return listCaptures(ids, state.captures.entities);
}

export function selectLatestCapture(state: RootState): Capture | undefined {
  return selectCapturesByIds(state, state.captures.ids.slice(0, 1))[0];
}
