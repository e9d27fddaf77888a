import type { Page } from "@playwright/test";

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

export const screenStates: ScreenState[] = [
  { name: "ready", steps: waitForText(/^±\d+ m$/) },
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
  { name: "add-details", steps: captureBeforePhoto },
  {
    name: "kept-details",
    async steps(page) {
      await captureBeforePhoto(page);
      await page.getByRole("switch", { name: "Keep for the next photos" }).click();
      await clickButton(page, "Save details");
      await clickButton(page, /^Kept details/);
      await page.getByRole("dialog", { name: "Details for the next photos" }).waitFor();
    },
  },
  { name: "video", steps: (page) => clickRadio(page, "Video") },
  {
    name: "recording",
    async steps(page) {
      await clickRadio(page, "Video");
      await clickButton(page, "Start recording");
      await page.getByRole("timer").waitFor();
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
