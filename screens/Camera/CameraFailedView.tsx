import type { ReactElement } from "react";

import { EmptyState } from "../../components/EmptyState";
import { useAnnouncement } from "../../hooks/useAnnouncement";

const TITLE = "The camera didn’t start";
const ADVICE = "Close any other app that is using the camera, then try again.";

interface CameraFailedViewProps {
  /** Whether a shutter press was waiting for the camera. */
  hasLostPress: boolean;
  onRetry: () => void;
}

export function CameraFailedView({ hasLostPress, onRetry }: CameraFailedViewProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <EmptyState
      appearance="dark"
      icon="camera-off-outline"
      title={TITLE}
      message={hasLostPress ? `Your photo wasn’t taken. ${ADVICE}` : ADVICE}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
