import type { LabeledValues, WorkFieldDef } from "../types/records";
import { parseNumberInput } from "./numbers";
import { normalizeName } from "./text";

export interface FieldEntry {
  key: string;
  label: string;
  value: string;
}

/** Returns the same key for the same label in any script. The key is valid inside a `{field:key}` token. */
export function getFieldKey(label: string): string {
  const key = normalizeName(label).replace(/[\s{}]+/g, "-");
  // Keys index plain objects, where "constructor" would find an inherited member.
  return key in Object.prototype ? `${key}-field` : key;
}

export function listFieldEntries({ fieldValues, fieldLabels }: LabeledValues): FieldEntry[] {
  return Object.entries(fieldValues).map(([key, value]) => ({ key, label: fieldLabels[key] ?? key, value }));
}

/** Later entries override earlier ones, and an empty value removes the field. */
export function toLabeledValues(entries: readonly FieldEntry[]): LabeledValues {
  const lastEntryByKey = new Map(entries.map((entry) => [entry.key, entry]));
  const filledEntries = [...lastEntryByKey.values()].filter(({ value }) => value.trim() !== "");
  return {
    fieldValues: Object.fromEntries(filledEntries.map(({ key, value }) => [key, value.trim()])),
    fieldLabels: Object.fromEntries(filledEntries.map(({ key, label }) => [key, label])),
  };
}

/** Like `toLabeledValues`, in the order of `workFields`. Entries that have no definition come last. */
export function toOrderedValues(
  workFields: readonly WorkFieldDef[],
  entries: readonly FieldEntry[],
): LabeledValues {
  const emptyEntries = workFields.map(({ key, label }) => ({ key, label, value: "" }));
  return toLabeledValues([...emptyEntries, ...entries]);
}

function listDefaultEntries(workFields: readonly WorkFieldDef[]): FieldEntry[] {
  return workFields.map(({ key, label, defaultValue }) => ({ key, label, value: defaultValue ?? "" }));
}

/**
 * Returns a preset's values for a project. A value that was typed as free text is parsed if the project has a
 * number field for it, and is omitted if it is not a number.
 */
export function resolvePresetValues(
  preset: LabeledValues | null | undefined,
  workFields: readonly WorkFieldDef[],
  decimalSeparator: string,
): LabeledValues {
  const entries = (preset ? listFieldEntries(preset) : []).map((entry) => {
    const isNumberField = workFields.some(({ key, type }) => key === entry.key && type === "number");
    if (!isNumberField) return entry;
    // A comma locale would parse a stored 1.234 as 1234.
    const isStoredForm = parseNumberInput(entry.value, ".") === entry.value;
    return isStoredForm ? entry : { ...entry, value: parseNumberInput(entry.value, decimalSeparator) ?? "" };
  });
  return toLabeledValues(entries);
}

/** Applies `overrides` in order to the fields' defaults. A defined field keeps its current label. */
export function mergeStartingValues(
  workFields: readonly WorkFieldDef[],
  overrides: readonly (LabeledValues | null | undefined)[],
): LabeledValues {
  const labelByKey = new Map(workFields.map(({ key, label }) => [key, label]));
  const overridingEntries = overrides
    .flatMap((values) => (values ? listFieldEntries(values) : []))
    .map((entry) => ({ ...entry, label: labelByKey.get(entry.key) ?? entry.label }));
  return toLabeledValues([...listDefaultEntries(workFields), ...overridingEntries]);
}
