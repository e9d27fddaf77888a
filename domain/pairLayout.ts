import type { PixelSize } from "../types/media";
import type { CaptureTag } from "../types/records";

export interface Rect extends PixelSize {
  x: number;
  y: number;
}

export interface PairLayout extends Record<CaptureTag, Rect> {
  size: PixelSize;
}

/** The camera's portrait shape, for a photo that is absent or whose dimensions are unknown. */
const DEFAULT_ASPECT_RATIO = 3 / 4;
/** A row reads more naturally as Before and After, so a column is used only if it is this much larger. */
const MIN_COLUMN_AREA_GAIN = 1.25;
/** A slider that is at least this wide takes the full width, since a slight crop looks better than thin margins. */
const MIN_FULL_WIDTH_FRACTION = 0.94;

function getAspectRatio(size: PixelSize | undefined): number {
  return size && size.width > 0 && size.height > 0 ? size.width / size.height : DEFAULT_ASPECT_RATIO;
}

export function isMixedOrientation(before: PixelSize, after: PixelSize): boolean {
  return getAspectRatio(before) > 1 !== getAspectRatio(after) > 1;
}

function layOutRow(beforeRatio: number, afterRatio: number, bounds: PixelSize, gap: number): PairLayout {
  const height = Math.floor(Math.min(bounds.height, (bounds.width - gap) / (beforeRatio + afterRatio)));
  const before = { x: 0, y: 0, width: Math.floor(height * beforeRatio), height };
  const after = { x: before.width + gap, y: 0, width: Math.floor(height * afterRatio), height };
  return { before, after, size: { width: after.x + after.width, height } };
}

function transposeSize({ width, height }: PixelSize): PixelSize {
  return { width: height, height: width };
}

function transposeRect(rect: Rect): Rect {
  return { x: rect.y, y: rect.x, ...transposeSize(rect) };
}

function layOutColumn(beforeRatio: number, afterRatio: number, bounds: PixelSize, gap: number): PairLayout {
  const { before, after, size } = layOutRow(1 / beforeRatio, 1 / afterRatio, transposeSize(bounds), gap);
  return { before: transposeRect(before), after: transposeRect(after), size: transposeSize(size) };
}

function getArea({ size }: PairLayout): number {
  return size.width * size.height;
}

/** Fits both photos into `bounds` without cropping: in a row at one height, or in a column at one width. */
export function layOutPair(
  photoSizes: Record<CaptureTag, PixelSize | undefined>,
  bounds: PixelSize,
  gap: number,
): PairLayout {
  const beforeRatio = getAspectRatio(photoSizes.before);
  const afterRatio = getAspectRatio(photoSizes.after);
  const row = layOutRow(beforeRatio, afterRatio, bounds, gap);
  const column = layOutColumn(beforeRatio, afterRatio, bounds, gap);
  return getArea(column) > getArea(row) * MIN_COLUMN_AREA_GAIN ? column : row;
}

/** Returns the slider's size within `bounds`. Photos of different shapes are cropped to it by equal amounts. */
export function getSliderSize(before: PixelSize, after: PixelSize, bounds: PixelSize): PixelSize {
  const aspectRatio = Math.sqrt(getAspectRatio(before) * getAspectRatio(after));
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const isNearlyFullWidth = width >= bounds.width * MIN_FULL_WIDTH_FRACTION;
  return {
    width: Math.round(isNearlyFullWidth ? bounds.width : width),
    height: Math.round(width / aspectRatio),
  };
}

/** Returns the smallest size with the photo's shape that covers `frameSize`. */
export function getCoverSize(photoSize: PixelSize, frameSize: PixelSize): PixelSize {
  const aspectRatio = getAspectRatio(photoSize);
  const width = Math.max(frameSize.width, frameSize.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
