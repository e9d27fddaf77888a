import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { isPresetAvailable } from "../domain/presetGroups";
import type { Preset } from "../types/records";
import { smallCollectionsLoaded } from "./loadActions";
import { projectRemoved } from "./projectsSlice";
import type { RootState } from "./types";
import { upsertRecord } from "./upsertRecord";

export const presetsSlice = createSlice({
  name: "presets",
  initialState: [] as Preset[],
  reducers: {
    presetSaved: (presets, action: PayloadAction<Preset>) => upsertRecord(presets, action.payload),
    presetRemoved: (presets, action: PayloadAction<string>) =>
      presets.filter(({ id }) => id !== action.payload),
  },
  extraReducers: (builder) => {
    builder.addCase(smallCollectionsLoaded, (_presets, action) => action.payload.presets);
    builder.addCase(projectRemoved, (presets, action) =>
      presets.filter(({ projectId }) => projectId !== action.payload),
    );
  },
});

export const { presetSaved, presetRemoved } = presetsSlice.actions;

export const selectPresets = (state: RootState): Preset[] => state.presets;

export function selectPresetById(state: RootState, id: string | null): Preset | undefined {
  return id === null ? undefined : selectPresets(state).find((preset) => preset.id === id);
}

/** Undefined if the chosen preset was deleted or belongs to a project other than the active one. */
export function selectActivePreset(state: RootState): Preset | undefined {
  const { activePresetId, activeProjectId } = state.settings;
  const preset = selectPresetById(state, activePresetId);
  return preset && isPresetAvailable(preset, activeProjectId) ? preset : undefined;
}
