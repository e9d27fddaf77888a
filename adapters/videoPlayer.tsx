import { useVideoPlayer, type VideoPlayerStatus, VideoView as NativeVideoView } from "expo-video";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import type { VideoPlayer, VideoViewProps } from "../types/media";
import { fileStore } from "./fileStore";
import { readMovieHeader } from "./movieHeader";

function VideoView({ uri, isActive, style, onError }: VideoViewProps): ReactElement {
  // The hook releases the player on unmount and when `uri` changes.
  const player = useVideoPlayer(uri);
  const checkStatus = useEffectEvent((status: VideoPlayerStatus) => {
    // iOS can fail a player in the background, and reloads it before the app is active again.
    if (status === "error" && AppState.currentState === "active") onError?.();
  });

  useEffect(() => {
    const subscriptions = [
      player.addListener("statusChange", ({ status }) => checkStatus(status)),
      AppState.addEventListener("change", () => checkStatus(player.status)),
    ];
    // The player starts loading during the render, so it may have failed already.
    checkStatus(player.status);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);

  useEffect(() => {
    if (!isActive) player.pause();
  }, [isActive, player]);

  return (
    <NativeVideoView
      player={player}
      nativeControls
      contentFit="contain"
      // Android's default SurfaceView ignores the transforms and clipping of a pager.
      surfaceType="textureView"
      style={style}
    />
  );
}

export const videoPlayer: VideoPlayer = {
  VideoView,

  async readMetadata(uri) {
    // A decoded frame proves that the video plays, and its size accounts for rotation; a track's does not.
    const frame = await getThumbnailAsync(uri, { time: 0, quality: 0.1 });
    await fileStore.remove(frame.uri);
    return { width: frame.width, height: frame.height, ...readMovieHeader(uri) };
  },

  async extractFrame(sourceUri, destinationUri) {
    const frame = await getThumbnailAsync(sourceUri, { time: 0, quality: 0.9 });
    await fileStore.move(frame.uri, destinationUri);
  },
};
