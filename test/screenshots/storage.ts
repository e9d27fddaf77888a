import type { Page } from "@playwright/test";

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
];
