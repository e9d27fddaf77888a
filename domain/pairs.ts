import type { Capture, CaptureTag, ComparePair } from "../types/records";
import { isNewer } from "./captureOrder";

export interface PairPhotos {
  before: Capture;
  after: Capture;
}

export const PAIR_SIDES: readonly CaptureTag[] = ["before", "after"];
export const UNTITLED_PAIR_LABEL = "Before and After";

export function getOppositeSide(side: CaptureTag): CaptureTag {
  return side === "before" ? "after" : "before";
}

export function isValidPair(first: Capture, second: Capture): boolean {
  return first.id !== second.id && first.kind === "photo" && second.kind === "photo";
}

/** Finds the pair of the two captures, whichever of them is its Before. */
export function findPair(
  pairs: readonly ComparePair[],
  firstId: string,
  secondId: string,
): ComparePair | undefined {
  return pairs.find(
    ({ beforeId, afterId }) =>
      (beforeId === firstId && afterId === secondId) || (beforeId === secondId && afterId === firstId),
  );
}

/** Finds the most recently created pair that has the capture. `pairs` is oldest first. */
export function findLatestPair(pairs: readonly ComparePair[], captureId: string): ComparePair | undefined {
  return pairs.filter(({ beforeId, afterId }) => beforeId === captureId || afterId === captureId).at(-1);
}

/** Returns the pairs whose two photos are both in `captures`. */
export function listContainedPairs(
  pairs: readonly ComparePair[],
  captures: readonly Capture[],
): ComparePair[] {
  const ids = new Set(captures.map(({ id }) => id));
  return pairs.filter(({ beforeId, afterId }) => ids.has(beforeId) && ids.has(afterId));
}

/** Counts the pairs that have exactly one of their photos in `captures`. */
export function countPartialPairs(pairs: readonly ComparePair[], captures: readonly Capture[]): number {
  const ids = new Set(captures.map(({ id }) => id));
  return pairs.filter(({ beforeId, afterId }) => ids.has(beforeId) !== ids.has(afterId)).length;
}

function getTagRank({ tag }: Capture): number {
  if (tag === null) return 0;
  return tag === "before" ? -1 : 1;
}

/** The tags decide which photo is the Before; if they do not differ, it is the earlier photo. */
export function orderPhotos(first: Capture, second: Capture): PairPhotos {
  const rankDifference = getTagRank(second) - getTagRank(first);
  const isInOrder = rankDifference === 0 ? isNewer(second, first) : rankDifference > 0;
  return isInOrder ? { before: first, after: second } : { before: second, after: first };
}

/** Omits the photos whose file is known to be missing. */
export function listAvailablePhotos(captures: readonly Capture[]): Capture[] {
  return captures.filter(({ kind, lastVerify }) => kind === "photo" && lastVerify !== "missing");
}

function findTagged(photos: readonly Capture[], tag: CaptureTag): Capture | undefined {
  return photos.find((photo) => photo.tag === tag);
}

/**
 * Suggests the photo to compare with `photo`, from `captures`, which is newest first and includes it. That is
 * the nearest earlier Before or later After, or else the newest photo for a Before and the oldest for an After.
 */
export function suggestCounterpart(photo: Capture, captures: readonly Capture[]): Capture | undefined {
  const index = captures.findIndex(({ id }) => id === photo.id);
  // Both lists start with the photo that is nearest in time.
  const laterPhotos = listAvailablePhotos(captures.slice(0, index)).reverse();
  const earlierPhotos = listAvailablePhotos(captures.slice(index + 1));
  const [newestPhoto, oldestPhoto] = [laterPhotos.at(-1), earlierPhotos.at(-1)];

  switch (photo.tag) {
    case "before":
      return findTagged([...laterPhotos, ...earlierPhotos], "after") ?? newestPhoto ?? earlierPhotos[0];
    case "after":
      return findTagged([...earlierPhotos, ...laterPhotos], "before") ?? oldestPhoto ?? laterPhotos[0];
    case null:
      return (
        findTagged(earlierPhotos, "before") ?? findTagged(laterPhotos, "after") ?? oldestPhoto ?? newestPhoto
      );
  }
}

/** Returns the photo to build a suggestion on: the newest After, else the newest Before, else the newest photo. */
export function suggestFirstPhoto(captures: readonly Capture[]): Capture | undefined {
  const photos = listAvailablePhotos(captures);
  return findTagged(photos, "after") ?? findTagged(photos, "before") ?? photos[0];
}
