import type { Page } from "@playwright/test";

import { getButton, openCaptureDetail, verifyCapture } from "./support/captureDetailActions";
import { replaceFileBytes } from "./support/previewActions";
import { expect, openPreview, test } from "./support/previewTest";

const PHOTO_CENTER = { x: 195, y: 300 };

async function dragLeft(page: Page) {
  await page.mouse.move(320, PHOTO_CENTER.y);
  await page.mouse.down();
  await page.mouse.move(70, PHOTO_CENTER.y, { steps: 8 });
  await page.mouse.up();
}

async function getPhotoWidth(page: Page) {
  const box = await page
    .getByRole("dialog")
    .getByRole("img", { name: /^Photo / })
    .boundingBox();
  return Math.round(box?.width ?? 0);
}

test("on a small phone, Verify is in view at once and the disclaimer with a mismatch", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openPreview(page);
  await replaceFileBytes(page, await openCaptureDetail(page));
  await expect(getButton(page, "Verify")).toBeInViewport({ ratio: 1 });

  await verifyCapture(page, "Mismatch");

  await expect(page.getByText(/not legal proof/)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Verify")).toBeInViewport({ ratio: 1 });
});

test("a drag shows the next capture without opening the viewer", async ({ page }) => {
  await openPreview(page);
  await openCaptureDetail(page);

  await dragLeft(page);

  await expect(page.getByText(/^3 of \d+/)).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("in the viewer, a double tap zooms and a drag then pans instead of turning the page", async ({
  page,
}) => {
  await openPreview(page);
  await openCaptureDetail(page);
  await page.mouse.click(PHOTO_CENTER.x, PHOTO_CENTER.y);
  await expect.poll(() => getPhotoWidth(page)).toBe(390);

  await page.mouse.dblclick(PHOTO_CENTER.x, PHOTO_CENTER.y);
  await expect.poll(() => getPhotoWidth(page)).toBe(390 * 5);
  await dragLeft(page);

  await expect(page.getByRole("dialog").getByText(/^2 of \d+/)).toBeVisible();
});

test("in the viewer, a drag shows the next capture while the photo is not zoomed", async ({ page }) => {
  await openPreview(page);
  await openCaptureDetail(page);
  await getButton(page, "View full screen").click();
  await expect.poll(() => getPhotoWidth(page)).toBe(390);

  await dragLeft(page);

  await expect(page.getByRole("dialog").getByText(/^3 of \d+/)).toBeVisible();
});
