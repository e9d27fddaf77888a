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

describe("a changed original", () => {
  async function exportUntilWarning() {
    const compare = await setUpCompare();
    compare.device.fileStore.replaceBytes(compare.before.fileUri, await createJpeg({ color: "#00FF00" }));
    await exportImage(compare.user, "1 file has changed");
    return compare;
  }

  test("is named in a warning with the disclaimer", async () => {
    const { before } = await exportUntilWarning();

    expect(screen.getByText(before.fileName)).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
  });

  test("is not exported after Cancel", async () => {
    const { device, user } = await exportUntilWarning();

    await pressButton(user, "Cancel");

    expect(device.fileStore.listFileUris().filter((uri) => uri.includes("Before-After"))).toEqual([]);
  });

  test("is exported after Export anyway", async () => {
    const { user } = await exportUntilWarning();

    await pressButton(user, "Export anyway");

    expect(await findExportResult()).toBeOnTheScreen();
  });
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
