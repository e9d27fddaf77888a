import type { Page } from "@playwright/test";

import { openExport, openKitchenProject } from "../e2e/support/exportActions";
import type { ScreenState } from "./harness/screenStates";

async function openCoverRow(page: Page, name: RegExp) {
  await openKitchenProject(page);
  await openExport(page, "PDF");
  await page.getByRole("button", { name }).click();
}

export const screenStates: ScreenState[] = [
  {
    name: "cover-details",
    async steps(page) {
      await openCoverRow(page, /^Kitchen Remodel, /);
      await page.getByRole("textbox", { name: "Prepared by" }).waitFor();
    },
  },
  {
    name: "cover-photo",
    async steps(page) {
      await openCoverRow(page, /^Cover photo, /);
      await page.getByRole("heading", { name: "Cover photo" }).waitFor();
    },
  },
];
