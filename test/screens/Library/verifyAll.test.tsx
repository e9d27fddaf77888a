import { act, screen, within } from "@testing-library/react-native";

import { createDeferred } from "../../support/deferred";
import { chooseMenuItem, getCaptureRows, renderLibrary } from "../../support/libraryActions";
import { pressBack } from "../../support/systemEvents";
import { createTestDevice, type TestDevice } from "../../support/testDevice";
import { addCapture, launchStore } from "../../support/testStore";

/** `captures` is in the Library's order, newest first. */
async function setUpLibrary() {
  const device = createTestDevice();
  const store = await launchStore(device);
  const captures = [];
  for (const minute of [4, 3, 2, 1]) {
    captures.push(await addCapture(store, device, { takenAt: `2027-01-08T09:0${minute}:00.000-08:00` }));
  }
  const user = await renderLibrary(device);
  const pressButton = async (name: string) => user.press(await screen.findByRole("button", { name }));
  return { device, captures, pressButton, verifyAll: () => chooseMenuItem(user, "Verify all") };
}

async function setUpLibraryWithProblems() {
  const library = await setUpLibrary();
  library.device.fileStore.replaceBytes(library.captures[0].fileUri, Uint8Array.of(1, 2, 3));
  library.device.fileStore.deleteEntry(library.captures[2].fileUri);
  return library;
}

function pauseSecondHash(device: TestDevice) {
  const pause = createDeferred();
  const { hashBytes } = device.hasher;
  const hashSpy = jest.spyOn(device.hasher, "hashBytes").mockImplementation(async (bytes) => {
    if (hashSpy.mock.calls.length === 2) await pause.promise;
    return hashBytes(bytes);
  });
  return { hashSpy, resume: () => act(async () => pause.resolve()) };
}

test("reports that every file matches, with the disclaimer and nothing to show", async () => {
  const { verifyAll } = await setUpLibrary();

  await verifyAll();

  expect(await screen.findByRole("heading", { name: "All 4 match" })).toBeOnTheScreen();
  expect(
    screen.getByText(/not legal proof, certification or a guarantee against alteration/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Show/ })).not.toBeOnTheScreen();
});

test("counts matches, mismatches and missing files", async () => {
  const { verifyAll } = await setUpLibraryWithProblems();

  await verifyAll();

  expect(await screen.findByRole("heading", { name: "2 of 4 need a look" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Match: 2")).toBeOnTheScreen();
  expect(screen.getByLabelText("Mismatch: 1")).toBeOnTheScreen();
  expect(screen.getByLabelText("File missing: 1")).toBeOnTheScreen();
});

test("Show these lists only the problems, each with its mark", async () => {
  const { pressButton, verifyAll } = await setUpLibraryWithProblems();
  await verifyAll();

  await pressButton("Show these 2");

  const rows = getCaptureRows();
  expect(rows).toHaveLength(2);
  expect(within(rows[0]).getByText("Mismatch")).toBeOnTheScreen();
  expect(within(rows[1]).getByText("File missing")).toBeOnTheScreen();
});

test("removing the chip lists every capture again", async () => {
  const { pressButton, verifyAll } = await setUpLibraryWithProblems();
  await verifyAll();
  await pressButton("Show these 2");

  await pressButton("Remove Needs a look");

  expect(getCaptureRows()).toHaveLength(4);
});

test("Back removes the chip before it leaves the Library", async () => {
  const { pressButton, verifyAll } = await setUpLibraryWithProblems();
  await verifyAll();
  await pressButton("Show these 2");

  await pressBack();

  expect(getCaptureRows()).toHaveLength(4);
});

test("progress counts the files that have been hashed", async () => {
  const { device, verifyAll } = await setUpLibrary();
  pauseSecondHash(device);

  await verifyAll();

  expect(await screen.findByText("1 of 4")).toBeOnTheScreen();
  expect(screen.getByText("25%")).toBeOnTheScreen();
});

test("Cancel stops after the current file", async () => {
  const { device, pressButton, verifyAll } = await setUpLibrary();
  const { hashSpy, resume } = pauseSecondHash(device);
  await verifyAll();

  await pressButton("Cancel");
  await resume();

  expect(await screen.findByText("Stopped after 2 of 4 captures.")).toBeOnTheScreen();
  expect(hashSpy).toHaveBeenCalledTimes(2);
});

test("a cancelled check still reports the problems that it found", async () => {
  const { device, pressButton, verifyAll } = await setUpLibraryWithProblems();
  const { resume } = pauseSecondHash(device);
  await verifyAll();

  await pressButton("Cancel");
  await resume();

  expect(await screen.findByText("1 of 2 needs a look")).toBeOnTheScreen();
  expect(screen.getByText("Stopped with 2 captures not checked.")).toBeOnTheScreen();
});

test("the counts say when a fingerprint was recorded by recovery", async () => {
  const device = createTestDevice();
  await device.camera.writePhoto();
  const user = await renderLibrary(device);

  await screen.findByRole("button", { name: /^Photo/ });
  await chooseMenuItem(user, "Verify all");

  expect(
    await screen.findByText(/Includes 1 recovered capture.*fingerprint recorded later/),
  ).toBeOnTheScreen();
});
