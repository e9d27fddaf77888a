import type { Page } from "@playwright/test";

/** Until the next reload, no hash of the preview settles. */
export function suspendHashing(page: Page) {
  return page.evaluate(() => {
    crypto.subtle.digest = () => new Promise(() => undefined);
  });
}

/** Until the next reload, every hash of the preview rejects. */
export function failHashing(page: Page) {
  return page.evaluate(() => {
    crypto.subtle.digest = () => Promise.reject(new Error("Simulated digest failure"));
  });
}
