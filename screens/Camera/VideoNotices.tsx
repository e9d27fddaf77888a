import type { ReactElement } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useOpenSystemSettings } from "../../hooks/useOpenSystemSettings";
import { OverlayLabel } from "./OverlayLabel";
import type { InterruptionCause } from "./useRecording";
import type { VideoAudio } from "./useVideoAudio";
import { ViewfinderNotice } from "./ViewfinderNotice";

const INTERRUPTION_MESSAGES: Record<InterruptionCause, string> = {
  background: "Recording stopped when you left the app.",
  storage: "Recording stopped because storage is almost full.",
  camera: "Recording was interrupted or reached the size limit.",
};

interface InterruptionNoticeProps {
  cause: InterruptionCause | null;
  onDismiss: () => void;
}

/** Stays until it is dismissed, because a toast would expire while the app is in the background. */
export function InterruptionNotice({ cause, onDismiss }: InterruptionNoticeProps): ReactElement | null {
  const message = cause && `${INTERRUPTION_MESSAGES[cause]} The video up to then was kept.`;
  useAnnouncement(message);
  if (message === null) return null;
  return <ViewfinderNotice tone="warning" message={message} action={{ label: "OK", onPress: onDismiss }} />;
}

/** What to know before a recording starts. */
export function VideoModeNotices({ audio }: { audio: VideoAudio }): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  return (
    <>
      {audio === "off" && <OverlayLabel icon="microphone-off" text="No sound" />}
      {audio === "denied" && (
        <ViewfinderNotice
          tone="warning"
          icon="microphone-off"
          message="No sound: microphone access is off."
          action={{ label: "Open phone settings", onPress: openSystemSettings }}
        />
      )}
      <OverlayLabel
        icon="information-outline"
        variant="caption"
        text="The stamp is saved with the details, not drawn on the video."
      />
    </>
  );
}
