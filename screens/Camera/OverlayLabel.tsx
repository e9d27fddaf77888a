import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from "../../constants/theme";

interface OverlayLabelProps {
  icon: IconName;
  text: string;
  variant?: "label" | "caption";
  style?: StyleProp<ViewStyle>;
}

/** A short statement on a dark panel, which is readable over the camera preview. */
export function OverlayLabel({ icon, text, variant = "label", style }: OverlayLabelProps): ReactElement {
  return (
    <View style={[styles.label, style]}>
      <Icon name={icon} size={18} color={colors.textOnDark} />
      <AppText
        variant={variant}
        color={colors.textOnDark}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.dialog,
    backgroundColor: colors.darkOverlay,
  },
  text: { flexShrink: 1 },
});
