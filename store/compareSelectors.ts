import {
  findLatestPair,
  findPair,
  isValidPair,
  orderPhotos,
  suggestCounterpart,
  suggestFirstPhoto,
} from "../domain/pairs";
import type { Capture, CaptureTag, ComparePair } from "../types/records";
import { selectAllCaptures, selectCapturesByIds } from "./capturesSlice";
import { selectPairs } from "./pairsSlice";
import { selectProjectCaptures } from "./projectSelectors";
import type { RootState } from "./types";

/** The capture ID on each side, or null while none is chosen. */
export type PairSelection = Record<CaptureTag, string | null>;

interface CompareRequest {
  projectId?: string | null;
  beforeId?: string;
  afterId?: string;
  pairId?: string;
}

const EMPTY_SELECTION: PairSelection = { before: null, after: null };

/** Newest first; an undefined `projectId` selects the whole library. */
export function selectScopeCaptures(
  state: RootState,
  projectId: string | null | undefined,
): readonly Capture[] {
  return projectId === undefined ? selectAllCaptures(state) : selectProjectCaptures(state, projectId);
}

function toSelection({ beforeId, afterId }: ComparePair): PairSelection {
  return { before: beforeId, after: afterId };
}

function selectOrderedSelection(state: RootState, first: Capture, second: Capture): PairSelection {
  const savedPair = findPair(selectPairs(state), first.id, second.id);
  if (savedPair) return toSelection(savedPair);
  const { before, after } = orderPhotos(first, second);
  return { before: before.id, after: after.id };
}

function selectSuggestedSelection(state: RootState, photo: Capture): PairSelection {
  const savedPair = findLatestPair(selectPairs(state), photo.id);
  if (savedPair) return toSelection(savedPair);
  const counterpart = suggestCounterpart(photo, selectProjectCaptures(state, photo.projectId));
  if (counterpart) return selectOrderedSelection(state, photo, counterpart);
  return { ...EMPTY_SELECTION, [photo.tag ?? "before"]: photo.id };
}

/** Returns the photos that Compare opens with. Not memoized. */
export function selectInitialSelection(state: RootState, request: CompareRequest): PairSelection {
  if (request.pairId !== undefined) {
    const pair = selectPairs(state).find(({ id }) => id === request.pairId);
    return pair ? toSelection(pair) : EMPTY_SELECTION;
  }

  const requestedIds = [request.beforeId, request.afterId].filter((id) => id !== undefined);
  const [first, second] = selectCapturesByIds(state, requestedIds).filter(({ kind }) => kind === "photo");
  if (first && second && isValidPair(first, second)) return selectOrderedSelection(state, first, second);

  const photo = first ?? suggestFirstPhoto(selectScopeCaptures(state, request.projectId));
  return photo ? selectSuggestedSelection(state, photo) : EMPTY_SELECTION;
}

/**
 * Returns the captures to pick a replacement for `photo` from: the project of `oppositePhoto`, or the whole
 * library if the pair spans projects or that project has no other photo.
 */
export function selectPickerCaptures(
  state: RootState,
  photo: Capture | undefined,
  oppositePhoto: Capture | undefined,
): readonly Capture[] {
  if (!oppositePhoto || (photo && photo.projectId !== oppositePhoto.projectId))
    return selectAllCaptures(state);
  const projectCaptures = selectProjectCaptures(state, oppositePhoto.projectId);
  const hasCandidate = projectCaptures.some((capture) => isValidPair(capture, oppositePhoto));
  return hasCandidate ? projectCaptures : selectAllCaptures(state);
}
