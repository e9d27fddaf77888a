import { useState } from "react";

import { formatFieldInput, parseFieldInput, type ParsedFieldInput } from "../domain/fieldInput";
import { listFieldEntries, type FieldEntry } from "../domain/workFields";
import { selectLocale } from "../store/sessionSlice";
import type { LabeledValues, WorkFieldDef } from "../types/records";
import { useAppSelector } from "./useAppStore";

interface ChangedEntry extends FieldEntry {
  /** Typed text is parsed. A preset's value is already in its stored form. */
  isTyped: boolean;
}

export interface WorkFieldForm {
  rows: { field: WorkFieldDef; value: string; error: string | null }[];
  setValue: (field: WorkFieldDef, text: string) => void;
  fillEmptyFields: (values: LabeledValues) => void;
  hasChanges: boolean;
  /** Returns the touched fields with their values in stored form, or shows the errors and returns null. */
  validate: () => FieldEntry[] | null;
}

/** Returns `definitions`, then a text field for each entry that has no definition. */
function listFields(definitions: readonly WorkFieldDef[], entries: readonly FieldEntry[]): WorkFieldDef[] {
  const fieldByKey = new Map(definitions.map((field) => [field.key, field]));
  for (const { key, label } of entries) {
    if (!fieldByKey.has(key))
      fieldByKey.set(key, { key, label, type: "text", choices: null, defaultValue: null });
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
  const fields = listFields(definitions, [...listFieldEntries(initialValues), ...changeByKey.values()]);

  function getValue(key: string): string {
    return changeByKey.get(key)?.value ?? initialValues.fieldValues[key] ?? "";
  }

  function getInputText({ key, type }: WorkFieldDef): string {
    return changeByKey.get(key)?.isTyped
      ? getValue(key)
      : formatFieldInput(type, getValue(key), decimalSeparator);
  }

  function parseField({ key, type }: WorkFieldDef): ParsedFieldInput {
    const value = getValue(key);
    return changeByKey.get(key)?.isTyped
      ? parseFieldInput(type, value, decimalSeparator)
      : { value, error: null };
  }

  function addChanges(entries: readonly ChangedEntry[]): void {
    setChangeByKey(
      (changes) => new Map([...changes, ...entries.map((entry) => [entry.key, entry] as const)]),
    );
  }

  function fillEmptyFields(values: LabeledValues): void {
    const missingEntries = listFieldEntries(values).filter(({ key }) => getValue(key).trim() === "");
    addChanges(missingEntries.map((entry) => ({ ...entry, isTyped: false })));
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
    setValue: ({ key, label }, value) => addChanges([{ key, label, value, isTyped: true }]),
    fillEmptyFields,
    hasChanges: touchedFields.some(
      (field) => parseField(field).value !== (initialValues.fieldValues[field.key] ?? ""),
    ),
    validate,
  };
}
