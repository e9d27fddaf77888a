import type { Page } from "@playwright/test";

import { waitForDialog } from "../e2e/support/browsingActions";
import { getButton, openCaptureDetail } from "../e2e/support/captureDetailActions";
import { deleteOriginal } from "../e2e/support/previewActions";
import type { ScreenState } from "./harness/screenStates";

/** Opens the sample kitchen pair, and resolves with its After photo's file name. */
async function openKitchenPair(page: Page) {
  const fileName = await openCaptureDetail(page, /^Photo, .*Cabinets, sink and backsplash/);
  await getButton(page, "Compare").click();
  await page.getByRole("slider").waitFor();
  return fileName;
}

async function openProjectCompare(page: Page, rowName: RegExp) {
  await getButton(page, "Projects").click();
  await page.getByRole("button", { name: rowName }).click();
  await getButton(page, "Compare").click();
}

async function openPairSheet(page: Page) {
  await openKitchenPair(page);
  await getButton(page, "Edit pair").click();
  await getButton(page, "Delete pair").waitFor();
}

async function exportWithMissingFile(page: Page) {
  await deleteOriginal(page, await openKitchenPair(page));
  await getButton(page, "Export image").click();
  await waitForDialog(page, "Couldn’t create the image");
}

export const screenStates: ScreenState[] = [
  { name: "slider", steps: openKitchenPair },
  {
    name: "side-by-side",
    async steps(page) {
      await openProjectCompare(page, /^Back Deck, /);
      await page.getByRole("radio", { name: "Side by side" }).click();
      await getButton(page, "Open the Before photo").waitFor();
    },
  },
  {
    name: "picker",
    async steps(page) {
      await openKitchenPair(page);
      await page.getByRole("button", { name: /^Before photo, / }).click();
      await page.getByText("Tagged Before").waitFor();
    },
  },
  { name: "edit-pair", steps: openPairSheet },
  {
    name: "delete-pair",
    async steps(page) {
      await openPairSheet(page);
      await getButton(page, "Delete pair").click();
      await waitForDialog(page, "Delete this pair?");
    },
  },
  {
    name: "save-pair",
    async steps(page) {
      await openCaptureDetail(page, /^Photo, .*Brick to match/);
      await getButton(page, "Before/After").click();
      await page.getByRole("button", { name: /^Compare, / }).click();
      await getButton(page, "Save pair").click();
      await waitForDialog(page, "Save pair");
    },
  },
  {
    name: "image-ready",
    async steps(page) {
      await openProjectCompare(page, /^Back Deck, /);
      await getButton(page, "Export image").click();
      await page.getByRole("heading", { name: "Your image is ready" }).waitFor({ timeout: 60_000 });
    },
  },
  { name: "image-failed", steps: exportWithMissingFile },
  {
    name: "missing-file",
    async steps(page) {
      await exportWithMissingFile(page);
      await getButton(page, "Close").click();
      await page.getByText(/^The After photo’s file is missing/).waitFor();
    },
  },
  {
    name: "one-photo",
    scenario: "empty",
    async steps(page) {
      await getButton(page, "Take photo").click();
      await getButton(page, "Skip").click();
      await openProjectCompare(page, /^No project/);
      await page.getByRole("heading", { name: "Two photos needed" }).waitFor();
    },
  },
];
