import { screen, waitFor } from "@testing-library/react-native";

import { findHeading, renderExport } from "../../support/exportActions";
import { listExportUris, setUpExportProject } from "../../support/exportSetup";
import { pressButton } from "../../support/userActions";

const ARCHIVE_NAME = "Kitchen-Remodel_20270108.zip";
const RECENT_ROW_NAME = /^Kitchen-Remodel_20270108.zip, Today, 4:10 PM/;

async function renderArchiveResult() {
  const { device } = await setUpExportProject(1);
  const user = await renderExport(device, "ZIP");
  await pressButton(user, "Create ZIP");
  await findHeading("Your archive is ready");
  return { device, user };
}

async function renderWithRecentExport() {
  const { device, exportZip } = await setUpExportProject(1);
  await exportZip();
  return { device, user: await renderExport(device, "ZIP") };
}

test("Save to folder says under which name the file was saved", async () => {
  const { device, user } = await renderArchiveResult();
  device.directoryPicker.files.set(ARCHIVE_NAME, Uint8Array.of(1));

  await pressButton(user, "Save to folder");

  expect(await screen.findByText("Saved Kitchen-Remodel_20270108_2.zip to the folder.")).toBeOnTheScreen();
});

test("a refused write offers the share sheet", async () => {
  const { device, user } = await renderArchiveResult();
  device.directoryPicker.outcome = "refuseWrite";

  await pressButton(user, "Save to folder");
  await findHeading("Couldn’t save to that folder");
  await pressButton(user, "Share instead");

  expect(device.shareSheet.shares).toMatchObject([[{ name: ARCHIVE_NAME }]]);
});

test("Preview opens the report", async () => {
  const { device } = await setUpExportProject(1);
  const user = await renderExport(device, "PDF");
  await pressButton(user, "Create PDF");
  await findHeading("Your report is ready");

  await pressButton(user, "Preview");

  expect(device.printer.previewedUris).toEqual([expect.stringMatching(/Kitchen-Remodel_20270108\.pdf$/)]);
});

test("an export of an earlier launch can be shared again", async () => {
  const { device, user } = await renderWithRecentExport();

  await pressButton(user, RECENT_ROW_NAME);
  await pressButton(user, /^Share$/);

  expect(device.shareSheet.shares).toMatchObject([[{ name: ARCHIVE_NAME, mimeType: "application/zip" }]]);
});

test("an export whose file is gone is not offered", async () => {
  const { device, exportZip } = await setUpExportProject(1);
  await exportZip();
  device.fileStore.deleteEntry((await exportZip()).files[0].uri);

  await renderExport(device, "ZIP");

  expect(await screen.findAllByRole("button", { name: RECENT_ROW_NAME })).toHaveLength(1);
});

test("deleting a recent export removes its file", async () => {
  const { device, user } = await renderWithRecentExport();

  await pressButton(user, RECENT_ROW_NAME);
  await pressButton(user, /^Delete export$/);
  await pressButton(user, "Delete");

  await waitFor(() => expect(screen.queryByText("Recent exports")).toBeNull());
  expect(listExportUris(device)).toEqual([]);
});
