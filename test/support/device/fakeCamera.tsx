import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";

import type { FakeFileStore } from "../../../dev/fakes/fakeFileStore";
import type { Clock } from "../../../types/device";
import type { CameraHandle, ViewfinderProps } from "../../../types/media";
import { createDeferred } from "../deferred";
import { createJpeg } from "../jpeg";
import { createFakeVideo } from "./fakeVideoPlayer";

const MIN_VIDEO_DURATION_MS = 1000;
let defaultPhotoPromise: Promise<Uint8Array> | undefined;
let photoCount = 0;

/** Returns a 300 × 400 JPEG whose bytes differ on each call, by a comment segment after the SOI marker. */
async function createDistinctPhoto() {
  const jpeg = await (defaultPhotoPromise ??= createJpeg());
  photoCount += 1;
  const comment = Buffer.from(String(photoCount));
  const segmentHeader = Uint8Array.of(0xff, 0xfe, 0, comment.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, comment, jpeg.subarray(2)]);
}

export function createFakeCamera(fileStore: FakeFileStore, clock: Clock) {
  const outputDirectory = `${fileStore.cacheDirectory}Camera/`;
  const queuedPhotos: Uint8Array[] = [];
  const queuedErrors: Error[] = [];
  let viewfinderProps: Omit<ViewfinderProps, "ref"> | null = null;
  let pendingWrites = Promise.resolve();
  let recording: ReturnType<typeof createDeferred<void>> | null = null;
  let hasMountError = false;
  let isBusy = false;
  let fileCount = 0;

  async function writeOutputFile(extension: string, bytes: Uint8Array) {
    fileCount += 1;
    const uri = `${outputDirectory}${fileCount}.${extension}`;
    await fileStore.write(uri, bytes);
    return uri;
  }

  /** Applies the rules of the native camera: one call at a time, in the matching mode. */
  async function runCapture(mode: string, capture: () => Promise<string>) {
    if (isBusy) throw new Error("The camera is busy with another capture");
    if (viewfinderProps?.mode !== mode) throw new Error(`The viewfinder is not mounted in mode "${mode}"`);
    const error = queuedErrors.shift();
    if (error) throw error;
    isBusy = true;
    try {
      return await capture();
    } finally {
      isBusy = false;
    }
  }

  const handle: CameraHandle = {
    capturePhoto: () =>
      runCapture("photo", async () => {
        camera.photoCallCount += 1;
        await pendingWrites;
        if (viewfinderProps === null) throw new Error("The viewfinder unmounted during the capture");
        return camera.writePhoto();
      }),
    startRecording: (maxSizeBytes) =>
      runCapture("video", async () => {
        const hasAudio = !viewfinderProps?.isMuted;
        const startMs = clock.getNowMs();
        camera.recordings.push({ maxSizeBytes, hasAudio });
        recording = createDeferred();
        await recording.promise;
        const durationMs = Math.max(clock.getNowMs() - startMs, MIN_VIDEO_DURATION_MS);
        await pendingWrites;
        return camera.writeVideo({ durationMs, hasAudio });
      }),
    stopRecording() {
      recording?.resolve();
      recording = null;
    },
  };

  function Viewfinder({ ref, ...props }: ViewfinderProps) {
    useImperativeHandle(ref, () => handle, []);
    useEffect(() => {
      viewfinderProps = props;
    });
    useEffect(() => {
      if (hasMountError) viewfinderProps?.onMountError();
      else viewfinderProps?.onReady();
      return () => {
        viewfinderProps = null;
        handle.stopRecording();
      };
    }, []);
    return <View testID="viewfinder" style={props.style} />;
  }

  const camera = {
    Viewfinder,
    outputDirectory,
    photoCallCount: 0,
    recordings: [] as { maxSizeBytes: number; hasAudio: boolean }[],
    /** Returns null while no viewfinder is mounted. */
    getViewfinderProps: () => viewfinderProps,
    isRecording: () => recording !== null,
    /** Ends the recording without the user, as reaching `maxSizeBytes` does. */
    endRecording: handle.stopRecording,
    /** Makes `bytes` the next photo. */
    queuePhoto(bytes: Uint8Array) {
      queuedPhotos.push(bytes);
    },
    failNextCapture(error = new Error("The capture failed")) {
      queuedErrors.push(error);
    },
    /** Applies to viewfinders that mount later. */
    setMountError(shouldFail: boolean) {
      hasMountError = shouldFail;
    },
    /** Keeps every capture pending until the returned function is called. */
    pauseCaptures() {
      const { promise, resolve } = createDeferred();
      pendingWrites = promise;
      return resolve;
    },
    /** Writes the next photo to `outputDirectory` without a viewfinder, and resolves with its URI. */
    async writePhoto(): Promise<string> {
      return writeOutputFile("jpg", queuedPhotos.shift() ?? (await createDistinctPhoto()));
    },
    writeVideo: (metadata?: Parameters<typeof createFakeVideo>[0]) =>
      writeOutputFile("mp4", createFakeVideo(metadata)),
  };
  return camera;
}
