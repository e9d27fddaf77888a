import type { Page } from "@playwright/test";

import {
  chooseMenuItem,
  corruptNewestPhotos,
  openTimeline,
  selectNewestCaptures,
  waitForDialog,
  waitForThumbnails,
} from "../e2e/support/browsingActions";
import { getButton } from "../e2e/support/captureDetailActions";
import { openLibrary, pressCalendarDay } from "../e2e/support/libraryActions";
import type { ScreenState } from "./harness/screenStates";

async function openFilterSheet(page: Page, chipName: string, sheetTitle: string) {
  await openTimeline(page);
  await getButton(page, chipName).click();
  await waitForDialog(page, sheetTitle);
}

async function selectTwoCaptures(page: Page) {
  await openTimeline(page);
  await selectNewestCaptures(page, 2);
}

async function openBulkEdit(page: Page) {
  await selectTwoCaptures(page);
  await chooseMenuItem(page, "Edit details");
  await getButton(page, "Save details").waitFor();
}

async function searchFor(page: Page, query: string) {
  await openTimeline(page);
  await getButton(page, "Search").click();
  await page.getByLabel("Search captures").fill(query);
}

async function verifyAllWithProblems(page: Page) {
  await openTimeline(page);
  await corruptNewestPhotos(page);
  await chooseMenuItem(page, "Verify all");
  await getButton(page, "Show these 2").waitFor();
}

function suspendHashingAfter(page: Page, fileCount: number) {
  return page.evaluate((maxCallCount) => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    let callCount = 0;
    crypto.subtle.digest = (algorithm, data) => {
      callCount += 1;
      return callCount > maxCallCount ? new Promise(() => undefined) : digest(algorithm, data);
    };
  }, fileCount);
}

export const screenStates: ScreenState[] = [
  { name: "timeline", steps: openTimeline },
  {
    name: "grid",
    async steps(page) {
      await verifyAllWithProblems(page);
      await getButton(page, "Close").click();
      await getButton(page, "Show as grid").click();
      await waitForThumbnails(page);
    },
  },
  {
    name: "selecting",
    async steps(page) {
      await openTimeline(page);
      await getButton(page, "Project").click();
      await page.getByRole("radio", { name: /^Kitchen Remodel/ }).click();
      await page.getByRole("dialog").waitFor({ state: "detached" });
      await selectNewestCaptures(page, 2);
    },
  },
  {
    name: "selection-menu",
    async steps(page) {
      await selectTwoCaptures(page);
      await getButton(page, "More options").click();
      await page.getByRole("menuitem", { name: "Compare two photos" }).waitFor();
    },
  },
  { name: "bulk-edit", steps: openBulkEdit },
  {
    name: "bulk-erase",
    async steps(page) {
      await openBulkEdit(page);
      await page.getByRole("checkbox", { name: "Erase Note" }).click();
    },
  },
  {
    name: "assign",
    async steps(page) {
      await selectTwoCaptures(page);
      await getButton(page, "Assign").click();
      await waitForDialog(page, "Choose a project");
    },
  },
  {
    name: "delete",
    async steps(page) {
      await selectTwoCaptures(page);
      await getButton(page, "Delete").click();
      await waitForDialog(page, /^Delete 2 captures/);
    },
  },
  { name: "project-filter", steps: (page) => openFilterSheet(page, "Project", "Choose a project") },
  { name: "preset-filter", steps: (page) => openFilterSheet(page, "Preset", "Filter by preset") },
  { name: "tag-filter", steps: (page) => openFilterSheet(page, "Before/After", "Filter by tag") },
  { name: "date-filter", steps: (page) => openFilterSheet(page, "Dates", "Filter by date") },
  {
    name: "search",
    async steps(page) {
      await searchFor(page, "sink");
      await getButton(page, "Clear search").waitFor();
    },
  },
  {
    name: "calendar",
    async steps(page) {
      await openFilterSheet(page, "Dates", "Filter by date");
      await getButton(page, "Choose on a calendar").click();
      await pressCalendarDay(page, 0);
    },
  },
  {
    name: "no-matches",
    async steps(page) {
      await searchFor(page, "skylight");
      await page.getByText("No matches").waitFor();
    },
  },
  {
    name: "empty",
    scenario: "empty",
    async steps(page) {
      await openLibrary(page);
      await page.getByText("No captures yet").waitFor();
    },
  },
  {
    name: "verify-progress",
    async steps(page) {
      await openTimeline(page);
      await suspendHashingAfter(page, 7);
      await chooseMenuItem(page, "Verify all");
      await page.getByText(/^7 of \d+$/).waitFor();
    },
  },
  {
    name: "verify-match",
    async steps(page) {
      await openTimeline(page);
      await chooseMenuItem(page, "Verify all");
      await page.getByText(/^All \d+ match$/).waitFor();
    },
  },
  { name: "verify-problems", steps: verifyAllWithProblems },
  {
    name: "problems",
    async steps(page) {
      await verifyAllWithProblems(page);
      await getButton(page, "Show these 2").click();
      await getButton(page, "Remove Needs a look").waitFor();
    },
  },
];
