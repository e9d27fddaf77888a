import type { ReactElement } from "react";

import { EmptyState } from "../../components/EmptyState";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { CAPTURE_VERBS, type CaptureFailure } from "./captureFailures";

const TITLE = "The camera didn’t start";
const ADVICE = "Close any other app that is using the camera, then try again.";

interface CameraFailedViewProps {
  failures: readonly CaptureFailure[];
  onRetry: () => void;
}

export function CameraFailedView({ failures, onRetry }: CameraFailedViewProps): ReactElement {
  const failedKind = failures.filter(({ step }) => step === "capture").pop()?.kind;
  useAnnouncement(TITLE);
  return (
    <EmptyState
      appearance="dark"
      icon="camera-off-outline"
      title={TITLE}
      message={failedKind ? `Your ${failedKind} wasn’t ${CAPTURE_VERBS[failedKind]}. ${ADVICE}` : ADVICE}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
