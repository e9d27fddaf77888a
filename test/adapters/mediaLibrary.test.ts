import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

import { mediaLibrary } from "../../adapters/mediaLibrary";

jest.mock("expo-media-library", () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

function setPlatform(os: "ios" | "android", version: number) {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  ["ios", 30],
  ["android", 29],
] as const)("asks for write-only access on %s %d", async (os, version) => {
  setPlatform(os, version);
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);

  expect(await mediaLibrary.requestWriteAccess()).toBe(false);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test("asks for nothing on Android 11", async () => {
  setPlatform("android", 30);

  expect(await mediaLibrary.requestWriteAccess()).toBe(true);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test("saves through Asset.create", async () => {
  await mediaLibrary.save("file:///cache/a.jpg");

  expect(Asset.create).toHaveBeenCalledWith("file:///cache/a.jpg");
});
