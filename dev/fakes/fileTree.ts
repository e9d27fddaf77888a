export interface FakeFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

/** Files by URI, with a directory index so that listing does not scan every file. */
export interface FileTree {
  getFile(uri: string): FakeFile | undefined;
  /** Also creates the parent directories. */
  setFile(uri: string, file: FakeFile): void;
  /** Removes a file or a directory with its contents. The parent directory remains. */
  removeEntry(uri: string): void;
  listNames(directoryUri: string): string[];
  /** Returns the URIs of the files under `directoryUri`, at any depth. */
  listFileUris(directoryUri: string): string[];
}

const ROOT_PATH = "file://";

function toPath(uri: string): string {
  return uri.endsWith("/") ? uri.slice(0, -1) : uri;
}

function splitPath(path: string): { parentPath: string; name: string } {
  const separatorIndex = path.lastIndexOf("/");
  return { parentPath: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}

export function createFileTree(onChange: (uri: string, file: FakeFile | null) => void): FileTree {
  const files = new Map<string, FakeFile>();
  const namesByDirectory = new Map<string, Set<string>>([[ROOT_PATH, new Set()]]);

  function addToParent(path: string): void {
    const { parentPath, name } = splitPath(path);
    const siblingNames = namesByDirectory.get(parentPath);
    if (siblingNames) {
      siblingNames.add(name);
      return;
    }
    namesByDirectory.set(parentPath, new Set([name]));
    addToParent(parentPath);
  }

  function listNames(directoryUri: string): string[] {
    return [...(namesByDirectory.get(toPath(directoryUri)) ?? [])];
  }

  function listChildPaths(directoryUri: string): string[] {
    return listNames(directoryUri).map((name) => `${toPath(directoryUri)}/${name}`);
  }

  function listFileUris(directoryUri: string): string[] {
    return listChildPaths(directoryUri).flatMap((path) => (files.has(path) ? [path] : listFileUris(path)));
  }

  function removeEntry(uri: string): void {
    const path = toPath(uri);
    listChildPaths(path).forEach(removeEntry);
    namesByDirectory.delete(path);
    const { parentPath, name } = splitPath(path);
    namesByDirectory.get(parentPath)?.delete(name);
    if (files.delete(path)) onChange(path, null);
  }

  return {
    getFile: (uri) => files.get(uri),
    setFile(uri, file) {
      if (!uri.startsWith(`${ROOT_PATH}/`) || uri.endsWith("/") || namesByDirectory.has(uri)) {
        throw new Error(`uri "${uri}" is not the absolute URI of a file`);
      }
      files.set(uri, file);
      addToParent(uri);
      onChange(uri, file);
    },
    removeEntry,
    listNames,
    listFileUris,
  };
}
