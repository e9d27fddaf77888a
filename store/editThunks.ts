import { shallowEqual } from "react-redux";

import { sortNewestFirst } from "../domain/captureOrder";
import { trimToNull } from "../domain/text";
import { createTimestamp } from "../domain/timestamps";
import { type FieldEntry, listFieldEntries, toOrderedValues } from "../domain/workFields";
import type { Capture, CaptureTag } from "../types/records";
import { regenerateFileName, selectExpandedName } from "./captureNaming";
import { capturesUpdated, selectCapturesByIds } from "./capturesSlice";
import { syncPairProjects } from "./pairThunks";
import { selectPresetById } from "./presetsSlice";
import { seqsRetired } from "./retiredSeqsSlice";
import type { AppThunk, RootState } from "./types";
import { selectWorkFields } from "./workFieldSelectors";

/** A property that is absent leaves the capture's value as it is. */
export interface CaptureEdit {
  projectId?: string | null;
  presetId?: string | null;
  tag?: CaptureTag | null;
  note?: string | null;
  /** Merged into the capture's fields; an empty value removes that field. */
  fields?: readonly FieldEntry[];
  /** True for details entered right after the capture, which do not set `detailsEditedAt`. */
  isInitialEntry?: boolean;
}

function applyPreset(state: RootState, capture: Capture, presetId: string | null): Capture {
  if (presetId === capture.presetId) return capture;
  const preset = selectPresetById(state, presetId);
  return {
    ...capture,
    presetId,
    presetName: preset?.name ?? null,
    filenameTemplate: preset?.filenameTemplate ?? state.settings.defaultTemplate,
  };
}

function applyEdit(state: RootState, capture: Capture, edit: CaptureEdit): Capture {
  const {
    projectId = capture.projectId,
    presetId = capture.presetId,
    tag = capture.tag,
    note = capture.note,
  } = edit;
  return {
    ...applyPreset(state, capture, presetId),
    ...toOrderedValues(selectWorkFields(state, projectId), [
      ...listFieldEntries(capture),
      ...(edit.fields ?? []),
    ]),
    projectId,
    tag,
    note: trimToNull(note),
  };
}

function hasSameDetails(a: Capture, b: Capture): boolean {
  return (
    a.projectId === b.projectId &&
    a.presetId === b.presetId &&
    a.tag === b.tag &&
    a.note === b.note &&
    shallowEqual(a.fieldValues, b.fieldValues)
  );
}

/** Changes details, and with them `seq` and `fileName`. The original and its hash are never touched. */
export function editCaptures(ids: readonly string[], edit: CaptureEdit): AppThunk {
  return (dispatch, getState, { device, nameIndex }) => {
    const state = getState();
    const editedAt = createTimestamp(device.clock);
    const movedCaptures: Capture[] = [];
    const editedCaptures: Capture[] = [];

    // Oldest first, so that moved captures are numbered in the order in which they were taken.
    for (const capture of sortNewestFirst(selectCapturesByIds(state, ids)).reverse()) {
      const edited = applyEdit(state, capture, edit);
      if (hasSameDetails(capture, edited)) continue;
      if (edited.projectId !== capture.projectId) {
        movedCaptures.push(capture);
        edited.seq = nameIndex.allocateSeq(edited);
      }
      if (selectExpandedName(state, edited, edited.seq) !== selectExpandedName(state, capture, capture.seq)) {
        edited.fileName = regenerateFileName(state, nameIndex, edited);
      }
      const detailsEditedAt = edit.isInitialEntry ? capture.detailsEditedAt : editedAt;
      editedCaptures.push({ ...edited, detailsEditedAt, revision: capture.revision + 1 });
    }

    if (editedCaptures.length > 0) dispatch(capturesUpdated(editedCaptures));
    if (movedCaptures.length > 0) {
      dispatch(seqsRetired(movedCaptures));
      dispatch(syncPairProjects());
    }
  };
}
