import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

/** Keeps a directory and its contents out of iOS backups. Android's rules are in the manifest. */
export async function excludeFromBackup(directoryUri: string): Promise<void> {
  if (Platform.OS !== "ios") return;
  // The module prepends "file://" and parses the result as a URL, so the path stays percent-encoded.
  await BlobUtil.ios.excludeFromBackupKey(directoryUri.replace(/^file:\/\//, ""));
}
