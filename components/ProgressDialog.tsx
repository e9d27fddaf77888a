import type { ReactElement } from "react";

import type { TaskProgress } from "../types/tasks";
import { AppButton } from "./AppButton";
import { AppDialog } from "./AppDialog";
import { ProgressMeter } from "./ProgressMeter";

interface ProgressDialogProps {
  title: string;
  /** Null hides the dialog. */
  progress: TaskProgress | null;
  onCancel: () => void;
}

export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps): ReactElement | null {
  if (progress === null) return null;
  return (
    <AppDialog
      isVisible
      title={title}
      onDismiss={onCancel}
      actions={<AppButton label="Cancel" variant="text" onPress={onCancel} />}
    >
      <ProgressMeter label={title} progress={progress} />
    </AppDialog>
  );
}
