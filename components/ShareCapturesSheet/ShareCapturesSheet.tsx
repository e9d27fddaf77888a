import type { ReactElement } from "react";

import type { ShareAction } from "../../types/sharing";
import { FileDeliveryDialogs } from "../FileDeliveryDialogs";
import { MismatchDialog } from "../MismatchDialog";
import { ProgressDialog } from "../ProgressDialog";
import { StagingErrorDialog } from "../StagingErrorDialog";
import { ACTION_LABELS } from "./actionLabels";
import { ShareOptionsSheet } from "./ShareOptionsSheet";
import { SkippedFilesDialog } from "./SkippedFilesDialog";
import { useShareFlow } from "./useShareFlow";

const STAGING_FAILURE = {
  icon: "alert-circle-outline",
  title: "Couldn’t prepare the files",
  message: "Your captures are unchanged. Please try again.",
} as const;

interface ShareCapturesSheetProps {
  captureIds: readonly string[];
  action: ShareAction;
  /** Called once the whole flow has ended, however it ended. Must unmount this component. */
  onClose: () => void;
}

/** The flow for sharing or saving captures, from the options to the result. Open while it is mounted. */
export function ShareCapturesSheet({ captureIds, action, onClose }: ShareCapturesSheetProps): ReactElement {
  const { step, startFlow, progress, cancelTask, mismatchWarning, delivery } = useShareFlow(
    captureIds,
    onClose,
  );

  return (
    <>
      <ShareOptionsSheet
        isVisible={step.name === "choosing"}
        captureIds={captureIds}
        action={action}
        onSubmit={startFlow}
        onDismiss={onClose}
      />
      <ProgressDialog
        title={step.name === "verifying" ? "Checking fingerprints" : "Preparing files"}
        progress={progress}
        onCancel={cancelTask}
      />
      {mismatchWarning && <MismatchDialog actionLabel={ACTION_LABELS[action]} warning={mismatchWarning} />}
      <FileDeliveryDialogs delivery={delivery} />
      {step.name === "failed" && (
        <StagingErrorDialog error={step.error} fallback={STAGING_FAILURE} onClose={onClose} />
      )}
      {step.name === "skipped" && (
        <SkippedFilesDialog action={action} result={step.result} onClose={onClose} />
      )}
    </>
  );
}
