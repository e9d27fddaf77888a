import type { PresetValues } from "../domain/presetForm";
import { createTimestamp } from "../domain/timestamps";
import type { Preset } from "../types/records";
import { presetRemoved, presetSaved, selectPresetById } from "./presetsSlice";
import { settingsChanged } from "./settingsSlice";
import type { AppThunk } from "./types";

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

export function deletePreset(presetId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().settings.activePresetId === presetId) dispatch(settingsChanged({ activePresetId: null }));
    dispatch(presetRemoved(presetId));
  };
}
