import type { Capture } from "../types/records";
import type { PhotoVariant, ShareOptions } from "../types/sharing";
import { createUniqueFileName, getBaseName, resolveFileNameClash } from "./fileNames";
import { formatCount } from "./text";

/** A generous size for a JPEG of a detailed scene at the stamped copy's quality. */
const STAMPED_BYTES_PER_PIXEL = 0.5;

export function isSentStamped(capture: Capture, photoVariant: PhotoVariant): boolean {
  return capture.kind === "photo" && photoVariant === "stamped";
}

/**
 * Returns the name that recipients see: `fileName`, with `_stamped` for a stamped copy so that nobody checks
 * it against the original's hash. `takenNames` holds lowercase names.
 */
export function createStagedFileName(
  capture: Capture,
  photoVariant: PhotoVariant,
  takenNames: ReadonlySet<string>,
): string {
  const isTaken = (fileName: string): boolean => takenNames.has(fileName.toLowerCase());
  return isSentStamped(capture, photoVariant)
    ? createUniqueFileName(getBaseName(capture.fileName), "jpg", isTaken, "_stamped")
    : resolveFileNameClash(capture.fileName, isTaken);
}

/** Saving needs the space twice: for the staged files and for the media library's copies. */
export function estimateRequiredBytes(
  captures: readonly Capture[],
  { action, photoVariant }: ShareOptions,
): number {
  let stagedBytes = 0;
  for (const capture of captures) {
    stagedBytes += isSentStamped(capture, photoVariant)
      ? Math.max(capture.sizeBytes, capture.width * capture.height * STAMPED_BYTES_PER_PIXEL)
      : capture.sizeBytes;
  }
  return action === "save" ? 2 * stagedBytes : stagedBytes;
}

/** "1 photo", "3 videos" or "2 photos and 1 video" */
export function formatMediaCounts(files: readonly { mimeType: string }[]): string {
  const videoCount = files.filter(({ mimeType }) => mimeType.startsWith("video/")).length;
  const photoCount = files.length - videoCount;
  if (videoCount === 0) return formatCount(photoCount, "photo");
  if (photoCount === 0) return formatCount(videoCount, "video");
  return `${formatCount(photoCount, "photo")} and ${formatCount(videoCount, "video")}`;
}
