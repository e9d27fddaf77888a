import type { ReactElement } from "react";

import { formatCount } from "../../domain/text";
import type { ShareAction, SkipReason, StagingResult } from "../../types/sharing";
import {
  createFileRow,
  getFailureHeading,
  getResultHeading,
  getSuccessHeading,
  omitEmptyRows,
  type CountRowHeading,
} from "../countRows";
import { CountTable } from "../CountTable";
import { MessageDialog } from "../MessageDialog";

const SKIP_REASON_HEADINGS: Record<SkipReason, CountRowHeading> = {
  missing: getResultHeading("missing"),
  decodeFailed: { icon: "image-broken-variant", tone: "error", label: "Too damaged to stamp" },
  copyFailed: getFailureHeading("Couldn’t be copied"),
};

interface SkippedFilesDialogProps {
  action: ShareAction;
  result: StagingResult;
  onClose: () => void;
}

export function SkippedFilesDialog({ action, result, onClose }: SkippedFilesDialogProps): ReactElement {
  const { stagedFiles, skippedFiles } = result;
  const includedRow = { ...getSuccessHeading("Included"), count: stagedFiles.length };
  const skippedRows = Object.entries(SKIP_REASON_HEADINGS).map(([reason, heading]) =>
    createFileRow(
      heading,
      skippedFiles.filter((file) => file.reason === reason),
    ),
  );
  const title =
    stagedFiles.length === 0
      ? `Nothing to ${action}`
      : `${formatCount(skippedFiles.length, "file")} left out`;

  return (
    <MessageDialog icon="file-alert-outline" tone="warning" title={title} onClose={onClose}>
      <CountTable rows={omitEmptyRows([includedRow, ...skippedRows])} />
    </MessageDialog>
  );
}
