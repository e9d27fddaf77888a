import { useEffect, useRef, useState } from "react";

import { useAppDispatch } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useIsAppInForeground } from "../../hooks/useIsAppInForeground";
import { useIsScreenFocused } from "../../hooks/useIsScreenFocused";
import { refreshAvailability } from "../../store/availabilityThunks";
import { verifyCaptures } from "../../store/verifyThunks";
import type { HapticEffect } from "../../types/device";
import type { VerifyResult } from "../../types/records";

const RESULT_HAPTICS: Record<VerifyResult, HapticEffect> = {
  match: "success",
  mismatch: "error",
  missing: "warning",
};

interface VerificationControls {
  isChecking: boolean;
  startVerification: () => void;
}

/**
 * Verifies the displayed capture on request, and keeps its "missing" result current without one. The haptic and
 * `onResult` are skipped if the user has moved to another capture meanwhile; the result is stored either way.
 */
export function useVerification(
  captureId: string,
  onResult: (result: VerifyResult) => void,
): VerificationControls {
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const isFocused = useIsScreenFocused();
  const isInForeground = useIsAppInForeground();
  const [checkingIds, setCheckingIds] = useState<readonly string[]>([]);
  const displayedIdRef = useRef<string | null>(null);
  const isChecking = checkingIds.includes(captureId);

  useEffect(() => {
    if (!isFocused || !isInForeground) return;
    displayedIdRef.current = captureId;
    void dispatch(refreshAvailability(captureId));
    return () => {
      displayedIdRef.current = null;
    };
  }, [captureId, dispatch, isFocused, isInForeground]);

  async function runVerification(): Promise<void> {
    setCheckingIds((ids) => [...ids, captureId]);
    const [verification] = await dispatch(verifyCaptures([captureId]));
    setCheckingIds((ids) => ids.filter((id) => id !== captureId));
    if (verification === undefined || displayedIdRef.current !== captureId) return;
    haptics.play(RESULT_HAPTICS[verification.result]);
    onResult(verification.result);
  }

  function startVerification(): void {
    if (!isChecking) void runVerification();
  }

  return { isChecking, startVerification };
}
