import { screen } from "@testing-library/react-native";

import type { PermissionStatus } from "../../../types/device";
import { capturePhoto, getShutter, pressShutter } from "../../support/cameraActions";
import { createDeferred } from "../../support/deferred";
import { relaunchApp, renderApp } from "../../support/renderApp";
import { setAppState } from "../../support/systemEvents";
import { createTestDevice } from "../../support/testDevice";

const LOCAL_ONLY_TEXT = /only on this phone.*Uninstalling.*ZIP/;

describe("first launch", () => {
  test("shows what the app is for behind the camera prompt", async () => {
    const device = createTestDevice();
    const request = jest.spyOn(device.permissions, "request");
    request.mockReturnValue(createDeferred<PermissionStatus>().promise);

    await renderApp(device);

    expect(screen.getByRole("heading", { name: "Your job-site camera" })).toBeOnTheScreen();
    expect(screen.getByText(LOCAL_ONLY_TEXT)).toBeOnTheScreen();
    expect(request.mock.calls).toEqual([["camera"]]);
  });

  test("asks for the camera, then for location, and for nothing else", async () => {
    const device = createTestDevice();

    await renderApp(device);

    expect(device.permissions.prompts).toEqual(["camera", "location"]);
  });

  test("a dismissed prompt is shown again only by Continue", async () => {
    const device = createTestDevice();
    jest.spyOn(device.permissions, "request").mockResolvedValueOnce("undetermined");
    const user = await renderApp(device);

    await user.press(screen.getByRole("button", { name: "Continue" }));

    expect(getShutter()).toBeEnabled();
  });

  test("the warning about uninstalling stays after the prompts until it is acknowledged", async () => {
    const user = await renderApp(createTestDevice());
    expect(screen.getByText(LOCAL_ONLY_TEXT)).toBeOnTheScreen();

    await user.press(screen.getByRole("button", { name: "Got it" }));

    expect(screen.queryByText(LOCAL_ONLY_TEXT)).toBeNull();
  });

  test("a later launch opens the camera with nothing to dismiss", async () => {
    const device = createTestDevice();
    await renderApp(device);

    await relaunchApp(device);

    expect(getShutter()).toBeEnabled();
    expect(screen.queryByText(LOCAL_ONLY_TEXT)).toBeNull();
  });
});

describe("camera denied", () => {
  async function setUpDeniedCamera() {
    const device = createTestDevice();
    device.permissions.setAnswer("camera", "denied");
    return { device, user: await renderApp(device) };
  }

  test("explains, blocks capture and does not ask for location", async () => {
    const { device } = await setUpDeniedCamera();

    expect(screen.getByRole("heading", { name: "Camera access is off" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
    expect(device.permissions.prompts).toEqual(["camera"]);
  });

  test("opens the system settings", async () => {
    const { device, user } = await setUpDeniedCamera();
    const openSystemSettings = jest.spyOn(device.permissions, "openSystemSettings");

    await user.press(screen.getByRole("button", { name: "Open phone settings" }));

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("says so if the system settings do not open", async () => {
    const { device, user } = await setUpDeniedCamera();
    jest.spyOn(device.permissions, "openSystemSettings").mockRejectedValue(new Error("No activity"));

    await user.press(screen.getByRole("button", { name: "Open phone settings" }));

    expect(await screen.findByText(/Settings didn’t open/)).toBeOnTheScreen();
  });

  test("checks again on return to the app", async () => {
    const { device } = await setUpDeniedCamera();

    await setAppState("background");
    device.permissions.setStatus("camera", "granted");
    await setAppState("active");

    expect(await screen.findByRole("button", { name: "Take photo" })).toBeEnabled();
  });

  test.each(["Projects", "Settings"])("still leads to %s", async (name) => {
    const { user } = await setUpDeniedCamera();

    await user.press(screen.getByRole("button", { name }));

    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  });

  test("still leads to the Library", async () => {
    const { user } = await setUpDeniedCamera();

    await user.press(screen.getByRole("button", { name: "Library" }));

    expect(await screen.findByText("No captures yet")).toBeOnTheScreen();
  });
});

test("a camera that fails to start blocks the shutter until Try again succeeds", async () => {
  const device = createTestDevice();
  device.camera.setMountError(true);
  const user = await renderApp(device);
  expect(screen.getByRole("heading", { name: "The camera didn’t start" })).toBeOnTheScreen();
  expect(getShutter()).toBeDisabled();

  device.camera.setMountError(false);
  await user.press(screen.getByRole("button", { name: "Try again" }));
  await capturePhoto(user);

  expect(device.camera.photoCallCount).toBe(1);
});

describe("free space", () => {
  async function setUpFreeSpace(freeSpaceBytes: number) {
    const device = createTestDevice();
    device.fileStore.setFreeSpaceBytes(freeSpaceBytes);
    return { device, user: await renderApp(device) };
  }

  test.each([200_000_001, 200_000_000])("%d bytes shows no warning", async (freeSpaceBytes) => {
    await setUpFreeSpace(freeSpaceBytes);

    expect(screen.queryByText(/^Storage is/)).toBeNull();
  });

  test.each([199_999_999, 50_000_001, 50_000_000])(
    "%d bytes warns and allows capture",
    async (freeSpaceBytes) => {
      await setUpFreeSpace(freeSpaceBytes);

      expect(screen.getByText(/^Storage is low: \d+ MB left$/)).toBeOnTheScreen();
      expect(getShutter()).toBeEnabled();
    },
  );

  test("49999999 bytes blocks capture with a message", async () => {
    const { device, user } = await setUpFreeSpace(49_999_999);

    await pressShutter(user);

    expect(screen.getByText(/^Storage is full.*Free up space/)).toBeOnTheScreen();
    expect(device.camera.photoCallCount).toBe(0);
  });

  test("is read again on return from another screen", async () => {
    const { device, user } = await setUpFreeSpace(30_000_000);
    await user.press(screen.getByRole("button", { name: "Library" }));

    device.fileStore.setFreeSpaceBytes(900_000_000);
    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(getShutter()).toBeEnabled();
  });

  test("is read again after a save", async () => {
    const { device, user } = await setUpFreeSpace(900_000_000);

    device.fileStore.setFreeSpaceBytes(164_000_000);
    await capturePhoto(user);
    await user.press(screen.getByRole("button", { name: "Skip" }));

    expect(screen.getByText("Storage is low: 164 MB left")).toBeOnTheScreen();
  });

  test("the shutter does not wait for a reading", async () => {
    const device = createTestDevice();
    jest.spyOn(device.fileStore, "getFreeSpaceBytes").mockReturnValue(createDeferred<number>().promise);
    const user = await renderApp(device);

    await capturePhoto(user);

    expect(device.camera.photoCallCount).toBe(1);
  });
});
