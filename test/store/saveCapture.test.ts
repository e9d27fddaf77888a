import { selectAllCaptures } from "../../store/capturesSlice";
import { createDraft, saveCapture } from "../../store/captureThunks";
import { createAppStore } from "../../store/createAppStore";
import { deleteCaptures } from "../../store/deleteThunks";
import { presetSaved } from "../../store/presetsSlice";
import { projectSaved } from "../../store/projectsSlice";
import { settingsChanged } from "../../store/settingsSlice";
import { startApp } from "../../store/startupThunks";
import { buildFix, buildPreset, buildProject, buildWorkField } from "../support/builders";
import { createDeferred } from "../support/deferred";
import { flushPromises } from "../support/flushPromises";
import { createJpeg } from "../support/jpeg";
import { computeSha256 } from "../support/sha256";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

async function setUpStore() {
  const device = createTestDevice();
  return { device, store: await launchStore(device) };
}

test("stores the camera's bytes unchanged, with their hash", async () => {
  const { device, store } = await setUpStore();
  const bytes = await createJpeg();
  device.camera.queuePhoto(bytes);

  const capture = await addCapture(store, device);

  expect(capture.sha256).toBe(computeSha256(bytes));
  expect(computeSha256(device.fileStore.getBytes(capture.fileUri))).toBe(capture.sha256);
});

test("records the upright size of a photo that is stored rotated", async () => {
  const { device, store } = await setUpStore();
  device.camera.queuePhoto(await createJpeg({ width: 400, height: 200, orientation: 6 }));

  expect(await addCapture(store, device)).toMatchObject({ width: 200, height: 400 });
});

test("keeps a photo whose header does not parse", async () => {
  const { device, store } = await setUpStore();
  device.camera.queuePhoto(Uint8Array.of(1, 2, 3));

  expect(await addCapture(store, device)).toMatchObject({ width: 0, height: 0, sizeBytes: 3 });
});

test("names a photo without a project by the default template", async () => {
  const { device, store } = await setUpStore();

  expect((await addCapture(store, device)).fileName).toBe("20270108_No-project_1.jpg");
});

test("restarts seq at local midnight", async () => {
  const { device, store } = await setUpStore();
  device.clock.setNowMs(Date.parse("2027-01-08T23:59:59-08:00"));
  await addCapture(store, device);
  device.clock.advanceBy(1000);

  expect((await addCapture(store, device)).fileName).toBe("20270109_No-project_1.jpg");
});

test("does not reuse the seq of a capture deleted before a relaunch", async () => {
  const { device, store } = await setUpStore();
  await store.dispatch(deleteCaptures([(await addCapture(store, device)).id]));

  expect((await addCapture(await launchStore(device), device)).seq).toBe(2);
});

test("orders captures by instant, not by local time", async () => {
  const { device, store } = await setUpStore();
  const later = await addCapture(store, device, { takenAt: "2027-01-08T16:00:00.000-08:00" });
  const earlier = await addCapture(store, device, { takenAt: "2027-01-09T09:00:00.000+11:00" });

  expect(selectAllCaptures(store.getState())).toEqual([later, earlier]);
});

test("recreates a removed media directory", async () => {
  const { device, store } = await setUpStore();
  await addCapture(store, device);
  device.fileStore.deleteEntry("media/");

  const capture = await addCapture(store, device);

  expect(device.fileStore.hasFile(capture.fileUri)).toBe(true);
});

test("adds no record if the file cannot be moved", async () => {
  const { device, store } = await setUpStore();
  jest.spyOn(device.fileStore, "move").mockRejectedValue(new Error("EIO"));

  await expect(addCapture(store, device)).rejects.toThrow("EIO");

  expect(selectAllCaptures(store.getState())).toEqual([]);
});

test("does not report a capture saved while its hash is only in memory", async () => {
  const { device, store } = await setUpStore();
  const cameraFileUri = await device.camera.writePhoto();
  jest.spyOn(device.fileStore, "write").mockRejectedValue(new Error("ENOSPC"));
  jest.spyOn(device.keyValueStore, "set").mockRejectedValue(new Error("ENOSPC"));

  const save = store.dispatch(saveCapture(store.dispatch(createDraft("photo", null)), cameraFileUri));

  await expect(save).rejects.toThrow("Neither the sidecar nor the record");
});

