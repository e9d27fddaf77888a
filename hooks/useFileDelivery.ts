import { formatMediaCounts } from "../domain/sharing";
import { formatCount } from "../domain/text";
import { saveToDirectory } from "../services/exportFiles";
import { saveToMediaLibrary } from "../services/shareService";
import { tryOperation } from "../services/tasks";
import type { PickedDirectory } from "../types/device";
import type { ExportFile } from "../types/export";
import type { ShareAction, StagedFile } from "../types/sharing";
import type { TaskOptions, TaskProgress } from "../types/tasks";
import { useCancellableTask } from "./useCancellableTask";
import { useConfirmation, type PendingConfirmation } from "./useConfirmation";
import { useDeviceServices } from "./useDeviceServices";
import { useToast } from "./useToast";

export interface UnsavedFiles {
  reason: "libraryDenied" | "libraryFailed" | "directoryFailed";
  files: readonly StagedFile[];
}

/** Writes files to one destination, and resolves with those that failed. */
type SaveTask = (taskOptions: TaskOptions) => Promise<readonly StagedFile[]>;

/** The functions resolve when the user has answered every prompt. They never reject: they report their own results. */
export interface FileDelivery {
  shareFiles: (files: readonly StagedFile[]) => Promise<void>;
  /** "save" adds the files to the media library. */
  deliverMedia: (action: ShareAction, files: readonly StagedFile[]) => Promise<void>;
  saveToPickedDirectory: (files: readonly ExportFile[]) => Promise<void>;
  saveProgress: TaskProgress | null;
  cancelSave: () => void;
  shareSheetOffer: PendingConfirmation<UnsavedFiles> | null;
}

/**
 * Hands files to the share sheet, or saves them with the share sheet as the fallback. Render
 * `FileDeliveryDialogs` with the result.
 */
export function useFileDelivery(): FileDelivery {
  const device = useDeviceServices();
  const showToast = useToast();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [shareSheetOffer, confirmShareSheet] = useConfirmation<UnsavedFiles>();

  async function shareFiles(files: readonly StagedFile[]): Promise<void> {
    const isOpened = await tryOperation(device.shareSheet.share(files));
    if (!isOpened) showToast("Sharing couldn’t be started. Please try again.");
  }

  async function offerShareSheet(unsavedFiles: UnsavedFiles): Promise<void> {
    device.haptics.play("warning");
    if (await confirmShareSheet(unsavedFiles)) await shareFiles(unsavedFiles.files);
  }

  async function runSave(
    files: readonly StagedFile[],
    reason: UnsavedFiles["reason"],
    saveTask: SaveTask,
  ): Promise<void> {
    const outcome = await runTask(files.length, saveTask);
    if (outcome.status === "ignored") return;
    const failedFiles = outcome.status === "failed" ? files : (outcome.value ?? []);
    if (failedFiles.length > 0) await offerShareSheet({ reason, files: failedFiles });
    else if (outcome.status === "completed") device.haptics.play("success");
  }

  async function addToMediaLibrary(files: readonly StagedFile[]): Promise<void> {
    const hasAccess = await device.mediaLibrary.requestWriteAccess().catch(() => false);
    if (!hasAccess) return offerShareSheet({ reason: "libraryDenied", files });
    return runSave(files, "libraryFailed", async (taskOptions) => {
      const { savedFiles, failedFiles } = await saveToMediaLibrary(device, files, taskOptions);
      if (savedFiles.length > 0) showToast(`Saved ${formatMediaCounts(savedFiles)} to your photo library.`);
      return failedFiles;
    });
  }

  function copyToDirectory(directory: PickedDirectory, files: readonly ExportFile[]): Promise<void> {
    return runSave(files, "directoryFailed", async (taskOptions) => {
      const { savedNames, failedFiles } = await saveToDirectory(device, directory, files, taskOptions);
      const subject = savedNames.length === 1 ? savedNames.join() : formatCount(savedNames.length, "file");
      if (savedNames.length > 0) showToast(`Saved ${subject} to the folder.`);
      return failedFiles;
    });
  }

  function saveToPickedDirectory(files: readonly ExportFile[]): Promise<void> {
    return device.directoryPicker.pickDirectory().then(
      (directory) => (directory === null ? undefined : copyToDirectory(directory, files)),
      () => offerShareSheet({ reason: "directoryFailed", files }),
    );
  }

  return {
    shareFiles,
    deliverMedia: (action, files) => (action === "share" ? shareFiles(files) : addToMediaLibrary(files)),
    saveToPickedDirectory,
    saveProgress: progress,
    cancelSave: cancelTask,
    shareSheetOffer,
  };
}
