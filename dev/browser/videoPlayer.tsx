import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";

import type { VideoPlayer, VideoViewProps } from "../../types/media";
import type { FileStore } from "../../types/storage";
import { readBlob, useObjectUrl } from "./blobs";
import { encodeScaledImage } from "./jpegEncoding";

const FRAME_QUALITY = 0.9;

/** Firefox and Safari have no `captureStream`, and TypeScript 6 does not declare it. */
function hasAudioTrack(video: HTMLVideoElement & { captureStream?: () => MediaStream }): boolean {
  return (video.captureStream?.().getAudioTracks().length ?? 0) > 0;
}

function waitForEvent(video: HTMLVideoElement, eventName: "loadeddata" | "seeked"): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve);
    video.addEventListener("error", () =>
      reject(new Error(`Cannot decode the video: ${video.error?.message}`)),
    );
  });
}

async function seekVideo(video: HTMLVideoElement, timeSeconds: number): Promise<void> {
  video.currentTime = timeSeconds;
  await waitForEvent(video, "seeked");
}

export function createBrowserVideoPlayer(fileStore: FileStore): VideoPlayer {
  async function withVideo<T>(uri: string, callback: (video: HTMLVideoElement) => Promise<T>): Promise<T> {
    const src = URL.createObjectURL(await readBlob(fileStore, uri));
    const video = Object.assign(document.createElement("video"), { muted: true, preload: "auto", src });
    try {
      await waitForEvent(video, "loadeddata");
      return await callback(video);
    } finally {
      URL.revokeObjectURL(src);
    }
  }

  function VideoView({ uri, isActive, style, onError }: VideoViewProps): ReactElement {
    const objectUrl = useObjectUrl(fileStore, uri, onError);
    const videoRef = useRef<HTMLVideoElement>(null);

    useEffect(() => {
      if (!isActive) videoRef.current?.pause();
    }, [isActive]);

    return (
      <View style={style}>
        <video
          ref={videoRef}
          src={objectUrl}
          controls
          playsInline
          onError={() => onError?.()}
          style={{ position: "absolute", width: "100%", height: "100%" }}
        />
      </View>
    );
  }

  return {
    VideoView,
    readMetadata: (uri) =>
      withVideo(uri, async (video) => {
        const hasAudio = hasAudioTrack(video);
        // MediaRecorder writes no duration into the header; a seek to the end determines it.
        await seekVideo(video, Number.MAX_SAFE_INTEGER);
        const durationMs = Math.round(video.duration * 1000);
        return { width: video.videoWidth, height: video.videoHeight, durationMs, hasAudio };
      }),
    extractFrame: (sourceUri, destinationUri) =>
      withVideo(sourceUri, async (video) => {
        // A detached element has no frame to draw until it has completed a seek.
        await seekVideo(video, 0);
        const size = { width: video.videoWidth, height: video.videoHeight };
        await fileStore.write(destinationUri, encodeScaledImage(video, size, FRAME_QUALITY));
      }),
  };
}
