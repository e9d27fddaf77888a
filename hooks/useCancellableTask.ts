import { useCallback, useEffect, useRef, useState } from "react";

import { getPercentage } from "../domain/progress";
import type { TaskOptions, TaskProgress } from "../types/tasks";
import { useDeviceServices } from "./useDeviceServices";

const PROGRESS_INTERVAL_MS = 250;

export type TaskOutcome<Value> =
  | { status: "completed"; value: Value }
  /** `value` is the partial result if the task resolved after the abort, and null if it rejected. */
  | { status: "cancelled"; value: Value | null }
  | { status: "failed"; error: unknown }
  /** Another task was running, so this one was not started. */
  | { status: "ignored" };

export interface CancellableTask {
  /** Null while no task is running. */
  progress: TaskProgress | null;
  /** Never rejects. `totalCount` is shown until the task first reports progress. */
  runTask: <Value>(
    totalCount: number,
    task: (options: Required<TaskOptions>) => Promise<Value>,
  ) => Promise<TaskOutcome<Value>>;
  cancelTask: () => void;
}

/** Forwards a report when its percentage differs from the last forwarded one or the interval has elapsed. */
function throttleProgress(onProgress: (progress: TaskProgress) => void): (progress: TaskProgress) => void {
  let lastPercentage = -1;
  let lastReportMs = 0;
  return (progress) => {
    const percentage = getPercentage(progress);
    const nowMs = performance.now();
    if (percentage === lastPercentage && nowMs - lastReportMs < PROGRESS_INTERVAL_MS) return;
    lastPercentage = percentage;
    lastReportMs = nowMs;
    onProgress(progress);
  };
}

/** Runs one task at a time with the screen kept awake, and aborts it when the component unmounts. */
export function useCancellableTask(): CancellableTask {
  const { keepAwake } = useDeviceServices();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback<CancellableTask["runTask"]>(
    async (totalCount, task) => {
      if (controllerRef.current !== null) return { status: "ignored" };
      const controller = new AbortController();
      const { signal } = controller;
      controllerRef.current = controller;
      setProgress({ completedCount: 0, totalCount });
      const onProgress = throttleProgress((nextProgress) => {
        if (controllerRef.current === controller) setProgress(nextProgress);
      });
      const releaseKeepAwake = keepAwake.acquire();
      try {
        const value = await task({ signal, onProgress });
        return signal.aborted ? { status: "cancelled", value } : { status: "completed", value };
      } catch (error) {
        return signal.aborted ? { status: "cancelled", value: null } : { status: "failed", error };
      } finally {
        releaseKeepAwake();
        controllerRef.current = null;
        setProgress(null);
      }
    },
    [keepAwake],
  );

  return { progress, runTask, cancelTask };
}
