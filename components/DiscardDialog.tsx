import type { ReactElement } from "react";

import type { DiscardDialogProps } from "../hooks/useDiscardGuard";
import { ConfirmDialog } from "./ConfirmDialog";

export function DiscardDialog({ isVisible, onDiscard, onKeepEditing }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
