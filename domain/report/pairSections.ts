import type { CaptureTag } from "../../types/records";
import type { Report, ReportEntry } from "../../types/report";
import { UNTITLED_PAIR_LABEL } from "../pairs";
import { formatDateTime } from "../timestamps";
import { createHeading } from "./boxes";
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
  const takenAt = renderCaptionText(formatDateTime(entry.capture.takenAt, report.timeFormat), "value");
  return { entry, createCaption: (width) => createCaptionHead(entry, [renderBadge(tag), takenAt], width) };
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
