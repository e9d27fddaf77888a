import { readStoredCaptures, startRecording, stopRecording } from "../support/cameraActions";
import { renderApp } from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

test("with video audio off, no microphone prompt appears and the video has no audio", async () => {
  const device = createTestDevice();
  const user = await renderApp(device);

  await startRecording(user, device);
  await stopRecording(user);

  expect(device.permissions.prompts).not.toContain("microphone");
  expect(await readStoredCaptures(device)).toMatchObject([{ kind: "video", hasAudio: false }]);
});
