import { getCompositeContent } from "../domain/composite";
import { findPair, isValidPair, type PairPhotos } from "../domain/pairs";
import { trimToNull } from "../domain/text";
import { createTimestamp } from "../domain/timestamps";
import { type CompositeFile, writeComposite } from "../services/compositeService";
import type { ComparePair } from "../types/records";
import type { TaskOptions } from "../types/tasks";
import { selectCaptureNames } from "./captureSelectors";
import { selectCaptureById, selectCapturesByIds } from "./capturesSlice";
import { pairSaved } from "./pairsSlice";
import { selectTimeFormat } from "./settingsSlice";
import type { AppThunk } from "./types";

interface PairInput {
  beforeId: string;
  afterId: string;
  /** If omitted, an existing pair keeps its title. */
  title?: string | null;
}

/**
 * Creates the pair, or updates the one that the two photos already form in either order. Returns null, and
 * saves nothing, unless the IDs are those of two different photos.
 */
export function savePair({ beforeId, afterId, title }: PairInput): AppThunk<ComparePair | null> {
  return (dispatch, getState, { device }) => {
    const [before, after] = selectCapturesByIds(getState(), [beforeId, afterId]);
    if (!before || !after || !isValidPair(before, after)) return null;

    const existingPair = findPair(getState().pairs, beforeId, afterId);
    const pair: ComparePair = {
      id: existingPair?.id ?? device.idGenerator.createId(),
      projectId: after.projectId,
      beforeId,
      afterId,
      title: title === undefined ? (existingPair?.title ?? null) : trimToNull(title),
      createdAt: existingPair?.createdAt ?? createTimestamp(device.clock),
    };
    dispatch(pairSaved(pair));
    return pair;
  };
}

/** Gives each pair the project of its After capture. */
export function syncPairProjects(): AppThunk {
  return (dispatch, getState) => {
    for (const pair of getState().pairs) {
      const afterCapture = selectCaptureById(getState(), pair.afterId);
      if (afterCapture && afterCapture.projectId !== pair.projectId) {
        dispatch(pairSaved({ ...pair, projectId: afterCapture.projectId }));
      }
    }
  };
}

/** Stages the composite for sharing or saving. Run `verifyCaptures` on both photos first. */
export function stageComposite(
  photos: PairPhotos,
  taskOptions: TaskOptions = {},
): AppThunk<Promise<CompositeFile | null>> {
  return (_dispatch, getState, { device }) => {
    const state = getState();
    const { projectName } = selectCaptureNames(state, photos.after);
    const title = findPair(state.pairs, photos.before.id, photos.after.id)?.title ?? null;
    const content = getCompositeContent(photos, projectName, title, selectTimeFormat(state));
    return writeComposite(device, photos, content, taskOptions);
  };
}
