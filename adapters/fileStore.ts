import { Directory, File, FileMode, Paths } from "expo-file-system";
// The current API does these jobs on the JavaScript thread, or reports the wrong free space.
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  getInfoAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from "expo-file-system/legacy";

import type { FileReader, FileStore, FileWriter } from "../types/storage";

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** `overwrite` deletes the destination before it reads the source, so the source is checked first. */
function requireSource(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new Error(`Source file does not exist: ${uri}`);
  return file;
}

function openReader(uri: string): FileReader {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return { read: (byteCount) => handle.readBytes(byteCount), close: () => handle.close() };
}

function openWriter(uri: string): FileWriter {
  const file = prepareDestination(uri);
  // iOS opens only a file that exists.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

/** On Android `File.write` ignores a short write, which would truncate the file silently on a full disk. */
function writeBytes(uri: string, bytes: Uint8Array): void {
  const writer = openWriter(uri);
  try {
    writer.write(bytes);
  } finally {
    writer.close();
  }
}

export const fileStore: FileStore = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,

  async getInfo(uri) {
    const info = await getInfoAsync(uri);
    if (!info.exists) return null;
    return { sizeBytes: info.size, modifiedAtMs: Math.round(info.modificationTime * 1000) };
  },

  readBytes: async (uri) => new File(uri).bytes(),
  readText: async (uri) => new File(uri).text(),
  readBase64: async (uri) => new File(uri).base64(),

  async write(uri, content) {
    if (typeof content === "string") await writeAsStringAsync(prepareDestination(uri).uri, content);
    else writeBytes(uri, content);
  },

  async move(sourceUri, destinationUri) {
    const source = requireSource(sourceUri);
    if (sourceUri === destinationUri) return;
    await source.move(prepareDestination(destinationUri), { overwrite: true });
  },

  async copy(sourceUri, destinationUri) {
    const source = requireSource(sourceUri);
    if (sourceUri === destinationUri) return;
    await source.copy(prepareDestination(destinationUri), { overwrite: true });
  },

  remove: (uri) => deleteAsync(uri, { idempotent: true }),

  async listDirectory(directoryUri) {
    return new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : [];
  },

  async getDirectorySize(directoryUri) {
    const info = await getInfoAsync(directoryUri);
    return info.exists ? info.size : 0;
  },

  getFreeSpaceBytes: () => getFreeDiskStorageAsync(),
  openReader,
  openWriter,
};
