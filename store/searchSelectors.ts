import { createSelector } from "@reduxjs/toolkit";

import { createCaptureSearch } from "../domain/captureSearch";
import { selectPresets } from "./presetsSlice";
import { selectProjects } from "./projectsSlice";

export const selectCaptureSearch = createSelector([selectProjects, selectPresets], createCaptureSearch);
