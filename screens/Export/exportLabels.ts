import type { IconName } from "../../components/Icon";
import { formatByteSize, formatCount } from "../../domain/text";
import type { ExportFile } from "../../types/export";
import type { ExportType } from "../../types/records";

export const EXPORT_LABELS: Record<
  ExportType,
  { name: string; noun: string; action: string; icon: IconName }
> = {
  pdf: { name: "PDF report", noun: "report", action: "Create PDF", icon: "file-document-outline" },
  zip: { name: "ZIP archive", noun: "archive", action: "Create ZIP", icon: "folder-zip-outline" },
};

/** "4.9 MB" or "2 parts · 5.1 GB" */
export function formatOutputSize(files: readonly ExportFile[]): string {
  const size = formatByteSize(files.reduce((total, { sizeBytes }) => total + sizeBytes, 0));
  return files.length > 1 ? `${formatCount(files.length, "part")} · ${size}` : size;
}
