import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  DISCLAIMER_PATTERN,
  formatHashGroups,
  renderCaptureDetail,
  setUpCaptures,
} from "../../support/captureDetailActions";
import { createDeferred } from "../../support/deferred";
import { flushPromises } from "../../support/flushPromises";
import { computeSha256 } from "../../support/sha256";
import { createTestDevice, type TestDevice } from "../../support/testDevice";
import { launchStore } from "../../support/testStore";
import { getButton, pressButton } from "../../support/userActions";

const OTHER_BYTES = Uint8Array.of(1, 2, 3);
const RECOVERED_LABEL = "Time estimated, fingerprint recorded later";
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

const RESULT_CASES = [
  { title: "Match", sentence: /is the same as when/, haptic: "success", changeFile: () => undefined },
  {
    title: "Mismatch",
    sentence: /is not the same as when/,
    haptic: "error",
    changeFile: (device: TestDevice, fileUri: string) => device.fileStore.replaceBytes(fileUri, OTHER_BYTES),
  },
  {
    title: "File missing",
    sentence: /can’t be read/,
    haptic: "warning",
    changeFile: (device: TestDevice) =>
      jest.spyOn(device.fileStore, "readBytes").mockRejectedValue(new Error("EIO")),
  },
];

/** Keeps the next hash pending until the returned function is called. */
function pauseHashing(device: TestDevice) {
  const { promise, resolve } = createDeferred();
  jest
    .spyOn(device.hasher, "hashBytes")
    .mockImplementationOnce((bytes) => promise.then(() => computeSha256(bytes)));
  return resolve;
}

beforeEach(() => announce.mockClear());

test("before any check, shows the whole hash, when it was recorded, its scope and the disclaimer", async () => {
  const { device, capture } = await setUpCaptures();
  const sha256 = computeSha256(device.fileStore.getBytes(capture.fileUri));

  await renderCaptureDetail(device);

  expect(screen.getByText("Not checked yet")).toBeOnTheScreen();
  expect(screen.getByText(formatHashGroups(sha256))).toBeOnTheScreen();
  expect(screen.getAllByText("Jan 8, 2027, 4:09:07 PM UTC−08:00")).toHaveLength(2);
  expect(screen.getByText(/covers the file only/)).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
  expect(announce).toHaveBeenLastCalledWith(expect.stringContaining("not checked yet"));
});

test("while checking, says so, disables Verify and keeps the disclaimer", async () => {
  const { device } = await setUpCaptures();
  const user = await renderCaptureDetail(device);
  pauseHashing(device);

  await pressButton(user, "Verify");

  expect(screen.getByText("Checking…")).toBeOnTheScreen();
  expect(getButton("Verify")).toBeDisabled();
  expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
  expect(announce).toHaveBeenLastCalledWith(expect.stringContaining("Checking"));
});

describe.each(RESULT_CASES)("the result $title", ({ title, sentence, haptic, changeFile }) => {
  test("is shown with its time and the disclaimer, announced, and given a haptic", async () => {
    const { device, capture } = await setUpCaptures();
    const user = await renderCaptureDetail(device);
    changeFile(device, capture.fileUri);

    await pressButton(user, "Verify");

    expect(await screen.findByText(sentence)).toBeOnTheScreen();
    expect(screen.getAllByText(title)).not.toHaveLength(0);
    expect(screen.getByText("Checked today, 4:10 PM")).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
    expect(device.haptics.effects).toEqual([haptic]);
    await waitFor(() => expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(sentence)));
  });

  test("survives a relaunch", async () => {
    const { device, capture } = await setUpCaptures();
    const user = await renderCaptureDetail(device);
    changeFile(device, capture.fileUri);
    await pressButton(user, "Verify");
    await screen.findByText(sentence);

    screen.unmount();
    await renderCaptureDetail(device);

    expect(screen.getByText(sentence)).toBeOnTheScreen();
    expect(screen.getByText("Checked today, 4:10 PM")).toBeOnTheScreen();
  });

  test("of a recovered capture carries the label", async () => {
    const device = createTestDevice();
    await launchStore(device);
    await device.camera.writePhoto();
    device.clock.advanceBy(60_000);
    const [capture] = Object.values((await launchStore(device)).getState().captures.entities);
    const user = await renderCaptureDetail(device);
    changeFile(device, capture.fileUri);

    await pressButton(user, "Verify");

    await screen.findByText(sentence);
    // Beside the time in the summary and in the details, and beside the result.
    expect(screen.getAllByText(new RegExp(RECOVERED_LABEL))).toHaveLength(3);
    await waitFor(() => expect(announce).toHaveBeenLastCalledWith(expect.stringContaining(RECOVERED_LABEL)));
  });
});

