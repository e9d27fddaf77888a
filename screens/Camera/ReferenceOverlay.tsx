import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import { getOriginalUri } from "../../services/mediaPaths";
import type { PixelSize } from "../../types/media";
import type { Capture } from "../../types/records";

export function isLandscape({ width, height }: PixelSize): boolean {
  return width > height;
}

interface ReferenceOverlayProps {
  capture: Capture;
  frameSize: PixelSize;
  opacity: number;
  onError: () => void;
}

/** A view over the viewfinder, so it cannot reach the camera's file. */
export function ReferenceOverlay({
  capture,
  frameSize,
  opacity,
  onError,
}: ReferenceOverlayProps): ReactElement {
  const device = useDeviceServices();
  const { ImageView } = device.imageTools;
  // The screen is locked to portrait: a landscape photo is upright once the phone is turned counterclockwise.
  const imageStyle = isLandscape(capture)
    ? [styles.rotated, { width: frameSize.height, height: frameSize.width }]
    : frameSize;

  return (
    <View testID="reference-overlay" style={[StyleSheet.absoluteFill, styles.overlay, { opacity }]}>
      <ImageView
        uri={getOriginalUri(device, capture)}
        contentFit="cover"
        onError={onError}
        style={imageStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none", alignItems: "center", justifyContent: "center", overflow: "hidden" },
  rotated: { transform: [{ rotate: "90deg" }] },
});
