import { randomBytes } from "node:crypto";

import { buildArchive, planArchive } from "../../store/archiveThunks";
import { capturesUpdated, selectCaptureById } from "../../store/capturesSlice";
import { runExport } from "../../store/exportThunks";
import { pairSaved } from "../../store/pairsSlice";
import { presetSaved } from "../../store/presetsSlice";
import { projectSaved } from "../../store/projectsSlice";
import type { ExportOutput } from "../../types/export";
import { readArchive } from "../support/archiveReader";
import { buildFix, buildPair, buildPreset, buildProject } from "../support/builders";
import { createDeferred } from "../support/deferred";
import { listExportUris, reportOriginalSize, setUpExportProject } from "../support/exportSetup";
import { computeSha256 } from "../support/sha256";
import type { TestDevice } from "../support/testDevice";
import { addCapture } from "../support/testStore";

const MEBIBYTE = 1024 * 1024;

function readOutput(device: TestDevice, output: ExportOutput, partIndex = 0) {
  return readArchive(device.fileStore.getBytes(output.files[partIndex].uri));
}

/** Calls `onRead` before each read of the original at `fileUri`; it may throw. */
function observeReads(device: TestDevice, fileUri: string, onRead: (readCount: number) => void) {
  const { openReader } = device.fileStore;
  const close = jest.fn();
  jest.spyOn(device.fileStore, "openReader").mockImplementation((uri) => {
    const reader = openReader(uri);
    if (!uri.endsWith(fileUri)) return reader;
    let readCount = 0;
    return {
      close,
      read(byteCount) {
        onRead((readCount += 1));
        return reader.read(byteCount);
      },
    };
  });
  return { close };
}

/** The first capture's original takes many reads. */
async function setUpLargeOriginal(photoCount = 1) {
  const setup = await setUpExportProject(photoCount);
  setup.device.fileStore.replaceBytes(setup.captures[0].fileUri, randomBytes(4 * MEBIBYTE + 1));
  return setup;
}

test("every media entry has the SHA-256 that captures.json gives it", async () => {
  const { device, captures, exportZip } = await setUpExportProject(3);

  const { json, contents } = await readOutput(device, await exportZip());

  const entryHashes = json.captures.map(({ path }) => computeSha256(contents[path]));
  expect(entryHashes).toEqual(json.captures.map(({ sha256 }) => sha256));
  expect(entryHashes).toEqual(captures.map(({ sha256 }) => sha256));
  expect(new Set(entryHashes).size).toBe(3);
});

test("names agree across the records, the CSV, the JSON and the entries", async () => {
  const { device, captures, exportZip } = await setUpExportProject(2);
  const fileNames = captures.map(({ fileName }) => fileName);

  const { entryNames, json, csvRows } = await readOutput(device, await exportZip());

  expect(entryNames).toEqual([...fileNames.map((name) => `media/${name}`), "captures.json", "captures.csv"]);
  expect(json.captures.map(({ fileName }) => fileName)).toEqual(fileNames);
  expect(csvRows.map((row) => row["File name"])).toEqual(fileNames);
});

test("two records with one name are both included", async () => {
  const { device, store, captures, exportZip } = await setUpExportProject(2);
  store.dispatch(capturesUpdated(captures.map((capture) => ({ ...capture, fileName: "same.jpg" }))));

  const { entryNames, json } = await readOutput(device, await exportZip());

  expect(entryNames.slice(0, 2)).toEqual(["media/same.jpg", "media/same_2.jpg"]);
  expect(json.captures.map(({ path }) => path)).toEqual(entryNames.slice(0, 2));
});

test("an entry is stored uncompressed, with the capture's local time", async () => {
  const { device, exportZip } = await setUpExportProject(1);

  const [entry] = (await readOutput(device, await exportZip())).entries;

  expect(entry.compressionMethod).toBe(0);
  // A ZIP time has a resolution of 2 s.
  expect(entry.getLastModDate({ timezone: "UTC" }).toISOString()).toBe("2027-01-08T16:09:06.000Z");
});

