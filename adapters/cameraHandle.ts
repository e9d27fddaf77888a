import type { CameraView } from "expo-camera";
import pTimeout from "p-timeout";

import type { CameraHandle } from "../types/media";
import { hasErrorCode } from "./nativeErrors";

const PHOTO_TIMEOUT_MS = 15_000;
const RETRY_INTERVAL_MS = 50;
const MAX_ATTEMPT_COUNT = 60;
/** Android reads `maxFileSize` as a 32-bit integer. */
const MAX_VIDEO_SIZE_BYTES = 2_000_000_000;
const NOT_READY_CODES = ["ERR_CAMERA_OUTPUT_NOT_READY", "ERR_CAMERA_NOT_READY"];

type NativeCapture = (view: CameraView) => Promise<{ uri?: string } | undefined>;

/** `isBinding` is true while a native call would never settle. */
export function createCameraHandle(getView: () => CameraView | null, isBinding: () => boolean): CameraHandle {
  let isStopRequested = false;

  async function captureWhenReady(capture: NativeCapture): Promise<string> {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      const view = getView();
      if (view === null) throw new Error("The camera view is unmounted");
      try {
        if (!isBinding()) return requireUri(await capture(view));
      } catch (error) {
        if (!hasErrorCode(error, NOT_READY_CODES)) throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
    }
    throw new Error(`The camera was not ready after ${MAX_ATTEMPT_COUNT * RETRY_INTERVAL_MS} ms`);
  }

  return {
    capturePhoto: () =>
      captureWhenReady((view) =>
        pTimeout(view.takePictureAsync({ skipProcessing: true, exif: true, quality: 0.9 }), PHOTO_TIMEOUT_MS),
      ),

    startRecording(maxSizeBytes) {
      isStopRequested = false;
      const maxFileSize = Math.floor(Math.min(maxSizeBytes, MAX_VIDEO_SIZE_BYTES));
      return captureWhenReady(async (view) => {
        // A native stop before the start is ignored, and the recording would then run unattended.
        if (isStopRequested) throw new Error("The recording was stopped before it started");
        return view.recordAsync({ codec: "avc1", maxFileSize });
      });
    },

    stopRecording() {
      isStopRequested = true;
      getView()?.stopRecording();
    },
  };
}

/** iOS resolves without `uri` when it cannot write the file. */
function requireUri(result: { uri?: string } | undefined): string {
  if (!result?.uri) throw new Error("The camera resolved without a file URI");
  return result.uri;
}
