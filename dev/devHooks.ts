import { Repository } from "../services/storage/repository";
import type { CameraFeed } from "./browser/cameraFeed";
import type { PreviewDevice } from "./createPreviewDevice";

interface DevHooks {
  /** Appends one byte to the original, so that its hash changes and it still decodes. */
  replaceFileBytes(fileName: string): Promise<void>;
  deleteOriginal(fileName: string): Promise<void>;
  /** Until the next reload, every photo is exactly `bytes`. */
  setCameraPhoto(bytes: Uint8Array | number[]): void;
}

declare global {
  interface Window {
    /** Defined once the scenario's data is loaded. */
    devHooks: DevHooks;
  }
}

export function installDevHooks(device: PreviewDevice, feed: CameraFeed): void {
  const { fileStore } = device;

  async function findFileUri(fileName: string): Promise<string> {
    const repository = new Repository(device);
    await repository.loadCaptures();
    const capture = repository.captures.listRecords().find((record) => record.fileName === fileName);
    if (!capture) throw new Error(`No capture has the file name "${fileName}".`);
    return capture.fileUri;
  }

  window.devHooks = {
    async replaceFileBytes(fileName) {
      const fileUri = await findFileUri(fileName);
      const bytes = fileStore.getBytes(fileUri);
      const alteredBytes = new Uint8Array(bytes.length + 1);
      alteredBytes.set(bytes);
      fileStore.replaceBytes(fileUri, alteredBytes);
    },
    deleteOriginal: async (fileName) => fileStore.deleteEntry(await findFileUri(fileName)),
    setCameraPhoto: (bytes) => feed.setPhoto(new Uint8Array(bytes)),
  };
  // In the wide layout the app runs in an iframe.
  if (window.frameElement !== null) window.parent.devHooks = window.devHooks;
}
