import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** iOS reports "inactive" under a system prompt or Control Center, which still counts as the foreground. */
export function useIsAppInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== "background";
}
