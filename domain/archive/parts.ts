import type { ArchivePart, MeasuredCapture } from "../../types/archive";
import type { Capture } from "../../types/records";
import { sanitizeBaseName } from "../fileNames";
import { formatCompactDay } from "../timestamps";
import { listFieldEntries } from "../workFields";

/** jszip writes no ZIP64 records, so sizes and offsets must stay below 4 GiB. */
const MAX_PART_BYTES = 3_900_000_000;
/** jszip holds about 6 KB for each entry until its part is written, so this bounds an export's memory. */
const MAX_PART_CAPTURE_COUNT = 2_000;

/** The projects, presets and CSV header of a part. */
const PART_OVERHEAD_BYTES = 100_000;
/** A capture's ZIP headers, and its JSON object and CSV row without their typed text. */
const CAPTURE_OVERHEAD_BYTES = 4_000;
/** Up to 3 bytes of UTF-8 in each of the two manifests. */
const BYTES_PER_CHARACTER = 6;

/** Leaves room for the date, the part number and a clash suffix. */
const MAX_PROJECT_NAME_PREFIX_LENGTH = 70;

function estimateMetadataBytes(capture: Capture): number {
  const characterCount = listFieldEntries(capture).reduce(
    (total, { key, label, value }) => total + key.length + label.length + value.length,
    capture.note?.length ?? 0,
  );
  return CAPTURE_OVERHEAD_BYTES + characterCount * BYTES_PER_CHARACTER;
}

function hasCapacity(part: ArchivePart, itemBytes: number): boolean {
  return part.estimatedBytes + itemBytes <= MAX_PART_BYTES && part.items.length < MAX_PART_CAPTURE_COUNT;
}

/** Divides `items` into consecutive parts that each fit in a ZIP file. */
export function planParts(items: readonly MeasuredCapture[]): ArchivePart[] {
  const parts: ArchivePart[] = [];
  for (const item of items) {
    const itemBytes = item.fileSizeBytes + estimateMetadataBytes(item.capture);
    let part = parts[parts.length - 1];
    if (part === undefined || !hasCapacity(part, itemBytes)) {
      part = { items: [], estimatedBytes: PART_OVERHEAD_BYTES };
      parts.push(part);
    }
    part.items.push(item);
    part.estimatedBytes += itemBytes;
  }
  return parts;
}

export function sumEstimatedBytes(parts: readonly ArchivePart[]): number {
  return parts.reduce((total, { estimatedBytes }) => total + estimatedBytes, 0);
}

/** "Kitchen-Remodel_20270108.zip" or "Kitchen-Remodel_20270108_part1-of-2.zip" */
export function createPartFileName(
  projectName: string | null,
  day: string,
  partNumber: number,
  partCount: number,
): string {
  const prefix = sanitizeBaseName(projectName ?? "Captures").slice(0, MAX_PROJECT_NAME_PREFIX_LENGTH);
  const suffix = partCount > 1 ? `_part${partNumber}-of-${partCount}` : "";
  return `${prefix}_${formatCompactDay(day)}${suffix}.zip`;
}

/** Reads a name from `createPartFileName`, which may have a clash suffix. Any other name is part 1 of 1. */
export function parsePart(fileName: string): { partNumber: number; partCount: number } {
  const [, partNumber = 1, partCount = 1] = /_part(\d+)-of-(\d+)(?:_\d+)?\.zip$/.exec(fileName) ?? [];
  return { partNumber: Number(partNumber), partCount: Number(partCount) };
}
