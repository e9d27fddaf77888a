import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import pTimeout from "p-timeout";
import { Platform } from "react-native";

import { MAX_REPORT_HTML_BYTES } from "../constants/limits";
import type { Printer } from "../types/device";
import { fileStore } from "./fileStore";
import { hasErrorCode } from "./nativeErrors";

/** expo-print never settles if its web view's process is terminated. */
const PRINT_TIMEOUT_MS = 180_000;

/** Android's web view loads the HTML as a base64 data URL, and drops one over 20 MiB without an error. */
const ANDROID_MAX_HTML_BYTES = 15_500_000;

export const printer: Printer = {
  get maxHtmlBytes() {
    return Platform.OS === "android" ? ANDROID_MAX_HTML_BYTES : MAX_REPORT_HTML_BYTES;
  },

  async printToFile(html, pageSize, destinationUri) {
    if (Platform.OS === "android" && new TextEncoder().encode(html).length > ANDROID_MAX_HTML_BYTES) {
      throw new Error(`html exceeds maxHtmlBytes (${ANDROID_MAX_HTML_BYTES})`);
    }
    const printing = printToFileAsync({
      html,
      // Android takes whole points only.
      width: Math.round(pageSize.widthPt),
      height: Math.round(pageSize.heightPt),
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android's web view otherwise applies the system font scale, and text overflows fixed-height pages.
      textZoom: 100,
    });
    const { uri } = await pTimeout(printing, PRINT_TIMEOUT_MS);
    await fileStore.move(uri, destinationUri);
  },

  async previewPdf(uri) {
    // The system may clear the cache. Android reads the file after resolving, and crashes if it is missing.
    if (!new File(uri).exists) throw new Error(`PDF does not exist: ${uri}`);
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the preview without printing.
      if (!hasErrorCode(error, ["ERR_PRINT_INCOMPLETE"])) throw error;
    }
  },
};
