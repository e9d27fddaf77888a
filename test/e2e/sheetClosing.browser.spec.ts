import { expect, openPreview, test } from "./support/previewTest";

/** Runs in the page. Resolves once the sheet's "No preset" row is pressed, `frameCount` frames after it mounts. */
async function pressRowAfterMount(frameCount: number) {
  const row = await new Promise<HTMLElement>((resolve) => {
    new MutationObserver(() => {
      const element = document.querySelector<HTMLElement>('[role="dialog"] [role="radio"]');
      if (element) resolve(element);
    }).observe(document.body, { childList: true, subtree: true });
  });
  for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  row.click();
}

for (const frameCount of [0, 2, 4, 8]) {
  test(`a sheet that is hidden ${frameCount} frames after it mounts closes`, async ({ page }) => {
    await openPreview(page);
    const presetChip = page.getByRole("button", { name: /^Preset: / });
    await presetChip.waitFor();

    await Promise.all([page.evaluate(pressRowAfterMount, frameCount), presetChip.click()]);

    await expect(page.getByRole("dialog")).toHaveCount(0);
  });
}
