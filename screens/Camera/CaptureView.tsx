import { useIsFocused } from "@react-navigation/native";
import { useRef, useState, useSyncExternalStore, type ReactElement } from "react";

import { MAX_QUEUED_PRESS_COUNT, MIN_FREE_SPACE_BYTES } from "../../constants/limits";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useFreeSpace } from "../../hooks/useFreeSpace";
import { useIsAppInForeground } from "../../hooks/useIsAppInForeground";
import { createDraft } from "../../store/captureThunks";
import { AddDetailsSheet } from "./AddDetailsSheet";
import { CameraBottomBar } from "./CameraBottomBar";
import { createCameraController } from "./cameraController";
import { CameraFailedView } from "./CameraFailedView";
import { CameraNotices } from "./CameraNotices";
import { LibraryButton } from "./LibraryButton";
import { LiveOverlay, type LiveOverlayHandle } from "./LiveOverlay";
import { LiveViewfinder } from "./LiveViewfinder";
import { ShutterButton } from "./ShutterButton";
import { ShutterFlash, type ShutterFlashHandle } from "./ShutterFlash";
import { useCaptureSaving } from "./useCaptureSaving";
import { usePressQueue } from "./usePressQueue";
import { ViewfinderFrame } from "./ViewfinderFrame";

/** The camera screen once the camera permission is granted. */
export function CaptureView({ isFirstLaunch }: { isFirstLaunch: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const isFocused = useIsFocused();
  const isActive = useIsAppInForeground() && isFocused;
  const [camera] = useState(createCameraController);
  const hasCameraFailed = useSyncExternalStore(camera.subscribe, () => camera.getStatus() === "failed");
  const { freeSpaceBytes, refreshFreeSpace } = useFreeSpace(isActive);
  const { queuedCount, isQueueFull, trackCameraCall } = usePressQueue();
  const saving = useCaptureSaving(refreshFreeSpace);
  const overlayRef = useRef<LiveOverlayHandle>(null);
  const flashRef = useRef<ShutterFlashHandle>(null);
  const isStorageFull = freeSpaceBytes !== null && freeSpaceBytes < MIN_FREE_SPACE_BYTES;

  function handleShutterPress(): void {
    if (isQueueFull()) {
      haptics.play("warning");
      return;
    }
    const draft = dispatch(createDraft("photo", overlayRef.current?.getFix() ?? null));
    saving.saveInBackground(draft, trackCameraCall(camera.capturePhoto()));
    haptics.play("shutter");
    flashRef.current?.play();
  }

  return (
    <>
      <ViewfinderFrame>
        {(frameSize) =>
          hasCameraFailed ? (
            <CameraFailedView
              hasLostPress={saving.failures.notTakenCount > 0}
              onRetry={() => camera.setStatus("starting")}
            />
          ) : (
            <>
              <LiveViewfinder camera={camera} isScreenFocused={isFocused} isCapturing={queuedCount > 0} />
              <ShutterFlash ref={flashRef} />
              <LiveOverlay ref={overlayRef} isActive={isActive} frameSize={frameSize} />
              <CameraNotices
                isFirstLaunch={isFirstLaunch}
                freeSpaceBytes={freeSpaceBytes}
                isStorageFull={isStorageFull}
                failures={saving.failures}
                onDismissFailures={saving.clearFailures}
              />
            </>
          )
        }
      </ViewfinderFrame>
      <CameraBottomBar leading={<LibraryButton />}>
        <ShutterButton
          isBusy={queuedCount >= MAX_QUEUED_PRESS_COUNT}
          isDisabled={isStorageFull || hasCameraFailed}
          onPress={handleShutterPress}
        />
      </CameraBottomBar>
      {saving.detailsCapture !== null && (
        <AddDetailsSheet
          key={saving.detailsCapture.id}
          capture={saving.detailsCapture}
          onClose={saving.closeDetails}
        />
      )}
    </>
  );
}
