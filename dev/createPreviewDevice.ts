import { LOW_FREE_SPACE_BYTES, MIN_FREE_SPACE_BYTES } from "../constants/limits";
import type { DeviceServices, LocationProvider, Permissions } from "../types/device";
import type { Camera } from "../types/media";
import type { FileStore } from "../types/storage";
import { createFailingCamera, createSimulatedCamera } from "./browser/camera";
import type { CameraFeed } from "./browser/cameraFeed";
import { createDownloadServices } from "./browser/downloads";
import { browserFontFiles } from "./browser/fontFiles";
import { createBrowserHasher } from "./browser/hasher";
import { createBrowserImageTools } from "./browser/imageTools";
import { createBrowserPrinter } from "./browser/printer";
import type { StorageMirror } from "./browser/storageMirror";
import { browserSystemServices } from "./browser/systemServices";
import { createBrowserVideoPlayer } from "./browser/videoPlayer";
import { createFakeFileStore, type FakeFileStore } from "./fakes/fakeFileStore";
import { createFakeKeyValueStore } from "./fakes/fakeKeyValueStore";
import { createFakeLocation } from "./fakes/fakeLocation";
import { createFakePermissions } from "./fakes/fakePermissions";
import { createPendingPromise } from "./faults";
import { createSiteFix } from "./sampleData/sampleSites";
import type { Scenario } from "./scenarios";

const FIX_INTERVAL_MS = 10_000;

export interface PreviewDevice extends DeviceServices {
  fileStore: FakeFileStore;
}

function createPreviewPermissions(scenarios: Scenario[], isFirstLaunch: boolean): Permissions {
  const answers = {
    camera: scenarios.includes("camera-denied") ? "denied" : "granted",
    location: scenarios.includes("location-denied") ? "denied" : "granted",
    microphone: scenarios.includes("microphone-denied") ? "denied" : "granted",
  } as const;
  const permissions = createFakePermissions({
    answers,
    statuses: isFirstLaunch && scenarios.includes("empty") ? {} : answers,
    onOpenSystemSettings: () =>
      window.alert("On a phone, this opens Chalkline's page in the system settings."),
  });
  if (!scenarios.includes("camera-unanswered")) return permissions;
  permissions.setStatus("camera", "undetermined");
  return { ...permissions, request: createPendingPromise };
}

function createPreviewCamera(scenarios: Scenario[], fileStore: FileStore, feed: CameraFeed): Camera {
  const outputStore = scenarios.includes("camera-slow")
    ? { ...fileStore, write: createPendingPromise }
    : fileStore;
  const camera = createSimulatedCamera(outputStore, feed);
  return scenarios.includes("camera-failed") ? createFailingCamera(camera) : camera;
}

function createPreviewLocation(scenarios: Scenario[]): LocationProvider {
  if (scenarios.includes("location-searching")) return createFakeLocation();
  const location = createFakeLocation({ fix: createSiteFix("kitchen", Date.now()) });
  setInterval(() => location.emitFix(createSiteFix("kitchen", Date.now())), FIX_INTERVAL_MS);
  return location;
}

export function applyStorageScenario(fileStore: FakeFileStore, scenarios: Scenario[]): void {
  if (scenarios.includes("low-storage")) fileStore.setFreeSpaceBytes(LOW_FREE_SPACE_BYTES * 0.75);
  if (scenarios.includes("storage-full")) fileStore.setFreeSpaceBytes(MIN_FREE_SPACE_BYTES * 0.6);
}

export function createPreviewDevice(
  scenarios: Scenario[],
  mirror: StorageMirror,
  feed: CameraFeed,
): PreviewDevice {
  const { initialValues, initialFiles, recordChange: onChange } = mirror;
  const fileStore = createFakeFileStore({ clock: browserSystemServices.clock, initialFiles, onChange });

  return {
    ...browserSystemServices,
    ...createDownloadServices(fileStore),
    keyValueStore: createFakeKeyValueStore({ initialValues, onChange }),
    fileStore,
    hasher: createBrowserHasher(fileStore),
    camera: createPreviewCamera(scenarios, fileStore, feed),
    imageTools: createBrowserImageTools(fileStore),
    videoPlayer: createBrowserVideoPlayer(fileStore),
    fontFiles: browserFontFiles,
    location: createPreviewLocation(scenarios),
    permissions: createPreviewPermissions(scenarios, mirror.isNew),
    printer: createBrowserPrinter(fileStore),
  };
}
