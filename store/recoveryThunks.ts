import {
  listClaimingCaptureIds,
  listMediaFiles,
  type MediaInventory,
  recoverCameraFile,
  recoverSidecar,
} from "../services/recoveryService";
import { type Sidecar, writeSidecar } from "../services/sidecarService";
import { runForEach, tryOperation } from "../services/tasks";
import { selectCaptureNames } from "./captureSelectors";
import { selectAllCaptures, selectCaptureById, selectCaptureEntities } from "./capturesSlice";
import { completeMarkedDeletes } from "./deleteThunks";
import { pairRemoved } from "./pairsSlice";
import { syncPairProjects } from "./pairThunks";
import { restoreCaptures, restoreProjects } from "./restoreThunks";
import type { AppThunk, CapturesState } from "./types";

/** Returns each original without a record to the library. One that fails is tried again at the next launch. */
function recoverOrphans(
  inventory: MediaInventory,
  loadedCaptures: CapturesState["entities"],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, launch }) => {
    // While the camera's file exists, the file in the media directory may be a partial copy.
    const claimingIds = await listClaimingCaptureIds(device);
    const orphans = [...inventory.fileUriById].filter(
      ([id]) =>
        !(id in loadedCaptures) &&
        !launch.captureIds.has(id) &&
        !inventory.deletionMarkIds.has(id) &&
        !claimingIds.has(id),
    );
    const sidecars: Sidecar[] = [];
    await runForEach(device.clock, orphans, {}, async ([id, fileUri]) => {
      const sidecar = await recoverSidecar(device, id, fileUri).catch(() => null);
      if (sidecar !== null) sidecars.push(sidecar);
    });
    await dispatch(
      restoreProjects([...selectAllCaptures(getState()), ...sidecars.map(({ capture }) => capture)]),
    );
    dispatch(restoreCaptures(sidecars));
  };
}

/** Removes the pairs of captures that have neither a record nor an original. */
function repairPairs({ fileUriById }: MediaInventory): AppThunk {
  return (dispatch, getState) => {
    const isLost = (id: string): boolean => !selectCaptureById(getState(), id) && !fileUriById.has(id);
    for (const pair of getState().pairs) {
      if (isLost(pair.beforeId) || isLost(pair.afterId)) dispatch(pairRemoved(pair.id));
    }
    dispatch(syncPairProjects());
  };
}

function writeMissingSidecars(
  inventory: MediaInventory,
  loadedIds: readonly string[],
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { device }) => {
    const ids = loadedIds.filter((id) => !inventory.sidecarIds.has(id) && inventory.fileUriById.has(id));
    await runForEach(device.clock, ids, {}, async (id) => {
      const capture = selectCaptureById(getState(), id);
      if (!capture) return;
      const { projectName } = selectCaptureNames(getState(), capture);
      await tryOperation(writeSidecar(device, { capture, projectName, seq: capture.seq }));
    });
  };
}

/** Reconciles the records with the files that earlier launches left. Dispatch it right after loading. */
export function runRecovery(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, launch }) => {
    const loadedCaptures = selectCaptureEntities(getState());
    const loadedIds = getState().captures.ids;

    for (const uri of launch.leftoverCameraUris ?? []) await tryOperation(recoverCameraFile(device, uri));
    const inventory = await listMediaFiles(device);
    const deletionTargets = [...inventory.deletionMarkIds].map((id) => ({
      id,
      fileUri: inventory.fileUriById.get(id) ?? null,
    }));

    await dispatch(completeMarkedDeletes(deletionTargets));
    await dispatch(recoverOrphans(inventory, loadedCaptures));
    dispatch(repairPairs(inventory));
    await dispatch(writeMissingSidecars(inventory, loadedIds));
  };
}
