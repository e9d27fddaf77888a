import type { Page } from "@playwright/test";

import { getButton } from "../e2e/support/captureDetailActions";
import type { ScreenState } from "./harness/screenStates";

async function openSettings(page: Page) {
  await getButton(page, "Settings").click();
  await page.getByRole("heading", { name: "Stamp" }).waitFor();
}

async function openTemplateEditor(page: Page) {
  await openSettings(page);
  await page.getByRole("button", { name: /^File names/ }).click();
  await getButton(page, "Save template").waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "top", steps: openSettings },
  { name: "no-photos", scenario: "empty", steps: openSettings },
  {
    name: "denied",
    scenario: "location-denied,microphone-denied",
    steps: async (page) => {
      await openSettings(page);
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
    name: "stamp-all-fields",
    steps: async (page) => {
      await openSettings(page);
      for (const name of ["Preset", "Note", "Work fields", "Fingerprint"]) {
        await page.getByRole("checkbox", { name }).setChecked(true);
      }
      await page.getByText("Your originals are never changed").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "low-storage",
    scenario: "low-storage",
    steps: async (page) => {
      await openSettings(page);
      await page.getByText("export finished projects").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "clear-copies",
    steps: async (page) => {
      await openSettings(page);
      await getButton(page, "Clear temporary copies").click();
      await page.getByRole("dialog", { name: "Clear temporary copies?" }).waitFor();
    },
  },
  { name: "file-names", steps: openTemplateEditor },
  {
    name: "file-names-discard",
    steps: async (page) => {
      await openTemplateEditor(page);
      await getButton(page, "Insert Time").click();
      await getButton(page, "Close").click();
      await getButton(page, "Keep editing").waitFor();
    },
  },
];
