import type { Report, ReportEntry } from "../../types/report";
import { formatDay, getDay } from "../timestamps";
import { createHeading, createText, splitIntoChunks, stackBoxes } from "./boxes";
import { createDetailBlocks, createEntryTitle } from "./captureDetails";
import { createFigureRow, type Figure, getHalfPageSize } from "./figures";
import type { Block, Section } from "./pagination";
import type { Size } from "./paper";

function createGridFigure(entry: ReportEntry, report: Report): Figure {
  const { capture, projectName } = entry;
  const texts = [projectName, capture.kind === "video" ? capture.fileName : null].filter(
    (text) => text !== null,
  );
  return {
    entry,
    createCaption: (width) =>
      stackBoxes([
        createEntryTitle(entry, report, width),
        ...texts.map((text) => createText(text, "label", width)),
      ]),
  };
}

function createDayBlocks(entries: readonly ReportEntry[], report: Report, content: Size): Block[] {
  if (report.options.hasDetails)
    return entries.flatMap((entry) => createDetailBlocks(entry, report, content));
  const figures = entries.map((entry) => createGridFigure(entry, report));
  return splitIntoChunks(figures, 2).map((rowFigures) =>
    createFigureRow(rowFigures, getHalfPageSize(content)),
  );
}

export function createDaySections(report: Report, content: Size): Section[] {
  const entriesByDay = new Map<string, ReportEntry[]>();
  for (const entry of report.entries) {
    const day = getDay(entry.capture.takenAt);
    entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
  }
  return [...entriesByDay].map(([day, entries]) => ({
    heading: createHeading(formatDay(day, `EEEE, ${report.timeFormat.dateFormat}`), content.width),
    blocks: createDayBlocks(entries, report, content),
  }));
}
