import { getJobDirectoryUri, listJobFiles, saveToDirectory } from "../../services/exportFiles";
import { InsufficientSpaceError } from "../../services/freeSpace";
import { exportJobAdded, selectExportJobs } from "../../store/exportJobsSlice";
import { runExport } from "../../store/exportThunks";
import type { ExportJob } from "../../types/records";
import { listExportUris, setUpExportProject } from "../support/exportSetup";
import { launchStore, type TestStore } from "../support/testStore";

function buildJob(overrides: Partial<ExportJob>): ExportJob {
  return {
    id: "earlier-job",
    type: "zip",
    projectId: null,
    captureIds: [],
    status: "done",
    outputUri: null,
    error: null,
    createdAt: "2027-01-01T09:00:00.000-08:00",
    ...overrides,
  };
}

function createIds(idCount: number) {
  return Array.from({ length: idCount }, (_, index) => String(index).padStart(36, "0"));
}

function listStatuses(store: TestStore) {
  return selectExportJobs(store.getState()).map(({ status }) => status);
}

test("a done job and its file outlast a relaunch", async () => {
  const { device, request, exportZip } = await setUpExportProject(1);
  const output = await exportZip();

  const [job] = selectExportJobs((await launchStore(device)).getState());

  expect(job).toMatchObject({ ...request, status: "done", outputUri: `exports/${job.id}/`, error: null });
  expect(await listJobFiles(device, job)).toEqual(output.files);
});

test.each([
  [-1, 1],
  [0, 1],
  [1, 0],
])("a launch 7 days and %i ms after an export leaves %i of its files", async (offsetMs, fileCount) => {
  const { device, exportZip } = await setUpExportProject(1);
  await exportZip();
  device.clock.advanceBy(7 * 24 * 60 * 60 * 1000 + offsetMs);

  await launchStore(device);

  expect(listExportUris(device)).toHaveLength(fileCount);
});

test("a cancelled job leaves no file", async () => {
  const { device, store, exportZip } = await setUpExportProject(2);
  const controller = new AbortController();
  const onProgress = () => listExportUris(device).length > 0 && controller.abort();

  await expect(exportZip({ signal: controller.signal, onProgress })).rejects.toThrow();

  expect(listExportUris(device)).toEqual([]);
  expect(listStatuses(store)).toEqual(["cancelled"]);
});

test("a disk that fills up midway fails the job and leaves no file", async () => {
  const { device, store, exportZip } = await setUpExportProject(2);

  await expect(exportZip({ onProgress: () => device.fileStore.setFreeSpaceBytes(10) })).rejects.toThrow(
    "ENOSPC",
  );

  expect(listExportUris(device)).toEqual([]);
  expect(listStatuses(store)).toEqual(["failed"]);
});

test("too little space is found before anything is read or written", async () => {
  const { device, captures, exportZip } = await setUpExportProject(1);
  device.fileStore.setFreeSpaceBytes(captures[0].sizeBytes);
  const hashBytes = jest.spyOn(device.hasher, "hashBytes");

  await expect(exportZip()).rejects.toBeInstanceOf(InsufficientSpaceError);

  expect(hashBytes).not.toHaveBeenCalled();
});

test("with every file missing there is no output and the job fails", async () => {
  const { device, store, captures, request, exportZip } = await setUpExportProject(2);
  for (const { fileUri } of captures) device.fileStore.deleteEntry(fileUri);

  expect(await exportZip()).toMatchObject({ files: [], skippedIds: request.captureIds });
  expect(listExportUris(device)).toEqual([]);
  expect(listStatuses(store)).toEqual(["failed"]);
});

test.each(["queued", "building"] as const)(
  "a job left %s fails at launch and loses its files",
  async (status) => {
    const { device, store } = await setUpExportProject(0);
    store.dispatch(exportJobAdded(buildJob({ status })));
    device.fileStore.putFile(`${getJobDirectoryUri(device, "earlier-job")}partial.zip`, "PK");

    expect(listStatuses(await launchStore(device))).toEqual(["failed"]);
    expect(listExportUris(device)).toEqual([]);
  },
);

test("the eleventh job drops the oldest, whose file stays until the next launch", async () => {
  const { device, store, exportZip } = await setUpExportProject(1);
  const uris: string[] = [];
  for (let index = 0; index < 11; index += 1) uris.push((await exportZip()).files[0].uri);
  expect(listStatuses(store)).toHaveLength(10);
  expect(listExportUris(device)).toEqual(uris);

  await launchStore(device);

  expect(listExportUris(device)).toEqual(uris.slice(1));
});

test.each([
  [39_998, 2],
  [39_999, 2],
  [40_000, 1],
])("one ID after a job of %i IDs leaves %i job(s)", async (idCount, expectedJobCount) => {
  const { store, exportZip } = await setUpExportProject(1);
  store.dispatch(exportJobAdded(buildJob({ captureIds: createIds(idCount) })));

  await exportZip();

  expect(listStatuses(store)).toHaveLength(expectedJobCount);
});

test("no stored value passes 2 MB, even while one large job replaces another", async () => {
  const { device, store, request } = await setUpExportProject(1);
  const set = jest.spyOn(device.keyValueStore, "set");
  const largeRequest = { ...request, captureIds: [...request.captureIds, ...createIds(60_000)] };

  await store.dispatch(runExport(largeRequest));
  await store.dispatch(runExport(largeRequest));

  expect(listStatuses(await launchStore(device))).toEqual(["done"]);
  expect(Math.max(...set.mock.calls.map(([, value]) => value.length))).toBeLessThan(2_000_000);
});

test("an archive that lost a part has no files to share", async () => {
  const { device } = await setUpExportProject(0);
  const job = buildJob({});
  device.fileStore.putFile(`${getJobDirectoryUri(device, job.id)}Deck_20270108_part2-of-2.zip`, "PK");

  expect(await listJobFiles(device, job)).toEqual([]);
});

test("the files of an archive of ten parts are in the order of their numbers", async () => {
  const { device } = await setUpExportProject(0);
  const job = buildJob({});
  const fileNames = Array.from({ length: 10 }, (_, index) => `Deck_20270108_part${index + 1}-of-10.zip`);
  for (const fileName of [...fileNames].reverse()) {
    device.fileStore.putFile(getJobDirectoryUri(device, job.id) + fileName, "PK");
  }

  expect((await listJobFiles(device, job)).map(({ fileName }) => fileName)).toEqual(fileNames);
});

test("saving adds a suffix to a name in use, ignoring case, and keeps the export's own name", async () => {
  const { device, exportZip } = await setUpExportProject(1);
  const { files } = await exportZip();
  device.directoryPicker.files.set("kitchen-remodel_20270108.ZIP", Uint8Array.of(1));

  const result = await saveToDirectory(device, await device.directoryPicker.pickDirectory(), files, {});

  expect(result).toEqual({ savedNames: ["Kitchen-Remodel_20270108_2.zip"], failedFiles: [] });
  expect(device.directoryPicker.files.get(result.savedNames[0])).toHaveLength(files[0].sizeBytes);
  expect(listExportUris(device)).toEqual([files[0].uri]);
});

test("a refused write under a suffixed name keeps the export's own name", async () => {
  const { device, exportZip } = await setUpExportProject(1);
  const { files } = await exportZip();
  device.directoryPicker.files.set(files[0].fileName, Uint8Array.of(1));
  device.directoryPicker.outcome = "refuseWrite";

  const result = await saveToDirectory(device, await device.directoryPicker.pickDirectory(), files, {});

  expect(result.failedFiles).toEqual(files);
  expect(listExportUris(device)).toEqual([files[0].uri]);
});
