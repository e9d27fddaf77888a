import type { FilterMode, MipmapMode, SkCanvas, SkImage } from "@shopify/react-native-skia";

import { TAG_LABELS } from "../constants/messages";
import { colors } from "../constants/theme";
import type { CompositeContent } from "../domain/composite";
import { layOutPair, type Rect } from "../domain/pairLayout";
import { PAIR_SIDES } from "../domain/pairs";
import { getStampMetrics } from "../domain/stampMetrics";
import type { PixelSize } from "../types/media";
import type { CaptureTag } from "../types/records";
import { createFillPaint, layOutParagraph, renderJpeg, type SkiaScope } from "./skiaService";
import { drawStamp } from "./stampDrawing";

const PHOTO_BOUNDS = { width: 3000, height: 3000 };
const PHOTO_GAP = 16;
const JPEG_QUALITY = 0.9;
const HEADING_STYLE = {
  fontName: "semiBold",
  fontSize: 72,
  lineHeight: 96,
  color: colors.textOnDark,
} as const;
const HEADING_PADDING = 44;
const MAX_HEADING_LINE_COUNT = 2;
/** `FilterMode.Linear` and `MipmapMode.None`. Importing the enums' values would load the native module. */
const LINEAR_FILTER: FilterMode = 1;
const NO_MIPMAP: MipmapMode = 0;

const LABEL_COLORS: Record<CaptureTag, { background: string; foreground: string }> = {
  before: { background: colors.surface, foreground: colors.heading },
  after: { background: colors.primary, foreground: colors.textOnDark },
};

function getImageSize(image: SkImage): PixelSize {
  return { width: image.width(), height: image.height() };
}

function drawPhoto({ skia }: SkiaScope, canvas: SkCanvas, image: SkImage, rect: Rect): void {
  const source = skia.XYWHRect(0, 0, image.width(), image.height());
  const destination = skia.XYWHRect(0, 0, rect.width, rect.height);
  canvas.drawImageRectOptions(image, source, destination, LINEAR_FILTER, NO_MIPMAP);
}

function drawLabel(scope: SkiaScope, canvas: SkCanvas, side: CaptureTag, photoSize: PixelSize): void {
  const { skia } = scope;
  const { background, foreground } = LABEL_COLORS[side];
  const { margin, paddingX, ruleGap, cornerRadius, maxContentWidth, getTextStyle } =
    getStampMetrics(photoSize);
  const style = { ...getTextStyle("date"), color: foreground };
  const text = layOutParagraph(scope, TAG_LABELS[side], style, maxContentWidth, 1);
  const panel = skia.XYWHRect(
    margin,
    margin,
    text.getLongestLine() + 2 * paddingX,
    text.getHeight() + 2 * ruleGap,
  );
  canvas.drawRRect(skia.RRectXY(panel, cornerRadius, cornerRadius), createFillPaint(scope, background));
  text.paint(canvas, margin + paddingX, margin + ruleGap);
}

/** Returns a JPEG of both photos, uncropped, each with its label and stamp, under the heading. */
export function renderComposite(
  scope: SkiaScope,
  images: Record<CaptureTag, SkImage>,
  { heading, stamps }: CompositeContent,
): { bytes: Uint8Array; size: PixelSize } {
  const { skia } = scope;
  const photoSizes = { before: getImageSize(images.before), after: getImageSize(images.after) };
  const layout = layOutPair(photoSizes, PHOTO_BOUNDS, PHOTO_GAP);
  const { width } = layout.size;
  const headingText =
    heading === ""
      ? null
      : layOutParagraph(scope, heading, HEADING_STYLE, width - 2 * HEADING_PADDING, MAX_HEADING_LINE_COUNT);
  const headingHeight = headingText === null ? 0 : Math.ceil(headingText.getHeight()) + 2 * HEADING_PADDING;
  const size = { width, height: headingHeight + layout.size.height };
  // A stamp scales with the photo's shorter side; one value gives a mixed pair equal text sizes.
  const shortestSide = Math.min(...PAIR_SIDES.flatMap((side) => [layout[side].width, layout[side].height]));

  const bytes = renderJpeg(scope, size, JPEG_QUALITY, (canvas) => {
    canvas.clear(skia.Color(colors.surface));
    canvas.drawRect(skia.XYWHRect(0, 0, width, headingHeight), createFillPaint(scope, colors.heading));
    headingText?.paint(canvas, HEADING_PADDING, HEADING_PADDING);
    for (const side of PAIR_SIDES) {
      const rect = layout[side];
      const stamp = stamps[side];
      const stampArea = { width: shortestSide, height: rect.height };
      canvas.save();
      canvas.translate(rect.x, headingHeight + rect.y);
      drawPhoto(scope, canvas, images[side], rect);
      drawLabel(scope, canvas, side, stampArea);
      if (stamp !== null) drawStamp(scope, canvas, stamp, stampArea);
      canvas.restore();
    }
  });
  return { bytes, size };
}
