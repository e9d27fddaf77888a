import type { DeviceServices } from "../types/device";
import type { CaptureDraft, OriginalFile } from "../types/records";
import { getCompanionUri, PARTIAL_SIDECAR_EXTENSION, SIDECAR_EXTENSION } from "./mediaPaths";
import { parseVersioned, serializeVersioned } from "./storage/format";
import { isHashedDraft, isObject } from "./storage/recordGuards";

/** What recovery needs to rebuild a capture's record. */
export interface Sidecar {
  capture: CaptureDraft & OriginalFile;
  projectName: string | null;
  /** Null if the library was still loading when the capture was saved. */
  seq: number | null;
}

function isSidecar(value: unknown): value is Sidecar {
  return isObject(value) && isHashedDraft(value.capture);
}

/** Writes under a temporary name first, so that an interruption cannot leave a truncated sidecar. */
export async function writeSidecar(device: DeviceServices, sidecar: Sidecar): Promise<void> {
  const partialUri = getCompanionUri(device, sidecar.capture.id, PARTIAL_SIDECAR_EXTENSION);
  await device.fileStore.write(partialUri, serializeVersioned(sidecar));
  await device.fileStore.move(partialUri, getCompanionUri(device, sidecar.capture.id, SIDECAR_EXTENSION));
}

/** Resolves with null if the sidecar is absent or corrupt. Rejects if it is unreadable or of a newer format. */
export async function readSidecar(device: DeviceServices, captureId: string): Promise<Sidecar | null> {
  const uri = getCompanionUri(device, captureId, SIDECAR_EXTENSION);
  if ((await device.fileStore.getInfo(uri)) === null) return null;
  const data = parseVersioned(await device.fileStore.readText(uri));
  return isSidecar(data) ? data : null;
}
