import { createStore, entries, promisifyRequest, set } from "idb-keyval";

import type { FakeFile } from "../fakes/fileTree";

/** A value of the key-value store, a file, or null for a removal. */
type MirrorValue = string | FakeFile | null;
type MirrorEntries = Map<string, MirrorValue>;

/** Holds the seeded data as one entry: much faster than one a file, and copies share their bytes. */
const SNAPSHOT_KEY = "#snapshot";

/** A copy of the in-memory fakes in IndexedDB, so that a page reload acts as a relaunch. */
export interface StorageMirror {
  /** True if the database held nothing when it was opened. */
  isNew: boolean;
  initialValues: Map<string, string>;
  initialFiles: Map<string, FakeFile>;
  recordChange: (keyOrUri: string, value: MirrorValue) => void;
  /** Stores the changes so far as the snapshot of a new database, and later ones as they occur. */
  startWriting(): Promise<void>;
}

export async function openStorageMirror(databaseName: string): Promise<StorageMirror> {
  const withStore = createStore(databaseName, "entries");
  const storedEntries = new Map(await entries<string, MirrorValue | MirrorEntries>(withStore));
  const snapshot = storedEntries.get(SNAPSHOT_KEY) as MirrorEntries | undefined;
  storedEntries.delete(SNAPSHOT_KEY);

  const initialValues = new Map<string, string>();
  const initialFiles = new Map<string, FakeFile>();
  for (const [key, value] of new Map([...(snapshot ?? []), ...(storedEntries as MirrorEntries)])) {
    if (typeof value === "string") initialValues.set(key, value);
    else if (value !== null) initialFiles.set(key, value);
  }

  const pendingChanges: MirrorEntries = new Map();
  let canWrite = false;

  function commitPendingChanges(): Promise<void> {
    return withStore("readwrite", (store) => {
      pendingChanges.forEach((value, key) => store.put(value, key));
      pendingChanges.clear();
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  }

  /** Changes made during a transaction are coalesced into the next one. */
  async function writeUntilIdle(): Promise<void> {
    canWrite = false;
    try {
      while (pendingChanges.size > 0) await commitPendingChanges();
    } finally {
      canWrite = true;
    }
  }

  return {
    isNew: snapshot === undefined,
    initialValues,
    initialFiles,
    recordChange(keyOrUri, value) {
      pendingChanges.set(keyOrUri, value);
      if (canWrite) writeUntilIdle().catch(reportError);
    },
    async startWriting() {
      if (snapshot === undefined) {
        await set(SNAPSHOT_KEY, pendingChanges, withStore);
        pendingChanges.clear();
      }
      window.addEventListener("pagehide", () => {
        commitPendingChanges().catch(reportError);
      });
      await writeUntilIdle();
    },
  };
}
