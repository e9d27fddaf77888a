import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const VARIANT_COLORS = {
  primary: { background: colors.primary, foreground: colors.textOnDark },
  tonal: { background: colors.primaryContainer, foreground: colors.primary },
  outline: { background: colors.surface, foreground: colors.heading },
  dark: { background: colors.darkOverlay, foreground: colors.textOnDark },
  warning: { background: colors.warningContainer, foreground: colors.warning },
  error: { background: colors.error, foreground: colors.textOnDark },
} as const;

interface BadgeProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
}

export function Badge({ label, variant = "tonal", icon }: BadgeProps): ReactElement {
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: background }, variant === "outline" && styles.outline]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: "transparent",
  },
  outline: { borderColor: colors.inputBorder },
  label: { flexShrink: 1 },
});
