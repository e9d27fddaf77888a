import { getExportsDirectoryUri } from "../../services/exportFiles";
import { runExport } from "../../store/exportThunks";
import { projectSaved } from "../../store/projectsSlice";
import type { Capture } from "../../types/records";
import type { TaskOptions } from "../../types/tasks";
import { buildProject } from "./builders";
import { createTestDevice, type TestDevice } from "./testDevice";
import { addCapture, launchStore } from "./testStore";

/** Stores the project "Kitchen Remodel" with photos that differ from each other. `captures` is oldest first. */
export async function setUpExportProject(photoCount: number) {
  const device = createTestDevice();
  const store = await launchStore(device);
  const project = buildProject();
  store.dispatch(projectSaved(project));
  const captures: Capture[] = [];
  for (let index = 0; index < photoCount; index += 1) {
    captures.push(await addCapture(store, device, { projectId: project.id }));
    device.clock.advanceBy(60_000);
  }
  const request = { type: "zip", projectId: project.id, captureIds: captures.map(({ id }) => id) } as const;
  const exportZip = (taskOptions?: TaskOptions) => store.dispatch(runExport(request, taskOptions));
  return { device, store, project, captures, request, exportZip };
}

export function listExportUris(device: TestDevice) {
  return device.fileStore.listFileUris(getExportsDirectoryUri(device));
}

/** Makes the file store report `sizeBytes` for each original, and ample free space. */
export function reportOriginalSize(device: TestDevice, sizeBytes: number) {
  const { getInfo, documentDirectory } = device.fileStore;
  device.fileStore.setFreeSpaceBytes(100e9);
  jest.spyOn(device.fileStore, "getInfo").mockImplementation(async (uri) => {
    const info = await getInfo(uri);
    return info && uri.startsWith(documentDirectory) ? { ...info, sizeBytes } : info;
  });
}
