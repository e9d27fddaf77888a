import type { Page } from "@playwright/test";

import { getButton } from "../e2e/support/captureDetailActions";
import { deleteOriginal, replaceFileBytes } from "../e2e/support/previewActions";
import { expect } from "../e2e/support/previewTest";
import type { ScreenState } from "./harness/screenStates";

async function openLibrary(page: Page) {
  await getButton(page, "Library").click();
  await page.getByRole("heading", { name: "Library" }).waitFor();
}

async function openTimeline(page: Page) {
  await openLibrary(page);
  await page.getByRole("heading", { name: "Today" }).waitFor();
  await expect(page.getByTestId("thumbnail-loading")).toHaveCount(0);
}

async function verifyAllWithProblems(page: Page) {
  const today = await page.evaluate(() => new Date().toLocaleDateString("sv").replaceAll("-", ""));
  await openTimeline(page);
  await replaceFileBytes(page, `${today}_Kitchen-Remodel_3.jpg`);
  await deleteOriginal(page, `${today}_Kitchen-Remodel_2.jpg`);
  await getButton(page, "Verify all").click();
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
      await getButton(page, "Verify all").click();
      await page.getByText(/^7 of \d+$/).waitFor();
    },
  },
  {
    name: "verify-match",
    async steps(page) {
      await openTimeline(page);
      await getButton(page, "Verify all").click();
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
