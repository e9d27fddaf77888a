import type { Page } from "@playwright/test";

import { getButton } from "./captureDetailActions";
import { getCaptureItems, openLibrary } from "./libraryActions";
import { deleteOriginal, replaceFileBytes } from "./previewActions";
import { expect } from "./previewTest";

export async function waitForThumbnails(page: Page) {
  await expect(page.getByTestId("thumbnail-loading")).toHaveCount(0);
}

export async function chooseMenuItem(page: Page, name: string) {
  await getButton(page, "More options").click();
  await page.getByRole("menuitem", { name }).click();
}

export async function waitForDialog(page: Page, name: string | RegExp) {
  await page.getByRole("dialog", { name }).waitFor();
}

/** Goes from the camera to the Library's sample captures. */
export async function openTimeline(page: Page) {
  await openLibrary(page);
  await page.getByRole("heading", { name: "Today" }).waitFor();
  await waitForThumbnails(page);
}

export async function selectNewestCaptures(page: Page, captureCount: number) {
  await chooseMenuItem(page, "Select");
  for (let index = 0; index < captureCount; index += 1) await getCaptureItems(page).nth(index).click();
  await page.getByRole("heading", { name: `${captureCount} selected` }).waitFor();
}

/** Returns the file name of the sample kitchen's photo of today with `seq`. */
export async function getTodaysFileName(page: Page, seq: number) {
  const today = await page.evaluate(() => new Date().toLocaleDateString("sv").replaceAll("-", ""));
  return `${today}_Kitchen-Remodel_${seq}.jpg`;
}

/** Makes the newest sample photo a mismatch, and deletes the original of the one before it. */
export async function corruptNewestPhotos(page: Page) {
  await replaceFileBytes(page, await getTodaysFileName(page, 3));
  await deleteOriginal(page, await getTodaysFileName(page, 2));
}
