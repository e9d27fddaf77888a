import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

import { excludeFromBackup } from "../../adapters/backupExclusion";

jest.mock("react-native-blob-util", () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test("passes iOS a percent-encoded path without the scheme", async () => {
  await excludeFromBackup("file:///var/App%20Data/Documents/");

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith("/var/App%20Data/Documents/");
});

test("does not call the iOS method on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await excludeFromBackup("file:///data/files/");

  expect(BlobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
});
