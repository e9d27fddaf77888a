import type { StampContent } from "../domain/stamp";
import type { DeviceServices } from "../types/device";
import { decodeImage, renderJpeg, runWithSkia } from "./skiaService";
import { drawStamp } from "./stampDrawing";

/**
 * Resolves with an upright JPEG of the same size as the photo in `photoBytes`, with the stamp and without
 * metadata. `quality` is 0 to 1. Rejects with `ImageDecodeError` if `photoBytes` is not an image.
 */
export function renderStampedJpeg(
  device: DeviceServices,
  photoBytes: Uint8Array,
  content: StampContent | null,
  quality: number,
): Promise<Uint8Array> {
  return runWithSkia(device, (scope) => {
    const image = decodeImage(scope, photoBytes);
    const photoSize = { width: image.width(), height: image.height() };
    return renderJpeg(scope, photoSize, quality, (canvas) => {
      canvas.drawImage(image, 0, 0);
      if (content !== null) drawStamp(scope, canvas, content, photoSize);
    });
  });
}
