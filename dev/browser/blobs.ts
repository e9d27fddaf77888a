import { useEffect, useEffectEvent, useState } from "react";

import type { FileStore } from "../../types/storage";

export function createBlob(bytes: Uint8Array, type?: string): Blob {
  return new Blob([new Uint8Array(bytes)], { type });
}

export async function readBlob(fileStore: FileStore, uri: string, type?: string): Promise<Blob> {
  return createBlob(await fileStore.readBytes(uri), type);
}

export async function writeBlob(fileStore: FileStore, uri: string, blob: Blob): Promise<void> {
  await fileStore.write(uri, new Uint8Array(await blob.arrayBuffer()));
}

/** Returns an object URL for the file at `uri`; undefined until the file is read. */
export function useObjectUrl(fileStore: FileStore, uri: string, onError?: () => void): string | undefined {
  const [loadedFile, setLoadedFile] = useState<{ uri: string; objectUrl: string }>();
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let isCurrent = true;
    readBlob(fileStore, uri).then(
      (blob) => isCurrent && setLoadedFile({ uri, objectUrl: URL.createObjectURL(blob) }),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileStore, uri]);

  useEffect(() => () => loadedFile && URL.revokeObjectURL(loadedFile.objectUrl), [loadedFile]);

  return loadedFile?.uri === uri ? loadedFile.objectUrl : undefined;
}
