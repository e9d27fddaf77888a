import {
  MAX_FIELD_LABEL_LENGTH,
  MAX_PRESET_CATEGORY_LENGTH,
  MAX_PRESET_NAME_LENGTH,
} from "../constants/limits";
import type { Preset, WorkFieldDef } from "../types/records";
import { formatFieldInput, parseFieldInput } from "./fieldInput";
import { getTemplateError } from "./fileNameTemplate";
import { getLengthError, normalizeName, trimToNull } from "./text";
import { getFieldKey, listFieldEntries, toLabeledValues, type FieldEntry } from "./workFields";

export type PresetValues = Omit<Preset, "id" | "createdAt">;

/** A labeled value of the preset that matches none of the project's work fields. */
export interface CustomValueRow {
  rowId: string;
  /** Null for a row that has not been saved. A saved key survives a rename, and with it its template token. */
  savedKey: string | null;
  label: string;
  text: string;
}

export interface PresetForm {
  name: string;
  category: string;
  projectId: string | null;
  /** The input text for each of the project's work fields, by key. */
  fieldTexts: Record<string, string>;
  customRows: CustomValueRow[];
  template: string;
}

export interface PresetFormContext {
  workFields: readonly WorkFieldDef[];
  decimalSeparator: string;
  /** Every preset except the one that the form edits. */
  otherPresets: readonly Preset[];
}

export interface PresetFormErrors {
  name: string | null;
  category: string | null;
  template: string | null;
  /** By work field key. Holds only the fields that have an error. */
  fields: Record<string, string>;
  /** By `rowId`. Holds only the rows that have an error. */
  customRows: Record<string, { label: string | null; text: string | null }>;
}

export function createPresetForm(
  preset: PresetValues,
  { workFields, decimalSeparator }: PresetFormContext,
): PresetForm {
  const fieldTexts = workFields.map(({ key, type }): [string, string] => [
    key,
    formatFieldInput(type, preset.fieldValues[key] ?? "", decimalSeparator),
  ]);
  return {
    name: preset.name,
    category: preset.category ?? "",
    projectId: preset.projectId,
    fieldTexts: Object.fromEntries(fieldTexts),
    customRows: listFieldEntries(preset)
      .filter(({ key }) => !workFields.some((field) => field.key === key))
      .map(({ key, label, value }) => ({ rowId: key, savedKey: key, label, text: value })),
    template: preset.filenameTemplate,
  };
}

function toCustomEntry({ savedKey, label, text }: CustomValueRow): FieldEntry {
  return { key: savedKey ?? getFieldKey(label), label: label.trim(), value: text.trim() };
}

/** Returns the values that the preset sets. Without a value for a work field, the project's default applies. */
export function listFormEntries(
  form: PresetForm,
  { workFields, decimalSeparator }: PresetFormContext,
): FieldEntry[] {
  const fieldEntries = workFields.map(({ key, label, type }) => ({
    key,
    label,
    value: parseFieldInput(type, form.fieldTexts[key] ?? "", decimalSeparator).value,
  }));
  return [...fieldEntries, ...form.customRows.map(toCustomEntry)].filter(
    ({ label, value }) => label !== "" && value !== "",
  );
}

export function toPresetValues(form: PresetForm, context: PresetFormContext): PresetValues {
  return {
    name: form.name.trim(),
    category: trimToNull(form.category),
    projectId: form.projectId,
    filenameTemplate: form.template.trim(),
    ...toLabeledValues(listFormEntries(form, context)),
  };
}

/** Two presets clash only if the picker could not tell them apart. */
function isNameTaken({ name, category, projectId }: PresetForm, otherPresets: readonly Preset[]): boolean {
  return otherPresets.some(
    (preset) =>
      preset.projectId === projectId &&
      normalizeName(preset.name) === normalizeName(name) &&
      normalizeName(preset.category ?? "") === normalizeName(category),
  );
}

function getNameError(form: PresetForm, otherPresets: readonly Preset[]): string | null {
  if (form.name.trim() === "") return "Enter a name for this preset.";
  if (isNameTaken(form, otherPresets)) return "You already have a preset with this name.";
  return getLengthError(form.name, MAX_PRESET_NAME_LENGTH);
}

function getLabelError(
  { key, label }: FieldEntry,
  precedingFields: readonly Pick<FieldEntry, "key" | "label">[],
): string | null {
  if (label === "") return "Enter a label.";
  const duplicate = precedingFields.find(
    (field) => field.key === key || normalizeName(field.label) === normalizeName(label),
  );
  return duplicate ? `“${duplicate.label}” is already above.` : getLengthError(label, MAX_FIELD_LABEL_LENGTH);
}

function getCustomRowErrors(form: PresetForm, context: PresetFormContext): PresetFormErrors["customRows"] {
  const errors: PresetFormErrors["customRows"] = {};
  const precedingFields: Pick<FieldEntry, "key" | "label">[] = [...context.workFields];
  for (const row of form.customRows) {
    const entry = toCustomEntry(row);
    if (entry.label === "" && entry.value === "") continue;
    const label = getLabelError(entry, precedingFields);
    const text =
      entry.value === ""
        ? "Enter a value."
        : parseFieldInput("text", row.text, context.decimalSeparator).error;
    if (label !== null || text !== null) errors[row.rowId] = { label, text };
    precedingFields.push(entry);
  }
  return errors;
}

export function validatePresetForm(form: PresetForm, context: PresetFormContext): PresetFormErrors {
  const fields: PresetFormErrors["fields"] = {};
  for (const { key, type } of context.workFields) {
    const { error } = parseFieldInput(type, form.fieldTexts[key] ?? "", context.decimalSeparator);
    if (error !== null) fields[key] = error;
  }
  return {
    name: getNameError(form, context.otherPresets),
    category: getLengthError(form.category, MAX_PRESET_CATEGORY_LENGTH),
    template: getTemplateError(form.template),
    fields,
    customRows: getCustomRowErrors(form, context),
  };
}

export function hasValueErrors({ fields, customRows }: PresetFormErrors): boolean {
  return Object.keys(fields).length > 0 || Object.keys(customRows).length > 0;
}

/** Returns "<name> copy", "<name> copy 2", ...: the first that is free, shortened to the name limit. */
export function createCopyName(form: PresetForm, presets: readonly Preset[]): string {
  const baseName = form.name.trim().replace(/ copy( \d+)?$/, "");
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? " copy" : ` copy ${copyNumber}`;
    // The cut must not leave half of a surrogate pair.
    const prefix = baseName.slice(0, MAX_PRESET_NAME_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, "");
    const name = prefix.trimEnd() + suffix;
    if (!isNameTaken({ ...form, name }, presets)) return name;
  }
}
