import { NameIndex } from "../domain/nameIndex";
import { Repository } from "../services/storage/repository";
import type { DeviceServices } from "../types/device";

/** The progress of the current launch, which startup, saving and recovery coordinate on. */
interface Launch {
  isLoading: boolean;
  hasSmallCollections: boolean;
  /** The files that earlier launches left in the camera's cache; null until they are listed. */
  leftoverCameraUris: string[] | null;
  /** The captures taken in this launch, which recovery ignores. */
  captureIds: Set<string>;
  libraryLoaded: Promise<void>;
  resolveLibraryLoaded: () => void;
}

/** The thunks' extra argument: the device, and the mutable objects that live as long as the store. */
export interface ThunkContext {
  device: DeviceServices;
  repository: Repository;
  nameIndex: NameIndex;
  launch: Launch;
}

export function createThunkContext(device: DeviceServices): ThunkContext {
  let resolveLibraryLoaded!: () => void;
  const libraryLoaded = new Promise<void>((resolve) => {
    resolveLibraryLoaded = resolve;
  });
  return {
    device,
    repository: new Repository(device),
    nameIndex: new NameIndex(),
    launch: {
      isLoading: false,
      hasSmallCollections: false,
      leftoverCameraUris: null,
      captureIds: new Set(),
      libraryLoaded,
      resolveLibraryLoaded,
    },
  };
}
