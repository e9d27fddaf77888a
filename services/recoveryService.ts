import { DEFAULT_SETTINGS } from "../constants/defaults";
import { getMediaType } from "../domain/mediaTypes";
import { createTimestamp } from "../domain/timestamps";
import type { DeviceServices } from "../types/device";
import type { CaptureDraft } from "../types/records";
import {
  DELETION_MARK_EXTENSION,
  getMediaDirectoryUri,
  getOriginalUri,
  MEDIA_DIRECTORY,
  SIDECAR_EXTENSION,
} from "./mediaPaths";
import { getClaimingCaptureId, inspectOriginal, moveToMediaDirectory } from "./originalService";
import { readSidecar, type Sidecar, writeSidecar } from "./sidecarService";
import { tryOperation } from "./tasks";
import { createTemporaryDirectoryUri } from "./temporaryFileService";

export interface MediaInventory {
  fileUriById: Map<string, string>;
  sidecarIds: Set<string>;
  deletionMarkIds: Set<string>;
}

const DECODE_PROBE_SIDE_PX = 64;
const DECODE_PROBE_QUALITY = 0.5;

export async function listMediaFiles(device: DeviceServices): Promise<MediaInventory> {
  const inventory: MediaInventory = {
    fileUriById: new Map(),
    sidecarIds: new Set(),
    deletionMarkIds: new Set(),
  };
  for (const name of await device.fileStore.listDirectory(getMediaDirectoryUri(device))) {
    const dotIndex = name.lastIndexOf(".");
    const id = name.slice(0, dotIndex);
    const extension = name.slice(dotIndex + 1);
    if (extension === SIDECAR_EXTENSION) inventory.sidecarIds.add(id);
    else if (extension === DELETION_MARK_EXTENSION) inventory.deletionMarkIds.add(id);
    else if (getMediaType(name) !== null) inventory.fileUriById.set(id, MEDIA_DIRECTORY + name);
  }
  return inventory;
}

export async function listCameraFiles({ fileStore, camera }: DeviceServices): Promise<string[]> {
  const names = await fileStore.listDirectory(camera.outputDirectory);
  return names.filter((name) => getMediaType(name) !== null).map((name) => camera.outputDirectory + name);
}

/** Resolves with the IDs of the captures whose move from the camera's cache has begun and not ended. */
export async function listClaimingCaptureIds(device: DeviceServices): Promise<Set<string | null>> {
  return new Set((await listCameraFiles(device)).map(getClaimingCaptureId));
}

function probeDecoding(device: DeviceServices, uri: string): Promise<unknown> {
  if (getMediaType(uri)?.kind === "video") return device.videoPlayer.readMetadata(uri);
  const probeUri = `${createTemporaryDirectoryUri(device)}probe.jpg`;
  return device.imageTools.resize(uri, probeUri, DECODE_PROBE_SIDE_PX, DECODE_PROBE_QUALITY);
}

/**
 * Moves a file that an earlier launch left in the camera's cache to the media directory. A claimed file is
 * complete; any other may be truncated, and stays unless it decodes.
 */
export async function recoverCameraFile(device: DeviceServices, uri: string): Promise<void> {
  const captureId = getClaimingCaptureId(uri);
  if (captureId === null) await probeDecoding(device, uri);
  await moveToMediaDirectory(device, uri, captureId ?? device.idGenerator.createId());
}

async function estimateDraft(device: DeviceServices, id: string, fileUri: string): Promise<CaptureDraft> {
  const info = await device.fileStore.getInfo(getOriginalUri(device, { fileUri }));
  const mediaType = getMediaType(fileUri);
  if (info === null || mediaType === null) throw new Error(`No original to recover at fileUri "${fileUri}"`);
  return {
    id,
    kind: mediaType.kind,
    takenAt: createTimestamp(device.clock, info.modifiedAtMs),
    projectId: null,
    presetId: null,
    presetName: null,
    filenameTemplate: DEFAULT_SETTINGS.defaultTemplate,
    fieldValues: {},
    fieldLabels: {},
    note: null,
    location: null,
    tag: null,
  };
}

/** Resolves with the sidecar of an original that has no record, and creates one if there is none. */
export async function recoverSidecar(device: DeviceServices, id: string, fileUri: string): Promise<Sidecar> {
  const storedSidecar = await readSidecar(device, id);
  if (storedSidecar !== null) return storedSidecar;

  const draft = await estimateDraft(device, id, fileUri);
  const original = await inspectOriginal(device, fileUri);
  const sidecar = { capture: { ...draft, ...original, recovered: true }, projectName: null, seq: null };
  await tryOperation(writeSidecar(device, sidecar));
  return sidecar;
}
