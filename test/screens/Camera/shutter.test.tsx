import { act, screen, waitFor } from "@testing-library/react-native";

import {
  capturePhoto,
  findDetailsSheet,
  getShutter,
  pressShutter,
  queryDetailsSheet,
  readStoredCaptures,
} from "../../support/cameraActions";
import { createDeferred } from "../../support/deferred";
import { flushPromises } from "../../support/flushPromises";
import { createJpeg } from "../../support/jpeg";
import { relaunchApp, renderApp } from "../../support/renderApp";
import { computeSha256 } from "../../support/sha256";
import { createTestDevice, type TestDevice } from "../../support/testDevice";

/** Keeps every save pending at its first step until the returned function is called. */
function pauseSaves(device: TestDevice) {
  const { promise, resolve } = createDeferred();
  const move = device.fileStore.move;
  jest.spyOn(device.fileStore, "move").mockImplementation((...uris) => promise.then(() => move(...uris)));
  return resolve;
}

/** Keeps the camera in its starting state until `onReady` or `onMountError` of the result is called. */
function delayCameraStart(device: TestDevice) {
  const { Viewfinder } = device.camera;
  const callbacks = { onReady() {}, onMountError() {} };
  device.camera.Viewfinder = function DelayedViewfinder(props) {
    Object.assign(callbacks, { onReady: props.onReady, onMountError: props.onMountError });
    return <Viewfinder {...props} onReady={jest.fn()} />;
  };
  return callbacks;
}

test("a press stores the camera's bytes with their hash", async () => {
  const device = createTestDevice();
  const photoBytes = await createJpeg();
  device.camera.queuePhoto(photoBytes);
  const user = await renderApp(device);

  await capturePhoto(user);

  const sha256 = computeSha256(photoBytes);
  expect(await readStoredCaptures(device)).toMatchObject([{ sha256, fileName: "20270108_No-project_1.jpg" }]);
});

test("a press plays the shutter haptic before the photo is written", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  device.camera.pauseCaptures();

  await pressShutter(user);

  expect(device.haptics.effects).toEqual(["shutter"]);
});

test("three presses during a 500 ms write give three records, numbered and timed by their presses", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  const finishWrite = device.camera.pauseCaptures();

  for (const intervalMs of [100, 100, 300]) {
    await pressShutter(user);
    device.clock.advanceBy(intervalMs);
  }
  finishWrite();
  await findDetailsSheet();

  expect(await readStoredCaptures(device)).toMatchObject([
    { seq: 1, takenAt: "2027-01-08T16:09:07.000-08:00" },
    { seq: 2, takenAt: "2027-01-08T16:09:07.100-08:00" },
    { seq: 3, takenAt: "2027-01-08T16:09:07.200-08:00" },
  ]);
});

test("the shutter is not busy with two presses queued", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  device.camera.pauseCaptures();

  await pressShutter(user, 2);

  expect(getShutter()).not.toBeBusy();
});

test("with three presses queued the shutter is busy and refuses a fourth", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  const finishWrite = device.camera.pauseCaptures();

  await pressShutter(user, 4);

  expect(getShutter()).toBeBusy();
  expect(device.haptics.effects).toEqual(["shutter", "shutter", "shutter", "warning"]);
  finishWrite();
  await findDetailsSheet();
  expect(await readStoredCaptures(device)).toHaveLength(3);
});

test("pending saves do not block the camera", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  pauseSaves(device);

  await pressShutter(user, 5);

  await waitFor(() => expect(device.camera.photoCallCount).toBe(5));
});

test("the Library button is busy until the save has finished", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  const finishSaves = pauseSaves(device);

  await pressShutter(user);

  expect(await screen.findByRole("button", { name: "Library", busy: true })).toHaveTextContent(/Saving…/);
  finishSaves();
  await findDetailsSheet();
  await user.press(screen.getByRole("button", { name: "Skip" }));
  expect(screen.getByRole("button", { name: "Library" })).not.toBeBusy();
});

test("a press before the camera is ready is kept until it is", async () => {
  const device = createTestDevice();
  const cameraStart = delayCameraStart(device);
  const user = await renderApp(device);

  await pressShutter(user);
  expect(device.camera.photoCallCount).toBe(0);
  await act(async () => cameraStart.onReady());
  await findDetailsSheet();

  expect(await readStoredCaptures(device)).toHaveLength(1);
});

test("a press that waits for a camera that then fails is reported", async () => {
  const device = createTestDevice();
  const cameraStart = delayCameraStart(device);
  const user = await renderApp(device);

  await pressShutter(user);
  await act(async () => cameraStart.onMountError());

  expect(await screen.findByText(/Your photo wasn’t taken/)).toBeOnTheScreen();
});

test("leaving the screen unmounts the viewfinder only after the pending photo is written", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  const finishWrite = device.camera.pauseCaptures();
  await pressShutter(user);

  await user.press(screen.getByRole("button", { name: "Library" }));
  expect(device.camera.getViewfinderProps()).not.toBeNull();
  finishWrite();

  await waitFor(() => expect(device.camera.getViewfinderProps()).toBeNull());
  expect(await readStoredCaptures(device)).toHaveLength(1);
});

test("a press after a return from the Library waits for the camera to start again", async () => {
  const device = createTestDevice();
  const cameraStart = delayCameraStart(device);
  const user = await renderApp(device);
  await act(async () => cameraStart.onReady());
  await user.press(screen.getByRole("button", { name: "Library" }));
  await user.press(screen.getByRole("button", { name: "Back" }));

  await pressShutter(user);

  expect(device.camera.photoCallCount).toBe(0);
  await act(async () => cameraStart.onReady());
  expect(await findDetailsSheet()).toBeOnTheScreen();
});

describe("a failed camera call", () => {
  async function setUpFailedCall() {
    const device = createTestDevice();
    const user = await renderApp(device);
    device.camera.failNextCapture();
    await pressShutter(user);
    await screen.findByText("1 photo couldn’t be taken. Try again.");
    return { device, user };
  }

  test("is reported until it is dismissed", async () => {
    const { user } = await setUpFailedCall();

    await user.press(screen.getByRole("button", { name: "Dismiss" }));

    expect(screen.queryByText(/couldn’t be taken/)).toBeNull();
  });

  test("does not affect the next press", async () => {
    const { device, user } = await setUpFailedCall();

    await capturePhoto(user);

    expect(await readStoredCaptures(device)).toHaveLength(1);
  });
});

describe("a failed save", () => {
  async function setUpFailedSave() {
    const device = createTestDevice();
    const user = await renderApp(device);
    jest.spyOn(device.fileStore, "move").mockRejectedValueOnce(new Error("ENOSPC"));
    await pressShutter(user);
    await screen.findByText(/1 photo couldn’t be saved/);
    await act(flushPromises);
    return device;
  }

  test("is reported in place of the sheet", async () => {
    await setUpFailedSave();

    expect(queryDetailsSheet()).toBeNull();
  });

  test("is recovered by the next launch", async () => {
    const device = await setUpFailedSave();
    device.clock.advanceBy(60_000);

    await relaunchApp(device);

    expect(await readStoredCaptures(device)).toMatchObject([{ recovered: true }]);
  });
});
