import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { colors, MIN_TOUCH_SIZE, radii, spacing } from "../constants/theme";
import type { PressHandler } from "../hooks/usePressGuard";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: colors.primary, foreground: colors.textOnDark },
  tonal: { background: colors.primaryContainer, foreground: colors.primary },
  text: { background: "transparent", foreground: colors.primary },
  danger: { background: colors.error, foreground: colors.textOnDark },
  dangerText: { background: "transparent", foreground: colors.error },
  textOnDark: { background: "transparent", foreground: colors.accentOnDark },
} as const;

interface AppButtonProps {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress: PressHandler;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Smaller text and padding, for a button in a bar, a title strip or a row. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's Button truncates its label to one line; this one wraps it at large text sizes. */
export function AppButton({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactElement {
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      isOnDark={foreground === colors.textOnDark || variant === "textOnDark"}
      onPress={() => (isLoading ? undefined : onPress())}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
    >
      {isLoading && <ActivityIndicator color={foreground} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant={isCompact ? "labelStrong" : "heading"} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  label: { flexShrink: 1, textAlign: "center" },
});
