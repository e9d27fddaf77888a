import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { LOW_FREE_SPACE_BYTES } from "../../constants/limits";
import { MIN_TOUCH_SIZE, spacing } from "../../constants/theme";
import { formatByteSize } from "../../domain/text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { describeFailures } from "./captureFailures";
import type { CaptureSession } from "./useCaptureSession";
import { ViewfinderNotice } from "./ViewfinderNotice";

function describeStorage(freeSpaceBytes: number | null, isStorageFull: boolean): string {
  if (freeSpaceBytes === null || freeSpaceBytes >= LOW_FREE_SPACE_BYTES) return "";
  const size = formatByteSize(freeSpaceBytes);
  return isStorageFull
    ? `Storage is full: ${size} left. Free up space on this phone to take photos or videos.`
    : `Storage is low: ${size} left`;
}

interface CameraNoticesProps {
  session: CaptureSession;
  children: ReactNode;
}

/** The messages over the viewfinder. A failure stays until it is dismissed, because a toast is easy to miss. */
export function CameraNotices({ session, children }: CameraNoticesProps): ReactElement {
  const { failures, clearFailures, freeSpaceBytes, isStorageFull } = session;
  const failureMessage = describeFailures(failures);
  const storageMessage = describeStorage(freeSpaceBytes, isStorageFull);
  useAnnouncement(failureMessage);
  useAnnouncement(isStorageFull ? storageMessage : null);

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.list} contentContainerStyle={styles.content}>
      {failureMessage !== "" && (
        <ViewfinderNotice
          tone="error"
          message={failureMessage}
          action={{ label: "Dismiss", onPress: clearFailures }}
        />
      )}
      {storageMessage !== "" && (
        <ViewfinderNotice tone={isStorageFull ? "error" : "warning"} message={storageMessage} />
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Under the location status and beside the tools. It scrolls only at large text sizes.
  list: {
    position: "absolute",
    top: MIN_TOUCH_SIZE + spacing.sm,
    left: spacing.md,
    right: MIN_TOUCH_SIZE + spacing.lg,
    maxHeight: "80%",
  },
  content: { alignItems: "flex-start", gap: spacing.sm },
});
