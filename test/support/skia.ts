import type { SkiaApi } from "../../types/media";

let skiaPromise: Promise<SkiaApi> | undefined;

async function createSkia() {
  // Loaded outside Jest's sandbox, where Expo's TextDecoder lacks the UTF-16 that CanvasKit needs.
  const requireOutsideSandbox = process.getBuiltinModule("node:module").createRequire(__filename);
  // Only the full build encodes JPEG.
  const canvasKit = await requireOutsideSandbox("canvaskit-wasm/bin/full/canvaskit")();
  Object.assign(globalThis, { CanvasKit: canvasKit });
  return jest.requireActual("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(canvasKit);
}

/** Returns the real Skia API on CanvasKit. Only a test that draws pays for loading it. */
export function loadSkia() {
  skiaPromise ??= createSkia();
  return skiaPromise;
}
