import { screen } from "@testing-library/react-native";

import { DISCLAIMER_PATTERN, renderCaptureDetail, setUpCaptures } from "../support/captureDetailActions";
import { pressButton } from "../support/userActions";

test("a capture whose bytes were replaced verifies as a mismatch, with the disclaimer visible", async () => {
  const { device, capture } = await setUpCaptures();
  const user = await renderCaptureDetail(device);
  device.fileStore.replaceBytes(capture.fileUri, Uint8Array.of(1, 2, 3));

  await pressButton(user, "Verify");

  expect(await screen.findByText("Mismatch")).toBeVisible();
  expect(screen.getByText(DISCLAIMER_PATTERN)).toBeVisible();
});
