import { useState } from "react";

import { formatFieldInput, parseFieldInput, type ParsedFieldInput } from "../domain/fieldInput";
import { listFieldEntries, type FieldEntry } from "../domain/workFields";
import { selectLocale } from "../store/sessionSlice";
import type { LabeledValues, WorkFieldDef } from "../types/records";
import { useAppSelector } from "./useAppStore";

interface ChangedEntry extends FieldEntry {
  /** The field that `value` was typed into. Null for a preset's value, which is already in its stored form. */
  typedField: WorkFieldDef | null;
}

export interface WorkFieldForm {
  rows: { field: WorkFieldDef; value: string; error: string | null }[];
  setValue: (field: WorkFieldDef, text: string) => void;
  /**
   * Applies `preset`, in place of the previous call's, to the fields that are empty or still have their value from
   * `startingValues`.
   */
  applyPreset: (preset: LabeledValues, startingValues: LabeledValues) => void;
  hasChanges: boolean;
  /** Returns the touched fields with their values in stored form, or shows the errors and returns null. */
  validate: () => FieldEntry[] | null;
}

/**
 * Returns `definitions`, then a field for each entry that has no definition. Such a field keeps the type that it
 * was typed into, so that a number is still parsed after a change of project.
 */
function listFields(
  definitions: readonly WorkFieldDef[],
  entries: readonly FieldEntry[],
  changeByKey: ReadonlyMap<string, ChangedEntry>,
): WorkFieldDef[] {
  const fieldByKey = new Map(definitions.map((field) => [field.key, field]));
  for (const { key, label } of [...entries, ...changeByKey.values()]) {
    if (fieldByKey.has(key)) continue;
    const textField: WorkFieldDef = { key, label, type: "text", choices: null, defaultValue: null };
    fieldByKey.set(key, changeByKey.get(key)?.typedField ?? textField);
  }
  return [...fieldByKey.values()];
}

/** Holds the state of `WorkFieldList`. A value that the user has not touched is never validated or rewritten. */
export function useWorkFieldForm(
  definitions: readonly WorkFieldDef[],
  initialValues: LabeledValues,
): WorkFieldForm {
  const { decimalSeparator } = useAppSelector(selectLocale);
  const [changeByKey, setChangeByKey] = useState<ReadonlyMap<string, ChangedEntry>>(new Map());
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const fields = listFields(definitions, listFieldEntries(initialValues), changeByKey);

  function getValue(key: string, changes = changeByKey): string {
    return changes.get(key)?.value ?? initialValues.fieldValues[key] ?? "";
  }

  function getInputText({ key, type }: WorkFieldDef): string {
    return changeByKey.get(key)?.typedField
      ? getValue(key)
      : formatFieldInput(type, getValue(key), decimalSeparator);
  }

  function parseField({ key, type }: WorkFieldDef): ParsedFieldInput {
    const value = getValue(key);
    return changeByKey.get(key)?.typedField
      ? parseFieldInput(type, value, decimalSeparator)
      : { value, error: null };
  }

  function setValue(field: WorkFieldDef, value: string): void {
    const { key, label } = field;
    setChangeByKey((changes) => new Map(changes).set(key, { key, label, value, typedField: field }));
  }

  function applyPreset(preset: LabeledValues, startingValues: LabeledValues): void {
    const changes = new Map([...changeByKey].filter(([, { typedField }]) => typedField !== null));
    for (const entry of listFieldEntries(preset)) {
      const value = getValue(entry.key, changes).trim();
      const isStartingValue = !changes.has(entry.key) && value === startingValues.fieldValues[entry.key];
      if (value === "" || isStartingValue) changes.set(entry.key, { ...entry, typedField: null });
    }
    setChangeByKey(changes);
  }

  const touchedFields = fields.filter(({ key }) => changeByKey.has(key));

  function validate(): FieldEntry[] | null {
    const hasError = touchedFields.some((field) => parseField(field).error !== null);
    setAreErrorsShown(hasError);
    if (hasError) return null;
    return touchedFields.map((field) => ({
      key: field.key,
      label: field.label,
      value: parseField(field).value,
    }));
  }

  return {
    rows: fields.map((field) => ({
      field,
      value: getInputText(field),
      error: areErrorsShown ? parseField(field).error : null,
    })),
    setValue,
    applyPreset,
    hasChanges: touchedFields.some(
      (field) => parseField(field).value !== (initialValues.fieldValues[field.key] ?? ""),
    ),
    validate,
  };
}
