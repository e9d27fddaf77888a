import { mergeStartingValues, resolvePresetValues } from "../domain/workFields";
import type { LabeledValues, WorkFieldDef } from "../types/records";
import { selectProjectById } from "./projectsSlice";
import { selectLocale } from "./sessionSlice";
import type { RootState } from "./types";

export function selectWorkFields(state: RootState, projectId: string | null): readonly WorkFieldDef[] {
  return selectProjectById(state, projectId)?.workFields ?? [];
}

export function selectPresetValues(
  state: RootState,
  projectId: string | null,
  preset: LabeledValues | null | undefined,
): LabeledValues {
  return resolvePresetValues(
    preset,
    selectWorkFields(state, projectId),
    selectLocale(state).decimalSeparator,
  );
}

/** Returns the project's defaults, overridden by `preset` and then by `keptValues`. Not memoized. */
export function selectStartingValues(
  state: RootState,
  projectId: string | null,
  preset: LabeledValues | null | undefined,
  keptValues?: LabeledValues | null,
): LabeledValues {
  const presetValues = selectPresetValues(state, projectId, preset);
  return mergeStartingValues(selectWorkFields(state, projectId), [presetValues, keptValues]);
}
