import { useEffect, useEffectEvent, useRef, useState } from "react";

import { MIN_FREE_SPACE_BYTES } from "../../constants/limits";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useIsAppInForeground } from "../../hooks/useIsAppInForeground";
import { useToast } from "../../hooks/useToast";
import type { FileStore } from "../../types/storage";
import type { CameraController } from "./cameraController";
import type { VideoAudio } from "./useVideoAudio";

/** The camera stops somewhat short of `maxSizeBytes`, and does not report why it stopped. */
const SIZE_LIMIT_TOLERANCE_BYTES = 25_000_000;

export type InterruptionCause = "background" | "storage" | "camera";

interface ActiveRecording {
  stopController: AbortController;
  stopCause: "user" | "background" | null;
}

interface Recording {
  /** Null unless a recording is running or its file is being written. */
  startMs: number | null;
  isStopping: boolean;
  /** Unlike `startMs`, is current between a press and the next render. */
  hasStarted: () => boolean;
  /** Resolves with the URI of the camera's file when the recording ends. */
  startRecording: () => Promise<string>;
  stopRecording: () => void;
  /** Why the last recording ended without the user. */
  interruptionCause: InterruptionCause | null;
  clearInterruption: () => void;
}

/** Returns the free space above the reserve. A failed reading does not prevent a recording. */
async function readUsableBytes(fileStore: FileStore): Promise<number> {
  return (await fileStore.getFreeSpaceBytes().catch(() => Infinity)) - MIN_FREE_SPACE_BYTES;
}

export function useRecording(camera: CameraController, audio: VideoAudio): Recording {
  const { clock, fileStore, haptics, keepAwake } = useDeviceServices();
  const showToast = useToast();
  const isAppInForeground = useIsAppInForeground();
  const [startMs, setStartMs] = useState<number | null>(null);
  const [isStopping, setIsStopping] = useState(false);
  const [interruptionCause, setInterruptionCause] = useState<InterruptionCause | null>(null);
  const activeRef = useRef<ActiveRecording | null>(null);

  function requestStop(cause: "user" | "background"): void {
    const active = activeRef.current;
    if (active === null || active.stopCause !== null) return;
    active.stopCause = cause;
    active.stopController.abort();
  }

  function stopRecording(): void {
    haptics.play("shutter");
    requestStop("user");
  }

  async function getInterruptionCause({ stopCause }: ActiveRecording): Promise<InterruptionCause | null> {
    if (stopCause !== null) return stopCause === "user" ? null : stopCause;
    return (await readUsableBytes(fileStore)) < SIZE_LIMIT_TOLERANCE_BYTES ? "storage" : "camera";
  }

  async function startRecording(): Promise<string> {
    const active: ActiveRecording = { stopController: new AbortController(), stopCause: null };
    const { signal } = active.stopController;
    signal.addEventListener("abort", () => setIsStopping(true));
    activeRef.current = active;
    setStartMs(clock.getNowMs());
    setInterruptionCause(null);
    const releaseKeepAwake = keepAwake.acquire();
    try {
      const fileUri = await camera.startRecording(await readUsableBytes(fileStore), signal);
      setInterruptionCause(await getInterruptionCause(active));
      if (audio === "denied") showToast("Recorded without sound because microphone access is off.");
      return fileUri;
    } finally {
      releaseKeepAwake();
      activeRef.current = null;
      setStartMs(null);
      setIsStopping(false);
    }
  }

  const stopForBackground = useEffectEvent(() => requestStop("background"));
  useEffect(() => {
    if (!isAppInForeground) stopForBackground();
  }, [isAppInForeground]);
  useBackHandler(startMs !== null, stopRecording);

  return {
    startMs,
    isStopping,
    hasStarted: () => activeRef.current !== null,
    startRecording,
    stopRecording,
    interruptionCause,
    clearInterruption: () => setInterruptionCause(null),
  };
}
