import type { Report, ReportEntry } from "../../types/report";
import { formatLocation } from "../location";
import { formatDateTime, formatFullTimestamp, formatTime } from "../timestamps";
import { listFieldEntries } from "../workFields";
import {
  type Box,
  createColumn,
  createHeading,
  createLines,
  createRow,
  createText,
  splitIntoChunks,
  stackBoxes,
  wrapLines,
} from "./boxes";
import {
  createCaptionHead,
  FIGURE_GAP,
  createPicture,
  getHalfPageSize,
  renderBadge,
  renderCaptionText,
} from "./figures";
import type { Block } from "./pagination";
import type { Size } from "./paper";
import { TEXT_STYLES } from "./styleSheet";
import { measureWidthEm } from "./textWrapping";

const COLUMN_GAP = 16;
const LABEL_GAP = 8;
const ROW_GAP = 4;
const MIN_LABEL_WIDTH = 48;
const MAX_LABEL_WIDTH_RATIO = 0.4;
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
  const { fileName, detailsEditedAt } = entry.capture;
  return omitEmptyDetails([
    { label: "File", value: fileName },
    { label: "Details edited", value: detailsEditedAt && formatDateTime(detailsEditedAt, report.timeFormat) },
  ]);
}

function createDetailRows(details: readonly Detail[], width: number): Box[] {
  const labelWidths = details.map(
    ({ label }) => Math.ceil(measureWidthEm(label) * TEXT_STYLES.label.fontSize) + 1,
  );
  const labelWidth = Math.min(width * MAX_LABEL_WIDTH_RATIO, Math.max(MIN_LABEL_WIDTH, ...labelWidths));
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
  const noun = capture.kind === "video" ? "Video" : "Photo";
  const continuationHeading = createHeading(`${noun} ${number}, continued`, width);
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
  const halfPageHeight = getHalfPageSize(content).height;
  const bounds = { width: content.width * MAX_IMAGE_WIDTH_RATIO, height: halfPageHeight };
  const picture = createPicture(entry, bounds);
  const width = content.width - picture.width - COLUMN_GAP;
  const title = createEntryTitle(entry, report, width);
  const contextDetails = listContextDetails(entry, report);
  const fileDetails = listFileDetails(entry, report);

  function createPictureBlock(noteBoxes: readonly Box[], details: readonly Detail[]): Block {
    const table = stackBoxes(createDetailRows(details, width), ROW_GAP);
    const column = createColumn(stackBoxes([title, ...noteBoxes, table], 2 * ROW_GAP), width);
    return { ...createRow([picture, column], halfPageHeight), gapBefore: FIGURE_GAP };
  }

  const completeBlock = createPictureBlock(capture.note ? [createText(capture.note, "note", width)] : [], [
    ...contextDetails,
    ...listFieldEntries(capture),
    ...fileDetails,
  ]);
  const maxHeight = content.height - createHeading("", content.width).height;
  if (completeBlock.height <= maxHeight) return [completeBlock];

  const pictureBlock = createPictureBlock([], [...contextDetails, ...fileDetails]);
  return [{ ...pictureBlock, startsPage: true }, ...createFullWidthBlocks(entry, content.width)];
}
