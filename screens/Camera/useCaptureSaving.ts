import { useRef, useState } from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { selectCaptureById } from "../../store/capturesSlice";
import { saveCapture } from "../../store/captureThunks";
import type { Capture, CaptureDraft } from "../../types/records";
import type { CaptureFailure } from "./captureFailures";

interface CaptureSavingCallbacks {
  /** Called when a press has been saved or has failed. */
  onSettled: () => void;
  /** Called with the capture of the last press, once every press has settled. */
  onLastSaved: (capture: Capture) => void;
}

export interface CaptureSaving {
  /** Saves the file that `cameraCall` delivers. Returns at once, so that no press waits for a save. */
  saveInBackground: (draft: CaptureDraft, cameraCall: Promise<string>) => void;
  hasUnsettledPress: () => boolean;
  failures: readonly CaptureFailure[];
  clearFailures: () => void;
}

export function useCaptureSaving({ onSettled, onLastSaved }: CaptureSavingCallbacks): CaptureSaving {
  const store = useAppStore();
  const { haptics } = useDeviceServices();
  const [failures, setFailures] = useState<readonly CaptureFailure[]>([]);
  const unsettledCountRef = useRef(0);
  const lastDraftIdRef = useRef("");

  function reportFailure(failure: CaptureFailure): void {
    haptics.play("error");
    setFailures((previousFailures) => [...previousFailures, failure]);
  }

  function settlePress(): void {
    unsettledCountRef.current -= 1;
    onSettled();
    // A press that failed has no record, so an earlier capture is never reported as the one just saved.
    const lastCapture = selectCaptureById(store.getState(), lastDraftIdRef.current);
    if (unsettledCountRef.current === 0 && lastCapture) onLastSaved(lastCapture);
  }

  function saveInBackground(draft: CaptureDraft, cameraCall: Promise<string>): void {
    unsettledCountRef.current += 1;
    lastDraftIdRef.current = draft.id;
    cameraCall
      .then(
        (fileUri) => store.dispatch(saveCapture(draft, fileUri)),
        () => reportFailure({ kind: draft.kind, step: "capture" }),
      )
      .catch(() => reportFailure({ kind: draft.kind, step: "save" }))
      .finally(settlePress);
  }

  return {
    saveInBackground,
    hasUnsettledPress: () => unsettledCountRef.current > 0,
    failures,
    clearFailures: () => setFailures([]),
  };
}
