import type { DeviceServices } from "../types/device";
import { loadCameraFeed } from "./browser/cameraFeed";
import { openStorageMirror } from "./browser/storageMirror";
import { applyStorageScenario, createPreviewDevice } from "./createPreviewDevice";
import { installDevHooks } from "./devHooks";
import { injectFaults } from "./faults";
import { seedSampleData } from "./sampleData/seedSampleData";
import type { Scenario } from "./scenarios";

/** Restores or seeds the data of this combination of scenarios, and resolves with the device that holds it. */
export async function launchPreview(scenarios: Scenario[]): Promise<DeviceServices> {
  const [mirror, feed] = await Promise.all([
    openStorageMirror(["chalkline-preview", ...scenarios].join(",")),
    loadCameraFeed(),
  ]);
  const device = createPreviewDevice(scenarios, mirror, feed);
  if (mirror.isNew && !scenarios.includes("empty")) await seedSampleData(device, scenarios);
  applyStorageScenario(device.fileStore, scenarios);
  await mirror.startWriting();
  installDevHooks(device, feed);
  return injectFaults(device, scenarios);
}
