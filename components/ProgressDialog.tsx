import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { colors } from "../constants/theme";
import type { TaskProgress } from "../types/tasks";
import { AppButton } from "./AppButton";
import { AppDialog } from "./AppDialog";
import { ProgressMeter } from "./ProgressMeter";

interface ProgressDialogProps {
  title: string;
  /** Null hides the dialog. */
  progress: TaskProgress | null;
  /** Omitted for a task that cannot be interrupted. */
  onCancel?: () => void;
}

/** A task with one item has no intermediate progress, so it shows a spinner instead of a bar. */
export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps): ReactElement | null {
  if (progress === null) return null;
  return (
    <AppDialog
      isVisible
      title={title}
      onDismiss={onCancel}
      actions={onCancel && <AppButton label="Cancel" variant="text" onPress={onCancel} />}
    >
      {progress.totalCount === 1 ? (
        <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
      ) : (
        <ProgressMeter label={title} progress={progress} />
      )}
    </AppDialog>
  );
}
