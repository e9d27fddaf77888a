/** As base64 this is 26 MB, which leaves 4 MB of a 30 MB document for the fonts and the text. */
export const IMAGE_BUDGET_BYTES = 19_500_000;

/** The cover photo is printed about four times as large as any other. */
export const COVER_SHARE_COUNT = 4;

export const MIN_IMAGE_SIDE_PX = 240;
const MAX_IMAGE_SIDE_PX = 1800;

/** A typical 4:3 JPEG with a longer side of n pixels takes this many bytes times n². */
const BYTES_PER_SQUARED_SIDE = 0.118;

const MAX_IMAGE_BYTES = 1_000_000;
const WORKING_SPACE_BYTES = 10_000_000;

/** Divides IMAGE_BUDGET_BYTES into shares. An image takes one share each time that the document embeds it. */
export class ImageBudget {
  private remainingBytes = IMAGE_BUDGET_BYTES;

  constructor(private remainingShareCount: number) {}

  /** Includes what earlier images left unused. */
  getShareBytes(): number {
    return Math.floor(this.remainingBytes / this.remainingShareCount);
  }

  spendShares(shareCount: number, bytesPerShare: number): void {
    this.remainingShareCount -= shareCount;
    this.remainingBytes -= shareCount * bytesPerShare;
  }
}

/** Returns the longer side at which a typical photo encodes to `maxBytes`. */
export function getImageSidePx(maxBytes: number): number {
  const sidePx = Math.round(Math.sqrt(Math.max(0, maxBytes) / BYTES_PER_SQUARED_SIDE));
  return Math.min(MAX_IMAGE_SIDE_PX, Math.max(MIN_IMAGE_SIDE_PX, sidePx));
}

/** Returns the free space that a report needs. A move may copy the PDF, so it counts twice. */
export function estimateReportBytes(captureCount: number): number {
  return WORKING_SPACE_BYTES + 2 * Math.min(IMAGE_BUDGET_BYTES, captureCount * MAX_IMAGE_BYTES);
}
