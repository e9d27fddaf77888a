import { useState, type ReactElement } from "react";
import { Portal } from "react-native-paper";

import { Notice } from "../../components/Notice";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useModalOverlay } from "../../hooks/useModalOverlay";
import { selectLoadStatus } from "../../store/sessionSlice";
import { startApp } from "../../store/startupThunks";
import { FullScreenMessage } from "./FullScreenMessage";

function ReadFailedMessage(): ReactElement {
  const dispatch = useAppDispatch();
  const [retryStatus, setRetryStatus] = useState<"idle" | "pending" | "failed">("idle");

  async function retryLoad(): Promise<void> {
    setRetryStatus("pending");
    await dispatch(startApp());
    // A successful load has unmounted this component by now.
    setRetryStatus("failed");
  }

  return (
    <FullScreenMessage
      icon="folder-alert-outline"
      title="Couldn’t open your captures"
      message="Chalkline couldn’t read what is saved on this phone. Nothing was changed or deleted."
      action={{
        label: "Try again",
        icon: "refresh",
        isLoading: retryStatus === "pending",
        onPress: retryLoad,
      }}
    >
      {retryStatus === "failed" && (
        <Notice tone="error" message="That didn’t work. Restart your phone, then open Chalkline again." />
      )}
    </FullScreenMessage>
  );
}

/** Covers the navigator instead of replacing it, because unmounting the camera cancels a photo in progress. */
export function LoadFailureOverlay(): ReactElement | null {
  const loadStatus = useAppSelector(selectLoadStatus);
  const hasFailed = loadStatus === "readFailed" || loadStatus === "newerFormat";
  useModalOverlay(hasFailed);
  if (!hasFailed) return null;

  return (
    <Portal>
      {loadStatus === "readFailed" ? (
        <ReadFailedMessage />
      ) : (
        <FullScreenMessage
          icon="cellphone-arrow-down"
          title="Update Chalkline"
          message="Your captures were saved by a newer version of Chalkline. Nothing was changed. Update the app to open them, and don’t uninstall it: that erases them."
        />
      )}
    </Portal>
  );
}
