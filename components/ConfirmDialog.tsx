import type { ReactElement } from "react";

import type { PressHandler } from "../hooks/usePressGuard";
import { AppButton } from "./AppButton";
import { AppDialog, type AppDialogProps } from "./AppDialog";

interface ConfirmDialogProps extends Omit<AppDialogProps, "actions" | "onDismiss"> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: PressHandler;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  tone = isDestructive ? "error" : "info",
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <AppDialog
      {...dialogProps}
      tone={tone}
      onDismiss={onCancel}
      actions={
        <>
          <AppButton
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={onConfirm}
          />
          <AppButton label={cancelLabel} variant="text" onPress={onCancel} />
        </>
      }
    />
  );
}
