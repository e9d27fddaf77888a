import { createFakeClock } from "../../dev/fakes/fakeClock";
import { createFakeFileStore, type FakeFileStore } from "../../dev/fakes/fakeFileStore";
import { createFakeKeyValueStore } from "../../dev/fakes/fakeKeyValueStore";
import { createFakeLocation } from "../../dev/fakes/fakeLocation";
import { createFakePermissions } from "../../dev/fakes/fakePermissions";
import type { DeviceLocale, DeviceServices } from "../../types/device";
import { createFakeCamera } from "./device/fakeCamera";
import {
  createFakeDirectoryPicker,
  createFakeMediaLibrary,
  createFakePrinter,
  createFakeShareSheet,
} from "./device/fakeDestinations";
import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeSplashScreen,
} from "./device/fakeFeedback";
import { createFakeImageTools } from "./device/fakeImageTools";
import { createFakeVideoPlayer } from "./device/fakeVideoPlayer";
import { createFontFiles } from "./device/fontFiles";
import { computeSha256 } from "./sha256";

export type TestDevice = ReturnType<typeof createServices>;

function createHasher(fileStore: FakeFileStore) {
  return {
    hashBytes: async (bytes: Uint8Array) => computeSha256(bytes),
    // Bypasses `readBytes`, so that a spy on it shows what the app reads into JavaScript.
    hashFile: async (uri: string) => computeSha256(fileStore.getBytes(uri)),
  };
}

/** UUIDs whose first and last groups count up, so that runs are reproducible. */
function createIdGenerator() {
  let idCount = 0;
  return {
    createId() {
      idCount += 1;
      const digits = idCount.toString(16);
      return `${digits.padStart(8, "0")}-0000-4000-8000-${digits.padStart(12, "0")}`;
    },
  };
}

function createServices(clock = createFakeClock(), fileStore = createFakeFileStore({ clock })) {
  const locale: DeviceLocale = { uses24HourClock: false, decimalSeparator: ".", regionCode: "US" };
  return {
    clock,
    fileStore,
    locale,
    keyValueStore: createFakeKeyValueStore(),
    hasher: createHasher(fileStore),
    camera: createFakeCamera(fileStore, clock),
    imageTools: createFakeImageTools(fileStore),
    videoPlayer: createFakeVideoPlayer(fileStore),
    fontFiles: createFontFiles(),
    location: createFakeLocation(),
    permissions: createFakePermissions(),
    shareSheet: createFakeShareSheet(fileStore),
    directoryPicker: createFakeDirectoryPicker(fileStore),
    mediaLibrary: createFakeMediaLibrary(fileStore),
    printer: createFakePrinter(fileStore),
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    keepAwake: createFakeKeepAwake(),
    idGenerator: createIdGenerator(),
    splashScreen: createFakeSplashScreen(),
  } satisfies DeviceServices;
}

/** A phone with a fresh install: empty storage, no location fix, and a user who grants every prompt. */
export function createTestDevice(overrides: Partial<TestDevice> = {}): TestDevice {
  return { ...createServices(overrides.clock, overrides.fileStore), ...overrides };
}
