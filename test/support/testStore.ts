import { createDraft, saveCapture } from "../../store/captureThunks";
import { createAppStore } from "../../store/createAppStore";
import { startApp } from "../../store/startupThunks";
import type { CaptureDraft } from "../../types/records";
import { flushPromises } from "./flushPromises";
import type { TestDevice } from "./testDevice";

export type TestStore = ReturnType<typeof createAppStore>;

/** Starts a new store on `device`. Calling it again with the same device is a relaunch. */
export async function launchStore(device: TestDevice) {
  await flushPromises();
  const store = createAppStore(device);
  await store.dispatch(startApp());
  return store;
}

/** Saves a capture through the real pipeline. `device.camera.queuePhoto` chooses its bytes. */
export async function addCapture(
  store: TestStore,
  device: TestDevice,
  draftOverrides: Partial<CaptureDraft> = {},
) {
  const draft = { ...store.dispatch(createDraft(draftOverrides.kind ?? "photo", null)), ...draftOverrides };
  const cameraFileUri = await (draft.kind === "video"
    ? device.camera.writeVideo()
    : device.camera.writePhoto());
  const capture = await store.dispatch(saveCapture(draft, cameraFileUri));
  await flushPromises();
  return capture;
}
