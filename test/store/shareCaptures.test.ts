import { stageCaptures } from "../../store/shareThunks";
import { verifyCaptures } from "../../store/verifyThunks";
import { buildFix } from "../support/builders";
import { createJpeg } from "../support/jpeg";
import { computeSha256 } from "../support/sha256";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

/** Stages the stamped copies of two photos that differ only in their location, and hashes them. */
async function hashStampedCopies(stampFields) {
  const device = createTestDevice();
  const store = await launchStore(device);
  const ids = [];
  for (const location of [buildFix({ lat: 45 }), buildFix({ lat: 12 })]) {
    device.camera.queuePhoto(await createJpeg());
    ids.push((await addCapture(store, device, { location })).id);
  }
  const options = { action: "share", photoVariant: "stamped", stampFields } as const;
  const { stagedFiles } = await store.dispatch(stageCaptures(ids, options));
  return stagedFiles.map(({ uri }) => computeSha256(device.fileStore.getBytes(uri)));
}

test("a stamped copy shows the location if the share's stamp has it", async () => {
  const [firstHash, secondHash] = await hashStampedCopies(["dateTime", "location"]);

  expect(firstHash).not.toBe(secondHash);
});

test("no byte of a stamped copy depends on the location if the share's stamp omits it", async () => {
  const [firstHash, secondHash] = await hashStampedCopies(["dateTime"]);

  expect(firstHash).toBe(secondHash);
});

test("a capture that was verified as missing is skipped and listed", async () => {
  const device = createTestDevice();
  const store = await launchStore(device);
  const { id, fileUri, fileName } = await addCapture(store, device);
  device.fileStore.deleteEntry(fileUri);
  await store.dispatch(verifyCaptures([id]));

  const result = await store.dispatch(
    stageCaptures([id], { action: "share", photoVariant: "original", stampFields: [] }),
  );

  expect(result).toEqual({ stagedFiles: [], skippedFiles: [{ fileName, reason: "missing" }] });
});
