import { useState } from "react";

import type { DiscardDialogProps } from "./useDiscardGuard";

interface DiscardConfirmation {
  requestClose: () => void;
  /** For `DiscardDialog`. Hide the sheet while it is visible. */
  dialogProps: DiscardDialogProps;
}

/** Asks before a sheet with unsaved changes is closed. A screen uses `useDiscardGuard` instead. */
export function useDiscardConfirmation(hasChanges: boolean, onClose: () => void): DiscardConfirmation {
  const [isVisible, setIsVisible] = useState(false);
  return {
    requestClose: () => (hasChanges ? setIsVisible(true) : onClose()),
    dialogProps: { isVisible, onDiscard: onClose, onKeepEditing: () => setIsVisible(false) },
  };
}
