import type { DeviceServices } from "../types/device";
import type { OriginalFile } from "../types/records";

export const MEDIA_DIRECTORY = "media/";
export const SIDECAR_EXTENSION = "json";
export const PARTIAL_SIDECAR_EXTENSION = "tmp";
export const DELETION_MARK_EXTENSION = "deleted";

export function getMediaDirectoryUri({ fileStore }: DeviceServices): string {
  return fileStore.documentDirectory + MEDIA_DIRECTORY;
}

/** Returns the URI of a file that is stored beside a capture's original. */
export function getCompanionUri(device: DeviceServices, captureId: string, extension: string): string {
  return `${getMediaDirectoryUri(device)}${captureId}.${extension}`;
}

export function getOriginalUri(
  { fileStore }: DeviceServices,
  { fileUri }: Pick<OriginalFile, "fileUri">,
): string {
  return fileStore.documentDirectory + fileUri;
}

export function getThumbnailDirectoryUri({ fileStore }: DeviceServices): string {
  return `${fileStore.cacheDirectory}thumbnails/`;
}

export function getThumbnailUri(device: DeviceServices, captureId: string): string {
  return `${getThumbnailDirectoryUri(device)}${captureId}.jpg`;
}
