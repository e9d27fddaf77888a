import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

export function replaceFileBytes(page: Page, fileName: string) {
  return page.evaluate((name) => window.devHooks.replaceFileBytes(name), fileName);
}

export function deleteOriginal(page: Page, fileName: string) {
  return page.evaluate((name) => window.devHooks.deleteOriginal(name), fileName);
}

export function setCameraPhoto(page: Page, bytes: Uint8Array) {
  return page.evaluate((photoBytes) => window.devHooks.setCameraPhoto(photoBytes), new Uint8Array(bytes));
}

/** Runs `action` and resolves with the first file that it shares or saves. */
export async function readDownload(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent("download", { timeout: 60_000 }), action()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
