import { getButton } from "../e2e/support/captureDetailActions";
import { createExport, openKitchenProject } from "../e2e/support/exportActions";
import { readPdf } from "../e2e/support/pdf";
import { deleteOriginal, readDownload } from "../e2e/support/previewActions";
import { expect, openPreview, test } from "../e2e/support/previewTest";

test("a report of 3 photos, one with its file removed, has 2 photos and lists the skipped one", async ({
  page,
}) => {
  test.slow();
  await openPreview(page, "empty");
  await getButton(page, "Projects").click();
  await getButton(page, "New project").first().click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Kitchen Remodel");
  await getButton(page, "Save project").click();
  await getButton(page, "Take photos").click();
  for (let index = 0; index < 3; index += 1) {
    await getButton(page, "Take photo").click();
    await getButton(page, "Skip").click();
    await expect(getButton(page, "Skip")).toBeHidden();
  }
  const today = await page.evaluate(() => new Date().toLocaleDateString("sv").replaceAll("-", ""));
  const skippedName = `${today}_Kitchen-Remodel_2.jpg`;
  await deleteOriginal(page, skippedName);

  await openKitchenProject(page);
  await createExport(page, "PDF");
  const { fileName, bytes } = await readDownload(page, () => getButton(page, "Share").click());

  await expect(page.getByRole("group", { name: "Included: 2" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Skipped: file missing: 1" })).toBeVisible();
  await expect(page.getByText(skippedName)).toBeVisible();
  expect(fileName).toBe(`Kitchen-Remodel_${today}.pdf`);
  const [coverPage, photoPage, hashPage, ...otherPages] = await readPdf(bytes);
  expect(coverPage.text).toContain("2 photos");
  expect(photoPage.images).toHaveLength(2);
  expect(photoPage.text).not.toContain(skippedName);
  expect(hashPage.text).toMatch(new RegExp(`${skippedName} [0-9a-f]{64} Skipped: file missing`));
  expect(otherPages).toEqual([]);
});
