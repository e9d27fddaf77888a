import { TAG_LABELS } from "../../constants/messages";
import { RECOVERED_LABEL, VERIFY_RESULT_LABELS } from "../../domain/integrity";
import { formatCoordinates } from "../../domain/location";
import { NO_PROJECT_LABEL } from "../../domain/projects";
import { formatDuration } from "../../domain/text";
import { formatTime, type TimeFormat } from "../../domain/timestamps";
import { listFieldEntries } from "../../domain/workFields";
import type { Capture } from "../../types/records";

/** "Kitchen Remodel · Sink in" */
export function formatCaptureSummary(capture: Capture, projectName: string | null): string {
  return [projectName ?? NO_PROJECT_LABEL, capture.note?.replace(/\s+/g, " ")].filter(Boolean).join(" · ");
}

/** "Room: Kitchen · Circuit: 12", with no line break between a label and its value. */
export function formatFieldSummary(capture: Capture): string {
  return listFieldEntries(capture)
    .map(({ label, value }) => `${label}:\u00A0${value}`)
    .join(" · ");
}

/** The accessible name of a capture in a list: "Photo, 9:41 AM, Before, Kitchen Remodel, Location unavailable". */
export function describeCapture(
  capture: Capture,
  projectName: string | null,
  timeFormat: TimeFormat,
): string {
  const { kind, takenAt, durationMs, tag, lastVerify, location, recovered } = capture;
  return [
    kind === "video" ? "Video" : "Photo",
    formatTime(takenAt, timeFormat),
    durationMs !== null && formatDuration(durationMs),
    tag && TAG_LABELS[tag],
    lastVerify && lastVerify !== "match" && VERIFY_RESULT_LABELS[lastVerify],
    formatCaptureSummary(capture, projectName),
    formatFieldSummary(capture),
    formatCoordinates(location),
    recovered && RECOVERED_LABEL,
  ]
    .filter(Boolean)
    .join(", ");
}
