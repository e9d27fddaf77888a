import type { Page } from "@playwright/test";

import type { ScreenState } from "./harness/screenStates";

function waitForText(text: string | RegExp) {
  return (page: Page) => page.getByText(text).first().waitFor();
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
  {
    name: "add-details",
    async steps(page) {
      await page.getByRole("button", { name: "Take photo" }).click();
      await page.getByRole("radio", { name: "Before" }).click();
    },
  },
];
