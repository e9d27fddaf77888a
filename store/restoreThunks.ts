import { getSeqId, getSeqKey, type NameIndex } from "../domain/nameIndex";
import { normalizeName } from "../domain/text";
import { createTimestamp } from "../domain/timestamps";
import { readSidecar, type Sidecar } from "../services/sidecarService";
import type { DeviceServices } from "../types/device";
import type { CaptureDraft } from "../types/records";
import { createCaptureRecord } from "./captureNaming";
import { capturesAdded, selectAllCaptures } from "./capturesSlice";
import { projectSaved, selectProjectById, selectProjects } from "./projectsSlice";
import { capturesRecovered } from "./sessionSlice";
import type { AppThunk, RootState } from "./types";

const UNKNOWN_PROJECT_NAME = "Recovered project";

function selectAvailableProjectName(state: RootState, name: string): string {
  const takenNames = new Set(selectProjects(state).map((project) => normalizeName(project.name)));
  let candidate = name;
  for (let count = 2; takenNames.has(normalizeName(candidate)); count += 1) candidate = `${name} ${count}`;
  return candidate;
}

/** Resolves with the name in the first sidecar that was written in the project. */
async function readProjectName(
  device: DeviceServices,
  projectId: string,
  captures: readonly CaptureDraft[],
): Promise<string> {
  for (const capture of captures) {
    if (capture.projectId !== projectId) continue;
    const sidecar = await readSidecar(device, capture.id).catch(() => null);
    if (sidecar?.capture.projectId === projectId && sidecar.projectName !== null) return sidecar.projectName;
  }
  return UNKNOWN_PROJECT_NAME;
}

/** Recreates each project that `captures` refer to and that has no record. */
export function restoreProjects(captures: readonly CaptureDraft[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const projectIds = [...new Set(captures.map(({ projectId }) => projectId))].filter((id) => id !== null);
    for (const id of projectIds.filter((projectId) => !selectProjectById(getState(), projectId))) {
      const storedName = await readProjectName(device, id, captures);
      const name = selectAvailableProjectName(getState(), storedName);
      const createdAt = createTimestamp(device.clock);
      dispatch(
        projectSaved({
          id,
          name,
          client: null,
          siteAddress: null,
          workFields: [],
          createdAt,
          updatedAt: createdAt,
          archived: false,
        }),
      );
    }
  };
}

/** Returns, by capture ID, the sidecars' own `seq` values that no other capture has or may have had. */
function selectReusableSeqs(
  state: RootState,
  nameIndex: NameIndex,
  sidecars: readonly Sidecar[],
): Map<string, number> {
  const takenSeqIds = new Set(selectAllCaptures(state).map((capture) => getSeqId(capture, capture.seq)));
  const retiredSeqByKey = new Map(state.retiredSeqs.map(({ id, seq }) => [id, seq]));
  const seqById = new Map<string, number>();
  for (const { capture, seq } of sidecars) {
    if (seq === null || seq <= (retiredSeqByKey.get(getSeqKey(capture)) ?? 0)) continue;
    const seqId = getSeqId(capture, seq);
    if (takenSeqIds.has(seqId) || nameIndex.hasAllocatedSeq(capture, seq)) continue;
    takenSeqIds.add(seqId);
    seqById.set(capture.id, seq);
  }
  return seqById;
}

/** Adds a record for each sidecar. */
export function restoreCaptures(sidecars: readonly Sidecar[]): AppThunk {
  return (dispatch, getState, { nameIndex }) => {
    if (sidecars.length === 0) return;
    const state = getState();
    const reusableSeqs = selectReusableSeqs(state, nameIndex, sidecars);
    const oldestFirst = sidecars
      .map(({ capture }) => ({ capture, instantMs: Date.parse(capture.takenAt) }))
      .sort((a, b) => a.instantMs - b.instantMs)
      .map(({ capture }) => capture);

    for (const capture of oldestFirst)
      nameIndex.reserveSeq(getSeqKey(capture), reusableSeqs.get(capture.id) ?? 0);
    const records = oldestFirst.map((capture) =>
      createCaptureRecord(
        state,
        nameIndex,
        capture,
        reusableSeqs.get(capture.id) ?? nameIndex.allocateSeq(capture),
      ),
    );
    dispatch(capturesAdded(records));
    dispatch(capturesRecovered(records.length));
  };
}
