import { CameraView } from "expo-camera";
import { Paths } from "expo-file-system";
import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { Platform } from "react-native";

import type { Camera, ViewfinderProps } from "../types/media";
import { createCameraHandle } from "./cameraHandle";

function Viewfinder({
  ref,
  mode,
  facing,
  flash,
  isTorchOn,
  zoom,
  isMuted,
  onReady,
  onMountError,
  style,
}: ViewfinderProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const isBindingRef = useRef(false);
  const [hasStarted, setHasStarted] = useState(false);
  // Mounting in video mode can attach the microphone, and prompt for it, before `mute` is applied.
  const nativeMode = hasStarted && mode === "video" ? "video" : "picture";

  // Android binds the camera again after these changes and then reports ready. iOS rejects until it is ready.
  useLayoutEffect(() => {
    isBindingRef.current = Platform.OS === "android";
  }, [nativeMode, facing]);

  useImperativeHandle(
    ref,
    () =>
      createCameraHandle(
        () => viewRef.current,
        () => isBindingRef.current,
      ),
    [],
  );

  function handleCameraReady(): void {
    isBindingRef.current = false;
    setHasStarted(true);
    onReady();
  }

  return (
    <CameraView
      ref={viewRef}
      mode={nativeMode}
      facing={facing}
      flash={flash}
      enableTorch={isTorchOn}
      zoom={zoom}
      mute={isMuted || nativeMode !== "video"}
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      animateShutter={false}
      onCameraReady={handleCameraReady}
      onMountError={onMountError}
      style={style}
    />
  );
}

export const camera: Camera = { Viewfinder, outputDirectory: `${Paths.cache.uri}Camera/` };
