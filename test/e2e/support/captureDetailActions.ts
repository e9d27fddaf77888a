import type { Page } from "@playwright/test";

const SAMPLE_PHOTO_NAME = /^Photo, .*Panel labeled and ready for inspection/;
export const SAMPLE_VIDEO_NAME = /^Video, /;

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

/** Goes from the camera to the first Library row that matches `rowName`, and resolves with its file name. */
export async function openCaptureDetail(page: Page, rowName = SAMPLE_PHOTO_NAME) {
  await getButton(page, "Library").click();
  await page.getByRole("button", { name: rowName }).first().click();
  return page.getByText(/^[\w-]+\.(jpg|mp4)$/).innerText();
}

export async function verifyCapture(page: Page, expectedResult: string) {
  await getButton(page, "Verify").click();
  await page.getByText(/^Checked today/).waitFor();
  await page.getByText(expectedResult, { exact: true }).last().waitFor();
}
