import type { Report } from "../../types/report";
import { formatMediaCounts } from "../sharing";
import { formatCount } from "../text";
import { formatDay, getDay } from "../timestamps";
import {
  type Box,
  createColumn,
  createCroppedImage,
  createLines,
  createRow,
  createRule,
  createSpacer,
  createText,
  splitIntoChunks,
  stackBoxes,
  wrapLines,
} from "./boxes";
import { overlayBadge, renderBadge } from "./figures";
import type { Size } from "./paper";

export const DEFAULT_REPORT_TITLE = "Photo report";

const DATE_WIDTH = 150;
const GAP = 18;
const MAX_LARGE_TITLE_LINE_COUNT = 2;
const MAX_PHOTO_HEIGHT_RATIO = 0.82;
const MIN_PHOTO_HEIGHT = 80;

export function getReportTitle({ title }: { title: string }): string {
  return title.trim() || DEFAULT_REPORT_TITLE;
}

function joinLines(text: string): string {
  return text.trim().replace(/\s*\n\s*/g, ", ");
}

function createTitleArea({ options, createdAt, timeFormat }: Report, width: number): Box {
  const date = formatDay(getDay(createdAt), timeFormat.dateFormat);
  const companyWidth = width - DATE_WIDTH - GAP;
  const dateText = stackBoxes([createSpacer(4), createLines([`${DEFAULT_REPORT_TITLE} · ${date}`], "label")]);
  const title = joinLines(getReportTitle(options));
  const isLong = wrapLines(title, "title", width).length > MAX_LARGE_TITLE_LINE_COUNT;
  return stackBoxes([
    createRow([
      createColumn(createText(joinLines(options.company), "heading", companyWidth), companyWidth),
      createColumn(dateText, DATE_WIDTH, "end"),
    ]),
    createSpacer(isLong ? GAP : 52),
    createText(title, isLong ? "longTitle" : "title", width, "h1"),
    createSpacer(12),
    createRule("brandRule", 3),
  ]);
}

function formatDayRange({ entries, timeFormat }: Report): string {
  const days = [...new Set(entries.map(({ capture }) => getDay(capture.takenAt)))];
  const endDays = days.filter((_, index) => index === 0 || index === days.length - 1);
  return endDays.map((day) => formatDay(day, timeFormat.dateFormat)).join(" –\n");
}

function formatContents({ entries, pairs }: Report): string {
  const mediaCounts = formatMediaCounts(entries.map(({ capture }) => capture));
  return pairs.length === 0
    ? mediaCounts
    : `${mediaCounts}\n${formatCount(pairs.length, "Before/After pair")}`;
}

function createFactGrid(report: Report, width: number): Box {
  const facts = [
    { label: "Client", value: joinLines(report.options.client) },
    { label: "Site", value: joinLines(report.options.site) },
    { label: "Prepared by", value: joinLines(report.options.preparedBy) },
    { label: "Dates", value: formatDayRange(report) },
    { label: "Contents", value: formatContents(report) },
  ].filter(({ value }) => value !== "");
  const columnCount = facts.length === 4 ? 4 : 3;
  const columnWidth = width / columnCount;
  const columns = facts.map(({ label, value }) => {
    const textWidth = columnWidth - 8;
    const fact = stackBoxes([createLines([label], "label"), createText(value, "strong", textWidth)]);
    return createColumn(createColumn(fact, textWidth), columnWidth);
  });
  const rows = splitIntoChunks(columns, columnCount).map((rowColumns) =>
    createColumn(createRow(rowColumns), rowColumns.length * columnWidth),
  );
  return stackBoxes(rows, 12);
}

/** The photo takes the height that the text leaves. */
export function createCoverPage(report: Report, { width, height }: Size): Box {
  const titleArea = createTitleArea(report, width);
  const factGrid = createFactGrid(report, width);
  const photoHeight = Math.min(
    width * MAX_PHOTO_HEIGHT_RATIO,
    height - titleArea.height - factGrid.height - 2 * GAP,
  );
  if (report.cover === null || photoHeight < MIN_PHOTO_HEIGHT) return stackBoxes([titleArea, factGrid], GAP);

  const { image, capture } = report.cover;
  const photo = createCroppedImage(image, capture.fileName, { width, height: photoHeight });
  const badge = capture.lastVerify === "mismatch" ? renderBadge("mismatch") : "";
  return stackBoxes([titleArea, overlayBadge(photo, badge), factGrid], GAP);
}
