import type { Capture } from "../../types/records";
import type { Report } from "../../types/report";
import { HASH_SCOPE_NOTICE, INTEGRITY_DISCLAIMER, RECOVERED_LABEL, VERIFY_RESULT_LABELS } from "../integrity";
import { formatFullTimestamp } from "../timestamps";
import {
  type Box,
  createColumn,
  createHeading,
  createLines,
  createRow,
  createRule,
  createText,
  stackBoxes,
} from "./boxes";
import type { Block, Section } from "./pagination";
import type { Size } from "./paper";

const NUMBER_WIDTH = 24;
const RESULT_WIDTH = 120;
const ROW_GAP = 5;

function createIncludedResult({ lastVerify }: Capture): Box {
  return lastVerify === "mismatch"
    ? createLines([VERIFY_RESULT_LABELS.mismatch], "error")
    : createLines([VERIFY_RESULT_LABELS.match], "success");
}

function createSkippedResult({ lastVerify }: Capture): Box {
  return createLines(
    [lastVerify === "missing" ? "Skipped: file missing" : "Skipped: can’t be opened"],
    "warning",
  );
}

function createHashRow(capture: Capture, numberText: string, result: Box, width: number): Block {
  const { fileName, sha256, mismatchSha256, recovered } = capture;
  const textWidth = width - NUMBER_WIDTH - RESULT_WIDTH;
  const hashLines = mismatchSha256 ? [`Recorded: ${sha256}`, `Now:      ${mismatchSha256}`] : [sha256];
  const description = stackBoxes([
    createText(fileName, "value", textWidth),
    createLines(hashLines, "hash"),
    ...(recovered ? [createText(RECOVERED_LABEL, "warning", textWidth)] : []),
  ]);
  const row = createRow([
    createColumn(createLines([numberText], "label"), NUMBER_WIDTH),
    createColumn(description, textWidth),
    createColumn(result, RESULT_WIDTH, "end"),
  ]);
  return { ...stackBoxes([row, createRule("hairline", 0.75)], ROW_GAP), gapBefore: ROW_GAP };
}

function createNoticeBlock(report: Report, width: number): Block {
  const checkedAt = formatFullTimestamp(report.createdAt, report.timeFormat);
  const paragraphs = [
    `The pictures in this report are reduced copies. The originals were checked on ${checkedAt}.`,
    "Match means that a file had the fingerprint recorded for it. Mismatch means that the file has changed.",
    HASH_SCOPE_NOTICE,
    INTEGRITY_DISCLAIMER,
  ];
  const boxes = paragraphs.map((paragraph) => createText(paragraph, "label", width));
  return { ...stackBoxes(boxes, 2), gapBefore: 16 };
}

export function createHashSection(report: Report, { width }: Size): Section {
  return {
    heading: createHeading("Fingerprints of the originals (SHA-256)", width),
    blocks: [
      ...report.entries.map(({ capture, number }) =>
        createHashRow(capture, String(number), createIncludedResult(capture), width),
      ),
      ...report.skippedCaptures.map((capture) =>
        createHashRow(capture, "–", createSkippedResult(capture), width),
      ),
      createNoticeBlock(report, width),
    ],
  };
}
