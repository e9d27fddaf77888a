import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ExportJob } from "../types/records";
import { smallCollectionsLoaded } from "./loadActions";
import type { RootState } from "./types";

const MAX_JOB_COUNT = 10;
/** Across all jobs, which every launch parses. This many IDs take 1.6 MB, so one job always fits in a key. */
const MAX_CAPTURE_ID_COUNT = 40_000;

type JobUpdate = Pick<ExportJob, "id" | "status"> & Partial<Pick<ExportJob, "outputUri" | "error">>;

/** Oldest first. */
export const exportJobsSlice = createSlice({
  name: "exportJobs",
  initialState: [] as ExportJob[],
  reducers: {
    /** Drops the oldest jobs that exceed a limit. A job that exceeds the ID limit by itself keeps its first IDs. */
    exportJobAdded(jobs, { payload: job }: PayloadAction<ExportJob>) {
      jobs.push({ ...job, captureIds: job.captureIds.slice(0, MAX_CAPTURE_ID_COUNT) });
      const countIds = (): number => jobs.reduce((total, { captureIds }) => total + captureIds.length, 0);
      while (jobs.length > MAX_JOB_COUNT || countIds() > MAX_CAPTURE_ID_COUNT) jobs.shift();
    },
    exportJobUpdated(jobs, { payload: update }: PayloadAction<JobUpdate>) {
      const job = jobs.find(({ id }) => id === update.id);
      if (job) Object.assign(job, update);
    },
    exportJobRemoved: (jobs, action: PayloadAction<string>) => jobs.filter(({ id }) => id !== action.payload),
  },
  extraReducers: (builder) => {
    builder.addCase(smallCollectionsLoaded, (_jobs, action) =>
      [...action.payload.exportJobs].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    );
  },
});

export const { exportJobAdded, exportJobUpdated, exportJobRemoved } = exportJobsSlice.actions;

export const selectExportJobs = (state: RootState): ExportJob[] => state.exportJobs;
