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

function setUpRecorder() {
  const camera = createCameraController();
  const handle = { capturePhoto: jest.fn(), startRecording: jest.fn(), stopRecording: jest.fn() };
  camera.setHandle(handle);
  return { camera, handle, stopController: new AbortController() };
}

test("a recording that is stopped while the camera starts never begins", async () => {
  const { camera, handle, stopController } = setUpRecorder();

  const cameraCall = camera.startRecording(1000, stopController.signal);
  stopController.abort();
  camera.setStatus("ready");

  await expect(cameraCall).rejects.toThrow("before the recording started");
  expect(handle.startRecording).not.toHaveBeenCalled();
});

test("a maxSizeBytes of 0 is refused instead of recording without a limit", async () => {
  const { camera, handle, stopController } = setUpRecorder();
  camera.setStatus("ready");

  await expect(camera.startRecording(0, stopController.signal)).rejects.toThrow("maxSizeBytes=0");
  expect(handle.startRecording).not.toHaveBeenCalled();
});
