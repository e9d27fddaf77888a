import { getImageSidePx, MIN_IMAGE_SIDE_PX } from "../domain/report/imageBudget";
import type { StampContent } from "../domain/stamp";
import type { DeviceServices } from "../types/device";
import type { PixelSize } from "../types/media";
import type { Capture } from "../types/records";
import type { ReportImage } from "../types/report";
import { getOriginalUri } from "./mediaPaths";
import { renderStampedJpeg } from "./stampService";
import { tryOperation } from "./tasks";

/** High, because the downsized copy is encoded a second time with its stamp. */
const RESIZE_QUALITY = 0.92;
/** Tried in order until the image fits; after the last, its side shrinks by SHRINK_RATIO. */
const JPEG_QUALITIES = [0.8, 0.62, 0.45];
const SHRINK_RATIO = 0.8;

interface ImageRequest {
  capture: Capture;
  stampContent: StampContent | null;
  maxBytes: number;
  /** Receives intermediate files, which the caller removes. */
  workDirectoryUri: string;
}

async function encodeWithinLimit(
  device: DeviceServices,
  sourceUri: string,
  sidePx: number,
  request: ImageRequest,
): Promise<(PixelSize & { bytes: Uint8Array }) | null> {
  const resizedUri = `${request.workDirectoryUri}resized.jpg`;
  const size = await device.imageTools
    .resize(sourceUri, resizedUri, sidePx, RESIZE_QUALITY)
    .catch(() => null);
  if (size === null) return null;

  const resizedBytes = await device.fileStore.readBytes(resizedUri);
  let bytes = resizedBytes;
  for (const quality of JPEG_QUALITIES) {
    bytes = await renderStampedJpeg(device, resizedBytes, request.stampContent, quality);
    if (bytes.byteLength <= request.maxBytes) return { ...size, bytes };
  }
  const smallerSidePx = Math.round(Math.max(size.width, size.height) * SHRINK_RATIO);
  if (smallerSidePx < MIN_IMAGE_SIDE_PX) return { ...size, bytes };
  return encodeWithinLimit(device, sourceUri, smallerSidePx, request);
}

/**
 * Resolves with a stamped copy of a photo, or of a video's first frame, of at most `request.maxBytes`; or with
 * null if the original does not decode. The full-size pixels never enter JavaScript.
 */
export async function createReportImage(
  device: DeviceServices,
  request: ImageRequest,
): Promise<(ReportImage & { sizeBytes: number }) | null> {
  const { capture, maxBytes, workDirectoryUri } = request;
  const originalUri = getOriginalUri(device, capture);
  const frameUri = `${workDirectoryUri}frame.jpg`;
  const isVideo = capture.kind === "video";
  if (isVideo && !(await tryOperation(device.videoPlayer.extractFrame(originalUri, frameUri)))) return null;

  const sourceUri = isVideo ? frameUri : originalUri;
  const encoded = await encodeWithinLimit(device, sourceUri, getImageSidePx(maxBytes), request);
  if (encoded === null) return null;

  // The file store encodes base64 natively, which is far faster than JavaScript on the phone.
  const stampedUri = `${workDirectoryUri}stamped.jpg`;
  await device.fileStore.write(stampedUri, encoded.bytes);
  const base64 = await device.fileStore.readBase64(stampedUri);
  return { width: encoded.width, height: encoded.height, base64, sizeBytes: encoded.bytes.byteLength };
}
