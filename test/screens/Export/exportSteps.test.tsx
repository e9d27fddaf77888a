import { act, screen, waitFor } from "@testing-library/react-native";

import { capturesAdded } from "../../../store/capturesSlice";
import { buildCapture, buildFix } from "../../support/builders";
import { DISCLAIMER_PATTERN } from "../../support/captureDetailActions";
import { createDeferred } from "../../support/deferred";
import { findHeading, renderExport } from "../../support/exportActions";
import { listExportUris, reportOriginalSize, setUpExportProject } from "../../support/exportSetup";
import { flushPromises } from "../../support/flushPromises";
import { addCapture, launchStore } from "../../support/testStore";
import { getButton, pressButton } from "../../support/userActions";

/** Starts the ZIP of two photos, and keeps the second photo's hash pending. */
async function startPendingExport() {
  const { device } = await setUpExportProject(2);
  const user = await renderExport(device, "ZIP");
  const { hashBytes } = device.hasher;
  const gate = createDeferred();
  jest
    .spyOn(device.hasher, "hashBytes")
    .mockImplementationOnce(hashBytes)
    .mockImplementationOnce((bytes) => gate.promise.then(() => hashBytes(bytes)));
  await pressButton(user, "Create ZIP");
  await screen.findByText("1 of 2");
  return { device, user, resumeExport: gate.resolve };
}

async function renderReportOptions(photoCount: number) {
  const { device, store, project } = await setUpExportProject(0);
  const photos = Array.from({ length: photoCount }, (_, seq) => buildCapture({ projectId: project.id, seq }));
  store.dispatch(
    capturesAdded([...photos, buildCapture({ projectId: project.id, kind: "video", seq: 999 })]),
  );
  return renderExport(device, "PDF");
}

test("shows the percentage of the files that are done", async () => {
  await startPendingExport();

  expect(screen.getByText("50%")).toBeOnTheScreen();
});

test("keeps the screen on until the export ends", async () => {
  const { device, resumeExport } = await startPendingExport();
  expect(device.keepAwake.isActive()).toBe(true);

  resumeExport();

  await findHeading("Your archive is ready");
  expect(device.keepAwake.isActive()).toBe(false);
});

test("Cancel leaves no file", async () => {
  const { device, user } = await startPendingExport();

  await pressButton(user, "Cancel");

  await findHeading("Export canceled");
  expect(listExportUris(device)).toEqual([]);
});

test("a cancelled export can start again", async () => {
  const { user } = await startPendingExport();
  await pressButton(user, "Cancel");

  await pressButton(user, "Start again");

  expect(await findHeading("Your archive is ready")).toBeOnTheScreen();
});

test("leaving asks first, and then cancels the job", async () => {
  const { device, user } = await startPendingExport();

  await pressButton(user, "Close");
  await pressButton(user, "Stop and leave");

  await waitFor(() => expect(screen.queryByText("Creating your archive")).toBeNull());
  await act(flushPromises);
  expect((await launchStore(device)).getState().exportJobs).toMatchObject([{ status: "cancelled" }]);
  expect(device.keepAwake.isActive()).toBe(false);
});

test("the summary names the skipped and the mismatched files, with the disclaimer", async () => {
  const { device, captures } = await setUpExportProject(3);
  device.fileStore.deleteEntry(captures[0].fileUri);
  device.fileStore.replaceBytes(captures[1].fileUri, Uint8Array.of(1, 2, 3));
  const user = await renderExport(device, "ZIP");

  await pressButton(user, "Create ZIP");

  await findHeading("Your archive is ready");
  for (const label of ["Included: 2", "Of these, marked as mismatch: 1", "Skipped: file missing: 1"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText(captures[0].fileName)).toBeOnTheScreen();
  expect(screen.getByText(captures[1].fileName)).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
});

test("with every file missing, lists them and offers nothing to share", async () => {
  const { device, captures } = await setUpExportProject(1);
  device.fileStore.deleteEntry(captures[0].fileUri);
  const user = await renderExport(device, "ZIP");

  await pressButton(user, "Create ZIP");

  await findHeading("No files to export");
  expect(screen.getByText(captures[0].fileName)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
});

test("says how much storage a report needs", async () => {
  const { device } = await setUpExportProject(1);
  const user = await renderExport(device, "PDF");
  device.fileStore.setFreeSpaceBytes(2_000_000);

  await pressButton(user, "Create PDF");

  await findHeading("Not enough storage");
  expect(screen.getByText(/needs about \d+ MB, and your phone has 2.0 MB left/)).toBeOnTheScreen();
  expect(device.printer.jobs).toEqual([]);
});

test("a failed export succeeds on Retry", async () => {
  const { device } = await setUpExportProject(1);
  const user = await renderExport(device, "ZIP");
  jest.spyOn(device.fileStore, "openWriter").mockImplementationOnce(() => {
    throw new Error("EIO");
  });
  await pressButton(user, "Create ZIP");
  await findHeading("Couldn’t create the archive");

  await pressButton(user, "Retry");

  expect(await findHeading("Your archive is ready")).toBeOnTheScreen();
});

test("an archive of several parts does not start until the user agrees", async () => {
  const { device } = await setUpExportProject(3);
  const user = await renderExport(device, "ZIP");
  reportOriginalSize(device, 1.5e9);

  await pressButton(user, "Create ZIP");
  await findHeading("This archive needs 2 parts");
  expect(screen.getByText(/about 4.5 GB/)).toBeOnTheScreen();
  await pressButton(user, "Cancel");

  expect(getButton("Create ZIP")).toBeOnTheScreen();
  expect((await launchStore(device)).getState().exportJobs).toEqual([]);
});

test("Retry asks about the parts before it starts", async () => {
  const { device } = await setUpExportProject(3);
  const user = await renderExport(device, "ZIP");
  device.fileStore.setFreeSpaceBytes(1000);
  await pressButton(user, "Create ZIP");
  await findHeading("Not enough storage");
  reportOriginalSize(device, 1.5e9);

  await pressButton(user, "Retry");

  expect(await findHeading("This archive needs 2 parts")).toBeOnTheScreen();
});

test("the archive's options say that it lists locations, whatever the stamp shows", async () => {
  const { device, store, project } = await setUpExportProject(0);
  await addCapture(store, device, { projectId: project.id, location: buildFix() });

  await renderExport(device, "ZIP");

  expect(screen.getByText(/^The archive lists where each capture was taken/)).toBeOnTheScreen();
});

test("Change narrows the export to the chosen captures", async () => {
  const { device } = await setUpExportProject(3);
  const user = await renderExport(device, "ZIP");

  await pressButton(user, "3 selected · Change");
  await user.press(await screen.findByRole("checkbox", { name: /^Photo, 4:09 PM/ }));
  await pressButton(user, "Done");
  await pressButton(user, "Create ZIP");

  expect(await screen.findByLabelText("Included: 2")).toBeOnTheScreen();
});

test("200 photos and a video fit in a report", async () => {
  await renderReportOptions(200);

  expect(screen.queryByText(/A report holds up to 200 photos/)).toBeNull();
});

test("with 201 photos the report does not start, and the user chooses what to keep", async () => {
  const user = await renderReportOptions(201);
  expect(screen.getByText("A report holds up to 200 photos, and you selected 201.")).toBeOnTheScreen();

  await pressButton(user, "Create PDF");
  await findHeading("Too many photos for one report");
  await pressButton(user, "Keep the newest 200");

  expect(getButton("201 selected · Change")).toBeOnTheScreen();
  expect(screen.queryByText(/A report holds up to 200 photos/)).toBeNull();
});
