import { MAX_REPORT_HTML_BYTES } from "../../constants/limits";

/** The part of a document that is reserved for the fonts and the text. */
const TEXT_RESERVE_BYTES = 4_000_000;
const BASE64_EXPANSION = 4 / 3;

/** The cover photo is printed about four times as large as any other. */
export const COVER_SHARE_COUNT = 4;

export const MIN_IMAGE_SIDE_PX = 240;
const MAX_IMAGE_SIDE_PX = 1800;

/** A typical 4:3 JPEG with a longer side of n pixels takes this many bytes times n². */
const BYTES_PER_SQUARED_SIDE = 0.118;

const MAX_IMAGE_BYTES = 1_000_000;
const WORKING_SPACE_BYTES = 10_000_000;

/** Returns the total size of the JPEGs that fit in a document of `maxHtmlBytes`. */
export function getImageBudgetBytes(maxHtmlBytes: number): number {
  return Math.floor((maxHtmlBytes - TEXT_RESERVE_BYTES) / BASE64_EXPANSION);
}

/** Divides a byte budget into shares. An image takes one share each time that the document embeds it. */
export class ImageBudget {
  constructor(
    private remainingBytes: number,
    private remainingShareCount: number,
  ) {}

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
  return (
    WORKING_SPACE_BYTES +
    2 * Math.min(getImageBudgetBytes(MAX_REPORT_HTML_BYTES), captureCount * MAX_IMAGE_BYTES)
  );
}
