import { useState } from "react";

import { formatCount, formatInteger } from "../domain/text";
import { selectCapturesByIds } from "../store/capturesSlice";
import { verifyCaptures } from "../store/verifyThunks";
import type { Verification, VerifyResult } from "../types/records";
import type { TaskProgress } from "../types/tasks";
import { useAppStore } from "./useAppStore";
import { useCancellableTask } from "./useCancellableTask";
import { useDeviceServices } from "./useDeviceServices";
import { useToast } from "./useToast";

export interface VerificationSummary {
  counts: Record<VerifyResult, number>;
  checkedCount: number;
  /** Greater than 0 only after a cancel. */
  uncheckedCount: number;
  /** How many of the checked captures had their hash recorded by recovery. */
  recoveredCount: number;
  /** The mismatched and missing captures, in the order in which they were checked. */
  problemIds: string[];
}

export interface BatchVerification {
  progress: TaskProgress | null;
  summary: VerificationSummary | null;
  /** Never rejects. */
  start: (captureIds: readonly string[]) => Promise<void>;
  cancel: () => void;
  closeSummary: () => void;
}

/** Verifies many captures. Pass the result to `VerificationDialogs`. */
export function useBatchVerification(): BatchVerification {
  const store = useAppStore();
  const { haptics } = useDeviceServices();
  const showToast = useToast();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [summary, setSummary] = useState<VerificationSummary | null>(null);

  function summarizeResults(
    verifications: readonly Verification[],
    uncheckedCount: number,
  ): VerificationSummary {
    const counts = { match: 0, mismatch: 0, missing: 0 };
    for (const { result } of verifications) counts[result] += 1;
    const checkedIds = verifications.map(({ captureId }) => captureId);
    return {
      counts,
      checkedCount: verifications.length,
      uncheckedCount,
      recoveredCount: selectCapturesByIds(store.getState(), checkedIds).filter(({ recovered }) => recovered)
        .length,
      problemIds: verifications.filter(({ result }) => result !== "match").map(({ captureId }) => captureId),
    };
  }

  async function start(captureIds: readonly string[]): Promise<void> {
    const outcome = await runTask(captureIds.length, (options) =>
      store.dispatch(verifyCaptures(captureIds, options)),
    );
    if (outcome.status === "ignored") return;
    if (outcome.status === "failed") {
      showToast("Couldn’t finish checking. Try again.");
      return;
    }

    const verifications = outcome.value ?? [];
    const uncheckedCount = outcome.status === "cancelled" ? captureIds.length - verifications.length : 0;
    const nextSummary = summarizeResults(verifications, uncheckedCount);
    const hasProblems = nextSummary.problemIds.length > 0;
    if (uncheckedCount > 0 && !hasProblems) {
      showToast(
        `Stopped after ${formatInteger(verifications.length)} of ${formatCount(captureIds.length, "capture")}.`,
      );
      return;
    }
    haptics.play(hasProblems ? "warning" : "success");
    setSummary(nextSummary);
  }

  return { progress, summary, start, cancel: cancelTask, closeSummary: () => setSummary(null) };
}
