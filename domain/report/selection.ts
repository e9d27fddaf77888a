import type { Capture, ComparePair } from "../../types/records";
import { sortNewestFirst } from "../captureOrder";
import { listAvailablePhotos } from "../pairs";
import { getDay } from "../timestamps";

/** Orders by day, then by instant, oldest first. The two orders differ after a change of time zone. */
export function sortForReport(captures: readonly Capture[]): Capture[] {
  return sortNewestFirst(captures)
    .reverse()
    .sort((a, b) => getDay(a.takenAt).localeCompare(getDay(b.takenAt)));
}

/** Returns the photo with `coverCaptureId`, or else the newest After photo, or else the newest photo. */
export function chooseCoverCapture(
  captures: readonly Capture[],
  coverCaptureId: string | null,
): Capture | null {
  const photos = listAvailablePhotos(captures);
  const chosenPhoto = photos.find(({ id }) => id === coverCaptureId);
  if (chosenPhoto) return chosenPhoto;
  const afterPhotos = photos.filter(({ tag }) => tag === "after");
  // Comparing the strings avoids parsing a date for each capture of a large selection.
  return (afterPhotos.length > 0 ? afterPhotos : photos).reduce<Capture | null>(
    (newest, photo) => (newest === null || photo.takenAt > newest.takenAt ? photo : newest),
    null,
  );
}

/** Returns the photos that are tagged Before or After and belong to none of `pairs`. */
export function listUnpairedPhotos(pairs: readonly ComparePair[], captures: readonly Capture[]): Capture[] {
  const pairedIds = new Set(pairs.flatMap(({ beforeId, afterId }) => [beforeId, afterId]));
  return captures.filter(({ id, kind, tag }) => kind === "photo" && tag !== null && !pairedIds.has(id));
}
