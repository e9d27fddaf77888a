import { getCompanionUri } from "../../services/mediaPaths";
import { selectAllCaptures } from "../../store/capturesSlice";
import { createDraft, saveCapture } from "../../store/captureThunks";
import { createAppStore } from "../../store/createAppStore";
import { deleteCaptures } from "../../store/deleteThunks";
import { editCaptures } from "../../store/editThunks";
import { pairSaved } from "../../store/pairsSlice";
import { projectSaved, selectProjects } from "../../store/projectsSlice";
import { startApp } from "../../store/startupThunks";
import { buildPair, buildProject } from "../support/builders";
import { createDeferred } from "../support/deferred";
import { createFaultyDevice } from "../support/faultyDevice";
import { flushPromises } from "../support/flushPromises";
import { createJpeg } from "../support/jpeg";
import { computeSha256 } from "../support/sha256";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

/** More device calls than a save or a delete makes. */
const CALL_COUNTS = Array.from({ length: 12 }, (_, index) => index);

const relaunchAndListCaptures = async (device) => selectAllCaptures((await launchStore(device)).getState());

async function setUpProjectCapture() {
  const device = createTestDevice();
  const store = await launchStore(device);
  store.dispatch(projectSaved(buildProject({ id: "kitchen" })));
  return { device, store, capture: await addCapture(store, device, { projectId: "kitchen", note: "Leak" }) };
}

test.each(CALL_COUNTS)(
  "a stop after %i device calls of a save gives the photo once, with its hash",
  async (callCount) => {
    const device = createTestDevice();
    const faulty = createFaultyDevice(device);
    const store = await launchStore(faulty.device);
    const cameraFileUri = await device.camera.writePhoto();
    const sha256 = computeSha256(device.fileStore.getBytes(cameraFileUri));
    faulty.scheduleFault("processStop", callCount);

    await faulty.runUntilStop(
      store.dispatch(saveCapture(store.dispatch(createDraft("photo", null)), cameraFileUri)),
    );

    expect(await relaunchAndListCaptures(device)).toMatchObject([{ sha256 }]);
  },
);

test.each(CALL_COUNTS.slice(2))(
  "a stop after %i device calls of a delete leaves nothing",
  async (callCount) => {
    const { device, capture } = await setUpProjectCapture();
    const faulty = createFaultyDevice(device);
    const store = await launchStore(faulty.device);
    faulty.scheduleFault("processStop", callCount);

    await faulty.runUntilStop(store.dispatch(deleteCaptures([capture.id])));

    expect(await relaunchAndListCaptures(device)).toEqual([]);
    expect(device.fileStore.listFileUris("media/")).toEqual([]);
  },
);

test("a delete succeeds on a full disk", async () => {
  const { device, store, capture } = await setUpProjectCapture();
  jest.spyOn(device.fileStore, "write").mockRejectedValue(new Error("ENOSPC"));

  expect(await store.dispatch(deleteCaptures([capture.id]))).toEqual({
    deletedIds: [capture.id],
    failedIds: [],
  });
});

test("a delete whose record could not be removed is completed at the next launch", async () => {
  const { device, store, capture } = await setUpProjectCapture();
  const remove = jest.spyOn(device.keyValueStore, "remove").mockRejectedValue(new Error("EIO"));
  await store.dispatch(deleteCaptures([capture.id]));
  remove.mockRestore();

  expect(await relaunchAndListCaptures(device)).toEqual([]);
});

test("a moved capture that returns from its sidecar does not reuse its first seq", async () => {
  const { device, store, capture } = await setUpProjectCapture();
  store.dispatch(editCaptures([capture.id], { projectId: null }));
  await flushPromises();
  device.keyValueStore.values.set("captures/unassigned", "{");

  expect(await relaunchAndListCaptures(device)).toMatchObject([{ projectId: "kitchen", seq: 2 }]);
});

test("a delete removes a sidecar that was only partly written", async () => {
  const { device, store, capture } = await setUpProjectCapture();
  await device.fileStore.move(
    getCompanionUri(device, capture.id, "json"),
    getCompanionUri(device, capture.id, "tmp"),
  );

  await store.dispatch(deleteCaptures([capture.id]));

  expect(device.fileStore.listFileUris("media/")).toEqual([]);
});

test("a file left in the camera's cache returns labeled as recovered, at its modification time", async () => {
  const device = createTestDevice();
  await device.camera.writePhoto();
  device.clock.advanceBy(3_600_000);

  expect(await relaunchAndListCaptures(device)).toMatchObject([
    {
      recovered: true,
      takenAt: "2027-01-08T16:09:07.000-08:00",
      hashRecordedAt: "2027-01-08T17:09:07.000-08:00",
    },
  ]);
});

test("a file in the camera's cache that does not decode is not recovered", async () => {
  const device = createTestDevice();
  device.fileStore.putFile(`${device.camera.outputDirectory}partial.jpg`, "not a JPEG");

  expect(await relaunchAndListCaptures(device)).toEqual([]);
});

