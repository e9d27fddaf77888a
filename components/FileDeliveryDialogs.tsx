import type { ReactElement } from "react";

import { formatMediaCounts } from "../domain/sharing";
import type { FileDelivery } from "../hooks/useFileDelivery";
import { ConfirmDialog } from "./ConfirmDialog";
import { CountTable } from "./CountTable";
import { ProgressDialog } from "./ProgressDialog";

const OFFER_MESSAGES = {
  accessDenied:
    "Chalkline isn’t allowed to add to your photo library. You can allow it in your phone’s settings, or share instead.",
  saveFailed: "Your photo library refused the save. You can share instead.",
} as const;

/** The progress and the share sheet offer of `useFileDelivery`. */
export function FileDeliveryDialogs({ delivery }: { delivery: FileDelivery }): ReactElement {
  const { saveProgress, cancelSave, shareSheetOffer } = delivery;
  if (shareSheetOffer === null)
    return <ProgressDialog title="Saving" progress={saveProgress} onCancel={cancelSave} />;

  const { reason, files } = shareSheetOffer.details;
  const fileNames = files.map(({ fileName }) => fileName);
  return (
    <ConfirmDialog
      isVisible
      icon="download-off-outline"
      tone="warning"
      title={`Couldn’t save ${formatMediaCounts(files)}`}
      message={OFFER_MESSAGES[reason]}
      confirmLabel="Share instead"
      onConfirm={shareSheetOffer.confirm}
      onCancel={shareSheetOffer.cancel}
    >
      {reason === "saveFailed" && (
        <CountTable
          rows={[
            {
              icon: "alert-circle-outline",
              tone: "error",
              label: "Not saved",
              count: files.length,
              fileNames,
            },
          ]}
        />
      )}
    </ConfirmDialog>
  );
}
