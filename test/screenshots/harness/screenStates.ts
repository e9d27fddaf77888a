import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import type { Page } from "@playwright/test";

import { openPreview } from "../../e2e/support/previewTest";

export interface ScreenState {
  /** In kebab case. The full name starts with the name of the feature's file. */
  name: string;
  /** As in `?scenario=`; the default is the sample data. */
  scenario?: string;
  /** Goes from the launch to the state, and ends by waiting for something that only this state shows. */
  steps: (page: Page) => Promise<unknown>;
}

const FEATURE_DIRECTORY = path.resolve(__dirname, "..");
const MAX_FRAME_COMPARISON_COUNT = 10;
const FRAME_COMPARISON_INTERVAL_MS = 300;

/** Collects the `screenStates` export of every file in test/screenshots/. */
export function loadScreenStates(): ScreenState[] {
  const loadModule = createRequire(__filename);
  return readdirSync(FEATURE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".ts"))
    .flatMap((fileName) => {
      const states: ScreenState[] = loadModule(path.join(FEATURE_DIRECTORY, fileName)).screenStates;
      return states.map((state) => ({ ...state, name: `${path.basename(fileName, ".ts")}-${state.name}` }));
    });
}

/** Reanimated reports no end of its animations, so this compares frames. A spinner exhausts the count. */
async function waitForStableFrame(page: Page) {
  const captureFrame = () => page.screenshot({ type: "jpeg", scale: "css" });
  let previousFrame = await captureFrame();
  for (let count = 0; count < MAX_FRAME_COMPARISON_COUNT; count += 1) {
    await page.waitForTimeout(FRAME_COMPARISON_INTERVAL_MS);
    const frame = await captureFrame();
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

export async function openScreenState(page: Page, state: ScreenState) {
  await openPreview(page, state.scenario);
  await state.steps(page);
  // A phone has no pointer that stays over the last control.
  await page.mouse.move(0, 0);
  await waitForStableFrame(page);
}
