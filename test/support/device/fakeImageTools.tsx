import { useEffect } from "react";
import { Image } from "react-native";
import sharp from "sharp";

import type { FakeFileStore } from "../../../dev/fakes/fakeFileStore";
import type { ImageTools, ImageViewProps } from "../../../types/media";
import { loadSkia } from "../skia";

export function createFakeImageTools(fileStore: FakeFileStore): ImageTools {
  function ImageView({ uri, style, accessibilityLabel, onError }: ImageViewProps) {
    const isMissing = !fileStore.hasFile(uri);
    useEffect(() => {
      if (isMissing) onError?.();
    }, [isMissing, onError]);
    return (
      <Image
        testID="image-view"
        source={{ uri }}
        style={style}
        accessible={accessibilityLabel !== undefined}
        accessibilityRole="image"
        accessibilityLabel={accessibilityLabel}
        onError={onError}
      />
    );
  }

  return {
    ImageView,
    loadSkia,
    async resize(sourceUri, destinationUri, maxSidePx, quality) {
      const { data, info } = await sharp(Buffer.from(fileStore.getBytes(sourceUri)))
        .autoOrient()
        .resize(maxSidePx, maxSidePx, { fit: "inside", withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true });
      await fileStore.write(destinationUri, data);
      return { width: info.width, height: info.height };
    },
  };
}
