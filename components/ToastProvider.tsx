import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE, radii } from "../constants/theme";
import { ToastContext, type ToastAction, type ToastController } from "../hooks/useToast";

const DURATION_MS = 5_000;
const DURATION_WITH_ACTION_MS = 10_000;

interface Toast {
  id: number;
  message: string;
  action: ToastAction | undefined;
  isVisible: boolean;
}

/** Draws toasts over its children, clear of the keyboard and of every view that reserved space. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [reservations, setReservations] = useState<readonly { id: string; height: number }[]>([]);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  const controller = useMemo<ToastController>(
    () => ({
      showToast(message, action) {
        AccessibilityInfo.announceForAccessibility(message);
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action, isVisible: true }));
      },
      reserveSpace(id, height) {
        setReservations((previous) => [...previous, { id, height }]);
        return () => setReservations((previous) => previous.filter((reservation) => reservation.id !== id));
      },
    }),
    [],
  );

  // Compares IDs because an action may already have shown the next toast.
  function hideToast(id: number): void {
    setToast((current) => (current?.id === id ? { ...current, isVisible: false } : current));
  }

  const bottom = keyboardHeight + Math.max(insets.bottom, ...reservations.map(({ height }) => height));
  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible={toast.isVisible}
          duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          action={toast.action && { ...toast.action, contentStyle: styles.action }}
          onDismiss={() => hideToast(toast.id)}
          accessibilityLiveRegion="none"
          wrapperStyle={[styles.wrapper, { bottom }]}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  toast: { borderRadius: radii.control },
  action: { minHeight: MIN_TOUCH_SIZE },
});
