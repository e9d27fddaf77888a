import { formatCount, formatInteger } from "../../domain/text";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useCancellableTask } from "../../hooks/useCancellableTask";
import { useToast } from "../../hooks/useToast";
import { EDIT_BATCH_SIZE, editCapturesInBatches } from "../../store/bulkEditThunks";
import type { CaptureEdit } from "../../store/editThunks";
import type { TaskProgress } from "../../types/tasks";

export interface BulkFlowProps {
  /** Newest first. Must not change while the flow is mounted. */
  captureIds: readonly string[];
  /** Called just before `onClose` if every capture was edited. */
  onEdited: () => void;
  /** Called when the flow has ended, whatever its outcome. Must unmount the flow. */
  onClose: () => void;
}

interface BulkEdit {
  isRunning: boolean;
  /** Null for an edit of one batch, which ends before a dialog could be read. */
  progress: TaskProgress | null;
  /** `outcomeText` completes the toast: "5 captures" + " moved to Deck". Never rejects. */
  applyEdit: (edit: CaptureEdit, outcomeText: string) => Promise<void>;
  cancelEdit: () => void;
}

export function useBulkEdit({ captureIds, onEdited, onClose }: BulkFlowProps): BulkEdit {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const totalCount = captureIds.length;

  async function applyEdit(edit: CaptureEdit, outcomeText: string): Promise<void> {
    const outcome = await runTask(totalCount, (options) =>
      dispatch(editCapturesInBatches(captureIds, edit, options)),
    );
    if (outcome.status === "ignored") return;
    const message = `${formatCount(totalCount, "capture")} ${outcomeText}`;
    if (outcome.status === "failed") {
      showToast("Couldn’t change every capture. Try again.");
    } else if (outcome.value === totalCount) {
      showToast(message);
      onEdited();
    } else {
      showToast(`Stopped. ${formatInteger(outcome.value ?? 0)} of ${message}.`);
    }
    onClose();
  }

  return {
    isRunning: progress !== null,
    progress: totalCount > EDIT_BATCH_SIZE ? progress : null,
    applyEdit,
    cancelEdit: cancelTask,
  };
}
