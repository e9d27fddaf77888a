import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

import { useIsScreenFocused } from "./useIsScreenFocused";

/** Handles Android's back button while `isEnabled` and the screen is focused. The last enabled handler wins. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
