import { useEffect, useReducer, useState } from "react";

import { MAX_FIX_AGE_MS } from "../constants/limits";
import { getRecentFix } from "../domain/location";
import { selectSettings } from "../store/settingsSlice";
import type { PermissionStatus } from "../types/device";
import type { LocationFix } from "../types/records";
import { useAppSelector } from "./useAppStore";
import { useDeviceServices } from "./useDeviceServices";

const RETRY_INTERVAL_MS = 5_000;

export type LocationOffReason = "settingOff" | "permissionUndetermined" | "permissionDenied" | "serviceOff";

export interface LocationState {
  /** Null while searching, and while location is off. */
  fix: LocationFix | null;
  offReason: LocationOffReason | null;
}

/** `isAvailable` is false and `offReason` is null until the permission and the service have been checked. */
export function useLocationAvailability(
  isActive: boolean,
  permissionStatus: PermissionStatus | null,
): { isAvailable: boolean; offReason: LocationOffReason | null } {
  const isSettingOn = useAppSelector((state) => selectSettings(state).locationEnabled);
  const isAllowed = isSettingOn && permissionStatus === "granted";
  const isServiceEnabled = useIsServiceEnabled(isActive && isAllowed);

  function getOffReason(): LocationOffReason | null {
    if (!isSettingOn) return "settingOff";
    if (permissionStatus === "undetermined") return "permissionUndetermined";
    if (permissionStatus === "denied") return "permissionDenied";
    return isServiceEnabled === false ? "serviceOff" : null;
  }

  return { isAvailable: isAllowed && isServiceEnabled === true, offReason: getOffReason() };
}

/** Watches the location while `isActive`, and drops a fix once it is older than MAX_FIX_AGE_MS. */
export function useLocationFix(isActive: boolean, permissionStatus: PermissionStatus | null): LocationState {
  const { isAvailable, offReason } = useLocationAvailability(isActive, permissionStatus);
  const fix = useWatchedFix(isActive && isAvailable);
  return { fix: offReason === null ? fix : null, offReason };
}

/** Polls, because Android's quick settings switch the service without sending the app to the background. */
function useIsServiceEnabled(isActive: boolean): boolean | null {
  const { location } = useDeviceServices();
  const [isEnabled, setIsEnabled] = useState<boolean | null>(null);

  useEffect(() => {
    if (!isActive) return;
    function checkService(): void {
      location.isServiceEnabled().then(setIsEnabled, () => setIsEnabled(false));
    }
    checkService();
    const interval = setInterval(checkService, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [location, isActive]);

  return isEnabled;
}

function useWatchedFix(isWatching: boolean): LocationFix | null {
  const { location, clock } = useDeviceServices();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [restartCount, restartWatch] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isWatching) return;
    let isCancelled = false;
    let stopWatch: (() => void) | undefined;

    function acceptFix(nextFix: LocationFix): void {
      // A new watch can start with an expired fix from the platform's cache.
      if (!isCancelled && getRecentFix(nextFix, clock.getNowMs()) !== null) setFix(nextFix);
    }
    function scheduleRestart(): () => void {
      const timeout = setTimeout(restartWatch, RETRY_INTERVAL_MS);
      return () => clearTimeout(timeout);
    }
    function registerStop(stop: () => void): void {
      if (isCancelled) stop();
      else stopWatch = stop;
    }

    location.watchFixes(acceptFix).then(registerStop, () => registerStop(scheduleRestart()));
    return () => {
      isCancelled = true;
      stopWatch?.();
    };
  }, [location, clock, isWatching, restartCount]);

  useEffect(() => {
    if (!isWatching || fix === null) return;
    const remainingMs = Date.parse(fix.fixAt) + MAX_FIX_AGE_MS - clock.getNowMs();
    const timeout = setTimeout(() => setFix(null), remainingMs + 1);
    return () => clearTimeout(timeout);
  }, [clock, isWatching, fix]);

  return fix;
}
