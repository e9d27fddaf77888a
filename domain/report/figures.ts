import escapeHtml from "escape-html";

import type { CaptureTag } from "../../types/records";
import type { ReportEntry } from "../../types/report";
import { RECOVERED_LABEL, VERIFY_RESULT_LABELS } from "../integrity";
import {
  type Box,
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

const BADGE_LABELS = { before: "Before", after: "After", mismatch: VERIFY_RESULT_LABELS.mismatch };

export interface Figure {
  entry: ReportEntry;
  createCaption: (width: number) => Box;
}

/** Returns the height of which two fit on a page, even if each has its own heading. */
export function getHalfPageHeight(content: Size): number {
  return Math.floor((content.height - FIGURE_GAP) / 2 - createHeading("", content.width).height);
}

export function renderBadge(name: CaptureTag | "mismatch"): string {
  return `<span class="badge ${name}">${BADGE_LABELS[name]}</span>`;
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

/** Lays out one or two figures. A landscape photo gets the wider cell, so both are equally tall. */
export function createFigureRow(figures: readonly Figure[], content: Size): Block {
  const meanWeight = figures.reduce((sum, figure) => sum + getCellWeight(figure), 0) / figures.length;
  const maxImageHeight = getHalfPageHeight(content) - CAPTION_GAP - CAPTION_HEIGHT;
  const columns = figures.map((figure) => {
    const { image, capture } = figure.entry;
    const cellWidth = ((content.width - FIGURE_GAP) / 2) * (getCellWeight(figure) / meanWeight);
    const picture = createImage(image, capture.fileName, { width: cellWidth, height: maxImageHeight });
    const width = Math.max(picture.width, MIN_CAPTION_WIDTH);
    const body = stackBoxes([picture, createSpacer(CAPTION_GAP), figure.createCaption(width)]);
    return createColumn(createColumn(body, width, "centered"), cellWidth);
  });
  return { ...createRow(columns), gapBefore: FIGURE_GAP };
}
