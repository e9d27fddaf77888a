import { useEffect } from "react";
import { View } from "react-native";

import type { FakeFileStore } from "../../../dev/fakes/fakeFileStore";
import type { VideoPlayer, VideoViewProps } from "../../../types/media";
import type { MediaMetadata } from "../../../types/records";
import { createJpeg } from "../jpeg";

const VIDEO_SIGNATURE = "FAKEVIDEO";
let videoCount = 0;

/** Returns a distinct small file that only the fake video player decodes. */
export function createFakeVideo(overrides: Partial<MediaMetadata> = {}) {
  const metadata = { width: 1080, height: 1920, durationMs: 3000, hasAudio: false, ...overrides };
  videoCount += 1;
  return new Uint8Array(Buffer.from([VIDEO_SIGNATURE, JSON.stringify(metadata), videoCount].join("\n")));
}

export function createFakeVideoPlayer(fileStore: FakeFileStore): VideoPlayer {
  async function readMetadata(uri: string): Promise<MediaMetadata> {
    const [signature, metadata] = Buffer.from(fileStore.getBytes(uri)).toString().split("\n");
    if (signature !== VIDEO_SIGNATURE) throw new Error(`File "${uri}" is not a video`);
    return JSON.parse(metadata);
  }

  function VideoView({ uri, isActive, style, onError }: VideoViewProps) {
    useEffect(() => {
      readMetadata(uri).catch(() => onError?.());
    }, [uri, onError]);
    return <View testID="video-view" style={style} {...{ uri, isActive }} />;
  }

  return {
    VideoView,
    readMetadata,
    async extractFrame(sourceUri, destinationUri) {
      const { width, height } = await readMetadata(sourceUri);
      await fileStore.write(destinationUri, await createJpeg({ width, height }));
    },
  };
}
