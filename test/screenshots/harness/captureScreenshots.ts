import path from "node:path";

import { test } from "../../e2e/support/previewTest";
import { loadScreenStates, openScreenState } from "./screenStates";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../screenshots");
const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
];

for (const state of loadScreenStates()) {
  for (const { width, height, insets } of PHONES) {
    const screenshotName = `${state.name}-${width}x${height}`;

    test(screenshotName, async ({ page, context }) => {
      await page.setViewportSize({ width, height });
      const session = await context.newCDPSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets });

      await openScreenState(page, state);

      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${screenshotName}.png`) });
    });
  }
}
