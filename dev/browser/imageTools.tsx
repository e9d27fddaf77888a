import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import initCanvasKit from "canvaskit-wasm/bin/full/canvaskit";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ImageTools, ImageViewProps, SkiaApi } from "../../types/media";
import type { FileStore } from "../../types/storage";
import { getAssetUrl } from "./assetFiles";
import { readBlob, useObjectUrl } from "./blobs";
import { encodeScaledImage } from "./jpegEncoding";

async function loadCanvasKitSkia(): Promise<SkiaApi> {
  const canvasKit = await initCanvasKit({ locateFile: () => getAssetUrl(canvasKitWasm) });
  // The package declares its types twice, and the enums of the two copies are nominally distinct.
  return JsiSkApi(canvasKit) as unknown as SkiaApi;
}

export function createBrowserImageTools(fileStore: FileStore): ImageTools {
  let skiaPromise: Promise<SkiaApi> | undefined;

  function ImageView({ uri, contentFit, style, accessibilityLabel, onError }: ImageViewProps): ReactElement {
    const objectUrl = useObjectUrl(fileStore, uri, onError);
    return (
      <View style={[styles.container, style]}>
        {objectUrl !== undefined && (
          <img
            src={objectUrl}
            alt={accessibilityLabel ?? ""}
            draggable={false}
            onError={() => onError?.()}
            style={{ position: "absolute", width: "100%", height: "100%", objectFit: contentFit }}
          />
        )}
      </View>
    );
  }

  return {
    ImageView,
    async resize(sourceUri, destinationUri, maxSidePx, quality) {
      const bitmap = await createImageBitmap(await readBlob(fileStore, sourceUri));
      const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
      const size = { width: Math.round(bitmap.width * scale), height: Math.round(bitmap.height * scale) };
      const bytes = encodeScaledImage(bitmap, size, quality);
      bitmap.close();
      await fileStore.write(destinationUri, bytes);
      return size;
    },
    loadSkia: () => (skiaPromise ??= loadCanvasKitSkia()),
  };
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
});
