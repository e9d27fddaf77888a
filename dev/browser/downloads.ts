import type { DeviceServices } from "../../types/device";
import type { FileStore } from "../../types/storage";
import { readBlob } from "./blobs";

/** Chromium drops the downloads beyond the tenth in one second. */
const DOWNLOAD_INTERVAL_MS = 110;

type DownloadServices = Pick<DeviceServices, "shareSheet" | "mediaLibrary" | "directoryPicker">;

/** Every destination outside the app is a browser download. */
export function createDownloadServices(fileStore: FileStore): DownloadServices {
  async function downloadFile(uri: string): Promise<void> {
    const href = URL.createObjectURL(await readBlob(fileStore, uri, "application/octet-stream"));
    const download = uri.slice(uri.lastIndexOf("/") + 1);
    Object.assign(document.createElement("a"), { href, download }).click();
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    URL.revokeObjectURL(href);
  }

  return {
    shareSheet: {
      async share(files) {
        for (const file of files) await downloadFile(file.uri);
      },
    },
    mediaLibrary: { requestWriteAccess: async () => true, save: downloadFile },
    directoryPicker: { pickDirectory: async () => ({ listNames: async () => [], copyFile: downloadFile }) },
  };
}
