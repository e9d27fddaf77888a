import { Directory, File, Paths } from "expo-file-system";
import * as legacy from "expo-file-system/legacy";

import { fileStore } from "../../adapters/fileStore";

// The current API runs on the module's own in-memory mock, which does not cover the legacy API.
jest.mock("expo-file-system/legacy", () => ({
  deleteAsync: jest.fn(),
  getFreeDiskStorageAsync: jest.fn(),
  getInfoAsync: jest.fn(),
  readDirectoryAsync: jest.fn(),
  writeAsStringAsync: jest.fn(),
}));

const SOURCE_URI = `${fileStore.cacheDirectory}Camera/source.jpg`;
const DESTINATION_URI = `${fileStore.documentDirectory}media/2027/destination.jpg`;

const readArray = async (uri: string) => [...(await fileStore.readBytes(uri))];

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

test("replaces the whole of a longer file", async () => {
  await fileStore.write(DESTINATION_URI, Uint8Array.of(1, 2, 3));
  await fileStore.write(DESTINATION_URI, Uint8Array.of(9));

  expect(await readArray(DESTINATION_URI)).toEqual([9]);
});

test("creates the parent directories before writing text", async () => {
  await fileStore.write(DESTINATION_URI, "Küche");

  expect(new File(DESTINATION_URI).parentDirectory.exists).toBe(true);
  expect(legacy.writeAsStringAsync).toHaveBeenCalledWith(DESTINATION_URI, "Küche");
});

test("moves a file into a directory that does not exist yet", async () => {
  await fileStore.write(SOURCE_URI, Uint8Array.of(1, 2));

  await fileStore.move(SOURCE_URI, DESTINATION_URI);

  expect(await readArray(DESTINATION_URI)).toEqual([1, 2]);
  expect(new File(SOURCE_URI).exists).toBe(false);
});

describe.each(["move", "copy"] as const)("%s", (methodName) => {
  beforeEach(() => fileStore.write(DESTINATION_URI, Uint8Array.of(7)));

  test("replaces the destination", async () => {
    await fileStore.write(SOURCE_URI, Uint8Array.of(1));

    await fileStore[methodName](SOURCE_URI, DESTINATION_URI);

    expect(await readArray(DESTINATION_URI)).toEqual([1]);
  });

  test("keeps the destination when the source is missing", async () => {
    await expect(fileStore[methodName](SOURCE_URI, DESTINATION_URI)).rejects.toThrow(SOURCE_URI);

    expect(await readArray(DESTINATION_URI)).toEqual([7]);
  });

  test("keeps a file that is its own destination", async () => {
    await fileStore[methodName](DESTINATION_URI, DESTINATION_URI);

    expect(await readArray(DESTINATION_URI)).toEqual([7]);
  });
});

test("reads in chunks, read-only, and ends with an empty array", async () => {
  await fileStore.write(SOURCE_URI, Uint8Array.of(1, 2, 3));
  const open = jest.spyOn(File.prototype, "open");

  const reader = fileStore.openReader(SOURCE_URI);
  const chunks = [reader.read(2), reader.read(2), reader.read(2)];
  reader.close();

  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
  expect(open).toHaveBeenCalledWith("r");
});

test("closes the file when a write fails", async () => {
  const close = jest.fn();
  const writeBytes = () => {
    throw new Error("ENOSPC");
  };
  jest.spyOn(File.prototype, "open").mockReturnValue({ writeBytes, close } as never);

  await expect(fileStore.write(SOURCE_URI, Uint8Array.of(1))).rejects.toThrow("ENOSPC");
  expect(close).toHaveBeenCalledTimes(1);
});

test("converts the modification time from seconds", async () => {
  jest
    .mocked(legacy.getInfoAsync)
    .mockResolvedValue({ exists: true, size: 5, modificationTime: 1799453347.123 } as never);

  expect(await fileStore.getInfo(SOURCE_URI)).toEqual({ sizeBytes: 5, modifiedAtMs: 1799453347123 });
});

test("treats what does not exist as empty", async () => {
  const directoryUri = `${fileStore.documentDirectory}absent/`;
  jest.mocked(legacy.getInfoAsync).mockResolvedValue({ exists: false } as never);

  await fileStore.remove(directoryUri);

  expect(legacy.deleteAsync).toHaveBeenCalledWith(directoryUri, { idempotent: true });
  expect(await fileStore.getInfo(SOURCE_URI)).toBeNull();
  expect(await fileStore.getDirectorySize(directoryUri)).toBe(0);
  expect(await fileStore.listDirectory(directoryUri)).toEqual([]);
});

test("rejects when an existing directory cannot be listed", async () => {
  const directory = new Directory(Paths.document, "media");
  directory.create();
  jest.mocked(legacy.readDirectoryAsync).mockRejectedValue(new Error("EIO"));

  await expect(fileStore.listDirectory(directory.uri)).rejects.toThrow("EIO");
});

test("reports the space that the app can use", async () => {
  jest.mocked(legacy.getFreeDiskStorageAsync).mockResolvedValue(123);

  expect(await fileStore.getFreeSpaceBytes()).toBe(123);
});
