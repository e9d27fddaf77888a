import type { ReactElement } from "react";

import { ConfirmDialog } from "../../components/ConfirmDialog";
import { CountTable } from "../../components/CountTable";
import { ProgressDialog } from "../../components/ProgressDialog";
import type { ExportDelivery } from "./useExportDelivery";

export function ExportDeliveryDialogs({ delivery }: { delivery: ExportDelivery }): ReactElement {
  const { saveProgress, cancelSave, shareSheetOffer } = delivery;
  if (shareSheetOffer === null) {
    return <ProgressDialog title="Saving to folder" progress={saveProgress} onCancel={cancelSave} />;
  }

  const fileNames = shareSheetOffer.details.map(({ fileName }) => fileName);
  return (
    <ConfirmDialog
      isVisible
      icon="folder-alert-outline"
      tone="warning"
      title="Couldn’t save to that folder"
      message="The folder may be full or read-only. You can share instead, or try another folder."
      confirmLabel="Share instead"
      onConfirm={shareSheetOffer.confirm}
      onCancel={shareSheetOffer.cancel}
    >
      <CountTable
        rows={[
          {
            icon: "alert-circle-outline",
            tone: "error",
            label: "Not saved",
            count: fileNames.length,
            fileNames,
          },
        ]}
      />
    </ConfirmDialog>
  );
}
