import { createUniqueFileName } from "../domain/fileNames";
import { expandTemplate } from "../domain/fileNameTemplate";
import { toLabeledValues, type FieldEntry } from "../domain/workFields";
import type { Capture } from "../types/records";
import { allocateCaptureName, regenerateFileName, selectExpandedName } from "./captureNaming";
import { capturesUpdated, selectCapturesByIds } from "./capturesSlice";
import { selectProjectById } from "./projectsSlice";
import type { AppThunk, RootState } from "./types";
import { selectStartingValues } from "./workFieldSelectors";

export interface FileNameInput {
  template: string;
  projectId: string | null;
  /** Null without a preset. */
  preset: { name: string; entries: readonly FieldEntry[] } | null;
}

/** Returns the name that a photo taken at `takenAt` would get. Reserves neither the name nor its `seq`. */
export function getNextFileName(
  { template, projectId, preset }: FileNameInput,
  takenAt: string,
): AppThunk<string> {
  return (_dispatch, getState, { nameIndex }) => {
    const project = selectProjectById(getState(), projectId);
    const presetValues = toLabeledValues(preset?.entries ?? []);
    const { fieldValues } = selectStartingValues(getState(), projectId, presetValues);
    const expandedName = expandTemplate(template.trim(), {
      takenAt,
      projectName: project?.name ?? null,
      presetName: preset?.name ?? null,
      fieldValues,
      seq: nameIndex.getNextSeq({ projectId, takenAt }),
    });
    return createUniqueFileName(expandedName, "jpg", (fileName) => nameIndex.hasFileName(fileName));
  };
}

/** A new name is not an edit of the capture's details, so `detailsEditedAt` stays. */
function renameCaptures(captures: readonly Capture[], getFileName: (capture: Capture) => string): AppThunk {
  return (dispatch) => {
    const renamedCaptures = captures.map((capture) => ({
      ...capture,
      fileName: getFileName(capture),
      revision: capture.revision + 1,
    }));
    if (renamedCaptures.length > 0) dispatch(capturesUpdated(renamedCaptures));
  };
}

/** Regenerates the file names that a project's new name has changed since `previousState`. */
export function refreshFileNames(ids: readonly string[], previousState: RootState): AppThunk {
  return (dispatch, getState, { nameIndex }) => {
    const state = getState();
    const captures = selectCapturesByIds(state, ids).filter(
      (capture) =>
        selectExpandedName(state, capture, capture.seq) !==
        selectExpandedName(previousState, capture, capture.seq),
    );
    dispatch(renameCaptures(captures, (capture) => regenerateFileName(state, nameIndex, capture)));
  };
}

/**
 * Gives each capture a free name, and leaves its current name to the other capture that has it. Two records
 * share a name if the write that took it was stored and the write that released it was not.
 */
export function resolveNameClashes(captures: readonly Capture[]): AppThunk {
  return (dispatch, getState, { nameIndex }) => {
    const state = getState();
    dispatch(
      renameCaptures(captures, (capture) => allocateCaptureName(state, nameIndex, capture, capture.seq)),
    );
  };
}
