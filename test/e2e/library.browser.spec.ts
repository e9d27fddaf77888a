import type { Page } from "@playwright/test";

import { getButton } from "./support/captureDetailActions";
import { getCaptureItems, openLibrary, pressCalendarDay } from "./support/libraryActions";
import { expect, openPreview, test } from "./support/previewTest";

const MAX_MOUNTED_ITEM_COUNT = 90;

async function scrollToEarlierYear(page: Page) {
  const previousYear = await page.evaluate(() => new Date().getFullYear() - 1);
  await page.getByRole("heading", { name: "Today" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByRole("heading", { name: `, ${previousYear}` }).first()).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
}

test("12,000 captures open and scroll in both layouts with a bounded number mounted", async ({ page }) => {
  await openPreview(page, "large-library");
  await openLibrary(page);

  for (const layoutButtonName of ["Show as grid", "Show as timeline"]) {
    await getButton(page, layoutButtonName).click();
    await scrollToEarlierYear(page);
    expect(await getCaptureItems(page).count()).toBeGreaterThan(0);
    expect(await getCaptureItems(page).count()).toBeLessThan(MAX_MOUNTED_ITEM_COUNT);
  }

  await getButton(page, "Select").click();
  await getButton(page, "Select all").click();
  await expect(page.getByRole("heading", { name: "12,000 selected" })).toBeVisible();
});

test("one day chosen on the calendar lists that day's captures", async ({ page }) => {
  await openPreview(page);
  await openLibrary(page);
  await getButton(page, "Dates").click();
  await getButton(page, "Choose on a calendar").click();

  await pressCalendarDay(page, 0);
  await getButton(page, "Show captures").click();

  await expect(getButton(page, "Remove Today")).toBeVisible();
  await expect(getCaptureItems(page)).toHaveCount(5);
});
