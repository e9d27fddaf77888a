import { formatMediaCounts } from "../domain/sharing";
import { saveToMediaLibrary } from "../services/shareService";
import { attempt } from "../services/tasks";
import type { ShareAction, StagedFile } from "../types/sharing";
import type { TaskProgress } from "../types/tasks";
import { useCancellableTask } from "./useCancellableTask";
import { useConfirmation, type PendingConfirmation } from "./useConfirmation";
import { useDeviceServices } from "./useDeviceServices";
import { useToast } from "./useToast";

interface UnsavedFiles {
  reason: "accessDenied" | "saveFailed";
  files: readonly StagedFile[];
}

export interface FileDelivery {
  /** Resolves when the user has answered every prompt. Never rejects: it reports its own results. */
  deliverFiles: (action: ShareAction, files: readonly StagedFile[]) => Promise<void>;
  saveProgress: TaskProgress | null;
  cancelSave: () => void;
  shareSheetOffer: PendingConfirmation<UnsavedFiles> | null;
}

/**
 * Hands staged files to the share sheet, or saves them to the media library with the share sheet as the
 * fallback. Render `FileDeliveryDialogs` with the result.
 */
export function useFileDelivery(): FileDelivery {
  const device = useDeviceServices();
  const showToast = useToast();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [shareSheetOffer, confirmShareSheet] = useConfirmation<UnsavedFiles>();

  async function shareFiles(files: readonly StagedFile[]): Promise<void> {
    const isOpened = await attempt(device.shareSheet.share(files));
    if (!isOpened) showToast("Sharing couldn’t be started. Please try again.");
  }

  async function offerShareSheet(unsavedFiles: UnsavedFiles): Promise<void> {
    device.haptics.play("warning");
    if (await confirmShareSheet(unsavedFiles)) await shareFiles(unsavedFiles.files);
  }

  async function saveFiles(files: readonly StagedFile[]): Promise<void> {
    const hasAccess = await device.mediaLibrary.requestWriteAccess().catch(() => false);
    if (!hasAccess) return offerShareSheet({ reason: "accessDenied", files });

    const outcome = await runTask(files.length, (taskOptions) =>
      saveToMediaLibrary(device, files, taskOptions),
    );
    if (!("value" in outcome) || outcome.value === null) return;
    const { savedFiles, failedFiles } = outcome.value;
    if (savedFiles.length > 0) showToast(`Saved ${formatMediaCounts(savedFiles)} to your photo library.`);
    if (failedFiles.length > 0) return offerShareSheet({ reason: "saveFailed", files: failedFiles });
    if (outcome.status === "completed") device.haptics.play("success");
  }

  return {
    deliverFiles: (action, files) => (action === "share" ? shareFiles(files) : saveFiles(files)),
    saveProgress: progress,
    cancelSave: cancelTask,
    shareSheetOffer,
  };
}
