import { getProjectValues, type ProjectValues } from "../../domain/projects";
import { EDIT_BATCH_SIZE } from "../../store/bulkEditThunks";
import { capturesAdded, selectAllCaptures } from "../../store/capturesSlice";
import { createAppStore } from "../../store/createAppStore";
import { pairSaved } from "../../store/pairsSlice";
import { presetSaved } from "../../store/presetsSlice";
import { selectProjectContents, selectSortedProjects } from "../../store/projectSelectors";
import { activateProject, deleteProject, saveProject } from "../../store/projectThunks";
import { settingsChanged } from "../../store/settingsSlice";
import { startApp } from "../../store/startupThunks";
import { buildCapture, buildPair, buildPreset, buildWorkField } from "../support/builders";
import { flushPromises } from "../support/flushPromises";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore, type TestStore } from "../support/testStore";

function createProject(store: TestStore, values: Partial<ProjectValues>) {
  return store.dispatch(saveProject({ ...getProjectValues(undefined), ...values }));
}

/** An active project with a preset, two captures and their pair. */
async function setUpProject() {
  const device = createTestDevice();
  const store = await launchStore(device);
  const project = createProject(store, {
    name: "Kitchen Remodel",
    workFields: [buildWorkField({ defaultValue: "Pantry" })],
  });
  const preset = buildPreset({ projectId: project.id });
  store.dispatch(activateProject(project.id));
  store.dispatch(presetSaved(preset));
  store.dispatch(settingsChanged({ activePresetId: preset.id }));
  const before = await addCapture(store, device);
  device.clock.advanceBy(60_000);
  const after = await addCapture(store, device);
  store.dispatch(pairSaved(buildPair({ projectId: project.id, beforeId: before.id, afterId: after.id })));
  const readStoredState = async () => (await launchStore(device)).getState();
  return { device, store, project, preset, before, after, readStoredState };
}

test("names in any script are stored as typed and give distinct, valid file names", async () => {
  const device = createTestDevice();
  const store = await launchStore(device);
  const names = ["Кухня", "Ванна", "厨房", 'Unit 4/B: "East"'];
  const fileNames = [];

  for (const name of names) {
    store.dispatch(activateProject(createProject(store, { name }).id));
    fileNames.push((await addCapture(store, device)).fileName);
  }

  expect((await launchStore(device)).getState().projects.map(({ name }) => name)).toEqual(names);
  expect(fileNames).toEqual([
    "20270108_-----_1.jpg",
    "20270108_-----_1_2.jpg",
    "20270108_--_1.jpg",
    "20270108_Unit-4-B---East-_1.jpg",
  ]);
});

test("the active project is listed first, and the others by their latest capture or creation", async () => {
  const { device, store, project } = await setUpProject();
  const active = createProject(store, { name: "Active" });
  device.clock.advanceBy(60_000);
  createProject(store, { name: "Without captures" });
  device.clock.advanceBy(60_000);
  await addCapture(store, device, { projectId: project.id });
  store.dispatch(activateProject(active.id));

  expect(selectSortedProjects(store.getState()).map(({ name }) => name)).toEqual([
    "Active",
    "Kitchen Remodel",
    "Without captures",
  ]);
});

describe("changing the active project", () => {
  test("clears the other project's preset and the kept details", async () => {
    const { store, project } = await setUpProject();
    const keptDetails = {
      projectId: project.id,
      day: "2027-01-08",
      tag: null,
      fieldValues: {},
      fieldLabels: {},
    };
    store.dispatch(settingsChanged({ keptDetails }));

    store.dispatch(activateProject(null));

    expect(store.getState().settings).toMatchObject({ activePresetId: null, keptDetails: null });
  });

  test("keeps a global preset", async () => {
    const { store, preset } = await setUpProject();
    store.dispatch(presetSaved({ ...preset, projectId: null }));

    store.dispatch(activateProject(null));

    expect(store.getState().settings.activePresetId).toBe(preset.id);
  });

  test("to the same project changes nothing", async () => {
    const { store, project } = await setUpProject();
    const { settings } = store.getState();

    store.dispatch(activateProject(project.id));

    expect(store.getState().settings).toBe(settings);
  });
});

test("archiving the active project clears it", async () => {
  const { store, project } = await setUpProject();

  store.dispatch(saveProject({ ...getProjectValues(project), archived: true }, project.id));

  expect(store.getState().settings).toMatchObject({ activeProjectId: null, activePresetId: null });
});

