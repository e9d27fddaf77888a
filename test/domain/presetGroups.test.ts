import { groupPresetsByCategory } from "../../domain/presetGroups";
import { buildPreset } from "../support/builders";

function listGroups(presets: [name: string, category: string | null][]) {
  return groupPresetsByCategory(presets.map(([name, category]) => buildPreset({ name, category }))).map(
    (group) => [group.category, group.presets.map(({ name }) => name)],
  );
}

test("sorts groups by category, with the uncategorized group last", () => {
  const groups = listGroups([
    ["Daily", null],
    ["Plumbing", "Rough-in"],
    ["Walkthrough", "Closeout"],
  ]);

  expect(groups.map(([category]) => category)).toEqual(["Closeout", "Rough-in", null]);
});

test("merges categories that differ only in case, and sorts their presets", () => {
  const groups = listGroups([
    ["Plumbing", "Rough-in"],
    ["electrical", "rough-in"],
  ]);

  expect(groups).toEqual([["Rough-in", ["electrical", "Plumbing"]]]);
});
