import { useNavigation } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";

import { getAfterDetails } from "../../domain/captureDetails";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import type { RootScreenProps } from "../../navigation/routes";
import { savePair } from "../../store/pairThunks";
import { selectSavingCount } from "../../store/sessionSlice";
import type { Capture } from "../../types/records";
import { CameraBottomBar } from "./CameraBottomBar";
import { AfterPhotoTopBar } from "./CameraTopBar";
import { OpacitySlider } from "./OpacitySlider";
import { OverlayLabel } from "./OverlayLabel";
import { isLandscape, ReferenceOverlay } from "./ReferenceOverlay";
import { ShutterButton } from "./ShutterButton";
import { useCaptureSession } from "./useCaptureSession";
import { ViewfinderArea, type ViewfinderAreaHandle } from "./ViewfinderArea";
import { ViewfinderNotice } from "./ViewfinderNotice";

const DEFAULT_OPACITY_PERCENT = 40;

/** Takes one photo over `beforeCapture`, pairs the two and opens Compare. The active project is not changed. */
export function AfterPhotoView({ beforeCapture }: { beforeCapture: Capture }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootScreenProps<"Camera">["navigation"]>();
  const { haptics } = useDeviceServices();
  const [opacityPercent, setOpacityPercent] = useState(DEFAULT_OPACITY_PERCENT);
  const [hasReferenceFailed, setHasReferenceFailed] = useState(false);
  const viewfinderAreaRef = useRef<ViewfinderAreaHandle>(null);
  const session = useCaptureSession((afterCapture) => {
    const pair = dispatch(savePair({ beforeId: beforeCapture.id, afterId: afterCapture.id }));
    if (pair && navigation.isFocused()) navigation.replace("Compare", { pairId: pair.id });
  });
  const isSaving = useAppSelector((state) => selectSavingCount(state) > 0);
  const isCapturing = session.queuedCount > 0;
  // Leaving unmounts the camera, which cancels a photo that Android is still writing.
  useBackHandler(isCapturing, () => haptics.play("warning"));

  function handleShutterPress(): void {
    if (!session.hasUnsettledPress()) viewfinderAreaRef.current?.startCapture(session.camera.capturePhoto());
  }

  return (
    <>
      <AfterPhotoTopBar isDisabled={isCapturing} />
      <ViewfinderArea
        ref={viewfinderAreaRef}
        session={session}
        mode="photo"
        isMuted
        detailOverrides={getAfterDetails(beforeCapture)}
        renderReference={(frameSize) => (
          <ReferenceOverlay
            capture={beforeCapture}
            frameSize={frameSize}
            opacity={opacityPercent / 100}
            onError={() => setHasReferenceFailed(true)}
          />
        )}
      >
        {hasReferenceFailed && (
          <ViewfinderNotice
            tone="warning"
            message="The Before photo can’t be shown. You can still take the After photo."
          />
        )}
        {isLandscape(beforeCapture) && (
          <OverlayLabel icon="phone-rotate-landscape" text="Turn your phone sideways" />
        )}
      </ViewfinderArea>
      <CameraBottomBar
        accessory={
          !hasReferenceFailed && <OpacitySlider percent={opacityPercent} onChange={setOpacityPercent} />
        }
      >
        <ShutterButton
          action="photo"
          isBusy={isCapturing || isSaving}
          isDisabled={!session.canCapture}
          onPress={handleShutterPress}
        />
      </CameraBottomBar>
    </>
  );
}
