import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { DeviceLocale } from "../types/device";
import { capturesLoaded, smallCollectionsLoaded } from "./loadActions";
import type { LoadStatus, RootState, SessionState } from "./types";

export const INITIAL_SESSION: SessionState = {
  loadStatus: "starting",
  locale: { uses24HourClock: false, decimalSeparator: ".", regionCode: null },
  hasCorruptData: false,
  writeFailureCount: 0,
  recoveredCount: 0,
  savingCount: 0,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState: INITIAL_SESSION,
  reducers: {
    loadFailed(session, action: PayloadAction<"readFailed" | "newerFormat">) {
      session.loadStatus = action.payload;
    },
    corruptDataFound(session) {
      session.hasCorruptData = true;
    },
    writeFailed(session) {
      session.writeFailureCount += 1;
    },
    capturesRecovered(session, action: PayloadAction<number>) {
      session.recoveredCount = action.payload;
    },
    saveStarted(session) {
      session.savingCount += 1;
    },
    saveSettled(session) {
      session.savingCount -= 1;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(smallCollectionsLoaded, (session) => {
      session.loadStatus = "loadingCaptures";
    });
    builder.addCase(capturesLoaded, (session) => {
      session.loadStatus = "ready";
    });
  },
});

export const { loadFailed, corruptDataFound, writeFailed, capturesRecovered, saveStarted, saveSettled } =
  sessionSlice.actions;

export const selectLoadStatus = (state: RootState): LoadStatus => state.session.loadStatus;
export const selectLocale = (state: RootState): DeviceLocale => state.session.locale;
export const selectHasCorruptData = (state: RootState): boolean => state.session.hasCorruptData;
export const selectWriteFailureCount = (state: RootState): number => state.session.writeFailureCount;
export const selectRecoveredCount = (state: RootState): number => state.session.recoveredCount;
export const selectSavingCount = (state: RootState): number => state.session.savingCount;
