import { fireEvent, screen } from "@testing-library/react-native";

import { readStoredCaptures } from "../../support/cameraActions";
import { renderCaptureDetail, setUpCaptures } from "../../support/captureDetailActions";
import { setAppState } from "../../support/systemEvents";
import { getButton } from "../../support/userActions";

const MISSING_SENTENCE = /can’t be read/;

test("a deleted file shows as missing without a press on Verify, and disables Share and Save", async () => {
  const { device, capture } = await setUpCaptures();
  device.fileStore.deleteEntry(capture.fileUri);

  await renderCaptureDetail(device);

  expect(await screen.findByText(MISSING_SENTENCE)).toBeOnTheScreen();
  expect(getButton("Share")).toBeDisabled();
  expect(getButton("Save")).toBeDisabled();
  expect(getButton("Edit details")).toBeEnabled();
  expect(getButton("Delete")).toBeEnabled();
  expect(await readStoredCaptures(device)).toMatchObject([{ lastVerify: "missing", sha256: capture.sha256 }]);
});

test("a file that was restored while the app was in the background comes back and matches", async () => {
  const { device, capture } = await setUpCaptures();
  const originalBytes = device.fileStore.getBytes(capture.fileUri);
  device.fileStore.deleteEntry(capture.fileUri);
  await renderCaptureDetail(device);
  await screen.findByText(MISSING_SENTENCE);

  await setAppState("background");
  device.fileStore.putFile(capture.fileUri, originalBytes);
  await setAppState("active");

  expect(await screen.findByText("Match")).toBeOnTheScreen();
  expect(screen.getByRole("image", { name: `Photo ${capture.fileName}` })).toBeOnTheScreen();
  expect(getButton("Share")).toBeEnabled();
});

test("a file that exists but cannot be read shows as missing", async () => {
  const { device } = await setUpCaptures();
  await renderCaptureDetail(device);
  jest.spyOn(device.fileStore, "readBytes").mockRejectedValue(new Error("EIO"));

  fireEvent(screen.getByRole("image", { name: /^Photo / }), "error");

  expect(await screen.findByText(MISSING_SENTENCE)).toBeOnTheScreen();
});

test("a file that no longer decodes shows as a mismatch, not as missing", async () => {
  const { device, capture } = await setUpCaptures([{ kind: "video" }]);
  device.fileStore.replaceBytes(capture.fileUri, Uint8Array.of(1, 2, 3));

  await renderCaptureDetail(device);

  expect(await screen.findByText("This video can’t be played")).toBeOnTheScreen();
  expect(screen.getByText("Mismatch")).toBeOnTheScreen();
});

test("opening a capture whose file is present does not hash it", async () => {
  const { device } = await setUpCaptures();
  const hashBytes = jest.spyOn(device.hasher, "hashBytes");

  await renderCaptureDetail(device);

  expect(await readStoredCaptures(device)).toMatchObject([{ lastVerify: null }]);
  expect(hashBytes).not.toHaveBeenCalled();
});
