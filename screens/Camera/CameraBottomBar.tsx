import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../constants/theme";
import { useToastClearance } from "../../hooks/useToast";

interface CameraBottomBarProps {
  leading: ReactNode;
  /** The shutter, which stays centered. */
  children: ReactNode;
}

/** Takes the height that the viewfinder leaves. */
export function CameraBottomBar({ leading, children }: CameraBottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const reserveToastSpace = useToastClearance();
  return (
    <View onLayout={reserveToastSpace} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs },
  side: { flex: 1, alignItems: "center" },
  center: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
