import { verifyCaptures } from "../../store/verifyThunks";
import { createDeferred } from "../support/deferred";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

test("an abort does not wait for a video's hash, and keeps the earlier results", async () => {
  const device = createTestDevice();
  const store = await launchStore(device);
  const photo = await addCapture(store, device);
  const video = await addCapture(store, device, { kind: "video" });
  const controller = new AbortController();
  jest
    .spyOn(device.hasher, "hashBytes")
    .mockResolvedValueOnce(photo.sha256)
    .mockImplementationOnce(() => {
      controller.abort();
      return createDeferred().promise;
    });

  const verifications = await store.dispatch(
    verifyCaptures([photo.id, video.id], { signal: controller.signal }),
  );

  expect(verifications).toMatchObject([{ captureId: photo.id, result: "match" }]);
});
