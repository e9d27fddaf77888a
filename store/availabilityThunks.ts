import { getOriginalUri } from "../services/mediaPaths";
import { selectCaptureById } from "./capturesSlice";
import type { AppThunk } from "./types";
import { verifyCaptures } from "./verifyThunks";

/** Verifies a capture only if its original has disappeared or come back since the stored result. */
export function refreshAvailability(captureId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const capture = selectCaptureById(getState(), captureId);
    if (capture === undefined) return;
    const info = await device.fileStore.getInfo(getOriginalUri(device, capture)).catch(() => null);
    const isMissing = info === null;
    const wasMissing = capture.lastVerify === "missing";
    if (isMissing !== wasMissing) await dispatch(verifyCaptures([captureId]));
  };
}
