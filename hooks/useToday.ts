import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getToday } from "../domain/timestamps";
import { useDeviceServices } from "./useDeviceServices";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Returns the current day, and renders again if the app returns to the foreground on another day. */
export function useToday(): string {
  const { clock } = useDeviceServices();
  return useSyncExternalStore(subscribeToAppState, () => getToday(clock));
}
