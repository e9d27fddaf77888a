import { Image } from "expo-image";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import type { ImageTools, ImageViewProps, PixelSize } from "../types/media";
import { fileStore } from "./fileStore";

/** Android crashes when it draws a bitmap over 100 MiB (26 MP). A 12 MP photo keeps every pixel. */
const MAX_ANDROID_BITMAP_SIZE: PixelSize = { width: 4096, height: 4096 };

function ImageView({
  uri,
  contentFit,
  style,
  accessibilityLabel,
  isFullResolution = false,
  onError,
}: ImageViewProps): ReactElement {
  // Android downscales to the source's size, if it has one, instead of the view's.
  const isSizeLimited = isFullResolution && Platform.OS === "android";
  return (
    <Image
      source={isSizeLimited ? { uri, ...MAX_ANDROID_BITMAP_SIZE } : { uri }}
      // Both caches are keyed by URI, so they would keep showing a file that was replaced or deleted.
      cachePolicy="none"
      recyclingKey={uri}
      allowDownscaling={!isFullResolution || isSizeLimited}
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
    // Android's bilinear filter skips pixels below half size, which turns siding and brick into moiré.
    for (let stepScale = 0.5; stepScale > scale; stepScale /= 2)
      context.resize(scaleSize(original, stepScale));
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
