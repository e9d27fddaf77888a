import { screen } from "@testing-library/react-native";

import { DISCLAIMER_PATTERN } from "../../support/captureDetailActions";
import {
  exportImage,
  findExportResult,
  renderCompare,
  setUpTaggedPhotos,
} from "../../support/compareActions";
import { createJpeg } from "../../support/jpeg";
import { getButton, pressButton } from "../../support/userActions";

async function setUpCompare() {
  const photos = await setUpTaggedPhotos();
  return { ...photos, user: await renderCompare(photos.device) };
}

test("saves the image to the photo library", async () => {
  const { device, user } = await setUpCompare();
  await exportImage(user);

  await pressButton(user, "Save to device");

  expect(await screen.findByText("Saved 1 photo to your photo library.")).toBeOnTheScreen();
  expect(device.mediaLibrary.savedFiles).toMatchObject([{ name: "20270108_Before-After.jpg" }]);
});

test("warns about a changed original, and continues only when confirmed", async () => {
  const { device, user, before } = await setUpCompare();
  device.fileStore.replaceBytes(before.fileUri, await createJpeg({ color: "#00FF00" }));

  await exportImage(user, "1 file has changed");

  expect(screen.getByText(before.fileName)).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
  await pressButton(user, "Cancel");
  expect(device.fileStore.listFileUris().filter((uri) => uri.includes("Before-After"))).toEqual([]);
  await exportImage(user, "1 file has changed");
  await pressButton(user, "Export anyway");
  expect(await findExportResult()).toBeOnTheScreen();
});

test("refuses an original that has disappeared, and names it", async () => {
  const { device, user, after } = await setUpCompare();
  device.fileStore.deleteEntry(after.fileUri);

  await exportImage(user, "Couldn’t create the image");

  expect(screen.getByText(after.fileName)).toBeOnTheScreen();
  await pressButton(user, "Close");
  expect(getButton("Export image")).toBeDisabled();
});

test("reports an original that does not decode", async () => {
  const { device, user, after } = await setUpCompare();
  device.fileStore.replaceBytes(after.fileUri, Uint8Array.of(1, 2, 3));
  await exportImage(user, "1 file has changed");

  await pressButton(user, "Export anyway");

  expect(await screen.findByText(/^One of the photos may be damaged/)).toBeOnTheScreen();
});

test("reports a lack of storage", async () => {
  const { device, user } = await setUpCompare();
  device.fileStore.setFreeSpaceBytes(1_000_000);

  await exportImage(user, "Not enough storage");

  expect(screen.getByText(/your phone has 1.0 MB left/)).toBeOnTheScreen();
});