test("an interrupted copy from the camera's cache is replaced by the complete file", async () => {
  const device = createTestDevice();
  const bytes = await createJpeg();
  device.fileStore.putFile(`${device.camera.outputDirectory}claimed_abc.jpg`, bytes);
  device.fileStore.putFile("media/abc.jpg", bytes.slice(0, 100));

  expect(await relaunchAndListCaptures(device)).toMatchObject([{ sha256: computeSha256(bytes) }]);
});

test("a partial copy is not hashed while the complete file cannot be moved", async () => {
  const device = createTestDevice();
  const bytes = await createJpeg();
  device.fileStore.putFile(`${device.camera.outputDirectory}claimed_abc.jpg`, bytes);
  device.fileStore.putFile("media/abc.jpg", bytes.slice(0, 100));
  jest.spyOn(device.fileStore, "move").mockRejectedValueOnce(new Error("ENOSPC"));
  await launchStore(device);

  expect(await relaunchAndListCaptures(device)).toMatchObject([{ sha256: computeSha256(bytes) }]);
});

test("a file whose save had begun is recovered even if it does not decode", async () => {
  const device = createTestDevice();
  device.fileStore.putFile(`${device.camera.outputDirectory}claimed_abc.jpg`, "not a JPEG");

  expect(await relaunchAndListCaptures(device)).toMatchObject([{ id: "abc", recovered: true }]);
});

describe("after the key-value store is wiped", () => {
  test("a capture returns from its sidecar unchanged", async () => {
    const { device, capture } = await setUpProjectCapture();
    device.keyValueStore.values.clear();

    expect(await relaunchAndListCaptures(device)).toEqual([capture]);
  });

  test("its project returns under its name", async () => {
    const { device } = await setUpProjectCapture();
    device.keyValueStore.values.clear();

    expect(selectProjects((await launchStore(device)).getState())).toMatchObject([
      { id: "kitchen", name: "Kitchen Remodel" },
    ]);
  });

  test("a changed original keeps its first hash", async () => {
    const { device, capture } = await setUpProjectCapture();
    device.keyValueStore.values.clear();
    device.fileStore.replaceBytes(capture.fileUri, Uint8Array.of(1));

    expect(await relaunchAndListCaptures(device)).toMatchObject([{ sha256: capture.sha256 }]);
  });

  test("a sidecar that cannot be read is not replaced by a late hash", async () => {
    const { device, capture } = await setUpProjectCapture();
    device.keyValueStore.values.clear();
    jest.spyOn(device.fileStore, "readText").mockRejectedValueOnce(new Error("EIO"));
    await launchStore(device);

    expect(await relaunchAndListCaptures(device)).toEqual([capture]);
  });

  test("a recovered capture does not take the seq of a save in progress", async () => {
    const { device } = await setUpProjectCapture();
    device.keyValueStore.values.clear();
    const store = createAppStore(device);
    const digest = createDeferred<string>();
    jest.spyOn(device.hasher, "hashBytes").mockReturnValueOnce(digest.promise);
    const draft = { ...store.dispatch(createDraft("photo", null)), projectId: "kitchen" };
    const save = store.dispatch(saveCapture(draft, await device.camera.writePhoto()));
    await flushPromises();

    await store.dispatch(startApp());
    digest.resolve(computeSha256("photo"));
    await save;

    expect(
      selectAllCaptures(store.getState())
        .map(({ seq }) => seq)
        .sort(),
    ).toEqual([1, 2]);
  });

  test("the next capture continues the recovered seq", async () => {
    const { device } = await setUpProjectCapture();
    device.keyValueStore.values.clear();

    expect((await addCapture(await launchStore(device), device, { projectId: "kitchen" })).seq).toBe(2);
  });
});

test("a sidecar that could not be written is written at the next launch", async () => {
  const device = createTestDevice();
  const store = await launchStore(device);
  const cameraFileUri = await device.camera.writePhoto();
  jest.spyOn(device.fileStore, "write").mockRejectedValueOnce(new Error("ENOSPC"));
  const capture = await store.dispatch(
    saveCapture(store.dispatch(createDraft("photo", null)), cameraFileUri),
  );

  await launchStore(device);

  expect(device.fileStore.hasFile(`media/${capture.id}.json`)).toBe(true);
});

test("a pair survives the recovery of its captures from a corrupt key", async () => {
  const { device, store, capture } = await setUpProjectCapture();
  const afterCapture = await addCapture(store, device, { projectId: "kitchen" });
  const pair = buildPair({ projectId: "kitchen", beforeId: capture.id, afterId: afterCapture.id });
  store.dispatch(pairSaved(pair));
  await flushPromises();
  device.keyValueStore.values.set("captures/kitchen", "{");

  expect((await launchStore(device)).getState().pairs).toEqual([pair]);
});
