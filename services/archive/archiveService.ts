import { isSkipped } from "../../domain/archive/records";
import { applyVerification } from "../../domain/integrity";
import { createStagedFileName } from "../../domain/sharing";
import { createTimestamp } from "../../domain/timestamps";
import type { ArchiveContext, ArchiveProgress, MeasuredCapture } from "../../types/archive";
import type { DeviceServices } from "../../types/device";
import type { Capture, Verification } from "../../types/records";
import { getOriginalUri } from "../mediaPaths";
import { runForEach } from "../tasks";
import { createManifestEntries, createMediaEntry, OriginalReadError } from "./archiveEntries";
import { writeZip } from "./zipWriter";

interface PartRequest {
  uri: string;
  partNumber: number;
  /** Verified captures; those found missing are only listed. */
  items: readonly MeasuredCapture[];
  context: ArchiveContext;
}

interface PartOptions {
  signal: AbortSignal | undefined;
  /** Reports the progress within this part, which restarts from zero if the part is written again. */
  onProgress: (progress: Pick<ArchiveProgress, "completedCount" | "writtenBytes">) => void;
  onReadFailure: (verification: Verification) => void;
}

interface WrittenPart {
  sizeBytes: number;
  /** As the manifests describe them. */
  captures: Capture[];
}

/**
 * Reads each original's size from disk. A name that occurs twice gets a suffix, because jszip would keep only
 * the last entry of that name. If cancelled, resolves with the results so far.
 */
export async function measureCaptures(
  device: DeviceServices,
  captures: readonly Capture[],
  signal: AbortSignal | undefined,
): Promise<MeasuredCapture[]> {
  const items: MeasuredCapture[] = [];
  const takenNames = new Set<string>();
  await runForEach(device.clock, captures, { signal }, async (capture) => {
    const info = await device.fileStore.getInfo(getOriginalUri(device, capture)).catch(() => null);
    const fileName = createStagedFileName(capture, "original", takenNames);
    takenNames.add(fileName.toLowerCase());
    items.push({
      capture: fileName === capture.fileName ? capture : { ...capture, fileName },
      fileSizeBytes: info?.sizeBytes ?? 0,
    });
  });
  return items;
}

/** Returns `items` with the results applied to their captures. */
export function applyVerifications(
  items: readonly MeasuredCapture[],
  verificationsById: ReadonlyMap<string, Verification>,
): MeasuredCapture[] {
  return items.map((item) => {
    const verification = verificationsById.get(item.capture.id);
    return verification ? { ...item, capture: applyVerification(item.capture, verification) } : item;
  });
}

async function writeEntries(
  device: DeviceServices,
  { uri, partNumber, items, context }: PartRequest,
  { signal, onProgress }: PartOptions,
): Promise<WrittenPart> {
  const captures = items.map(({ capture }) => capture);
  const includedItems = items.filter(({ capture }) => !isSkipped(capture));
  let completedCount = items.length - includedItems.length;
  let writtenBytes = 0;
  const listener = {
    onChunkRead(byteCount: number): void {
      writtenBytes += byteCount;
      onProgress({ completedCount, writtenBytes });
    },
    onFileRead(): void {
      completedCount += 1;
      onProgress({ completedCount, writtenBytes });
    },
  };

  onProgress({ completedCount, writtenBytes });
  const entries = [
    ...includedItems.map((item) => createMediaEntry(device, item, listener)),
    ...createManifestEntries(captures, context, partNumber),
  ];
  return { sizeBytes: await writeZip(device.fileStore, uri, entries, signal), captures };
}

/**
 * Writes one complete ZIP file. An entry cannot be taken back once it has begun, so if an original becomes
 * unreadable the file is written again with that capture skipped.
 */
export async function writePart(
  device: DeviceServices,
  request: PartRequest,
  options: PartOptions,
): Promise<WrittenPart> {
  try {
    return await writeEntries(device, request, options);
  } catch (error) {
    if (!(error instanceof OriginalReadError) || options.signal?.aborted) throw error;
    const { captureId } = error;
    const verifiedAt = createTimestamp(device.clock);
    const verification: Verification = { captureId, result: "missing", sha256: null, verifiedAt };
    options.onReadFailure(verification);
    const items = applyVerifications(request.items, new Map([[captureId, verification]]));
    return writePart(device, { ...request, items }, options);
  }
}
