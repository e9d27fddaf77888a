import type { Page } from "@playwright/test";

import { getButton } from "../e2e/support/captureDetailActions";
import type { ScreenState } from "./harness/screenStates";

async function openPicker(page: Page) {
  await page.getByRole("button", { name: /^Preset: / }).click();
  await page.getByRole("heading", { name: "Choose a preset" }).waitFor();
}

async function openPresetEdit(page: Page, buttonName: string) {
  await openPicker(page);
  // `click` would scroll the page to reach a sheet that is still sliding in.
  await getButton(page, buttonName).dispatchEvent("click");
  await getButton(page, "Save preset").waitFor();
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

export const screenStates: ScreenState[] = [
  { name: "picker", steps: openPicker },
  { name: "picker-empty", scenario: "empty", steps: openPicker },
  { name: "new", scenario: "empty", steps: (page) => openPresetEdit(page, "New preset") },
  { name: "edit", steps: (page) => openPresetEdit(page, "Edit Electrical") },
  {
    name: "default-values",
    steps: async (page) => {
      await openPresetEdit(page, "Edit Plumbing");
      await getButton(page, "Edit default values").click();
      await getButton(page, "Add a value").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "template-error",
    steps: async (page) => {
      await openPresetEdit(page, "Edit Electrical");
      await page.getByRole("textbox", { name: "Template" }).fill("{date:YYYYMMDD}_{client}");
      await getButton(page, "Insert Permit").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "name-error",
    steps: async (page) => {
      await openPresetEdit(page, "New preset");
      await getButton(page, "Save preset").click();
      await page.getByText("Enter a name for this preset.").waitFor();
    },
  },
  {
    name: "discard",
    steps: async (page) => {
      await openPresetEdit(page, "Edit Electrical");
      await page.getByRole("textbox", { name: "Name", exact: true }).fill("Wiring");
      await getButton(page, "Close").click();
      await getButton(page, "Keep editing").waitFor();
    },
  },
  {
    name: "delete",
    steps: async (page) => {
      await openPresetEdit(page, "Edit Electrical");
      await getButton(page, "Delete preset").click();
      await page.getByRole("dialog", { name: "Delete “Electrical”?" }).waitFor();
    },
  },
];
