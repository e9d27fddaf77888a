import { selectCapturesByIds } from "../store/capturesSlice";
import type { Capture } from "../types/records";
import { useAppStore } from "./useAppStore";
import { useConfirmation, type PendingConfirmation } from "./useConfirmation";
import { useDeviceServices } from "./useDeviceServices";

/**
 * After `verifyCaptures`, `confirmMismatches` resolves with whether to continue, asking only if one of the
 * captures is a mismatch. The warning's details are those captures; render it with `MismatchDialog`.
 */
export function useMismatchWarning(): [
  warning: PendingConfirmation<Capture[]> | null,
  confirmMismatches: (captureIds: readonly string[]) => Promise<boolean>,
] {
  const store = useAppStore();
  const { haptics } = useDeviceServices();
  const [warning, requestConfirmation] = useConfirmation<Capture[]>();

  async function confirmMismatches(captureIds: readonly string[]): Promise<boolean> {
    const mismatchedCaptures = selectCapturesByIds(store.getState(), captureIds).filter(
      ({ lastVerify }) => lastVerify === "mismatch",
    );
    if (mismatchedCaptures.length === 0) return true;
    haptics.play("warning");
    return requestConfirmation(mismatchedCaptures);
  }

  return [warning, confirmMismatches];
}
