import type { Page } from "@playwright/test";

import { openTimeline, selectNewestCaptures, waitForDialog } from "../e2e/support/browsingActions";
import { getButton } from "../e2e/support/captureDetailActions";
import { openLibrary } from "../e2e/support/libraryActions";
import { relaunchApp } from "../e2e/support/previewTest";
import type { ScreenState } from "./harness/screenStates";

/** Overwrites a stored value in the preview's IndexedDB mirror, then relaunches. */
async function relaunchWithStoredPresets(page: Page, storedValue: string) {
  await page.evaluate(
    (value) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open("chalkline-preview");
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction("entries", "readwrite");
          transaction.objectStore("entries").put(value, "presets");
          transaction.oncomplete = () => resolve(undefined);
        };
      }),
    storedValue,
  );
  await relaunchApp(page);
}

export const screenStates: ScreenState[] = [
  {
    name: "newer-format",
    async steps(page) {
      await relaunchWithStoredPresets(page, JSON.stringify({ formatVersion: 99, data: [] }));
      await page.getByText("Update Chalkline").waitFor();
    },
  },
  {
    name: "corrupt",
    async steps(page) {
      await relaunchWithStoredPresets(page, "{not json");
      await page.getByText("Some saved details were damaged").waitFor();
    },
  },
  {
    name: "loading-library",
    scenario: "load-slow",
    async steps(page) {
      await openLibrary(page);
      await page.getByLabel("Loading captures").waitFor();
    },
  },
  {
    name: "loading-projects",
    scenario: "load-slow",
    async steps(page) {
      await getButton(page, "Projects").click();
      await page.getByLabel("Loading projects").waitFor();
    },
  },
  {
    name: "load-failed",
    scenario: "load-failed",
    async steps(page) {
      await getButton(page, "Try again").click();
      await page.getByText("That didn’t work.").waitFor();
    },
  },
  {
    name: "delete-failed",
    scenario: "delete-failed",
    async steps(page) {
      await openTimeline(page);
      await selectNewestCaptures(page, 2);
      await getButton(page, "Delete").click();
      await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
      await waitForDialog(page, "Couldn’t delete 2 captures");
    },
  },
];
