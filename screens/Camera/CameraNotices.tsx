import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Notice } from "../../components/Notice";
import { LOW_FREE_SPACE_BYTES } from "../../constants/limits";
import { LOCAL_ONLY_NOTICE } from "../../constants/messages";
import { MIN_TOUCH_SIZE, spacing } from "../../constants/theme";
import { formatByteSize, formatCount } from "../../domain/text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { CaptureFailures } from "./useCaptureSaving";

function describeFailures({ notTakenCount, notSavedCount }: CaptureFailures): string {
  const sentences: string[] = [];
  if (notTakenCount > 0)
    sentences.push(`${formatCount(notTakenCount, "photo")} couldn’t be taken. Try again.`);
  if (notSavedCount > 0) {
    sentences.push(
      `${formatCount(notSavedCount, "photo")} couldn’t be saved. Chalkline will try to recover ${notSavedCount === 1 ? "it" : "them"} the next time it starts.`,
    );
  }
  return sentences.join(" ");
}

function describeStorage(freeSpaceBytes: number | null, isStorageFull: boolean): string {
  if (freeSpaceBytes === null || freeSpaceBytes >= LOW_FREE_SPACE_BYTES) return "";
  const size = formatByteSize(freeSpaceBytes);
  return isStorageFull
    ? `Storage is full: ${size} left. Free up space on this phone to take photos.`
    : `Storage is low: ${size} left`;
}

interface CameraNoticesProps {
  isFirstLaunch: boolean;
  freeSpaceBytes: number | null;
  isStorageFull: boolean;
  failures: CaptureFailures;
  onDismissFailures: () => void;
}

/** The messages over the viewfinder. A failure stays until it is dismissed, because a toast is easy to miss. */
export function CameraNotices({
  isFirstLaunch,
  freeSpaceBytes,
  isStorageFull,
  failures,
  onDismissFailures,
}: CameraNoticesProps): ReactElement {
  // The system prompts cover the welcome screen, so its warning is repeated until the user has read it.
  const [isLocalOnlyVisible, setIsLocalOnlyVisible] = useState(isFirstLaunch);
  const failureMessage = describeFailures(failures);
  const storageMessage = describeStorage(freeSpaceBytes, isStorageFull);
  useAnnouncement(failureMessage);
  useAnnouncement(isStorageFull ? storageMessage : null);

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.list} contentContainerStyle={styles.content}>
      {failureMessage !== "" && (
        <Notice
          tone="error"
          message={failureMessage}
          action={{ label: "Dismiss", onPress: onDismissFailures }}
        />
      )}
      {storageMessage !== "" && (
        <Notice tone={isStorageFull ? "error" : "warning"} message={storageMessage} />
      )}
      {isLocalOnlyVisible && (
        <Notice
          icon="cellphone-lock"
          message={LOCAL_ONLY_NOTICE}
          action={{ label: "Got it", onPress: () => setIsLocalOnlyVisible(false) }}
        />
      )}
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
