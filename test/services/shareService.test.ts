import { InsufficientSpaceError } from "../../services/freeSpace";
import { stageFiles } from "../../services/shareService";
import type { Capture } from "../../types/records";
import type { ShareOptions } from "../../types/sharing";
import type { TaskOptions } from "../../types/tasks";
import { buildCapture } from "../support/builders";
import { createJpeg } from "../support/jpeg";
import { createTestDevice } from "../support/testDevice";

const STAMPED: ShareOptions = { action: "share", photoVariant: "stamped", stampFields: [] };
const ORIGINAL: ShareOptions = { ...STAMPED, photoVariant: "original" };

async function setUpCaptures(...overrides: Partial<Capture>[]) {
  const device = createTestDevice();
  const { fileStore } = device;
  const captures = overrides.map((override) => buildCapture(override));
  for (const { fileUri } of captures)
    await fileStore.write(fileStore.documentDirectory + fileUri, await createJpeg());
  return {
    fileStore,
    captures,
    stageAll: (options: ShareOptions, taskOptions: TaskOptions = {}) =>
      stageFiles(device, captures, options, () => null, taskOptions),
    listCacheFiles: () => fileStore.listFileUris().filter((uri) => uri.startsWith(fileStore.cacheDirectory)),
  };
}

test.each([
  [ORIGINAL, ["Deck.jpg", "deck_2.jpg"]],
  [STAMPED, ["Deck_stamped.jpg", "deck_2_stamped.jpg"]],
])("gives distinct names to files whose names differ only in case (%#)", async (options, expectedNames) => {
  const { stageAll } = await setUpCaptures({ fileName: "Deck.jpg" }, { fileName: "deck.jpg" });

  const { stagedFiles } = await stageAll(options);

  expect(stagedFiles.map(({ fileName }) => fileName)).toEqual(expectedNames);
});

test("truncates a name of the maximum length to make room for the stamped suffix", async () => {
  const baseName = "a".repeat(100);
  const { stageAll } = await setUpCaptures({ fileName: `${baseName}.jpg` });

  const { stagedFiles } = await stageAll(STAMPED);

  expect(stagedFiles[0]?.fileName).toBe(`${baseName.slice(0, 92)}_stamped.jpg`);
});

test("does not overwrite the files of an earlier share", async () => {
  const { stageAll, listCacheFiles } = await setUpCaptures({});

  await stageAll(ORIGINAL);
  await stageAll(ORIGINAL);

  expect(listCacheFiles()).toHaveLength(2);
});

test("leaves the original unchanged when it stamps a copy", async () => {
  const { fileStore, captures, stageAll } = await setUpCaptures({});

  await stageAll(STAMPED);

  expect(fileStore.getBytes(captures[0]!.fileUri)).toEqual(await createJpeg());
});

test("skips a photo that does not decode and stages the rest", async () => {
  const { fileStore, captures, stageAll } = await setUpCaptures({ fileName: "a.jpg" }, { fileName: "b.jpg" });
  fileStore.replaceBytes(captures[0]!.fileUri, Uint8Array.of(1, 2, 3));

  expect(await stageAll(STAMPED)).toMatchObject({
    stagedFiles: [{ fileName: "b_stamped.jpg" }],
    skippedFiles: [{ fileName: "a.jpg", reason: "decodeFailed" }],
  });
});

test("skips a file whose copy fails and stages the rest", async () => {
  const { fileStore, stageAll } = await setUpCaptures({ fileName: "a.jpg" }, { fileName: "b.jpg" });
  jest.spyOn(fileStore, "copy").mockRejectedValueOnce(new Error("I/O error"));

  expect(await stageAll(ORIGINAL)).toMatchObject({
    stagedFiles: [{ fileName: "b.jpg" }],
    skippedFiles: [{ fileName: "a.jpg", reason: "copyFailed" }],
  });
});

test("reports progress after each file", async () => {
  const { stageAll } = await setUpCaptures({}, {});
  const completedCounts: number[] = [];

  await stageAll(ORIGINAL, { onProgress: ({ completedCount }) => completedCounts.push(completedCount) });

  expect(completedCounts).toEqual([0, 1, 2]);
});

test("leaves no file when cancelled", async () => {
  const { stageAll, listCacheFiles } = await setUpCaptures({}, {});
  const controller = new AbortController();

  await stageAll(ORIGINAL, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 1 && controller.abort(),
  });

  expect(listCacheFiles()).toEqual([]);
});

describe.each([
  ["share", 100_000],
  ["save", 200_000],
] as const)("to %s a 100,000-byte original", (action, requiredBytes) => {
  async function stageWithFreeSpace(freeSpaceBytes: number) {
    const { fileStore, stageAll } = await setUpCaptures({ sizeBytes: 100_000 });
    fileStore.setFreeSpaceBytes(freeSpaceBytes);
    return stageAll({ ...ORIGINAL, action });
  }

  test(`rejects with less than ${requiredBytes} bytes free`, async () => {
    await expect(stageWithFreeSpace(requiredBytes - 1)).rejects.toThrow(InsufficientSpaceError);
  });

  test.each([requiredBytes, requiredBytes + 1])("stages it with %i bytes free", async (freeSpaceBytes) => {
    expect((await stageWithFreeSpace(freeSpaceBytes)).stagedFiles).toHaveLength(1);
  });
});
