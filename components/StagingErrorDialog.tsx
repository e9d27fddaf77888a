import type { ReactElement } from "react";

import { formatByteSize } from "../domain/text";
import { InsufficientSpaceError } from "../services/freeSpace";
import type { IconName } from "./Icon";
import { MessageDialog } from "./MessageDialog";

interface ErrorDescription {
  icon: IconName;
  title: string;
  message: string;
}

interface StagingErrorDialogProps {
  error: unknown;
  /** Shown unless `error` is an `InsufficientSpaceError`. */
  fallback: ErrorDescription;
  onClose: () => void;
}

export function describeSpaceError(error: InsufficientSpaceError, advice: string): ErrorDescription {
  const requiredSize = formatByteSize(error.requiredBytes);
  const freeSize = formatByteSize(error.freeSpaceBytes);
  return {
    icon: "database-alert-outline",
    title: "Not enough storage",
    message: `This needs about ${requiredSize}, and your phone has ${freeSize} left. ${advice}`,
  };
}

/** Says why the files to share or save could not be written. It is open while mounted. */
export function StagingErrorDialog({ error, fallback, onClose }: StagingErrorDialogProps): ReactElement {
  const description =
    error instanceof InsufficientSpaceError
      ? describeSpaceError(error, "Free up some space and try again.")
      : fallback;
  return <MessageDialog {...description} tone="error" onClose={onClose} />;
}
