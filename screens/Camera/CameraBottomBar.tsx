import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE, spacing } from "../../constants/theme";
import { useToastClearance } from "../../hooks/useToast";

interface CameraBottomBarProps {
  /** The row above the shutter. */
  accessory: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The shutter, which stays centered. */
  children: ReactNode;
}

/** Takes the height that the viewfinder leaves. */
export function CameraBottomBar({
  accessory,
  leading,
  trailing,
  children,
}: CameraBottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const reserveToastSpace = useToastClearance();
  return (
    <View
      onLayout={reserveToastSpace}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      <View style={styles.accessory}>{accessory}</View>
      <View style={styles.controls}>
        <View style={styles.side}>{leading}</View>
        <View style={styles.center}>{children}</View>
        <View style={styles.side}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, justifyContent: "space-evenly", paddingHorizontal: spacing.xs },
  accessory: {
    height: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  // A fixed height: the frame must not resize when the side buttons hide during a recording.
  controls: { height: 88, flexDirection: "row", alignItems: "center" },
  side: { flex: 1, alignItems: "center" },
  center: { paddingHorizontal: spacing.md },
});
