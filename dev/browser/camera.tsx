import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from "react";
import { StyleSheet, View } from "react-native";

import type { Camera, ViewfinderProps } from "../../types/media";
import type { FileStore } from "../../types/storage";
import { writeBlob } from "./blobs";
import { type CameraFeed, drawScene, encodeScene, getLensScale } from "./cameraFeed";
import { recordCanvas } from "./canvasRecorder";

const PHOTO_SIZE = { width: 1200, height: 1600 };

/** A slow zoom in and out, so that a recording of a still scene shows motion. */
function getZoomDrift(elapsedMs: number): number {
  return 0.03 * (1 - Math.cos(elapsedMs / 1500));
}

export function createSimulatedCamera(fileStore: FileStore, feed: CameraFeed): Camera {
  const outputDirectory = `${fileStore.cacheDirectory}Camera/`;
  const createOutputUri = (extension: string): string =>
    `${outputDirectory}${crypto.randomUUID()}.${extension}`;

  function Viewfinder({
    ref,
    facing,
    zoom,
    isMuted,
    isTorchOn,
    onReady,
    style,
  }: ViewfinderProps): ReactElement {
    const scene = useSyncExternalStore(feed.subscribe, feed.getScene);
    const recordingRef = useRef<AbortController>(null);
    const reportReady = useEffectEvent(onReady);

    useEffect(() => {
      reportReady();
      return () => recordingRef.current?.abort();
    }, []);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const uri = createOutputUri("jpg");
        const currentScene = feed.getScene();
        await fileStore.write(
          uri,
          currentScene.exactBytes ?? encodeScene(currentScene, { facing, zoom }, PHOTO_SIZE),
        );
        feed.advanceScene();
        return uri;
      },
      async startRecording(maxSizeBytes) {
        recordingRef.current = new AbortController();
        const video = await recordCanvas({
          drawFrame: (context, elapsedMs) =>
            drawScene(context, feed.getScene(), { facing, zoom: zoom + getZoomDrift(elapsedMs) }),
          isMuted,
          maxSizeBytes,
          stopSignal: recordingRef.current.signal,
        });
        const uri = createOutputUri(video.type.startsWith("video/mp4") ? "mp4" : "webm");
        await writeBlob(fileStore, uri, video);
        feed.advanceScene();
        return uri;
      },
      stopRecording: () => recordingRef.current?.abort(),
    }));

    return (
      <View style={[styles.container, style]}>
        <div
          data-testid="simulated-scene"
          style={{
            flex: 1,
            background: `center / cover url("${scene.image.src}")`,
            transform: `scale(${getLensScale({ facing, zoom }).join(", ")})`,
            filter: isTorchOn ? "brightness(1.25)" : undefined,
          }}
        />
      </View>
    );
  }

  return { Viewfinder, outputDirectory };
}

function FailingViewfinder({ onMountError, style }: ViewfinderProps): ReactElement {
  const reportMountError = useEffectEvent(onMountError);
  useEffect(() => reportMountError(), []);
  return <View style={style} />;
}

export function createFailingCamera(camera: Camera): Camera {
  return { ...camera, Viewfinder: FailingViewfinder };
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
});
