import { measureStorageUsage, removeDerivedFiles } from "../../services/storageUsageService";
import { createTestDevice } from "../support/testDevice";

async function setUpFiles() {
  const device = createTestDevice();
  const { documentDirectory, cacheDirectory } = device.fileStore;
  const originalUri = `${documentDirectory}media/a.jpg`;
  const cameraFileUri = `${device.camera.outputDirectory}b.jpg`;
  await device.fileStore.write(originalUri, new Uint8Array(1000));
  await device.fileStore.write(cameraFileUri, new Uint8Array(5000));
  await device.fileStore.write(`${cacheDirectory}temporary/1_a/a_stamped.jpg`, new Uint8Array(100));
  await device.fileStore.write(`${cacheDirectory}exports/job/report.pdf`, new Uint8Array(20));
  await device.fileStore.write(`${cacheDirectory}thumbnails/a.jpg`, new Uint8Array(3));
  return { device, originalUri, cameraFileUri };
}

test("measures originals and derived files separately", async () => {
  const { device } = await setUpFiles();

  expect(await measureStorageUsage(device)).toMatchObject({ mediaBytes: 1000, derivedBytes: 123 });
});

test("removes the derived files, and neither an original nor a file that awaits recovery", async () => {
  const { device, originalUri, cameraFileUri } = await setUpFiles();

  await removeDerivedFiles(device);

  expect([...device.fileStore.listFileUris()].sort()).toEqual([originalUri, cameraFileUri].sort());
});
