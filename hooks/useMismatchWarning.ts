import { selectCapturesByIds } from "../store/capturesSlice";
import { useAppStore } from "./useAppStore";
import { useConfirmation, type PendingConfirmation } from "./useConfirmation";
import { useDeviceServices } from "./useDeviceServices";

/**
 * After `verifyCaptures`, `confirmMismatches` resolves with whether to continue, asking only if one of the
 * captures is a mismatch. The warning's details are their file names; render it with `MismatchDialog`.
 */
export function useMismatchWarning(): [
  warning: PendingConfirmation<string[]> | null,
  confirmMismatches: (captureIds: readonly string[]) => Promise<boolean>,
] {
  const store = useAppStore();
  const { haptics } = useDeviceServices();
  const [warning, requestConfirmation] = useConfirmation<string[]>();

  async function confirmMismatches(captureIds: readonly string[]): Promise<boolean> {
    const mismatchedNames = selectCapturesByIds(store.getState(), captureIds)
      .filter(({ lastVerify }) => lastVerify === "mismatch")
      .map(({ fileName }) => fileName);
    if (mismatchedNames.length === 0) return true;
    haptics.play("warning");
    return requestConfirmation(mismatchedNames);
  }

  return [warning, confirmMismatches];
}
