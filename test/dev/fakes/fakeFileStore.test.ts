import { createFakeClock } from "../../../dev/fakes/fakeClock";
import { createFakeFileStore, type FakeFileStoreOptions } from "../../../dev/fakes/fakeFileStore";

const DIRECTORY_URI = "file:///app/documents/media/";
const FILE_URI = `${DIRECTORY_URI}a.jpg`;

function setUpFileStore(options: Partial<FakeFileStoreOptions> = {}) {
  return createFakeFileStore({ clock: createFakeClock({ nowMs: 1000 }), ...options });
}

test("lists only the direct entries of a directory", async () => {
  const fileStore = setUpFileStore();
  await fileStore.write(FILE_URI, "a");
  await fileStore.write(`${DIRECTORY_URI}nested/b.jpg`, "b");

  expect(await fileStore.listDirectory(DIRECTORY_URI)).toEqual(["a.jpg", "nested"]);
});

test("removing a directory removes its contents and frees their space", async () => {
  const fileStore = setUpFileStore({ freeSpaceBytes: 10 });
  await fileStore.write(`${DIRECTORY_URI}nested/b.jpg`, "1234");

  await fileStore.remove(DIRECTORY_URI);

  expect(fileStore.listFileUris()).toEqual([]);
  expect(await fileStore.getFreeSpaceBytes()).toBe(10);
});

test("a write that exceeds the free space rejects and leaves a truncated file", async () => {
  const fileStore = setUpFileStore({ freeSpaceBytes: 3 });

  await expect(fileStore.write(FILE_URI, "1234")).rejects.toThrow("ENOSPC");

  expect(await fileStore.readText(FILE_URI)).toBe("123");
});

test("a move needs no free space and keeps the modification time", async () => {
  const clock = createFakeClock({ nowMs: 1000 });
  const fileStore = setUpFileStore({ clock, freeSpaceBytes: 4 });
  await fileStore.write("file:///app/cache/a.jpg", "1234");
  clock.advanceBy(500);

  await fileStore.move("file:///app/cache/a.jpg", FILE_URI);

  expect(await fileStore.getInfo(FILE_URI)).toEqual({ sizeBytes: 4, modifiedAtMs: 1000 });
  expect(fileStore.listFileUris()).toEqual([FILE_URI]);
});

test("a reader returns what a writer appended, in chunks of at most byteCount", () => {
  const fileStore = setUpFileStore();
  const writer = fileStore.openWriter(FILE_URI);
  [Uint8Array.of(1), Uint8Array.of(2), Uint8Array.of(3, 4, 5)].forEach(writer.write);
  writer.close();

  const reader = fileStore.openReader(FILE_URI);

  expect([[...reader.read(3)], [...reader.read(3)], [...reader.read(3)]]).toEqual([[1, 2, 3], [4, 5], []]);
});

test("relocating the document directory moves its files", async () => {
  const fileStore = setUpFileStore();
  await fileStore.write(FILE_URI, "a");

  fileStore.relocateDocumentDirectory("file:///updated/documents/");

  expect(fileStore.documentDirectory).toBe("file:///updated/documents/");
  expect(fileStore.listFileUris()).toEqual(["file:///updated/documents/media/a.jpg"]);
});

test("reports changes but not the initial files", async () => {
  const onChange = jest.fn();
  const file = { bytes: Uint8Array.of(1), modifiedAtMs: 1 };
  const fileStore = setUpFileStore({ initialFiles: [[FILE_URI, file]], onChange });

  await fileStore.remove(DIRECTORY_URI);

  expect(onChange.mock.calls).toEqual([[FILE_URI, null]]);
});
