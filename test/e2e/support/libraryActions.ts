import type { Page } from "@playwright/test";

import { getButton } from "./captureDetailActions";

export async function openLibrary(page: Page) {
  await getButton(page, "Library").click();
  await page.getByRole("heading", { name: "Library" }).waitFor();
}

/** The mounted rows or tiles, during a selection or not. */
export function getCaptureItems(page: Page) {
  return page.getByLabel(/^(Photo|Video), \d/);
}

export async function pressCalendarDay(page: Page, daysAgo: number) {
  const dayId = await page.evaluate((dayCount) => {
    const date = new Date();
    date.setDate(date.getDate() - dayCount);
    return `${date.getFullYear()}-${date.getMonth()}-${date.getDate()}`;
  }, daysAgo);
  await page.getByTestId(`react-native-paper-dates-day-${dayId}`).click();
}
