import { MAX_CHOICE_COUNT, MAX_FIELD_LABEL_LENGTH, MAX_FIELD_VALUE_LENGTH } from "../constants/limits";
import type { WorkFieldDef, WorkFieldType } from "../types/records";
import { formatFieldInput, parseFieldInput } from "./fieldInput";
import { getLengthError, normalizeName, trimToNull } from "./text";
import { getFieldKey } from "./workFields";

/** A work field as typed. */
export interface WorkFieldDraft {
  label: string;
  type: WorkFieldType;
  choices: string[];
  /** A choice that is typed and not yet added. Saving the field adds it. */
  pendingChoice: string;
  defaultValue: string;
}

export type WorkFieldErrors = Record<"label" | "pendingChoice" | "defaultValue", string | null>;

export function createFieldDraft(field: WorkFieldDef | null, decimalSeparator: string): WorkFieldDraft {
  const type = field?.type ?? "text";
  return {
    label: field?.label ?? "",
    type,
    choices: field?.choices ?? [],
    pendingChoice: "",
    defaultValue: formatFieldInput(type, field?.defaultValue ?? "", decimalSeparator),
  };
}

function includesName(names: readonly string[], name: string): boolean {
  return names.some((other) => normalizeName(other) === normalizeName(name));
}

export function getPendingChoiceError({ choices, pendingChoice }: WorkFieldDraft): string | null {
  if (pendingChoice.trim() === "") return choices.length === 0 ? "Add at least one choice." : null;
  if (choices.length >= MAX_CHOICE_COUNT) return `A field can have up to ${MAX_CHOICE_COUNT} choices.`;
  if (includesName(choices, pendingChoice)) return "This choice is already in the list.";
  return getLengthError(pendingChoice, MAX_FIELD_VALUE_LENGTH);
}

export function addPendingChoice(draft: WorkFieldDraft): WorkFieldDraft {
  const choice = trimToNull(draft.pendingChoice);
  return {
    ...draft,
    choices: choice === null ? draft.choices : [...draft.choices, choice],
    pendingChoice: "",
  };
}

function getLabelError(label: string, otherFields: readonly WorkFieldDef[]): string | null {
  if (label.trim() === "") return "Enter a label for the field.";
  const otherLabels = otherFields.map((field) => field.label);
  if (includesName(otherLabels, label)) return "This project already has a field with this label.";
  return getLengthError(label, MAX_FIELD_LABEL_LENGTH);
}

export function validateFieldDraft(
  draft: WorkFieldDraft,
  otherFields: readonly WorkFieldDef[],
  decimalSeparator: string,
): WorkFieldErrors {
  const isChoice = draft.type === "choice";
  return {
    label: getLabelError(draft.label, otherFields),
    pendingChoice: isChoice ? getPendingChoiceError(draft) : null,
    defaultValue: isChoice ? null : parseFieldInput(draft.type, draft.defaultValue, decimalSeparator).error,
  };
}

/** Adds a numeric suffix if a field that was renamed still holds the key of `label`. */
export function createFieldKey(label: string, otherFields: readonly WorkFieldDef[]): string {
  const takenKeys = new Set(otherFields.map(({ key }) => key));
  const baseKey = getFieldKey(label);
  let key = baseKey;
  for (let suffix = 2; takenKeys.has(key); suffix += 1) key = `${baseKey}-${suffix}`;
  return key;
}

/** `draft` must have passed `validateFieldDraft`. */
export function toWorkField(draft: WorkFieldDraft, key: string, decimalSeparator: string): WorkFieldDef {
  const { type } = draft;
  const choices = type === "choice" ? addPendingChoice(draft).choices : null;
  const { value } = parseFieldInput(type, draft.defaultValue, decimalSeparator);
  const defaultValue = choices === null || choices.includes(value) ? trimToNull(value) : null;
  return { key, label: draft.label.trim(), type, choices, defaultValue };
}
