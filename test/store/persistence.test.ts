import { capturesAdded, selectAllCaptures, selectCaptureIds } from "../../store/capturesSlice";
import { editCaptures } from "../../store/editThunks";
import { flushChanges } from "../../store/persistence";
import { projectSaved, selectProjects } from "../../store/projectsSlice";
import { selectHasCorruptData, selectLoadStatus, selectWriteFailureCount } from "../../store/sessionSlice";
import { settingsChanged } from "../../store/settingsSlice";
import { startApp } from "../../store/startupThunks";
import { buildCapture, buildProject, buildWorkField } from "../support/builders";
import { flushPromises } from "../support/flushPromises";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

async function setUpLibrary(captureCount: number, overrides = {}) {
  const device = createTestDevice();
  const store = await launchStore(device);
  const captures = Array.from({ length: captureCount }, () =>
    buildCapture({ projectId: "kitchen", ...overrides }),
  );
  store.dispatch(projectSaved(buildProject({ id: "kitchen" })));
  store.dispatch(capturesAdded(captures));
  await store.dispatch(flushChanges());
  return { device, store, captures };
}

const listCaptureKeys = (device) =>
  [...device.keyValueStore.values.keys()].filter((key) => key.startsWith("captures/"));

describe("keys", () => {
  test.each([
    [49, ["captures/kitchen"]],
    [50, ["captures/kitchen"]],
    [51, ["captures/kitchen", "captures/kitchen:1"]],
  ])("%i captures are stored in %j", async (captureCount, expectedKeys) => {
    const { device } = await setUpLibrary(captureCount);

    expect(listCaptureKeys(device)).toEqual(expectedKeys);
  });

  test("an edit writes only the key that holds the capture", async () => {
    const { device, store, captures } = await setUpLibrary(120);
    const set = jest.spyOn(device.keyValueStore, "set");

    store.dispatch(editCaptures([captures[60].id], { note: "Leak" }));
    await flushPromises();

    expect(set.mock.calls.map(([key]) => key)).toEqual(["captures/kitchen:1"]);
  });

  test("5,000 captures with 500-character notes in one project reload within Android's limits", async () => {
    const { device } = await setUpLibrary(5000, { note: "厨".repeat(500) });

    expect(selectCaptureIds((await launchStore(device)).getState())).toHaveLength(5000);
  });
});

describe("large records", () => {
  const choices = Array.from({ length: 30 }, () => "厨".repeat(200));
  const workFields = Array.from({ length: 20 }, (_, index) =>
    buildWorkField({ key: `field-${index}`, type: "choice", choices }),
  );
  const buildProjects = () => Array.from({ length: 12 }, () => buildProject());

  async function saveProjects(store, projects) {
    for (const project of projects) store.dispatch(projectSaved(project));
    await store.dispatch(flushChanges());
  }

  test("reload within Android's limits", async () => {
    const device = createTestDevice();
    const projects = buildProjects().map((project) => ({ ...project, workFields }));

    await saveProjects(await launchStore(device), projects);

    expect(selectProjects((await launchStore(device)).getState())).toEqual(projects);
  });

  test("that grow in one launch after another reload within Android's limits", async () => {
    const device = createTestDevice();
    const projects = buildProjects();
    await saveProjects(await launchStore(device), projects);

    for (const project of projects)
      await saveProjects(await launchStore(device), [{ ...project, workFields }]);

    const storedProjects = selectProjects((await launchStore(device)).getState());
    expect(storedProjects.map((project) => project.workFields.length)).toEqual(Array(12).fill(20));
  });

  test("load from the later key if the earlier one was not cleared", async () => {
    const device = createTestDevice();
    const project = buildProject();
    const grownProject = { ...project, workFields };
    device.keyValueStore.values.set("projects", JSON.stringify({ formatVersion: 1, data: [project] }));
    device.keyValueStore.values.set("projects:1", JSON.stringify({ formatVersion: 1, data: [grownProject] }));

    expect(selectProjects((await launchStore(device)).getState())).toEqual([grownProject]);
  });
});

test("two stored records with one file name get different names at launch", async () => {
  const { device } = await setUpLibrary(2, { filenameTemplate: "{date:YYYYMMDD}", fileName: "20270108.jpg" });

  const captures = selectAllCaptures((await launchStore(device)).getState());

  expect(captures.map(({ fileName }) => fileName).sort()).toEqual(["20270108.jpg", "20270108_2.jpg"]);
});

describe("a move between projects", () => {
  test("leaves the source key intact if the destination cannot be written", async () => {
    const { device, store, captures } = await setUpLibrary(1);
    const { set } = device.keyValueStore;
    jest
      .spyOn(device.keyValueStore, "set")
      .mockImplementation((key, value) =>
        key === "captures/unassigned" ? Promise.reject(new Error("EIO")) : set(key, value),
      );

    store.dispatch(editCaptures([captures[0].id], { projectId: null }));

    expect(selectAllCaptures((await launchStore(device)).getState())).toEqual(captures);
  });

  test.each([
    ["kitchen", null],
    [null, "kitchen"],
  ])(
    "from %s to %s loads as the higher revision if the source was not cleared",
    async (sourceId, destinationId) => {
      const { device, store, captures } = await setUpLibrary(1, { projectId: sourceId });
      jest.spyOn(device.keyValueStore, "remove").mockRejectedValue(new Error("EIO"));
      store.dispatch(editCaptures([captures[0].id], { projectId: destinationId }));
      await flushPromises();
      const reversedKeys = [...device.keyValueStore.values.keys()].sort().reverse();
      jest.spyOn(device.keyValueStore, "listKeys").mockResolvedValue(reversedKeys);

      const relaunchedStore = await launchStore(device);

      expect(selectAllCaptures(relaunchedStore.getState())).toMatchObject([{ projectId: destinationId }]);
    },
  );

  test("and back again before any write keeps the capture", async () => {
    const { device, store, captures } = await setUpLibrary(1);

    store.dispatch(editCaptures([captures[0].id], { projectId: null }));
    store.dispatch(editCaptures([captures[0].id], { projectId: "kitchen" }));

    expect(selectAllCaptures((await launchStore(device)).getState())).toMatchObject([
      { projectId: "kitchen" },
    ]);
  });
});

