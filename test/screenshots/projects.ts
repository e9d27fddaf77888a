import type { Page } from "@playwright/test";

import {
  chooseMenuItem,
  corruptNewestPhotos,
  waitForDialog,
  waitForThumbnails,
} from "../e2e/support/browsingActions";
import { getButton } from "../e2e/support/captureDetailActions";
import type { ScreenState } from "./harness/screenStates";

const LONG_NAME = "Harborview Condominiums, Building C, Units 401 to 418: Kitchen and Bath Refit 27";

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

async function searchFor(page: Page, query: string) {
  await openProjects(page);
  await getButton(page, "Search").click();
  await page.getByLabel("Search projects").fill(query);
}

async function openArchivedProjects(page: Page) {
  await openProjects(page);
  await getButton(page, "Archived, 1 project").click();
  await page.getByRole("heading", { name: "Archived projects" }).waitFor();
}

async function typeNewProjectName(page: Page, name: string) {
  await openProjects(page);
  await getButton(page, "New project").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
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
      await typeNewProjectName(page, "kitchen remodel");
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
  {
    name: "search",
    async steps(page) {
      await searchFor(page, "wall");
      await page.getByRole("button", { name: /^Garden Wall Repointing, / }).waitFor();
    },
  },
  {
    name: "no-matches",
    async steps(page) {
      await searchFor(page, "skylight");
      await page.getByText("No projects match").waitFor();
    },
  },
  { name: "archived", steps: openArchivedProjects },
  {
    name: "detail-archived",
    async steps(page) {
      await openArchivedProjects(page);
      await page.getByRole("button", { name: /^Garden Wall Repointing, / }).click();
      await getButton(page, "Unarchive project").waitFor();
    },
  },
  {
    name: "detail-unassigned",
    async steps(page) {
      await openProjects(page);
      await page.getByRole("button", { name: /^No project, / }).click();
      await getButton(page, "Export PDF").waitFor();
    },
  },
  {
    name: "detail-empty",
    async steps(page) {
      await typeNewProjectName(page, LONG_NAME);
      await getButton(page, "Save project").click();
      await page.getByRole("heading", { name: "No captures yet" }).waitFor();
    },
  },
  {
    name: "detail-problems",
    async steps(page) {
      await corruptNewestPhotos(page);
      await openProjectDetail(page);
      await getButton(page, "Verify all").click();
      await getButton(page, "Close").click();
    },
  },
  {
    name: "detail-menu",
    async steps(page) {
      await openProjectDetail(page);
      await getButton(page, "More options").click();
      await page.getByRole("menuitem", { name: "Archive project" }).waitFor();
    },
  },
  {
    name: "delete-keeping-captures",
    async steps(page) {
      await openProjectDetail(page);
      await chooseMenuItem(page, "Delete project");
      await waitForDialog(page, /^Delete “Kitchen Remodel”/);
    },
  },
  {
    name: "reorder-fields",
    async steps(page) {
      await openProjectEdit(page);
      await getButton(page, "Reorder").click();
      await getButton(page, "Move Room down").waitFor();
    },
  },
  {
    name: "new-field-error",
    async steps(page) {
      await openProjectEdit(page);
      await getButton(page, "Add a field").click();
      await getButton(page, "Done").click();
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "discard",
    async steps(page) {
      await typeNewProjectName(page, "Garage");
      await getButton(page, "Close").click();
      await waitForDialog(page, "Discard changes?");
    },
  },
];
