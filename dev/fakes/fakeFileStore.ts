import { Buffer } from "buffer";

import type { Clock } from "../../types/device";
import type { FileReader, FileStore, FileWriter } from "../../types/storage";
import { createFileTree, type FakeFile } from "./fileTree";

/** The additional methods are synchronous. Their `uri` may also be relative to the document directory. */
export interface FakeFileStore extends FileStore {
  hasFile(uri: string): boolean;
  /** Returns the stored array, not a copy. Throws if the file does not exist. */
  getBytes(uri: string): Uint8Array;
  /** Returns the absolute URIs of the files under `directoryUri` at any depth; of all files by default. */
  listFileUris(directoryUri?: string): string[];
  /** Creates or replaces a file, regardless of the free space. */
  putFile(uri: string, content: Uint8Array | string): void;
  /** Changes an existing file as another program would. Throws if the file does not exist. */
  replaceBytes(uri: string, bytes: Uint8Array): void;
  /** Removes a file or a directory as another program would. */
  deleteEntry(uri: string): void;
  /** Later writes and removals change the free space from this value. */
  setFreeSpaceBytes(freeSpaceBytes: number): void;
  /** Moves the document directory with its contents, as an iOS update does. */
  relocateDocumentDirectory(directoryUri: string): void;
}

export interface FakeFileStoreOptions {
  /** The source of modification times. */
  clock: Pick<Clock, "getNowMs">;
  documentDirectory?: string;
  cacheDirectory?: string;
  /** The free space with `initialFiles` already stored. */
  freeSpaceBytes?: number;
  initialFiles?: Iterable<readonly [uri: string, file: FakeFile]>;
  /** `file` is null for a removal. Not called for `initialFiles`. */
  onChange?: (uri: string, file: FakeFile | null) => void;
}

function copyToBytes(content: Uint8Array | string): Uint8Array {
  return new Uint8Array(typeof content === "string" ? Buffer.from(content) : content);
}

function createReader(bytes: Uint8Array): FileReader {
  let offset = 0;
  let isClosed = false;
  return {
    read(byteCount) {
      if (isClosed) throw new Error("The reader is closed");
      const chunk = bytes.slice(offset, offset + byteCount);
      offset += chunk.length;
      return chunk;
    },
    close() {
      isClosed = true;
    },
  };
}

/** Returns `bytes` followed by `chunk`. The buffer grows by doubling, so appending takes amortized linear time. */
function appendBytes(bytes: Uint8Array, chunk: Uint8Array): Uint8Array {
  const length = bytes.length + chunk.length;
  const hasCapacity = length <= bytes.buffer.byteLength;
  const result = new Uint8Array(hasCapacity ? bytes.buffer : new ArrayBuffer(length * 2), 0, length);
  if (!hasCapacity) result.set(bytes);
  result.set(chunk, bytes.length);
  return result;
}

