import { act, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { useVideoPlayer } from "expo-video";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { useLayoutEffect } from "react";

import { fileStore } from "../../adapters/fileStore";
import { videoPlayer } from "../../adapters/videoPlayer";
import { setAppState } from "../support/systemEvents";

jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock("expo-video-thumbnails", () => ({ getThumbnailAsync: jest.fn() }));

const video = new File(Paths.document, "video.mp4");
const frame = new File(Paths.cache, "frame.jpg");

function mockPlayer() {
  const listeners = new Set<(event: { status: string }) => void>();
  const player = {
    status: "loading",
    pause: jest.fn(),
    addListener(_eventName: string, listener: (event: { status: string }) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setStatus(status: string) {
      player.status = status;
      listeners.forEach((listener) => listener({ status }));
    },
  };
  jest.mocked(useVideoPlayer).mockReturnValue(player as never);
  return player;
}

beforeEach(() => {
  video.write("");
  frame.write("jpeg");
  jest.mocked(getThumbnailAsync).mockResolvedValue({ uri: frame.uri, width: 1080, height: 1920 });
});

test("takes the upright size from a frame, and removes the frame", async () => {
  const remove = jest.spyOn(fileStore, "remove").mockResolvedValue();

  expect(await videoPlayer.readMetadata(video.uri)).toMatchObject({ width: 1080, height: 1920 });
  expect(remove).toHaveBeenCalledWith(frame.uri);
});

test("rejects when the video does not decode", async () => {
  jest.mocked(getThumbnailAsync).mockRejectedValue(new Error("Cannot open"));

  await expect(videoPlayer.readMetadata(video.uri)).rejects.toThrow("Cannot open");
});

test("moves the extracted frame to the destination", async () => {
  const destination = new File(Paths.cache, "thumbnails/video.jpg");

  await videoPlayer.extractFrame(video.uri, destination.uri);

  expect(await destination.text()).toBe("jpeg");
});

test("pauses when the view becomes inactive", () => {
  const player = mockPlayer();
  render(<videoPlayer.VideoView uri={video.uri} isActive style={null} />);
  expect(player.pause).not.toHaveBeenCalled();

  screen.rerender(<videoPlayer.VideoView uri={video.uri} isActive={false} style={null} />);

  expect(player.pause).toHaveBeenCalledTimes(1);
});

test("reports a playback error", () => {
  const player = mockPlayer();
  const onError = jest.fn();
  render(<videoPlayer.VideoView uri={video.uri} isActive style={null} onError={onError} />);

  act(() => player.setStatus("error"));

  expect(onError).toHaveBeenCalledTimes(1);
});

test("reports an error that occurs between the first render and its effects", () => {
  const player = mockPlayer();
  const onError = jest.fn();
  function LoadFailure() {
    useLayoutEffect(() => player.setStatus("error"), []);
    return <videoPlayer.VideoView uri={video.uri} isActive style={null} onError={onError} />;
  }

  render(<LoadFailure />);

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([
  ["readyToPlay", 0],
  ["error", 1],
])("after a background error, a status of %s on return reports %i errors", async (status, errorCount) => {
  const player = mockPlayer();
  const onError = jest.fn();
  render(<videoPlayer.VideoView uri={video.uri} isActive style={null} onError={onError} />);

  await setAppState("background");
  act(() => player.setStatus("error"));
  act(() => player.setStatus(status));
  await setAppState("active");

  expect(onError).toHaveBeenCalledTimes(errorCount);
});
