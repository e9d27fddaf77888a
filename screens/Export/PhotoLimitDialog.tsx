import type { ReactElement } from "react";

import { AppButton } from "../../components/AppButton";
import { AppDialog } from "../../components/AppDialog";
import { MAX_REPORT_PHOTO_COUNT } from "../../constants/limits";

interface PhotoLimitDialogProps {
  message: string;
  onChoose: () => void;
  onKeepNewest: () => void;
  onSwitchToArchive: () => void;
  onCancel: () => void;
}

export function PhotoLimitDialog({
  message,
  onChoose,
  onKeepNewest,
  onSwitchToArchive,
  onCancel,
}: PhotoLimitDialogProps): ReactElement {
  return (
    <AppDialog
      isVisible
      icon="image-multiple-outline"
      tone="warning"
      title="Too many photos for one report"
      message={message}
      onDismiss={onCancel}
      actions={
        <>
          <AppButton label="Choose photos" onPress={onChoose} />
          <AppButton
            label={`Keep the newest ${MAX_REPORT_PHOTO_COUNT}`}
            variant="tonal"
            onPress={onKeepNewest}
          />
          <AppButton label="Put them all in a ZIP" variant="tonal" onPress={onSwitchToArchive} />
          <AppButton label="Cancel" variant="text" onPress={onCancel} />
        </>
      }
    />
  );
}
