import { RECOVERED_LABEL, VERIFY_RESULT_LABELS } from "../../domain/integrity";
import { formatCoordinates } from "../../domain/location";
import { formatDuration } from "../../domain/text";
import { formatTime, type TimeFormat } from "../../domain/timestamps";
import type { Capture } from "../../types/records";
import { TAG_LABELS } from "../TagBadge";

/** "Kitchen Remodel · Sink in" */
export function formatCaptureSummary(capture: Capture, projectName: string | null): string {
  return [projectName ?? "No project", capture.note?.replace(/\s+/g, " ")].filter(Boolean).join(" · ");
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
    formatCoordinates(location),
    recovered && RECOVERED_LABEL,
  ]
    .filter(Boolean)
    .join(", ");
}
