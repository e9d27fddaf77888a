import { createPartFileName, planParts } from "../domain/archive/parts";
import { filterRelatedRecords, isSkipped } from "../domain/archive/records";
import { createTimestamp, getDay } from "../domain/timestamps";
import { assertNotAborted, rejectOnAbort } from "../services/abortSignals";
import { applyVerifications, measureCaptures, writePart } from "../services/archive/archiveService";
import { EXPORT_MIME_TYPES } from "../services/exportFiles";
import type { ArchiveContext, ArchivePart, ArchiveProgress, MeasuredCapture } from "../types/archive";
import type { ExportFile, ExportOutput } from "../types/export";
import type { Capture } from "../types/records";
import type { TaskOptions } from "../types/tasks";
import { selectCapturesByIds } from "./capturesSlice";
import { selectPairs } from "./pairsSlice";
import { selectPresets } from "./presetsSlice";
import { selectProjectById, selectProjects } from "./projectsSlice";
import type { AppThunk, RootState } from "./types";
import { storeVerifications, verifyCaptures } from "./verifyThunks";

interface ArchiveRequest {
  parts: readonly ArchivePart[];
  /** Names the output files. */
  projectId: string | null;
  outputDirectoryUri: string;
}

/** Divides the captures, oldest first, into ZIP files by their originals' sizes on disk. Rejects on abort. */
export function planArchive(ids: readonly string[], signal?: AbortSignal): AppThunk<Promise<ArchivePart[]>> {
  return async (_dispatch, getState, { device }) => {
    const state = getState();
    const idSet = new Set(ids);
    const oldestFirstIds = state.captures.ids.filter((id) => idSet.has(id)).reverse();
    const items = await measureCaptures(device, selectCapturesByIds(state, oldestFirstIds), signal);
    assertNotAborted(signal);
    return planParts(items);
  };
}

function verifyParts(
  parts: readonly ArchivePart[],
  taskOptions: TaskOptions,
): AppThunk<Promise<MeasuredCapture[][]>> {
  return async (dispatch) => {
    const ids = parts.flatMap(({ items }) => items.map(({ capture }) => capture.id));
    // Hashing a large video is one native call, which Cancel must not wait for.
    const verifications = await rejectOnAbort(dispatch(verifyCaptures(ids, taskOptions)), taskOptions.signal);
    const verificationsById = new Map(verifications.map((result) => [result.captureId, result]));
    return parts.map(({ items }) => applyVerifications(items, verificationsById));
  };
}

function sumIncludedBytes(items: readonly MeasuredCapture[]): number {
  return items.reduce(
    (total, { capture, fileSizeBytes }) => total + (isSkipped(capture) ? 0 : fileSizeBytes),
    0,
  );
}

function selectRelatedRecords(
  state: RootState,
  captures: readonly Capture[],
): Pick<ArchiveContext, "projects" | "presets" | "pairs"> {
  const records = {
    projects: selectProjects(state),
    presets: selectPresets(state),
    pairs: selectPairs(state),
  };
  return filterRelatedRecords(records, captures);
}

function createOutput(captures: readonly Capture[], files: ExportFile[]): ExportOutput {
  const listIds = (predicate: (capture: Capture) => boolean): string[] =>
    captures.filter(predicate).map(({ id }) => id);
  const includedIds = listIds((capture) => !isSkipped(capture));
  return {
    files: includedIds.length === 0 ? [] : files,
    includedIds,
    skippedIds: listIds(isSkipped),
    mismatchedIds: listIds(({ lastVerify }) => lastVerify === "mismatch"),
    pageCount: null,
  };
}

/**
 * Verifies the originals, stores the results and writes the parts. Resolves with no files if every original is
 * missing, and rejects on abort; in both cases the caller removes `outputDirectoryUri`.
 */
export function buildArchive(
  { parts, projectId, outputDirectoryUri }: ArchiveRequest,
  taskOptions: TaskOptions,
): AppThunk<Promise<ExportOutput>> {
  return async (dispatch, getState, { device }) => {
    const itemsByPart = await dispatch(verifyParts(parts, taskOptions));
    const allItems = itemsByPart.flat();
    const captures = allItems.map(({ capture }) => capture);
    if (captures.every(isSkipped)) return createOutput(captures, []);

    const createdAt = createTimestamp(device.clock);
    const context = { createdAt, partCount: parts.length, ...selectRelatedRecords(getState(), captures) };
    const projectName = selectProjectById(getState(), projectId)?.name ?? null;
    const totals = { totalCount: allItems.length, totalBytes: sumIncludedBytes(allItems) };
    const files: ExportFile[] = [];
    let writtenCaptures: Capture[] = [];
    let earlierPartBytes = 0;

    for (const [index, items] of itemsByPart.entries()) {
      const partNumber = index + 1;
      const fileName = createPartFileName(projectName, getDay(createdAt), partNumber, parts.length);
      const uri = outputDirectoryUri + fileName;
      const part = await writePart(
        device,
        { uri, partNumber, items, context },
        {
          signal: taskOptions.signal,
          onReadFailure: (verification) => dispatch(storeVerifications([verification])),
          onProgress({ completedCount, writtenBytes }) {
            const progress: ArchiveProgress = {
              ...totals,
              completedCount: writtenCaptures.length + completedCount,
              writtenBytes: earlierPartBytes + writtenBytes,
            };
            taskOptions.onProgress?.(progress);
          },
        },
      );
      files.push({ uri, fileName, mimeType: EXPORT_MIME_TYPES.zip, sizeBytes: part.sizeBytes });
      writtenCaptures = writtenCaptures.concat(part.captures);
      earlierPartBytes += sumIncludedBytes(items);
    }
    return createOutput(writtenCaptures, files);
  };
}
