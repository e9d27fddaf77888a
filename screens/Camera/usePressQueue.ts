import { useRef, useState } from "react";

import { MAX_QUEUED_PRESS_COUNT } from "../../constants/limits";

export interface PressQueue {
  /** The number of presses whose camera call has not settled. */
  queuedCount: number;
  isQueueFull: () => boolean;
  /** Counts `cameraCall` until it settles, and passes on its result. */
  trackCameraCall: (cameraCall: Promise<string>) => Promise<string>;
}

export function usePressQueue(): PressQueue {
  const [queuedCount, setQueuedCount] = useState(0);
  // Several presses can arrive before the next render, so the limit is not checked against the state.
  const queuedCountRef = useRef(0);

  function addToCount(delta: number): void {
    queuedCountRef.current += delta;
    setQueuedCount(queuedCountRef.current);
  }

  function trackCameraCall(cameraCall: Promise<string>): Promise<string> {
    addToCount(1);
    return cameraCall.finally(() => addToCount(-1));
  }

  return {
    queuedCount,
    isQueueFull: () => queuedCountRef.current >= MAX_QUEUED_PRESS_COUNT,
    trackCameraCall,
  };
}
