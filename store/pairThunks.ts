import { findPair, isValidPair } from "../domain/pairs";
import { trimToNull } from "../domain/text";
import { createTimestamp } from "../domain/timestamps";
import type { ComparePair } from "../types/records";
import { selectCapturesByIds } from "./capturesSlice";
import { pairSaved } from "./pairsSlice";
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