test("a rename regenerates the file names without marking the details as edited", async () => {
  const { store, project, before, after, readStoredState } = await setUpProject();

  store.dispatch(saveProject({ ...getProjectValues(project), name: "Galley" }, project.id));

  expect(selectAllCaptures(await readStoredState())).toEqual([
    { ...after, fileName: "20270108_Galley_2.jpg", revision: 2 },
    { ...before, fileName: "20270108_Galley_1.jpg", revision: 2 },
  ]);
});

describe("deleting a project", () => {
  test("counts a pair that has only its Before capture in the project", async () => {
    const { device, store, project, before } = await setUpProject();
    const outsideCapture = await addCapture(store, device, { projectId: null });
    store.dispatch(pairSaved(buildPair({ beforeId: before.id, afterId: outsideCapture.id })));

    expect(selectProjectContents(store.getState(), project.id)).toEqual({
      captureCount: 2,
      presetCount: 1,
      pairCount: 2,
    });
  });

  test("can keep its captures, with their labels, hashes and pair", async () => {
    const { store, project, before, after, readStoredState } = await setUpProject();

    await store.dispatch(deleteProject(project.id, "unassign"));

    const state = await readStoredState();
    const keptDetails = { projectId: null, fieldValues: { room: "Pantry" }, fieldLabels: { room: "Room" } };
    expect(state).toMatchObject({ projects: [], presets: [], pairs: [{ projectId: null }] });
    expect(selectAllCaptures(state)).toMatchObject([
      { ...keptDetails, fileName: "20270108_No-project_2.jpg", sha256: after.sha256 },
      { ...keptDetails, fileName: "20270108_No-project_1.jpg", sha256: before.sha256 },
    ]);
  });

  test("can delete its captures, their files and their pair, and no others", async () => {
    const { device, store, project, before, readStoredState } = await setUpProject();
    const outsideCapture = await addCapture(store, device, { projectId: null });

    await store.dispatch(deleteProject(project.id, "delete"));

    expect(await readStoredState()).toMatchObject({
      projects: [],
      pairs: [],
      captures: { ids: [outsideCapture.id] },
    });
    expect(device.fileStore.hasFile(before.fileUri)).toBe(false);
  });

  test("clears it and its preset from the camera", async () => {
    const { store, project } = await setUpProject();

    await store.dispatch(deleteProject(project.id, "unassign"));

    expect(store.getState().settings).toMatchObject({ activeProjectId: null, activePresetId: null });
  });

  test("keeps the project if it is cancelled with a capture left", async () => {
    const { store, project } = await setUpProject();
    const controller = new AbortController();

    const outcome = await store.dispatch(
      deleteProject(project.id, "delete", {
        signal: controller.signal,
        onProgress: ({ completedCount }) => completedCount === 1 && controller.abort(),
      }),
    );

    expect(outcome).toEqual({ isDeleted: false, remainingCount: 1 });
    expect(store.getState().projects).toEqual([project]);
  });

  test("can be cancelled between two batches of moved captures", async () => {
    const { store, project } = await setUpProject();
    store.dispatch(
      capturesAdded(Array.from({ length: EDIT_BATCH_SIZE }, () => buildCapture({ projectId: project.id }))),
    );
    const controller = new AbortController();

    const outcome = await store.dispatch(
      deleteProject(project.id, "unassign", {
        signal: controller.signal,
        onProgress: ({ completedCount }) => completedCount > 0 && controller.abort(),
      }),
    );

    expect(outcome).toEqual({ isDeleted: false, remainingCount: 2 });
  });

  test("keeps the project if the move of its captures cannot be stored", async () => {
    const { device, store, project } = await setUpProject();
    jest.spyOn(device.keyValueStore, "set").mockRejectedValue(new Error("Disk full"));

    const outcome = await store.dispatch(deleteProject(project.id, "unassign"));

    expect(outcome.isDeleted).toBe(false);
    expect(store.getState().projects).toEqual([project]);
  });

  test("waits for the library to load", async () => {
    const { device, project } = await setUpProject();
    await flushPromises();
    const store = createAppStore(device);

    await Promise.all([store.dispatch(deleteProject(project.id, "delete")), store.dispatch(startApp())]);

    expect(store.getState()).toMatchObject({ projects: [], captures: { ids: [] } });
  });
});
