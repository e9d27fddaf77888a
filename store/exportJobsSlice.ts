import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ExportJob } from "../types/records";
import { smallCollectionsLoaded } from "./loadActions";
import type { RootState } from "./types";

const MAX_JOB_COUNT = 10;
/** The jobs share a key, and Android cannot read a value over 2 MB. This many IDs take 1.6 MB. */
const MAX_CAPTURE_ID_COUNT = 40_000;

type JobUpdate = Pick<ExportJob, "id" | "status"> & Partial<Pick<ExportJob, "outputUri" | "error">>;

/** Oldest first. */
export const exportJobsSlice = createSlice({
  name: "exportJobs",
  initialState: [] as ExportJob[],
  reducers: {
    /** Drops the oldest jobs until one more job, with the payload's number of IDs, is within both limits. */
    exportJobsPruned(jobs, { payload: addedIdCount }: PayloadAction<number>) {
      const countIds = (): number => jobs.reduce((total, job) => total + job.captureIds.length, addedIdCount);
      while (jobs.length >= MAX_JOB_COUNT || (jobs.length > 0 && countIds() > MAX_CAPTURE_ID_COUNT))
        jobs.shift();
    },
    /** A job that exceeds the ID limit by itself keeps only its first IDs, so that it can still be shared again. */
    exportJobAdded(jobs, { payload: job }: PayloadAction<ExportJob>) {
      jobs.push({ ...job, captureIds: job.captureIds.slice(0, MAX_CAPTURE_ID_COUNT) });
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

export const { exportJobsPruned, exportJobAdded, exportJobUpdated, exportJobRemoved } =
  exportJobsSlice.actions;

export const selectExportJobs = (state: RootState): ExportJob[] => state.exportJobs;
