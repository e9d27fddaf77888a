import type { Page } from "@playwright/test";

import {
  getTodaysFileName,
  openTimeline,
  selectNewestCaptures,
  waitForDialog,
} from "../e2e/support/browsingActions";
import { getButton, openCaptureDetail, SAMPLE_VIDEO_NAME } from "../e2e/support/captureDetailActions";
import { deleteOriginal, replaceFileBytes } from "../e2e/support/previewActions";
import type { ScreenState } from "./harness/screenStates";

async function openSheet(page: Page, action: "Share" | "Save") {
  await getButton(page, action).click();
  await page.getByRole("heading", { name: `${action} 1` }).waitFor();
}

async function openSheetForSelection(page: Page) {
  await openTimeline(page);
  await selectNewestCaptures(page, 3);
  await getButton(page, "Share").click();
  await waitForDialog(page, "Share 2 photos and 1 video");
}

async function shareUntilDialog(page: Page, dialogName: string) {
  await page.getByRole("dialog").getByRole("button", { name: "Share" }).click();
  await waitForDialog(page, dialogName);
}

export const screenStates: ScreenState[] = [
  {
    name: "stamped",
    async steps(page) {
      await openCaptureDetail(page);
      await openSheet(page, "Share");
    },
  },
  {
    name: "save-original",
    async steps(page) {
      await openCaptureDetail(page);
      await openSheet(page, "Save");
      // `click` would scroll the page to reach a sheet that is still sliding in.
      await page.getByRole("radio", { name: "Original" }).dispatchEvent("click");
      await page.getByRole("radio", { name: "Original", checked: true }).waitFor();
    },
  },
  {
    name: "video",
    async steps(page) {
      await openCaptureDetail(page, SAMPLE_VIDEO_NAME);
      await openSheet(page, "Share");
    },
  },
  {
    name: "mismatch",
    async steps(page) {
      await replaceFileBytes(page, await openCaptureDetail(page));
      await openSheet(page, "Share");
      await shareUntilDialog(page, "1 file has changed");
    },
  },
  {
    name: "missing",
    async steps(page) {
      await deleteOriginal(page, await openCaptureDetail(page));
      await openSheet(page, "Share");
      await shareUntilDialog(page, "Nothing to share");
    },
  },
  {
    name: "save-failed",
    scenario: "save-failed",
    async steps(page) {
      await openCaptureDetail(page);
      await openSheet(page, "Save");
      await getButton(page, "Save to device").click();
      await waitForDialog(page, "Couldn’t save 1 photo");
    },
  },
  { name: "selection", steps: openSheetForSelection },
  {
    name: "left-out",
    async steps(page) {
      await deleteOriginal(page, await getTodaysFileName(page, 2));
      await openSheetForSelection(page);
      await shareUntilDialog(page, "1 file left out");
    },
  },
];
