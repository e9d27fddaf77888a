import { verifyCapture } from "../../services/integrityService";
import { computeSha256 } from "../support/sha256";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";

const SIXTEEN_MIB = 16 * 1024 * 1024;

async function setUpCapture() {
  const device = createTestDevice();
  return { device, capture: await addCapture(await launchStore(device), device) };
}

test("reports a match for an unchanged file", async () => {
  const { device, capture } = await setUpCapture();

  expect((await verifyCapture(device, capture)).result).toBe("match");
});

test("reports a mismatch with the current hash after one bit changes", async () => {
  const { device, capture } = await setUpCapture();
  const changedBytes = device.fileStore
    .getBytes(capture.fileUri)
    .map((byte, index) => (index === 99 ? byte ^ 1 : byte));
  device.fileStore.replaceBytes(capture.fileUri, changedBytes);

  const verification = await verifyCapture(device, capture);

  expect(verification).toMatchObject({ result: "mismatch", sha256: computeSha256(changedBytes) });
});

test("reports a removed file as missing", async () => {
  const { device, capture } = await setUpCapture();
  device.fileStore.deleteEntry(capture.fileUri);

  expect((await verifyCapture(device, capture)).result).toBe("missing");
});

test("reports an unreadable file as missing", async () => {
  const { device, capture } = await setUpCapture();
  jest.spyOn(device.fileStore, "readBytes").mockRejectedValue(new Error("EACCES"));

  expect((await verifyCapture(device, capture)).result).toBe("missing");
});

test("reports a match after the document directory moves", async () => {
  const { device, capture } = await setUpCapture();
  device.fileStore.relocateDocumentDirectory("file:///updated-app/documents/");

  expect((await verifyCapture(device, capture)).result).toBe("match");
});

test.each([
  [SIXTEEN_MIB - 1, "read into JavaScript", 1],
  [SIXTEEN_MIB, "read into JavaScript", 1],
  [SIXTEEN_MIB + 1, "streamed natively", 0],
])("a file of %i bytes is %s", async (sizeBytes, _description, expectedReadCount) => {
  const { device, capture } = await setUpCapture();
  const bytes = new Uint8Array(sizeBytes);
  device.fileStore.replaceBytes(capture.fileUri, bytes);
  const readBytes = jest.spyOn(device.fileStore, "readBytes");

  const verification = await verifyCapture(device, capture);

  expect(verification.sha256).toBe(computeSha256(bytes));
  expect(readBytes).toHaveBeenCalledTimes(expectedReadCount);
});
