import type { DeviceServices } from "../types/device";
import {
  DELETION_MARK_EXTENSION,
  getCompanionUri,
  getOriginalUri,
  getThumbnailUri,
  PARTIAL_SIDECAR_EXTENSION,
  SIDECAR_EXTENSION,
} from "./mediaPaths";

export interface DeletionTarget {
  id: string;
  /** Null if the original is already gone. */
  fileUri: string | null;
}

/** Renames the sidecar to the mark where there is one, because a rename also succeeds on a full disk. */
export async function writeDeletionMark(device: DeviceServices, captureId: string): Promise<void> {
  const { fileStore } = device;
  const sidecarUri = getCompanionUri(device, captureId, SIDECAR_EXTENSION);
  const markUri = getCompanionUri(device, captureId, DELETION_MARK_EXTENSION);
  if ((await fileStore.getInfo(sidecarUri)) !== null) return fileStore.move(sidecarUri, markUri);
  // A failed write may have left part of the sidecar, with the capture's location and note.
  await fileStore.remove(getCompanionUri(device, captureId, PARTIAL_SIDECAR_EXTENSION));
  await fileStore.write(markUri, "");
}

export async function removeCaptureFiles(
  device: DeviceServices,
  { id, fileUri }: DeletionTarget,
): Promise<void> {
  if (fileUri !== null) await device.fileStore.remove(getOriginalUri(device, { fileUri }));
  await device.fileStore.remove(getThumbnailUri(device, id));
}

export function removeDeletionMark(device: DeviceServices, captureId: string): Promise<void> {
  return device.fileStore.remove(getCompanionUri(device, captureId, DELETION_MARK_EXTENSION));
}
