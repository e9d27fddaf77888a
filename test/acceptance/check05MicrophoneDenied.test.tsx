import { screen } from "@testing-library/react-native";

import { readStoredCaptures, startRecording, stopRecording } from "../support/cameraActions";
import { renderApp } from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";
import { pressButton } from "../support/userActions";

test("with video audio on and the microphone denied, the video is saved silent and a toast says why", async () => {
  const device = createTestDevice();
  device.permissions.setAnswer("microphone", "denied");
  const user = await renderApp(device);
  await pressButton(user, "Settings");
  await user.press(await screen.findByRole("switch", { name: /^Video audio/ }));
  await pressButton(user, "Back");

  await startRecording(user, device);
  await stopRecording(user);

  expect(screen.getByText("Recorded without sound because microphone access is off.")).toBeOnTheScreen();
  expect(await readStoredCaptures(device)).toMatchObject([{ kind: "video", hasAudio: false }]);
});
