import type { Page } from "@playwright/test";

import { openTimeline, selectNewestCaptures, waitForDialog } from "../e2e/support/browsingActions";
import { getButton } from "../e2e/support/captureDetailActions";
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
    name: "cover-discard",
    async steps(page) {
      await openCoverRow(page, /^Kitchen Remodel, /);
      await page.getByRole("textbox", { name: "Title" }).fill("Final inspection");
      await getButton(page, "Done").click();
      await page.getByRole("dialog").waitFor({ state: "detached" });
      await getButton(page, "Close").click();
      await waitForDialog(page, "Discard changes?");
    },
  },
  {
    name: "pair-left-out",
    async steps(page) {
      await openTimeline(page);
      await selectNewestCaptures(page, 2);
      await getButton(page, "Export").click();
      await page.getByText("1 pair is left out").scrollIntoViewIfNeeded();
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
