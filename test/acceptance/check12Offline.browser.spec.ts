import type { Page } from "@playwright/test";

import { getButton } from "../e2e/support/captureDetailActions";
import { createExport, openKitchenProject } from "../e2e/support/exportActions";
import { getCaptureItems, openLibrary } from "../e2e/support/libraryActions";
import { readPdf } from "../e2e/support/pdf";
import { readDownload } from "../e2e/support/previewActions";
import { expect, openPreview, test } from "../e2e/support/previewTest";
import { readArchive } from "../support/archiveReader";
import { computeSha256 } from "../support/sha256";

const NOTE = "Taken in airplane mode";

/** The fake printer's handler, and the bundled files that the fakes load: on a phone these are local. */
function isFakeDeviceRequest(url: URL, origin: string) {
  return url.origin === origin && (url.pathname === "/print" || url.pathname.startsWith("/assets/"));
}

/** Returns the array that collects the URL of every blocked request and socket. */
async function blockNetwork(page: Page) {
  const { origin } = new URL(page.url());
  const blockedUrls: string[] = [];
  page.on("websocket", (socket) => blockedUrls.push(socket.url()));
  await page.route(
    (url) => !isFakeDeviceRequest(url, origin),
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort("internetdisconnected");
    },
  );
  return blockedUrls;
}

async function shareExport(page: Page, type: "PDF" | "ZIP") {
  await createExport(page, type);
  const { bytes } = await readDownload(page, () => getButton(page, "Share").click());
  await getButton(page, "Close").click();
  return bytes;
}

test("capturing, browsing and exporting succeed with the network blocked", async ({ page }) => {
  test.slow();
  await openPreview(page);
  const blockedUrls = await blockNetwork(page);

  await getButton(page, "Take photo").click();
  await page.getByRole("textbox", { name: /^Note/ }).fill(NOTE);
  await getButton(page, "Save details").click();

  await openLibrary(page);
  await getCaptureItems(page).first().click();
  await expect(page.getByText(NOTE).last()).toBeAttached();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await openKitchenProject(page);
  const pages = await readPdf(await shareExport(page, "PDF"));
  const { json, contents } = await readArchive(await shareExport(page, "ZIP"));

  const newCapture = json.captures.find(({ note }) => note === NOTE);
  expect(computeSha256(contents[newCapture.path])).toBe(newCapture.sha256);
  expect(pages.map(({ text }) => text).join(" ")).toContain(NOTE);
  expect(blockedUrls).toEqual([]);
});
