import { readArchive } from "../support/archiveReader";
import { findHeading, renderExport } from "../support/exportActions";
import { setUpExportProject } from "../support/exportSetup";
import { computeSha256 } from "../support/sha256";
import { pressButton } from "../support/userActions";

test("the ZIP of a project with 5 captures holds 5 media files, captures.json and captures.csv", async () => {
  const { device, captures } = await setUpExportProject(5);
  const user = await renderExport(device, "ZIP");

  await pressButton(user, "Create ZIP");
  await findHeading("Your archive is ready");
  await pressButton(user, "Share");

  const [[sharedFile]] = device.shareSheet.shares;
  const { entryNames, contents, json } = await readArchive(sharedFile.bytes);
  const mediaNames = [1, 2, 3, 4, 5].map((seq) => `media/20270108_Kitchen-Remodel_${seq}.jpg`);
  const entryHashes = mediaNames.map((name) => computeSha256(contents[name]));
  expect(sharedFile).toMatchObject({ name: "Kitchen-Remodel_20270108.zip", mimeType: "application/zip" });
  expect(entryNames).toEqual([...mediaNames, "captures.json", "captures.csv"]);
  expect(entryHashes).toEqual(json.captures.map(({ sha256 }) => sha256));
  expect(entryHashes).toEqual(captures.map(({ sha256 }) => sha256));
});
