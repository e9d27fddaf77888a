import type { ArchiveContext } from "../../types/archive";
import type { Capture } from "../../types/records";
import { HASH_SCOPE_NOTICE, INTEGRITY_DISCLAIMER } from "../integrity";
import { generateRecordBatches, isSkipped } from "./records";

/** Increment when a field is removed or changes its meaning, and update docs/archive-format.md. */
const ARCHIVE_FORMAT_VERSION = 1;

/** Yields a JSON array with one record on each line. */
function* generateRecordArray(captures: readonly Capture[], context: ArchiveContext): Generator<string> {
  let separator = "";
  yield "[";
  for (const records of generateRecordBatches(captures, context)) {
    yield separator + records.map((record) => `\n    ${JSON.stringify(record)}`).join(",");
    separator = ",";
  }
  yield captures.length === 0 ? "]" : "\n  ]";
}

/** Yields the text of captures.json for the part that holds `captures`. */
export function* generateJson(
  captures: readonly Capture[],
  context: ArchiveContext,
  partNumber: number,
): Generator<string> {
  const captureIds = new Set(captures.map(({ id }) => id));
  const summary = {
    formatVersion: ARCHIVE_FORMAT_VERSION,
    createdAt: context.createdAt,
    partNumber,
    partCount: context.partCount,
    hashAlgorithm: "SHA-256",
    hashScope: HASH_SCOPE_NOTICE,
    disclaimer: INTEGRITY_DISCLAIMER,
    projects: context.projects,
    presets: context.presets,
    pairs: context.pairs.filter(
      ({ beforeId, afterId }) => captureIds.has(beforeId) || captureIds.has(afterId),
    ),
  };
  const unclosedSummary = JSON.stringify(summary, null, 2).slice(0, -"\n}".length);

  yield `${unclosedSummary},\n  "captures": `;
  yield* generateRecordArray(
    captures.filter((capture) => !isSkipped(capture)),
    context,
  );
  yield `,\n  "skipped": `;
  yield* generateRecordArray(captures.filter(isSkipped), context);
  yield "\n}\n";
}
