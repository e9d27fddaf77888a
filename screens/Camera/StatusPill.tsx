import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from "../../constants/theme";

export interface StatusPillProps {
  text: string;
  dotColor: string;
  variant?: "label" | "mono";
  backgroundColor?: string;
  hasChevron?: boolean;
}

export function StatusPill({
  text,
  dotColor,
  variant = "label",
  backgroundColor = colors.darkOverlay,
  hasChevron = false,
}: StatusPillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <AppText variant={variant} color={colors.textOnDark} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {text}
      </AppText>
      {hasChevron && <Icon name="chevron-right" size={18} color={colors.textOnDark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
