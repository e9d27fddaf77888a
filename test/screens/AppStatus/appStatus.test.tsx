import { screen } from "@testing-library/react-native";

import { chooseMenuItem, getCaptureRows, renderLibrary } from "../../support/libraryActions";
import { renderApp } from "../../support/renderApp";
import { createTestDevice } from "../../support/testDevice";
import { addCapture, launchStore } from "../../support/testStore";

async function setUpStoredCapture() {
  const device = createTestDevice();
  await addCapture(await launchStore(device), device);
  const captureKey = [...device.keyValueStore.values.keys()].find((key) => key.startsWith("captures"));
  return { device, captureKey };
}

test("a failed read covers the app, says that nothing was changed, and changes nothing", async () => {
  const { device } = await setUpStoredCapture();
  const storedValues = new Map(device.keyValueStore.values);
  jest.spyOn(device.keyValueStore, "getMany").mockRejectedValue(new Error("Read failed"));

  await renderApp(device);

  expect(screen.getByText(/Nothing was changed or deleted/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Take photo" })).not.toBeOnTheScreen();
  expect(device.keyValueStore.values).toEqual(storedValues);
});

test("Try again loads the captures once the read succeeds", async () => {
  const { device } = await setUpStoredCapture();
  jest.spyOn(device.keyValueStore, "getMany").mockRejectedValueOnce(new Error("Read failed"));
  const user = await renderApp(device);

  await user.press(screen.getByRole("button", { name: "Try again" }));
  await user.press(await screen.findByRole("button", { name: "Library" }));

  expect(getCaptureRows()).toHaveLength(1);
});

test("a retry that fails says what to do next", async () => {
  const { device } = await setUpStoredCapture();
  jest.spyOn(device.keyValueStore, "getMany").mockRejectedValue(new Error("Read failed"));
  const user = await renderApp(device);

  await user.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByRole("alert")).toHaveTextContent(/Restart your phone/);
});

test("data of a newer format asks for an update and is left untouched", async () => {
  const { device, captureKey } = await setUpStoredCapture();
  const newerValue = JSON.stringify({ formatVersion: 99, data: [] });
  await device.keyValueStore.set(captureKey, newerValue);

  await renderApp(device);

  expect(screen.getByRole("heading", { name: "Update Chalkline" })).toBeOnTheScreen();
  expect(device.keyValueStore.values.get(captureKey)).toBe(newerValue);
});

test("corrupt data is reported until the user acknowledges it", async () => {
  const { device, captureKey } = await setUpStoredCapture();
  await device.keyValueStore.set(captureKey, "{not json");
  const user = await renderApp(device);
  expect(await screen.findByText("Some saved details were damaged")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "OK" }));

  expect(screen.queryByText("Some saved details were damaged")).not.toBeOnTheScreen();
});

test("a toast counts the recovered captures", async () => {
  const device = createTestDevice();
  await device.camera.writePhoto();
  await device.camera.writePhoto();

  await renderApp(device);

  expect(await screen.findByText("2 captures recovered and added to your Library.")).toBeOnTheScreen();
});

test("a toast says that changes are kept when a write fails", async () => {
  const { device } = await setUpStoredCapture();
  const user = await renderLibrary(device);
  jest.spyOn(device.keyValueStore, "set").mockRejectedValue(new Error("Write failed"));

  await chooseMenuItem(user, "Verify all");

  expect(await screen.findByText(/They’re kept for now, and Chalkline will try again/)).toBeOnTheScreen();
});

test("a render error offers a way back to the camera", async () => {
  const device = createTestDevice();
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const viewfinderSpy = jest.spyOn(device.camera, "Viewfinder").mockImplementation(() => {
    throw new Error("Render failed");
  });
  const user = await renderApp(device);
  const backButton = await screen.findByRole("button", { name: "Back to camera" });
  viewfinderSpy.mockRestore();

  await user.press(backButton);

  expect(await screen.findByRole("button", { name: "Take photo" })).toBeOnTheScreen();
});
