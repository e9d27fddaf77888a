import { posix } from "node:path";

import { MAX_REPORT_HTML_BYTES } from "../../../constants/limits";
import type { FakeFileStore } from "../../../dev/fakes/fakeFileStore";
import type { PageSize, SharedFile } from "../../../types/device";
import { createDeferred } from "../deferred";

/** What a recipient gets. The bytes are read at once, because the app may remove its copy later. */
interface ReceivedFile {
  uri: string;
  name: string;
  bytes: Uint8Array;
}

function receiveFile(fileStore: FakeFileStore, uri: string): ReceivedFile {
  return { uri, name: posix.basename(uri), bytes: fileStore.getBytes(uri) };
}

export function createFakeShareSheet(fileStore: FakeFileStore) {
  let isOpen = false;
  let dismissal = Promise.resolve();
  const shareSheet = {
    /** One entry for each sheet that opened. */
    shares: [] as (ReceivedFile & SharedFile)[][],
    /** Keeps sheets open until the returned function is called. */
    keepOpen() {
      const { promise, resolve } = createDeferred();
      dismissal = promise;
      return resolve;
    },
    async share(files: readonly SharedFile[]) {
      if (isOpen) throw new Error("Another share sheet is open");
      if (files.length === 0) throw new Error("files is empty");
      const outsideFile = files.find(({ uri }) => !uri.startsWith(fileStore.cacheDirectory));
      if (outsideFile) throw new Error(`File "${outsideFile.uri}" is outside the cache directory`);
      shareSheet.shares.push(files.map((file) => ({ ...file, ...receiveFile(fileStore, file.uri) })));
      isOpen = true;
      await dismissal;
      isOpen = false;
    },
  };
  return shareSheet;
}

export function createFakeMediaLibrary(fileStore: FakeFileStore) {
  const mediaLibrary = {
    /** Set to false to refuse access. */
    isWriteAllowed: true,
    savedFiles: [] as ReceivedFile[],
    requestWriteAccess: async (): Promise<boolean> => mediaLibrary.isWriteAllowed,
    async save(uri: string) {
      if (!mediaLibrary.isWriteAllowed) throw new Error("Write access to the media library is denied");
      mediaLibrary.savedFiles.push(receiveFile(fileStore, uri));
    },
  };
  return mediaLibrary;
}

export function createFakeDirectoryPicker(fileStore: FakeFileStore) {
  const pickedDirectory = {
    listNames: async (): Promise<string[]> => [...directoryPicker.files.keys()],
    async copyFile(sourceUri: string) {
      const { name, bytes } = receiveFile(fileStore, sourceUri);
      if (directoryPicker.outcome === "refuseWrite") throw new Error(`Writing "${name}" is refused`);
      if (directoryPicker.files.has(name)) throw new Error(`File "${name}" already exists`);
      directoryPicker.files.set(name, bytes);
    },
  };
  const directoryPicker = {
    outcome: "pick" as "pick" | "cancel" | "refuseWrite",
    /** The contents of the picked directory, by name. */
    files: new Map<string, Uint8Array>(),
    async pickDirectory(): Promise<typeof pickedDirectory | null> {
      return directoryPicker.outcome === "cancel" ? null : pickedDirectory;
    },
  };
  return directoryPicker;
}

export function createFakePrinter(fileStore: FakeFileStore) {
  let isPrinting = false;
  const printer = {
    maxHtmlBytes: MAX_REPORT_HTML_BYTES,
    jobs: [] as { html: string; pageSize: PageSize; destinationUri: string }[],
    previewedUris: [] as string[],
    async printToFile(html: string, pageSize: PageSize, destinationUri: string) {
      if (isPrinting) throw new Error("Another print job is running");
      isPrinting = true;
      try {
        printer.jobs.push({ html, pageSize, destinationUri });
        await fileStore.write(destinationUri, `%PDF-1.4\n% job ${printer.jobs.length}\n%%EOF\n`);
      } finally {
        isPrinting = false;
      }
    },
    async previewPdf(uri: string) {
      printer.previewedUris.push(receiveFile(fileStore, uri).uri);
    },
  };
  return printer;
}
