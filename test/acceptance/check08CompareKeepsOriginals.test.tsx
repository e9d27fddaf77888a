import { screen } from "@testing-library/react-native";

import { readStoredCaptures } from "../support/cameraActions";
import { renderCaptureDetail } from "../support/captureDetailActions";
import { exportImage, openCompare } from "../support/compareActions";
import { createJpeg, decodeImage } from "../support/jpeg";
import { computeSha256 } from "../support/sha256";
import { createTestDevice } from "../support/testDevice";
import { addCapture, launchStore } from "../support/testStore";
import { getButton, pressButton } from "../support/userActions";

test("two tagged photos show in Compare with their timestamps, and an export leaves both hashes unchanged", async () => {
  const device = createTestDevice();
  const store = await launchStore(device);
  const photos = [await createJpeg({ color: "#FF0000" }), await createJpeg({ color: "#0000FF" })];
  const expectedHashes = photos.map((bytes) => computeSha256(bytes));
  device.camera.queuePhoto(photos[0]);
  const before = await addCapture(store, device, { takenAt: "2027-01-06T08:20:00.000-08:00" });
  device.camera.queuePhoto(photos[1]);
  const after = await addCapture(store, device, { takenAt: "2027-01-08T14:15:00.000-08:00" });
  const user = await renderCaptureDetail(device);
  await pressButton(user, "Before/After");
  await user.press(await screen.findByRole("radio", { name: /^Set as After/ }));
  await pressButton(user, "Next capture");
  await pressButton(user, "Before/After");
  await user.press(await screen.findByRole("radio", { name: /^Set as Before/ }));

  await openCompare(user);

  expect(screen.getByRole("adjustable")).toBeOnTheScreen();
  expect(getButton(/^Before photo/)).toHaveTextContent(/Jan 6, 2027.*8:20 AM/);
  expect(getButton(/^After photo/)).toHaveTextContent(/Jan 8, 2027.*2:15 PM/);
  await user.press(screen.getByRole("radio", { name: "Side by side" }));
  expect(getButton("Open the Before photo")).toContainElement(
    screen.getByLabelText(`Photo ${before.fileName}`),
  );
  expect(getButton("Open the After photo")).toContainElement(
    screen.getByLabelText(`Photo ${after.fileName}`),
  );

  await exportImage(user);
  await pressButton(user, "Share");

  const [[sharedFile]] = device.shareSheet.shares;
  expect(sharedFile.name).toBe("20270108_Before-After.jpg");
  expect(await decodeImage(sharedFile.bytes)).toMatchObject({ format: "jpeg" });
  expect([before, after].map(({ fileUri }) => computeSha256(device.fileStore.getBytes(fileUri)))).toEqual(
    expectedHashes,
  );
  expect(await readStoredCaptures(device)).toMatchObject([
    { tag: "before", sha256: expectedHashes[0], lastVerify: "match" },
    { tag: "after", sha256: expectedHashes[1], lastVerify: "match" },
  ]);
});
