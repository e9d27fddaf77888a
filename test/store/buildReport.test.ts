import { capturesAdded, selectCaptureById } from "../../store/capturesSlice";
import { pairSaved } from "../../store/pairsSlice";
import { projectSaved } from "../../store/projectsSlice";
import { buildReport } from "../../store/reportThunks";
import { settingsChanged } from "../../store/settingsSlice";
import { buildCapture, buildFix, buildPair, buildProject } from "../support/builders";
import { createDeferred } from "../support/deferred";
import { flushPromises } from "../support/flushPromises";
import { createJpeg, createNoisyJpeg, decodeImage } from "../support/jpeg";
import { buildReportOptions, extractHtmlImages, extractHtmlText } from "../support/reportBuilders";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

async function setUpProject(photoCount) {
  const device = createTestDevice();
  const store = await launchStore(device);
  const project = buildProject();
  store.dispatch(projectSaved(project));
  const captures = [];
  async function addToProject(overrides = {}) {
    const capture = await addCapture(store, device, { projectId: project.id, ...overrides });
    captures.push(capture);
    return capture;
  }
  for (let index = 0; index < photoCount; index += 1) await addToProject();

  function runReport(options = {}, taskOptions = {}) {
    const request = {
      captureIds: captures.map(({ id }) => id),
      projectId: project.id,
      options: buildReportOptions(options),
      outputDirectoryUri: `${device.fileStore.cacheDirectory}output/`,
    };
    return store.dispatch(buildReport(request, taskOptions));
  }
  const getHtml = () => device.printer.jobs.at(-1).html;
  const listCacheFiles = () =>
    device.fileStore.listFileUris().filter((uri) => uri.startsWith(device.fileStore.cacheDirectory));
  return { device, store, captures, addToProject, runReport, getHtml, listCacheFiles };
}

/** Holds the next print job until `finishPrinting` is called. */
function pausePrinter({ printer }) {
  const { printToFile } = printer;
  const started = createDeferred();
  const finished = createDeferred();
  jest.spyOn(printer, "printToFile").mockImplementationOnce(async (...args) => {
    started.resolve();
    await finished.promise;
    return printToFile(...args);
  });
  return { printingStarted: started.promise, finishPrinting: finished.resolve };
}

test("writes one PDF named after the project and the day, and no other file", async () => {
  const { captures, runReport, listCacheFiles } = await setUpProject(3);

  const output = await runReport({ hasCover: true });

  expect(output).toMatchObject({
    files: [{ fileName: "Kitchen-Remodel_20270108.pdf", mimeType: "application/pdf" }],
    includedIds: captures.map(({ id }) => id),
    pageCount: 4,
  });
  expect(listCacheFiles()).toEqual([output.files[0].uri]);
});

test("skips a missing file, and stores that result", async () => {
  const { device, store, captures, runReport, getHtml } = await setUpProject(2);
  device.fileStore.deleteEntry(captures[0].fileUri);

  const output = await runReport();

  expect(output).toMatchObject({ skippedIds: [captures[0].id], includedIds: [captures[1].id] });
  expect(extractHtmlImages(getHtml())).toHaveLength(1);
  expect(selectCaptureById(store.getState(), captures[0].id).lastVerify).toBe("missing");
});

test("includes a changed photo and reports the mismatch", async () => {
  const { device, captures, runReport } = await setUpProject(1);
  device.fileStore.replaceBytes(captures[0].fileUri, await createJpeg({ color: "red" }));

  const output = await runReport();

  expect(output).toMatchObject({ includedIds: [captures[0].id], mismatchedIds: [captures[0].id] });
});

test.each(["photo", "video"])("skips and lists a %s that does not decode", async (kind) => {
  const { device, addToProject, runReport, getHtml } = await setUpProject(1);
  const capture = await addToProject({ kind });
  device.fileStore.replaceBytes(capture.fileUri, Uint8Array.of(1, 2, 3));

  const output = await runReport();

  expect(output.skippedIds).toEqual([capture.id]);
  expect(getHtml()).toContain("Skipped: can’t be opened");
});

test("prints nothing if every file is missing", async () => {
  const { device, captures, runReport } = await setUpProject(1);
  device.fileStore.deleteEntry(captures[0].fileUri);

  const output = await runReport();

  expect(output).toMatchObject({ files: [], skippedIds: [captures[0].id] });
  expect(device.printer.jobs).toEqual([]);
});

test("embeds a downsized, upright, stamped copy", async () => {
  const { device, addToProject, runReport, getHtml } = await setUpProject(0);
  device.camera.queuePhoto(await createJpeg({ width: 4032, height: 3024, orientation: 6, color: "white" }));
  await addToProject();

  await runReport();

  const image = await decodeImage(extractHtmlImages(getHtml())[0]);
  expect(image).toMatchObject({ width: 1350, height: 1800, hasExif: false });
  expect(image.getPixel(60, 1700)[0]).toBeLessThan(100);
});

test("omits the location when the stamp omits it", async () => {
  const { store, addToProject, runReport, getHtml } = await setUpProject(0);
  await addToProject({ location: buildFix() });
  store.dispatch(settingsChanged({ stampFields: ["dateTime"] }));

  await runReport();

  expect(extractHtmlText(getHtml())).not.toMatch(/Location|45\.52306/);
});

