import type { Middleware, UnknownAction } from "@reduxjs/toolkit";

import type { RecordCollection } from "../services/storage/recordCollection";
import type { Repository } from "../services/storage/repository";
import { tryOperation } from "../services/tasks";
import { capturesAdded, capturesRemoved, capturesUpdated } from "./capturesSlice";
import { capturesLoaded, smallCollectionsLoaded } from "./loadActions";
import { writeFailed } from "./sessionSlice";
import type { ThunkContext } from "./thunkContext";
import type { AppDispatch, AppThunk, RootState } from "./types";

/** Resolves with whether every change so far is stored. A failure keeps the state; the next change retries. */
export function flushChanges(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repository }) => {
    const isStored = await tryOperation(repository.flush());
    if (!isStored) dispatch(writeFailed());
    return isStored;
  };
}

function stageDifference<Item extends { id: string }>(
  collection: RecordCollection<Item>,
  previousRecords: readonly Item[],
  records: readonly Item[],
): void {
  if (records === previousRecords) return;
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  for (const record of records) {
    if (previousById.get(record.id) !== record) collection.put(record);
    previousById.delete(record.id);
  }
  for (const removedId of previousById.keys()) collection.remove(removedId);
}

function stageChanges(
  repository: Repository,
  previous: RootState,
  state: RootState,
  action: UnknownAction,
): void {
  if (state.settings !== previous.settings) repository.settings.put({ ...state.settings, id: "settings" });
  stageDifference(repository.projects, previous.projects, state.projects);
  stageDifference(repository.presets, previous.presets, state.presets);
  stageDifference(repository.retiredSeqs, previous.retiredSeqs, state.retiredSeqs);
  stageDifference(repository.pairs, previous.pairs, state.pairs);
  stageDifference(repository.exportJobs, previous.exportJobs, state.exportJobs);

  // Captures are too many to compare, so their changes are read from the action.
  if (capturesAdded.match(action) || capturesUpdated.match(action)) {
    for (const capture of action.payload) repository.captures.put(capture);
  } else if (capturesRemoved.match(action)) {
    for (const id of action.payload) repository.captures.remove(id);
  }
}

function hasStoredChange(previous: RootState, state: RootState): boolean {
  const sliceNames = Object.keys(state) as (keyof RootState)[];
  return sliceNames.some((name) => name !== "session" && state[name] !== previous[name]);
}

/** Writes every change of the state to the repository. */
export function createPersistenceMiddleware({
  repository,
  launch,
}: ThunkContext): Middleware<object, RootState, AppDispatch> {
  return (store) => (next) => (action) => {
    const previous = store.getState();
    const result = next(action);
    const state = store.getState();

    const isLoadAction = smallCollectionsLoaded.match(action) || capturesLoaded.match(action);
    if (launch.hasSmallCollections && !isLoadAction && hasStoredChange(previous, state)) {
      stageChanges(repository, previous, state, action as UnknownAction);
      void store.dispatch(flushChanges());
    }
    return result;
  };
}
