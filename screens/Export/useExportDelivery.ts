import { formatCount } from "../../domain/text";
import { useCancellableTask } from "../../hooks/useCancellableTask";
import { useConfirmation, type PendingConfirmation } from "../../hooks/useConfirmation";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { useToast } from "../../hooks/useToast";
import { saveToDirectory } from "../../services/exportFiles";
import { attempt } from "../../services/tasks";
import type { PickedDirectory } from "../../types/device";
import type { ExportFile } from "../../types/export";
import type { TaskProgress } from "../../types/tasks";

/** The functions never reject: they report their own results. */
export interface ExportDelivery {
  shareFiles: (files: readonly ExportFile[]) => Promise<void>;
  saveFiles: (files: readonly ExportFile[]) => Promise<void>;
  previewFile: (file: ExportFile) => Promise<void>;
  saveProgress: TaskProgress | null;
  cancelSave: () => void;
  /** Its details are the files that were not saved. */
  shareSheetOffer: PendingConfirmation<readonly ExportFile[]> | null;
}

function formatSavedMessage(savedNames: readonly string[]): string {
  return `Saved ${savedNames.length === 1 ? savedNames.join() : formatCount(savedNames.length, "file")} to the folder.`;
}

/** Render `ExportDeliveryDialogs` with the result. */
export function useExportDelivery(): ExportDelivery {
  const device = useDeviceServices();
  const showToast = useToast();
  const { deliverFiles } = useFileDelivery();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [shareSheetOffer, confirmShareSheet] = useConfirmation<readonly ExportFile[]>();
  const shareFiles = (files: readonly ExportFile[]): Promise<void> => deliverFiles("share", files);

  async function offerShareSheet(files: readonly ExportFile[]): Promise<void> {
    device.haptics.play("warning");
    if (await confirmShareSheet(files)) await shareFiles(files);
  }

  async function copyFiles(directory: PickedDirectory, files: readonly ExportFile[]): Promise<void> {
    const releaseKeepAwake = device.keepAwake.acquire();
    const outcome = await runTask(files.length, (taskOptions) =>
      saveToDirectory(device, directory, files, taskOptions),
    );
    releaseKeepAwake();
    if (outcome.status === "failed") return offerShareSheet(files);
    if (outcome.status === "ignored" || outcome.value === null) return;

    const { savedNames, failedFiles } = outcome.value;
    if (savedNames.length > 0) showToast(formatSavedMessage(savedNames));
    if (failedFiles.length > 0) return offerShareSheet(failedFiles);
    if (outcome.status === "completed") device.haptics.play("success");
  }

  function saveFiles(files: readonly ExportFile[]): Promise<void> {
    return device.directoryPicker.pickDirectory().then(
      (directory) => (directory === null ? undefined : copyFiles(directory, files)),
      () => offerShareSheet(files),
    );
  }

  async function previewFile({ uri }: ExportFile): Promise<void> {
    const isOpened = await attempt(device.printer.previewPdf(uri));
    if (!isOpened) showToast("The preview couldn’t be opened. You can still share or save the report.");
  }

  return {
    shareFiles,
    saveFiles,
    previewFile,
    saveProgress: progress,
    cancelSave: cancelTask,
    shareSheetOffer,
  };
}
