import { useCallback, useEffect, useState } from "react";

import { useDeviceServices } from "./useDeviceServices";

interface FreeSpace {
  /** Null before the first reading and after a failed one. */
  freeSpaceBytes: number | null;
  refreshFreeSpace: () => void;
}

/** Reads the free space each time `isActive` becomes true, and on request. */
export function useFreeSpace(isActive: boolean): FreeSpace {
  const { fileStore } = useDeviceServices();
  const [freeSpaceBytes, setFreeSpaceBytes] = useState<number | null>(null);

  const refreshFreeSpace = useCallback(() => {
    fileStore.getFreeSpaceBytes().then(setFreeSpaceBytes, () => setFreeSpaceBytes(null));
  }, [fileStore]);

  useEffect(() => {
    if (isActive) refreshFreeSpace();
  }, [isActive, refreshFreeSpace]);

  return { freeSpaceBytes, refreshFreeSpace };
}
