import { NavigationContext } from "@react-navigation/native";
import { createContext, useContext, useRef, type RefObject } from "react";

export type PressHandler = () => unknown;

/** Provided by a sheet; false while it slides away with its controls still mounted. */
export const SheetOpenContext = createContext<RefObject<boolean> | null>(null);

/**
 * Makes a double tap act once: a press is ignored while the promise of the previous press is pending, and
 * after the control's screen has lost focus or its sheet has begun to close.
 */
export function usePressGuard(onPress: PressHandler): () => void {
  const navigation = useContext(NavigationContext);
  const isSheetOpenRef = useContext(SheetOpenContext);
  const isPendingRef = useRef(false);

  return () => {
    if (isPendingRef.current || isSheetOpenRef?.current === false || navigation?.isFocused() === false)
      return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  };
}
