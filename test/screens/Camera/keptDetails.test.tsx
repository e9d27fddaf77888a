import { screen, waitFor } from "@testing-library/react-native";

import {
  capturePhoto,
  pickOption,
  pressShutter,
  queryDetailsSheet,
  readStoredCaptures,
} from "../../support/cameraActions";
import { setUpJobSite } from "../../support/jobSite";
import { renderApp } from "../../support/renderApp";
import { getButton, pressButton } from "../../support/userActions";

const CHIP_NAME = "Kept details: Before · E-2041 · Pantry";
const DAY_MS = 86_400_000;

async function setUpFilledSheet() {
  const { device } = await setUpJobSite();
  const user = await renderApp(device);
  await capturePhoto(user);
  await user.press(screen.getByRole("radio", { name: "Before" }));
  await user.press(screen.getByRole("radio", { name: "Pantry" }));
  await user.paste(screen.getByLabelText("Note"), "Leak");

  async function captureNextPhoto() {
    const expectedCount = (await readStoredCaptures(device)).length + 1;
    device.clock.advanceBy(1000);
    await pressShutter(user);
    await waitFor(() => expect(device.camera.photoCallCount).toBe(expectedCount));
    return (await readStoredCaptures(device))[expectedCount - 1];
  }

  async function keepDetails() {
    await user.press(screen.getByRole("switch", { name: /^Keep for the next photos/ }));
    await pressButton(user, "Save details");
  }

  return { device, user, captureNextPhoto, keepDetails };
}

async function setUpKeptDetails() {
  const { keepDetails, ...context } = await setUpFilledSheet();
  await keepDetails();
  return context;
}

test("the next photos take the tag and the fields but not the note, without the sheet", async () => {
  const { captureNextPhoto } = await setUpKeptDetails();

  const captures = [await captureNextPhoto(), await captureNextPhoto()];

  const expectedDetails = { tag: "before", fieldValues: { room: "Pantry" }, note: null };
  expect(captures).toMatchObject([expectedDetails, expectedDetails]);
  expect(queryDetailsSheet()).toBeNull();
});

test("an emptied field does not return to its default", async () => {
  const { user, keepDetails, captureNextPhoto } = await setUpFilledSheet();
  await user.clear(screen.getByLabelText("Permit"));

  await keepDetails();

  expect((await captureNextPhoto()).fieldValues).toEqual({ room: "Pantry" });
});

test("the chip changes the details of later photos only", async () => {
  const { device, user, captureNextPhoto } = await setUpKeptDetails();

  await pressButton(user, CHIP_NAME);
  await user.press(await screen.findByRole("radio", { name: "Kitchen" }));
  await pressButton(user, "Save details");
  await captureNextPhoto();

  expect((await readStoredCaptures(device)).map(({ fieldValues }) => fieldValues.room)).toEqual([
    "Pantry",
    "Kitchen",
  ]);
});

test("clearing the chip brings the sheet back", async () => {
  const { user } = await setUpKeptDetails();

  await pressButton(user, "Clear kept details");
  await capturePhoto(user);

  expect(screen.getByRole("radio", { name: "No tag" })).toBeChecked();
});

test("kept details end when the project changes, also after changing back", async () => {
  const { user } = await setUpKeptDetails();
  expect(getButton(CHIP_NAME)).toBeOnTheScreen();

  await pickOption(user, "Project", "Back Deck");
  await pickOption(user, "Project", "Kitchen Remodel");

  expect(screen.queryByRole("button", { name: CHIP_NAME })).toBeNull();
});

test("kept details end when the day changes", async () => {
  const { device, user } = await setUpKeptDetails();

  device.clock.advanceBy(DAY_MS);
  await capturePhoto(user);
  await pressButton(user, "Skip");

  expect((await readStoredCaptures(device))[1]).toMatchObject({ tag: null });
  expect(screen.queryByRole("button", { name: CHIP_NAME })).toBeNull();
});

test("the chip disappears at midnight without a press", async () => {
  const { device } = await setUpKeptDetails();
  expect(getButton(CHIP_NAME)).toBeOnTheScreen();

  device.clock.advanceBy(DAY_MS);

  await waitFor(() => expect(screen.queryByRole("button", { name: CHIP_NAME })).toBeNull());
});

test("Don’t ask each time saves what was typed and stops the sheet", async () => {
  const { device, user, captureNextPhoto } = await setUpFilledSheet();

  await pressButton(user, "Don’t ask each time");
  await captureNextPhoto();

  expect(await readStoredCaptures(device)).toMatchObject([{ note: "Leak" }, { note: null, tag: null }]);
  expect(queryDetailsSheet()).toBeNull();
});