test("a mismatch shows the file's current hash beside the recorded one", async () => {
  const { device, capture } = await setUpCaptures();
  device.fileStore.replaceBytes(capture.fileUri, OTHER_BYTES);
  const user = await renderCaptureDetail(device);

  await pressButton(user, "Verify");

  expect(await screen.findByText(formatHashGroups(computeSha256(OTHER_BYTES)))).toBeOnTheScreen();
  expect(screen.getByText(formatHashGroups(capture.sha256))).toBeOnTheScreen();
});

test("a file whose bytes are restored matches again", async () => {
  const { device, capture } = await setUpCaptures();
  const originalBytes = device.fileStore.getBytes(capture.fileUri);
  device.fileStore.replaceBytes(capture.fileUri, OTHER_BYTES);
  const user = await renderCaptureDetail(device);
  await pressButton(user, "Verify");
  await screen.findByText("Mismatch");

  device.fileStore.replaceBytes(capture.fileUri, originalBytes);
  await pressButton(user, "Verify");

  expect(await screen.findByText("Match")).toBeOnTheScreen();
  expect(screen.queryByText("Fingerprint now")).not.toBeOnTheScreen();
});

test("a check that ends after a move to the next capture is stored on the first one only", async () => {
  const { device } = await setUpCaptures([{}, {}]);
  const user = await renderCaptureDetail(device);
  const resumeHashing = pauseHashing(device);
  await pressButton(user, "Verify");

  await pressButton(user, "Next capture");
  resumeHashing();
  await act(flushPromises);

  expect(screen.getByText("Not checked yet")).toBeOnTheScreen();
  expect(device.haptics.effects).toEqual([]);
  await pressButton(user, "Previous capture");
  expect(screen.getByText("Match")).toBeOnTheScreen();
});

test("Verify is also in the menu", async () => {
  const { device } = await setUpCaptures();
  const user = await renderCaptureDetail(device);

  await pressButton(user, "More options");
  await user.press(await screen.findByRole("menuitem", { name: "Verify" }));

  expect(await screen.findByText("Match")).toBeOnTheScreen();
});

test("Copy puts the 64 characters on the clipboard, without spaces", async () => {
  const { device, capture } = await setUpCaptures();
  const user = await renderCaptureDetail(device);

  await pressButton(user, "Copy fingerprint");

  expect(await screen.findByText("Fingerprint copied")).toBeOnTheScreen();
  expect(device.clipboard.text).toBe(computeSha256(device.fileStore.getBytes(capture.fileUri)));
});

test("a failed Copy says so", async () => {
  const { device } = await setUpCaptures();
  jest.spyOn(device.clipboard, "copyText").mockRejectedValue(new Error("Clipboard unavailable"));
  const user = await renderCaptureDetail(device);

  await pressButton(user, "Copy fingerprint");

  expect(await screen.findByText("Couldn’t copy. Try again.")).toBeOnTheScreen();
});

test("the explanation gives the limits and the commands for this file", async () => {
  const { device } = await setUpCaptures();
  const user = await renderCaptureDetail(device);

  await pressButton(user, "What does this mean?");

  expect(await screen.findByRole("heading", { name: "What it can’t show" })).toBeOnTheScreen();
  expect(screen.getByText("sha256sum 20270108_No-project_1.jpg")).toBeOnTheScreen();
  expect(screen.getByText("Get-FileHash 20270108_No-project_1.jpg")).toBeOnTheScreen();
});

test("Copy steps gives a recipient the command, the recorded hash and the disclaimer", async () => {
  const { device, capture } = await setUpCaptures();
  const user = await renderCaptureDetail(device);
  await pressButton(user, "What does this mean?");

  await pressButton(user, "Copy steps");

  expect(device.clipboard.text).toContain("sha256sum 20270108_No-project_1.jpg");
  expect(device.clipboard.text).toContain(capture.sha256);
  expect(device.clipboard.text).toMatch(DISCLAIMER_PATTERN);
});
