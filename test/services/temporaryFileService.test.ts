import { createTemporaryDirectoryUri } from "../../services/temporaryFileService";
import { createTestDevice } from "../support/testDevice";
import { launchStore } from "../support/testStore";

test.each([
  [59, true],
  [60, true],
  [61, false],
])("a launch %i minutes after a share keeps the shared copy: %s", async (minuteCount, isKept) => {
  const device = createTestDevice();
  const uri = `${createTemporaryDirectoryUri(device)}copy.jpg`;
  device.fileStore.putFile(uri, "copy");
  device.clock.advanceBy(minuteCount * 60_000);

  await launchStore(device);

  expect(device.fileStore.hasFile(uri)).toBe(isKept);
});
