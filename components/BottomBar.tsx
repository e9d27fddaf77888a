import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../constants/theme";
import { useToastClearance } from "../hooks/useToast";

/** A screen's footer for its main buttons, stacked. It moves up with the keyboard. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View onLayout={handleLayout} style={[styles.bar, { paddingBottom: spacing.md + insets.bottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
