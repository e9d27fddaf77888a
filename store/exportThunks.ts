import { sumEstimatedBytes } from "../domain/archive/parts";
import { estimateReportBytes } from "../domain/report/imageBudget";
import { createTimestamp } from "../domain/timestamps";
import { assertNotAborted } from "../services/abortSignals";
import { getExportsDirectoryUri, getJobDirectoryPath, getJobDirectoryUri } from "../services/exportFiles";
import { assertFreeSpace } from "../services/freeSpace";
import { tryOperation } from "../services/tasks";
import type { ExportOutput, ExportRequest } from "../types/export";
import type { ExportJob } from "../types/records";
import type { TaskOptions } from "../types/tasks";
import { buildArchive, planArchive } from "./archiveThunks";
import { exportJobAdded, exportJobRemoved, exportJobUpdated, selectExportJobs } from "./exportJobsSlice";
import { buildReport } from "./reportThunks";
import type { AppThunk } from "./types";

/** Returns the job's ID. */
function queueJob({ type, projectId, captureIds }: ExportRequest): AppThunk<string> {
  return (dispatch, _getState, { device }) => {
    const id = device.idGenerator.createId();
    dispatch(
      exportJobAdded({
        id,
        type,
        projectId,
        captureIds: [...captureIds],
        status: "queued",
        outputUri: null,
        error: null,
        createdAt: createTimestamp(device.clock),
      }),
    );
    return id;
  };
}

/** Rejects with `InsufficientSpaceError` if the output would not fit. */
function startJob(id: string, requiredBytes: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await assertFreeSpace(device, requiredBytes);
    dispatch(exportJobUpdated({ id, status: "building" }));
  };
}

function buildOutput(
  jobId: string,
  request: ExportRequest,
  taskOptions: TaskOptions,
): AppThunk<Promise<ExportOutput>> {
  return async (dispatch, _getState, { device }) => {
    const { projectId, captureIds } = request;
    const outputDirectoryUri = getJobDirectoryUri(device, jobId);
    if (request.type === "pdf") {
      const { options } = request;
      await dispatch(startJob(jobId, estimateReportBytes(captureIds.length)));
      return dispatch(buildReport({ captureIds, projectId, options, outputDirectoryUri }, taskOptions));
    }
    const parts = await dispatch(planArchive(captureIds, taskOptions.signal));
    await dispatch(startJob(jobId, sumEstimatedBytes(parts)));
    return dispatch(buildArchive({ parts, projectId, outputDirectoryUri }, taskOptions));
  };
}

/** If the directory cannot be removed now, the next launch removes it. */
function abandonJob(
  id: string,
  status: "failed" | "cancelled",
  error: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await tryOperation(device.fileStore.remove(getJobDirectoryUri(device, id)));
    dispatch(exportJobUpdated({ id, status, error }));
  };
}

/**
 * Builds a report or an archive as a stored job; dispatch it once the library has loaded. Resolves with no
 * files if every capture was skipped. Rejects on abort or failure, and then leaves no file.
 */
export function runExport(
  request: ExportRequest,
  taskOptions: TaskOptions = {},
): AppThunk<Promise<ExportOutput>> {
  return async (dispatch) => {
    const id = dispatch(queueJob(request));
    try {
      const output = await dispatch(buildOutput(id, request, taskOptions));
      assertNotAborted(taskOptions.signal);
      if (output.files.length === 0) await dispatch(abandonJob(id, "failed", "Every capture was skipped"));
      else dispatch(exportJobUpdated({ id, status: "done", outputUri: getJobDirectoryPath(id) }));
      return output;
    } catch (error) {
      if (taskOptions.signal?.aborted) await dispatch(abandonJob(id, "cancelled", null));
      else await dispatch(abandonJob(id, "failed", String(error)));
      throw error;
    }
  };
}

export function deleteExport(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.fileStore.remove(getJobDirectoryUri(device, jobId));
    dispatch(exportJobRemoved(jobId));
  };
}

/** An archive is a full copy of its originals, so finished exports are not kept for long. */
const EXPORT_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

function needsDirectory({ status, createdAt }: ExportJob, nowMs: number): boolean {
  return status === "building" || (status === "done" && nowMs - Date.parse(createdAt) <= EXPORT_RETENTION_MS);
}

/**
 * Fails the jobs that an earlier launch left unfinished, and removes every output directory that no current
 * job needs. Dispatch it as soon as the library has loaded, before this launch can start a job.
 */
export function cleanUpExports(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    for (const { id, status } of selectExportJobs(getState())) {
      if (status === "queued" || status === "building") {
        dispatch(
          exportJobUpdated({ id, status: "failed", error: "The process stopped before the job ended" }),
        );
      }
    }

    for (const jobId of await device.fileStore.listDirectory(getExportsDirectoryUri(device))) {
      const job = selectExportJobs(getState()).find(({ id }) => id === jobId);
      if (!job || !needsDirectory(job, device.clock.getNowMs())) {
        await device.fileStore.remove(getJobDirectoryUri(device, jobId));
      }
    }
  };
}
