import { getStampContent, type StampContent } from "../domain/stamp";
import { stageFiles } from "../services/shareService";
import type { Capture } from "../types/records";
import type { ShareOptions, SkippedFile, StagingResult } from "../types/sharing";
import type { TaskOptions } from "../types/tasks";
import { selectCaptureNames } from "./captureSelectors";
import { selectCapturesByIds } from "./capturesSlice";
import { selectTimeFormat } from "./settingsSlice";
import type { AppThunk } from "./types";

/** Stages the captures for sharing or saving. Run `verifyCaptures` first: those it found missing are skipped. */
export function stageCaptures(
  ids: readonly string[],
  options: ShareOptions,
  taskOptions: TaskOptions = {},
): AppThunk<Promise<StagingResult>> {
  return async (_dispatch, getState, { device }) => {
    const state = getState();
    const captures = selectCapturesByIds(state, ids);
    const presentCaptures = captures.filter(({ lastVerify }) => lastVerify !== "missing");
    const missingFiles = captures
      .filter(({ lastVerify }) => lastVerify === "missing")
      .map(({ fileName }): SkippedFile => ({ fileName, reason: "missing" }));
    const getContent = (capture: Capture): StampContent | null =>
      getStampContent(
        capture,
        selectCaptureNames(state, capture),
        options.stampFields,
        selectTimeFormat(state),
      );

    const result = await stageFiles(device, presentCaptures, options, getContent, taskOptions);
    return { ...result, skippedFiles: [...missingFiles, ...result.skippedFiles] };
  };
}
