import { DEFAULT_SETTINGS } from "../constants/defaults";
import { listCameraFiles } from "../services/recoveryService";
import { NewerFormatError } from "../services/storage/format";
import { tryOperation } from "../services/tasks";
import { removeExpiredTemporaryFiles } from "../services/temporaryFileService";
import { cleanUpExports } from "./exportThunks";
import { resolveNameClashes } from "./fileNameThunks";
import { capturesLoaded, smallCollectionsLoaded } from "./loadActions";
import { flushChanges } from "./persistence";
import { runRecovery } from "./recoveryThunks";
import { corruptDataFound, loadFailed, selectLoadStatus } from "./sessionSlice";
import type { AppThunk } from "./types";

function loadSmallCollections(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository, launch }) => {
    await repository.loadSmallCollections();
    const [{ id: _id, ...settings } = { id: "settings", ...DEFAULT_SETTINGS }] =
      repository.settings.listRecords();
    launch.hasSmallCollections = true;
    dispatch(
      smallCollectionsLoaded({
        settings: { ...DEFAULT_SETTINGS, ...settings },
        projects: repository.projects.listRecords(),
        presets: repository.presets.listRecords(),
        retiredSeqs: repository.retiredSeqs.listRecords(),
        pairs: repository.pairs.listRecords(),
        exportJobs: repository.exportJobs.listRecords(),
      }),
    );
  };
}

function loadCaptures(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository, nameIndex, launch }) => {
    await repository.loadCaptures();
    const captures = repository.captures.listRecords();
    const clashingCaptures = nameIndex.load(captures, getState().retiredSeqs);
    if (repository.hasCorruptValues) dispatch(corruptDataFound());
    dispatch(capturesLoaded(captures));
    dispatch(resolveNameClashes(clashingCaptures));
    launch.resolveLibraryLoaded();
  };
}

/** Resolves with whether every key was read. */
function loadStoredData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { device, launch }) => {
    launch.isLoading = true;
    try {
      // Listed before the camera mounts, so that the list holds no file of this launch.
      launch.leftoverCameraUris ??= await listCameraFiles(device).catch(() => []);
      if (!launch.hasSmallCollections) await dispatch(loadSmallCollections());
      await dispatch(loadCaptures());
      return true;
    } catch (error) {
      dispatch(loadFailed(error instanceof NewerFormatError ? "newerFormat" : "readFailed"));
      return false;
    } finally {
      launch.isLoading = false;
    }
  };
}

/** Loads the stored data, then recovers and cleans up. Never rejects; dispatch it again to retry a failed read. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, launch }) => {
    if (launch.isLoading || selectLoadStatus(getState()) === "ready") return;
    if (!(await dispatch(loadStoredData()))) return;

    await tryOperation(dispatch(cleanUpExports()));
    await tryOperation(dispatch(runRecovery()));
    await dispatch(flushChanges());
    await tryOperation(removeExpiredTemporaryFiles(device));
  };
}
