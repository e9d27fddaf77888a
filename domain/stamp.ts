import type { CaptureDraft, OriginalFile, StampField } from "../types/records";
import { getShortHash, RECOVERED_LABEL } from "./integrity";
import { formatLocation } from "./location";
import type { StampTextRole } from "./stampMetrics";
import {
  formatDay,
  formatUtcOffset,
  getDay,
  getTimeParts,
  type TimeFormat,
  type TimeParts,
} from "./timestamps";
import { listFieldEntries } from "./workFields";

/** A capture, or a draft, which has no hash yet. */
export type StampSubject = Pick<
  CaptureDraft,
  "takenAt" | "location" | "fieldValues" | "fieldLabels" | "note"
> &
  Partial<Pick<OriginalFile, "sha256" | "recovered">>;

export interface StampNames {
  projectName: string | null;
  presetName: string | null;
}

export interface StampClock extends TimeParts {
  date: string;
  utcOffset: string;
}

interface StampLine {
  text: string;
  role: StampTextRole;
  /** Longer text ends in an ellipsis. The sum over all lines keeps the panel inside the photo. */
  maxLineCount: number;
}

export interface StampContent {
  clock: StampClock | null;
  lines: StampLine[];
}

const PENDING_HASH = "••••••••";

/** Returns what the stamp shows, live or burned in, or null if `fields` leaves nothing to show. */
export function getStampContent(
  subject: StampSubject,
  names: StampNames,
  fields: readonly StampField[],
  timeFormat: TimeFormat,
): StampContent | null {
  const lines: StampLine[] = [];
  function addLine(text: string | null, role: StampTextRole, maxLineCount: number): void {
    const collapsedText = text?.replace(/\s+/g, " ").trim();
    if (collapsedText) lines.push({ text: collapsedText, role, maxLineCount });
  }

  const hasClock = fields.includes("dateTime");
  const hasHash = fields.includes("hash");
  if (fields.includes("project")) addLine(names.projectName, "title", 2);
  if (fields.includes("location")) addLine(formatLocation(subject.location), "detail", 1);
  if (fields.includes("preset")) addLine(names.presetName, "detail", 2);
  if (fields.includes("workFields")) addLine(formatWorkFields(subject), "detail", 4);
  if (fields.includes("note")) addLine(subject.note, "detail", 3);
  if (hasHash) addLine(formatHash(subject.sha256), "detail", 1);
  if (subject.recovered && (hasClock || hasHash)) addLine(RECOVERED_LABEL, "notice", 2);

  if (!hasClock && lines.length === 0) return null;
  return { clock: hasClock ? getClock(subject.takenAt, timeFormat) : null, lines };
}

export function isSameStamp(a: StampContent | null, b: StampContent | null): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function getClock(takenAt: string, timeFormat: TimeFormat): StampClock {
  return {
    ...getTimeParts(takenAt, timeFormat),
    date: formatDay(getDay(takenAt), timeFormat.dateFormat),
    utcOffset: formatUtcOffset(takenAt),
  };
}

function formatWorkFields(subject: StampSubject): string {
  return listFieldEntries(subject)
    .map(({ label, value }) => `${label}: ${value}`)
    .join(" · ");
}

function formatHash(sha256: string | undefined): string {
  return `Original’s fingerprint ${sha256 === undefined ? PENDING_HASH : getShortHash(sha256)}`;
}
