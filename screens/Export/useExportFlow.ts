import { useState } from "react";

import { useAppDispatch } from "../../hooks/useAppStore";
import { useCancellableTask, type TaskOutcome } from "../../hooks/useCancellableTask";
import { useConfirmation, type PendingConfirmation } from "../../hooks/useConfirmation";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { planArchive } from "../../store/archiveThunks";
import { runExport } from "../../store/exportThunks";
import type { ArchivePart } from "../../types/archive";
import type { ExportOutput, ExportRequest } from "../../types/export";
import type { TaskProgress } from "../../types/tasks";

export type StoppedStep = { request: ExportRequest } & (
  { name: "cancelled" } | { name: "failed"; error: unknown } | { name: "allSkipped"; output: ExportOutput }
);

type ExportStep =
  | { name: "options" }
  | { name: "building"; request: ExportRequest }
  | { name: "done"; request: ExportRequest; output: ExportOutput }
  | StoppedStep;

interface ExportFlow {
  step: ExportStep;
  /** Outside the "building" step, it is not null while an archive is being planned. */
  progress: TaskProgress | null;
  partsConfirmation: PendingConfirmation<ArchivePart[]> | null;
  /** Asks first if an archive needs several parts. */
  startExport: (request: ExportRequest) => Promise<void>;
  cancelExport: () => void;
  showOptions: () => void;
}

function getFinalStep(request: ExportRequest, outcome: TaskOutcome<ExportOutput>): ExportStep | null {
  switch (outcome.status) {
    case "completed":
      return { name: outcome.value.files.length > 0 ? "done" : "allSkipped", request, output: outcome.value };
    case "failed":
      return { name: "failed", request, error: outcome.error };
    case "cancelled":
      return { name: "cancelled", request };
    case "ignored":
      return null;
  }
}

/** Unmounting cancels a running export. */
export function useExportFlow(): ExportFlow {
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const [step, setStep] = useState<ExportStep>({ name: "options" });
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [partsConfirmation, confirmParts] = useConfirmation<ArchivePart[]>();

  async function buildExport(request: ExportRequest): Promise<void> {
    setStep({ name: "building", request });
    const outcome = await runTask(request.captureIds.length, (taskOptions) =>
      dispatch(runExport(request, taskOptions)),
    );
    if (outcome.status === "failed") haptics.play("error");
    if (outcome.status === "completed") {
      const { skippedIds, mismatchedIds } = outcome.value;
      haptics.play(skippedIds.length + mismatchedIds.length > 0 ? "warning" : "success");
    }
    const finalStep = getFinalStep(request, outcome);
    if (finalStep) setStep(finalStep);
  }

  /** Resolves with whether to build the archive. */
  async function confirmArchivePlan(request: ExportRequest): Promise<boolean> {
    const outcome = await runTask(request.captureIds.length, ({ signal }) =>
      dispatch(planArchive(request.captureIds, signal)),
    );
    if (outcome.status === "failed") setStep({ name: "failed", request, error: outcome.error });
    if (outcome.status !== "completed") return false;
    return outcome.value.length <= 1 || confirmParts(outcome.value);
  }

  async function startExport(request: ExportRequest): Promise<void> {
    if (request.type === "pdf" || (await confirmArchivePlan(request))) await buildExport(request);
  }

  return {
    step,
    progress,
    partsConfirmation,
    startExport,
    cancelExport: cancelTask,
    showOptions: () => setStep({ name: "options" }),
  };
}
