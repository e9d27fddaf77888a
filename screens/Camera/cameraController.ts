import pLimit from "p-limit";

import { CAMERA_START_TIMEOUT_MS } from "../../constants/limits";
import type { CameraHandle } from "../../types/media";

type CameraStatus = "starting" | "ready" | "failed";

export interface CameraController {
  setHandle: (handle: CameraHandle | null) => void;
  getStatus: () => CameraStatus;
  setStatus: (status: CameraStatus) => void;
  subscribe: (onStatusChange: () => void) => () => void;
  /** Resolves with the URI of the camera's file. Rejects if the camera fails, or does not start in time. */
  capturePhoto: () => Promise<string>;
  /** Like `capturePhoto`; resolves when `stopSignal` or `maxSizeBytes` has ended the recording. */
  startRecording: (maxSizeBytes: number, stopSignal: AbortSignal) => Promise<string>;
}

/**
 * Makes camera calls one at a time, in order, and only once the camera is ready: iOS rejects an overlapping
 * call, and on Android a call made before the camera is bound never settles.
 */
export function createCameraController(): CameraController {
  const runExclusively = pLimit(1);
  const listeners = new Set<() => void>();
  let handle: CameraHandle | null = null;
  let status: CameraStatus = "starting";

  function setStatus(nextStatus: CameraStatus): void {
    status = nextStatus;
    listeners.forEach((listener) => listener());
  }

  function subscribe(onStatusChange: () => void): () => void {
    listeners.add(onStatusChange);
    return () => listeners.delete(onStatusChange);
  }

  function waitForStart(): Promise<void> {
    return new Promise((resolve) => {
      const timeout = setTimeout(() => setStatus("failed"), CAMERA_START_TIMEOUT_MS);
      const unsubscribe = subscribe(() => {
        if (status === "starting") return;
        clearTimeout(timeout);
        unsubscribe();
        resolve();
      });
    });
  }

  async function waitForHandle(): Promise<CameraHandle> {
    if (status === "starting") await waitForStart();
    if (status !== "ready" || handle === null) throw new Error(`The camera is unavailable: status=${status}`);
    return handle;
  }

  async function captureWhenReady(): Promise<string> {
    return (await waitForHandle()).capturePhoto();
  }

  async function recordWhenReady(maxSizeBytes: number, stopSignal: AbortSignal): Promise<string> {
    // The native cameras read 0 as "no limit".
    if (maxSizeBytes <= 0) throw new Error(`No space for a recording: maxSizeBytes=${maxSizeBytes}`);
    const readyHandle = await waitForHandle();
    if (stopSignal.aborted) throw new Error("stopSignal aborted before the recording started");
    stopSignal.addEventListener("abort", () => readyHandle.stopRecording());
    return readyHandle.startRecording(maxSizeBytes);
  }

  return {
    setHandle: (nextHandle) => {
      handle = nextHandle;
    },
    getStatus: () => status,
    setStatus,
    subscribe,
    capturePhoto: () => runExclusively(captureWhenReady),
    startRecording: (maxSizeBytes, stopSignal) => runExclusively(recordWhenReady, maxSizeBytes, stopSignal),
  };
}
