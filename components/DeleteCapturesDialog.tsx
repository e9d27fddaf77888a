import { type ReactElement, useState } from "react";

import { formatCount, formatInteger } from "../domain/text";
import { useAppStore } from "../hooks/useAppStore";
import { useCancellableTask } from "../hooks/useCancellableTask";
import { useToast } from "../hooks/useToast";
import { selectCapturesByIds } from "../store/capturesSlice";
import { deleteCaptures, type DeleteOutcome } from "../store/deleteThunks";
import { selectPairs } from "../store/pairsSlice";
import type { RootState } from "../store/types";
import type { Capture } from "../types/records";
import { ConfirmDialog } from "./ConfirmDialog";
import { createFileRow, getFailureHeading, getSuccessHeading, omitEmptyRows } from "./countRows";
import { type CountRow, CountTable } from "./CountTable";
import { MessageDialog } from "./MessageDialog";
import { ProgressDialog } from "./ProgressDialog";

interface DeleteCapturesDialogProps {
  /** Must not change while the dialog is mounted. */
  captureIds: readonly string[];
  /** Called when the flow has ended, whatever its outcome. Must unmount the dialog. */
  onClose: () => void;
  /** Called just before `onClose` if at least one capture was deleted. */
  onDeleted?: () => void;
}

interface PartialFailure {
  deletedCount: number;
  failedCaptures: Capture[];
}

function countAffectedPairs(state: RootState, captureIds: readonly string[]): number {
  const idSet = new Set(captureIds);
  return selectPairs(state).filter(({ beforeId, afterId }) => idSet.has(beforeId) || idSet.has(afterId))
    .length;
}

function formatQuestion(captureCount: number, pairCount: number): string {
  const pairsText = pairCount > 0 ? ` and ${formatCount(pairCount, "Before/After pair")}` : "";
  return `Delete ${formatCount(captureCount, "capture")}${pairsText}?`;
}

function formatConsequence(captureCount: number, pairCount: number): string {
  const subject = captureCount === 1 ? "The original and its details" : "The originals and their details";
  const pairsText = pairCount > 0 ? " Paired photos that you aren’t deleting are kept." : "";
  return `${subject} will be erased from this phone. This can’t be undone.${pairsText}`;
}

function formatOutcome(deletedCount: number, totalCount: number): string {
  if (deletedCount === totalCount) return `${formatCount(deletedCount, "capture")} deleted`;
  return `Stopped. ${formatInteger(deletedCount)} of ${formatCount(totalCount, "capture")} deleted.`;
}

function listFailureRows({ deletedCount, failedCaptures }: PartialFailure): CountRow[] {
  return omitEmptyRows([
    { ...getSuccessHeading("Deleted"), count: deletedCount },
    createFileRow(getFailureHeading("Not deleted"), failedCaptures),
  ]);
}

/** The whole delete flow: confirmation, progress and result. It is open while mounted. */
export function DeleteCapturesDialog({
  captureIds,
  onClose,
  onDeleted,
}: DeleteCapturesDialogProps): ReactElement {
  const store = useAppStore();
  const showToast = useToast();
  const { progress, runTask, cancelTask } = useCancellableTask();
  // Counted once, so that the question does not change while the records are being removed.
  const [pairCount] = useState(() => countAffectedPairs(store.getState(), captureIds));
  const [failure, setFailure] = useState<PartialFailure | null>(null);
  const totalCount = captureIds.length;

  function endFlow(deletedCount: number): void {
    if (deletedCount > 0) onDeleted?.();
    onClose();
  }

  function reportOutcome({ deletedIds, failedIds }: DeleteOutcome): void {
    if (failedIds.length > 0) {
      setFailure({
        deletedCount: deletedIds.length,
        failedCaptures: selectCapturesByIds(store.getState(), failedIds),
      });
      return;
    }
    showToast(formatOutcome(deletedIds.length, totalCount));
    endFlow(deletedIds.length);
  }

  async function runDelete(): Promise<void> {
    const outcome = await runTask(totalCount, (options) =>
      store.dispatch(deleteCaptures(captureIds, options)),
    );
    if (outcome.status === "ignored") return;
    const deleteOutcome = outcome.status === "failed" ? null : outcome.value;
    reportOutcome(deleteOutcome ?? { deletedIds: [], failedIds: [...captureIds] });
  }

  if (failure !== null) {
    return (
      <MessageDialog
        icon="delete-alert-outline"
        tone="error"
        title={`Couldn’t delete ${formatCount(failure.failedCaptures.length, "capture")}`}
        message="The phone didn’t allow the change. Anything not deleted is still in the Library, so you can try again."
        onClose={() => endFlow(failure.deletedCount)}
      >
        <CountTable rows={listFailureRows(failure)} />
      </MessageDialog>
    );
  }

  if (progress !== null && totalCount > 1) {
    return <ProgressDialog title="Deleting captures" progress={progress} onCancel={cancelTask} />;
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="trash-can-outline"
      title={formatQuestion(totalCount, pairCount)}
      message={formatConsequence(totalCount, pairCount)}
      confirmLabel="Delete"
      onConfirm={runDelete}
      onCancel={onClose}
    />
  );
}
