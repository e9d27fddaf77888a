import { imageMeta } from "image-meta";

import { getExtension } from "../domain/fileNames";
import { getMediaType } from "../domain/mediaTypes";
import { createTimestamp } from "../domain/timestamps";
import type { DeviceServices } from "../types/device";
import type { MediaMetadata, OriginalFile } from "../types/records";
import { computeDigest } from "./integrityService";
import { getOriginalUri, MEDIA_DIRECTORY } from "./mediaPaths";

/** Enough for the EXIF, color profile and vendor segments that precede a JPEG's dimensions. */
const JPEG_HEADER_BYTES = 1024 * 1024;

/** EXIF orientations from this value up swap width and height. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

const UNKNOWN_METADATA: MediaMetadata = { width: 0, height: 0, durationMs: null, hasAudio: false };

async function readPhotoMetadata({ fileStore }: DeviceServices, uri: string): Promise<MediaMetadata> {
  const reader = fileStore.openReader(uri);
  try {
    const { width = 0, height = 0, orientation = 1 } = imageMeta(reader.read(JPEG_HEADER_BYTES));
    const size =
      orientation >= FIRST_TRANSPOSED_ORIENTATION ? { width: height, height: width } : { width, height };
    return { ...size, durationMs: null, hasAudio: false };
  } finally {
    reader.close();
  }
}

/** Returns the ID of the capture whose save had begun with the camera file at `uri`, or null. */
export function getClaimingCaptureId(uri: string): string | null {
  return /\/claimed_([^/]+)\.\w+$/.exec(uri)?.[1] ?? null;
}

/**
 * Moves a camera file into the media directory, and resolves with its `fileUri`. Android falls back to copying
 * between directories, so the file takes the capture's ID first: recovery then replaces an interrupted copy
 * instead of adding a duplicate.
 */
export async function moveToMediaDirectory(
  device: DeviceServices,
  cameraFileUri: string,
  captureId: string,
): Promise<string> {
  const name = `${captureId}.${getExtension(cameraFileUri)}`;
  const claimedUri = `${device.camera.outputDirectory}claimed_${name}`;
  if (cameraFileUri !== claimedUri) await device.fileStore.move(cameraFileUri, claimedUri);
  const fileUri = MEDIA_DIRECTORY + name;
  await device.fileStore.move(claimedUri, getOriginalUri(device, { fileUri }));
  return fileUri;
}

/** Hashes and measures the original at `fileUri`. */
export async function inspectOriginal(device: DeviceServices, fileUri: string): Promise<OriginalFile> {
  const mediaType = getMediaType(fileUri);
  if (mediaType === null) throw new Error(`Unsupported extension in fileUri "${fileUri}"`);

  const uri = getOriginalUri(device, { fileUri });
  const digest = await computeDigest(device, uri);
  const hashRecordedAt = createTimestamp(device.clock);
  const pendingMetadata =
    mediaType.kind === "photo" ? readPhotoMetadata(device, uri) : device.videoPlayer.readMetadata(uri);
  // A file that does not parse is still the user's only copy, so it is kept without dimensions.
  const metadata = await pendingMetadata.catch(() => UNKNOWN_METADATA);

  return { fileUri, mimeType: mediaType.mimeType, ...digest, ...metadata, hashRecordedAt, recovered: false };
}
