import type { CaptureTag } from "../../types/records";
import type { Report, ReportEntry } from "../../types/report";
import { formatDateTime } from "../timestamps";
import { createHeading } from "./boxes";
import { createCaptionHead, createFigureRow, type Figure, renderBadge, renderCaptionText } from "./figures";
import type { Section } from "./pagination";
import type { Size } from "./paper";

function createPairFigure(entry: ReportEntry, tag: CaptureTag, report: Report): Figure {
  const takenAt = renderCaptionText(formatDateTime(entry.capture.takenAt, report.timeFormat), "value");
  return { entry, createCaption: (width) => createCaptionHead(entry, [renderBadge(tag), takenAt], width) };
}

export function createPairSections(report: Report, content: Size): Section[] {
  return report.pairs.map(({ title, before, after }) => {
    const figures = [createPairFigure(before, "before", report), createPairFigure(after, "after", report)];
    return {
      heading: createHeading(title ? `Before and after: ${title}` : "Before and after", content.width),
      blocks: [createFigureRow(figures, content)],
    };
  });
}
