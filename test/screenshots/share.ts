import type { Page } from "@playwright/test";

import { getButton, openCaptureDetail, SAMPLE_VIDEO_NAME } from "../e2e/support/captureDetailActions";
import { deleteOriginal, replaceFileBytes } from "../e2e/support/previewActions";
import type { ScreenState } from "./harness/screenStates";

async function openSheet(page: Page, action: "Share" | "Save") {
  await getButton(page, action).click();
  await page.getByRole("heading", { name: `${action} 1` }).waitFor();
}

async function shareUntilDialog(page: Page, dialogName: string) {
  await openSheet(page, "Share");
  await page.getByRole("dialog").getByRole("button", { name: "Share" }).click();
  await page.getByRole("dialog", { name: dialogName }).waitFor();
}

export const screenStates: ScreenState[] = [
  {
    name: "stamped",
    steps: async (page) => {
      await openCaptureDetail(page);
      await openSheet(page, "Share");
    },
  },
  {
    name: "save-original",
    steps: async (page) => {
      await openCaptureDetail(page);
      await openSheet(page, "Save");
      // `click` would scroll the page to reach a sheet that is still sliding in.
      await page.getByRole("radio", { name: "Original" }).dispatchEvent("click");
      await page.getByRole("radio", { name: "Original", checked: true }).waitFor();
    },
  },
  {
    name: "video",
    steps: async (page) => {
      await openCaptureDetail(page, SAMPLE_VIDEO_NAME);
      await openSheet(page, "Share");
    },
  },
  {
    name: "mismatch",
    steps: async (page) => {
      await replaceFileBytes(page, await openCaptureDetail(page));
      await shareUntilDialog(page, "1 file has changed");
    },
  },
  {
    name: "missing",
    steps: async (page) => {
      await deleteOriginal(page, await openCaptureDetail(page));
      await shareUntilDialog(page, "Nothing to share");
    },
  },
];
