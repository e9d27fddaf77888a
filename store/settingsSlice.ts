import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS } from "../constants/defaults";
import type { TimeFormat } from "../domain/timestamps";
import type { Settings } from "../types/records";
import { smallCollectionsLoaded } from "./loadActions";
import { selectLocale } from "./sessionSlice";
import type { RootState } from "./types";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(smallCollectionsLoaded, (_settings, action) => action.payload.settings);
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;

export const selectTimeFormat = createSelector(
  [(state: RootState) => state.settings.dateFormat, selectLocale],
  (dateFormat, { uses24HourClock }): TimeFormat => ({ dateFormat, uses24HourClock }),
);
