import { createSlice } from "@reduxjs/toolkit";

import type { ExportJob } from "../types/records";
import { smallCollectionsLoaded } from "./loadActions";

export const exportJobsSlice = createSlice({
  name: "exportJobs",
  initialState: [] as ExportJob[],
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(smallCollectionsLoaded, (_jobs, action) => action.payload.exportJobs);
  },
});
