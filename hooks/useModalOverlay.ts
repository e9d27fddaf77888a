import { createContext, useContext, useEffect } from "react";

/** Adds `delta` to the number of open modal overlays. */
export const OverlayCountContext = createContext<((delta: number) => void) | null>(null);

/** Hides the screens from screen readers while `isOpen`. Android ignores `aria-modal`. */
export function useModalOverlay(isOpen: boolean): void {
  const changeOverlayCount = useContext(OverlayCountContext);
  useEffect(() => {
    if (!isOpen) return;
    changeOverlayCount?.(1);
    return () => changeOverlayCount?.(-1);
  }, [changeOverlayCount, isOpen]);
}
