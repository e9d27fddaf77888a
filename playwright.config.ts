import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/server/findChromium";

const STATIC_SERVER_PORT = 8090;
const STATIC_SERVER_URL = `http://127.0.0.1:${STATIC_SERVER_PORT}`;

/** Set PREVIEW_URL to test a running `npm run dev` instead of the output of `npm run build:preview`. */
const previewUrl = process.env.PREVIEW_URL as string | undefined;

export default defineConfig({
  testDir: "test",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl ?? STATIC_SERVER_URL,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "browser", testMatch: "**/{e2e,acceptance}/**/*.browser.spec.ts" },
    {
      name: "screenshots",
      testMatch: "screenshots/harness/captureScreenshots.ts",
      use: { deviceScaleFactor: 2 },
    },
    { name: "timings", testMatch: "benchmarks/*.timing.ts" },
  ],
  webServer: previewUrl
    ? undefined
    : { command: `node dev/server/staticServer.js ${STATIC_SERVER_PORT}`, url: STATIC_SERVER_URL },
});
