import { readFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { computeSha256 } from "../support/sha256";
import { getButton, openCaptureDetail, verifyCapture } from "./support/captureDetailActions";
import { deleteOriginal, readDownload, replaceFileBytes, setCameraPhoto } from "./support/previewActions";
import { expect, openPreview, relaunchApp, test } from "./support/previewTest";

const NEW_PHOTO_NAME = /^Photo, /;
const CAMERA_PHOTO = readFileSync(path.resolve(__dirname, "../../dev/assets/roof-framing.jpg"));

async function capturePhoto(page: Page) {
  await getButton(page, "Take photo").click();
  await getButton(page, "Skip").click();
}

test("opens with sample data whose originals match their hashes", async ({ page }) => {
  await openPreview(page);

  await openCaptureDetail(page);
  await verifyCapture(page, "Match");

  await expect(page.getByText("of 19 · Kitchen Remodel")).toBeVisible();
});

test("keeps a new photo across a reload, and does not seed again", async ({ page }) => {
  await openPreview(page);
  await capturePhoto(page);

  await relaunchApp(page);

  await openCaptureDetail(page, NEW_PHOTO_NAME);
  await verifyCapture(page, "Match");
  await expect(page.getByText("1 of 20 · Kitchen Remodel")).toBeVisible();
});

test("keeps the data of each scenario apart", async ({ page }) => {
  await openPreview(page);

  await openPreview(page, "empty");
  await getButton(page, "Library").click();

  await expect(page.getByText("No captures yet")).toBeVisible();
});

test("shares the bytes given to setCameraPhoto as the original", async ({ page }) => {
  await openPreview(page);
  await setCameraPhoto(page, CAMERA_PHOTO);
  await capturePhoto(page);
  const fileName = await openCaptureDetail(page, NEW_PHOTO_NAME);
  await getButton(page, "Share").click();
  await page.getByRole("radio", { name: "Original" }).click();

  const download = await readDownload(page, () =>
    page.getByRole("dialog").getByRole("button", { name: "Share" }).click(),
  );

  expect(download.fileName).toBe(fileName);
  expect(computeSha256(download.bytes)).toBe(computeSha256(CAMERA_PHOTO));
});

test("replaceFileBytes causes a mismatch", async ({ page }) => {
  await openPreview(page);

  await replaceFileBytes(page, await openCaptureDetail(page));

  await verifyCapture(page, "Mismatch");
  await expect(page.getByText("Match", { exact: true })).toBeHidden();
});

test("deleteOriginal removes the file, also after a reload", async ({ page }) => {
  await openPreview(page);

  await deleteOriginal(page, await openCaptureDetail(page));
  await relaunchApp(page);

  await openCaptureDetail(page);
  await verifyCapture(page, "File missing");
  await expect(getButton(page, "Share")).toBeDisabled();
});

test("a hook rejects a file name that no capture has", async ({ page }) => {
  await openPreview(page, "empty");

  await expect(deleteOriginal(page, "unknown.jpg")).rejects.toThrow(
    'No capture has the file name "unknown.jpg"',
  );
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test("the controls change an original of the app in the phone frame", async ({ page }) => {
    await openPreview(page);
    const phone = page.frameLocator("iframe");
    await phone.getByRole("button", { name: "Library" }).click();
    await phone.getByRole("button", { name: NEW_PHOTO_NAME }).first().click();

    await page.getByLabel("File name").fill(await phone.getByText(/^[\w-]+\.jpg$/).innerText());
    await getButton(page, "Replace its bytes").click();
    await phone.getByRole("button", { name: "Verify", exact: true }).click();

    await expect(phone.getByText("Mismatch", { exact: true }).last()).toBeVisible();
  });

  test("a checkbox switches the scenario", async ({ page }) => {
    await openPreview(page, "empty");

    await page.getByLabel("Camera denied").click();

    await expect(page.frameLocator("iframe").getByText("Camera access is off")).toBeVisible();
  });
});
