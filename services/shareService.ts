import { createStagedFileName, estimateRequiredBytes, isSentStamped } from "../domain/sharing";
import type { StampContent } from "../domain/stamp";
import type { DeviceServices } from "../types/device";
import type { Capture } from "../types/records";
import type { ShareOptions, SkippedFile, StagedFile, StagingResult } from "../types/sharing";
import type { TaskOptions } from "../types/tasks";
import { assertFreeSpace } from "./freeSpace";
import { getOriginalUri } from "./mediaPaths";
import { ImageDecodeError } from "./skiaService";
import { renderStampedJpeg } from "./stampService";
import { runForEach, tryOperation } from "./tasks";
import { createTemporaryDirectoryUri } from "./temporaryFileService";

const STAMPED_COPY_QUALITY = 0.9;

interface SaveResult {
  savedFiles: StagedFile[];
  failedFiles: StagedFile[];
}

async function writeStampedCopy(
  device: DeviceServices,
  capture: Capture,
  content: StampContent | null,
  destinationUri: string,
): Promise<void> {
  const photoBytes = await device.fileStore.readBytes(getOriginalUri(device, capture));
  const copyBytes = await renderStampedJpeg(device, photoBytes, content, STAMPED_COPY_QUALITY);
  await device.fileStore.write(destinationUri, copyBytes);
}

/**
 * Writes each capture to a new cache directory under the name that recipients see, one at a time. A file that
 * fails is skipped, and cancelling removes the directory. Rejects with `InsufficientSpaceError` before writing.
 */
export async function stageFiles(
  device: DeviceServices,
  captures: readonly Capture[],
  options: ShareOptions,
  getStampContent: (capture: Capture) => StampContent | null,
  taskOptions: TaskOptions,
): Promise<StagingResult> {
  const { fileStore } = device;
  await assertFreeSpace(device, estimateRequiredBytes(captures, options));

  const directoryUri = createTemporaryDirectoryUri(device);
  const takenNames = new Set<string>();
  const stagedFiles: StagedFile[] = [];
  const skippedFiles: SkippedFile[] = [];

  await runForEach(device.clock, captures, taskOptions, async (capture) => {
    const fileName = createStagedFileName(capture, options.photoVariant, takenNames);
    const uri = directoryUri + fileName;
    takenNames.add(fileName.toLowerCase());
    try {
      await (isSentStamped(capture, options.photoVariant)
        ? writeStampedCopy(device, capture, getStampContent(capture), uri)
        : fileStore.copy(getOriginalUri(device, capture), uri));
      stagedFiles.push({ uri, fileName, mimeType: capture.mimeType });
    } catch (error) {
      const reason = error instanceof ImageDecodeError ? "decodeFailed" : "copyFailed";
      skippedFiles.push({ fileName: capture.fileName, reason });
      await tryOperation(fileStore.remove(uri));
    }
  });

  if (!taskOptions.signal?.aborted) return { stagedFiles, skippedFiles };
  await tryOperation(fileStore.remove(directoryUri));
  return { stagedFiles: [], skippedFiles };
}

/** Requires write access to the media library. If cancelled, resolves with the results so far. */
export async function saveToMediaLibrary(
  device: DeviceServices,
  files: readonly StagedFile[],
  taskOptions: TaskOptions,
): Promise<SaveResult> {
  const result: SaveResult = { savedFiles: [], failedFiles: [] };
  await runForEach(device.clock, files, taskOptions, async (file) => {
    const isSaved = await tryOperation(device.mediaLibrary.save(file.uri));
    (isSaved ? result.savedFiles : result.failedFiles).push(file);
  });
  return result;
}
