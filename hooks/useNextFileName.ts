import { useState, useSyncExternalStore } from "react";

import { createTimestamp } from "../domain/timestamps";
import { getNextFileName, type FileNameInput } from "../store/fileNameThunks";
import { useAppDispatch, useAppStore } from "./useAppStore";
import { useDeviceServices } from "./useDeviceServices";

/** Returns the name of the next photo, at the time of mounting. Follows captures that load or are saved later. */
export function useNextFileName(input: FileNameInput): string {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { clock } = useDeviceServices();
  const [takenAt] = useState(() => createTimestamp(clock));
  return useSyncExternalStore(store.subscribe, () => dispatch(getNextFileName(input, takenAt)));
}
