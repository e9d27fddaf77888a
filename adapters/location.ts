import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationOptions,
  watchPositionAsync,
} from "expo-location";

import { MAX_FIX_AGE_MS } from "../constants/limits";
import type { LocationProvider } from "../types/device";
import type { LocationFix } from "../types/records";
import { logRejection } from "./nativeErrors";

/** Leaves time for two more requests before the last fix expires. */
const REFRESH_INTERVAL_MS = MAX_FIX_AGE_MS / 4;

const LOCATION_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  // Android's default distance filter reports nothing while the user stands still.
  distanceInterval: 0,
  timeInterval: 5_000,
  mayShowUserSettingsDialog: false,
};

function isKnownAccuracy(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > 0;
}

function createFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: isKnownAccuracy(coords.accuracy) ? coords.accuracy : null,
    // Both platforms report an altitude of 0 when they have none.
    altitudeM: isKnownAccuracy(coords.altitudeAccuracy) ? coords.altitude : null,
    fixAt: new Date(timestamp).toISOString(),
  };
}

async function watchFixes(onFix: (fix: LocationFix) => void): Promise<() => void> {
  let isWatching = true;
  let lastFixAtMs = 0;

  function reportPosition(position: LocationObject): void {
    // iOS marks invalid coordinates with a negative accuracy.
    if (!isWatching || (position.coords.accuracy ?? 0) < 0) return;
    lastFixAtMs = position.timestamp;
    onFix(createFix(position));
  }

  const subscription = await watchPositionAsync(LOCATION_OPTIONS, reportPosition);

  // iOS may stop reporting while the phone is stationary, and ends the stream after an error.
  const refreshTimer = setInterval(() => {
    if (Date.now() - lastFixAtMs < REFRESH_INTERVAL_MS) return;
    logRejection("getCurrentPositionAsync", getCurrentPositionAsync(LOCATION_OPTIONS).then(reportPosition));
  }, REFRESH_INTERVAL_MS);

  return () => {
    isWatching = false;
    clearInterval(refreshTimer);
    subscription.remove();
  };
}

export const location: LocationProvider = { isServiceEnabled: () => hasServicesEnabledAsync(), watchFixes };
