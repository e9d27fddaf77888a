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
  const lostKind = failures.filter(({ step }) => step === "capture").pop()?.kind;
  useAnnouncement(TITLE);
  return (
    <EmptyState
      appearance="dark"
      icon="camera-off-outline"
      title={TITLE}
      message={lostKind ? `Your ${lostKind} wasn’t ${CAPTURE_VERBS[lostKind]}. ${ADVICE}` : ADVICE}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
