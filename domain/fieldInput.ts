import { MAX_FIELD_VALUE_LENGTH } from "../constants/limits";
import type { WorkFieldType } from "../types/records";
import { formatNumberInput, parseNumberInput } from "./numbers";
import { getLengthError } from "./text";

export interface ParsedFieldInput {
  /** The value to store; empty for no value. Meaningful only if `error` is null. */
  value: string;
  error: string | null;
}

/** Returns the text with which the input of a work field starts. */
export function formatFieldInput(type: WorkFieldType, storedValue: string, decimalSeparator: string): string {
  return type === "number" ? formatNumberInput(storedValue, decimalSeparator) : storedValue;
}

export function parseFieldInput(
  type: WorkFieldType,
  text: string,
  decimalSeparator: string,
): ParsedFieldInput {
  const value = text.trim();
  const error = getLengthError(value, MAX_FIELD_VALUE_LENGTH);
  if (type !== "number" || value === "" || error !== null) return { value, error };

  const number = parseNumberInput(value, decimalSeparator);
  return number === null
    ? { value, error: `Enter a number, such as 12 or 1${decimalSeparator}5.` }
    : { value: number, error: null };
}
