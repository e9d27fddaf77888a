import { createStore, entries, promisifyRequest } from "idb-keyval";

import type { FakeFile } from "../fakes/fileTree";

/** A file refers to its bytes by key, so that a move or a copy does not store them again. */
interface StoredFile {
  contentKey: string;
  modifiedAtMs: number;
}

/** A value of the key-value store under its key, a file under its URI, or bytes under a content key. */
type StoredEntry = string | StoredFile | Uint8Array;

/** A copy of the in-memory fakes in IndexedDB, so that a page reload acts as a relaunch. */
export interface StorageMirror {
  /** True if the database held nothing when it was opened. */
  isNew: boolean;
  initialValues: Map<string, string>;
  initialFiles: Map<string, FakeFile>;
  /** `value` is null for a removal. */
  recordChange: (keyOrUri: string, value: string | FakeFile | null) => void;
  /** Writes the changes so far in one transaction, so that seeding is atomic, and later ones as they occur. */
  startWriting(): Promise<void>;
}

export async function openStorageMirror(databaseName: string): Promise<StorageMirror> {
  const withStore = createStore(databaseName, "entries");
  const storedEntries = new Map(await entries<string, StoredEntry>(withStore));
  const initialValues = new Map<string, string>();
  const initialFiles = new Map<string, FakeFile>();
  const contentKeys = new WeakMap<Uint8Array, string>();
  const pendingChanges = new Map<string, string | FakeFile | null>();
  let canWrite = false;

  for (const [key, entry] of storedEntries) {
    if (typeof entry === "string") initialValues.set(key, entry);
    else if (!(entry instanceof Uint8Array)) {
      const bytes = storedEntries.get(entry.contentKey) as Uint8Array;
      contentKeys.set(bytes, entry.contentKey);
      initialFiles.set(key, { bytes, modifiedAtMs: entry.modifiedAtMs });
    }
  }
  for (const [key, entry] of storedEntries) {
    const isUnreferencedContent = entry instanceof Uint8Array && !contentKeys.has(entry);
    if (isUnreferencedContent) pendingChanges.set(key, null);
  }

  function putFile(store: IDBObjectStore, uri: string, { bytes, modifiedAtMs }: FakeFile): void {
    const contentKey = contentKeys.get(bytes) ?? crypto.randomUUID();
    if (!contentKeys.has(bytes)) store.put(bytes, contentKey);
    contentKeys.set(bytes, contentKey);
    store.put({ contentKey, modifiedAtMs } satisfies StoredFile, uri);
  }

  function commitPendingChanges(): Promise<void> {
    return withStore("readwrite", (store) => {
      for (const [key, value] of pendingChanges) {
        if (value === null) store.delete(key);
        else if (typeof value === "string") store.put(value, key);
        else putFile(store, key, value);
      }
      pendingChanges.clear();
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  }

  /** Changes made during a transaction are coalesced into the next one. */
  async function writeUntilIdle(): Promise<void> {
    canWrite = false;
    while (pendingChanges.size > 0) await commitPendingChanges();
    canWrite = true;
  }

  return {
    isNew: storedEntries.size === 0,
    initialValues,
    initialFiles,
    recordChange(keyOrUri, value) {
      pendingChanges.set(keyOrUri, value);
      if (canWrite) writeUntilIdle().catch(reportError);
    },
    startWriting() {
      window.addEventListener("pagehide", () => {
        commitPendingChanges().catch(reportError);
      });
      return writeUntilIdle();
    },
  };
}
