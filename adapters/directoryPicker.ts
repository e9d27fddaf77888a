import { Directory, File } from "expo-file-system";

import type { DirectoryPicker, PickedDirectory } from "../types/device";
import { hasErrorCode } from "./nativeErrors";

/** Android's code, then iOS's. */
const CANCELLED_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** An Android document ID is "volume:path", so the name of an entry at a volume's root has a prefix. */
function getEntryName({ name, uri }: Directory | File): string {
  return uri.startsWith("content:") ? name.replace(/^[^:]*:/, "") : name;
}

function wrapDirectory(directory: Directory): PickedDirectory {
  return {
    listNames: async () => directory.list().map(getEntryName),
    copyFile: async (sourceUri) => new File(sourceUri).copy(directory),
  };
}

export const directoryPicker: DirectoryPicker = {
  async pickDirectory() {
    try {
      return wrapDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (hasErrorCode(error, CANCELLED_CODES)) return null;
      throw error;
    }
  },
};
