import type { CaptureDraft, LabeledValues } from "../types/records";
import { listFieldEntries, type FieldEntry } from "./workFields";

/** Returns the details that an After photo takes from its Before photo, instead of the camera's. */
export function getAfterDetails(
  beforeCapture: CaptureDraft,
): Omit<CaptureDraft, "id" | "kind" | "takenAt" | "location"> {
  const { projectId, presetId, presetName, filenameTemplate, fieldValues, fieldLabels } = beforeCapture;
  return {
    projectId,
    presetId,
    presetName,
    filenameTemplate,
    fieldValues,
    fieldLabels,
    note: null,
    tag: "after",
  };
}

/** Applies `entries` to `values`. An emptied field stays as an empty value, so that it overrides its default. */
export function getKeptValues(values: LabeledValues, entries: readonly FieldEntry[]): LabeledValues {
  const fieldValues = { ...values.fieldValues };
  const fieldLabels = { ...values.fieldLabels };
  for (const { key, label, value } of entries) {
    fieldValues[key] = value.trim();
    fieldLabels[key] = label;
  }
  return { fieldValues, fieldLabels };
}

/** Returns `nextValues`, overridden by the values in `keptValues` that the user had changed from `previousValues`. */
export function replaceStartingValues(
  keptValues: LabeledValues,
  previousValues: LabeledValues,
  nextValues: LabeledValues,
): LabeledValues {
  const changedEntries = listFieldEntries(keptValues).filter(
    ({ key, value }) => value !== (previousValues.fieldValues[key] ?? ""),
  );
  return getKeptValues(nextValues, changedEntries);
}
