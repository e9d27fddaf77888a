import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from "react";

import { useAppDispatch } from "../../hooks/useAppStore";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { createDraft } from "../../store/captureThunks";
import type { PixelSize } from "../../types/media";
import type { CaptureDraft, CaptureKind } from "../../types/records";
import { CameraFailedView } from "./CameraFailedView";
import { CameraNotices } from "./CameraNotices";
import { LiveOverlay, type LiveOverlayHandle } from "./LiveOverlay";
import { LiveViewfinder } from "./LiveViewfinder";
import { ShutterFlash, type ShutterFlashHandle } from "./ShutterFlash";
import type { CaptureSession } from "./useCaptureSession";
import { ViewfinderFrame } from "./ViewfinderFrame";

export interface ViewfinderAreaHandle {
  /** Fixes the details that the live stamp shows, and saves the file of `cameraCall` with them. */
  startCapture: (cameraCall: Promise<string>) => void;
}

interface ViewfinderAreaProps {
  ref: Ref<ViewfinderAreaHandle>;
  session: CaptureSession;
  mode: CaptureKind;
  isMuted: boolean;
  /** Replaces the details that come from the active project and preset. */
  detailOverrides?: Partial<CaptureDraft>;
  /** Drawn over the camera preview and under the controls. */
  renderReference?: (frameSize: PixelSize) => ReactNode;
  /** Further notices. */
  children: ReactNode;
}

/** The viewfinder and everything that is drawn over it. */
export function ViewfinderArea({
  ref,
  session,
  mode,
  isMuted,
  detailOverrides,
  renderReference,
  children,
}: ViewfinderAreaProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const overlayRef = useRef<LiveOverlayHandle>(null);
  const flashRef = useRef<ShutterFlashHandle>(null);

  useImperativeHandle(ref, () => ({
    startCapture(cameraCall) {
      const draft = dispatch(createDraft(mode, overlayRef.current?.getFix() ?? null));
      session.saveInBackground({ ...draft, ...detailOverrides }, cameraCall);
      haptics.play("shutter");
      if (mode === "photo") flashRef.current?.play();
    },
  }));

  return (
    <ViewfinderFrame>
      {(frameSize) =>
        session.hasCameraFailed ? (
          <CameraFailedView
            failures={session.failures}
            onRetry={() => session.camera.setStatus("starting")}
          />
        ) : (
          <>
            <LiveViewfinder
              camera={session.camera}
              mode={mode}
              isMuted={isMuted}
              isScreenFocused={session.isFocused}
              isCapturing={session.queuedCount > 0}
            >
              {renderReference?.(frameSize)}
            </LiveViewfinder>
            <ShutterFlash ref={flashRef} />
            <LiveOverlay
              ref={overlayRef}
              isActive={session.isActive}
              frameSize={frameSize}
              detailOverrides={detailOverrides}
            />
            <CameraNotices session={session}>{children}</CameraNotices>
          </>
        )
      }
    </ViewfinderFrame>
  );
}
