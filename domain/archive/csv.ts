import { unparse } from "papaparse";

import type { ArchiveContext } from "../../types/archive";
import type { Capture } from "../../types/records";
import { VERIFY_RESULT_LABELS } from "../integrity";
import { normalizeName } from "../text";
import { getDay, getTimeOfDay } from "../timestamps";
import { listFieldEntries } from "../workFields";
import { generateRecordBatches, type ArchiveRecord } from "./records";

type Cell = string | number | null | undefined;
type Column = readonly [heading: string, getCell: (record: ArchiveRecord) => Cell];

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_ENDING = "\r\n";

/** The form in which a number field is stored. Digits with a leading or trailing zero, such as "007", are text. */
const STORED_NUMBER = /^-?(0|[1-9]\d*)(\.\d*[1-9])?$/;
/** papaparse's default pattern would escape a negative number, and miss a formula that has a line break. */
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@＝＋－＠\t\r\n]/;

const DETAIL_COLUMNS: readonly Column[] = [
  ["File name", (record) => record.fileName],
  ["Type", (record) => record.kind],
  ["Date", (record) => getDay(record.takenAt)],
  ["Time", (record) => getTimeOfDay(record.takenAt)],
  ["Taken at", (record) => record.takenAt],
  ["Project", (record) => record.projectName],
  ["Preset", (record) => record.presetName],
  ["Tag", (record) => record.tag],
  ["Note", (record) => record.note],
];

const TECHNICAL_COLUMNS: readonly Column[] = [
  ["Latitude", (record) => record.location?.lat],
  ["Longitude", (record) => record.location?.lon],
  ["Accuracy (m)", (record) => record.location?.accuracyM],
  ["Altitude (m)", (record) => record.location?.altitudeM],
  ["Width (px)", (record) => record.width],
  ["Height (px)", (record) => record.height],
  ["Duration (s)", (record) => (record.durationMs === null ? null : record.durationMs / 1000)],
  ["Size (bytes)", (record) => record.sizeBytes],
  ["SHA-256", (record) => record.sha256],
  ["SHA-256 recorded at", (record) => record.hashRecordedAt],
  ["Check result", (record) => record.lastVerify && VERIFY_RESULT_LABELS[record.lastVerify]],
  ["Checked at", (record) => record.lastVerifiedAt],
  ["SHA-256 of changed file", (record) => record.mismatchSha256],
  ["Recovered", (record) => record.recoveredLabel],
  ["Details edited at", (record) => record.detailsEditedAt],
  ["Capture ID", (record) => record.id],
];

/** The projects' fields under their current labels, then the fields that only captures carry. */
function collectFieldLabels(captures: readonly Capture[], { projects }: ArchiveContext): Map<string, string> {
  const labelsByKey = new Map<string, string>();
  for (const fields of [...projects.map(({ workFields }) => workFields), ...captures.map(listFieldEntries)]) {
    for (const { key, label } of fields) {
      if (!labelsByKey.has(key)) labelsByKey.set(key, label);
    }
  }
  return labelsByKey;
}

function listColumns(captures: readonly Capture[], context: ArchiveContext): Column[] {
  const takenHeadings = new Set(
    [...DETAIL_COLUMNS, ...TECHNICAL_COLUMNS].map(([heading]) => normalizeName(heading)),
  );
  const fieldColumns = [...collectFieldLabels(captures, context)].map(([key, label]): Column => {
    let heading = label;
    for (let suffix = 2; takenHeadings.has(normalizeName(heading)); suffix += 1) {
      heading = `${label} (${suffix})`;
    }
    takenHeadings.add(normalizeName(heading));
    return [heading, (record) => record.fieldValues[key]];
  });
  return [...DETAIL_COLUMNS, ...fieldColumns, ...TECHNICAL_COLUMNS];
}

function formatRows(rows: Cell[][]): string {
  const isText = (cell: Cell): boolean => typeof cell === "string" && !STORED_NUMBER.test(cell);
  return unparse(rows, { newline: LINE_ENDING, quotes: isText, escapeFormulae: FORMULA }) + LINE_ENDING;
}

/** Yields the text of captures.csv: one row for each capture, skipped ones included. */
export function* generateCsv(captures: readonly Capture[], context: ArchiveContext): Generator<string> {
  const columns = listColumns(captures, context);
  yield BYTE_ORDER_MARK + formatRows([columns.map(([heading]) => heading)]);
  for (const records of generateRecordBatches(captures, context)) {
    yield formatRows(records.map((record) => columns.map(([, getCell]) => getCell(record))));
  }
}
