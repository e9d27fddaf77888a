import type { ReactElement } from "react";

import type { ShareAction } from "../../types/sharing";
import { FileDeliveryDialogs } from "../FileDeliveryDialogs";
import { ProgressDialog } from "../ProgressDialog";
import { ACTION_LABELS } from "./actionLabels";
import { MismatchDialog, SkippedFilesDialog, StagingErrorDialog } from "./ShareDialogs";
import { ShareOptionsSheet } from "./ShareOptionsSheet";
import { useShareFlow } from "./useShareFlow";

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
      {step.name === "failed" && <StagingErrorDialog error={step.error} onClose={onClose} />}
      {step.name === "skipped" && (
        <SkippedFilesDialog action={action} result={step.result} onClose={onClose} />
      )}
    </>
  );
}
