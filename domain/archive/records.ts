import type { ArchiveContext } from "../../types/archive";
import type { Capture } from "../../types/records";
import { RECOVERED_LABEL } from "../integrity";
import { listContainedPairs } from "../pairs";

/** A capture as both manifests describe it. */
export interface ArchiveRecord extends Omit<Capture, "fileUri" | "revision"> {
  /** The entry's name in the archive; null for a skipped capture. */
  path: string | null;
  projectName: string | null;
  recoveredLabel: string | null;
}

export function isSkipped({ lastVerify }: Pick<Capture, "lastVerify">): boolean {
  return lastVerify === "missing";
}

export function getMediaPath({ fileName }: Pick<Capture, "fileName">): string {
  return `media/${fileName}`;
}

function toArchiveRecord(capture: Capture, { projects, presets }: ArchiveContext): ArchiveRecord {
  const { fileUri: _fileUri, revision: _revision, ...details } = capture;
  return {
    path: isSkipped(capture) ? null : getMediaPath(capture),
    ...details,
    projectName: projects.find(({ id }) => id === capture.projectId)?.name ?? null,
    presetName: presets.find(({ id }) => id === capture.presetId)?.name ?? capture.presetName,
    recoveredLabel: capture.recovered ? RECOVERED_LABEL : null,
  };
}

/** Keeps the projects and presets that `captures` use, those projects' presets, and the pairs within `captures`. */
export function filterRelatedRecords(
  { projects, presets, pairs }: Pick<ArchiveContext, "projects" | "presets" | "pairs">,
  captures: readonly Capture[],
): Pick<ArchiveContext, "projects" | "presets" | "pairs"> {
  const projectIds = new Set(captures.map(({ projectId }) => projectId));
  const presetIds = new Set(captures.map(({ presetId }) => presetId));
  return {
    projects: projects.filter(({ id }) => projectIds.has(id)),
    presets: presets.filter(
      ({ id, projectId }) => presetIds.has(id) || (projectId !== null && projectIds.has(projectId)),
    ),
    pairs: listContainedPairs(pairs, captures),
  };
}

/** Few enough that Hermes serializes a batch within a few frames. */
const RECORD_BATCH_SIZE = 100;

/** Converts one batch at a time, so that a manifest is never in memory as a whole. */
export function* generateRecordBatches(
  captures: readonly Capture[],
  context: ArchiveContext,
): Generator<ArchiveRecord[]> {
  for (let index = 0; index < captures.length; index += RECORD_BATCH_SIZE) {
    yield captures
      .slice(index, index + RECORD_BATCH_SIZE)
      .map((capture) => toArchiveRecord(capture, context));
  }
}
