import type { CompositeContent } from "../domain/composite";
import { PAIR_SIDES, type PairPhotos } from "../domain/pairs";
import type { DeviceServices } from "../types/device";
import type { PixelSize } from "../types/media";
import type { StagedFile } from "../types/sharing";
import type { TaskOptions } from "../types/tasks";
import { renderComposite } from "./compositeDrawing";
import { assertFreeSpace } from "./freeSpace";
import { getOriginalUri } from "./mediaPaths";
import { decodeImage, runWithSkia } from "./skiaService";
import { tryOperation } from "./tasks";
import { createTemporaryDirectoryUri } from "./temporaryFileService";

const RESIZED_MAX_SIDE_PX = 2048;
const RESIZED_QUALITY = 0.95;
/** A generous total for the two resized photos, the composite, and its copy in the media library. */
const REQUIRED_BYTES = 12_000_000;
/** One step per photo, and one for drawing. */
export const COMPOSITE_STEP_COUNT = 3;

export interface CompositeFile extends StagedFile, PixelSize {
  sizeBytes: number;
}

/**
 * Writes the composite to a new cache directory; the originals are only read. Resolves with null if cancelled.
 * Rejects with `InsufficientSpaceError` before writing, or if a photo does not decode. Only success leaves a file.
 */
export async function writeComposite(
  device: DeviceServices,
  photos: PairPhotos,
  content: CompositeContent,
  { signal, onProgress }: TaskOptions,
): Promise<CompositeFile | null> {
  const { fileStore, imageTools } = device;
  await assertFreeSpace(device, REQUIRED_BYTES);

  const directoryUri = createTemporaryDirectoryUri(device);
  const resizedUris = { before: `${directoryUri}before.jpg`, after: `${directoryUri}after.jpg` };
  const uri = directoryUri + content.fileName;
  let isWritten = false;
  try {
    // Resizing runs off the JavaScript thread, and spares Skia from holding two full-size bitmaps.
    for (const [index, side] of PAIR_SIDES.entries()) {
      const originalUri = getOriginalUri(device, photos[side]);
      await imageTools.resize(originalUri, resizedUris[side], RESIZED_MAX_SIDE_PX, RESIZED_QUALITY);
      if (signal?.aborted) return null;
      onProgress?.({ completedCount: index + 1, totalCount: COMPOSITE_STEP_COUNT });
    }

    const beforeBytes = await fileStore.readBytes(resizedUris.before);
    const afterBytes = await fileStore.readBytes(resizedUris.after);
    const { bytes, size } = await runWithSkia(device, (scope) =>
      renderComposite(
        scope,
        { before: decodeImage(scope, beforeBytes), after: decodeImage(scope, afterBytes) },
        content,
      ),
    );
    await fileStore.write(uri, bytes);
    if (signal?.aborted) return null;
    isWritten = true;
    return { uri, fileName: content.fileName, mimeType: "image/jpeg", sizeBytes: bytes.byteLength, ...size };
  } finally {
    for (const unusedUri of isWritten ? Object.values(resizedUris) : [directoryUri]) {
      await tryOperation(fileStore.remove(unusedUri));
    }
  }
}
