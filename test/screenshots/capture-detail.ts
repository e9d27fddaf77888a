import type { Page } from "@playwright/test";

import {
  getButton,
  openCaptureDetail,
  SAMPLE_VIDEO_NAME,
  verifyCapture,
} from "../e2e/support/captureDetailActions";
import { suspendHashing } from "../e2e/support/hashingFaults";
import { deleteOriginal, replaceFileBytes } from "../e2e/support/previewActions";
import type { ScreenState } from "./harness/screenStates";

async function openAction(page: Page, buttonName: string) {
  await openCaptureDetail(page);
  await getButton(page, buttonName).click();
  await page.getByRole("dialog").waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "unchecked", steps: (page) => openCaptureDetail(page) },
  {
    name: "checking",
    steps: async (page) => {
      await openCaptureDetail(page);
      await suspendHashing(page);
      await getButton(page, "Verify").click();
      await page.getByText("Reading the file").waitFor();
    },
  },
  {
    name: "match",
    steps: async (page) => {
      await openCaptureDetail(page);
      await verifyCapture(page, "Match");
    },
  },
  {
    name: "mismatch",
    steps: async (page) => {
      await replaceFileBytes(page, await openCaptureDetail(page));
      await verifyCapture(page, "Mismatch");
    },
  },
  {
    name: "missing",
    steps: async (page) => {
      await deleteOriginal(page, await openCaptureDetail(page));
      await verifyCapture(page, "File missing");
    },
  },
  {
    name: "recovered",
    scenario: "recovered",
    steps: async (page) => {
      await page.getByText("1 capture recovered").waitFor();
      await openCaptureDetail(page, /^Photo, /);
      await page.getByText("1 capture recovered").waitFor({ state: "hidden" });
    },
  },
  { name: "paired", steps: (page) => openCaptureDetail(page, /^Photo, .*After/) },
  {
    name: "menu",
    steps: async (page) => {
      await openCaptureDetail(page);
      await getButton(page, "More options").click();
      await page.getByRole("menuitem", { name: "Verify" }).waitFor();
    },
  },
  {
    name: "details",
    steps: async (page) => {
      await openCaptureDetail(page);
      await page.getByText("Size", { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  { name: "video", steps: (page) => openCaptureDetail(page, SAMPLE_VIDEO_NAME) },
  { name: "full-screen", steps: (page) => openAction(page, "View full screen") },
  { name: "explanation", steps: (page) => openAction(page, "What does this mean?") },
  { name: "before-after", steps: (page) => openAction(page, "Before/After") },
  { name: "edit", steps: (page) => openAction(page, "Edit") },
  {
    name: "discard",
    steps: async (page) => {
      await openAction(page, "Edit");
      await page.getByRole("textbox", { name: "Note" }).fill("Breaker 14 replaced.");
      await getButton(page, "Cancel").click();
      await getButton(page, "Keep editing").waitFor();
    },
  },
  {
    name: "delete",
    steps: async (page) => {
      await openCaptureDetail(page, /^Photo, .*After/);
      await getButton(page, "Delete").click();
      await page.getByRole("dialog").waitFor();
    },
  },
];
