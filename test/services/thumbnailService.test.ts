import { getThumbnailUri } from "../../services/mediaPaths";
import { getThumbnailCache } from "../../services/thumbnailService";
import { deleteCaptures } from "../../store/deleteThunks";
import { createDeferred } from "../support/deferred";
import { flushPromises } from "../support/flushPromises";
import { createJpeg, decodeImage } from "../support/jpeg";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

async function setUpCache() {
  const device = createTestDevice();
  const store = await launchStore(device);
  const { resize } = device.imageTools;
  const resizeSpy = jest.spyOn(device.imageTools, "resize");
  return {
    device,
    store,
    resizeSpy,
    requestThumbnail: (capture, signal = new AbortController().signal) =>
      getThumbnailCache(device).request(capture, signal),
    /** Holds every resize after it has written its output, and returns a function that releases them. */
    pauseResizes() {
      const pause = createDeferred();
      resizeSpy.mockImplementation(async (...resizeArguments) => {
        const size = await resize(...resizeArguments);
        await pause.promise;
        return size;
      });
      return pause.resolve;
    },
  };
}

test("writes a JPEG of at most 480 pixels, and leaves no other file", async () => {
  const { device, store, requestThumbnail } = await setUpCache();
  device.camera.queuePhoto(await createJpeg({ width: 1200, height: 1600 }));
  const capture = await addCapture(store, device);
  const previousUris = device.fileStore.listFileUris();

  expect(await requestThumbnail(capture)).toBe("ready");

  const thumbnailUri = getThumbnailUri(device, capture.id);
  expect(await decodeImage(device.fileStore.getBytes(thumbnailUri))).toMatchObject({
    width: 360,
    height: 480,
  });
  expect(device.fileStore.listFileUris().filter((uri) => !previousUris.includes(uri))).toEqual([
    thumbnailUri,
  ]);
});

test("builds a video's thumbnail from its first frame", async () => {
  const { device, store, requestThumbnail } = await setUpCache();
  const capture = await addCapture(store, device, { kind: "video" });

  expect(await requestThumbnail(capture)).toBe("ready");
});

test("builds once for concurrent and later requests", async () => {
  const { device, store, resizeSpy, requestThumbnail } = await setUpCache();
  const capture = await addCapture(store, device);

  await Promise.all([requestThumbnail(capture), requestThumbnail(capture)]);
  await requestThumbnail(capture);

  expect(resizeSpy).toHaveBeenCalledTimes(1);
});

test("rebuilds a thumbnail that was purged", async () => {
  const { device, store, requestThumbnail } = await setUpCache();
  const capture = await addCapture(store, device);
  await requestThumbnail(capture);
  await device.fileStore.remove(getThumbnailUri(device, capture.id));

  await requestThumbnail(capture);

  expect(device.fileStore.hasFile(getThumbnailUri(device, capture.id))).toBe(true);
});

test("rebuilds a thumbnail that is older than its original", async () => {
  const { device, store, requestThumbnail } = await setUpCache();
  const capture = await addCapture(store, device);
  await requestThumbnail(capture);
  device.clock.advanceBy(1000);
  device.fileStore.replaceBytes(capture.fileUri, await createJpeg({ width: 40, height: 20 }));

  await requestThumbnail(capture);

  const thumbnail = await decodeImage(device.fileStore.getBytes(getThumbnailUri(device, capture.id)));
  expect(thumbnail).toMatchObject({ width: 40, height: 20 });
});

test("reports a missing original even when its thumbnail is cached", async () => {
  const { device, store, requestThumbnail } = await setUpCache();
  const capture = await addCapture(store, device);
  await requestThumbnail(capture);
  device.fileStore.deleteEntry(capture.fileUri);

  expect(await requestThumbnail(capture)).toBe("missing");
});

test("reports a failure for an original that does not decode", async () => {
  const { device, store, requestThumbnail } = await setUpCache();
  const capture = await addCapture(store, device);
  device.fileStore.replaceBytes(capture.fileUri, Uint8Array.of(1, 2, 3));

  expect(await requestThumbnail(capture)).toBe("failed");
});

test("builds two at a time, and drops a queued build that was aborted", async () => {
  const { device, store, resizeSpy, requestThumbnail, pauseResizes } = await setUpCache();
  const captures = [
    await addCapture(store, device),
    await addCapture(store, device),
    await addCapture(store, device),
  ];
  const resumeResizes = pauseResizes();
  const controller = new AbortController();
  const requests = captures.map((capture) => requestThumbnail(capture, controller.signal));
  await flushPromises();

  controller.abort();
  resumeResizes();

  expect(await Promise.all(requests)).toEqual(["ready", "ready", "aborted"]);
  expect(resizeSpy).toHaveBeenCalledTimes(2);
});

test("keeps a build that another requester still needs", async () => {
  const { device, store, requestThumbnail } = await setUpCache();
  const capture = await addCapture(store, device);

  const results = await Promise.all([
    requestThumbnail(capture, AbortSignal.abort()),
    requestThumbnail(capture),
  ]);

  expect(results[1]).toBe("ready");
});

test("leaves no thumbnail of a capture that was deleted during the build", async () => {
  const { device, store, requestThumbnail, pauseResizes } = await setUpCache();
  const capture = await addCapture(store, device);
  const resumeResizes = pauseResizes();
  const request = requestThumbnail(capture);
  await flushPromises();

  await store.dispatch(deleteCaptures([capture.id], {}));
  resumeResizes();
  await request;

  expect(device.fileStore.hasFile(getThumbnailUri(device, capture.id))).toBe(false);
});
