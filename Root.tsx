import type { ReactElement } from "react";

import { excludeFromBackup } from "./adapters/backupExclusion";
import { camera } from "./adapters/camera";
import { clipboard } from "./adapters/clipboard";
import { clock } from "./adapters/clock";
import { directoryPicker } from "./adapters/directoryPicker";
import { fileStore } from "./adapters/fileStore";
import { fontFiles } from "./adapters/fontFiles";
import { haptics } from "./adapters/haptics";
import { hasher } from "./adapters/hasher";
import { idGenerator } from "./adapters/idGenerator";
import { imageTools } from "./adapters/imageTools";
import { keepAwake } from "./adapters/keepAwake";
import { keyValueStore } from "./adapters/keyValueStore";
import { readDeviceLocale } from "./adapters/locale";
import { location } from "./adapters/location";
import { mediaLibrary } from "./adapters/mediaLibrary";
import { logRejection } from "./adapters/nativeErrors";
import { permissions } from "./adapters/permissions";
import { printer } from "./adapters/printer";
import { shareSheet } from "./adapters/shareSheet";
import { holdSplashScreen } from "./adapters/splashScreen";
import { videoPlayer } from "./adapters/videoPlayer";
import { App } from "./App";
import type { DeviceServices } from "./types/device";

const device: DeviceServices = {
  keyValueStore,
  fileStore,
  hasher,
  camera,
  imageTools,
  videoPlayer,
  fontFiles,
  location,
  permissions,
  shareSheet,
  directoryPicker,
  mediaLibrary,
  printer,
  haptics,
  clipboard,
  keepAwake,
  clock,
  idGenerator,
  locale: readDeviceLocale(),
  splashScreen: holdSplashScreen(),
};

// The flag is set on every launch, because file operations can reset it.
logRejection("excludeFromBackup", excludeFromBackup(fileStore.documentDirectory));

export function Root(): ReactElement {
  return <App device={device} />;
}