test("the JSON holds the project, its presets and pairs, and each capture's details", async () => {
  const { device, store, project, captures, request } = await setUpExportProject(1);
  const preset = buildPreset();
  const projectPreset = buildPreset({ name: "Tile", projectId: project.id });
  for (const record of [preset, projectPreset, buildPreset({ name: "Unused" })])
    store.dispatch(presetSaved(record));
  store.dispatch(projectSaved(buildProject({ name: "Other client" })));
  const details = {
    note: 'Miejscowość, "厨房"\nok',
    location: buildFix(),
    tag: "after",
    presetId: preset.id,
  } as const;
  const after = await addCapture(store, device, { ...details, projectId: project.id });
  const pair = buildPair({ projectId: project.id, beforeId: captures[0].id, afterId: after.id });
  store.dispatch(pairSaved(pair));

  const output = await store.dispatch(runExport({ ...request, captureIds: [captures[0].id, after.id] }));

  const { json, csvRows } = await readOutput(device, output);
  expect(json).toMatchObject({
    projects: [project],
    presets: [preset, projectPreset],
    pairs: [pair],
    skipped: [],
  });
  expect(json.captures[1]).toMatchObject({ ...details, takenAt: after.takenAt, presetName: "Electrical" });
  expect(csvRows[1].Note).toBe(details.note);
});

test("a selection may span projects and captures with no project", async () => {
  const { device, store, request } = await setUpExportProject(1);
  const deck = buildProject({ name: "Deck" });
  store.dispatch(projectSaved(deck));
  const others = [await addCapture(store, device, { projectId: deck.id }), await addCapture(store, device)];
  const captureIds = [...request.captureIds, ...others.map(({ id }) => id)];

  const output = await store.dispatch(runExport({ type: "zip", projectId: null, captureIds }));

  const { json, csvRows } = await readOutput(device, output);
  expect(output.files[0].fileName).toBe("Captures_20270108.zip");
  expect(json.projects.map(({ name }) => name)).toEqual(["Kitchen Remodel", "Deck"]);
  expect(csvRows.map((row) => row.Project).sort()).toEqual(["", "Deck", "Kitchen Remodel"]);
});

test("a missing file is skipped and listed, and the result is stored", async () => {
  const { device, store, captures, exportZip } = await setUpExportProject(2);
  const [missing, present] = captures;
  device.fileStore.deleteEntry(missing.fileUri);

  const output = await exportZip();

  const { entryNames, json, csvRows } = await readOutput(device, output);
  expect(output).toMatchObject({ includedIds: [present.id], skippedIds: [missing.id] });
  expect(entryNames).not.toContain(`media/${missing.fileName}`);
  expect(json.skipped).toMatchObject([{ fileName: missing.fileName, sha256: missing.sha256, path: null }]);
  expect(csvRows.map((row) => row["Check result"])).toEqual(["File missing", "Match"]);
  expect(selectCaptureById(store.getState(), missing.id)?.lastVerify).toBe("missing");
});

test("a changed file is included and marked, with both hashes", async () => {
  const { device, captures, exportZip } = await setUpLargeOriginal();
  const [{ id, fileName, fileUri, sha256 }] = captures;
  const currentSha256 = computeSha256(device.fileStore.getBytes(fileUri));

  const output = await exportZip();

  const { contents, json, csvRows } = await readOutput(device, output);
  expect(output).toMatchObject({ includedIds: [id], mismatchedIds: [id] });
  expect(computeSha256(contents[`media/${fileName}`])).toBe(currentSha256);
  expect(json.captures).toMatchObject([{ sha256, lastVerify: "mismatch", mismatchSha256: currentSha256 }]);
  expect(csvRows).toMatchObject([{ "SHA-256": sha256, "Check result": "Mismatch" }]);
});

test("a file that becomes unreadable midway is skipped, and the archive stays valid", async () => {
  const { device, store, captures, exportZip } = await setUpLargeOriginal(2);
  const [unreadable, readable] = captures;
  observeReads(device, unreadable.fileUri, (readCount) => {
    if (readCount === 3) throw new Error("EIO");
  });

  const output = await exportZip();

  const { entryNames, contents, json } = await readOutput(device, output);
  expect(entryNames).toEqual([`media/${readable.fileName}`, "captures.json", "captures.csv"]);
  expect(computeSha256(contents[entryNames[0]])).toBe(readable.sha256);
  expect(json.skipped).toMatchObject([{ id: unreadable.id }]);
  expect(output.skippedIds).toEqual([unreadable.id]);
  expect(selectCaptureById(store.getState(), unreadable.id)?.lastVerify).toBe("missing");
});

