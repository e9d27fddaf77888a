import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Project } from "../types/records";
import { smallCollectionsLoaded } from "./loadActions";
import type { RootState } from "./types";
import { upsertRecord } from "./upsertRecord";

export const projectsSlice = createSlice({
  name: "projects",
  initialState: [] as Project[],
  reducers: {
    projectSaved: (projects, action: PayloadAction<Project>) => upsertRecord(projects, action.payload),
    projectRemoved: (projects, action: PayloadAction<string>) =>
      projects.filter(({ id }) => id !== action.payload),
  },
  extraReducers: (builder) => {
    builder.addCase(smallCollectionsLoaded, (_projects, action) => action.payload.projects);
  },
});

export const { projectSaved, projectRemoved } = projectsSlice.actions;

export const selectProjects = (state: RootState): Project[] => state.projects;

export const selectProjectsById = createSelector(
  [selectProjects],
  (projects): ReadonlyMap<string, Project> => new Map(projects.map((project) => [project.id, project])),
);

export function selectProjectById(state: RootState, id: string | null): Project | undefined {
  return id === null ? undefined : selectProjectsById(state).get(id);
}

export function selectActiveProject(state: RootState): Project | undefined {
  return selectProjectById(state, state.settings.activeProjectId);
}
