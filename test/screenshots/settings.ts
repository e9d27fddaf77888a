import type { Page } from "@playwright/test";

import { getButton } from "../e2e/support/captureDetailActions";
import type { ScreenState } from "./harness/screenStates";

async function openSettings(page: Page) {
  await getButton(page, "Settings").click();
  await page.getByRole("heading", { name: "Stamp" }).waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "top", steps: openSettings },
  { name: "no-photos", scenario: "empty", steps: openSettings },
  {
    name: "denied",
    scenario: "location-denied,microphone-denied",
    steps: async (page) => {
      await openSettings(page);
      await page.getByRole("switch", { name: /^Video audio/ }).setChecked(true);
      await page.getByText("access to the microphone").waitFor();
    },
  },
  {
    name: "storage-and-about",
    steps: async (page) => {
      await openSettings(page);
      await page.getByText("not legal proof").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "date-format",
    steps: async (page) => {
      await openSettings(page);
      await page.getByRole("button", { name: /^Date format/ }).click();
      await page.getByRole("heading", { name: "Date format" }).waitFor();
    },
  },
  {
    name: "file-names",
    steps: async (page) => {
      await openSettings(page);
      await page.getByRole("button", { name: /^File names/ }).click();
      await getButton(page, "Save template").waitFor();
    },
  },
];
