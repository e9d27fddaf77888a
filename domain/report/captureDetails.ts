import type { Report, ReportEntry } from "../../types/report";
import { formatLocation } from "../location";
import { formatDuration } from "../text";
import { formatDateTime, formatFullTimestamp, formatTime } from "../timestamps";
import { listFieldEntries } from "../workFields";
import {
  type Box,
  createColumn,
  createHeading,
  createImage,
  createLines,
  createRow,
  createText,
  splitIntoChunks,
  stackBoxes,
  wrapLines,
} from "./boxes";
import { createCaptionHead, FIGURE_GAP, getHalfPageHeight, renderBadge, renderCaptionText } from "./figures";
import type { Block } from "./pagination";
import type { Size } from "./paper";

const COLUMN_GAP = 16;
const LABEL_GAP = 6;
const ROW_GAP = 4;
const LABEL_WIDTH_RATIO = 0.27;
/** A landscape photo takes this much of the page's width, and its details get a narrower column. */
const MAX_IMAGE_WIDTH_RATIO = 0.6;
/** A long note may continue on the next page after each group of this many lines. */
const NOTE_CHUNK_LINE_COUNT = 4;

interface Detail {
  label: string;
  value: string;
}

/** "3 · 9:41 AM", with the capture's badges. */
export function createEntryTitle(entry: ReportEntry, report: Report, width: number): Box {
  const { takenAt, tag } = entry.capture;
  const title = renderCaptionText(`${entry.number} · ${formatTime(takenAt, report.timeFormat)}`, "strong");
  return createCaptionHead(entry, tag ? [title, renderBadge(tag)] : [title], width);
}

/** "Video, 0:24" */
export function formatVideoLabel({ capture: { durationMs } }: ReportEntry): string {
  return durationMs === null ? "Video" : `Video, ${formatDuration(durationMs)}`;
}

function omitEmptyDetails(details: readonly { label: string; value: string | null }[]): Detail[] {
  return details.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

function listContextDetails({ capture, projectName, presetName }: ReportEntry, report: Report): Detail[] {
  return omitEmptyDetails([
    { label: "Taken", value: formatFullTimestamp(capture.takenAt, report.timeFormat) },
    { label: "Location", value: report.hasLocation ? formatLocation(capture.location) : null },
    { label: "Project", value: projectName },
    { label: "Preset", value: presetName },
  ]);
}

function listFileDetails(entry: ReportEntry, report: Report): Detail[] {
  const { kind, fileName, detailsEditedAt } = entry.capture;
  return omitEmptyDetails([
    { label: "Type", value: kind === "video" ? formatVideoLabel(entry) : null },
    { label: "File", value: fileName },
    { label: "Details edited", value: detailsEditedAt && formatDateTime(detailsEditedAt, report.timeFormat) },
  ]);
}

function createDetailRows(details: readonly Detail[], width: number): Box[] {
  const labelWidth = width * LABEL_WIDTH_RATIO;
  const valueWidth = width - labelWidth - LABEL_GAP;
  return details.map(({ label, value }) =>
    createRow([
      createColumn(createText(label, "label", labelWidth), labelWidth),
      // A value's line breaks become spaces, so that a row always fits on one page.
      createColumn(createText(value.replace(/\s+/g, " "), "value", valueWidth), valueWidth),
    ]),
  );
}

function createFullWidthBlocks({ capture, number }: ReportEntry, width: number): Block[] {
  const continuationHeading = createHeading(`${number} · Details, continued`, width);
  const noteLines = capture.note ? wrapLines(capture.note, "note", width) : [];
  const noteBoxes = splitIntoChunks(noteLines, NOTE_CHUNK_LINE_COUNT).map((lines) =>
    createLines(lines, "note"),
  );
  const toBlocks = (boxes: Box[], gap: number): Block[] =>
    boxes.map((box, index) => ({ ...box, gapBefore: index === 0 ? FIGURE_GAP : gap, continuationHeading }));
  return [
    ...toBlocks(noteBoxes, 0),
    ...toBlocks(createDetailRows(listFieldEntries(capture), width), ROW_GAP),
  ];
}

/**
 * Lays out a capture with its details beside it, on half a page or as much more as they need. If they need
 * more than a page, the note and the work fields go below the picture and continue on further pages.
 */
export function createDetailBlocks(entry: ReportEntry, report: Report, content: Size): Block[] {
  const { capture } = entry;
  const halfPageHeight = getHalfPageHeight(content);
  const bounds = { width: content.width * MAX_IMAGE_WIDTH_RATIO, height: halfPageHeight };
  const picture = createImage(entry.image, capture.fileName, bounds);
  const width = content.width - picture.width - COLUMN_GAP;
  const title = createEntryTitle(entry, report, width);
  const contextRows = createDetailRows(listContextDetails(entry, report), width);
  const fileRows = createDetailRows(listFileDetails(entry, report), width);

  function createPictureBlock(boxes: readonly Box[]): Block {
    const details = createColumn(stackBoxes(boxes, 2 * ROW_GAP), width);
    return { ...createRow([picture, details], halfPageHeight), gapBefore: FIGURE_GAP };
  }

  const fieldRows = createDetailRows(listFieldEntries(capture), width);
  const completeBlock = createPictureBlock([
    title,
    ...(capture.note ? [createText(capture.note, "note", width)] : []),
    stackBoxes([...contextRows, ...fieldRows, ...fileRows], ROW_GAP),
  ]);
  if (completeBlock.height <= content.height - createHeading("", content.width).height)
    return [completeBlock];

  const pictureBlock = createPictureBlock([title, stackBoxes([...contextRows, ...fileRows], ROW_GAP)]);
  return [{ ...pictureBlock, startsPage: true }, ...createFullWidthBlocks(entry, content.width)];
}
