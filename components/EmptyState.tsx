import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { colors, radii, spacing, type Appearance } from "../constants/theme";
import type { PressHandler } from "../hooks/usePressGuard";
import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const APPEARANCE_COLORS = {
  light: {
    circle: colors.primaryContainer,
    icon: colors.primary,
    title: colors.heading,
    message: colors.secondaryText,
  },
  dark: {
    circle: colors.darkSurface,
    icon: colors.accentOnDark,
    title: colors.textOnDark,
    message: colors.secondaryTextOnDark,
  },
} as const;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: PressHandler; isLoading?: boolean };
  appearance?: Appearance;
  /** Shown under the action. */
  children?: ReactNode;
}

/** Fills its parent with a centered explanation, which scrolls when it does not fit. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  appearance = "light",
  children,
}: EmptyStateProps): ReactElement {
  const palette = APPEARANCE_COLORS[appearance];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={[styles.iconCircle, { backgroundColor: palette.circle }]}>
        <Icon name={icon} size={44} color={palette.icon} />
      </View>
      <AppText role="heading" variant="title" color={palette.title} style={styles.centered}>
        {title}
      </AppText>
      <AppText color={palette.message} style={styles.centered}>
        {message}
      </AppText>
      {action && <AppButton {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.md, padding: spacing.xxl },
  iconCircle: {
    width: 88,
    height: 88,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  centered: { textAlign: "center" },
  action: { marginTop: spacing.sm },
});
