import { screen } from "@testing-library/react-native";

import { readStoredCaptures } from "../support/cameraActions";
import {
  editNote,
  formatHashGroups,
  renderCaptureDetail,
  setUpCaptures,
} from "../support/captureDetailActions";
import { computeSha256 } from "../support/sha256";
import { pressButton } from "../support/userActions";

test("a capture whose note was edited verifies as a match, with its hash unchanged", async () => {
  const { device, capture } = await setUpCaptures();
  const originalSha256 = computeSha256(device.fileStore.getBytes(capture.fileUri));
  const user = await renderCaptureDetail(device);

  await editNote(user, "New 200 A panel");
  await pressButton(user, "Save details");
  await pressButton(user, "Verify");

  expect(await screen.findByText("Match")).toBeOnTheScreen();
  expect(screen.getByText(formatHashGroups(originalSha256))).toBeOnTheScreen();
  expect(await readStoredCaptures(device)).toMatchObject([
    {
      note: "New 200 A panel",
      lastVerify: "match",
      sha256: originalSha256,
      hashRecordedAt: capture.hashRecordedAt,
    },
  ]);
});
