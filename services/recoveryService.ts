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
import { attempt } from "./tasks";
import { createTemporaryDirectoryUri } from "./temporaryFileService";

export interface MediaInventory {
  fileUriById: Map<string, string>;
  sidecarIds: Set<string>;
  deletionMarkIds: Set<string>;
}

const DECODE_PROBE_SIDE_PX = 64;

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

/** Moves a file that an earlier launch left in the camera's cache to the media directory, if it decodes. */
export async function adoptCameraFile(device: DeviceServices, uri: string): Promise<void> {
  if (getMediaType(uri)?.kind === "video") await device.videoPlayer.readMetadata(uri);
  else
    await device.imageTools.resize(
      uri,
      `${createTemporaryDirectoryUri(device)}probe.jpg`,
      DECODE_PROBE_SIDE_PX,
      0.5,
    );
  await moveToMediaDirectory(device, uri, getClaimingCaptureId(uri) ?? device.idGenerator.createId());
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
  await attempt(writeSidecar(device, sidecar));
  return sidecar;
}
