import type { Preset } from "../types/records";
import { normalizeName } from "./text";

export const NO_PRESET_LABEL = "No preset";

export interface PresetGroup {
  category: string | null;
  presets: Preset[];
}

/** Whether `preset` is global or belongs to `projectId`. */
export function isPresetAvailable(preset: Preset, projectId: string | null): boolean {
  return preset.projectId === null || preset.projectId === projectId;
}

function compareNames(a: string, b: string): number {
  return normalizeName(a).localeCompare(normalizeName(b));
}

function compareGroups(a: PresetGroup, b: PresetGroup): number {
  if (a.category === null) return 1;
  return b.category === null ? -1 : compareNames(a.category, b.category);
}

/** Sorts groups and presets by name, with the uncategorized group last. Categories are compared as names. */
export function groupPresetsByCategory(presets: readonly Preset[]): PresetGroup[] {
  const groupsByKey = new Map<string, PresetGroup>();
  for (const preset of presets) {
    const key = normalizeName(preset.category ?? "");
    const group = groupsByKey.get(key) ?? { category: preset.category, presets: [] };
    group.presets.push(preset);
    groupsByKey.set(key, group);
  }
  const groups = [...groupsByKey.values()];
  for (const group of groups) group.presets.sort((a, b) => compareNames(a.name, b.name));
  return groups.sort(compareGroups);
}
