import { replaceStartingValues } from "../domain/captureDetails";
import type { PresetValues } from "../domain/presetForm";
import { createTimestamp } from "../domain/timestamps";
import type { LabeledValues, Preset } from "../types/records";
import { presetRemoved, presetSaved, selectPresetById } from "./presetsSlice";
import { settingsChanged } from "./settingsSlice";
import type { AppThunk } from "./types";
import { selectStartingValues } from "./workFieldSelectors";

/** Creates a preset, or updates the one with `presetId`. Existing captures keep their values and names. */
export function savePreset(values: PresetValues, presetId: string | null): AppThunk<Preset> {
  return (dispatch, getState, { device }) => {
    const previousPreset = selectPresetById(getState(), presetId);
    const preset: Preset = {
      ...values,
      id: previousPreset?.id ?? device.idGenerator.createId(),
      createdAt: previousPreset?.createdAt ?? createTimestamp(device.clock),
    };
    dispatch(presetSaved(preset));
    return preset;
  };
}

/** The kept details follow the new preset, except for the values that the user entered. */
export function activatePreset(presetId: string | null): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { activeProjectId, activePresetId, keptDetails } = state.settings;
    const getStartingValues = (id: string | null): LabeledValues =>
      selectStartingValues(state, activeProjectId, selectPresetById(state, id));
    const nextKeptDetails = keptDetails && {
      ...keptDetails,
      ...replaceStartingValues(keptDetails, getStartingValues(activePresetId), getStartingValues(presetId)),
    };
    dispatch(settingsChanged({ activePresetId: presetId, keptDetails: nextKeptDetails }));
  };
}

export function deletePreset(presetId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().settings.activePresetId === presetId) dispatch(activatePreset(null));
    dispatch(presetRemoved(presetId));
  };
}
