import { Buffer } from "buffer";

import { generateCsv } from "../../domain/archive/csv";
import { generateJson } from "../../domain/archive/json";
import { getMediaPath } from "../../domain/archive/records";
import type { ArchiveContext, MeasuredCapture } from "../../types/archive";
import type { DeviceServices } from "../../types/device";
import type { Capture } from "../../types/records";
import { getOriginalUri } from "../mediaPaths";
import type { ZipEntry } from "./zipWriter";

/** About 20 ms of CRC computation on Hermes. */
const CHUNK_BYTES = 512 * 1024;

export class OriginalReadError extends Error {
  constructor(
    readonly captureId: string,
    cause: unknown,
  ) {
    super(`Cannot read the original of capture "${captureId}"`, { cause });
    this.name = "OriginalReadError";
  }
}

export interface ReadListener {
  onChunkRead: (byteCount: number) => void;
  onFileRead: () => void;
}

function* readOriginal(device: DeviceServices, capture: Capture): Generator<Uint8Array> {
  try {
    const reader = device.fileStore.openReader(getOriginalUri(device, capture));
    try {
      for (let chunk = reader.read(CHUNK_BYTES); chunk.length > 0; chunk = reader.read(CHUNK_BYTES)) {
        yield chunk;
      }
    } finally {
      reader.close();
    }
  } catch (error) {
    throw new OriginalReadError(capture.id, error);
  }
}

function* generateMediaChunks(
  device: DeviceServices,
  { capture, fileSizeBytes }: MeasuredCapture,
  listener: ReadListener,
): Generator<Uint8Array> {
  let readBytes = 0;
  for (const chunk of readOriginal(device, capture)) {
    readBytes += chunk.length;
    yield chunk;
    listener.onChunkRead(chunk.length);
  }
  // The file changed after it was verified, so the manifests would misreport it.
  if (readBytes !== fileSizeBytes) {
    throw new Error(`Read ${readBytes} bytes of capture "${capture.id}", expected ${fileSizeBytes}`);
  }
  listener.onFileRead();
}

function* encodeUtf8(texts: Iterable<string>): Generator<Uint8Array> {
  for (const text of texts) yield Buffer.from(text, "utf8");
}

/** The original is opened when the entry's turn comes. Iterating throws `OriginalReadError` if a read fails. */
export function createMediaEntry(
  device: DeviceServices,
  item: MeasuredCapture,
  listener: ReadListener,
): ZipEntry {
  return {
    name: getMediaPath(item.capture),
    modifiedAt: item.capture.takenAt,
    chunks: generateMediaChunks(device, item, listener),
  };
}

export function createManifestEntries(
  captures: readonly Capture[],
  context: ArchiveContext,
  partNumber: number,
): ZipEntry[] {
  const modifiedAt = context.createdAt;
  return [
    { name: "captures.json", modifiedAt, chunks: encodeUtf8(generateJson(captures, context, partNumber)) },
    { name: "captures.csv", modifiedAt, chunks: encodeUtf8(generateCsv(captures, context)) },
  ];
}
