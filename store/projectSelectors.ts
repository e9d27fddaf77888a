import { createSelector } from "@reduxjs/toolkit";

import { groupByProject } from "../domain/projectCaptures";
import type { Capture, Project } from "../types/records";
import { selectAllCaptures, selectCaptureById } from "./capturesSlice";
import { selectPairs } from "./pairsSlice";
import { selectPresets } from "./presetsSlice";
import { selectProjects } from "./projectsSlice";
import type { RootState } from "./types";

export interface ProjectContents {
  captureCount: number;
  presetCount: number;
  /** The pairs with at least one capture in the project. */
  pairCount: number;
}

const NO_CAPTURES: readonly Capture[] = [];

const selectCapturesByProject = createSelector([selectAllCaptures], groupByProject);

/** Newest first. A null `projectId` selects the captures with no project. */
export function selectProjectCaptures(state: RootState, projectId: string | null): readonly Capture[] {
  return selectCapturesByProject(state).get(projectId) ?? NO_CAPTURES;
}

/** Newest first. Returns a new array on every call; use it with `shallowEqual`. */
export function selectProjectCaptureIds(state: RootState, projectId: string | null): string[] {
  return selectProjectCaptures(state, projectId).map(({ id }) => id);
}

/** The active project first, then by the latest capture or, without one, by the time of creation. */
export const selectSortedProjects = createSelector(
  [selectProjects, selectCapturesByProject, (state: RootState) => state.settings.activeProjectId],
  (projects, capturesByProject, activeProjectId): Project[] =>
    projects
      .map((project) => {
        const lastUsedAt = capturesByProject.get(project.id)?.[0]?.takenAt ?? project.createdAt;
        return { project, rank: project.id === activeProjectId ? Infinity : Date.parse(lastUsedAt) };
      })
      .sort((a, b) => b.rank - a.rank)
      .map(({ project }) => project),
);

/** Returns a new object on every call; use it with `shallowEqual`. */
export function selectProjectContents(state: RootState, projectId: string): ProjectContents {
  const isInProject = (captureId: string): boolean =>
    selectCaptureById(state, captureId)?.projectId === projectId;
  return {
    captureCount: selectProjectCaptures(state, projectId).length,
    presetCount: selectPresets(state).filter((preset) => preset.projectId === projectId).length,
    pairCount: selectPairs(state).filter(
      ({ beforeId, afterId }) => isInProject(beforeId) || isInProject(afterId),
    ).length,
  };
}
