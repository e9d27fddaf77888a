import { MAX_REPORT_PHOTO_COUNT } from "../constants/limits";
import { createUniqueFileName } from "../domain/fileNames";
import { formatCompactDay, getDay } from "../domain/timestamps";
import { EXPORT_MIME_TYPES } from "../services/exportFiles";
import { printReport } from "../services/reportPrintService";
import { prepareReport } from "../services/reportService";
import type { ExportOutput } from "../types/export";
import type { Verification } from "../types/records";
import type { Report, ReportRequest } from "../types/report";
import type { TaskOptions } from "../types/tasks";
import { selectCaptureNames } from "./captureSelectors";
import { selectCapturesByIds } from "./capturesSlice";
import { selectPairs } from "./pairsSlice";
import { selectProjectById } from "./projectsSlice";
import { selectSettings, selectTimeFormat } from "./settingsSlice";
import type { AppThunk } from "./types";
import { storeVerifications } from "./verifyThunks";

/** Stores the verification results, even if the task is cancelled or fails. */
function prepareStoredReport(request: ReportRequest, taskOptions: TaskOptions): AppThunk<Promise<Report>> {
  return async (dispatch, getState, { device }) => {
    const state = getState();
    const captures = selectCapturesByIds(state, request.captureIds);
    const photoCount = captures.filter(({ kind }) => kind === "photo").length;
    if (photoCount > MAX_REPORT_PHOTO_COUNT) {
      throw new RangeError(`photoCount (${photoCount}) exceeds the limit of ${MAX_REPORT_PHOTO_COUNT}`);
    }

    const verifications: Verification[] = [];
    try {
      return await prepareReport(
        device,
        {
          captures,
          pairs: selectPairs(state),
          options: request.options,
          stampFields: selectSettings(state).stampFields,
          timeFormat: selectTimeFormat(state),
          getNames: (capture) => selectCaptureNames(state, capture),
          onVerified: (verification) => verifications.push(verification),
        },
        taskOptions,
      );
    } finally {
      dispatch(storeVerifications(verifications));
    }
  };
}

/**
 * Writes one PDF to `request.outputDirectoryUri`, or resolves with no files if every capture was skipped.
 * Rejects on abort or failure, and then leaves no file.
 */
export function buildReport(
  request: ReportRequest,
  taskOptions: TaskOptions = {},
): AppThunk<Promise<ExportOutput>> {
  return async (dispatch, getState, { device }) => {
    const report = await dispatch(prepareStoredReport(request, taskOptions));
    const includedCaptures = report.entries.map(({ capture }) => capture);
    const results = {
      includedIds: includedCaptures.map(({ id }) => id),
      skippedIds: report.skippedCaptures.map(({ id }) => id),
      mismatchedIds: includedCaptures
        .filter(({ lastVerify }) => lastVerify === "mismatch")
        .map(({ id }) => id),
    };
    if (includedCaptures.length === 0) return { ...results, files: [], pageCount: null };

    const name = selectProjectById(getState(), request.projectId)?.name ?? "Report";
    const date = formatCompactDay(getDay(report.createdAt));
    const fileName = createUniqueFileName(`${name}_${date}`, "pdf");
    const uri = request.outputDirectoryUri + fileName;
    const pageCount = await printReport(device, report, uri, taskOptions.signal);
    const info = await device.fileStore.getInfo(uri);
    if (info === null) throw new Error(`The printer wrote no file at uri "${uri}"`);
    const file = { uri, fileName, mimeType: EXPORT_MIME_TYPES.pdf, sizeBytes: info.sizeBytes };
    return { ...results, files: [file], pageCount };
  };
}