describe("a failed write", () => {
  async function setUpFailedEdit() {
    const { device, store, captures } = await setUpLibrary(1);
    jest.spyOn(device.keyValueStore, "set").mockRejectedValueOnce(new Error("ENOSPC"));
    store.dispatch(editCaptures([captures[0].id], { note: "Leak" }));
    await flushPromises();
    return { device, store };
  }

  test("is reported", async () => {
    const { store } = await setUpFailedEdit();

    expect(selectWriteFailureCount(store.getState())).toBe(1);
  });

  test("is retried on the next change", async () => {
    const { device, store } = await setUpFailedEdit();

    store.dispatch(settingsChanged({ videoAudio: true }));

    expect(selectAllCaptures((await launchStore(device)).getState())).toMatchObject([{ note: "Leak" }]);
  });
});

describe("a failed read", () => {
  async function setUpFailedRead(failingKey: string) {
    const { device } = await setUpLibrary(3);
    const { getMany } = device.keyValueStore;
    const read = jest
      .spyOn(device.keyValueStore, "getMany")
      .mockImplementation((keys) =>
        keys.includes(failingKey) ? Promise.reject(new Error("EIO")) : getMany(keys),
      );
    return { device, read, store: await launchStore(device) };
  }

  test.each(["projects", "captures/kitchen"])("of %s never leads to an overwrite", async (failingKey) => {
    const { device, store } = await setUpFailedRead(failingKey);
    const storedValues = new Map(device.keyValueStore.values);

    store.dispatch(projectSaved(buildProject({ name: "Back Deck" })));
    void addCapture(store, device, { projectId: "kitchen" });
    await store.dispatch(flushChanges());

    expect(selectLoadStatus(store.getState())).toBe("readFailed");
    expect(device.keyValueStore.values).toEqual(storedValues);
  });

  test.each(["projects", "captures/kitchen"])("of %s can be retried", async (failingKey) => {
    const { store, read } = await setUpFailedRead(failingKey);
    read.mockRestore();

    await store.dispatch(startApp());

    expect(selectCaptureIds(store.getState())).toHaveLength(3);
  });
});

describe("a corrupt value", () => {
  const KEYS = ["settings", "projects", "presets", "pairs", "exportJobs", "retiredSeqs", "captures/kitchen"];
  const CORRUPT_TEXTS = ['{"formatVersion":1,"da', "null", '{"formatVersion":1,"data":[{"id":7}]}'];

  test.each(KEYS.flatMap((key) => CORRUPT_TEXTS.map((text) => [key, text])))(
    "in %s (%s) is copied aside and reported",
    async (key, text) => {
      const { device } = await setUpLibrary(1);
      device.keyValueStore.values.set(key, text);

      const store = await launchStore(device);

      expect(device.keyValueStore.values.get(`corrupt/${device.clock.getNowMs()}/${key}`)).toBe(text);
      expect(selectHasCorruptData(store.getState())).toBe(true);
    },
  );

  test("is not overwritten if it cannot be copied aside", async () => {
    const { device } = await setUpLibrary(1);
    device.keyValueStore.values.set("projects", "{");
    const { set } = device.keyValueStore;
    jest
      .spyOn(device.keyValueStore, "set")
      .mockImplementation((key, value) =>
        key.startsWith("corrupt/") ? Promise.reject(new Error("EIO")) : set(key, value),
      );

    await launchStore(device);

    expect(device.keyValueStore.values.get("projects")).toBe("{");
  });

  test("is reported at one launch only", async () => {
    const { device } = await setUpLibrary(1);
    device.keyValueStore.values.set("presets", "{");
    await launchStore(device);

    expect(selectHasCorruptData((await launchStore(device)).getState())).toBe(false);
  });

  test("keeps its valid records", async () => {
    const device = createTestDevice();
    const project = buildProject();
    device.keyValueStore.values.set("projects", JSON.stringify({ formatVersion: 1, data: [null, project] }));

    expect(selectProjects((await launchStore(device)).getState())).toEqual([project]);
  });
});

test.each(["projects", "captures/kitchen"])("a newer format in %s leaves all data untouched", async (key) => {
  const { device } = await setUpLibrary(1);
  device.keyValueStore.values.set(key, JSON.stringify({ formatVersion: 2, data: {} }));
  const storedValues = new Map(device.keyValueStore.values);

  const store = await launchStore(device);
  store.dispatch(settingsChanged({ videoAudio: true }));
  await flushPromises();

  expect(selectLoadStatus(store.getState())).toBe("newerFormat");
  expect(device.keyValueStore.values).toEqual(storedValues);
});
