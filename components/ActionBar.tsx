import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from "../constants/theme";
import type { PressHandler } from "../hooks/usePressGuard";
import { useToastClearance } from "../hooks/useToast";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface BarAction {
  label: string;
  icon: IconName;
  onPress: PressHandler;
  isDisabled?: boolean;
}

/** A screen's footer of up to five labeled icons. */
export function ActionBar({ actions }: { actions: readonly BarAction[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout} style={[styles.bar, { paddingBottom: spacing.xs + insets.bottom }]}>
      {actions.map(({ label, icon, onPress, isDisabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} color={colors.primary} />
          <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    padding: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { textAlign: "center" },
});
