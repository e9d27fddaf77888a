import { getRecentFix } from "../domain/location";
import { createTimestamp, getDay } from "../domain/timestamps";
import { inspectOriginal, moveToMediaDirectory } from "../services/originalService";
import { writeSidecar } from "../services/sidecarService";
import { tryOperation } from "../services/tasks";
import type {
  Capture,
  CaptureDraft,
  CaptureKind,
  KeptDetails,
  LocationFix,
  OriginalFile,
} from "../types/records";
import { createCaptureRecord } from "./captureNaming";
import { selectCaptureNames } from "./captureSelectors";
import { capturesAdded } from "./capturesSlice";
import { flushChanges } from "./persistence";
import { selectActivePreset } from "./presetsSlice";
import { selectActiveProject, selectProjectById } from "./projectsSlice";
import { saveSettled, saveStarted, selectLoadStatus } from "./sessionSlice";
import type { AppThunk, RootState } from "./types";
import { selectStartingValues } from "./workFieldSelectors";

/** Returns the kept details if they apply to the active project on `day`. */
export function selectKeptDetails(state: RootState, day: string): KeptDetails | null {
  const { keptDetails, activeProjectId } = state.settings;
  return keptDetails?.projectId === activeProjectId && keptDetails.day === day ? keptDetails : null;
}

/** Returns the details that a press at `takenAt` gives a capture, apart from its ID, kind and location. */
export function selectNextDetails(
  state: RootState,
  takenAt: string,
): Omit<CaptureDraft, "id" | "kind" | "location"> {
  const project = selectActiveProject(state);
  const preset = selectActivePreset(state);
  const keptDetails = selectKeptDetails(state, getDay(takenAt));
  return {
    takenAt,
    projectId: project?.id ?? null,
    presetId: preset?.id ?? null,
    presetName: preset?.name ?? null,
    filenameTemplate: preset?.filenameTemplate ?? state.settings.defaultTemplate,
    ...selectStartingValues(state, project?.id ?? null, preset, keptDetails),
    note: null,
    tag: keptDetails?.tag ?? null,
  };
}

/** Fixes the time, project, preset, field values and location of a capture. Dispatch it at the press. */
export function createDraft(kind: CaptureKind, lastFix: LocationFix | null): AppThunk<CaptureDraft> {
  return (_dispatch, getState, { device }) => {
    const state = getState();
    const nowMs = device.clock.getNowMs();
    return {
      id: device.idGenerator.createId(),
      kind,
      location: state.settings.locationEnabled ? getRecentFix(lastFix, nowMs) : null,
      ...selectNextDetails(state, createTimestamp(device.clock, nowMs)),
    };
  };
}

function addRecord(capture: CaptureDraft & OriginalFile, seq: number): AppThunk<Capture> {
  return (dispatch, getState, { nameIndex }) => {
    const isProjectDeleted = capture.projectId !== null && !selectProjectById(getState(), capture.projectId);
    if (isProjectDeleted) {
      const unassignedCapture = { ...capture, projectId: null };
      return dispatch(addRecord(unassignedCapture, nameIndex.allocateSeq(unassignedCapture)));
    }
    const record = createCaptureRecord(getState(), nameIndex, capture, seq);
    dispatch(capturesAdded([record]));
    return record;
  };
}

/**
 * Moves the camera's file to the media directory, hashes it, writes its sidecar and adds its record. If this
 * rejects, the file stays where it is and the next launch recovers it.
 */
export function saveCapture(draft: CaptureDraft, cameraFileUri: string): AppThunk<Promise<Capture>> {
  return async (dispatch, getState, { device, nameIndex, launch }) => {
    launch.captureIds.add(draft.id);
    // Requested before any I/O, so that overlapping saves are numbered in the order of their presses.
    const pendingSeq = launch.libraryLoaded.then(() => nameIndex.allocateSeq(draft));
    dispatch(saveStarted());
    try {
      const fileUri = await moveToMediaDirectory(device, cameraFileUri, draft.id);
      const capture = { ...draft, ...(await inspectOriginal(device, fileUri)) };
      const seq = selectLoadStatus(getState()) === "ready" ? await pendingSeq : null;
      const { projectName } = selectCaptureNames(getState(), draft);
      const hasSidecar = await tryOperation(writeSidecar(device, { capture, projectName, seq }));
      const record = dispatch(addRecord(capture, await pendingSeq));
      // The capture counts as saved once its hash is on disk, in the sidecar or in the record.
      if (!hasSidecar && !(await dispatch(flushChanges()))) {
        throw new Error(`Neither the sidecar nor the record of capture "${draft.id}" could be written`);
      }
      return record;
    } finally {
      dispatch(saveSettled());
    }
  };
}
