import type { CaptureTag } from "../../types/records";
import type { Report, ReportEntry } from "../../types/report";
import { UNTITLED_PAIR_LABEL } from "../pairs";
import { formatDateTime } from "../timestamps";
import { createHeading, createText, stackBoxes } from "./boxes";
import {
  createCaptionHead,
  createFigureRow,
  type Figure,
  getHalfPageSize,
  renderBadge,
  renderCaptionText,
} from "./figures";
import type { Section } from "./pagination";
import type { Size } from "./paper";

function createPairFigure(entry: ReportEntry, tag: CaptureTag, report: Report): Figure {
  const takenAt = formatDateTime(entry.capture.takenAt, report.timeFormat);
  const tagBadge = renderBadge(tag);
  return {
    entry,
    // The narrowest cell has no room for two badges and the time on one line.
    createCaption: (width) =>
      entry.capture.lastVerify === "mismatch"
        ? stackBoxes([createCaptionHead(entry, [tagBadge], width), createText(takenAt, "value", width)], 2)
        : createCaptionHead(entry, [tagBadge, renderCaptionText(takenAt, "value")], width),
  };
}

export function createPairSections(report: Report, content: Size): Section[] {
  // A single pair has its page to itself.
  const bounds = report.pairs.length === 1 ? { ...content, height: content.width } : getHalfPageSize(content);
  return report.pairs.map(({ title, before, after }) => {
    const figures = [createPairFigure(before, "before", report), createPairFigure(after, "after", report)];
    return {
      heading: createHeading(title ? `${UNTITLED_PAIR_LABEL}: ${title}` : UNTITLED_PAIR_LABEL, content.width),
      blocks: [createFigureRow(figures, bounds)],
    };
  });
}