test("keeps and numbers a press made while the library is loading", async () => {
  const { device, store: firstStore } = await setUpStore();
  await addCapture(firstStore, device);
  const captureRead = createDeferred();
  const { getMany } = device.keyValueStore;
  jest.spyOn(device.keyValueStore, "getMany").mockImplementation(async (keys) => {
    if (keys.includes("captures/unassigned")) await captureRead.promise;
    return getMany(keys);
  });
  const store = createAppStore(device);
  const startup = store.dispatch(startApp());
  await flushPromises();

  const save = store.dispatch(
    saveCapture(store.dispatch(createDraft("photo", null)), await device.camera.writePhoto()),
  );
  await flushPromises();
  captureRead.resolve();
  await Promise.all([startup, save]);

  expect(selectAllCaptures(store.getState()).map(({ seq }) => seq)).toEqual([2, 1]);
});

test.each([
  [120_000, true],
  [120_001, false],
])("a press %i ms after the last fix records it: %s", async (ageMs, isRecorded) => {
  const { device, store } = await setUpStore();
  const fix = buildFix();
  device.clock.advanceBy(ageMs);

  expect(store.dispatch(createDraft("photo", fix)).location).toBe(isRecorded ? fix : null);
});

test.each([
  ["2027-01-08", "before"],
  ["2027-01-07", null],
])("details kept on %s give a press on January 8 the tag %s", async (day, expectedTag) => {
  const { store } = await setUpStore();
  const keptDetails = { projectId: null, day, tag: "before", fieldValues: {}, fieldLabels: {} } as const;
  store.dispatch(settingsChanged({ keptDetails }));

  expect(store.dispatch(createDraft("photo", null)).tag).toBe(expectedTag);
});

test("saves a capture with no project if its project was deleted after the press", async () => {
  const { device, store } = await setUpStore();

  expect(await addCapture(store, device, { projectId: "deleted" })).toMatchObject({
    projectId: null,
    fileName: "20270108_No-project_1.jpg",
  });
});

test("gives no clash suffix for the name of a deleted capture", async () => {
  const { device, store } = await setUpStore();
  const draft = { filenameTemplate: "{date:YYYYMMDD}" };
  await store.dispatch(deleteCaptures([(await addCapture(store, device, draft)).id]));

  expect((await addCapture(store, device, draft)).fileName).toBe("20270108.jpg");
});

test("ignores a recent fix while location is off", async () => {
  const { store } = await setUpStore();
  store.dispatch(settingsChanged({ locationEnabled: false }));

  expect(store.dispatch(createDraft("photo", buildFix())).location).toBeNull();
});

test("applies the project's defaults, then the preset's values, then the kept values", async () => {
  const { store } = await setUpStore();
  const workFields = ["a", "b", "c"].map((key) => buildWorkField({ key, defaultValue: "project" }));
  const project = buildProject({ workFields });
  const preset = buildPreset({ fieldValues: { b: "preset", c: "preset" } });
  const keptDetails = {
    projectId: project.id,
    day: "2027-01-08",
    tag: null,
    fieldValues: { c: "kept" },
    fieldLabels: {},
  };
  store.dispatch(projectSaved(project));
  store.dispatch(presetSaved(preset));
  store.dispatch(settingsChanged({ activeProjectId: project.id, activePresetId: preset.id, keptDetails }));

  const draft = store.dispatch(createDraft("photo", null));

  expect(draft.fieldValues).toEqual({ a: "project", b: "preset", c: "kept" });
});

test("labels a preset's value with the field's current name", async () => {
  const { store } = await setUpStore();
  const project = buildProject({ workFields: [buildWorkField({ key: "room", label: "Area" })] });
  const preset = buildPreset({ fieldValues: { room: "Hall" }, fieldLabels: { room: "Room" } });
  store.dispatch(projectSaved(project));
  store.dispatch(presetSaved(preset));
  store.dispatch(settingsChanged({ activeProjectId: project.id, activePresetId: preset.id }));

  expect(store.dispatch(createDraft("photo", null)).fieldLabels).toEqual({ room: "Area" });
});
