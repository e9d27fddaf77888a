import {
  type DeletionTarget,
  removeCaptureFiles,
  removeDeletionMark,
  writeDeletionMark,
} from "../services/deletionService";
import { runForEach, tryOperation } from "../services/tasks";
import type { TaskOptions } from "../types/tasks";
import { capturesRemoved, selectCapturesByIds } from "./capturesSlice";
import { flushChanges } from "./persistence";
import { seqsRetired } from "./retiredSeqsSlice";
import type { AppThunk } from "./types";

export interface DeleteOutcome {
  deletedIds: string[];
  /** Captures that could not be marked for deletion and are unchanged. */
  failedIds: string[];
}

/**
 * Removes the records of marked captures and then their marks. A mark stays, for the next launch to complete,
 * unless the capture is in `idsWithoutFiles` and the removal of its record is stored.
 */
function removeRecordsAndMarks(ids: string[], idsWithoutFiles: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, nameIndex }) => {
    if (ids.length === 0) return;
    const captures = selectCapturesByIds(getState(), ids);
    for (const { fileName } of captures) nameIndex.releaseFileName(fileName);
    dispatch(seqsRetired(captures));
    dispatch(capturesRemoved(ids));

    if (!(await dispatch(flushChanges()))) return;
    await runForEach(device.clock, idsWithoutFiles, {}, async (id) => {
      await tryOperation(removeDeletionMark(device, id));
    });
  };
}

/** Deletes the captures, their files and their pairs. If cancelled, the captures not yet reached are kept. */
export function deleteCaptures(
  ids: readonly string[],
  options: TaskOptions = {},
): AppThunk<Promise<DeleteOutcome>> {
  return async (dispatch, getState, { device }) => {
    const outcome: DeleteOutcome = { deletedIds: [], failedIds: [] };
    const idsWithoutFiles: string[] = [];
    await runForEach(device.clock, selectCapturesByIds(getState(), ids), options, async (capture) => {
      const isMarked = await tryOperation(writeDeletionMark(device, capture.id));
      (isMarked ? outcome.deletedIds : outcome.failedIds).push(capture.id);
      if (isMarked && (await tryOperation(removeCaptureFiles(device, capture))))
        idsWithoutFiles.push(capture.id);
    });
    await dispatch(removeRecordsAndMarks(outcome.deletedIds, idsWithoutFiles));
    return outcome;
  };
}

/** Completes the deletes that an earlier launch marked. */
export function completeMarkedDeletes(targets: readonly DeletionTarget[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const idsWithoutFiles: string[] = [];
    await runForEach(device.clock, targets, {}, async (target) => {
      if (await tryOperation(removeCaptureFiles(device, target))) idsWithoutFiles.push(target.id);
    });
    const ids = targets.map(({ id }) => id);
    await dispatch(removeRecordsAndMarks(ids, idsWithoutFiles));
  };
}
