import type { Page } from "@playwright/test";

import { getButton } from "../e2e/support/captureDetailActions";
import { createExport, openExport, openKitchenProject } from "../e2e/support/exportActions";
import { deleteOriginal, replaceFileBytes } from "../e2e/support/previewActions";
import type { ScreenState } from "./harness/screenStates";

async function openReportOptions(page: Page) {
  await openKitchenProject(page);
  await openExport(page, "PDF");
}

/** The print request gets no response, so the export stays in progress. */
async function startPendingReport(page: Page) {
  await page.route("**/print", () => undefined);
  await openReportOptions(page);
  await getButton(page, "Create PDF").click();
  await page.getByText("Finishing the PDF…").waitFor({ timeout: 60_000 });
}

export const screenStates: ScreenState[] = [
  { name: "options", steps: openReportOptions },
  { name: "progress", steps: startPendingReport },
  {
    name: "report-ready",
    async steps(page) {
      await openKitchenProject(page);
      await createExport(page, "PDF");
    },
  },
  {
    name: "archive-with-problems",
    async steps(page) {
      const today = await page.evaluate(() => new Date().toLocaleDateString("sv").replaceAll("-", ""));
      await deleteOriginal(page, `${today}_Kitchen-Remodel_2.jpg`);
      await replaceFileBytes(page, `${today}_Kitchen-Remodel_3.jpg`);
      await openKitchenProject(page);
      await createExport(page, "ZIP");
    },
  },
  {
    name: "archive-options",
    async steps(page) {
      await openKitchenProject(page);
      await createExport(page, "ZIP");
      await getButton(page, "Close").click();
      await openExport(page, "ZIP");
      await page.getByText("Recent exports").waitFor();
    },
  },
  {
    name: "canceled",
    async steps(page) {
      await startPendingReport(page);
      await getButton(page, "Cancel").click();
      await page.getByText("Export canceled").waitFor();
    },
  },
];
