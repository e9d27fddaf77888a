import type { ReactElement } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import {
  colors,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type Appearance,
} from "../constants/theme";
import { usePressGuard, type PressHandler } from "../hooks/usePressGuard";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const TRAILING_ICONS = { dropdown: "chevron-down", remove: "close" } as const;

interface ChipProps {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  /** With "remove", the whole chip is the remove button, named "Remove <label>". */
  trailing?: keyof typeof TRAILING_ICONS;
  isSelected?: boolean;
  /** "radio" and "checkbox" report `isSelected` as checked, and show a check mark. */
  role?: "button" | "radio" | "checkbox";
  /** A dark chip sits in a camera bar, so its text grows only as far as that of a bar. */
  appearance?: Appearance;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A 36-point pill inside a 48-point touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  icon,
  trailing,
  isSelected = false,
  role = "button",
  appearance = "light",
  isDisabled = false,
  accessibilityLabel = trailing === "remove" ? `Remove ${label}` : label,
  style,
}: ChipProps): ReactElement {
  const handlePress = usePressGuard(onPress);
  const isCheckable = role !== "button";
  const leadingIcon = isCheckable && isSelected ? "check" : icon;
  const unselectedColor = appearance === "dark" ? colors.textOnDark : colors.text;
  const color = isSelected ? colors.primary : unselectedColor;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, (pressed || isDisabled) && styles.dimmed, style]}
    >
      <View style={[styles.pill, styles[appearance], isSelected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={18} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={appearance === "dark" ? MAX_BAR_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailing && <Icon name={TRAILING_ICONS[trailing]} size={18} color={color} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexShrink: 1,
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
  dimmed: { opacity: 0.5 },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  light: { borderColor: colors.border, backgroundColor: colors.surface },
  dark: { borderColor: colors.darkSurface, backgroundColor: colors.darkSurface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
});
