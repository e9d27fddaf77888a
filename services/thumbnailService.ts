import pLimit from "p-limit";

import type { DeviceServices } from "../types/device";
import type { Capture } from "../types/records";
import { getOriginalUri, getThumbnailUri } from "./mediaPaths";
import { tryOperation } from "./tasks";
import { createTemporaryDirectoryUri } from "./temporaryFileService";

const MAX_SIDE_PX = 480;
const JPEG_QUALITY = 0.7;
/** Each build holds a decoded full-size bitmap. */
const MAX_CONCURRENT_BUILD_COUNT = 2;

export type ThumbnailSource = Pick<Capture, "id" | "kind" | "fileUri">;

/** "missing" refers to the original; "failed" means that it did not decode or the thumbnail was not written. */
export type ThumbnailResult = "ready" | "missing" | "failed" | "aborted";

export interface ThumbnailCache {
  /** Whether the last request for `captureId` found or built its file at `getThumbnailUri`. */
  isReady(captureId: string): boolean;
  /** Builds the thumbnail if it is absent or outdated, unless every requester aborts first. Never rejects. */
  request(source: ThumbnailSource, signal: AbortSignal): Promise<ThumbnailResult>;
}

async function buildThumbnail(device: DeviceServices, source: ThumbnailSource): Promise<ThumbnailResult> {
  const { fileStore, imageTools, videoPlayer } = device;
  const originalUri = getOriginalUri(device, source);
  const thumbnailUri = getThumbnailUri(device, source.id);
  const directoryUri = createTemporaryDirectoryUri(device);
  const frameUri = `${directoryUri}frame.jpg`;
  const resizedUri = `${directoryUri}thumbnail.jpg`;
  try {
    if (source.kind === "video") await videoPlayer.extractFrame(originalUri, frameUri);
    await imageTools.resize(
      source.kind === "video" ? frameUri : originalUri,
      resizedUri,
      MAX_SIDE_PX,
      JPEG_QUALITY,
    );
    await fileStore.move(resizedUri, thumbnailUri);
  } finally {
    await tryOperation(fileStore.remove(directoryUri));
  }
  if ((await fileStore.getInfo(originalUri)) !== null) return "ready";
  // The capture was deleted during the build, and its picture must not outlive it.
  await fileStore.remove(thumbnailUri);
  return "missing";
}

function createThumbnailCache(device: DeviceServices): ThumbnailCache {
  const limitBuilds = pLimit(MAX_CONCURRENT_BUILD_COUNT);
  const readyIds = new Set<string>();
  const jobs = new Map<string, { signals: AbortSignal[]; result: Promise<ThumbnailResult> }>();

  async function ensureThumbnail(source: ThumbnailSource, signals: AbortSignal[]): Promise<ThumbnailResult> {
    const [original, thumbnail] = await Promise.all([
      device.fileStore.getInfo(getOriginalUri(device, source)),
      device.fileStore.getInfo(getThumbnailUri(device, source.id)),
    ]);
    if (original === null) return "missing";
    if (thumbnail !== null && thumbnail.modifiedAtMs >= original.modifiedAtMs) return "ready";
    return limitBuilds(() =>
      signals.every(({ aborted }) => aborted) ? "aborted" : buildThumbnail(device, source),
    );
  }

  async function runJob(source: ThumbnailSource, signals: AbortSignal[]): Promise<ThumbnailResult> {
    const result = await ensureThumbnail(source, signals).catch(() => "failed" as const);
    jobs.delete(source.id);
    if (result === "ready") readyIds.add(source.id);
    else readyIds.delete(source.id);
    return result;
  }

  async function request(source: ThumbnailSource, signal: AbortSignal): Promise<ThumbnailResult> {
    let job = jobs.get(source.id);
    if (job === undefined) {
      const signals: AbortSignal[] = [];
      job = { signals, result: runJob(source, signals) };
      jobs.set(source.id, job);
    }
    job.signals.push(signal);
    const result = await job.result;
    // This request may have joined a job that had just been dropped.
    return result === "aborted" && !signal.aborted ? request(source, signal) : result;
  }

  return { isReady: (captureId) => readyIds.has(captureId), request };
}

const cachesByDevice = new WeakMap<DeviceServices, ThumbnailCache>();

export function getThumbnailCache(device: DeviceServices): ThumbnailCache {
  const cache = cachesByDevice.get(device) ?? createThumbnailCache(device);
  cachesByDevice.set(device, cache);
  return cache;
}
