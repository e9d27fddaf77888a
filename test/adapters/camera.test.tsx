import { act, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
import { Platform } from "react-native";

import { camera } from "../../adapters/camera";
import type { CameraHandle, ViewfinderProps } from "../../types/media";
import { createNativeError } from "./nativeError";

const PHOTO_URI = "file:///mock/cache/Camera/photo.jpg";
const VIDEO_URI = "file:///mock/cache/Camera/video.mov";

const getNativeProps = () => screen.UNSAFE_getByType(CameraView).props;
const reportReady = () => act(() => getNativeProps().onCameraReady());

function mountViewfinder(initialProps: Partial<ViewfinderProps> = {}) {
  const ref = createRef<CameraHandle>();
  const createElement = (props: Partial<ViewfinderProps>) => (
    <camera.Viewfinder
      ref={ref}
      mode="photo"
      facing="back"
      flash="auto"
      isTorchOn={false}
      zoom={0}
      isMuted
      onReady={jest.fn()}
      onMountError={jest.fn()}
      style={null}
      {...props}
    />
  );
  render(createElement(initialProps));
  return {
    handle: ref.current!,
    setProps: (props: Partial<ViewfinderProps>) => screen.rerender(createElement(props)),
    takePicture: jest
      .spyOn(CameraView.prototype, "takePictureAsync")
      .mockResolvedValue({ uri: PHOTO_URI } as never),
    record: jest.spyOn(CameraView.prototype, "recordAsync").mockResolvedValue({ uri: VIDEO_URI }),
    stop: jest.spyOn(CameraView.prototype, "stopRecording").mockReturnValue(),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("names the directory in which expo-camera writes", () => {
  expect(camera.outputDirectory).toBe("file:///mock/cache/Camera/");
});

test("asks for the camera's own bytes", async () => {
  const { handle, takePicture } = mountViewfinder();

  await expect(handle.capturePhoto()).resolves.toBe(PHOTO_URI);
  expect(takePicture).toHaveBeenCalledWith({ skipProcessing: true, exif: true, quality: 0.9 });
});

test("rejects when the camera resolves without a URI", async () => {
  const { handle, takePicture } = mountViewfinder();
  takePicture.mockResolvedValue({ width: 3, height: 4 } as never);

  await expect(handle.capturePhoto()).rejects.toThrow("without a file URI");
});

test("times out a photo that never settles", async () => {
  const { handle, takePicture } = mountViewfinder();
  takePicture.mockReturnValue(new Promise(() => {}));

  const outcome = handle.capturePhoto().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ name: "TimeoutError" });
});

test("does not retry a failed photo", async () => {
  const { handle, takePicture } = mountViewfinder();
  takePicture.mockRejectedValue(createNativeError("ERR_CAMERA_IMAGE_CAPTURE"));

  await expect(handle.capturePhoto()).rejects.toMatchObject({ code: "ERR_CAMERA_IMAGE_CAPTURE" });
  expect(takePicture).toHaveBeenCalledTimes(1);
});

test("mounts muted in picture mode, and switches to video once ready", () => {
  mountViewfinder({ mode: "video", isMuted: false });
  expect(getNativeProps()).toMatchObject({ mode: "picture", mute: true });

  reportReady();

  expect(getNativeProps()).toMatchObject({ mode: "video", mute: false });
});

test.each([
  [1_999_999_999.5, 1_999_999_999],
  [2_000_000_000, 2_000_000_000],
  [2_000_000_001, 2_000_000_000],
])("records H.264 with a limit of %d bytes as %d", async (maxSizeBytes, maxFileSize) => {
  const { handle, record } = mountViewfinder();

  await expect(handle.startRecording(maxSizeBytes)).resolves.toBe(VIDEO_URI);
  expect(record).toHaveBeenCalledWith({ codec: "avc1", maxFileSize });
});

test("retries while iOS reports that the output is not ready", async () => {
  const { handle, record } = mountViewfinder();
  record.mockRejectedValueOnce(createNativeError("ERR_CAMERA_OUTPUT_NOT_READY"));

  const recording = handle.startRecording(1000);
  await jest.runAllTimersAsync();

  await expect(recording).resolves.toBe(VIDEO_URI);
});

test("rejects when the output never becomes ready", async () => {
  const { handle, record } = mountViewfinder();
  record.mockRejectedValue(createNativeError("ERR_CAMERA_OUTPUT_NOT_READY"));

  const outcome = handle.startRecording(1000).catch((error) => error.message);
  await jest.runAllTimersAsync();

  expect(await outcome).toBe("The camera was not ready after 3000 ms");
});

test("does not start a recording that was stopped during the retries", async () => {
  const { handle, record } = mountViewfinder();
  record.mockRejectedValueOnce(createNativeError("ERR_CAMERA_OUTPUT_NOT_READY"));

  const outcome = handle.startRecording(1000).catch((error) => error.message);
  handle.stopRecording();
  await jest.runAllTimersAsync();

  expect(await outcome).toMatch("stopped before it started");
  expect(record).toHaveBeenCalledTimes(1);
});

test("records again after a stop", async () => {
  const { handle, stop } = mountViewfinder();

  handle.stopRecording();

  expect(stop).toHaveBeenCalledTimes(1);
  await expect(handle.startRecording(1000)).resolves.toBe(VIDEO_URI);
});

test("waits for Android to bind the camera after a mode switch", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const { handle, record, setProps } = mountViewfinder();
  reportReady();
  setProps({ mode: "video" });

  const recording = handle.startRecording(1000);
  await jest.advanceTimersByTimeAsync(500);
  expect(record).not.toHaveBeenCalled();
  reportReady();
  await jest.runAllTimersAsync();

  await expect(recording).resolves.toBe(VIDEO_URI);
});

test("rejects after the viewfinder unmounts", async () => {
  const { handle } = mountViewfinder();

  screen.unmount();

  await expect(handle.capturePhoto()).rejects.toThrow("unmounted");
});
