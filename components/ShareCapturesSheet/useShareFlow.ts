import { useState } from "react";

import { useAppDispatch } from "../../hooks/useAppStore";
import { useCancellableTask } from "../../hooks/useCancellableTask";
import type { PendingConfirmation } from "../../hooks/useConfirmation";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useFileDelivery, type FileDelivery } from "../../hooks/useFileDelivery";
import { useMismatchWarning } from "../../hooks/useMismatchWarning";
import { stageCaptures } from "../../store/shareThunks";
import { verifyCaptures } from "../../store/verifyThunks";
import type { Capture } from "../../types/records";
import type { ShareOptions, StagingResult } from "../../types/sharing";
import type { TaskProgress } from "../../types/tasks";

type ShareStep =
  | { name: "choosing" | "verifying" | "staging" | "delivering" }
  | { name: "failed"; error: unknown }
  | { name: "skipped"; result: StagingResult };

interface ShareFlow {
  step: ShareStep;
  startFlow: (options: ShareOptions) => Promise<void>;
  progress: TaskProgress | null;
  cancelTask: () => void;
  mismatchWarning: PendingConfirmation<Capture[]> | null;
  delivery: FileDelivery;
}

/** Verifies, stages and delivers the captures. Calls `onClose` unless it ends on a step that reports a problem. */
export function useShareFlow(captureIds: readonly string[], onClose: () => void): ShareFlow {
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const [step, setStep] = useState<ShareStep>({ name: "choosing" });
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [mismatchWarning, confirmMismatches] = useMismatchWarning();
  const delivery = useFileDelivery();

  /** Resolves with whether to continue. */
  async function verifyOriginals(): Promise<boolean> {
    setStep({ name: "verifying" });
    const outcome = await runTask(captureIds.length, (taskOptions) =>
      dispatch(verifyCaptures(captureIds, taskOptions)),
    );
    return outcome.status === "completed" && confirmMismatches(captureIds);
  }

  async function startFlow(options: ShareOptions): Promise<void> {
    if (!(await verifyOriginals())) return onClose();

    setStep({ name: "staging" });
    const outcome = await runTask(captureIds.length, (taskOptions) =>
      dispatch(stageCaptures(captureIds, options, taskOptions)),
    );
    if (outcome.status === "failed") {
      haptics.play("error");
      return setStep({ name: "failed", error: outcome.error });
    }
    if (outcome.status !== "completed") return onClose();

    const result = outcome.value;
    setStep({ name: "delivering" });
    if (result.stagedFiles.length > 0) await delivery.deliverMedia(options.action, result.stagedFiles);
    if (result.skippedFiles.length === 0) return onClose();
    haptics.play("warning");
    setStep({ name: "skipped", result });
  }

  return { step, startFlow, progress, cancelTask, mismatchWarning, delivery };
}
