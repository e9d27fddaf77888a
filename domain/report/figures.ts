import escapeHtml from "escape-html";

import { TAG_LABELS } from "../../constants/messages";
import type { CaptureTag } from "../../types/records";
import type { ReportEntry } from "../../types/report";
import { RECOVERED_LABEL, VERIFY_RESULT_LABELS } from "../integrity";
import { formatDuration } from "../text";
import {
  type Box,
  type Column,
  createColumn,
  createHeading,
  createImage,
  createRow,
  createSpacer,
  createText,
  stackBoxes,
} from "./boxes";
import type { Block } from "./pagination";
import type { Size } from "./paper";

export const FIGURE_GAP = 13;
const CAPTION_GAP = 5;
const CAPTION_HEIGHT = 15;
const MIN_CAPTION_WIDTH = 180;

const BADGE_LABELS = { ...TAG_LABELS, mismatch: VERIFY_RESULT_LABELS.mismatch };

export interface Figure {
  entry: ReportEntry;
  createCaption: (width: number) => Box;
}

/** Returns the size of which two fit on a page, even if each has its own heading. */
export function getHalfPageSize({ width, height }: Size): Size {
  return { width, height: Math.floor((height - FIGURE_GAP) / 2 - createHeading("", width).height) };
}

export function renderBadge(name: CaptureTag | "mismatch"): string {
  return `<span class="badge ${name}">${BADGE_LABELS[name]}</span>`;
}

export function overlayBadge(picture: Box, badgeHtml: string): Box {
  return { height: picture.height, html: `<div class="badged">${picture.html}${badgeHtml}</div>` };
}

/** Returns the capture's image scaled to fit inside `bounds`. A video's frame is labeled with its duration. */
export function createPicture({ capture, image }: ReportEntry, bounds: Size): Column {
  const picture = createImage(image, capture.fileName, bounds);
  if (capture.kind === "photo") return picture;
  const label = capture.durationMs === null ? "Video" : `Video ${formatDuration(capture.durationMs)}`;
  return createColumn(overlayBadge(picture, `<span class="badge video">${label}</span>`), picture.width);
}

export function renderCaptionText(text: string, styleName: "strong" | "value"): string {
  return `<span class="${styleName}">${escapeHtml(text)}</span>`;
}

/** Returns one line of `parts` (HTML), with the mismatch badge and the label of a recovered capture. */
export function createCaptionHead({ capture }: ReportEntry, parts: readonly string[], width: number): Box {
  const content = parts.join("") + (capture.lastVerify === "mismatch" ? renderBadge("mismatch") : "");
  const line = {
    height: CAPTION_HEIGHT,
    html: `<div class="caption" style="height:${CAPTION_HEIGHT}pt">${content}</div>`,
  };
  return capture.recovered ? stackBoxes([line, createText(RECOVERED_LABEL, "warning", width)], 2) : line;
}

/** Limited, so that the narrower cell of a row still has room for its caption. */
function getCellWeight({ entry: { image } }: Figure): number {
  return Math.min(4 / 3, Math.max(3 / 4, image.width / image.height));
}

/** Lays out one or two figures in at most `bounds`. A landscape photo gets the wider cell. */
export function createFigureRow(figures: readonly Figure[], bounds: Size): Block {
  const meanWeight = figures.reduce((sum, figure) => sum + getCellWeight(figure), 0) / figures.length;
  const captionHeight = Math.max(...figures.map((figure) => figure.createCaption(MIN_CAPTION_WIDTH).height));
  const maxImageHeight = bounds.height - CAPTION_GAP - captionHeight;
  const columns = figures.map((figure, index) => {
    const cellWidth = ((bounds.width - FIGURE_GAP) / 2) * (getCellWeight(figure) / meanWeight);
    const picture = createPicture(figure.entry, { width: cellWidth, height: maxImageHeight });
    const width = Math.max(picture.width, MIN_CAPTION_WIDTH);
    const body = stackBoxes([picture, createSpacer(CAPTION_GAP), figure.createCaption(width)]);
    return createColumn(createColumn(body, width, index === 0 ? "pushedRight" : ""), cellWidth);
  });
  return { ...createRow(columns), gapBefore: FIGURE_GAP };
}
