import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, radii, spacing } from "../constants/theme";
import { TONE_COLORS, type Tone } from "../constants/tones";
import type { PressHandler } from "../hooks/usePressGuard";
import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const TONE_ICONS: Record<Tone, IconName> = {
  info: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler };
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** An inline message on a tinted panel. */
export function Notice({
  message,
  tone = "info",
  icon = TONE_ICONS[tone],
  action,
  maxFontSizeMultiplier,
  style,
}: NoticeProps): ReactElement {
  const { foreground, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: container }, style]}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={foreground} />
        <AppText
          role={tone === "error" ? "alert" : undefined}
          variant="bodySmall"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          color={tone === "info" ? colors.text : foreground}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && <AppButton {...action} variant="text" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Without maxWidth, Yoga lets a long message overflow a parent that does not stretch its children.
  notice: { maxWidth: "100%", borderRadius: radii.control },
  row: { flexDirection: "row", gap: spacing.sm, padding: spacing.md },
  message: { flexShrink: 1 },
  action: { alignSelf: "flex-end", marginTop: -spacing.md },
});
