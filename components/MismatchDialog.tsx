import type { ReactElement } from "react";

import { INTEGRITY_DISCLAIMER } from "../domain/integrity";
import { formatCount } from "../domain/text";
import type { PendingConfirmation } from "../hooks/useConfirmation";
import type { Capture } from "../types/records";
import { ConfirmDialog } from "./ConfirmDialog";
import { createFileRow, getResultHeading } from "./countRows";
import { CountTable } from "./CountTable";
import { Footnote } from "./Footnote";

interface MismatchDialogProps {
  /** The verb of the confirm button, such as "Share". */
  actionLabel: string;
  warning: PendingConfirmation<Capture[]>;
}

/** The warning of `useMismatchWarning`. */
export function MismatchDialog({ actionLabel, warning }: MismatchDialogProps): ReactElement {
  const captures = warning.details;
  const isSingle = captures.length === 1;
  return (
    <ConfirmDialog
      isVisible
      icon="alert-outline"
      tone="error"
      title={`${formatCount(captures.length, "file")} ${isSingle ? "has" : "have"} changed`}
      message={
        isSingle
          ? "It no longer matches its recorded fingerprint."
          : "They no longer match their recorded fingerprints."
      }
      confirmLabel={`${actionLabel} anyway`}
      onConfirm={warning.confirm}
      onCancel={warning.cancel}
    >
      <CountTable rows={[createFileRow(getResultHeading("mismatch"), captures)]} />
      <Footnote text={INTEGRITY_DISCLAIMER} />
    </ConfirmDialog>
  );
}
