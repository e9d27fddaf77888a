import AxeBuilder from "@axe-core/playwright";

import { loadScreenStates, openScreenState } from "../screenshots/harness/screenStates";
import { expect, test } from "./support/previewTest";

for (const state of loadScreenStates()) {
  test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
    await openScreenState(page, state);

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
    expect(seriousViolations).toEqual([]);
  });
}
