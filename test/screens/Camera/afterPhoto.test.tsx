import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { pressShutter, readStoredCaptures } from "../../support/cameraActions";
import { renderCaptureDetail } from "../../support/captureDetailActions";
import { setUpJobSite } from "../../support/jobSite";
import { createJpeg } from "../../support/jpeg";
import { computeSha256 } from "../../support/sha256";
import { pressBack } from "../../support/systemEvents";
import { addCapture, launchStore } from "../../support/testStore";
import { getButton, pressButton } from "../../support/userActions";

/** Opens the After camera for a photo in "Back Deck" while "Kitchen Remodel" is active. */
async function setUpAfterCamera(beforeSize = { width: 300, height: 400 }) {
  const { device, store, kitchen, deck } = await setUpJobSite();
  device.camera.queuePhoto(await createJpeg(beforeSize));
  const before = await addCapture(store, device, {
    projectId: deck.id,
    tag: "before",
    note: "Rotten",
    fieldValues: { area: "Stairs" },
    fieldLabels: { area: "Area" },
  });
  device.clock.advanceBy(60_000);
  const user = await renderCaptureDetail(device);
  await pressButton(user, "Take the After photo");
  await screen.findByRole("heading", { name: "Line up with Before" });
  return { device, user, kitchen, deck, before };
}

const getOverlay = () => screen.getByTestId("reference-overlay");
const getSlider = () => screen.getByRole("adjustable", { name: "Before photo opacity" });
const findCompareScreen = () => screen.findByRole("button", { name: "Edit pair" });

async function setUpSavedAfterPhoto() {
  const { device, user, ...records } = await setUpAfterCamera();
  await pressShutter(user);
  await findCompareScreen();
  const [, after] = await readStoredCaptures(device);
  return { ...records, after, state: (await launchStore(device)).getState() };
}

test("the photo is tagged After and takes the project and field values of its Before", async () => {
  const { after, deck } = await setUpSavedAfterPhoto();

  expect(after).toMatchObject({
    tag: "after",
    projectId: deck.id,
    note: null,
    fileName: "20270108_Back-Deck_2.jpg",
  });
  expect(after.fieldValues).toEqual({ area: "Stairs" });
});

test("the photo is paired with its Before", async () => {
  const { before, after, deck, state } = await setUpSavedAfterPhoto();

  expect(state.pairs).toMatchObject([{ beforeId: before.id, afterId: after.id, projectId: deck.id }]);
});

test("the active project does not change", async () => {
  const { kitchen, state } = await setUpSavedAfterPhoto();

  expect(state.settings.activeProjectId).toBe(kitchen.id);
});

test("the original holds the camera's bytes and nothing of the overlay", async () => {
  const { device, user } = await setUpAfterCamera();
  const cameraBytes = await createJpeg({ width: 600, height: 800 });
  device.camera.queuePhoto(cameraBytes);

  await pressShutter(user);
  await findCompareScreen();

  const [, after] = await readStoredCaptures(device);
  expect(computeSha256(device.fileStore.getBytes(after.fileUri))).toBe(computeSha256(cameraBytes));
});

test("a second press and Back are ignored while the photo is written", async () => {
  const { device, user } = await setUpAfterCamera();
  const finishWrite = device.camera.pauseCaptures();

  await pressShutter(user, 2);
  await pressBack();
  finishWrite();
  await findCompareScreen();

  expect(await readStoredCaptures(device)).toHaveLength(2);
});

test("a failed photo can be taken again", async () => {
  const { device, user } = await setUpAfterCamera();
  device.camera.failNextCapture();
  await pressShutter(user);
  await screen.findByText("1 photo couldn’t be taken. Try again.");

  await pressShutter(user);

  expect(await findCompareScreen()).toBeOnTheScreen();
});

test("Cancel returns to the Before photo", async () => {
  const { user } = await setUpAfterCamera();

  await pressButton(user, "Cancel");

  expect(getButton("Take the After photo")).toBeOnTheScreen();
});

test("a screen reader adjusts the opacity", async () => {
  await setUpAfterCamera();

  fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(getSlider()).toHaveAccessibilityValue({ text: "50%" });
  expect(getOverlay()).toHaveStyle({ opacity: 0.5 });
});

test("a drag past the slider's end leaves the camera preview visible", async () => {
  await setUpAfterCamera();

  await act(async () =>
    fireGestureHandler(getByGestureTestId("opacity-pan"), [{ x: 5000 }, { x: 5000 }, { x: 5000 }]),
  );

  expect(getOverlay()).toHaveStyle({ opacity: 0.9 });
});

test("a landscape Before is rotated to fill the frame", async () => {
  await setUpAfterCamera({ width: 400, height: 300 });

  const { width, height } = screen.getByTestId("viewfinder-frame").props.style;
  expect(within(getOverlay()).getByTestId("image-view")).toHaveStyle({
    width: height,
    height: width,
    transform: [{ rotate: "90deg" }],
  });
});

test("a Before photo that does not load is reported, and the shutter stays usable", async () => {
  await setUpAfterCamera();

  fireEvent(within(getOverlay()).getByTestId("image-view"), "error");

  expect(screen.getByText(/The Before photo can’t be shown/)).toBeOnTheScreen();
  expect(getButton("Take photo")).toBeEnabled();
});
