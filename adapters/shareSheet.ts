import { shareAsync } from "expo-sharing";
import Share from "react-native-share";

import type { SharedFile, ShareSheet } from "../types/device";

let isSheetOpen = false;

async function openSheet(files: readonly SharedFile[]): Promise<void> {
  const [firstFile] = files;
  if (firstFile === undefined) throw new Error("files must not be empty");
  if (files.length === 1) return shareAsync(firstFile.uri, { mimeType: firstFile.mimeType });

  const hasOneMimeType = files.every((file) => file.mimeType === firstFile.mimeType);
  await Share.open({
    urls: files.map((file) => file.uri),
    type: hasOneMimeType ? firstFile.mimeType : "*/*",
    failOnCancel: false,
  });
}

export const shareSheet: ShareSheet = {
  async share(files) {
    // Neither library knows of the other's sheet, and on iOS expo-sharing does not reject a second call.
    if (isSheetOpen) throw new Error("Another share sheet is open");
    isSheetOpen = true;
    try {
      await openSheet(files);
    } finally {
      isSheetOpen = false;
    }
  },
};
