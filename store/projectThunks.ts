import { isPresetAvailable } from "../domain/presetGroups";
import type { ProjectValues } from "../domain/projects";
import { trimToNull } from "../domain/text";
import { createTimestamp } from "../domain/timestamps";
import type { Project } from "../types/records";
import type { TaskOptions } from "../types/tasks";
import { editCapturesInBatches } from "./bulkEditThunks";
import { deleteCaptures } from "./deleteThunks";
import { refreshFileNames } from "./fileNameThunks";
import { flushChanges } from "./persistence";
import { selectPresetById } from "./presetsSlice";
import { selectProjectCaptureIds, selectProjectCaptures } from "./projectSelectors";
import { projectRemoved, projectSaved, selectProjectById } from "./projectsSlice";
import { settingsChanged } from "./settingsSlice";
import type { AppThunk, RootState } from "./types";

/** What deleting a project does to its captures. */
export type CaptureDisposal = "unassign" | "delete";

export interface ProjectDeleteOutcome {
  isDeleted: boolean;
  /** The number of captures that are still in the project. */
  remainingCount: number;
}

/** Changing the project clears the kept details, and the active preset if it belongs to another project. */
export function activateProject(projectId: string | null): AppThunk {
  return (dispatch, getState) => {
    const { activeProjectId, activePresetId } = getState().settings;
    if (projectId === activeProjectId) return;
    const preset = selectPresetById(getState(), activePresetId);
    const isPresetUsable = preset !== undefined && isPresetAvailable(preset, projectId);
    dispatch(
      settingsChanged({
        activeProjectId: projectId,
        activePresetId: isPresetUsable ? activePresetId : null,
        keptDetails: null,
      }),
    );
  };
}

function deactivateProject(projectId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().settings.activeProjectId === projectId) dispatch(activateProject(null));
  };
}

function refreshProjectFileNames(projectId: string, previousState: RootState): AppThunk<Promise<void>> {
  return async (dispatch, getState, { launch }) => {
    await launch.libraryLoaded;
    const oldestFirstIds = selectProjectCaptureIds(getState(), projectId).reverse();
    dispatch(refreshFileNames(oldestFirstIds, previousState));
  };
}

/** Creates a project, or updates the one with `projectId`. `values` must have passed `validateProject`. */
export function saveProject(values: ProjectValues, projectId?: string): AppThunk<Project> {
  return (dispatch, getState, { device }) => {
    const previousState = getState();
    const previousProject = selectProjectById(previousState, projectId ?? null);
    const updatedAt = createTimestamp(device.clock);
    const project: Project = {
      id: previousProject?.id ?? device.idGenerator.createId(),
      name: values.name.trim(),
      client: trimToNull(values.client),
      siteAddress: trimToNull(values.siteAddress),
      workFields: values.workFields,
      archived: values.archived,
      createdAt: previousProject?.createdAt ?? updatedAt,
      updatedAt,
    };
    dispatch(projectSaved(project));
    if (project.archived) dispatch(deactivateProject(project.id));
    if (previousProject && previousProject.name !== project.name) {
      void dispatch(refreshProjectFileNames(project.id, previousState));
    }
    return project;
  };
}

/** Deletes a project and its presets, but only once it is stored that none of its captures remains. */
export function deleteProject(
  projectId: string,
  disposal: CaptureDisposal,
  options: TaskOptions = {},
): AppThunk<Promise<ProjectDeleteOutcome>> {
  return async (dispatch, getState, { launch }) => {
    await launch.libraryLoaded;
    const ids = selectProjectCaptureIds(getState(), projectId);
    if (disposal === "delete") await dispatch(deleteCaptures(ids, options));
    else await dispatch(editCapturesInBatches(ids, { projectId: null }, options));

    const isStored = await dispatch(flushChanges());
    const remainingCount = selectProjectCaptures(getState(), projectId).length;
    if (!isStored || remainingCount > 0) return { isDeleted: false, remainingCount };

    dispatch(deactivateProject(projectId));
    dispatch(projectRemoved(projectId));
    return { isDeleted: true, remainingCount };
  };
}
