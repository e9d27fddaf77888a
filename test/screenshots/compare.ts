import type { Page } from "@playwright/test";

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

export const screenStates: ScreenState[] = [
  { name: "slider", steps: openKitchenPair },
  {
    name: "side-by-side",
    steps: async (page) => {
      await openProjectCompare(page, /^Back Deck, /);
      await page.getByRole("radio", { name: "Side by side" }).click();
      await getButton(page, "Open the Before photo").waitFor();
    },
  },
  {
    name: "picker",
    steps: async (page) => {
      await openKitchenPair(page);
      await page.getByRole("button", { name: /^Before photo, / }).click();
      await page.getByText("Tagged Before").waitFor();
    },
  },
  {
    name: "edit-pair",
    steps: async (page) => {
      await openKitchenPair(page);
      await getButton(page, "Edit pair").click();
      await getButton(page, "Delete pair").waitFor();
    },
  },
  {
    name: "image-ready",
    steps: async (page) => {
      await openProjectCompare(page, /^Back Deck, /);
      await getButton(page, "Export image").click();
      await page.getByRole("heading", { name: "Your image is ready" }).waitFor();
    },
  },
  {
    name: "missing-file",
    steps: async (page) => {
      await deleteOriginal(page, await openKitchenPair(page));
      await getButton(page, "Export image").click();
      await getButton(page, "Close").click();
      await page.getByText(/^The After photo’s file is missing/).waitFor();
    },
  },
  {
    name: "one-photo",
    scenario: "empty",
    steps: async (page) => {
      await getButton(page, "Take photo").click();
      await getButton(page, "Skip").click();
      await openProjectCompare(page, /^No project/);
      await page.getByRole("heading", { name: "Two photos needed" }).waitFor();
    },
  },
];
