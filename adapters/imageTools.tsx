import { Image } from "expo-image";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import type { ReactElement } from "react";

import type { ImageTools, ImageViewProps, PixelSize } from "../types/media";
import { fileStore } from "./fileStore";

function ImageView({
  uri,
  contentFit,
  style,
  accessibilityLabel,
  isFullResolution = false,
  onError,
}: ImageViewProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      // Both caches are keyed by URI, so they would keep showing a file that was replaced or deleted.
      cachePolicy="none"
      recyclingKey={uri}
      allowDownscaling={!isFullResolution}
      contentFit={contentFit}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      onError={onError}
      style={style}
    />
  );
}

function scaleSize({ width, height }: PixelSize, scale: number): PixelSize {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

async function resize(
  sourceUri: string,
  destinationUri: string,
  maxSidePx: number,
  quality: number,
): Promise<PixelSize> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The first render gives the upright size; the second continues from the same decoded bitmap.
    original = await context.renderAsync();
    const scale = maxSidePx / Math.max(original.width, original.height);
    if (scale < 1) resized = await context.resize(scaleSize(original, scale)).renderAsync();

    const saved = await (resized ?? original).saveAsync({ format: SaveFormat.JPEG, compress: quality });
    await fileStore.move(saved.uri, destinationUri);
    return { width: saved.width, height: saved.height };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

export const imageTools: ImageTools = {
  ImageView,
  resize,
  // Importing Skia installs its native bindings, which the camera does not need at startup.
  loadSkia: async () => (await import("@shopify/react-native-skia")).Skia,
};
