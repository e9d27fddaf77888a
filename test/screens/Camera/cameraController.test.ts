import { createCameraController } from "../../../screens/Camera/cameraController";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a camera that starts within 10 s of the press takes the photo", async () => {
  const camera = createCameraController();
  camera.setHandle({
    capturePhoto: async () => "1.jpg",
    startRecording: jest.fn(),
    stopRecording: jest.fn(),
  });

  const cameraCall = camera.capturePhoto();
  await jest.advanceTimersByTimeAsync(9_999);
  camera.setStatus("ready");
  await jest.advanceTimersByTimeAsync(10_000);

  await expect(cameraCall).resolves.toBe("1.jpg");
  expect(camera.getStatus()).toBe("ready");
});

test("a camera that has not started 10 s after the press fails every queued call", async () => {
  const camera = createCameraController();

  const results = Promise.allSettled([camera.capturePhoto(), camera.capturePhoto()]);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await results).toMatchObject([{ status: "rejected" }, { status: "rejected" }]);
  expect(camera.getStatus()).toBe("failed");
});
