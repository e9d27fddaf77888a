import type { SkCanvas, SkParagraph } from "@shopify/react-native-skia";

import { colors } from "../constants/theme";
import type { StampClock, StampContent } from "../domain/stamp";
import { getStampMetrics, type StampMetrics, type StampTextRole } from "../domain/stampMetrics";
import type { PixelSize } from "../types/media";
import { createFillPaint, layOutParagraph, type SkiaScope } from "./skiaService";

/** A paragraph and its position relative to the top left of the panel's content. */
interface PositionedParagraph {
  paragraph: SkParagraph;
  x: number;
  y: number;
}

/** Draws the stamp at the bottom left of a photo of `photoSize` whose top left is the canvas's origin. */
export function drawStamp(
  scope: SkiaScope,
  canvas: SkCanvas,
  content: StampContent,
  photoSize: PixelSize,
): void {
  const { skia } = scope;
  const metrics = getStampMetrics(photoSize);
  const paragraphs = content.clock === null ? [] : layOutClock(scope, metrics, content.clock);
  const clockHeight = content.clock === null ? 0 : metrics.getTextStyle("time").lineHeight;
  const hasRule = content.clock !== null && content.lines.length > 0;

  let contentHeight = hasRule ? clockHeight + metrics.ruleHeight + 2 * metrics.ruleGap : clockHeight;
  for (const line of content.lines) {
    const paragraph = layOutText(scope, metrics, line.text, line.role, line.maxLineCount);
    paragraphs.push({ paragraph, x: 0, y: contentHeight });
    contentHeight += paragraph.getHeight();
  }
  const contentWidth = Math.max(...paragraphs.map(({ paragraph, x }) => x + paragraph.getLongestLine()));

  const panelHeight = contentHeight + 2 * metrics.paddingY;
  const panelTop = photoSize.height - metrics.margin - panelHeight;
  const panel = skia.XYWHRect(metrics.margin, panelTop, contentWidth + 2 * metrics.paddingX, panelHeight);
  canvas.drawRRect(
    skia.RRectXY(panel, metrics.cornerRadius, metrics.cornerRadius),
    createFillPaint(scope, colors.darkOverlay),
  );

  const left = metrics.margin + metrics.paddingX;
  const top = panelTop + metrics.paddingY;
  if (hasRule) {
    const rule = skia.XYWHRect(left, top + clockHeight + metrics.ruleGap, contentWidth, metrics.ruleHeight);
    canvas.drawRect(rule, createFillPaint(scope, colors.accentOnDark));
  }
  for (const { paragraph, x, y } of paragraphs) paragraph.paint(canvas, left + x, top + y);
}

/** The time and "AM" or "PM" share a baseline; the date above the UTC offset is centered beside them. */
function layOutClock(scope: SkiaScope, metrics: StampMetrics, clock: StampClock): PositionedParagraph[] {
  const time = layOutText(scope, metrics, clock.time, "time", 1);
  const paragraphs = [{ paragraph: time, x: 0, y: 0 }];
  let timeRight = time.getLongestLine();

  if (clock.period !== null) {
    const period = layOutText(scope, metrics, clock.period, "period", 1);
    const x = timeRight + metrics.periodGap;
    paragraphs.push({ paragraph: period, x, y: getBaseline(time) - getBaseline(period) });
    timeRight = x + period.getLongestLine();
  }

  const date = layOutText(scope, metrics, clock.date, "date", 1);
  const utcOffset = layOutText(scope, metrics, clock.utcOffset, "utcOffset", 1);
  const dateLeft = timeRight + metrics.dateGap;
  const dateTop = (time.getHeight() - date.getHeight() - utcOffset.getHeight()) / 2;
  return [
    ...paragraphs,
    { paragraph: date, x: dateLeft, y: dateTop },
    { paragraph: utcOffset, x: dateLeft, y: dateTop + date.getHeight() },
  ];
}

function layOutText(
  scope: SkiaScope,
  metrics: StampMetrics,
  text: string,
  role: StampTextRole,
  maxLineCount: number,
): SkParagraph {
  return layOutParagraph(scope, text, metrics.getTextStyle(role), metrics.maxContentWidth, maxLineCount);
}

function getBaseline(paragraph: SkParagraph): number {
  return paragraph.getLineMetrics()[0]?.baseline ?? 0;
}
