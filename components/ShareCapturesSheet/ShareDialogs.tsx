import type { ReactElement } from "react";

import { INTEGRITY_DISCLAIMER, VERIFY_RESULT_LABELS } from "../../domain/integrity";
import { formatByteSize, formatCount } from "../../domain/text";
import type { PendingConfirmation } from "../../hooks/useConfirmation";
import { InsufficientSpaceError } from "../../services/freeSpace";
import type { ShareAction, SkipReason, StagingResult } from "../../types/sharing";
import { AppButton } from "../AppButton";
import { AppDialog } from "../AppDialog";
import { ConfirmDialog } from "../ConfirmDialog";
import { CountTable, type CountRow } from "../CountTable";
import { Footnote } from "../Footnote";
import { VERIFY_RESULT_STYLES } from "../verifyResultStyles";

const SKIP_REASON_ROWS: readonly (Pick<CountRow, "icon" | "tone" | "label"> & { reason: SkipReason })[] = [
  { reason: "missing", ...VERIFY_RESULT_STYLES.missing, label: VERIFY_RESULT_LABELS.missing },
  { reason: "decodeFailed", icon: "image-broken-variant", tone: "error", label: "Too damaged to stamp" },
  { reason: "copyFailed", icon: "alert-circle-outline", tone: "error", label: "Couldn’t be copied" },
];

interface MismatchDialogProps {
  /** The verb of the confirm button, such as "Share". */
  actionLabel: string;
  warning: PendingConfirmation<string[]>;
}

export function MismatchDialog({ actionLabel, warning }: MismatchDialogProps): ReactElement {
  const fileNames = warning.details;
  const count = fileNames.length;
  return (
    <ConfirmDialog
      isVisible
      icon="alert-outline"
      tone="error"
      title={count === 1 ? "1 file has changed" : `${formatCount(count, "file")} have changed`}
      message={
        count === 1
          ? "It no longer matches its recorded fingerprint."
          : "They no longer match their recorded fingerprints."
      }
      confirmLabel={`${actionLabel} anyway`}
      onConfirm={warning.confirm}
      onCancel={warning.cancel}
    >
      <CountTable
        rows={[{ ...VERIFY_RESULT_STYLES.mismatch, label: VERIFY_RESULT_LABELS.mismatch, count, fileNames }]}
      />
      <Footnote text={INTEGRITY_DISCLAIMER} />
    </ConfirmDialog>
  );
}

interface SkippedFilesDialogProps {
  action: ShareAction;
  result: StagingResult;
  onClose: () => void;
}

export function SkippedFilesDialog({ action, result, onClose }: SkippedFilesDialogProps): ReactElement {
  const { stagedFiles, skippedFiles } = result;
  const rows: CountRow[] = [
    { icon: "check-circle-outline", tone: "success", label: "Included", count: stagedFiles.length },
    ...SKIP_REASON_ROWS.map(({ reason, ...row }) => {
      const fileNames = skippedFiles.filter((file) => file.reason === reason).map(({ fileName }) => fileName);
      return { ...row, count: fileNames.length, fileNames };
    }),
  ];

  return (
    <AppDialog
      isVisible
      icon="file-alert-outline"
      tone="warning"
      title={
        stagedFiles.length === 0
          ? `Nothing to ${action}`
          : `${formatCount(skippedFiles.length, "file")} left out`
      }
      onDismiss={onClose}
      actions={<AppButton label="Done" onPress={onClose} />}
    >
      <CountTable rows={rows.filter(({ count }) => count > 0)} />
    </AppDialog>
  );
}

function describeStagingError(error: unknown): { title: string; message: string } {
  if (!(error instanceof InsufficientSpaceError)) {
    return { title: "Couldn’t prepare the files", message: "Your captures are unchanged. Please try again." };
  }
  const required = formatByteSize(error.requiredBytes);
  const free = formatByteSize(error.freeSpaceBytes);
  return {
    title: "Not enough storage",
    message: `This needs about ${required}, and your phone has ${free} left. Free up some space and try again.`,
  };
}

export function StagingErrorDialog({
  error,
  onClose,
}: {
  error: unknown;
  onClose: () => void;
}): ReactElement {
  return (
    <AppDialog
      isVisible
      icon="alert-circle-outline"
      tone="error"
      {...describeStagingError(error)}
      onDismiss={onClose}
      actions={<AppButton label="Close" onPress={onClose} />}
    />
  );
}
