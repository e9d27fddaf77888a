import { test as baseTest, expect, type Page } from "@playwright/test";

/** Playwright's `test`, with a page that fails the test on an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    // Leaves the dev server's sockets unconnected, so that a saved file does not reload the page.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

    await runTest(page);

    expect(pageErrors).toEqual([]);
  },
});

export { expect };

async function waitForLaunch(page: Page) {
  await page.waitForFunction(() => "devHooks" in window, undefined, { timeout: 60_000 });
}

/** `scenario` is a comma-separated list of names from dev/scenarios.ts; the default is the sample data. */
export async function openPreview(page: Page, scenario = "") {
  await page.goto(scenario ? `/?scenario=${scenario}` : "/");
  await waitForLaunch(page);
}

export async function relaunchApp(page: Page) {
  await page.reload();
  await waitForLaunch(page);
}
