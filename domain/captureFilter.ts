import type { Capture, CaptureKind, CaptureTag } from "../types/records";
import type { DayRange } from "./dayRanges";
import { getDay } from "./timestamps";

/** An undefined property matches every capture; null matches those that have no such value. */
export interface CaptureFilter {
  kind?: CaptureKind;
  projectId?: string | null;
  presetId?: string | null;
  tag?: CaptureTag | null;
  dayRange?: DayRange;
}

export function hasCriteria(filter: CaptureFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined);
}

function isInDayRange({ takenAt }: Capture, { firstDay, lastDay }: DayRange): boolean {
  const day = getDay(takenAt);
  return day >= firstDay && day <= lastDay;
}

/** Returns the captures that meet every criterion, in their order. */
export function filterCaptures(captures: readonly Capture[], filter: CaptureFilter): readonly Capture[] {
  if (!hasCriteria(filter)) return captures;
  const { kind, projectId, presetId, tag, dayRange } = filter;
  return captures.filter(
    (capture) =>
      (kind === undefined || capture.kind === kind) &&
      (projectId === undefined || capture.projectId === projectId) &&
      (presetId === undefined || capture.presetId === presetId) &&
      (tag === undefined || capture.tag === tag) &&
      (dayRange === undefined || isInDayRange(capture, dayRange)),
  );
}