test("a file that is truncated after its verification fails the export", async () => {
  const { device, captures, exportZip } = await setUpExportProject(1);
  const truncateOriginal = () => device.fileStore.replaceBytes(captures[0].fileUri, Uint8Array.of(1));

  const exporting = exportZip({
    onProgress: ({ completedCount }) => completedCount === 1 && truncateOriginal(),
  });

  await expect(exporting).rejects.toThrow("Read 1 bytes");
  expect(listExportUris(device)).toEqual([]);
});

test("each chunk is written before the next is read, with progress within the file", async () => {
  const { device, captures, exportZip } = await setUpLargeOriginal();
  const outputSizes: number[] = [];
  observeReads(device, captures[0].fileUri, () => {
    outputSizes.push(device.fileStore.getBytes(listExportUris(device)[0]).length);
  });
  const onProgress = jest.fn();

  await exportZip({ onProgress });

  expect(outputSizes[4]).toBeGreaterThan(2 * MEBIBYTE);
  expect(onProgress).toHaveBeenCalledWith(
    expect.objectContaining({ completedCount: 0, writtenBytes: MEBIBYTE }),
  );
});

test("a cancel from a later event loop turn stops within a large file and leaves no file", async () => {
  const { device, captures, exportZip } = await setUpLargeOriginal();
  const controller = new AbortController();
  const onRead = jest.fn((readCount) => readCount === 2 && setTimeout(() => controller.abort(), 0));
  const { close } = observeReads(device, captures[0].fileUri, onRead);

  await expect(exportZip({ signal: controller.signal })).rejects.toThrow("aborted");

  expect(onRead).toHaveBeenCalledTimes(2);
  expect(close).toHaveBeenCalledTimes(1);
  expect(listExportUris(device)).toEqual([]);
});

test("a cancel does not wait for the hash of a large file", async () => {
  const { device, exportZip } = await setUpExportProject(1);
  const controller = new AbortController();
  jest.spyOn(device.hasher, "hashBytes").mockImplementation(() => {
    controller.abort();
    return createDeferred<string>().promise;
  });

  await expect(exportZip({ signal: controller.signal })).rejects.toThrow("aborted");
});

test("parts are planned from the sizes on disk, not from the records", async () => {
  const { device, store, request } = await setUpExportProject(3);
  reportOriginalSize(device, 1.5e9);

  const parts = await store.dispatch(planArchive(request.captureIds));

  expect(parts.map(({ items }) => items.length)).toEqual([2, 1]);
});

test("each part is a complete archive of its own captures", async () => {
  const { device, store, project, captures, request } = await setUpExportProject(2);
  const pair = buildPair({ beforeId: captures[0].id, afterId: captures[1].id });
  store.dispatch(pairSaved(pair));
  const [plannedPart] = await store.dispatch(planArchive(request.captureIds));
  const parts = plannedPart.items.map((item) => ({ ...plannedPart, items: [item] }));
  const outputDirectoryUri = device.fileStore.cacheDirectory;

  const output = await store.dispatch(buildArchive({ parts, projectId: project.id, outputDirectoryUri }, {}));

  for (const [index, { id, fileName }] of captures.entries()) {
    const { entryNames, json, csvRows } = await readOutput(device, output, index);
    expect(output.files[index].fileName).toBe(`Kitchen-Remodel_20270108_part${index + 1}-of-2.zip`);
    expect(entryNames).toEqual([`media/${fileName}`, "captures.json", "captures.csv"]);
    expect(json).toMatchObject({
      partNumber: index + 1,
      partCount: 2,
      projects: [project],
      pairs: [pair],
      captures: [{ id }],
    });
    expect(csvRows).toHaveLength(1);
  }
});
