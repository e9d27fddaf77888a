import { act, fireEvent, screen, within } from "@testing-library/react-native";

import appConfig from "../../../app.json";
import { buildFix } from "../../support/builders";
import {
  capturePhoto,
  pressShutter,
  queryDetailsSheet,
  readStoredCaptures,
} from "../../support/cameraActions";
import { fillInput } from "../../support/presetActions";
import { relaunchApp, renderApp } from "../../support/renderApp";
import { setAppState } from "../../support/systemEvents";
import { createTestDevice } from "../../support/testDevice";
import { pressButton } from "../../support/userActions";

async function openSettings(device = createTestDevice()) {
  const user = await renderApp(device);
  await pressButton(user, "Settings");
  return { device, user };
}

function getSwitch(title: string) {
  return screen.getByRole("switch", { name: new RegExp(`^${title}`) });
}

describe("location", () => {
  test("when off, a photo has no location after a relaunch", async () => {
    const { device, user } = await openSettings();
    await user.press(getSwitch("Location"));
    await relaunchApp(device);
    await act(async () => device.location.emitFix(buildFix()));

    await capturePhoto(user);

    expect(await readStoredCaptures(device)).toMatchObject([{ location: null }]);
  });

  test("when denied, opens the system settings", async () => {
    const device = createTestDevice();
    device.permissions.setAnswer("location", "denied");
    const openSystemSettings = jest.spyOn(device.permissions, "openSystemSettings");
    const { user } = await openSettings(device);

    await pressButton(user, "Open phone settings");

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("the denied notice disappears on return from granting the permission", async () => {
    const device = createTestDevice();
    device.permissions.setAnswer("location", "denied");
    await openSettings(device);
    await screen.findByText(/access to your location/);

    await setAppState("background");
    device.permissions.setStatus("location", "granted");
    await setAppState("active");

    expect(screen.queryByText(/access to your location/)).not.toBeOnTheScreen();
  });

  test("says when it is off for the whole phone", async () => {
    const device = createTestDevice();
    device.location.setServiceEnabled(false);

    await openSettings(device);

    expect(await screen.findByText(/turned off for this whole phone/)).toBeOnTheScreen();
  });
});

describe("video audio", () => {
  test("asks for the microphone only when turned on", async () => {
    const { device, user } = await openSettings();
    expect(device.permissions.prompts).not.toContain("microphone");

    await user.press(getSwitch("Video audio"));

    expect(device.permissions.prompts).toContain("microphone");
  });

  test("unmutes video mode as soon as the microphone is granted", async () => {
    const { device, user } = await openSettings();
    await user.press(getSwitch("Video audio"));

    await pressButton(user, "Back");
    await user.press(await screen.findByRole("radio", { name: "Video" }));

    expect(device.camera.getViewfinderProps()).toMatchObject({ isMuted: false });
  });

  test("stays on after a denial and a relaunch, and says that videos are silent", async () => {
    const { device, user } = await openSettings();
    device.permissions.setAnswer("microphone", "denied");
    await user.press(getSwitch("Video audio"));

    await relaunchApp(device);
    await pressButton(user, "Settings");

    expect(await screen.findByRole("switch", { name: "Video audio, Videos are silent" })).toBeChecked();
    expect(screen.getByRole("button", { name: "Open phone settings" })).toBeOnTheScreen();
  });
});

test("with Ask for details off, no sheet follows a photo after a relaunch", async () => {
  const { device, user } = await openSettings();
  await user.press(getSwitch("Ask for details"));
  await relaunchApp(device);

  await pressShutter(user);

  expect(await readStoredCaptures(device)).toHaveLength(1);
  expect(queryDetailsSheet()).not.toBeOnTheScreen();
});

describe("stamp fields", () => {
  test.each([
    ["Preset", "Your preset"],
    ["Work fields", "Room: Kitchen"],
    ["Note", "Your note"],
    ["Fingerprint", /^Original’s fingerprint/],
  ])("%s adds its line to the preview", async (name, expectedText) => {
    const { user } = await openSettings();
    const preview = screen.getByTestId("stamp-preview");
    fireEvent(preview, "layout", { nativeEvent: { layout: { width: 324, height: 216 } } });
    expect(within(preview).queryByText(expectedText)).not.toBeOnTheScreen();

    await user.press(screen.getByRole("checkbox", { name }));

    expect(within(preview).getByText(expectedText)).toBeOnTheScreen();
  });

  test("a removed field stays off the camera's stamp after a relaunch", async () => {
    const { device, user } = await openSettings();

    await user.press(screen.getByRole("checkbox", { name: "Location" }));
    await relaunchApp(device);

    expect(screen.getByText("Jan 8, 2027")).toBeOnTheScreen();
    expect(screen.queryByText("Location unavailable")).not.toBeOnTheScreen();
  });
});

test("the date format applies to the camera's stamp after a relaunch", async () => {
  const { device, user } = await openSettings();
  await pressButton(user, /^Date format/);

  await user.press(screen.getByRole("radio", { name: "08/01/2027, Day first" }));
  await relaunchApp(device);

  expect(screen.getByText("08/01/2027")).toBeOnTheScreen();
});

describe("the default template", () => {
  test("names the next photo after a relaunch", async () => {
    const { device, user } = await openSettings();
    await pressButton(user, /^File names/);
    await fillInput(user, "Template", "Site {seq}");
    await pressButton(user, "Save template");
    expect(await screen.findByRole("button", { name: "File names, Site-1.jpg" })).toBeOnTheScreen();
    await relaunchApp(device);

    await capturePhoto(user);

    expect(await readStoredCaptures(device)).toMatchObject([{ fileName: "Site-1.jpg" }]);
  });

  test("is not saved without a date or a number", async () => {
    const { user } = await openSettings();
    await pressButton(user, /^File names/);
    await fillInput(user, "Template", "{project}");

    await pressButton(user, "Save template");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Add Date or Number/);
  });

  test("can be reset", async () => {
    const { user } = await openSettings();
    await pressButton(user, /^File names/);
    await fillInput(user, "Template", "{seq}");

    await pressButton(user, "Reset");

    expect(screen.getByLabelText("Template")).toHaveDisplayValue("{date:YYYYMMDD}_{project}_{seq}");
  });
});

describe("storage", () => {
  test("clearing temporary copies updates their size", async () => {
    const device = createTestDevice();
    const copyUri = `${device.fileStore.cacheDirectory}temporary/${device.clock.getNowMs()}_a/copy.jpg`;
    await device.fileStore.write(copyUri, new Uint8Array(42_000));
    const { user } = await openSettings(device);
    expect(await screen.findAllByText("42 KB")).not.toHaveLength(0);

    await pressButton(user, "Clear temporary copies");
    await pressButton(user, "Clear");

    expect(await screen.findByText("Temporary copies cleared")).toBeOnTheScreen();
    expect(screen.queryByText("42 KB")).not.toBeOnTheScreen();
  });

  test("a failed measurement can be retried", async () => {
    const device = createTestDevice();
    device.fileStore.setFreeSpaceBytes(3_900_000_000);
    jest.spyOn(device.fileStore, "getDirectorySize").mockRejectedValueOnce(new Error("I/O error"));
    const { user } = await openSettings(device);

    await pressButton(user, "Try again");

    expect(await screen.findByText("3.9 GB")).toBeOnTheScreen();
  });
});

test("About shows the version, the privacy statement, the local-only notice and the disclaimer", async () => {
  await openSettings();

  expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
  expect(screen.getByText(/never uploads anything/)).toBeOnTheScreen();
  expect(screen.getByText(/exist only on this phone/)).toBeOnTheScreen();
  expect(screen.getByText(/not legal proof/)).toBeOnTheScreen();
});
