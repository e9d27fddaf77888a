import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useReducer, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { OverlayCountContext } from "../hooks/useModalOverlay";

/** Draws sheets over its children, and dialogs and menus over the sheets. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, changeOverlayCount] = useReducer((count: number, delta: number) => count + delta, 0);
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={changeOverlayCount}>
      <Portal.Host>
        <BottomSheetModalProvider>
          <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
            style={styles.screens}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </Portal.Host>
    </OverlayCountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
