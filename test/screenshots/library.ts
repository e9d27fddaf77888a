import type { Page } from "@playwright/test";

import { getButton } from "../e2e/support/captureDetailActions";
import { getCaptureItems, openLibrary, pressCalendarDay } from "../e2e/support/libraryActions";
import { deleteOriginal, replaceFileBytes } from "../e2e/support/previewActions";
import { expect } from "../e2e/support/previewTest";
import type { ScreenState } from "./harness/screenStates";

async function openTimeline(page: Page) {
  await openLibrary(page);
  await page.getByRole("heading", { name: "Today" }).waitFor();
  await expect(page.getByTestId("thumbnail-loading")).toHaveCount(0);
}

async function chooseMenuItem(page: Page, name: string) {
  await getButton(page, "More options").click();
  await page.getByRole("menuitem", { name }).click();
}

async function selectTwoCaptures(page: Page) {
  await getButton(page, "Select").click();
  await getCaptureItems(page).nth(0).click();
  await getCaptureItems(page).nth(1).click();
  await page.getByRole("heading", { name: "2 selected" }).waitFor();
}

async function searchFor(page: Page, query: string) {
  await openTimeline(page);
  await getButton(page, "Search").click();
  await page.getByLabel("Search captures").fill(query);
}

async function verifyAllWithProblems(page: Page) {
  const today = await page.evaluate(() => new Date().toLocaleDateString("sv").replaceAll("-", ""));
  await openTimeline(page);
  await replaceFileBytes(page, `${today}_Kitchen-Remodel_3.jpg`);
  await deleteOriginal(page, `${today}_Kitchen-Remodel_2.jpg`);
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
      await expect(page.getByTestId("thumbnail-loading")).toHaveCount(0);
    },
  },
  {
    name: "selecting",
    async steps(page) {
      await openTimeline(page);
      await getButton(page, "Project").click();
      await page.getByRole("radio", { name: /^Kitchen Remodel/ }).click();
      await page.getByRole("dialog").waitFor({ state: "detached" });
      await selectTwoCaptures(page);
    },
  },
  {
    name: "bulk-edit",
    async steps(page) {
      await openTimeline(page);
      await selectTwoCaptures(page);
      await chooseMenuItem(page, "Edit details");
      await getButton(page, "Save details").waitFor();
    },
  },
  {
    name: "calendar",
    async steps(page) {
      await openTimeline(page);
      await getButton(page, "Dates").click();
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
