import "./installGlobalBuffer";

import JSZip from "jszip";

import type { FileStore, FileWriter } from "../../types/storage";
import { assertNotAborted } from "../abortSignals";
import { yieldToEventLoop } from "../tasks";

/** Past this size jszip's 32-bit offsets wrap around without an error. */
const MAX_ZIP_BYTES = 2 ** 32 - 1;
/** ZIP dates start in 1980. */
const MIN_ENTRY_TIME = "1980-01-01T00:00:00";

export interface ZipEntry {
  name: string;
  /** A timestamp. The entry gets its local time, because a ZIP entry has no time zone. */
  modifiedAt: string;
  /** Iterated when the entry's turn comes. Each chunk blocks the JavaScript thread while its CRC is computed. */
  chunks: Iterable<Uint8Array>;
}

/** The subset of a Node.js readable stream that jszip uses. It emits only what `writeZip` gives it. */
class EntrySource {
  private readonly listeners: Record<string, (chunk?: Uint8Array) => void> = {};
  private resolveResumed!: () => void;
  /** Resolves when jszip has written the entry's header and is ready for its data. */
  readonly resumed = new Promise<void>((resolve) => {
    this.resolveResumed = resolve;
  });

  on(eventName: string, listener: (chunk?: Uint8Array) => void): this {
    this.listeners[eventName] = listener;
    return this;
  }

  /** jszip pauses a source only before its turn, because the output is never paused. */
  pause(): this {
    return this;
  }

  resume(): this {
    this.resolveResumed();
    return this;
  }

  emit(eventName: "data" | "end", chunk?: Uint8Array): void {
    this.listeners[eventName]?.(chunk);
  }
}

/** jszip takes an entry's time from the date's UTC fields. */
function toEntryDate(timestamp: string): Date {
  const localTime = timestamp.slice(0, MIN_ENTRY_TIME.length);
  return new Date(`${localTime < MIN_ENTRY_TIME ? MIN_ENTRY_TIME : localTime}Z`);
}

async function streamEntries(
  writer: FileWriter,
  entries: readonly ZipEntry[],
  signal: AbortSignal | undefined,
): Promise<number> {
  const zip = new JSZip();
  const inputs = entries.map(({ name, modifiedAt, chunks }) => {
    const source = new EntrySource();
    const options = { date: toEntryDate(modifiedAt), createFolders: false, binary: true };
    zip.file(name, source as unknown as NodeJS.ReadableStream, options);
    return { source, chunks };
  });

  // Written outside the listener, where jszip cannot swallow the writer's errors.
  const pendingChunks: Uint8Array[] = [];
  let sizeBytes = 0;
  function writePendingChunks(): void {
    for (const chunk of pendingChunks.splice(0)) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_ZIP_BYTES) throw new Error(`sizeBytes (${sizeBytes}) exceeds ${MAX_ZIP_BYTES}`);
      writer.write(chunk);
    }
  }

  const outputEnded = new Promise<void>((resolve, reject) => {
    zip
      .generateInternalStream({ type: "uint8array", compression: "STORE", streamFiles: true })
      .on("data", (chunk) => pendingChunks.push(chunk))
      .on("error", reject)
      .on("end", resolve)
      .resume();
  });

  for (const { source, chunks } of inputs) {
    await Promise.race([source.resumed, outputEnded]);
    for (const chunk of chunks) {
      source.emit("data", chunk);
      writePendingChunks();
      // jszip schedules with setImmediate, a microtask on React Native, which lets no touch or frame through.
      await yieldToEventLoop();
      assertNotAborted(signal);
    }
    source.emit("end");
  }
  await outputEnded;
  writePendingChunks();
  return sizeBytes;
}

/**
 * Streams `entries`, uncompressed, to a ZIP file and resolves with its size. The next chunk is read only after
 * the previous one is written. On rejection the file is incomplete, and the caller removes it.
 */
export async function writeZip(
  fileStore: FileStore,
  uri: string,
  entries: readonly ZipEntry[],
  signal?: AbortSignal,
): Promise<number> {
  const writer = fileStore.openWriter(uri);
  try {
    return await streamEntries(writer, entries, signal);
  } finally {
    writer.close();
  }
}
