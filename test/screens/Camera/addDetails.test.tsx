import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { settingsChanged } from "../../../store/settingsSlice";
import {
  capturePhoto,
  findDetailsSheet,
  pressShutter,
  queryDetailsSheet,
  readStoredCaptures,
} from "../../support/cameraActions";
import { flushPromises } from "../../support/flushPromises";
import { renderApp } from "../../support/renderApp";
import { pressBack } from "../../support/systemEvents";
import { createTestDevice } from "../../support/testDevice";
import { launchStore } from "../../support/testStore";

async function setUpFilledSheet(pressCount = 1) {
  const device = createTestDevice();
  const user = await renderApp(device);
  const finishWrite = device.camera.pauseCaptures();
  await pressShutter(user, pressCount);
  finishWrite();
  await findDetailsSheet();
  await user.press(screen.getByRole("radio", { name: "Before" }));
  await user.type(screen.getByLabelText("Note"), "Leak");
  return { device, user };
}

test("shows the start of the saved photo's hash", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);

  await capturePhoto(user);

  const [capture] = await readStoredCaptures(device);
  expect(screen.getByText(`Saved · fingerprint ${capture.sha256.slice(0, 8)}`)).toBeOnTheScreen();
});

test("Save details stores the tag and the note", async () => {
  const { device, user } = await setUpFilledSheet();

  await user.press(screen.getByRole("button", { name: "Save details" }));

  expect(queryDetailsSheet()).toBeNull();
  expect(await readStoredCaptures(device)).toMatchObject([{ tag: "before", note: "Leak" }]);
});

test("Skip leaves the capture unchanged", async () => {
  const { device, user } = await setUpFilledSheet();

  await user.press(screen.getByRole("button", { name: "Skip" }));

  expect(queryDetailsSheet()).toBeNull();
  expect(await readStoredCaptures(device)).toMatchObject([{ tag: null, note: null, revision: 1 }]);
});

test("Back keeps what was typed", async () => {
  const { device } = await setUpFilledSheet();

  await pressBack();

  expect(queryDetailsSheet()).toBeNull();
  expect(await readStoredCaptures(device)).toMatchObject([{ tag: "before", note: "Leak" }]);
});

test("dismissing the sheet by a gesture keeps what was typed", async () => {
  const { device, user } = await setUpFilledSheet();

  await user.press(screen.getByTestId("bottom-sheet-backdrop", { includeHiddenElements: true }));

  expect(await readStoredCaptures(device)).toMatchObject([{ tag: "before", note: "Leak" }]);
});

test("after several presses the details go to the last capture only", async () => {
  const { device, user } = await setUpFilledSheet(2);

  await user.press(screen.getByRole("button", { name: "Save details" }));

  const captures = await readStoredCaptures(device);
  expect(Object.fromEntries(captures.map(({ seq, note }) => [seq, note]))).toEqual({ 1: null, 2: "Leak" });
});

test("the next photo starts with an empty form", async () => {
  const { user } = await setUpFilledSheet();
  await user.press(screen.getByRole("button", { name: "Save details" }));

  await capturePhoto(user);

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
  expect(screen.getByRole("radio", { name: "No tag" })).toBeChecked();
});

test("stays closed while a later press is pending", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  const finishFirstWrite = device.camera.pauseCaptures();
  await pressShutter(user, 2);

  const finishSecondWrite = device.camera.pauseCaptures();
  finishFirstWrite();
  await waitFor(() => expect(device.camera.photoCallCount).toBe(2));

  expect(await readStoredCaptures(device)).toHaveLength(1);
  expect(queryDetailsSheet()).toBeNull();
  finishSecondWrite();
  expect(await findDetailsSheet()).toBeOnTheScreen();
});

test("a press while the sheet is opening closes it until that photo is saved", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  await capturePhoto(user);
  const finishWrite = device.camera.pauseCaptures();

  fireEvent.press(screen.getByLabelText("Take photo", { includeHiddenElements: true }));

  await waitFor(() => expect(queryDetailsSheet()).toBeNull());
  finishWrite();
  expect(await findDetailsSheet()).toBeOnTheScreen();
});

test("stays closed if the user left the camera before the photo was saved", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);
  const finishWrite = device.camera.pauseCaptures();
  await pressShutter(user);
  await user.press(screen.getByRole("button", { name: "Library" }));
  finishWrite();
  await screen.findByRole("button", { name: /4:09/ });

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(queryDetailsSheet()).toBeNull();
});

test("stays closed when askForDetails is off", async () => {
  const device = createTestDevice();
  (await launchStore(device)).dispatch(settingsChanged({ askForDetails: false }));
  const user = await renderApp(device);

  await pressShutter(user);

  await screen.findByTestId("image-view", { includeHiddenElements: true });
  await act(flushPromises);
  expect(queryDetailsSheet()).toBeNull();
});

test("the sheet does not reopen after another screen was opened over it", async () => {
  const user = await renderApp(createTestDevice());
  // The button is in reach only while the sheet is opening.
  const libraryButton = screen.getByRole("button", { name: "Library" });
  await capturePhoto(user);
  await user.press(libraryButton);

  await user.press(await screen.findByRole("button", { name: "Back" }));

  await screen.findByRole("button", { name: "Take photo" });
  expect(queryDetailsSheet()).toBeNull();
});
