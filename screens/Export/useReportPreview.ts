import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useToast } from "../../hooks/useToast";
import { tryOperation } from "../../services/tasks";
import type { ExportFile } from "../../types/export";

/** Returns a function that opens a PDF in the system's preview. It reports a failure instead of rejecting. */
export function useReportPreview(): (file: ExportFile) => Promise<void> {
  const { printer } = useDeviceServices();
  const showToast = useToast();
  return async ({ uri }) => {
    const isOpened = await tryOperation(printer.previewPdf(uri));
    if (!isOpened) showToast("The preview couldn’t be opened. You can still share or save the report.");
  };
}
