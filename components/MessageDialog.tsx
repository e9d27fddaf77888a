import type { ReactElement } from "react";

import { AppButton } from "./AppButton";
import { AppDialog, type AppDialogProps } from "./AppDialog";

interface MessageDialogProps extends Omit<AppDialogProps, "isVisible" | "actions" | "onDismiss"> {
  onClose: () => void;
}

/** A dialog whose only action is Close. It is open while mounted. */
export function MessageDialog({ onClose, ...dialogProps }: MessageDialogProps): ReactElement {
  return (
    <AppDialog
      {...dialogProps}
      isVisible
      onDismiss={onClose}
      actions={<AppButton label="Close" onPress={onClose} />}
    />
  );
}
