import type { Page } from "@playwright/test";

import {
  chooseMenuItem,
  corruptNewestPhotos,
  getTodaysFileName,
  openTimeline,
  selectNewestCaptures,
  waitForDialog,
  waitForThumbnails,
} from "../e2e/support/browsingActions";
import { getButton } from "../e2e/support/captureDetailActions";
import { createExport, openExport, openKitchenProject } from "../e2e/support/exportActions";
import { deleteOriginal } from "../e2e/support/previewActions";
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

async function openOptionsAfterArchive(page: Page) {
  await openKitchenProject(page);
  await createExport(page, "ZIP");
  await getButton(page, "Close").click();
  await openExport(page, "ZIP");
  await page.getByText("Recent exports").waitFor();
}

async function openRecentExport(page: Page) {
  await openOptionsAfterArchive(page);
  await page.getByRole("button", { name: /^Kitchen-Remodel_\d+\.zip, / }).click();
  await getButton(page, "Delete export").waitFor();
}

async function createReportUntil(page: Page, heading: string) {
  await getButton(page, "Create PDF").click();
  await page.getByRole("heading", { name: heading }).waitFor({ timeout: 60_000 });
}

async function saveArchiveUntil(page: Page, dialogName: string) {
  await openKitchenProject(page);
  await createExport(page, "ZIP");
  await getButton(page, "Save to folder").click();
  await waitForDialog(page, dialogName);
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
      await corruptNewestPhotos(page);
      await openKitchenProject(page);
      await createExport(page, "ZIP");
    },
  },
  { name: "archive-options", steps: openOptionsAfterArchive },
  {
    name: "archive-parts",
    scenario: "large-library",
    async steps(page) {
      await openKitchenProject(page);
      await openExport(page, "ZIP");
      await getButton(page, "Create ZIP").click();
      await waitForDialog(page, /^This archive needs \d+ parts$/);
    },
  },
  { name: "saving", scenario: "save-slow", steps: (page) => saveArchiveUntil(page, "Saving") },
  {
    name: "save-failed",
    scenario: "save-failed",
    steps: (page) => saveArchiveUntil(page, "Couldn’t save to that folder"),
  },
  { name: "recent-actions", steps: openRecentExport },
  {
    name: "delete-recent",
    async steps(page) {
      await openRecentExport(page);
      await getButton(page, "Delete export").click();
      await waitForDialog(page, "Delete this archive?");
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
  {
    name: "leaving",
    async steps(page) {
      await startPendingReport(page);
      await getButton(page, "Close").click();
      await waitForDialog(page, "Stop this export?");
    },
  },
  {
    name: "choose-captures",
    async steps(page) {
      await openReportOptions(page);
      await page.getByRole("button", { name: /selected · Change$/ }).click();
      await getButton(page, "Deselect all").waitFor();
      await waitForThumbnails(page);
    },
  },
  {
    name: "photo-limit",
    scenario: "large-library",
    async steps(page) {
      await openReportOptions(page);
      await createReportUntil(page, "Too many photos for one report");
    },
  },
  {
    name: "failed",
    async steps(page) {
      await page.route("**/print", (route) => route.abort());
      await openReportOptions(page);
      await createReportUntil(page, "Couldn’t create the report");
    },
  },
  {
    name: "not-enough-storage",
    scenario: "storage-full",
    async steps(page) {
      await openTimeline(page);
      await chooseMenuItem(page, "Select");
      await getButton(page, "Select all").click();
      await getButton(page, "Export").click();
      await createReportUntil(page, "Not enough storage");
    },
  },
  {
    name: "every-file-missing",
    async steps(page) {
      await deleteOriginal(page, await getTodaysFileName(page, 3));
      await openTimeline(page);
      await selectNewestCaptures(page, 1);
      await getButton(page, "Export").click();
      await createReportUntil(page, "No files to export");
    },
  },
];
