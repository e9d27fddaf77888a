import { useIsFocused } from "@react-navigation/native";
import { useState, useSyncExternalStore } from "react";

import { MIN_FREE_SPACE_BYTES } from "../../constants/limits";
import { useFreeSpace } from "../../hooks/useFreeSpace";
import { useIsAppInForeground } from "../../hooks/useIsAppInForeground";
import type { Capture, CaptureDraft } from "../../types/records";
import { createCameraController, type CameraController } from "./cameraController";
import { useCaptureSaving, type CaptureSaving } from "./useCaptureSaving";
import { usePressQueue, type PressQueue } from "./usePressQueue";

export interface CaptureSession extends CaptureSaving, Omit<PressQueue, "trackCameraCall"> {
  camera: CameraController;
  isFocused: boolean;
  /** Whether the screen is focused and the app is in the foreground. */
  isActive: boolean;
  hasCameraFailed: boolean;
  freeSpaceBytes: number | null;
  isStorageFull: boolean;
  canCapture: boolean;
}

/** The state that every use of the live camera needs. `onLastSaved` is that of `useCaptureSaving`. */
export function useCaptureSession(onLastSaved: (capture: Capture) => void): CaptureSession {
  const isFocused = useIsFocused();
  const isActive = useIsAppInForeground() && isFocused;
  const [camera] = useState(createCameraController);
  const hasCameraFailed = useSyncExternalStore(camera.subscribe, () => camera.getStatus() === "failed");
  const { freeSpaceBytes, refreshFreeSpace } = useFreeSpace(isActive);
  const { trackCameraCall, ...queue } = usePressQueue();
  const saving = useCaptureSaving({ onSettled: refreshFreeSpace, onLastSaved });
  const isStorageFull = freeSpaceBytes !== null && freeSpaceBytes < MIN_FREE_SPACE_BYTES;

  function saveInBackground(draft: CaptureDraft, cameraCall: Promise<string>): void {
    saving.saveInBackground(draft, trackCameraCall(cameraCall));
  }

  return {
    ...queue,
    ...saving,
    saveInBackground,
    camera,
    isFocused,
    isActive,
    hasCameraFailed,
    freeSpaceBytes,
    isStorageFull,
    canCapture: !isStorageFull && !hasCameraFailed,
  };
}
