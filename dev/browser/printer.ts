import { MAX_REPORT_HTML_BYTES } from "../../constants/limits";
import type { Printer } from "../../types/device";
import type { FileStore } from "../../types/storage";
import { readBlob, writeBlob } from "./blobs";

/** A page cannot print to a file, so server/printHandler.js does it with headless Chromium. */
export function createBrowserPrinter(fileStore: FileStore): Printer {
  return {
    maxHtmlBytes: MAX_REPORT_HTML_BYTES,
    async printToFile(html, pageSize, destinationUri) {
      const response = await fetch("/print", { method: "POST", body: JSON.stringify({ html, ...pageSize }) });
      if (!response.ok) {
        throw new Error(`POST /print responded with status ${response.status}: ${await response.text()}`);
      }
      await writeBlob(fileStore, destinationUri, await response.blob());
    },
    async previewPdf(uri) {
      window.open(URL.createObjectURL(await readBlob(fileStore, uri, "application/pdf")));
    },
  };
}
