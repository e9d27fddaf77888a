import { Buffer } from "buffer";

import type { PixelSize } from "../../types/media";

export function createCanvasContext({ width, height }: PixelSize): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  // A software canvas encodes without a read-back from the GPU.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (context === null) throw new Error(`Cannot create a 2D context of ${width}×${height} pixels.`);
  return context;
}

/** Synchronous because `toBlob` waits for idle time, which can take seconds on a busy page. */
export function encodeCanvas(canvas: HTMLCanvasElement, quality: number): Uint8Array {
  const dataUrl = canvas.toDataURL("image/jpeg", quality);
  return new Uint8Array(Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64"));
}

export function encodeScaledImage(source: CanvasImageSource, size: PixelSize, quality: number): Uint8Array {
  const context = createCanvasContext(size);
  context.imageSmoothingQuality = "medium";
  context.drawImage(source, 0, 0, size.width, size.height);
  return encodeCanvas(context.canvas, quality);
}