export function createFakeFileStore({
  clock,
  documentDirectory = "file:///app/documents/",
  cacheDirectory = "file:///app/cache/",
  freeSpaceBytes = 32_000_000_000,
  initialFiles = [],
  onChange,
}: FakeFileStoreOptions): FakeFileStore {
  let isInitialized = false;
  const tree = createFileTree((uri, file) => {
    if (isInitialized) onChange?.(uri, file);
  });
  for (const [uri, file] of initialFiles) tree.setFile(uri, file);
  isInitialized = true;

  const resolveUri = (uri: string): string => (uri.startsWith("file://") ? uri : documentDirectory + uri);
  const getFileSize = (uri: string): number => tree.getFile(uri)?.bytes.length ?? 0;
  const getDirectorySize = (uri: string): number =>
    tree.listFileUris(uri).reduce((total, fileUri) => total + getFileSize(fileUri), 0);

  function requireFile(uri: string): FakeFile {
    const file = tree.getFile(uri);
    if (!file) throw new Error(`ENOENT: file "${uri}" does not exist`);
    return file;
  }

  function storeBytes(uri: string, bytes: Uint8Array): void {
    freeSpaceBytes -= bytes.length - getFileSize(uri);
    tree.setFile(uri, { bytes, modifiedAtMs: clock.getNowMs() });
  }

  /** A write is not atomic: when the space runs out, the bytes that fit replace the previous contents. */
  function writeBytes(uri: string, bytes: Uint8Array): void {
    const availableBytes = Math.max(freeSpaceBytes, 0) + getFileSize(uri);
    if (bytes.length <= availableBytes) return storeBytes(uri, bytes);
    storeBytes(uri, bytes.slice(0, availableBytes));
    throw new Error(`ENOSPC: no space left to write ${bytes.length} bytes to "${uri}"`);
  }

  function removeEntry(uri: string): void {
    freeSpaceBytes += getFileSize(uri) + getDirectorySize(uri);
    tree.removeEntry(uri);
  }

  function moveFile(sourceUri: string, destinationUri: string): void {
    const file = requireFile(sourceUri);
    if (sourceUri === destinationUri) return;
    freeSpaceBytes += getFileSize(destinationUri);
    tree.setFile(destinationUri, file);
    tree.removeEntry(sourceUri);
  }

  function openWriter(uri: string): FileWriter {
    let bytes: Uint8Array = new Uint8Array(0);
    let isClosed = false;
    writeBytes(uri, bytes);
    return {
      write(chunk) {
        if (isClosed) throw new Error(`The writer of "${uri}" is closed`);
        bytes = appendBytes(bytes, chunk);
        writeBytes(uri, bytes);
      },
      close() {
        isClosed = true;
      },
    };
  }

  const decodeFile = async (uri: string, encoding: "utf8" | "base64"): Promise<string> =>
    Buffer.from(requireFile(uri).bytes).toString(encoding);

  return {
    get documentDirectory() {
      return documentDirectory;
    },
    cacheDirectory,
    getInfo(uri) {
      const file = tree.getFile(uri);
      return Promise.resolve(file ? { sizeBytes: file.bytes.length, modifiedAtMs: file.modifiedAtMs } : null);
    },
    readBytes: async (uri) => copyToBytes(requireFile(uri).bytes),
    readText: (uri) => decodeFile(uri, "utf8"),
    readBase64: (uri) => decodeFile(uri, "base64"),
    write: async (uri, content) => writeBytes(uri, copyToBytes(content)),
    move: async (sourceUri, destinationUri) => moveFile(sourceUri, destinationUri),
    copy: async (sourceUri, destinationUri) => writeBytes(destinationUri, requireFile(sourceUri).bytes),
    remove: async (uri) => removeEntry(uri),
    listDirectory: async (directoryUri) => tree.listNames(directoryUri),
    getDirectorySize: async (directoryUri) => getDirectorySize(directoryUri),
    getFreeSpaceBytes: async () => Math.max(freeSpaceBytes, 0),
    openReader: (uri) => createReader(requireFile(uri).bytes),
    openWriter,

    hasFile: (uri) => tree.getFile(resolveUri(uri)) !== undefined,
    getBytes: (uri) => requireFile(resolveUri(uri)).bytes,
    listFileUris: (directoryUri = "file:///") => tree.listFileUris(resolveUri(directoryUri)),
    putFile: (uri, content) => storeBytes(resolveUri(uri), copyToBytes(content)),
    replaceBytes(uri, bytes) {
      requireFile(resolveUri(uri));
      storeBytes(resolveUri(uri), copyToBytes(bytes));
    },
    deleteEntry: (uri) => removeEntry(resolveUri(uri)),
    setFreeSpaceBytes(nextFreeSpaceBytes) {
      freeSpaceBytes = nextFreeSpaceBytes;
    },
    relocateDocumentDirectory(directoryUri) {
      for (const uri of tree.listFileUris(documentDirectory)) {
        moveFile(uri, directoryUri + uri.slice(documentDirectory.length));
      }
      tree.removeEntry(documentDirectory);
      documentDirectory = directoryUri;
    },
  };
}
