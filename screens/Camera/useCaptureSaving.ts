import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { selectCaptureById } from "../../store/capturesSlice";
import { saveCapture } from "../../store/captureThunks";
import { selectSettings } from "../../store/settingsSlice";
import type { Capture, CaptureDraft } from "../../types/records";

export interface CaptureFailures {
  /** Camera calls that delivered no file. */
  notTakenCount: number;
  /** Files that were not saved; the next launch recovers them. */
  notSavedCount: number;
}

const NO_FAILURES: CaptureFailures = { notTakenCount: 0, notSavedCount: 0 };

interface CaptureSaving {
  /** Saves the file that `cameraCall` delivers. Returns at once, so that no press waits for a save. */
  saveInBackground: (draft: CaptureDraft, cameraCall: Promise<string>) => void;
  failures: CaptureFailures;
  clearFailures: () => void;
  /** The capture to ask details for: that of the last press, once every press has settled. */
  detailsCapture: Capture | null;
  closeDetails: () => void;
}

export function useCaptureSaving(onSettled: () => void): CaptureSaving {
  const store = useAppStore();
  const navigation = useNavigation();
  const { haptics } = useDeviceServices();
  const [failures, setFailures] = useState(NO_FAILURES);
  const [detailsCapture, setDetailsCapture] = useState<Capture | null>(null);
  const unsettledCountRef = useRef(0);
  const lastDraftIdRef = useRef("");

  function reportFailure(counter: keyof CaptureFailures): void {
    haptics.play("error");
    setFailures((counts) => ({ ...counts, [counter]: counts[counter] + 1 }));
  }

  function settlePress(): void {
    unsettledCountRef.current -= 1;
    onSettled();
    const state = store.getState();
    if (unsettledCountRef.current > 0 || !selectSettings(state).askForDetails || !navigation.isFocused())
      return;
    // A press that failed has no record, so the sheet never reports an earlier photo as the one just saved.
    setDetailsCapture(selectCaptureById(state, lastDraftIdRef.current) ?? null);
  }

  function saveInBackground(draft: CaptureDraft, cameraCall: Promise<string>): void {
    unsettledCountRef.current += 1;
    lastDraftIdRef.current = draft.id;
    cameraCall
      .then(
        (fileUri) => store.dispatch(saveCapture(draft, fileUri)),
        () => reportFailure("notTakenCount"),
      )
      .catch(() => reportFailure("notSavedCount"))
      .finally(settlePress);
  }

  return {
    saveInBackground,
    failures,
    clearFailures: () => setFailures(NO_FAILURES),
    detailsCapture,
    closeDetails: () => setDetailsCapture(null),
  };
}
