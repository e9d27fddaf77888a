import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import type { CameraFacing, FlashMode } from "../../types/media";
import type { CaptureKind } from "../../types/records";
import type { CameraController } from "./cameraController";
import { FlashButton, TorchButton, ViewfinderTools } from "./ViewfinderTools";

/** The zoom, on its scale of 0 to 1, that doubling the distance between the fingers adds. */
const ZOOM_PER_DOUBLING = 0.2;

interface LiveViewfinderProps {
  camera: CameraController;
  mode: CaptureKind;
  isMuted: boolean;
  isScreenFocused: boolean;
  /** Whether a camera call is pending. */
  isCapturing: boolean;
  /** Drawn over the camera preview and under the tools. */
  children: ReactNode;
}

export function LiveViewfinder({
  camera,
  mode,
  isMuted,
  isScreenFocused,
  isCapturing,
  children,
}: LiveViewfinderProps): ReactElement {
  const { Viewfinder } = useDeviceServices().camera;
  const [facing, setFacing] = useState<CameraFacing>("back");
  const [flash, setFlash] = useState<FlashMode>("auto");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(0);
  // Unmounting cancels a photo that Android is still writing.
  const isMounted = isScreenFocused || isCapturing;
  const hasTorch = mode === "video" && facing === "back";
  if (isTorchOn && !(hasTorch && isMounted)) setIsTorchOn(false);

  useEffect(() => {
    if (!isMounted) camera.setStatus("starting");
  }, [camera, isMounted]);

  function changeZoom(delta: number): void {
    setZoom((currentZoom) => Math.min(1, Math.max(0, currentZoom + delta)));
  }

  function flipCamera(): void {
    setFacing(facing === "back" ? "front" : "back");
    setZoom(0);
  }

  const pinchGesture = Gesture.Pinch()
    .withTestId("viewfinder-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange) * ZOOM_PER_DOUBLING));

  return (
    <>
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {isMounted && (
            <Viewfinder
              ref={(handle) => camera.setHandle(handle)}
              mode={mode}
              facing={facing}
              flash={flash}
              isTorchOn={isTorchOn}
              zoom={zoom}
              isMuted={isMuted}
              onReady={() => camera.setStatus("ready")}
              onMountError={() => camera.setStatus("failed")}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </GestureDetector>
      {children}
      <ViewfinderTools
        facing={facing}
        zoom={zoom}
        canFlip={!isCapturing}
        onFlip={flipCamera}
        onZoomBy={changeZoom}
      >
        {mode === "photo" && <FlashButton flash={flash} onChange={setFlash} />}
        {hasTorch && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      </ViewfinderTools>
    </>
  );
}