test("names each capture's project if there are several", async () => {
  const { addToProject, runReport, getHtml } = await setUpProject(1);
  await addToProject({ projectId: null });

  await runReport();

  expect(extractHtmlText(getHtml())).toContain("Project Kitchen Remodel");
  expect(extractHtmlText(getHtml())).toContain("Project No project");
});

test.each([
  [true, 4],
  [false, 2],
])("with hasPairs=%s, embeds %d images for one pair", async (hasPairs, expectedCount) => {
  const { store, captures, runReport, getHtml } = await setUpProject(2);
  store.dispatch(pairSaved(buildPair({ beforeId: captures[0].id, afterId: captures[1].id })));

  await runReport({ hasPairs });

  expect(extractHtmlImages(getHtml())).toHaveLength(expectedCount);
});

test("replaces a missing cover photo and omits its pair", async () => {
  const { device, store, captures, runReport, getHtml } = await setUpProject(2);
  store.dispatch(pairSaved(buildPair({ beforeId: captures[0].id, afterId: captures[1].id })));
  device.fileStore.deleteEntry(captures[0].fileUri);

  await runReport({ hasCover: true, coverCaptureId: captures[0].id });

  expect(extractHtmlImages(getHtml())).toHaveLength(2);
  expect(getHtml()).not.toContain("Before and After");
});

test.each([15_500_000, 30_000_000])(
  "stays within a printer limit of %d bytes when noisy photos are repeated in many pairs",
  async (maxHtmlBytes) => {
    const { device, store, captures, addToProject, runReport, getHtml } = await setUpProject(0);
    device.printer.maxHtmlBytes = maxHtmlBytes;
    const noisyPhoto = await createNoisyJpeg(1200, 1600);
    for (let index = 0; index < 2; index += 1) {
      device.camera.queuePhoto(noisyPhoto);
      await addToProject();
    }
    for (let index = 0; index < 100; index += 1) {
      store.dispatch(pairSaved(buildPair({ beforeId: captures[0].id, afterId: captures[1].id })));
    }

    await runReport({ hasCover: true });

    expect(extractHtmlImages(getHtml())).toHaveLength(203);
    expect(Buffer.byteLength(getHtml())).toBeLessThan(maxHtmlBytes);
  },
);

test("an abort does not wait for the current hash", async () => {
  const { device, runReport } = await setUpProject(1);
  const controller = new AbortController();
  jest.spyOn(device.hasher, "hashBytes").mockImplementation(() => {
    controller.abort();
    return new Promise(() => undefined);
  });

  await expect(runReport({}, { signal: controller.signal })).rejects.toThrow("aborted");
});

describe("the photo limit", () => {
  async function runWithRecords(photoCount) {
    const { store, captures, runReport } = await setUpProject(0);
    captures.push(
      buildCapture({ kind: "video" }),
      ...Array.from({ length: photoCount }, () => buildCapture()),
    );
    store.dispatch(capturesAdded(captures));
    return runReport();
  }

  test("accepts 200 photos and a video", async () => {
    expect((await runWithRecords(200)).skippedIds).toHaveLength(201);
  });

  test("rejects 201 photos", async () => {
    await expect(runWithRecords(201)).rejects.toThrow("photoCount (201)");
  });
});

test("leaves no file if cancelled between photos", async () => {
  const { device, runReport, listCacheFiles } = await setUpProject(3);
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

  await expect(runReport({}, { signal: controller.signal, onProgress })).rejects.toThrow("aborted");

  expect(device.printer.jobs).toEqual([]);
  expect(listCacheFiles()).toEqual([]);
});

test("rejects at once if cancelled while printing, and removes the job's file later", async () => {
  const { device, runReport, listCacheFiles } = await setUpProject(1);
  const { printingStarted, finishPrinting } = pausePrinter(device);
  const controller = new AbortController();
  const building = runReport({}, { signal: controller.signal });
  await printingStarted;

  controller.abort();

  await expect(building).rejects.toThrow("aborted");
  finishPrinting();
  await flushPromises();
  expect(device.printer.jobs).toHaveLength(1);
  expect(listCacheFiles()).toEqual([]);
});

test("starts a print job only after the previous one ends", async () => {
  const { device, runReport } = await setUpProject(1);
  const { printingStarted, finishPrinting } = pausePrinter(device);
  const firstReport = runReport({ title: "First" });
  await printingStarted;
  const fontsRequested = createDeferred();
  jest.spyOn(device.fontFiles, "readBase64").mockImplementation(async () => {
    fontsRequested.resolve();
    return "";
  });

  const secondReport = runReport({ title: "Second" });
  await fontsRequested.promise;
  await flushPromises();
  const jobCountWhilePaused = device.printer.jobs.length;
  finishPrinting();
  await Promise.all([firstReport, secondReport]);

  expect(jobCountWhilePaused).toBe(0);
  expect(device.printer.jobs).toHaveLength(2);
});

test("leaves no file if the printer fails", async () => {
  const { device, runReport, listCacheFiles } = await setUpProject(1);
  jest.spyOn(device.printer, "printToFile").mockRejectedValue(new Error("Timed out"));

  await expect(runReport()).rejects.toThrow("Timed out");

  expect(listCacheFiles()).toEqual([]);
});
