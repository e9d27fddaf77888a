import type { ScreenState } from "./harness/screenStates";

export const screenStates: ScreenState[] = [
  {
    name: "screen",
    async steps(page) {
      const presetChip = page.getByRole("button", { name: /^Preset: / });
      await presetChip.waitFor();
      // The preset picker normalizes category names while it renders.
      await page.evaluate(() =>
        Object.assign(String.prototype, {
          normalize() {
            throw new Error("Simulated render failure");
          },
        }),
      );
      await presetChip.click();
      await page.getByText("Something went wrong").waitFor();
    },
  },
];
