import type { DeviceServices } from "../types/device";
import { getExportsDirectoryUri } from "./exportFiles";
import { getMediaDirectoryUri, getThumbnailDirectoryUri } from "./mediaPaths";
import { getTemporaryRootUri } from "./temporaryFileService";

export interface StorageUsage {
  mediaBytes: number;
  derivedBytes: number;
  freeSpaceBytes: number;
}

/** Not the whole cache directory: the camera's output directory may hold captures that await recovery. */
function listDerivedDirectoryUris(device: DeviceServices): string[] {
  return [getTemporaryRootUri(device), getThumbnailDirectoryUri(device), getExportsDirectoryUri(device)];
}

export async function measureStorageUsage(device: DeviceServices): Promise<StorageUsage> {
  const { fileStore } = device;
  const [mediaBytes, freeSpaceBytes, derivedSizes] = await Promise.all([
    fileStore.getDirectorySize(getMediaDirectoryUri(device)),
    fileStore.getFreeSpaceBytes(),
    Promise.all(listDerivedDirectoryUris(device).map((uri) => fileStore.getDirectorySize(uri))),
  ]);
  return { mediaBytes, freeSpaceBytes, derivedBytes: derivedSizes.reduce((sum, size) => sum + size, 0) };
}

export async function removeDerivedFiles(device: DeviceServices): Promise<void> {
  await Promise.all(listDerivedDirectoryUris(device).map((uri) => device.fileStore.remove(uri)));
}
