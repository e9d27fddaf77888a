import { act, screen } from "@testing-library/react-native";

import { settingsChanged } from "../../../store/settingsSlice";
import {
  findDetailsSheet,
  pressShutter,
  readStoredCaptures,
  startRecording,
  stopRecording,
} from "../../support/cameraActions";
import { renderApp } from "../../support/renderApp";
import { pressBack, setAppState } from "../../support/systemEvents";
import { createTestDevice } from "../../support/testDevice";
import { launchStore } from "../../support/testStore";
import { getButton, pressButton } from "../../support/userActions";

async function setUpRecording(device = createTestDevice()) {
  const user = await renderApp(device);
  await startRecording(user, device);
  return { device, user };
}

async function setUpVideoMode(device = createTestDevice()) {
  const user = await renderApp(device);
  await user.press(screen.getByRole("radio", { name: "Video" }));
  return { device, user };
}

test("video mode says that it has no sound and no drawn stamp", async () => {
  await setUpVideoMode();

  expect(screen.getByText("No sound")).toBeOnTheScreen();
  expect(screen.getByText(/stamp is saved with the details, not drawn on the video/)).toBeOnTheScreen();
});

test("the timer counts whole seconds", async () => {
  const { device } = await setUpRecording();

  device.clock.advanceBy(24_900);

  expect(await screen.findByText("0:24")).toBeOnTheScreen();
});

test("takenAt is the start of the recording", async () => {
  const { device, user } = await setUpRecording();
  device.clock.advanceBy(24_900);

  await stopRecording(user);

  expect(await readStoredCaptures(device)).toMatchObject([
    { takenAt: "2027-01-08T16:09:07.000-08:00", durationMs: 24_900 },
  ]);
});

test("the screen stays awake only while recording", async () => {
  const { device, user } = await setUpRecording();
  expect(device.keepAwake.isActive()).toBe(true);

  await stopRecording(user);

  expect(device.keepAwake.isActive()).toBe(false);
});

test("a recording disables every control that would end it", async () => {
  await setUpRecording();

  for (const name of ["Project: none", "Preset: none", "Settings", "Switch to front camera"]) {
    expect(getButton(name)).toBeDisabled();
  }
  expect(screen.queryByRole("button", { name: /^(Library|Projects)$/ })).toBeNull();
  expect(screen.queryByRole("radio", { name: "Photo" })).toBeNull();
});

test("video mode waits for a pending photo", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  device.camera.pauseCaptures();

  await pressShutter(user);

  expect(screen.getByRole("radio", { name: "Video" })).toBeDisabled();
});

test("the torch turns off on leaving video mode", async () => {
  const { device, user } = await setUpVideoMode();
  await pressButton(user, "Light: off");
  expect(device.camera.getViewfinderProps()?.isTorchOn).toBe(true);

  await user.press(screen.getByRole("radio", { name: "Photo" }));

  expect(device.camera.getViewfinderProps()?.isTorchOn).toBe(false);
});

test("a return from another screen is in photo mode", async () => {
  const { user } = await setUpVideoMode();

  await pressButton(user, "Library");
  await pressButton(user, "Back");

  expect(screen.getByRole("radio", { name: "Photo" })).toBeChecked();
});

describe("audio", () => {
  test("with the setting on, only video mode asks for the microphone and uses it", async () => {
    const device = createTestDevice();
    (await launchStore(device)).dispatch(settingsChanged({ videoAudio: true }));
    const user = await renderApp(device);
    expect(device.permissions.prompts).not.toContain("microphone");

    await startRecording(user, device);
    await stopRecording(user);

    expect(await readStoredCaptures(device)).toMatchObject([{ hasAudio: true }]);
    expect(screen.queryByText(/without sound/)).toBeNull();
  });

  test("with the setting off, a granted microphone is not used", async () => {
    const device = createTestDevice();
    device.permissions.setStatus("microphone", "granted");

    await setUpRecording(device);

    expect(device.camera.recordings).toMatchObject([{ hasAudio: false }]);
  });
});

describe("a recording that ends without the stop button", () => {
  test("Back stops it, keeps it and stays in the app", async () => {
    const { device } = await setUpRecording();

    expect(await pressBack()).toBe(true);

    await findDetailsSheet();
    expect(await readStoredCaptures(device)).toMatchObject([{ kind: "video" }]);
  });

  test("leaving the app keeps it and says so", async () => {
    const { device, user } = await setUpRecording();

    await setAppState("background");
    await setAppState("active");
    await pressButton(user, "Skip");

    expect(screen.getByText(/stopped when you left the app.*was kept/)).toBeOnTheScreen();
    expect(await readStoredCaptures(device)).toMatchObject([{ kind: "video" }]);
  });

  test.each([
    { freeSpaceBytes: 51_000_000, expectedMessage: /storage is almost full.*was kept/ },
    { freeSpaceBytes: 900_000_000, expectedMessage: /was interrupted.*was kept/ },
  ])(
    "the camera's own stop with $freeSpaceBytes bytes free keeps it and says why",
    async ({ freeSpaceBytes, expectedMessage }) => {
      const { device, user } = await setUpRecording();

      device.fileStore.setFreeSpaceBytes(freeSpaceBytes);
      await act(async () => device.camera.endRecording());
      await pressButton(user, "Skip");

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(await readStoredCaptures(device)).toMatchObject([{ kind: "video" }]);
    },
  );
});

test("the size limit leaves 50 MB of the space that is free at the press", async () => {
  const { device, user } = await setUpVideoMode();

  device.fileStore.setFreeSpaceBytes(164_000_000);
  await startRecording(user, device);

  expect(device.camera.recordings).toMatchObject([{ maxSizeBytes: 114_000_000 }]);
});

test("a failed recording names the video and enables the controls", async () => {
  const { device, user } = await setUpVideoMode();
  device.camera.failNextCapture();

  await pressButton(user, "Start recording");

  expect(await screen.findByText("1 video couldn’t be recorded. Try again.")).toBeOnTheScreen();
  expect(getButton("Settings")).toBeEnabled();
  expect(device.keepAwake.isActive()).toBe(false);
});

test("a failed save names the video", async () => {
  const { device, user } = await setUpRecording();
  jest.spyOn(device.fileStore, "move").mockRejectedValueOnce(new Error("ENOSPC"));

  await pressButton(user, "Stop recording");

  expect(await screen.findByText(/^1 video couldn’t be saved/)).toBeOnTheScreen();
});
