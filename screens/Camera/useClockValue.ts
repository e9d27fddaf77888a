import { useCallback, useSyncExternalStore } from "react";

import { createTimestamp, getToday } from "../../domain/timestamps";
import { useDeviceServices } from "../../hooks/useDeviceServices";

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 250;

/** Renders again when `getValue` returns another value. Polling also follows a change of the clock or time zone. */
export function useClockValue<Value extends string | number>(
  isActive: boolean,
  getValue: (nowMs: number) => Value,
): Value {
  const { clock } = useDeviceServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = isActive ? setInterval(onTick, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isActive],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock.getNowMs()));
}

/** Returns the timestamp of the current minute. */
export function useCurrentMinute(isActive: boolean): string {
  const { clock } = useDeviceServices();
  return useClockValue(isActive, (nowMs) =>
    createTimestamp(clock, Math.floor(nowMs / MINUTE_MS) * MINUTE_MS),
  );
}

/** Unlike `useToday`, renders again at midnight while the screen stays open. */
export function useCurrentDay(isActive: boolean): string {
  const { clock } = useDeviceServices();
  return useClockValue(isActive, () => getToday(clock));
}
