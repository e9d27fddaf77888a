import { useState } from "react";

import { PAIR_SIDES, type PairPhotos } from "../../domain/pairs";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useCancellableTask } from "../../hooks/useCancellableTask";
import type { PendingConfirmation } from "../../hooks/useConfirmation";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useMismatchWarning } from "../../hooks/useMismatchWarning";
import { COMPOSITE_STEP_COUNT, type CompositeFile } from "../../services/compositeService";
import { stageComposite } from "../../store/pairThunks";
import { verifyCaptures } from "../../store/verifyThunks";
import type { Capture } from "../../types/records";
import type { TaskProgress } from "../../types/tasks";

type CompositeStep =
  | { name: "idle" | "verifying" | "staging" }
  | { name: "missing"; captures: Capture[] }
  | { name: "failed"; error: unknown }
  | { name: "ready"; file: CompositeFile };

export interface CompositeExport {
  step: CompositeStep;
  startExport: (photos: PairPhotos) => Promise<void>;
  endExport: () => void;
  progress: TaskProgress | null;
  cancelTask: () => void;
  mismatchWarning: PendingConfirmation<Capture[]> | null;
}

const IDLE_STEP: CompositeStep = { name: "idle" };

/** Verifies both originals and stages their composite. Render `CompositeDialogs` with the result. */
export function useCompositeExport(): CompositeExport {
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const [step, setStep] = useState<CompositeStep>(IDLE_STEP);
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [mismatchWarning, confirmMismatches] = useMismatchWarning();

  /** Resolves with the step that the export ends on. */
  async function runExport(photos: PairPhotos): Promise<CompositeStep> {
    const captures = PAIR_SIDES.map((side) => photos[side]);
    const captureIds = captures.map(({ id }) => id);
    setStep({ name: "verifying" });
    const verified = await runTask(captureIds.length, (options) =>
      dispatch(verifyCaptures(captureIds, options)),
    );
    if (verified.status !== "completed") return IDLE_STEP;

    const missingIds = verified.value
      .filter(({ result }) => result === "missing")
      .map(({ captureId }) => captureId);
    const missingCaptures = captures.filter(({ id }) => missingIds.includes(id));
    if (missingCaptures.length > 0) return { name: "missing", captures: missingCaptures };
    if (!(await confirmMismatches(captureIds))) return IDLE_STEP;

    setStep({ name: "staging" });
    const staged = await runTask(COMPOSITE_STEP_COUNT, (options) =>
      dispatch(stageComposite(photos, options)),
    );
    if (staged.status === "failed") return { name: "failed", error: staged.error };
    return staged.status === "completed" && staged.value ? { name: "ready", file: staged.value } : IDLE_STEP;
  }

  async function startExport(photos: PairPhotos): Promise<void> {
    const finalStep = await runExport(photos);
    if (finalStep.name !== "idle") haptics.play(finalStep.name === "ready" ? "success" : "error");
    setStep(finalStep);
  }

  return { step, startExport, endExport: () => setStep(IDLE_STEP), progress, cancelTask, mismatchWarning };
}
