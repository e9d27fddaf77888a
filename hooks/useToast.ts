import { createContext, useContext, useEffect, useId, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import { useIsScreenFocused } from "./useIsScreenFocused";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export type ShowToast = (message: string, action?: ToastAction) => void;

export interface ToastController {
  showToast: ShowToast;
  /** Keeps toasts at least `height` above the window's bottom edge until the returned function is called. */
  reserveSpace: (id: string, height: number) => () => void;
}

export const ToastContext = createContext<ToastController | null>(null);

function useToastController(): ToastController {
  const controller = useContext(ToastContext);
  if (controller === null)
    throw new Error("ToastContext is null: render this component inside ToastProvider.");
  return controller;
}

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  return useToastController().showToast;
}

/** Returns an `onLayout` handler for a view at the window's bottom edge that toasts must not cover. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const { reserveSpace } = useToastController();
  const id = useId();
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused && height > 0) return reserveSpace(id, height);
  }, [height, id, isFocused, reserveSpace]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
