import type { Page } from "@playwright/test";

import { getButton } from "../e2e/support/captureDetailActions";
import { expect } from "../e2e/support/previewTest";
import type { ScreenState } from "./harness/screenStates";

async function waitForThumbnails(page: Page) {
  await expect(page.getByTestId("thumbnail-loading")).toHaveCount(0);
}

async function openProjects(page: Page) {
  await getButton(page, "Projects").click();
  await page
    .getByRole("button", { name: /^(Kitchen Remodel|No project), / })
    .first()
    .waitFor();
  await waitForThumbnails(page);
}

async function openProjectDetail(page: Page) {
  await openProjects(page);
  await page.getByRole("button", { name: /^Kitchen Remodel, / }).click();
  await getButton(page, "Export PDF").waitFor();
  await waitForThumbnails(page);
}

async function openProjectEdit(page: Page) {
  await openProjectDetail(page);
  await getButton(page, "Edit").click();
  await getButton(page, "Save project").waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "list", steps: openProjects },
  { name: "empty", scenario: "empty", steps: openProjects },
  {
    name: "picker",
    async steps(page) {
      await page.getByRole("button", { name: /^Project: / }).click();
      await page.getByRole("radio", { name: /^Kitchen Remodel, / }).waitFor();
      await waitForThumbnails(page);
    },
  },
  { name: "detail", steps: openProjectDetail },
  { name: "edit", steps: openProjectEdit },
  {
    name: "name-in-use",
    async steps(page) {
      await openProjects(page);
      await getButton(page, "New project").click();
      await page.getByRole("textbox", { name: "Name" }).fill("kitchen remodel");
      await getButton(page, "Save project").click();
      await page.getByRole("alert").filter({ hasText: "You already have a project" }).waitFor();
    },
  },
  {
    name: "work-field",
    async steps(page) {
      await openProjectEdit(page);
      await page.getByRole("button", { name: /^Room, / }).click();
      await getButton(page, "Add choice").waitFor();
    },
  },
  {
    name: "delete",
    async steps(page) {
      await openProjectEdit(page);
      await getButton(page, "Delete project").click();
      await page.getByRole("radio", { name: /^Delete \d+ captures too/ }).click();
    },
  },
];
