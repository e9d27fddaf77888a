import type { ReactElement } from "react";

import { formatMediaCounts } from "../domain/sharing";
import type { FileDelivery, UnsavedFiles } from "../hooks/useFileDelivery";
import { ConfirmDialog } from "./ConfirmDialog";
import { createFileRow, getFailureHeading } from "./countRows";
import { CountTable } from "./CountTable";
import { ProgressDialog } from "./ProgressDialog";

const OFFER_MESSAGES: Record<UnsavedFiles["reason"], string> = {
  libraryDenied:
    "Chalkline isn’t allowed to add to your photo library. You can allow it in your phone’s settings, or share instead.",
  libraryFailed: "Your photo library refused the save. You can share instead.",
  directoryFailed: "The folder may be full or read-only. You can share instead, or try another folder.",
};

/** The progress and the share sheet offer of `useFileDelivery`. */
export function FileDeliveryDialogs({ delivery }: { delivery: FileDelivery }): ReactElement {
  const { saveProgress, cancelSave, shareSheetOffer } = delivery;
  if (shareSheetOffer === null) {
    // A native copy cannot be interrupted, so Cancel only skips the files after the current one.
    const hasQueuedFiles = saveProgress !== null && saveProgress.completedCount + 1 < saveProgress.totalCount;
    return (
      <ProgressDialog
        title="Saving"
        progress={saveProgress}
        onCancel={hasQueuedFiles ? cancelSave : undefined}
      />
    );
  }

  const { reason, files } = shareSheetOffer.details;
  const isDirectory = reason === "directoryFailed";
  return (
    <ConfirmDialog
      isVisible
      icon={isDirectory ? "folder-alert-outline" : "download-off-outline"}
      tone="warning"
      title={`Couldn’t save ${isDirectory ? "to that folder" : formatMediaCounts(files)}`}
      message={OFFER_MESSAGES[reason]}
      confirmLabel="Share instead"
      onConfirm={shareSheetOffer.confirm}
      onCancel={shareSheetOffer.cancel}
    >
      {reason !== "libraryDenied" && (
        <CountTable rows={[createFileRow(getFailureHeading("Not saved"), files)]} />
      )}
    </ConfirmDialog>
  );
}
