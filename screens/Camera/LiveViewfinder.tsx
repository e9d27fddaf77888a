import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import type { CameraFacing, FlashMode } from "../../types/media";
import type { CameraController } from "./cameraController";
import { ViewfinderTools } from "./ViewfinderTools";

/** The zoom, on its scale of 0 to 1, that doubling the distance between the fingers adds. */
const ZOOM_PER_DOUBLING = 0.2;

interface LiveViewfinderProps {
  camera: CameraController;
  isScreenFocused: boolean;
  /** Whether a camera call is pending. */
  isCapturing: boolean;
}

export function LiveViewfinder({ camera, isScreenFocused, isCapturing }: LiveViewfinderProps): ReactElement {
  const { Viewfinder } = useDeviceServices().camera;
  const [facing, setFacing] = useState<CameraFacing>("back");
  const [flash, setFlash] = useState<FlashMode>("auto");
  const [zoom, setZoom] = useState(0);
  // Unmounting cancels a photo that Android is still writing.
  const isMounted = isScreenFocused || isCapturing;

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
              mode="photo"
              facing={facing}
              flash={flash}
              isTorchOn={false}
              zoom={zoom}
              isMuted
              onReady={() => camera.setStatus("ready")}
              onMountError={() => camera.setStatus("failed")}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </GestureDetector>
      <ViewfinderTools
        flash={flash}
        facing={facing}
        zoom={zoom}
        canFlip={!isCapturing}
        onFlashChange={setFlash}
        onFlip={flipCamera}
        onZoomBy={changeZoom}
      />
    </>
  );
}
