import type { Page } from "@playwright/test";

import { failHashing, suspendHashing } from "../e2e/support/hashingFaults";
import type { ScreenState } from "./harness/screenStates";

function waitForText(text: string | RegExp) {
  return (page: Page) => page.getByText(text).first().waitFor();
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

function clickRadio(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true }).last().click();
}

async function captureBeforePhoto(page: Page) {
  await clickButton(page, "Take photo");
  await clickRadio(page, "Before");
}

async function keepDetails(page: Page) {
  await captureBeforePhoto(page);
  await page.getByRole("switch", { name: /^Keep for the next photos/ }).click();
  await clickButton(page, "Save details");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function startRecording(page: Page) {
  await clickRadio(page, "Video");
  await clickButton(page, "Start recording");
  await page.getByRole("timer").waitFor();
}

function setVisibilityState(page: Page, value: DocumentVisibilityState) {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, "visibilityState", { value: visibilityState, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);
}

export const screenStates: ScreenState[] = [
  { name: "ready", steps: waitForText(/^±\d+ m$/) },
  { name: "welcome", scenario: "camera-unanswered", steps: waitForText("Your job-site camera") },
  { name: "first-launch", scenario: "empty", steps: waitForText("Got it") },
  { name: "denied", scenario: "camera-denied", steps: waitForText("Camera access is off") },
  { name: "failed", scenario: "camera-failed", steps: waitForText("The camera didn’t start") },
  { name: "low-storage", scenario: "location-searching,low-storage", steps: waitForText("Storage is low") },
  { name: "storage-full", scenario: "location-denied,storage-full", steps: waitForText("Storage is full") },
  {
    name: "location-off",
    scenario: "location-denied",
    async steps(page) {
      await page.getByRole("button", { name: "Location off" }).click();
      await page.getByRole("dialog", { name: "Location is off" }).waitFor();
    },
  },
  {
    name: "busy",
    scenario: "camera-slow",
    async steps(page) {
      await page.getByRole("button", { name: "Take photo" }).click({ clickCount: 3 });
      await page.locator("[aria-label='Take photo'][aria-busy=true]").waitFor();
    },
  },
  {
    name: "saving",
    async steps(page) {
      await suspendHashing(page);
      await clickButton(page, "Take photo");
      await page.getByText("Saving…").waitFor();
    },
  },
  {
    name: "save-failed",
    async steps(page) {
      await failHashing(page);
      await clickButton(page, "Take photo");
      await page.getByText("1 photo couldn’t be saved").waitFor();
    },
  },
  { name: "add-details", steps: captureBeforePhoto },
  {
    name: "add-details-error",
    async steps(page) {
      await captureBeforePhoto(page);
      await page.getByRole("textbox", { name: "Circuit" }).fill("1,2,3");
      await clickButton(page, "Save details");
      await page.getByText("Correct “Circuit” to save.").waitFor();
    },
  },
  { name: "kept-details", steps: keepDetails },
  {
    name: "kept-details-sheet",
    async steps(page) {
      await keepDetails(page);
      await clickButton(page, /^Kept details/);
      await page.getByRole("dialog", { name: "Details for the next photos" }).waitFor();
    },
  },
  { name: "video", steps: (page) => clickRadio(page, "Video") },
  {
    name: "video-microphone-denied",
    scenario: "microphone-denied",
    async steps(page) {
      await clickRadio(page, "Video");
      await page.getByText("microphone access is off").waitFor();
    },
  },
  { name: "recording", steps: startRecording },
  { name: "recording-low-storage", scenario: "location-searching,low-storage", steps: startRecording },
  {
    name: "recording-interrupted",
    async steps(page) {
      await startRecording(page);
      await setVisibilityState(page, "hidden");
      await page.getByRole("dialog", { name: "Add details" }).waitFor();
      await setVisibilityState(page, "visible");
      await clickButton(page, "Skip");
      await page.getByText("Recording stopped when you left the app").waitFor();
    },
  },
  {
    name: "after-photo",
    async steps(page) {
      await captureBeforePhoto(page);
      await clickButton(page, "Save details");
      await clickButton(page, "Library");
      await page
        .getByRole("button", { name: /^Photo, / })
        .first()
        .click();
      await clickButton(page, "Take the After photo");
      await page.getByRole("slider").waitFor();
    },
  },
];
