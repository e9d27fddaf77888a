export interface KeyValueStore {
  /** Resolves with the values in the order of `keys`; null for a key that does not exist. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export interface FileInfo {
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface FileReader {
  /** Returns the next bytes, at most `byteCount`; an empty array at the end of the file. */
  read(byteCount: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): void;
}

/**
 * All URIs are absolute, and directory URIs end with "/". Every method that creates a file also creates its
 * parent directories and replaces an existing file. A write is not atomic. A move is a rename where the
 * platform allows one; if a move is interrupted and its source still exists, the source is the complete file.
 */
export interface FileStore {
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  /** Resolves with null if the file does not exist. */
  getInfo(uri: string): Promise<FileInfo | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  write(uri: string, content: Uint8Array | string): Promise<void>;
  move(sourceUri: string, destinationUri: string): Promise<void>;
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file, or a directory with its contents. Does nothing if it does not exist. */
  remove(uri: string): Promise<void>;
  /** Resolves with the names of the direct entries (no trailing "/"); empty if the directory does not exist. */
  listDirectory(directoryUri: string): Promise<string[]>;
  /** Resolves with the recursive size in bytes; 0 if the directory does not exist. */
  getDirectorySize(directoryUri: string): Promise<number>;
  getFreeSpaceBytes(): Promise<number>;
  openReader(uri: string): FileReader;
  openWriter(uri: string): FileWriter;
}

/** Both methods resolve with a SHA-256 digest as 64 lowercase hexadecimal characters. */
export interface Hasher {
  hashBytes(bytes: Uint8Array): Promise<string>;
  /** Streams the file natively, in constant memory. */
  hashFile(uri: string): Promise<string>;
}
