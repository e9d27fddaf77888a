import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";

import type { DeviceLocale } from "../types/device";
import type {
  Capture,
  ComparePair,
  ExportJob,
  Preset,
  Project,
  RetiredSeq,
  Settings,
} from "../types/records";
import type { ThunkContext } from "./thunkContext";

export type LoadStatus = "starting" | "loadingCaptures" | "ready" | "readFailed" | "newerFormat";

/** Facts about the current launch. Not stored. */
export interface SessionState {
  loadStatus: LoadStatus;
  locale: DeviceLocale;
  hasCorruptData: boolean;
  writeFailureCount: number;
  recoveredCount: number;
  savingCount: number;
}

export interface CapturesState {
  /** Newest first. */
  ids: string[];
  entities: Record<string, Capture>;
}

export interface RootState {
  session: SessionState;
  settings: Settings;
  projects: Project[];
  presets: Preset[];
  captures: CapturesState;
  retiredSeqs: RetiredSeq[];
  pairs: ComparePair[];
  exportJobs: ExportJob[];
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
