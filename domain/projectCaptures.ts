import type { Capture, DateFormat, VerifyResult } from "../types/records";
import { formatCount, formatInteger } from "./text";
import { formatDay, formatRelativeDay, getDay } from "./timestamps";

export interface ProjectSummary {
  captureCount: number;
  lastCaptureDay: string | null;
  cover: Capture | undefined;
}

export interface IntegritySummary {
  counts: Record<VerifyResult | "unchecked", number>;
  /** The day of every check, or null if the checks were made on different days or there were none. */
  checkDay: string | null;
}

/** Keeps the order of `captures` within each project. The null key holds the captures with no project. */
export function groupByProject(captures: readonly Capture[]): ReadonlyMap<string | null, readonly Capture[]> {
  const capturesByProject = new Map<string | null, Capture[]>();
  for (const capture of captures) {
    const projectCaptures = capturesByProject.get(capture.projectId);
    if (projectCaptures) projectCaptures.push(capture);
    else capturesByProject.set(capture.projectId, [capture]);
  }
  return capturesByProject;
}

/** `captures` is newest first. The cover is the newest capture whose file is not known to be missing. */
export function summarizeProject(captures: readonly Capture[]): ProjectSummary {
  const [latestCapture] = captures;
  return {
    captureCount: captures.length,
    lastCaptureDay: latestCapture ? getDay(latestCapture.takenAt) : null,
    cover: captures.find(({ lastVerify }) => lastVerify !== "missing"),
  };
}

/** "24 captures · Today" */
export function formatProjectSummary(
  { captureCount, lastCaptureDay }: ProjectSummary,
  today: string,
  dateFormat: DateFormat,
): string {
  if (lastCaptureDay === null) return "No captures yet";
  return `${formatCount(captureCount, "capture")} · ${formatRelativeDay(lastCaptureDay, today, dateFormat)}`;
}

export function summarizeIntegrity(captures: readonly Capture[]): IntegritySummary {
  const counts = { match: 0, mismatch: 0, missing: 0, unchecked: 0 };
  const checkDays = new Set<string>();
  for (const { lastVerify, lastVerifiedAt } of captures) {
    counts[lastVerify ?? "unchecked"] += 1;
    if (lastVerifiedAt !== null) checkDays.add(getDay(lastVerifiedAt));
  }
  const [firstDay = null] = checkDays;
  return { counts, checkDay: checkDays.size === 1 ? firstDay : null };
}

/** "24 of 24 matched today", "2 of 24 need a look" or "19 of 24 matched, 5 not checked yet" */
export function formatIntegritySummary(
  { counts, checkDay }: IntegritySummary,
  today: string,
  dateFormat: DateFormat,
): string {
  const problemCount = counts.mismatch + counts.missing;
  const total = formatInteger(counts.match + problemCount + counts.unchecked);
  if (problemCount > 0)
    return `${formatInteger(problemCount)} of ${total} ${problemCount === 1 ? "needs" : "need"} a look`;
  if (counts.match === 0) return "Fingerprints not checked yet";

  const matchText = `${formatInteger(counts.match)} of ${total} matched`;
  if (counts.unchecked > 0) return `${matchText}, ${formatInteger(counts.unchecked)} not checked yet`;
  if (checkDay === null) return `${matchText} when last checked`;
  return `${matchText} ${checkDay === today ? "today" : `on ${formatDay(checkDay, dateFormat)}`}`;
}
