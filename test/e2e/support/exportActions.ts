import type { Page } from "@playwright/test";

import { getButton } from "./captureDetailActions";

/** Goes from the camera to the sample project "Kitchen Remodel". */
export async function openKitchenProject(page: Page) {
  await getButton(page, "Projects").click();
  await page.getByRole("button", { name: /^Kitchen Remodel, / }).click();
}

/** Opens the Export screen from a project's screen. */
export async function openExport(page: Page, type: "PDF" | "ZIP") {
  await getButton(page, `Export ${type}`).click();
  await getButton(page, `Create ${type}`).waitFor();
}

export async function createExport(page: Page, type: "PDF" | "ZIP") {
  await openExport(page, type);
  await getButton(page, `Create ${type}`).click();
  await page.getByRole("heading", { name: /^Your (report|archive) is ready$/ }).waitFor({ timeout: 120_000 });
}
