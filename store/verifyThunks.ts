import { applyVerification } from "../domain/integrity";
import { rejectOnAbort } from "../services/abortSignals";
import { readOriginal, verifyCapture, type HashInput } from "../services/integrityService";
import { runForEach } from "../services/tasks";
import type { Verification } from "../types/records";
import type { TaskOptions } from "../types/tasks";
import { capturesUpdated, selectCaptureById, selectCapturesByIds } from "./capturesSlice";
import type { AppThunk } from "./types";

const RESULT_BATCH_SIZE = 200;

/** Stores the results on the captures that still exist. */
export function storeVerifications(verifications: readonly Verification[]): AppThunk {
  return (dispatch, getState) => {
    const captures = verifications.flatMap((verification) => {
      const capture = selectCaptureById(getState(), verification.captureId);
      return capture ? [applyVerification(capture, verification)] : [];
    });
    if (captures.length > 0) dispatch(capturesUpdated(captures));
  };
}

/** Hashes each original again and stores the results. If cancelled, resolves with the results so far. */
export function verifyCaptures(
  ids: readonly string[],
  options: TaskOptions = {},
): AppThunk<Promise<Verification[]>> {
  return async (dispatch, getState, { device }) => {
    const verifications: Verification[] = [];
    let storedCount = 0;
    const storeBatch = (): void => {
      dispatch(storeVerifications(verifications.slice(storedCount)));
      storedCount = verifications.length;
    };

    const captures = selectCapturesByIds(getState(), ids);
    let nextInput: Promise<HashInput | null> | undefined;
    await runForEach(device.clock, captures, options, async (capture) => {
      const verification = verifyCapture(device, capture, nextInput);
      // The next file is read off the JavaScript thread while this one is hashed.
      const nextCapture = captures[verifications.length + 1];
      nextInput = nextCapture && readOriginal(device, nextCapture);
      // A video takes seconds to hash, so an abort does not wait for it.
      const signal = capture.kind === "video" ? options.signal : undefined;
      const result = await rejectOnAbort(verification, signal).catch(() => null);
      if (result !== null) verifications.push(result);
      if (verifications.length - storedCount >= RESULT_BATCH_SIZE) storeBatch();
    });
    storeBatch();
    return verifications;
  };
}
