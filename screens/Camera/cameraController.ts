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

  async function captureWhenReady(): Promise<string> {
    if (status === "starting") await waitForStart();
    if (status !== "ready" || handle === null) throw new Error(`The camera is unavailable: status=${status}`);
    return handle.capturePhoto();
  }

  return {
    setHandle: (nextHandle) => {
      handle = nextHandle;
    },
    getStatus: () => status,
    setStatus,
    subscribe,
    capturePhoto: () => runExclusively(captureWhenReady),
  };
}
